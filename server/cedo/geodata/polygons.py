"""Storage of polygons, and their lookup by position.

A GiST index on the bounding box selects the candidates, and Shapely tests them: PostgreSQL's own
`polygon @> point` has a tolerance of tens of metres on coordinates in degrees.
"""

from typing import TypeVar

import shapely
import sqlalchemy as sa
from shapely.geometry.base import BaseGeometry
from sqlalchemy.orm import Mapped, mapped_column

from cedo.core.database import db
from cedo.core.geometry import METERS_PER_DEGREE, Position, convert_to_longitude_degrees
from cedo.geodata.local_plane import project_to_meters

BOUNDS_EXPRESSION = "box(point(min_lng, min_lat), point(max_lng, max_lat))"


class PolygonMixin:
    """Mixin of a model with an area. The model declares `create_bounds_index`."""

    geometry_wkb: Mapped[bytes] = mapped_column(sa.LargeBinary)
    min_lng: Mapped[float]
    min_lat: Mapped[float]
    max_lng: Mapped[float]
    max_lat: Mapped[float]

    @property
    def geometry(self) -> BaseGeometry:
        return shapely.from_wkb(self.geometry_wkb)

    @geometry.setter
    def geometry(self, geometry: BaseGeometry) -> None:
        self.geometry_wkb = geometry.wkb
        self.min_lng, self.min_lat, self.max_lng, self.max_lat = geometry.bounds


PolygonT = TypeVar("PolygonT", bound=PolygonMixin)


def create_bounds_index(name: str) -> sa.Index:
    return sa.Index(name, sa.text(BOUNDS_EXPRESSION), postgresql_using="gist")


def find_intersecting(
    query: sa.Select[PolygonT], model: type[PolygonT], position: Position, radius_meters: float = 0
) -> list[PolygonT]:
    """Return the rows of `query` whose polygon is within `radius_meters` of `position`."""
    lat_margin = radius_meters / METERS_PER_DEGREE
    lng_margin = convert_to_longitude_degrees(radius_meters, position.lat)
    search_box = sa.func.box(
        sa.func.point(position.lng - lng_margin, position.lat - lat_margin),
        sa.func.point(position.lng + lng_margin, position.lat + lat_margin),
    )
    bounds = sa.func.box(
        sa.func.point(model.min_lng, model.min_lat), sa.func.point(model.max_lng, model.max_lat)
    )
    candidates = db.session.scalars(query.where(bounds.bool_op("&&")(search_box)))
    return [row for row in candidates if measure_distance(row.geometry, position) <= radius_meters]


def measure_distance(geometry: BaseGeometry, position: Position) -> float:
    """Return the distance in metres, which is 0 inside a polygon."""
    projected = shapely.transform(geometry, lambda points: project_to_meters(points, position))
    return projected.distance(shapely.Point(0, 0))
