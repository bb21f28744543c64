import pytest
import sqlalchemy as sa

from cedo.core.database import db
from cedo.payments.models import PaymentCity, PaymentZone
from tests.support.clients import MILANO
from tests.support.console import get_last_audit_entry, read_text
from tests.support.payments import create_zone, install_gateway

ALL_ZONES_PATH = "/admin/cities/milano/tariffs?all=1"


@pytest.fixture
def zone_ids(app):
    return [
        create_zone("Brera", rate_per_hour_cents=300, paid_hours="Mon-Fri 8-19")["id"],
        create_zone("Isola", rate_per_hour_cents=200)["id"],
        create_zone("Navigli", rate_per_hour_cents=100)["id"],
    ]


def list_zone_values(column):
    return db.session.scalars(sa.select(column).order_by(PaymentZone.name)).all()


@pytest.mark.parametrize("rate", ["1,50", "1.50"])
def test_rate_is_set_on_the_selected_zones_only(staff, zone_ids, rate):
    path = f"/admin/cities/milano/tariffs?zone={zone_ids[0]}&zone={zone_ids[1]}"

    staff.submit_form(path, rate_per_hour_cents=rate)

    assert list_zone_values(PaymentZone.rate_per_hour_cents) == [150, 150, 100]


def test_edit_all_applies_to_the_search(staff, zone_ids):
    staff.submit_form(f"{ALL_ZONES_PATH}&q=isola", rate_per_hour_cents="4")

    assert list_zone_values(PaymentZone.rate_per_hour_cents) == [300, 400, 100]


def test_kept_setting_stays_different_between_zones(staff, zone_ids):
    staff.submit_form(ALL_ZONES_PATH, rate_per_hour_cents="4", kept_names="paid_hours")

    assert list_zone_values(PaymentZone.paid_hours) == ["Mon-Fri 08:00-19:00", "", ""]


def test_kept_rate_needs_no_value(staff, zone_ids):
    staff.submit_form(ALL_ZONES_PATH, max_stay_minutes="120", kept_names="rate_per_hour_cents")

    assert list_zone_values(PaymentZone.max_stay_minutes) == [120, 120, 120]


@pytest.mark.parametrize(
    "fields",
    [
        {"rate_per_hour_cents": ""},
        {"rate_per_hour_cents": "150"},
        {"rate_per_hour_cents": "1", "paid_hours": "weekdays"},
        {"rate_per_hour_cents": "1", "max_stay_minutes": "0"},
    ],
)
def test_invalid_tariff_is_refused(staff, zone_ids, fields):
    assert staff.submit_form(ALL_ZONES_PATH, **fields).status_code == 422


def test_concurrent_tariff_edit_is_refused(staff, zone_ids):
    outdated_form = staff.read_hidden_fields(ALL_ZONES_PATH)
    staff.submit_form(ALL_ZONES_PATH, rate_per_hour_cents="4")

    response = staff.post(ALL_ZONES_PATH, data=outdated_form | {"rate_per_hour_cents": "5"})

    assert "Someone else saved a change" in read_text(response)
    assert list_zone_values(PaymentZone.rate_per_hour_cents) == [400, 400, 400]


def test_tariff_edit_is_audited(staff, zone_ids):
    staff.submit_form(f"/admin/cities/milano/tariffs?zone={zone_ids[1]}", rate_per_hour_cents="4")

    entry = get_last_audit_entry()
    assert (entry.subject, entry.changes) == ("Milano · Isola", [["rate_per_hour_cents", 200, 400]])


def test_empty_selection_returns_to_the_city(staff, zone_ids):
    response = staff.get("/admin/cities/milano/tariffs", follow_redirects=True)

    assert "Select at least one zone." in read_text(response)


def test_city_that_is_turned_off_offers_no_payment(app, staff, driver, zone_ids):
    install_gateway(app)

    staff.post_action("/admin/cities/milano/disable")

    assert driver.get("/payment-zones", query_string=MILANO).json["items"] == []


def test_patron_day_is_saved(staff, zone_ids):
    staff.submit_form("/admin/cities/milano", patron_day="7/12")

    assert db.session.get(PaymentCity, "milano").patron_day == "12-07"


def test_missing_gateway_is_explained(staff):
    assert "PAYMENT_GATEWAY" in read_text(staff.get("/admin/cities"))
