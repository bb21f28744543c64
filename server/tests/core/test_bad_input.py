from functools import partial
from threading import Barrier
from uuid import uuid4

import pytest

from cedo.parking import cars
from tests.support.clients import read_error, run_concurrently


@pytest.mark.parametrize("body", ["", "{", "[" * 5000, b"\xff\xfe", '{"id": NaN}'])
def test_malformed_json_is_a_bad_request(driver, body):
    response = driver.post("/cars", data=body, content_type="application/json")

    assert read_error(response) == (400, "bad_request")


def test_oversized_body_is_refused(driver):
    assert read_error(driver.post_car(nickname="x" * 20_000)) == (413, "request_too_large")


def test_validation_error_names_the_field(driver):
    assert driver.post_stay(lat=91).json == {
        "code": "validation_failed",
        "message": "Some details aren’t valid. Check them and try again.",
        "detail": "json.lat: Input should be less than or equal to 85",
    }


@pytest.mark.parametrize(
    "fields",
    [
        {"lng": 181},
        {"lat": None},
        {"lat": True},
        {"lng": False},
        {"startAt": 1803891600},
        {"startAt": "1803891600"},
        {"startAt": "2027-03-01T09:00:00"},
        {"startAt": "0001-01-01T00:00:00+02:00"},
        {"plannedEndAt": "9999-12-31T23:59:59Z"},
        {"shared": "yes"},
        {"id": "1"},
    ],
)
def test_invalid_stay_is_refused_and_not_stored(driver, fields):
    assert read_error(driver.post_stay(**fields)) == (422, "validation_failed")
    assert driver.get("/stays").json["items"] == []


@pytest.mark.parametrize("query", ["", "lat=45", "lat=nan&lng=9", "lat=45,4&lng=9"])
def test_invalid_search_position_is_refused(driver, query):
    assert read_error(driver.get(f"/spaces?{query}")) == (422, "validation_failed")


def test_id_that_two_users_create_at_once_is_a_conflict_for_one(driver, seeker, monkeypatch):
    # Both requests find the id unused before either commits.
    barrier = Barrier(2, timeout=30)
    monkeypatch.setattr(cars, "publish_account_changed", lambda user_id: barrier.wait())
    car_id = str(uuid4())

    responses = run_concurrently([partial(user.post_car, id=car_id) for user in (driver, seeker)])

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_invalid_cursor_is_refused(driver):
    assert read_error(driver.get("/stays?cursor=x")) == (422, "validation_failed")


def test_unknown_path_uses_the_error_shape(driver):
    assert read_error(driver.get("/stays/1")) == (404, "not_found")


def test_message_follows_accept_language(driver):
    response = driver.get(f"/stays/{uuid4()}", headers={"Accept-Language": "it"})

    assert response.json["message"] == "Questa sosta non è nel tuo account."
