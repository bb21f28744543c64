"""Import of a city's streets."""

from collections.abc import Iterable, Mapping
from typing import cast
from uuid import UUID

import numpy
import psycopg
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from cedo.core.database import db
from cedo.core.geometry import METERS_PER_DEGREE
from cedo.geodata import sources
from cedo.geodata.models import MAX_SEGMENT_LENGTH_METERS, SourceKind, Street
from cedo.geodata.reader import GeodataFileError

# A city has one street source, so a newer extract replaces the previous one.
STREET_SOURCE_NAME = "streets"

COPY_SEGMENTS = (
    "COPY street_segments (street_id, lng, lat, start_lng, start_lat, end_lng, end_lat) "
    "FROM STDIN (FORMAT BINARY)"
)


def import_streets(lines_by_name: Mapping[str, BaseGeometry], city: str) -> sources.RowCounts:
    """Replace the streets of `city`. The caller commits."""
    sources.disable_statement_timeout()
    source_id = sources.lock_source(SourceKind.STREETS, city, STREET_SOURCE_NAME)
    streets = [
        Street(
            id=sources.derive_row_id(source_id, name, lines.wkb_hex), source_id=source_id, name=name
        )
        for name, lines in lines_by_name.items()
    ]
    added_streets, counts = sources.replace_rows(Street, source_id, streets)
    insert_segments((street.id, lines_by_name[street.name]) for street in added_streets)
    return counts


def clip_streets(
    lines_by_name: Mapping[str, BaseGeometry], boundary: BaseGeometry
) -> dict[str, BaseGeometry]:
    """Keep the parts inside `boundary`: an extract also covers neighbouring municipalities."""
    clipped = {name: lines.intersection(boundary) for name, lines in lines_by_name.items()}
    streets = {name: lines for name, lines in clipped.items() if lines.length > 0}
    if not streets:
        raise GeodataFileError("the boundary contains no street of the extract")
    return streets


def insert_segments(streets: Iterable[tuple[UUID, BaseGeometry]]) -> None:
    """Insert with COPY, on the session's transaction: a large city has about 500,000 segments."""
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(COPY_SEGMENTS) as copy:
        copy.set_types(["uuid", *["float8"] * 6])
        for street_id, lines in streets:
            for segment in split_into_segments(lines).tolist():
                copy.write_row((street_id, *segment))


def split_into_segments(lines: BaseGeometry) -> NDArray[numpy.float64]:
    """Return one row per segment: the (lng, lat) of its midpoint, its start and its end."""
    parts = shapely.get_parts(lines.segmentize(MAX_SEGMENT_LENGTH_METERS / METERS_PER_DEGREE))
    points, part_indices = shapely.get_coordinates(parts, return_index=True)
    is_same_part = part_indices[:-1] == part_indices[1:]
    starts, ends = points[:-1][is_same_part], points[1:][is_same_part]
    return numpy.hstack([(starts + ends) / 2, starts, ends])
