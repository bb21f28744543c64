"""Reads of the public view of spaces. They select columns, because ORM objects are too slow."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.geometry import Position
from cedo.core.nearby import build_nearby_parameters, restrict_to_nearby
from cedo.spaces.errors import SpaceNotFoundError
from cedo.spaces.models import IS_LIVE, EnRouteSeeker, SharedSpace, get_visible_free_at_range
from cedo.spaces.schemas import SpaceResponse

SPACE_SEARCH_RADIUS_METERS = 2000

NOW = sa.bindparam("now", type_=sa.DateTime(timezone=True))
CURRENT_STATE = sa.case(
    (sa.and_(IS_LIVE, SharedSpace.free_at <= NOW), sa.literal_column("'free'")),
    else_=sa.type_coerce(SharedSpace.state, sa.Text),
)
EN_ROUTE_COUNT = (
    sa.select(sa.func.count())
    .where(EnRouteSeeker.space_id == SharedSpace.id, EnRouteSeeker.expires_at > NOW)
    .scalar_subquery()
)
PUBLIC_SPACES = sa.select(
    SharedSpace.id,
    SharedSpace.lat,
    SharedSpace.lng,
    SharedSpace.street,
    SharedSpace.free_at,
    CURRENT_STATE.label("state"),
    SharedSpace.departure_confirmed,
    EN_ROUTE_COUNT.label("en_route_count"),
    SharedSpace.reported_occupied,
)
NEARBY_VISIBLE_SPACES = restrict_to_nearby(
    PUBLIC_SPACES.where(
        IS_LIVE,
        SharedSpace.free_at > sa.bindparam("min_free_at"),
        SharedSpace.free_at <= sa.bindparam("max_free_at"),
    ),
    SharedSpace,
)


def list_nearby_spaces(center: Position) -> list[dict[str, Any]]:
    now = get_now()
    min_free_at, max_free_at = get_visible_free_at_range(now)
    parameters = {
        "now": now,
        "min_free_at": min_free_at,
        "max_free_at": max_free_at,
        **build_nearby_parameters(center, SPACE_SEARCH_RADIUS_METERS),
    }
    return [dict(row) for row in db.session.execute(NEARBY_VISIBLE_SPACES, parameters).mappings()]


def get_visible_space(space_id: UUID) -> SpaceResponse:
    space = db.session.get(SharedSpace, space_id)
    if space is None or not space.is_visible(get_now()):
        raise SpaceNotFoundError(f"space_id {space_id} is not visible")
    return describe_space(space_id)


def describe_space(space_id: UUID) -> SpaceResponse:
    return describe_spaces([space_id])[0]


def describe_spaces(space_ids: Collection[UUID]) -> list[SpaceResponse]:
    """Return the public view of the spaces, whether or not they are visible."""
    query = PUBLIC_SPACES.where(SharedSpace.id.in_(space_ids))
    rows = db.session.execute(query, {"now": get_now()})
    return [SpaceResponse.model_validate(row) for row in rows]
