import json

import pytest

from cedo.admin.staff import add_staff_member
from cedo.core.database import db
from tests.support.console import STAFF_EMAIL, ConsoleClient, read_code

DESKTOP_VIEWPORT = {"width": 1360, "height": 860}


@pytest.fixture
def staff_member(app):
    member = add_staff_member(STAFF_EMAIL)
    db.session.commit()
    return member


@pytest.fixture
def visitor(app):
    return ConsoleClient(app)


@pytest.fixture
def staff(app, staff_member, received_emails):
    client = ConsoleClient(app)
    client.sign_in(received_emails)
    return client


@pytest.fixture
def staff_page(open_page, staff_member, received_emails):
    page = open_page(viewport=DESKTOP_VIEWPORT)
    page.goto("/admin")
    page.get_by_label("Work e-mail").fill(STAFF_EMAIL)
    page.get_by_role("button", name="Send me a code").click()
    page.get_by_label("Code").wait_for()
    page.get_by_label("Code").fill(read_code(received_emails[-1]))
    page.get_by_role("button", name="Sign in").click()
    page.get_by_role("heading", name="Overview").wait_for()
    return page


@pytest.fixture
def zones_geojson():
    """Two adjacent zones. The first contains MILANO."""
    features = [
        {
            "type": "Feature",
            "properties": {"nome": name, "tipo": zone_type},
            "geometry": {
                "type": "Polygon",
                "coordinates": [
                    [[west, 45.47], [east, 45.47], [east, 45.48], [west, 45.48], [west, 45.47]]
                ],
            },
        }
        for name, zone_type, west, east in [
            ("Venezia", "ZTL", 9.2, 9.22),
            ("Lambrate", "Area B", 9.22, 9.24),
        ]
    ]
    return json.dumps({"type": "FeatureCollection", "features": features}).encode()
