"""The public view of spaces, as SpaceResponse describes it.

PostgreSQL encodes the JSON: decoding 100 rows in Python only to encode them again would take most
of the time of a search.
"""

from collections.abc import Collection
from typing import Any
from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import get_now
from cedo.core.database import connect_in_autocommit, db
from cedo.core.geometry import Position
from cedo.core.nearby import build_nearby_parameters, restrict_to_nearby
from cedo.spaces.errors import SpaceNotFoundError
from cedo.spaces.models import (
    FREE_AT_RANGE,
    IS_LIVE,
    EnRouteSeeker,
    SharedSpace,
    get_visible_free_at_range,
)

SPACE_SEARCH_RADIUS_METERS = 2000

PublicSpace = dict[str, Any]

NOW = sa.bindparam("now", type_=sa.DateTime(timezone=True))
# The format in which pydantic writes the API's other times.
FORMATTED_FREE_AT = sa.literal_column(
    """replace(to_char(free_at, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'), '.000000', '')""", sa.Text
)
CURRENT_STATE = sa.case(
    (sa.and_(IS_LIVE, SharedSpace.free_at <= NOW), sa.literal_column("'free'")),
    else_=SharedSpace.state,
)
COUNT_OF_SEEKERS = (
    sa.select(sa.func.count())
    .where(EnRouteSeeker.space_id == SharedSpace.id, EnRouteSeeker.expires_at > NOW)
    .scalar_subquery()
)
EN_ROUTE_COUNT = sa.case((SharedSpace.en_route_until > NOW, COUNT_OF_SEEKERS), else_=0)

PUBLIC_SPACES = sa.select(
    SharedSpace.id,
    SharedSpace.lat,
    SharedSpace.lng,
    SharedSpace.street,
    FORMATTED_FREE_AT.label("freeAt"),
    CURRENT_STATE.label("state"),
    SharedSpace.departure_confirmed.label("departureConfirmed"),
    EN_ROUTE_COUNT.label("enRouteCount"),
    SharedSpace.reported_occupied.label("reportedOccupied"),
)
IS_VISIBLE = sa.and_(
    IS_LIVE, sa.text(f"{FREE_AT_RANGE} <@ tstzrange(:min_free_at, :max_free_at, '(]')")
)


def _select_json_array(query: sa.Select[*tuple[Any, ...]]) -> sa.ColumnElement[Any]:
    rows = sa.select(query.subquery("space").table_valued()).scalar_subquery()
    return sa.func.array_to_json(sa.func.array(rows))


NEARBY_SPACES = restrict_to_nearby(PUBLIC_SPACES.where(IS_VISIBLE), SharedSpace)
NEARBY_SPACES_QUERY = sa.select(sa.cast(_select_json_array(NEARBY_SPACES), sa.Text))
SPACES_BY_ID_QUERY = sa.select(
    _select_json_array(PUBLIC_SPACES.where(SharedSpace.id == sa.any_(sa.bindparam("space_ids"))))
)


def fetch_nearby_spaces_json(center: Position) -> str:
    """Return the SpaceList of the visible spaces near `center`, as JSON text."""
    now = get_now()
    min_free_at, max_free_at = get_visible_free_at_range(now)
    parameters = {
        "now": now,
        "min_free_at": min_free_at,
        "max_free_at": max_free_at,
        **build_nearby_parameters(center, SPACE_SEARCH_RADIUS_METERS),
    }
    with connect_in_autocommit() as connection:
        items_json = connection.scalar(NEARBY_SPACES_QUERY, parameters)
    return f'{{"items":{items_json}}}'


def get_visible_space(space_id: UUID) -> PublicSpace:
    space = db.session.get(SharedSpace, space_id)
    if space is None or not space.is_visible(get_now()):
        raise SpaceNotFoundError(f"space_id {space_id} is not visible")
    return describe_space(space_id)


def describe_space(space_id: UUID) -> PublicSpace:
    spaces = describe_spaces([space_id])
    if not spaces:
        raise SpaceNotFoundError(f"space_id {space_id} was deleted during the request")
    return spaces[0]


def describe_spaces(space_ids: Collection[UUID]) -> list[PublicSpace]:
    """Return the public view of the spaces, whether or not they are visible."""
    parameters = {"now": get_now(), "space_ids": list(space_ids)}
    spaces: list[PublicSpace] = db.session.scalar(SPACES_BY_ID_QUERY, parameters)
    return spaces
