"""Positions, and distances between them."""

import math
from typing import NamedTuple

METERS_PER_DEGREE = 111_195.08
# The limit of the Web Mercator projection, in which positions are indexed.
MAX_LATITUDE = 85


class Position(NamedTuple):
    lat: float
    lng: float


def calculate_distance_meters(start: Position, end: Position) -> float:
    """Return the great-circle distance, by the haversine formula."""
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat)
        * math.cos(end_lat)
        * math.sin(math.radians(end.lng - start.lng) / 2) ** 2
    )
    return math.degrees(2 * math.asin(min(1, math.sqrt(haversine)))) * METERS_PER_DEGREE


def convert_to_longitude_degrees(meters: float, lat: float) -> float:
    """Return the degrees of longitude that span `meters` at `lat`."""
    return meters / METERS_PER_DEGREE / math.cos(math.radians(lat))
