import json

import pytest
from shapely import Point

from cedo.geodata.reader import Field, GeodataFileError, GeometryKind, ReadOptions, read_features

OUTER_RING = [[9.1, 45.4], [9.2, 45.4], [9.2, 45.5], [9.1, 45.5], [9.1, 45.4]]
INNER_RING = [[9.14, 45.44], [9.16, 45.44], [9.16, 45.46], [9.14, 45.46], [9.14, 45.44]]
EASTERN_RING = [[9.3, 45.4], [9.4, 45.4], [9.4, 45.5], [9.3, 45.4]]
SELF_INTERSECTING_RING = [[9.1, 45.4], [9.2, 45.5], [9.2, 45.4], [9.1, 45.5], [9.1, 45.4]]


def build_polygon(*rings):
    return {"type": "Polygon", "coordinates": list(rings)}


def read_geometries(*geometries, geometry_kind=GeometryKind.POLYGON, **members):
    features = [
        {"type": "Feature", "properties": {"NOME": "Centro"}, "geometry": geometry}
        for geometry in geometries
    ]
    content = json.dumps({"type": "FeatureCollection", "features": features, **members}).encode()
    return read_features(content, "input.GeoJSON", geometry_kind, ReadOptions())


def test_keeps_holes():
    [feature] = read_geometries(build_polygon(OUTER_RING, INNER_RING)).features

    assert not feature.geometry.contains(Point(9.15, 45.45))


def test_keeps_every_part_of_multipolygon():
    geometry = {"type": "MultiPolygon", "coordinates": [[OUTER_RING], [EASTERN_RING]]}

    [feature] = read_geometries(geometry).features

    assert feature.geometry.area == pytest.approx(0.015)


def test_repairs_and_counts_self_intersection():
    result = read_geometries(build_polygon(SELF_INTERSECTING_RING))

    assert (result.features[0].geometry.area, result.repaired_count) == (pytest.approx(0.005), 1)


def test_repair_unites_overlapping_parts():
    geometry = {"type": "MultiPolygon", "coordinates": [[OUTER_RING], [INNER_RING]]}

    [feature] = read_geometries(geometry).features

    assert feature.geometry.area == pytest.approx(0.01)


def test_closes_open_ring():
    [feature] = read_geometries(build_polygon(OUTER_RING[:-1])).features

    assert feature.geometry.area == pytest.approx(0.01)


def test_extracts_polygons_from_geometry_collection():
    members = [build_polygon(OUTER_RING), {"type": "Point", "coordinates": [9.5, 45.6]}]

    [feature] = read_geometries({"type": "GeometryCollection", "geometries": members}).features

    assert feature.geometry.bounds == (9.1, 45.4, 9.2, 45.5)


def test_detects_duplicate_with_reversed_ring():
    result = read_geometries(build_polygon(OUTER_RING), build_polygon(OUTER_RING[::-1]))

    assert (len(result.features), result.duplicate_count) == (1, 1)


def test_reduces_polygon_to_interior_point():
    result = read_geometries(build_polygon(OUTER_RING), geometry_kind=GeometryKind.POINT)

    assert result.features[0].geometry.coords[0] == pytest.approx((9.15, 45.45))


@pytest.mark.parametrize(
    "crs",
    [
        {"type": "name", "properties": {"name": "urn:ogc:def:crs:EPSG::32632"}},
        {"type": "name", "properties": {"name": "urn:ogc:def:crs:EPSG:6.3:32632"}},
        {"type": "EPSG", "properties": {"code": 32632}},
    ],
)
def test_converts_declared_projection(crs):
    geometry = {"type": "Point", "coordinates": [500000, 5038496.5]}

    [feature] = read_geometries(geometry, geometry_kind=GeometryKind.POINT, crs=crs).features

    assert feature.geometry.coords[0] == pytest.approx((9.0, 45.5), abs=1e-5)


def test_accepts_crs84_declaration():
    crs = {"type": "name", "properties": {"name": "urn:ogc:def:crs:OGC:1.3:CRS84"}}

    [feature] = read_geometries(build_polygon(OUTER_RING), crs=crs).features

    assert feature.geometry.bounds == (9.1, 45.4, 9.2, 45.5)


@pytest.mark.parametrize(
    ("geometry", "expected_message"),
    [
        (None, "the geometry is missing"),
        ("POINT (9 45)", "invalid GeoJSON geometry"),
        ({"type": "Polygon", "coordinates": [[9.1, 45.4]]}, "invalid GeoJSON geometry"),
        ({"type": "Point", "coordinates": [9.1, 45.4]}, "must be a polygon, got Point"),
        (build_polygon([[9.1, 45.4], [9.2, 45.4], [9.3, 45.4]]), "cannot be repaired"),
        (build_polygon([point[::-1] for point in OUTER_RING]), "swapped axes"),
        (build_polygon([*OUTER_RING[:3], [9.1, 54.5]]), "x=9.1, y=54.5 lie outside Italy"),
    ],
)
def test_error_names_feature_and_cause(geometry, expected_message):
    with pytest.raises(GeodataFileError, match=f"feature 2: .*{expected_message}"):
        read_geometries(build_polygon(OUTER_RING), geometry)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b'{"type": "FeatureCollection",\n"features": [', "invalid JSON: .* line 2"),
        (b"[]", "must be a FeatureCollection or a Feature"),
        (b'{"type": "FeatureCollection", "features": []}', "contains no features"),
        (b'{"type": "FeatureCollection", "features": [7]}', "feature 1: .* must be an object"),
    ],
)
def test_refuses_invalid_document(content, expected_message):
    with pytest.raises(GeodataFileError, match=expected_message):
        read_features(content, "input.json", GeometryKind.POLYGON, ReadOptions())


def test_reads_nan_property_as_missing():
    geometry = '{"type": "Point", "coordinates": [9.2, 45.5]}'
    text = f'{{"type": "Feature", "properties": {{"name": "A", "n": NaN}}, "geometry": {geometry}}}'

    result = read_features(
        text.encode(), "input.json", GeometryKind.POINT, ReadOptions(), {"count": Field(["n"])}
    )

    assert result.features[0].attributes == {"count": None}
