import pytest

from cedo.core.events import socket_server
from tests.support.clients import read_error


def test_unknown_token_is_unauthorized(client):
    response = client.get("/me", headers={"Authorization": "Bearer unknown"})

    assert read_error(response) == (401, "unauthorized")


def test_token_expires_after_90_idle_days(driver, clock):
    clock.advance(days=90)

    assert driver.get("/me").status_code == 401


def test_use_renews_the_token(driver, clock):
    clock.advance(days=89)
    driver.get("/me")
    clock.advance(days=89)

    assert driver.get("/me").status_code == 200


def test_sign_out_revokes_the_token(driver):
    driver.post("/auth/sign-out")

    assert driver.get("/me").status_code == 401


def test_sign_out_disconnects_the_socket(driver, caplog):
    socket = driver.connect_socket()

    driver.post("/auth/sign-out")

    assert (socket.is_connected(), caplog.text) == (False, "")


@pytest.mark.parametrize("auth", [None, {}, {"token": "unknown"}, {"token": 1}])
def test_socket_without_a_valid_token_is_refused(app, auth):
    assert not socket_server.test_client(app, auth=auth).is_connected()
