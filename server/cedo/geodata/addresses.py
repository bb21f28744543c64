"""Reverse geocoding against the imported streets."""

from typing import NamedTuple

import numpy
import shapely
import sqlalchemy as sa

from cedo.core.database import db
from cedo.core.geometry import Position
from cedo.core.nearby import build_nearby_parameters, restrict_to_nearby
from cedo.geodata.local_plane import project_to_meters
from cedo.geodata.models import MAX_SEGMENT_LENGTH_METERS, GeodataSource, Street, StreetSegment

MAX_STREET_DISTANCE_METERS = 60
MIDPOINT_SEARCH_RADIUS_METERS = MAX_STREET_DISTANCE_METERS + MAX_SEGMENT_LENGTH_METERS / 2
# The nearest midpoint often belongs to a cross street, so several segments are compared.
CANDIDATE_SEGMENT_COUNT = 16

NEAREST_SEGMENTS = restrict_to_nearby(
    sa.select(StreetSegment), StreetSegment, CANDIDATE_SEGMENT_COUNT
).subquery()
CANDIDATE_SEGMENTS = (
    sa.select(
        Street.name,
        GeodataSource.city,
        NEAREST_SEGMENTS.c.start_lng,
        NEAREST_SEGMENTS.c.start_lat,
        NEAREST_SEGMENTS.c.end_lng,
        NEAREST_SEGMENTS.c.end_lat,
    )
    .join_from(NEAREST_SEGMENTS, Street)
    .join(GeodataSource)
)


class Address(NamedTuple):
    street: str
    city: str


def find_address(position: Position) -> Address | None:
    """Return the nearest street within MAX_STREET_DISTANCE_METERS of `position`."""
    parameters = build_nearby_parameters(position, MIDPOINT_SEARCH_RADIUS_METERS)
    rows = db.session.execute(CANDIDATE_SEGMENTS, parameters).all()
    if not rows:
        return None
    endpoints = numpy.reshape([row[2:] for row in rows], (-1, 2, 2))
    segments = shapely.linestrings(project_to_meters(endpoints, position))
    distances = numpy.ravel(shapely.distance(segments, shapely.Point(0, 0)))
    addresses = [Address(row.name, row.city) for row in rows]
    distance, address = min(zip(distances, addresses, strict=True))
    return address if distance <= MAX_STREET_DISTANCE_METERS else None
