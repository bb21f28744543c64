from uuid import uuid4

import pytest

from cedo.spaces.errors import SpaceNotFoundError
from cedo.spaces.search import describe_space
from tests.support.database import record_statements


@pytest.mark.parametrize(
    ("position", "expected_count"),
    [
        pytest.param({"lat": 45.4949}, 1, id="1990 m north"),
        pytest.param({"lat": 45.4951}, 0, id="2013 m north"),
        pytest.param({"lng": 9.2340}, 1, id="1988 m east"),
        pytest.param({"lng": 9.2343}, 0, id="2012 m east"),
    ],
)
def test_search_radius_is_2_km(driver, seeker, position, expected_count):
    driver.share_free_space(**position)

    assert len(seeker.list_spaces()) == expected_count


def test_spaces_are_ordered_by_distance_in_meters(driver, seeker):
    # 0.004 degrees are 445 m to the north, and 0.005 degrees are 390 m to the east.
    north_space_id = driver.share_free_space(lat=45.481)
    east_space_id = driver.share_free_space(lng=9.2135)

    assert [space["id"] for space in seeker.list_spaces()] == [east_space_id, north_space_id]


def test_search_returns_at_most_100_spaces(driver, seeker):
    car_id = driver.add_car()["id"]
    for _ in range(101):
        driver.park_car(10, carId=car_id)

    assert len(seeker.list_spaces()) == 100


def test_search_runs_one_query_after_authentication(driver, seeker):
    for _ in range(3):
        driver.share_free_space()

    with record_statements() as statements:
        seeker.list_spaces()

    assert len(statements) == 2


def test_space_that_is_deleted_before_it_is_described_is_not_found(app):
    with pytest.raises(SpaceNotFoundError):
        describe_space(uuid4())
