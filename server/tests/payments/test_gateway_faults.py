"""Each fault ends with exactly one charge, or with a visible failure."""

import pytest
import sqlalchemy as sa

from cedo.core.database import db
from cedo.payments import operations
from cedo.payments.tasks import stop_due_sessions
from tests.support import fake_payment_gateway as fake
from tests.support.clients import read_error, read_events, read_json, run_concurrently
from tests.support.payments import (
    add_card,
    extend_payment,
    get_payment,
    post_payment,
    retry_payment,
    stop_payment,
)

COUNT_OPEN_TRANSACTIONS = sa.text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() "
    "AND state LIKE 'idle in transaction%'"
)


@pytest.fixture
def failed_session(driver, park_and_pay, clock):
    session = park_and_pay(fake.CAPTURE_DECLINED_CARD)
    clock.advance(minutes=40)
    return stop_payment(driver, session)


def list_failed_ids(driver):
    sessions = read_json(driver.get("/payment-sessions?state=failed"))["items"]
    return [session["id"] for session in sessions]


def test_an_authorization_that_times_out_starts_nothing_and_is_released(
    driver, zone, gateway, clock, run_tasks
):
    card = add_card(driver, fake.AUTHORIZATION_TIMEOUT_CARD)

    response = post_payment(driver, driver.park_car(), zone, card)
    clock.advance(minutes=2)
    run_tasks()

    assert read_error(response) == (503, "gateway_unavailable")
    assert read_json(driver.get("/payment-sessions"))["items"] == []
    assert gateway.list_holds() == []


def test_an_authorization_that_answers_after_its_release_starts_nothing(
    driver, zone, card, run_during_call, clock, run_tasks
):
    def run_compensation():
        clock.advance(minutes=2)
        run_tasks()

    run_during_call("authorize_amount", run_compensation)

    response = post_payment(driver, driver.park_car(), zone, card)

    assert read_error(response) == (503, "gateway_unavailable")


@pytest.mark.parametrize("number", [fake.CAPTURE_TIMEOUT_CARD, fake.TIMEOUT_AFTER_CHARGE_CARD])
def test_a_capture_that_times_out_is_repeated_and_charges_once(
    driver, park_and_pay, number, gateway, clock, run_tasks
):
    session = park_and_pay(number)
    clock.advance(minutes=40)
    assert stop_payment(driver, session)["chargePending"] is True

    clock.advance(seconds=30)
    run_tasks()

    receipt = get_payment(driver, session)
    assert (receipt["state"], receipt["chargePending"]) == ("stopped", False)
    assert gateway.list_charges() == [100]


def test_a_retry_while_the_result_is_unknown_makes_no_second_charge(
    driver, park_and_pay, card, gateway, clock
):
    session = park_and_pay(fake.TIMEOUT_AFTER_CHARGE_CARD)
    clock.advance(minutes=40)
    stop_payment(driver, session)

    retry_payment(driver, session, card)

    assert (gateway.list_charges(), gateway.list_holds()) == ([100], [])


def test_a_worker_killed_between_capture_and_commit_charges_once(
    app, driver, session, gateway, clock, run_tasks
):
    clock.advance(minutes=60)
    with app.app_context():
        stop_due_sessions()
        operations.run_due_operations()
        # As with a killed process, the connection closes with the transaction still open.
        db.session().invalidate()
    assert (gateway.list_charges(), get_payment(driver, session)["chargePending"]) == ([150], True)

    clock.advance(seconds=30)
    run_tasks()

    assert (gateway.list_charges(), get_payment(driver, session)["chargePending"]) == ([150], False)


def test_a_declined_capture_is_a_visible_failure(driver, failed_session, gateway):
    assert (failed_session["state"], failed_session["amountCents"]) == ("failed", 100)
    assert list_failed_ids(driver) == [failed_session["id"]]
    assert gateway.list_charges() == []


def test_a_declined_capture_releases_its_hold(failed_session, gateway, run_tasks):
    run_tasks()

    assert gateway.list_holds() == []


def test_the_result_of_an_automatic_stop_notifies_the_drivers_devices(
    driver, park_and_pay, clock, run_tasks
):
    session = park_and_pay(fake.CAPTURE_DECLINED_CARD)
    socket = driver.connect_socket()
    clock.advance(minutes=60)

    run_tasks()

    # One event for the stop, and one for the declined capture.
    events = read_events(socket, "payment_session_updated")
    assert [event["id"] for event in events] == [session["id"], session["id"]]


def test_an_unpaid_amount_outlives_a_deleted_stay(driver, failed_session):
    driver.delete(f"/stays/{failed_session['stayId']}")

    assert list_failed_ids(driver) == [failed_session["id"]]


def test_a_retry_with_another_card_charges_the_fixed_amount(
    driver, failed_session, card, gateway, clock
):
    clock.advance(days=2)

    receipt = read_json(retry_payment(driver, failed_session, card))

    assert (receipt["state"], receipt["cardLastFour"]) == ("stopped", "4242")
    assert (gateway.list_charges(), list_failed_ids(driver)) == ([100], [])


def test_a_declined_retry_leaves_the_session_failed(driver, failed_session):
    response = retry_payment(driver, failed_session, add_card(driver, fake.DECLINED_CARD))

    assert read_error(response) == (402, "card_declined")
    assert list_failed_ids(driver) == [failed_session["id"]]


def test_concurrent_retries_charge_once(driver, failed_session, card, gateway, clock, run_tasks):
    run_concurrently([lambda: read_json(retry_payment(driver, failed_session, card))] * 4)
    clock.advance(minutes=2)
    run_tasks()

    assert (gateway.list_charges(), gateway.list_holds()) == ([100], [])


@pytest.mark.parametrize(
    "method_name",
    ["store_card", "authorize_amount", "release_authorization", "capture_amount", "remove_card"],
)
def test_no_transaction_is_open_during_a_gateway_call(
    driver, park_and_pay, run_during_call, method_name, clock, run_tasks
):
    engine, counts = db.engine, []

    def count_open_transactions():
        with engine.connect() as connection:
            counts.append(connection.scalar(COUNT_OPEN_TRANSACTIONS))

    run_during_call(method_name, count_open_transactions)

    session = park_and_pay()
    extend_payment(driver, session, 120)
    clock.advance(minutes=40)
    stop_payment(driver, session)
    driver.delete(f"/cards/{session['cardId']}")
    run_tasks()

    assert counts == [0]
