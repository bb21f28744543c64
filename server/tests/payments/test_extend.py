from tests.support.clients import read_error, read_json
from tests.support.fake_payment_gateway import DECLINED_CARD
from tests.support.payments import (
    add_card,
    create_zone,
    extend_payment,
    get_payment,
    start_payment,
    stop_payment,
)


def test_extending_replaces_the_hold(driver, session, gateway, run_tasks):
    extended_session = read_json(extend_payment(driver, session, 120))
    run_tasks()

    assert extended_session["paidUntil"] == "2027-03-01T11:00:00Z"
    assert gateway.list_holds() == [300]


def test_an_extended_session_makes_one_charge(driver, session, gateway, clock, run_tasks):
    extend_payment(driver, session, 120)
    clock.advance(hours=3)
    run_tasks()

    assert (gateway.list_charges(), gateway.list_holds()) == ([300], [])


def test_a_repeated_extension_authorizes_once(driver, session, gateway):
    extend_payment(driver, session, 120)
    extend_payment(driver, session, 120)

    assert gateway.list_holds() == [150, 300]


def test_extending_only_the_stay_leaves_paid_until_unchanged(driver, session):
    stay = read_json(driver.extend_stay({"id": session["stayId"]}, 120))

    assert stay["payment"]["paidUntil"] == "2027-03-01T10:00:00Z"


def test_an_extension_ends_at_the_planned_end(driver, session):
    response = extend_payment(driver, session, 90, paidUntil="2027-03-01T15:00:00Z")

    assert read_json(response)["paidUntil"] == "2027-03-01T10:30:00Z"


def test_an_extension_ends_at_the_maximum_stay(driver, card):
    session = start_payment(driver, driver.park_car(), create_zone(max_stay_minutes=90), card)

    assert read_json(extend_payment(driver, session, 120))["paidUntil"] == "2027-03-01T10:30:00Z"


def test_an_extension_into_free_hours_needs_no_authorization(driver, card, gateway):
    session = start_payment(driver, driver.park_car(), create_zone(paid_hours="Mon 8-11"), card)

    extend_payment(driver, session, 120)

    assert gateway.list_holds() == [150]


def test_an_extension_into_paid_hours_makes_the_first_authorization(driver, card, gateway):
    session = start_payment(driver, driver.park_car(), create_zone(paid_hours="Mon 11-19"), card)

    extend_payment(driver, session, 120)

    assert gateway.list_holds() == [150]


def test_a_declined_extension_leaves_the_session_as_it_was(driver, session):
    declined_card = add_card(driver, DECLINED_CARD)

    response = extend_payment(driver, session, 120, cardId=declined_card["id"])

    assert read_error(response) == (402, "card_declined")
    assert get_payment(driver, session) == session


def test_a_session_past_paid_until_cannot_be_extended(driver, session, clock):
    clock.advance(minutes=61)

    assert read_error(extend_payment(driver, session, 30)) == (409, "payment_session_stopped")


def test_a_stop_during_the_authorization_wins(
    driver, session, gateway, run_during_call, clock, run_tasks
):
    clock.advance(minutes=40)
    run_during_call("authorize_amount", lambda: stop_payment(driver, session))

    response = extend_payment(driver, session, 120)
    clock.advance(minutes=2)
    run_tasks()

    assert read_error(response) == (409, "payment_session_stopped")
    assert (gateway.list_charges(), gateway.list_holds()) == ([100], [])
