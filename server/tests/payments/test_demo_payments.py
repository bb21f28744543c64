from dev.demo import PREVIEW_START
from dev.demo.payments import import_payment_zones, list_zones_at, seed_payment_cities
from tests.support.clients import MILANO, read_json


def test_the_preview_starts_in_one_zone_at_150_cents_paid_at_all_hours(driver, gateway):
    seed_payment_cities()

    response = driver.get("/payment-zones", query_string={**MILANO, "accuracyMeters": 50})

    zones = read_json(response)["items"]
    assert [(zone["ratePerHourCents"], zone["tariff"]) for zone in zones] == [
        (150, {"paidHours": [], "holidaysFree": False, "maxStayMinutes": None})
    ]


def test_demo_zones_stay_when_the_zone_file_is_missing(app, tmp_path):
    seed_payment_cities()

    import_payment_zones(tmp_path)

    assert [zone.name for zone in list_zones_at(PREVIEW_START)] == ["Centro Demo"]
