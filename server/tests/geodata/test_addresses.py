import pytest
from shapely import LineString

from cedo.core.geometry import Position
from cedo.geodata.addresses import Address, find_address
from cedo.geodata.streets import import_streets
from tests.support.clients import MILANO

# At this latitude, 0.0001 degrees are 11.1 m to the north and 7.8 m to the east.
EAST_WEST_LINE = LineString([(9.2, 45.477), (9.22, 45.477)])


@pytest.fixture
def via_roma(app):
    import_streets({"Via Roma": EAST_WEST_LINE}, "Milano")


def test_finds_street_within_60_meters(via_roma):
    assert find_address(Position(45.47753, 9.21)) == Address("Via Roma", "Milano")


def test_ignores_street_beyond_60_meters(via_roma):
    assert find_address(Position(45.47755, 9.21)) is None


def test_measures_distance_to_end_of_street(via_roma):
    assert find_address(Position(45.477, 9.22075)) == Address("Via Roma", "Milano")


def test_prefers_nearest_segment_to_nearest_midpoint(app):
    streets = {
        "Via Lunga": LineString([(9.21, 45.477), (9.2102, 45.477)]),
        "Via Corta": LineString([(9.21, 45.47705), (9.21001, 45.47705)]),
    }
    import_streets(streets, "Milano")

    assert find_address(Position(45.47701, 9.21)).street == "Via Lunga"


def test_address_route_returns_street_and_city(driver, via_roma):
    response = driver.get("/address", query_string=MILANO)

    assert response.json == {"street": "Via Roma", "city": "Milano"}


def test_address_route_returns_nulls_without_data(driver):
    response = driver.get("/address", query_string=MILANO)

    assert response.json == {"street": None, "city": None}


def test_stay_gets_street_and_city(driver, via_roma):
    stay = driver.park_car()

    assert (stay["street"], stay["city"]) == ("Via Roma", "Milano")


def test_space_gets_street_of_rounded_position(driver, seeker):
    streets = {
        "Via Esatta": LineString([(9.2, 45.47704), (9.22, 45.47704)]),
        "Via Arrotondata": EAST_WEST_LINE,
    }
    import_streets(streets, "Milano")

    driver.share_free_space(lat=45.47704)

    assert [space["street"] for space in seeker.list_spaces()] == ["Via Arrotondata"]
