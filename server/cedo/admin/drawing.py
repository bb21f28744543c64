"""Zones and points, projected to the coordinates of an SVG picture."""

import math
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy
import shapely
from shapely.geometry.base import BaseGeometry

from cedo.core.geometry import Position
from cedo.geodata.addresses import Address, find_address
from cedo.geodata.local_plane import project_to_meters

WIDTH_PIXELS = 800
HEIGHT_PIXELS = 520
MARGIN_PIXELS = 36
MIN_SPAN_METERS = 500
TOLERANCE_PIXELS = 0.4
MAX_SCALE_BAR_PIXELS = 160
MAX_LABELLED_SHAPE_COUNT = 60
LABEL_CHARACTER_PIXELS = 8
LABEL_HEIGHT_PIXELS = 12
# The style sheet has this many colours. Further categories share a neutral one.
COLOUR_COUNT = 6


class Shape(NamedTuple):
    name: str
    geometry: BaseGeometry
    category: str = ""
    # A short text to draw instead of the name.
    label: str | None = None


class Path(NamedTuple):
    name: str
    data: str
    is_point: bool
    colour_index: int


class Label(NamedTuple):
    text: str
    x: int
    y: int

    @property
    def width(self) -> int:
        return len(self.text) * LABEL_CHARACTER_PIXELS

    def overlaps(self, other: "Label") -> bool:
        return (
            abs(self.x - other.x) < (self.width + other.width) / 2
            and abs(self.y - other.y) < LABEL_HEIGHT_PIXELS
        )


@dataclass(frozen=True)
class Drawing:
    paths: list[Path]
    # The number of shapes of which `paths` is a sample.
    total_count: int
    labels: list[Label]
    # The category of each colour index.
    categories: list[str]
    center: Position
    center_address: Address | None
    scale_bar_meters: int
    scale_bar_pixels: int
    width: int = WIDTH_PIXELS
    height: int = HEIGHT_PIXELS


def draw_shapes(shapes: Sequence[Shape], total_count: int) -> Drawing:
    """Fit the shapes into the picture, north up, the largest at the back."""
    shapes = sorted(shapes, key=lambda shape: -shape.geometry.area)
    geometries = numpy.array([shape.geometry for shape in shapes])
    min_lng, min_lat, max_lng, max_lat = shapely.total_bounds(geometries)
    center = Position(float(min_lat + max_lat) / 2, float(min_lng + max_lng) / 2)
    span_meters = numpy.maximum(2 * project_to_meters((max_lng, max_lat), center), MIN_SPAN_METERS)
    size_pixels = numpy.array([WIDTH_PIXELS, HEIGHT_PIXELS])
    pixels_per_meter = float(min((size_pixels - 2 * MARGIN_PIXELS) / span_meters))
    scale = (pixels_per_meter, -pixels_per_meter)
    projected = shapely.transform(
        geometries, lambda points: project_to_meters(points, center) * scale + size_pixels / 2
    )

    category_counts = Counter(shape.category for shape in shapes)
    categories = sorted(category for category, _ in category_counts.most_common(COLOUR_COUNT))
    colour_indexes = {category: index for index, category in enumerate(categories)}
    pairs = list(zip(shapes, shapely.simplify(projected, TOLERANCE_PIXELS), strict=True))
    scale_bar_meters = _round_down_to_step(MAX_SCALE_BAR_PIXELS / pixels_per_meter)
    return Drawing(
        paths=[
            Path(
                shape.name,
                _build_path_data(geometry),
                isinstance(geometry, shapely.Point),
                colour_indexes.get(shape.category, COLOUR_COUNT),
            )
            for shape, geometry in pairs
        ],
        total_count=total_count,
        labels=_build_labels(pairs) if len(pairs) <= MAX_LABELLED_SHAPE_COUNT else [],
        categories=categories,
        center=center,
        center_address=find_address(center),
        scale_bar_meters=scale_bar_meters,
        scale_bar_pixels=round(scale_bar_meters * pixels_per_meter),
    )


def _build_path_data(geometry: BaseGeometry) -> str:
    if isinstance(geometry, shapely.Point):
        # With round caps, a line of zero length is a dot.
        return f"M{geometry.x:.1f} {geometry.y:.1f}h0"
    rings = shapely.get_rings(shapely.get_parts(geometry))
    return "".join(
        "M" + " ".join(f"{x:.1f} {y:.1f}" for x, y in shapely.get_coordinates(ring)[:-1]) + "Z"
        for ring in rings
    )


def _build_labels(pairs: Sequence[tuple[Shape, BaseGeometry]]) -> list[Label]:
    """Label each polygon that is wide enough for its text, unless another label is there."""
    labels: list[Label] = []
    for shape, geometry in pairs:
        text = shape.label or shape.name
        min_x, _, max_x, _ = geometry.bounds
        anchor = geometry.representative_point()
        label = Label(text, round(anchor.x), round(anchor.y))
        if label.width < max_x - min_x and not any(map(label.overlaps, labels)):
            labels.append(label)
    return labels


def _round_down_to_step(meters: float) -> int:
    """Return the largest 1, 2 or 5 times a power of ten that does not exceed `meters`."""
    power: int = 10 ** math.floor(math.log10(meters))
    return max(factor * power for factor in (1, 2, 5) if factor * power <= meters)
