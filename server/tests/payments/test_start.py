from uuid import uuid4

from cedo.core.database import db
from cedo.payments.models import PaymentCity, PaymentZone
from tests.support.clients import read_error, read_events, read_json, run_concurrently
from tests.support.database import record_statements
from tests.support.fake_payment_gateway import DECLINED_CARD
from tests.support.payments import (
    add_card,
    create_zone,
    get_payment,
    post_payment,
    start_payment,
    stop_payment,
)


def get_stay_payment(driver, stay_id):
    return read_json(driver.get(f"/stays/{stay_id}"))["payment"]


def test_starting_holds_the_cost_up_to_the_planned_end(session, gateway):
    assert (session["state"], session["paidUntil"]) == ("running", "2027-03-01T10:00:00Z")
    assert (gateway.list_holds(), gateway.list_charges()) == ([150], [])


def test_the_hold_of_a_running_session_is_not_released(session, gateway, clock, run_tasks):
    clock.advance(minutes=30)
    run_tasks()

    assert gateway.list_holds() == [150]


def test_a_stay_shows_its_session(driver, session):
    assert get_stay_payment(driver, session["stayId"]) == session


def test_listing_paid_stays_makes_no_query_per_stay(driver, park_and_pay):
    park_and_pay()
    with record_statements() as statements_for_one:
        driver.get("/stays")
    park_and_pay()
    with record_statements() as statements_for_two:
        driver.get("/stays")

    assert len(statements_for_two) == len(statements_for_one)


def test_starting_notifies_the_drivers_devices(driver, park_and_pay):
    socket = driver.connect_socket()

    session = park_and_pay()

    assert read_events(socket, "payment_session_updated") == [
        {"id": session["id"], "stayId": session["stayId"]}
    ]


def test_the_running_cost_counts_completed_minutes(driver, session, clock):
    clock.advance(minutes=10, seconds=59)

    running_session = get_payment(driver, session)

    assert (running_session["paidMinutes"], running_session["amountCents"]) == (10, 25)


def test_a_session_keeps_the_tariff_and_the_plate_of_its_start(driver, zone, card, clock):
    stay = driver.park_car()
    session = start_payment(driver, stay, zone, card)
    db.session.get(PaymentZone, zone["id"]).rate_per_hour_cents = 300
    driver.patch(f"/cars/{stay['carId']}", json={"plate": "ZZ999ZZ"})
    clock.advance(minutes=40)

    receipt = stop_payment(driver, session)

    assert (receipt["amountCents"], receipt["plate"]) == (100, "AB123CD")


def test_a_session_ends_at_the_maximum_stay(driver, card):
    zone = create_zone(max_stay_minutes=30)

    session = start_payment(driver, driver.park_car(), zone, card)

    assert session["paidUntil"] == "2027-03-01T09:30:00Z"


def test_starting_again_does_not_reset_the_maximum_stay(driver, card, clock):
    zone, stay = create_zone(max_stay_minutes=30), driver.park_car()
    start_payment(driver, stay, zone, card)
    clock.advance(minutes=30)

    assert read_error(post_payment(driver, stay, zone, card)) == (409, "max_stay_reached")


def test_paying_can_start_again_before_the_worker_records_the_stop(
    driver, zone, card, session, clock, gateway, run_tasks
):
    stay = {"id": session["stayId"]}
    clock.advance(minutes=61)
    driver.extend_stay(stay, 20)

    start_payment(driver, stay, zone, card)
    run_tasks()

    assert (gateway.list_charges(), gateway.list_holds()) == ([150], [50])


def test_a_declined_card_leaves_the_stay_unpaid(driver, zone):
    stay = driver.park_car()

    response = post_payment(driver, stay, zone, add_card(driver, DECLINED_CARD))

    assert read_error(response) == (402, "card_declined")
    assert get_stay_payment(driver, stay["id"]) is None


def test_a_repeated_id_returns_the_session_with_no_second_hold(driver, zone, card, gateway):
    stay = driver.park_car()
    session = start_payment(driver, stay, zone, card)

    assert start_payment(driver, stay, zone, card, id=session["id"]) == session
    assert gateway.list_holds() == [150]


def test_concurrent_starts_leave_one_session_and_one_hold(
    driver, zone, card, gateway, clock, run_tasks
):
    stay = driver.park_car()

    responses = run_concurrently([lambda: post_payment(driver, stay, zone, card)] * 3)
    clock.advance(minutes=2)
    run_tasks()

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
    assert gateway.list_holds() == [150]


def test_a_repeat_that_overtakes_the_first_request_gives_both_the_same_session(
    driver, zone, card, run_during_call
):
    stay, session_id = driver.park_car(), str(uuid4())

    def start_session():
        return start_payment(driver, stay, zone, card, id=session_id)

    run_during_call("authorize_amount", start_session)

    assert start_session()["id"] == session_id


def test_a_stay_that_ends_during_the_authorization_is_not_billed(
    driver, zone, card, gateway, run_during_call, clock, run_tasks
):
    stay = driver.park_car()
    run_during_call("authorize_amount", lambda: driver.end_stay(stay))

    response = post_payment(driver, stay, zone, card)
    clock.advance(hours=2)
    run_tasks()

    assert read_error(response) == (409, "stay_not_active")
    assert (gateway.list_holds(), gateway.list_charges()) == ([], [])


def test_an_expired_stay_cannot_be_paid(driver, zone, card, clock):
    stay = driver.park_car()
    clock.advance(minutes=60)

    assert read_error(post_payment(driver, stay, zone, card)) == (409, "stay_not_active")


def test_a_stay_outside_the_zone_cannot_be_paid(driver, zone, card):
    stay = driver.park_car(lat=45.5)

    assert read_error(post_payment(driver, stay, zone, card)) == (422, "outside_zone")


def test_turning_a_city_off_stops_new_sessions(driver, zone, card):
    db.session.get(PaymentCity, "milano").enabled = False

    response = post_payment(driver, driver.park_car(), zone, card)

    assert read_error(response) == (404, "zone_unavailable")


def test_turning_a_city_off_leaves_a_session_running(driver, session, clock, run_tasks):
    db.session.get(PaymentCity, "milano").enabled = False
    clock.advance(minutes=10)
    run_tasks()

    assert get_payment(driver, session)["state"] == "running"


def test_another_users_card_cannot_pay(seeker, zone, card):
    response = post_payment(seeker, seeker.park_car(), zone, card)

    assert read_error(response) == (404, "card_not_found")


def test_the_id_of_another_users_session_is_refused(seeker, zone, session):
    response = post_payment(seeker, seeker.park_car(), zone, add_card(seeker), id=session["id"])

    assert read_error(response) == (409, "id_conflict")


def test_authorizations_are_limited_to_30_an_hour(driver, zone):
    stay, card = driver.park_car(), add_card(driver, DECLINED_CARD)
    for _ in range(30):
        post_payment(driver, stay, zone, card)

    assert read_error(post_payment(driver, stay, zone, card)) == (429, "too_many_requests")
