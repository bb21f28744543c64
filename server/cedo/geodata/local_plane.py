"""A planar approximation in metres, accurate within a few kilometres of its origin."""

import math

import numpy
from numpy.typing import ArrayLike, NDArray

from cedo.core.geometry import METERS_PER_DEGREE, Position


def project_to_meters(points: ArrayLike, origin: Position) -> NDArray[numpy.float64]:
    """Convert (lng, lat) pairs to metres east and north of `origin`."""
    scale = (METERS_PER_DEGREE * math.cos(math.radians(origin.lat)), METERS_PER_DEGREE)
    return (numpy.asarray(points, dtype=numpy.float64) - (origin.lng, origin.lat)) * scale
