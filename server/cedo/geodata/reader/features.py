"""The reader's pipeline: decode, parse, project, repair and deduplicate."""

from collections.abc import Callable, Mapping
from pathlib import PurePath

import shapely
from shapely.geometry.base import BaseGeometry

from cedo.geodata.reader.csv_records import parse_csv
from cedo.geodata.reader.fields import Field, find_field_name, format_names
from cedo.geodata.reader.geojson_records import parse_geojson
from cedo.geodata.reader.input_file import InputFile
from cedo.geodata.reader.limits import MAX_NAME_LENGTH, check_file_size
from cedo.geodata.reader.projection import convert_to_wgs84, swap_axes
from cedo.geodata.reader.types import (
    Feature,
    FeatureFile,
    GeodataFileError,
    GeometryKind,
    ReadOptions,
    Record,
    RecordTable,
    locate_errors,
)
from cedo.geodata.reader.values import is_missing, normalize_text

PARSERS_BY_EXTENSION: dict[str, Callable[[str], RecordTable]] = {
    ".geojson": parse_geojson,
    ".json": parse_geojson,
    ".csv": parse_csv,
    ".tsv": parse_csv,
    ".txt": parse_csv,
}

NAME_PATTERNS = [
    "nome|name",
    "denominazione|denominazi|denom",
    "(nome|denominazione|denom)(del|della)?(parcheggio|park|struttura|zona|area|ambito|ztl)",
    "(carpark|parking|zone|area)name",
    "parcheggio|titolo|title",
    "descrizione|descrizion|descr|description",
    "zona|zone",
    "ambito",
    "indirizzo|address",
    "via|street",
]


def read_features(
    content: bytes,
    file_name: str,
    geometry_kind: GeometryKind,
    options: ReadOptions,
    attribute_fields: Mapping[str, Field] | None = None,
) -> FeatureFile:
    """Read every feature of a GeoJSON or CSV file, or raise GeodataFileError.

    The extension of `file_name` selects the format. Each key of `attribute_fields` is a key of
    `Feature.attributes`. Records with equal name, geometry and attributes are duplicates.
    """
    table = parse_file(content, file_name, options.encoding)
    name_field = find_name_field(table.field_names, options.name_field)
    attribute_names = {
        key: find_field_name(table.field_names, field)
        for key, field in (attribute_fields or {}).items()
    }

    features: dict[tuple[object, ...], Feature] = {}
    repaired_count = 0
    for record in table.records:
        with locate_errors(record.location):
            name = get_text(record, name_field)
            if name is None:
                raise GeodataFileError(f"{name_field} has no value; add one or use --name-field")
            attributes = {key: get_text(record, field) for key, field in attribute_names.items()}
            source_geometry = project_record(record, options)
            geometry = convert_to_kind(source_geometry, geometry_kind)
        key = (name.casefold(), geometry.normalize().wkb, *attributes.values())
        if key not in features:
            features[key] = Feature(record.location, name, geometry, attributes)
            repaired_count += not source_geometry.is_valid

    duplicate_count = len(table.records) - len(features)
    return FeatureFile(
        list(features.values()), name_field, attribute_names, duplicate_count, repaired_count
    )


def read_area(input_file: InputFile) -> BaseGeometry:
    """Return the union of a file's polygons, which need no names."""
    table = parse_file(input_file.content, input_file.name, input_file.options.encoding)
    polygons = []
    for record in table.records:
        with locate_errors(record.location):
            geometry = project_record(record, input_file.options)
            polygons.append(convert_to_kind(geometry, GeometryKind.POLYGON))
    return shapely.union_all(polygons)


def parse_file(content: bytes, file_name: str, encoding: str) -> RecordTable:
    check_file_size(content)
    parse_text = PARSERS_BY_EXTENSION.get(PurePath(file_name).suffix.lower())
    if parse_text is None:
        extensions = ", ".join(PARSERS_BY_EXTENSION)
        raise GeodataFileError(f"the file name must end in one of {extensions}, got {file_name!r}")
    table = parse_text(decode_content(content, encoding))
    if not table.records:
        raise GeodataFileError("the file contains no features")
    return table


def decode_content(content: bytes, encoding: str) -> str:
    try:
        return content.decode(encoding).removeprefix("\N{BYTE ORDER MARK}")
    except UnicodeDecodeError as error:
        line_number = content.count(b"\n", 0, error.start) + 1
        raise GeodataFileError(
            f"line {line_number}: byte 0x{error.object[error.start]:02x} is not valid {encoding}; "
            "give the file's encoding with --encoding, for example cp1252 or utf-16"
        ) from error
    except (LookupError, ValueError) as error:
        raise GeodataFileError(f"encoding {encoding!r} is unknown") from error


def find_name_field(field_names: list[str], selected_name: str | None) -> str:
    name_field = find_field_name(field_names, Field(NAME_PATTERNS, selected_name))
    if name_field is None:
        raise GeodataFileError(
            f"no name field among {format_names(field_names)}; select one with --name-field"
        )
    return name_field


def get_text(record: Record, field_name: str | None) -> str | None:
    if field_name is None:
        return None
    text = normalize_text(record.values.get(field_name, ""))
    if len(text) > MAX_NAME_LENGTH:
        raise GeodataFileError(
            f"{field_name} must have at most {MAX_NAME_LENGTH} characters, got {len(text)}"
        )
    return None if is_missing(text) else text


def project_record(record: Record, options: ReadOptions) -> BaseGeometry:
    if record.geometry.is_empty:
        raise GeodataFileError("the geometry is empty")
    geometry = shapely.force_2d(record.geometry)
    if options.swap_axes:
        geometry = swap_axes(geometry)
    return convert_to_wgs84(geometry, options.crs or record.declared_crs)


def convert_to_kind(geometry: BaseGeometry, geometry_kind: GeometryKind) -> BaseGeometry:
    """Return a valid Point or MultiPolygon. For a point, an area yields a point inside it."""
    if not geometry.is_valid:
        geometry = shapely.make_valid(geometry, method="structure", keep_collapsed=False)
    if geometry.is_empty:
        raise GeodataFileError("the geometry collapses to nothing and cannot be repaired")
    if geometry_kind is GeometryKind.POINT:
        return geometry.representative_point()

    # A GeometryCollection may hold MultiPolygons, which the second call flattens.
    parts = shapely.get_parts(shapely.get_parts(geometry))
    polygons = [part for part in parts if isinstance(part, shapely.Polygon) and not part.is_empty]
    if not polygons:
        raise GeodataFileError(f"the geometry must be a polygon, got {geometry.geom_type}")
    return shapely.MultiPolygon(list(shapely.get_parts(shapely.union_all(polygons))))
