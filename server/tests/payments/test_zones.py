from cedo.core.database import db
from cedo.payments.models import PaymentCity
from tests.support.clients import MILANO, read_error, read_json
from tests.support.payments import create_zone

# Its western edge is 23 m east of MILANO.
NEIGHBOUR_OFFSETS = (0.0003, -0.01, 0.02, 0.01)


def list_zones(driver, **query):
    return read_json(driver.get("/payment-zones", query_string={**MILANO, **query}))["items"]


def list_zone_names(driver, **query):
    return [zone["zoneName"] for zone in list_zones(driver, **query)]


def get_quote(driver, zone, minutes):
    query = {"endAt": driver.clock.format_time(minutes=minutes)}
    return driver.get(f"/payment-zones/{zone['id']}/quote", query_string=query)


def test_a_zone_is_listed_with_its_tariff(driver, gateway):
    zone = create_zone(paid_hours="Mon-Sat 08:00-19:00", holidays_free=True, max_stay_minutes=120)

    assert list_zones(driver) == [
        {
            "id": zone["id"],
            "zoneCode": None,
            "zoneName": "Centro",
            "cityName": "Milano",
            "ratePerHourCents": 150,
            "tariff": {
                "paidHours": [
                    {
                        "firstWeekday": 0,
                        "lastWeekday": 5,
                        "timeRanges": [{"start": "08:00", "end": "19:00"}],
                    }
                ],
                "holidaysFree": True,
                "maxStayMinutes": 120,
            },
            "freeUntil": None,
            "freeFrom": "2027-03-01T18:00:00Z",
        }
    ]


def test_outside_paid_hours_a_zone_says_until_when_it_is_free(driver, gateway, clock):
    create_zone(paid_hours="Mon-Sat 08:00-19:00")
    clock.advance(hours=11)

    assert list_zones(driver)[0]["freeUntil"] == "2027-03-02T07:00:00Z"


def test_no_zone_is_offered_without_a_gateway(driver):
    create_zone()

    assert list_zones(driver) == []


def test_no_zone_is_offered_in_a_city_that_is_off(driver, zone):
    db.session.get(PaymentCity, "milano").enabled = False

    assert list_zones(driver) == []


def test_overlapping_zones_are_all_offered_smallest_first(driver, zone):
    create_zone("Piazza", (-0.001, -0.001, 0.001, 0.001))

    assert list_zone_names(driver) == ["Piazza", "Centro"]


def test_a_neighbour_is_offered_only_if_the_accuracy_circle_touches_it(driver, zone):
    create_zone("Stazione", NEIGHBOUR_OFFSETS)

    assert list_zone_names(driver, accuracyMeters=20) == ["Centro"]
    assert list_zone_names(driver, accuracyMeters=30) == ["Centro", "Stazione"]


def test_no_zone_is_offered_just_outside_every_zone(driver, gateway):
    create_zone("Stazione", NEIGHBOUR_OFFSETS)

    assert list_zones(driver, accuracyMeters=30) == []


def test_a_quote_gives_the_cost_up_to_the_end(driver, zone):
    assert read_json(get_quote(driver, zone, minutes=90)) == {
        "amountCents": 225,
        "paidUntil": "2027-03-01T10:30:00Z",
    }


def test_a_quote_ends_at_the_maximum_stay(driver, gateway):
    zone = create_zone(max_stay_minutes=60)

    assert read_json(get_quote(driver, zone, minutes=90)) == {
        "amountCents": 150,
        "paidUntil": "2027-03-01T10:00:00Z",
    }


def test_a_quote_beyond_the_longest_stay_is_refused(driver, zone):
    assert read_error(get_quote(driver, zone, minutes=26 * 60)) == (422, "validation_failed")
