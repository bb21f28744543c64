from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from cedo.coupons.businesses import deactivate_business
from tests.support.clients import MILANO, read_error, read_json
from tests.support.coupons import add_business, add_coupon
from tests.support.database import record_statements

# About 1.5 km north of MILANO.
NEARBY = {"lat": 45.4905, "lng": 9.2085}
ROMA = {"lat": 41.9, "lng": 12.5}


def list_titles(driver, **query):
    return [
        item["title"] for item in read_json(driver.get("/coupons", query_string=query))["items"]
    ]


def list_businesses(driver):
    return read_json(driver.get("/businesses", query_string=MILANO))["items"]


@pytest.fixture
def three_coupons(app):
    add_coupon(add_business(**ROMA), title="Far", credit_cost=1)
    add_coupon(add_business(**NEARBY), title="Near", credit_cost=3)
    add_coupon(title="Here", credit_cost=2)


@pytest.mark.usefixtures("three_coupons")
@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        (MILANO, ["Here", "Near", "Far"]),
        ({**MILANO, "radiusMeters": 2000}, ["Here", "Near"]),
        ({**MILANO, "radiusMeters": 1000}, ["Here"]),
    ],
)
def test_coupons_within_the_radius_are_listed_nearest_first(driver, query, expected_titles):
    assert list_titles(driver, **query) == expected_titles


@pytest.mark.usefixtures("three_coupons")
def test_coupons_are_listed_cheapest_first_without_a_position(driver):
    assert list_titles(driver) == ["Far", "Here", "Near"]


@pytest.mark.parametrize(
    "query", [{"lat": 45}, {"radiusMeters": 1000}, {**MILANO, "radiusMeters": 0}, {"cursor": "x"}]
)
def test_malformed_query_is_refused(driver, query):
    assert read_error(driver.get("/coupons", query_string=query)) == (422, "validation_failed")


@pytest.mark.parametrize("position", [MILANO, {"lat": 45.477001, "lng": 9.2085}, ROMA, {}])
def test_pages_hold_every_coupon_once(driver, position):
    businesses = [add_business(), add_business(**NEARBY)]
    for index in range(110):
        add_coupon(businesses[index % 2], credit_cost=1 + index % 3)

    pages = [read_json(driver.get("/coupons", query_string=position))]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(read_json(driver.get("/coupons", query_string={**position, "cursor": cursor})))

    assert [len(page["items"]) for page in pages] == [50, 50, 10]
    assert len({item["id"] for page in pages for item in page["items"]}) == 110


def test_coupon_is_listed_through_its_last_day_in_rome(driver, clock):
    add_coupon(title="Ended", valid_until=date(2027, 3, 1))
    add_coupon(title="Last day", valid_until=date(2027, 3, 2))

    clock.now = datetime(2027, 3, 1, 23, 0, tzinfo=UTC)

    assert list_titles(driver) == ["Last day"]


def test_inactive_coupons_and_businesses_are_hidden(driver):
    add_coupon().active = False
    coupon = add_coupon()
    deactivate_business(coupon.business)

    assert (list_titles(driver), list_businesses(driver)) == ([], [])
    assert read_error(driver.get(f"/coupons/{coupon.id}")) == (404, "coupon_not_found")


def test_coupon_holds_no_contact_details(driver):
    coupon = add_coupon(stock=7)

    assert read_json(driver.get(f"/coupons/{coupon.id}")) == {
        "id": str(coupon.id),
        "title": "Exterior car wash",
        "terms": "One wash per coupon.",
        "creditCost": 5,
        "validUntil": "2027-03-31",
        "expiresAt": "2027-03-31T21:59:59Z",
        "stock": 7,
        "business": {
            "id": str(coupon.business_id),
            "name": "Lavaggio Demo",
            "category": "car_wash",
            "address": "Viale Tunisia 18, Milano",
            "lat": 45.477,
            "lng": 9.2085,
            "imagePath": None,
        },
    }


def test_unknown_coupon_is_not_found(driver):
    assert read_error(driver.get(f"/coupons/{uuid4()}")) == (404, "coupon_not_found")


def test_nearby_business_lists_its_redeemable_coupons_cheapest_first(driver):
    business = add_business()
    add_coupon(business, title="Interior", credit_cost=14)
    add_coupon(business, title="Exterior", credit_cost=5)
    add_coupon(business, title="Sold out", stock=0)

    [item] = list_businesses(driver)

    assert [coupon["title"] for coupon in item["coupons"]] == ["Exterior", "Interior"]


def test_distant_and_sold_out_businesses_are_not_on_the_map(driver):
    add_coupon(add_business(**ROMA))
    add_coupon(stock=0)

    assert list_businesses(driver) == []


@pytest.mark.parametrize(("path", "expected_count"), [("/coupons", 2), ("/businesses", 3)])
def test_list_runs_no_query_per_row(driver, path, expected_count):
    for _ in range(5):
        add_coupon()

    with record_statements() as statements:
        driver.get(path, query_string=MILANO)

    assert len(statements) == expected_count
