"""The columns of a CSV file that hold the geometry and its coordinate reference system."""

import re
import reprlib
from collections.abc import Sequence
from dataclasses import dataclass

import shapely
from shapely.errors import ShapelyError
from shapely.geometry.base import BaseGeometry

from cedo.geodata.reader.fields import (
    Field,
    find_field_name,
    match_field_names,
    normalize_field_name,
)
from cedo.geodata.reader.geojson_records import parse_geojson_geometry, parse_json
from cedo.geodata.reader.limits import check_nesting_depth
from cedo.geodata.reader.types import GeodataFileError
from cedo.geodata.reader.values import is_missing, parse_number

PREFIX = r"(coord|coordinata|coordinate|geo|gps|point|utm)?"
SUFFIX = r"(coord|deg|gradi|gps|utm|wgs84|(epsg)?\d{4,5})?"
X_FIELD = Field(
    [
        rf"{PREFIX}x?(lon|lng|long|longitude|longitudine)x?{SUFFIX}",
        rf"{PREFIX}(x|est|easting){SUFFIX}",
    ]
)
Y_FIELD = Field(
    [rf"{PREFIX}y?(lat|latitude|latitudine)y?{SUFFIX}", rf"{PREFIX}(y|nord|northing){SUFFIX}"]
)
GEOMETRY_FIELD = Field(
    [
        rf"(wkt|wktgeom|(geom|geometry|geometria)wkt){SUFFIX}",
        rf"(thegeom|geom|geometry|geometria|geoshape|shape){SUFFIX}",
    ]
)
CRS_FIELD = Field(["srid|epsg|crs"])

EPSG_CODE_SUFFIX = re.compile(r"\d{4,5}$")
SRID_PREFIX = re.compile(r"^SRID=(?P<srid>\d+);", re.IGNORECASE)


@dataclass(frozen=True)
class GeometryColumns:
    """`names` holds either one geometry column, or the x and the y column."""

    names: tuple[str, ...]
    crs_column: str | None

    def parse_geometry(self, row: dict[str, str]) -> tuple[BaseGeometry, str | None]:
        """Return the geometry of `row` and the CRS that the file declares for it."""
        for name in self.names:
            if is_missing(row[name]):
                raise GeodataFileError(f"{name} has no value")
        if len(self.names) == 1:
            geometry, cell_crs = parse_geometry_cell(row[self.names[0]])
            return geometry, cell_crs or self.get_declared_crs(row)
        point = shapely.Point([parse_number(row[name], name) for name in self.names])
        return point, self.get_declared_crs(row)

    def get_declared_crs(self, row: dict[str, str]) -> str | None:
        """Return the CRS of a column name such as LONG_X_4326, or of the row's CRS column."""
        if code := EPSG_CODE_SUFFIX.search(normalize_field_name(self.names[0])):
            return code[0]
        if self.crs_column and not is_missing(row[self.crs_column]):
            return row[self.crs_column]
        return None


def is_header(cells: Sequence[str]) -> bool:
    def has_field(field: Field) -> bool:
        return bool(match_field_names(cells, field.patterns))

    return has_field(GEOMETRY_FIELD) or (has_field(X_FIELD) and has_field(Y_FIELD))


def find_geometry_columns(header: Sequence[str]) -> GeometryColumns:
    """Prefer a geometry column: coordinate columns next to one hold only its centroid."""
    has_geometry_column = match_field_names(header, GEOMETRY_FIELD.patterns)
    fields = [GEOMETRY_FIELD] if has_geometry_column else [X_FIELD, Y_FIELD]
    names = tuple(name for field in fields if (name := find_field_name(header, field)))
    return GeometryColumns(names, find_field_name(header, CRS_FIELD))


def parse_geometry_cell(text: str) -> tuple[BaseGeometry, str | None]:
    """Parse WKT with an optional SRID prefix, or a GeoJSON geometry."""
    if text.startswith("{"):
        return parse_geojson_geometry(parse_json(text)), None
    check_nesting_depth(text)
    prefix = SRID_PREFIX.match(text)
    try:
        geometry = shapely.from_wkt(SRID_PREFIX.sub("", text), on_invalid="fix")
    except (ShapelyError, NotImplementedError):
        geometry = None
    if geometry is None:
        raise GeodataFileError(f"invalid or unsupported WKT {reprlib.repr(text)}")
    return geometry, prefix["srid"] if prefix else None
