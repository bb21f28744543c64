"""Live updates of spaces, sent to the clients that watch their cell of a degree grid."""

import math
from collections.abc import Collection
from datetime import datetime

from flask_socketio import join_room, leave_room, rooms
from pydantic import ValidationError

from cedo.core.events import publish_event
from cedo.core.geometry import METERS_PER_DEGREE, Position, convert_to_longitude_degrees
from cedo.core.schemas import PositionSchema
from cedo.spaces.models import SharedSpace
from cedo.spaces.search import SPACE_SEARCH_RADIUS_METERS, describe_spaces

CELL_SIZE_DEGREES = 0.02
CELL_ROOM_PREFIX = "cell:"
# The margin covers a seeker who moves a little before sending a new position.
WATCH_RADIUS_METERS = SPACE_SEARCH_RADIUS_METERS + 300


def handle_watch_area(payload: object = None) -> dict[str, bool]:
    """Move the client to the rooms around its search position, which is not stored."""
    try:
        center = PositionSchema.model_validate(payload).position
    except ValidationError:
        return {"ok": False}

    current_rooms = {room for room in rooms() if room.startswith(CELL_ROOM_PREFIX)}
    new_rooms = _list_rooms_around(center)
    for room in current_rooms - new_rooms:
        leave_room(room)
    for room in new_rooms - current_rooms:
        join_room(room)
    return {"ok": True}


def publish_spaces_updated(spaces: Collection[SharedSpace], now: datetime) -> None:
    """Send the public view of those `spaces` that are visible."""
    visible_ids = [space.id for space in spaces if space.is_visible(now)]
    if not visible_ids:
        return
    for public_space in describe_spaces(visible_ids):
        room = _get_room(Position(public_space["lat"], public_space["lng"]))
        publish_event("space_updated", public_space, room)


def publish_space_removed(space: SharedSpace) -> None:
    publish_event("space_removed", {"id": str(space.id)}, _get_room(space.position))


def _get_room(position: Position) -> str:
    return _format_room(_get_cell_index(position.lat), _get_cell_index(position.lng))


def _list_rooms_around(center: Position) -> set[str]:
    lat_radius = WATCH_RADIUS_METERS / METERS_PER_DEGREE
    lng_radius = convert_to_longitude_degrees(WATCH_RADIUS_METERS, center.lat)
    return {
        _format_room(row, column)
        for row in _list_cell_indexes(center.lat, lat_radius)
        for column in _list_cell_indexes(center.lng, lng_radius)
    }


def _list_cell_indexes(degrees: float, radius_degrees: float) -> range:
    first_index = _get_cell_index(degrees - radius_degrees)
    return range(first_index, _get_cell_index(degrees + radius_degrees) + 1)


def _get_cell_index(degrees: float) -> int:
    return math.floor(degrees / CELL_SIZE_DEGREES)


def _format_room(row: int, column: int) -> str:
    return f"{CELL_ROOM_PREFIX}{row}:{column}"
