import pytest

from tests.support.clients import read_error


@pytest.mark.parametrize(
    ("typed_plate", "expected_plate"),
    [(" ab-123 cd ", "AB123CD"), ("MI 1A2345", "MI1A2345"), ("mü·x 12", "MÜX12")],
)
def test_plate_is_stored_in_upper_case_without_separators(driver, typed_plate, expected_plate):
    assert driver.add_car(plate=typed_plate)["plate"] == expected_plate


@pytest.mark.parametrize(
    "fields",
    [
        {"plate": "A"},
        {"plate": "AB123CD4567"},
        {"plate": "<b>"},
        {"nickname": "  "},
        {"nickname": "x" * 31},
        {"nickname": "a\x00b"},
    ],
)
def test_invalid_car_is_refused(driver, fields):
    assert read_error(driver.post_car(**fields)) == (422, "validation_failed")


def test_two_users_may_hold_the_same_plate(driver, seeker):
    driver.add_car(plate="AB123CD")

    assert seeker.post_car(plate="AB123CD").status_code == 201


def test_repeated_creation_returns_the_current_car(driver):
    car = driver.add_car(nickname="Panda")

    assert driver.add_car(id=car["id"], nickname="Golf") == car


def test_id_of_another_users_car_is_refused(driver, seeker):
    assert read_error(seeker.post_car(id=driver.add_car()["id"])) == (409, "id_conflict")


def test_update_changes_only_the_given_fields(driver):
    car = driver.add_car(colour="red")

    response = driver.patch(f"/cars/{car['id']}", json={"nickname": "Golf"})

    assert response.json == {**car, "nickname": "Golf"}


def test_null_removes_the_colour(driver):
    car = driver.add_car(colour="red")

    assert driver.patch(f"/cars/{car['id']}", json={"colour": None}).json["colour"] is None


def test_21st_car_is_refused(driver):
    for _ in range(20):
        driver.add_car()

    assert read_error(driver.post_car()) == (409, "car_limit")


def test_late_retry_does_not_restore_a_deleted_car(driver):
    car = driver.add_car()
    driver.delete(f"/cars/{car['id']}")

    assert read_error(driver.post_car(id=car["id"])) == (410, "car_deleted")
    assert driver.get("/cars").json["items"] == []


def test_deleted_car_keeps_no_details(driver):
    driver.delete(f"/cars/{driver.add_car(colour='red')['id']}")

    [car] = driver.get("/me/export").json["cars"]

    assert (car["nickname"], car["plate"], car["colour"]) == ("", "", None)


def test_repeated_deletion_succeeds(driver):
    path = f"/cars/{driver.add_car()['id']}"

    assert [driver.delete(path).status_code for _ in range(2)] == [204, 204]


def test_deleting_a_car_ends_its_stay(driver):
    stay = driver.park_car()

    driver.delete(f"/cars/{stay['carId']}")

    assert driver.get(f"/stays/{stay['id']}").json["state"] == "ended"
