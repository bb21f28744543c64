"""Parsing of GeoJSON into records."""

import json
import reprlib
from typing import Any

from shapely.errors import ShapelyError
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from cedo.geodata.reader.limits import check_feature_count, check_field_count, check_nesting_depth
from cedo.geodata.reader.types import GeodataFileError, Record, RecordTable, locate_errors


def parse_geojson(text: str) -> RecordTable:
    document = parse_json(text)
    match document:
        case {"type": "FeatureCollection", "features": list(features)}:
            check_feature_count(len(features))
        case {"type": "Feature"}:
            features = [document]
        case _:
            raise GeodataFileError("the top-level value must be a FeatureCollection or a Feature")

    declared_crs = get_declared_crs(document)
    records = [
        parse_feature(feature, f"feature {number}", declared_crs)
        for number, feature in enumerate(features, start=1)
    ]
    field_names = list(dict.fromkeys(name for record in records for name in record.values))
    check_field_count(len(field_names))
    return RecordTable(field_names, records)


def parse_json(text: str) -> Any:
    check_nesting_depth(text)
    try:
        # Unlike orjson, json accepts the NaN that pandas writes for a missing property.
        return json.loads(text)
    except ValueError as error:
        raise GeodataFileError(f"invalid JSON: {error}") from error


def parse_geojson_geometry(geometry: Any) -> BaseGeometry:
    if geometry is None:
        raise GeodataFileError("the geometry is missing")
    try:
        return shape(geometry)
    # shape() does not validate its input, so the exception type depends on the defect.
    except (
        ShapelyError,
        ArithmeticError,
        AttributeError,
        LookupError,
        TypeError,
        ValueError,
    ) as error:
        raise GeodataFileError(f"invalid GeoJSON geometry {reprlib.repr(geometry)}") from error


def parse_feature(feature: Any, location: str, declared_crs: str | None) -> Record:
    with locate_errors(location):
        if not isinstance(feature, dict):
            raise GeodataFileError(f"a feature must be an object, got {reprlib.repr(feature)}")
        properties = feature.get("properties") or {}
        if not isinstance(properties, dict):
            raise GeodataFileError(f"properties must be an object, got {reprlib.repr(properties)}")
        values = {name: "" if value is None else str(value) for name, value in properties.items()}
        geometry = parse_geojson_geometry(feature.get("geometry"))
        own_crs = get_declared_crs(feature["geometry"]) or get_declared_crs(feature)
        return Record(location, values, geometry, own_crs or declared_crs)


def get_declared_crs(geojson_object: dict[str, Any]) -> str | None:
    """Return the `crs` member, which RFC 7946 removed and GIS exports still write."""
    match geojson_object.get("crs"):
        case None:
            return None
        case {"properties": {"name": crs}} | {"properties": {"code": crs}} | crs:
            return str(crs)
