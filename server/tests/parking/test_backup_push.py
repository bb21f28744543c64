from datetime import UTC, datetime
from unittest.mock import Mock

import pytest

from cedo.push.sender import SocketPushSender
from cedo.push.service import list_push_tokens
from tests.support.clients import read_error, read_events


@pytest.fixture
def advance_and_list_times(clock, run_tasks, push_sender):
    """A function that advances the clock, runs the worker and returns each sent push's time."""

    def advance_and_list(minutes):
        clock.advance(minutes=minutes)
        run_tasks()
        return [message.at.strftime("%H:%M") for message in push_sender.messages]

    return advance_and_list


def test_push_names_only_the_end_time(driver, push_sender, advance_and_list_times):
    driver.park_car(60)

    advance_and_list_times(50)

    assert push_sender.messages == [
        (
            driver.id,
            "Your stay ends at 11:00",
            "Extend it, or head back to your car.",
            datetime(2027, 3, 1, 9, 50, tzinfo=UTC),
        )
    ]


def test_push_uses_the_language_of_the_account(driver, push_sender, advance_and_list_times):
    driver.patch("/me", json={"locale": "it"})
    driver.park_car(60)

    advance_and_list_times(50)

    assert push_sender.messages[0].title == "La tua sosta scade alle 11:00"


def test_no_push_is_sent_before_the_lead_time(driver, advance_and_list_times):
    driver.park_car(60)

    assert advance_and_list_times(49) == []


def test_push_is_sent_once_for_each_planned_end(driver, advance_and_list_times):
    stay = driver.park_car(60)
    advance_and_list_times(50)
    driver.extend_stay(stay, 40)
    advance_and_list_times(30)

    assert advance_and_list_times(5) == ["09:50", "10:20"]


def test_stay_no_longer_than_the_lead_time_is_pushed_halfway(driver, advance_and_list_times):
    driver.park_car(10)

    assert advance_and_list_times(5) == ["09:05"]


def test_ended_stay_sends_no_push(driver, advance_and_list_times):
    driver.end_stay(driver.park_car(60))

    assert advance_and_list_times(60) == []


def test_change_of_lead_time_moves_the_push(driver, advance_and_list_times):
    driver.park_car(60)
    driver.patch("/me", json={"reminderLeadMin": 15})

    assert advance_and_list_times(45) == ["09:45"]


def test_change_of_lead_time_does_not_repeat_a_sent_push(driver, advance_and_list_times):
    driver.park_car(60)
    advance_and_list_times(50)
    driver.patch("/me", json={"reminderLeadMin": 5})

    assert advance_and_list_times(5) == ["09:50"]


def test_unsupported_lead_time_is_refused(driver):
    response = driver.patch("/me", json={"reminderLeadMin": 7})

    assert read_error(response) == (422, "validation_failed")


def test_socket_sender_reaches_the_users_device(app, driver, clock, run_tasks):
    app.extensions["push_sender"] = SocketPushSender()
    driver.park_car(60)
    socket = driver.connect_socket()
    clock.advance(minutes=50)

    run_tasks()

    assert [push["at"] for push in read_events(socket, "push")] == ["2027-03-01T09:50:00Z"]


def test_device_token_is_registered_with_the_sender(driver, push_sender):
    driver.put("/me/push-token", json={"token": "device-token", "platform": "ios"})

    assert push_sender.registered_tokens == ["device-token"]


def test_device_token_is_stored_when_the_sender_fails(driver, push_sender):
    push_sender.register = Mock(side_effect=ConnectionError)

    response = driver.put("/me/push-token", json={"token": "device-token", "platform": "ios"})

    assert (response.status_code, len(list_push_tokens(driver.id))) == (204, 1)


def test_device_token_moves_to_the_account_that_registered_it_last(driver, seeker):
    for account in (driver, seeker):
        account.put("/me/push-token", json={"token": "device-token", "platform": "ios"})

    assert (len(list_push_tokens(driver.id)), len(list_push_tokens(seeker.id))) == (0, 1)


def test_sign_out_removes_the_device_token(driver):
    driver.put("/me/push-token", json={"token": "device-token", "platform": "android"})

    driver.post("/auth/sign-out")

    assert list_push_tokens(driver.id) == []
