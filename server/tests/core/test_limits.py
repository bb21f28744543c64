import pytest

from cedo.core.events import socket_server
from cedo.users.tokens import issue_token
from tests.support.clients import MILANO, read_error, read_events


@pytest.fixture
def exhaust_request_limit(driver, settings, monkeypatch):
    monkeypatch.setattr(settings, "requests_per_user_per_minute", 3)
    assert [driver.get("/cars").status_code for _ in range(3)] == [200, 200, 200]


@pytest.mark.usefixtures("exhaust_request_limit")
class TestAccountAtItsRequestLimit:
    def test_request_is_refused_with_the_time_to_retry(self, driver, clock):
        clock.advance(seconds=45)

        response = driver.post_car()

        assert read_error(response) == (429, "too_many_requests")
        assert response.headers["Retry-After"] == "15"

    def test_refused_write_succeeds_in_the_next_minute(self, driver, clock):
        driver.post_car()
        clock.advance(seconds=60)

        assert driver.post_car().status_code == 201

    def test_second_token_shares_the_limit(self, driver, client):
        headers = {"Authorization": f"Bearer {issue_token(driver.id)}"}

        assert client.get("/cars", headers=headers).status_code == 429

    def test_other_account_is_served(self, seeker):
        assert seeker.get("/cars").status_code == 200

    def test_socket_is_refused(self, app, driver):
        assert not socket_server.test_client(app, auth={"token": driver.token}).is_connected()


def test_eleventh_socket_disconnects_the_oldest(driver):
    sockets = [driver.connect_socket() for _ in range(11)]

    assert [socket.is_connected() for socket in sockets] == [False] + [True] * 10


def test_message_past_the_limit_is_refused_and_keeps_the_area(driver, seeker):
    socket = seeker.connect_socket()
    for _ in range(118):
        socket.emit("watch_area", MILANO)

    assert socket.emit("watch_area", MILANO, callback=True) == {"ok": True}
    assert socket.emit("watch_area", {"lat": 41.9, "lng": 12.5}, callback=True) == {"ok": False}
    space_id = driver.share_free_space()
    assert [space["id"] for space in read_events(socket, "space_updated")] == [space_id]


def test_body_without_a_length_is_refused_past_the_size_limit(driver):
    response = driver.post(
        "/cars",
        data=b" " * 20_000,
        content_type="application/json",
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert read_error(response) == (413, "request_too_large")
