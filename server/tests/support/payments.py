"""The common steps of tests that pay by phone."""

from uuid import uuid4

import shapely

from cedo.core.database import db
from cedo.core.settings import get_settings
from cedo.payments.models import PaymentCity, PaymentZone
from cedo.payments.zones import TariffSettings, apply_tariff
from tests.support.clients import MILANO, read_json
from tests.support.fake_payment_gateway import ACCEPTED_CARD, FakePaymentGateway

# West, south, east and north, in degrees from MILANO.
AROUND_MILANO = (-0.01, -0.01, 0.01, 0.01)


def install_gateway(app):
    settings = get_settings()
    gateway = FakePaymentGateway(settings.redis_url, f"{settings.redis_key_prefix}:{uuid4()}")
    app.extensions["payment_gateway"] = gateway
    return gateway


def create_zone(name="Centro", offsets=AROUND_MILANO, rate_per_hour_cents=150, **tariff):
    """Add a zone to the enabled city Milano."""
    west, south, east, north = offsets
    lng, lat = MILANO["lng"], MILANO["lat"]
    zone = PaymentZone(
        id=uuid4(),
        city=db.session.merge(PaymentCity(id="milano", name="Milano", enabled=True)),
        name=name,
        geometry=shapely.box(lng + west, lat + south, lng + east, lat + north),
    )
    apply_tariff(zone, TariffSettings(rate_per_hour_cents=rate_per_hour_cents, **tariff))
    db.session.add(zone)
    db.session.commit()
    return {"id": str(zone.id)}


def post_card(driver, number=ACCEPTED_CARD, **fields):
    body = {"id": str(uuid4()), "expiryMonth": 8, "expiryYear": 2029, "cvc": "123", **fields}
    return driver.post("/cards", json={"number": number, **body})


def add_card(driver, number=ACCEPTED_CARD, **fields):
    return read_json(post_card(driver, number, **fields))


def post_payment(driver, stay, zone, card, **fields):
    body = {"id": str(uuid4()), "zoneId": zone["id"], "cardId": card["id"], **fields}
    return driver.post(f"/stays/{stay['id']}/payment-sessions", json=body)


def start_payment(driver, stay, zone, card, **fields):
    return read_json(post_payment(driver, stay, zone, card, **fields))


def extend_payment(driver, session, minutes_from_now, **fields):
    """Extend the stay and then its session, as the app does."""
    read_json(driver.extend_stay({"id": session["stayId"]}, minutes_from_now))
    return driver.post(
        f"/stays/{session['stayId']}/payment-sessions/{session['id']}/extend",
        json={"paidUntil": driver.clock.format_time(minutes=minutes_from_now), **fields},
    )


def stop_payment(driver, session):
    return read_json(driver.post(f"/payment-sessions/{session['id']}/stop", json={}))


def retry_payment(driver, session, card):
    return driver.post(f"/payment-sessions/{session['id']}/retry", json={"cardId": card["id"]})


def get_payment(driver, session):
    return read_json(driver.get(f"/payment-sessions/{session['id']}"))
