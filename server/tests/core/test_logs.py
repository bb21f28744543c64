import json
import logging

import pytest

from cedo.core.database import db
from cedo.core.locales import Locale
from cedo.core.logs import create_log_formatter
from cedo.core.schemas import PositionSchema
from cedo.core.tasks import PeriodicTask, run_task
from cedo.spaces import search
from cedo.users import request_limit
from cedo.users.service import create_user


@pytest.fixture
def read_log(caplog, monkeypatch):
    """A function that returns the entries that production would have written."""
    caplog.set_level(logging.INFO, "cedo")
    monkeypatch.setattr(caplog.handler, "formatter", create_log_formatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def validate_bad_position(*arguments):
    PositionSchema(lat=145.4771, lng=9)


def create_duplicate_users():
    for _ in range(2):
        create_user("driver@example.com", Locale.EN)


def test_request_is_logged_with_its_route_rule_and_id(client, read_log):
    response = client.get("/counter/secret-token?lang=it")

    [entry] = read_log()
    del entry["timestamp"], entry["duration_ms"]
    assert entry == {
        "event": "Request finished",
        "level": "info",
        "logger": "cedo.core.request_log",
        "method": "GET",
        "route": "/counter/<token>",
        "status": 404,
        "request_id": response.headers["X-Request-Id"],
    }


def test_unknown_path_is_not_logged(client, read_log):
    client.get("/driver@example.com")

    assert [entry["route"] for entry in read_log()] == [None]


def test_exception_shares_the_id_of_its_request(driver, read_log, monkeypatch):
    monkeypatch.setattr(search, "fetch_nearby_spaces_json", validate_bad_position)

    request_id = driver.get("/spaces?lat=45&lng=9").headers["X-Request-Id"]

    assert [(entry["event"], entry["request_id"]) for entry in read_log()] == [
        ("Request failed", request_id),
        ("Request finished", request_id),
    ]


def test_validation_error_is_logged_without_its_input(driver, read_log, caplog, monkeypatch):
    monkeypatch.setattr(search, "fetch_nearby_spaces_json", validate_bad_position)

    driver.get("/spaces?lat=45&lng=9")

    [exception] = read_log()[0]["exceptions"]
    assert exception["type"].endswith(".ValidationError")
    assert exception["frames"][-2].endswith(" validate_bad_position")
    assert "145.4771" not in caplog.text


def test_database_error_is_logged_without_its_detail(app, read_log, caplog):
    run_task(PeriodicTask(create_duplicate_users))
    db.session.rollback()

    cause = read_log()[0]["exceptions"][1]
    assert (cause["sqlstate"], cause["constraint"]) == ("23505", "uq_users_email")
    assert "driver@example.com" not in caplog.text


def test_failed_socket_handler_is_logged_and_refuses_the_connection(
    app, driver, read_log, monkeypatch
):
    monkeypatch.setattr(request_limit, "authenticate_token", validate_bad_position)

    socket = app.extensions["socketio"].test_client(app, auth={"token": driver.token})

    assert not socket.is_connected()
    assert [entry["event"] for entry in read_log()] == ["A socket handler failed"]


def test_gunicorn_error_is_logged_without_the_url(read_log):
    logging.getLogger("gunicorn.error").error("Error handling request %s %s", "GET", "/?lat=45.4")

    assert [entry["event"] for entry in read_log()] == ["Error handling request"]
