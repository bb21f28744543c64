from cedo.core.database import db, run_after_commit
from cedo.core.events import socket_server
from cedo.parking import stays
from tests.support.clients import read_error


def raise_error(*arguments, **options):
    raise RuntimeError("injected failure")


def test_failed_request_rolls_back_its_earlier_writes(driver, monkeypatch):
    stay = driver.park_car()
    monkeypatch.setattr(stays, "find_address", raise_error)

    assert read_error(driver.post_stay(carId=stay["carId"])) == (500, "internal_error")
    assert driver.get(f"/stays/{stay['id']}").json["state"] == "active"


def test_failure_to_send_an_event_does_not_fail_the_request(driver, monkeypatch):
    monkeypatch.setattr(socket_server, "emit", raise_error)

    assert driver.post_car().status_code == 201


def test_rollback_discards_after_commit_callbacks(app):
    calls = []
    db.session.begin()
    run_after_commit(lambda: calls.append("called"))

    db.session.rollback()
    db.session.commit()

    assert calls == []


def test_response_carries_the_server_time(client):
    assert client.get("/cars").headers["X-Server-Time"] == "2027-03-01T09:00:00.000+00:00"
