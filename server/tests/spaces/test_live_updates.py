import pytest

from tests.support.clients import read_events

ROMA = {"lat": 41.9, "lng": 12.5}


@pytest.fixture
def socket(seeker):
    return seeker.connect_socket()


def test_freed_space_reaches_a_seeker_in_the_public_schema(driver, seeker, socket):
    driver.share_free_space()

    assert read_events(socket, "space_updated") == seeker.list_spaces()


@pytest.mark.parametrize(
    "position", [{"lat": 45.4949}, {"lat": 45.4591}, {"lng": 9.234}, {"lng": 9.183}]
)
def test_space_at_the_edge_of_the_search_radius_is_sent(driver, socket, position):
    space_id = driver.share_free_space(**position)

    assert [space["id"] for space in read_events(socket, "space_updated")] == [space_id]


def test_hidden_space_sends_no_event(driver, socket, run_tasks):
    stay = driver.park_car(60)
    run_tasks()
    driver.extend_stay(stay, 90)
    driver.delete(f"/stays/{stay['id']}")

    assert socket.get_received() == []


def test_space_is_sent_when_it_becomes_visible(driver, socket, clock, run_tasks):
    driver.park_car(60)
    clock.advance(minutes=30)

    run_tasks()

    assert [space["state"] for space in read_events(socket, "space_updated")] == ["upcoming"]


def test_long_extension_sends_only_the_id(driver, seeker):
    stay = driver.park_car(10)
    socket = seeker.connect_socket()

    driver.extend_stay(stay, 120)

    events = [(event["name"], *event["args"]) for event in socket.get_received()]
    assert events == [("space_removed", {"id": stay["spaceId"]})]


def test_taken_space_is_removed(driver, seeker, socket):
    space_id = driver.share_free_space()

    seeker.take_space(space_id)

    assert read_events(socket, "space_removed") == [{"id": space_id}]


def test_lapsed_space_is_removed(driver, socket, clock, run_tasks):
    space_id = driver.share_free_space()
    clock.advance(minutes=20)

    run_tasks()

    assert read_events(socket, "space_removed") == [{"id": space_id}]


def test_expired_en_route_updates_the_count(driver, seeker, socket, clock, run_tasks):
    seeker.put(f"/spaces/{driver.share_free_space()}/en-route")
    clock.advance(minutes=10)

    run_tasks()

    assert [space["enRouteCount"] for space in read_events(socket, "space_updated")] == [0, 1, 0]


def test_seeker_who_moves_away_stops_receiving_the_area(driver, socket):
    socket.emit("watch_area", ROMA)

    driver.share_free_space()

    assert socket.get_received() == []


@pytest.mark.parametrize("payload", [None, "text", {"lat": 91, "lng": 0}])
def test_invalid_watch_position_is_refused(socket, payload):
    assert socket.emit("watch_area", payload, callback=True) == {"ok": False}
