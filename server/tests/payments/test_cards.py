from uuid import uuid4

import pytest

from tests.support.clients import read_error, read_json
from tests.support.fake_payment_gateway import ACCEPTED_MASTERCARD
from tests.support.payments import add_card, post_card, start_payment

# It passes the checksum, and the fake declines it.
UNKNOWN_CARD = "4111111111111111"

pytestmark = pytest.mark.usefixtures("gateway")


def list_cards(driver):
    return read_json(driver.get("/cards"))["items"]


def raise_timeout():
    raise TimeoutError


def test_a_card_is_listed_by_brand_last_digits_and_expiry(driver):
    card = add_card(driver, "4242 4242 4242 4242")

    assert list_cards(driver) == [
        {
            "id": card["id"],
            "brand": "Visa",
            "lastFour": "4242",
            "expiryMonth": 8,
            "expiryYear": 2029,
        }
    ]


def test_the_last_used_card_is_first(driver, zone, card, clock):
    clock.advance(minutes=1)
    add_card(driver, ACCEPTED_MASTERCARD)
    clock.advance(minutes=1)

    start_payment(driver, driver.park_car(), zone, card)

    assert [item["brand"] for item in list_cards(driver)] == ["Visa", "Mastercard"]


def test_a_repeated_id_stores_one_card(driver, card, gateway):
    assert add_card(driver, id=card["id"]) == card
    assert gateway.count_cards() == 1


def test_a_stored_card_is_not_compensated(card, gateway, clock, run_tasks):
    clock.advance(minutes=5)
    run_tasks()

    assert gateway.count_cards() == 1


def test_the_id_of_another_users_card_is_refused(seeker, card):
    assert read_error(post_card(seeker, id=card["id"])) == (409, "id_conflict")


@pytest.mark.parametrize(
    "fields",
    [
        {"number": "4242424242424241"},
        {"number": "4242"},
        {"cvc": "12"},
        {"expiryMonth": 13},
        {"expiryMonth": True},
    ],
)
def test_malformed_details_are_refused(driver, fields):
    assert read_error(post_card(driver, **fields)) == (422, "validation_failed")


def test_a_card_is_valid_through_its_expiry_month(driver):
    assert post_card(driver, expiryMonth=3, expiryYear=2027).status_code == 201


def test_an_expired_card_is_refused(driver):
    assert read_error(post_card(driver, expiryMonth=2, expiryYear=2027)) == (422, "card_expired")


def test_a_declined_card_is_not_listed(driver):
    assert read_error(post_card(driver, UNKNOWN_CARD)) == (402, "card_declined")
    assert list_cards(driver) == []


def test_a_card_whose_storing_timed_out_is_removed_from_the_gateway(
    driver, gateway, run_during_call, clock, run_tasks
):
    run_during_call("store_card", raise_timeout)
    assert read_error(post_card(driver)) == (503, "gateway_unavailable")

    clock.advance(minutes=2)
    run_tasks()

    assert gateway.count_cards() == 0


def test_a_retry_after_a_timeout_keeps_the_card(driver, gateway, run_during_call, clock, run_tasks):
    card_id = str(uuid4())
    run_during_call("store_card", raise_timeout)
    post_card(driver, id=card_id)

    add_card(driver, id=card_id)
    clock.advance(minutes=5)
    run_tasks()

    assert gateway.count_cards() == 1


def test_a_sixth_card_is_refused(driver):
    for _ in range(5):
        add_card(driver)

    assert read_error(post_card(driver)) == (409, "card_limit")


def test_declined_cards_count_towards_the_daily_limit(driver):
    for _ in range(10):
        post_card(driver, UNKNOWN_CARD)

    assert read_error(post_card(driver)) == (429, "too_many_requests")


def test_deleting_a_card_removes_it_from_the_gateway(driver, card, gateway):
    driver.delete(f"/cards/{card['id']}")

    assert (list_cards(driver), gateway.count_cards()) == ([], 0)


def test_a_repeated_delete_succeeds(driver, card):
    driver.delete(f"/cards/{card['id']}")

    assert driver.delete(f"/cards/{card['id']}").status_code == 204


def test_a_late_retry_cannot_restore_a_deleted_card(driver, card):
    driver.delete(f"/cards/{card['id']}")

    assert read_error(post_card(driver, id=card["id"])) == (410, "card_deleted")


def test_the_card_of_a_running_session_cannot_be_deleted(driver, session):
    assert read_error(driver.delete(f"/cards/{session['cardId']}")) == (409, "card_in_use")


def test_another_users_card_cannot_be_deleted(seeker, card):
    assert read_error(seeker.delete(f"/cards/{card['id']}")) == (404, "card_not_found")


def test_no_card_is_accepted_without_a_gateway(app, driver):
    app.extensions["payment_gateway"] = None

    assert read_error(post_card(driver)) == (409, "payment_unavailable")
