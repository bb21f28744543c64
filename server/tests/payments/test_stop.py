from tests.support.clients import read_error, read_json, run_concurrently
from tests.support.payments import create_zone, get_payment, start_payment, stop_payment


def test_stopping_after_40_minutes_charges_100_cents(driver, session, gateway, clock):
    clock.advance(minutes=40)

    receipt = stop_payment(driver, session)

    assert (receipt["state"], receipt["chargePending"]) == ("stopped", False)
    assert (receipt["stoppedAt"], receipt["amountCents"]) == ("2027-03-01T09:40:00Z", 100)
    assert (gateway.list_charges(), gateway.list_holds()) == ([100], [])


def test_a_repeated_stop_changes_nothing(driver, session, gateway, clock):
    clock.advance(minutes=40)
    receipt = stop_payment(driver, session)
    clock.advance(minutes=10)

    assert stop_payment(driver, session) == receipt
    assert gateway.list_charges() == [100]


def test_concurrent_stops_charge_once(driver, session, gateway, clock):
    clock.advance(minutes=40)

    run_concurrently([lambda: stop_payment(driver, session)] * 4)

    assert gateway.list_charges() == [100]


def test_stopping_within_the_first_minute_releases_the_hold(driver, session, gateway, clock):
    clock.advance(seconds=59)

    stop_payment(driver, session)

    assert (gateway.list_charges(), gateway.list_holds()) == ([], [])


def test_a_session_in_free_hours_makes_no_gateway_call(app, driver, card, clock):
    zone = create_zone(paid_hours="Tue-Sat 09:00-13:00")
    # A gateway with no methods fails any call.
    app.extensions["payment_gateway"] = object()
    session = start_payment(driver, driver.park_car(), zone, card)
    clock.advance(minutes=40)

    receipt = stop_payment(driver, session)

    assert (receipt["amountCents"], receipt["chargePending"]) == (0, False)


def test_a_forgotten_session_is_charged_up_to_paid_until(session, gateway, clock, run_tasks):
    clock.advance(hours=9)
    run_tasks()

    assert gateway.list_charges() == [150]


def test_a_session_shows_as_stopped_while_the_worker_is_late(driver, session, clock):
    clock.advance(hours=9)

    late_session = get_payment(driver, session)

    assert (late_session["state"], late_session["chargePending"]) == ("stopped", True)
    assert (late_session["stoppedAt"], late_session["amountCents"]) == ("2027-03-01T10:00:00Z", 150)


def test_leaving_stops_the_session_by_the_servers_clock(driver, session, gateway, clock, run_tasks):
    clock.advance(minutes=40)

    driver.end_stay({"id": session["stayId"]}, endedAt=clock.format_time(minutes=-30))
    run_tasks()

    assert gateway.list_charges() == [100]


def test_parking_the_car_again_stops_the_session(driver, zone, card, clock):
    stay = driver.park_car()
    session = start_payment(driver, stay, zone, card)

    driver.park_car(carId=stay["carId"])

    assert get_payment(driver, session)["state"] == "stopped"


def test_deleting_the_car_stops_the_session(driver, zone, card):
    stay = driver.park_car()
    session = start_payment(driver, stay, zone, card)

    driver.delete(f"/cars/{stay['carId']}")

    assert get_payment(driver, session)["state"] == "stopped"


def test_the_receipt_outlives_a_deleted_stay(driver, session, clock):
    clock.advance(minutes=40)

    driver.delete(f"/stays/{session['stayId']}")

    receipts = read_json(driver.get("/payment-sessions"))["items"]
    assert [(item["state"], item["amountCents"]) for item in receipts] == [("stopped", 100)]


def test_a_card_removed_before_the_capture_is_still_charged(
    driver, session, gateway, clock, run_tasks
):
    clock.advance(minutes=60)

    driver.delete(f"/cards/{session['cardId']}")
    run_tasks()

    assert (gateway.count_cards(), gateway.list_charges()) == (0, [150])


def test_another_user_cannot_stop_a_session(seeker, session):
    response = seeker.post(f"/payment-sessions/{session['id']}/stop", json={})

    assert read_error(response) == (404, "payment_session_not_found")
