from functools import partial

import pytest

from tests.support.clients import read_error, run_concurrently


def reload_stay(driver, stay):
    return driver.get(f"/stays/{stay['id']}").json


@pytest.mark.parametrize("minutes", [5, 1440])
def test_stay_at_a_duration_limit_starts_active(driver, minutes):
    assert driver.park_car(minutes)["state"] == "active"


@pytest.mark.parametrize(
    ("minutes", "code"),
    [(-10, "stay_too_short"), (4.9, "stay_too_short"), (1441, "stay_too_long")],
)
def test_duration_outside_the_limits_is_refused(driver, minutes, code):
    assert read_error(driver.post_stay(minutes)) == (422, code)


def test_stay_expires_with_no_worker(driver, clock):
    stay = driver.park_car(60)
    clock.advance(minutes=60)

    assert reload_stay(driver, stay)["state"] == "expired"


def test_past_start_is_kept(driver):
    assert driver.park_car(startAt="2027-03-01T09:30:00+01:00")["startAt"] == "2027-03-01T08:30:00Z"


def test_future_start_is_shifted_to_now_with_the_same_duration(driver):
    stay = driver.park_car(startAt="2027-03-01T11:00:00Z", plannedEndAt="2027-03-01T11:45:00Z")

    assert (stay["startAt"], stay["plannedEndAt"]) == (
        "2027-03-01T09:00:00Z",
        "2027-03-01T09:45:00Z",
    )


def test_repeated_creation_returns_the_current_stay(driver):
    ended_stay = driver.end_stay(driver.park_car())

    assert driver.park_car(id=ended_stay["id"], carId=ended_stay["carId"]) == ended_stay


def test_id_of_another_users_stay_is_refused(driver, seeker):
    assert read_error(seeker.post_stay(id=driver.park_car()["id"])) == (409, "id_conflict")


def test_another_users_car_cannot_be_parked(driver, seeker):
    assert read_error(seeker.post_stay(carId=driver.add_car()["id"])) == (404, "car_not_found")


def test_parking_again_ends_the_open_stay(driver, clock):
    first_stay = driver.park_car()
    clock.advance(minutes=10)

    driver.park_car(carId=first_stay["carId"])

    assert reload_stay(driver, first_stay)["endedAt"] == "2027-03-01T09:10:00Z"


def test_concurrent_stays_of_a_car_leave_one_open(driver):
    park_car = partial(driver.park_car, carId=driver.add_car()["id"])

    run_concurrently([park_car] * 5)

    assert len(driver.get("/stays?state=open").json["items"]) == 1


def test_stay_that_syncs_after_a_newer_one_is_stored_as_ended(driver, clock):
    newer_stay = driver.park_car()

    older_stay = driver.park_car(carId=newer_stay["carId"], startAt=clock.format_time(minutes=-30))

    assert (older_stay["state"], older_stay["spaceId"]) == ("ended", None)
    assert reload_stay(driver, newer_stay)["state"] == "active"


def test_extension_reactivates_an_expired_stay(driver, clock):
    stay = driver.park_car(30)
    clock.advance(minutes=40)

    assert driver.extend_stay(stay, 15).json["state"] == "active"


def test_later_of_two_extensions_wins(driver):
    stay = driver.park_car(30)
    driver.extend_stay(stay, 120)

    assert driver.extend_stay(stay, 60).json["plannedEndAt"] == "2027-03-01T11:00:00Z"


def test_extension_is_limited_to_24_hours_from_the_start(driver, clock):
    stay = driver.park_car()
    clock.advance(hours=23)

    assert read_error(driver.extend_stay(stay, 61)) == (422, "stay_too_long")


def test_extension_of_an_ended_stay_changes_nothing(driver):
    ended_stay = driver.end_stay(driver.park_car())

    assert driver.extend_stay(ended_stay, 120).json == ended_stay


def test_repeated_end_keeps_the_first_time(driver, clock):
    ended_stay = driver.end_stay(driver.park_car())
    clock.advance(minutes=5)

    assert driver.end_stay(ended_stay) == ended_stay


@pytest.mark.parametrize(
    ("ended_at", "expected_ended_at"),
    [
        ("2027-03-01T08:00:00Z", "2027-03-01T09:00:00Z"),
        ("2027-03-01T09:10:00Z", "2027-03-01T09:10:00Z"),
        ("2027-03-01T12:00:00Z", "2027-03-01T09:30:00Z"),
    ],
)
def test_end_time_is_clamped_between_the_start_and_now(driver, clock, ended_at, expected_ended_at):
    stay = driver.park_car()
    clock.advance(minutes=30)

    assert driver.end_stay(stay, endedAt=ended_at)["endedAt"] == expected_ended_at


def test_late_retry_does_not_restore_a_deleted_stay(driver):
    stay = driver.park_car()
    driver.delete(f"/stays/{stay['id']}")

    assert read_error(driver.post_stay(id=stay["id"])) == (410, "stay_deleted")
    assert driver.get("/stays").json["items"] == []


def test_deleted_stay_keeps_no_position(driver):
    driver.delete(f"/stays/{driver.park_car()['id']}")

    [stay] = driver.get("/me/export").json["stays"]

    assert (stay["lat"], stay["lng"]) == (None, None)


def test_deleted_stay_keeps_no_position_in_its_space(driver):
    driver.delete(f"/stays/{driver.park_car()['id']}")

    assert driver.get("/me/export").json["sharedSpaces"] == []


def test_deleted_stay_leaves_the_record_of_its_taker(driver, seeker):
    stay = driver.end_stay(driver.park_car())
    seeker.take_space(stay["spaceId"])

    driver.delete(f"/stays/{stay['id']}")

    assert seeker.take_space(stay["spaceId"]).json["state"] == "taken"


def test_repeated_deletion_succeeds(driver):
    path = f"/stays/{driver.park_car()['id']}"

    assert [driver.delete(path).status_code for _ in range(2)] == [204, 204]


def test_history_is_paged_newest_first(driver, clock):
    car_id = driver.add_car()["id"]
    stay_ids = []
    for _ in range(53):
        stay_ids.append(driver.park_car(carId=car_id, shared=False)["id"])
        clock.advance(minutes=1)

    first_page = driver.get("/stays?state=ended").json
    last_page = driver.get(f"/stays?state=ended&cursor={first_page['nextCursor']}").json

    assert [stay["id"] for stay in first_page["items"] + last_page["items"]] == stay_ids[51::-1]
    assert last_page["nextCursor"] is None
