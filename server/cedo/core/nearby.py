"""Nearest-first search, on a GiST index of Web Mercator points.

The projection keeps circles round, so PostgreSQL's planar operators need no extension.
"""

import math
from typing import Any, TypeVar

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.types import UserDefinedType

from cedo.core.geometry import Position, convert_to_longitude_degrees

MAX_NEARBY_RESULTS = 100
MAP_POINT_EXPRESSION = "point(lng, degrees(asinh(tan(radians(lat)))))"

SelectT = TypeVar("SelectT", bound=sa.Select[*tuple[Any, ...]])


class Point(UserDefinedType[str]):
    cache_ok = True

    def get_col_spec(self, **options: Any) -> str:
        return "POINT"


class Located:
    """Mixin of a searchable model. The model declares a GiST index on `map_point`."""

    lat: Mapped[float]
    lng: Mapped[float]
    map_point: Mapped[str] = mapped_column(
        Point, sa.Computed(MAP_POINT_EXPRESSION, persisted=True), deferred=True
    )

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)


def restrict_to_nearby(
    query: SelectT, model: type[Located], limit: int = MAX_NEARBY_RESULTS
) -> SelectT:
    """Keep the `limit` rows nearest to a centre. Execute it with `build_nearby_parameters`.

    The centre is a parameter so that a frequent query can be built once, at import.
    """
    center = sa.func.point(sa.bindparam("center_x"), sa.bindparam("center_y"))
    circle = sa.func.circle(center, sa.bindparam("radius"))
    return (
        query.where(model.map_point.bool_op("<@")(circle))
        .order_by(model.map_point.op("<->")(center))
        # With a literal limit, PostgreSQL can reuse one plan for the prepared statement.
        .limit(sa.literal_column(str(limit)))
    )


def build_nearby_parameters(center: Position, radius_meters: float) -> dict[str, Any]:
    return {
        "center_x": float(center.lng),
        "center_y": math.degrees(math.asinh(math.tan(math.radians(center.lat)))),
        "radius": convert_to_longitude_degrees(radius_meters, center.lat),
    }
