"""Conversion of a file's coordinates to WGS 84, and the check that they lie in Italy."""

import re
import reprlib
from functools import lru_cache

import numpy
import shapely
from numpy.typing import NDArray
from pyproj import CRS, Transformer
from pyproj.exceptions import ProjError
from shapely.geometry.base import BaseGeometry

from cedo.geodata.reader.types import GeodataFileError

WGS84_EPSG_CODE = 4326
MIN_PROJECTED_COORDINATE = 10_000
# "32632", "EPSG:32632", "urn:ogc:def:crs:EPSG::32632" or "http://…/def/crs/EPSG/0/32632".
EPSG_IDENTIFIER = re.compile(r"(.*EPSG[:/ ]+([\d.]+[:/])?)?(?P<code>\d{4,5})", re.IGNORECASE)
WGS84_IDENTIFIER = re.compile(r"(.*[:/])?(CRS|WGS) ?84", re.IGNORECASE)

# A coarse outline that includes the islands, and so some sea and a margin of other countries.
ITALY = shapely.from_wkt(
    "POLYGON ((6.5 45.2, 6.7 45.95, 7.8 46.1, 8.3 46.6, 10 46.75, 10.4 47, 12.3 47.2, 12.6 46.8,"
    " 13.85 46.65, 14.05 45.5, 13.3 45.5, 13.2 44.6, 16 42.4, 18.7 40.6, 18.7 39.6, 15.4 36.4,"
    " 12.7 35.3, 12.3 35.4, 11.7 36.9, 11.7 37.8, 8 38.7, 8 41.2, 9.7 41.35, 9.7 43.2, 7.4 43.7,"
    " 6.8 44.2, 6.5 45.2))"
)


def convert_to_wgs84(geometry: BaseGeometry, crs: str | None) -> BaseGeometry:
    """Return `geometry` in WGS 84, or explain why the result would not lie in Italy."""
    transformer = create_transformer(crs)
    converted = transform_geometry(geometry, transformer)
    if is_in_italy(converted):
        return converted

    x, y = shapely.get_coordinates(geometry)[~mask_vertices_in_italy(converted)][0]
    coordinates = f"coordinates x={x:.10g}, y={y:.10g}"
    if is_in_italy(transform_geometry(swap_axes(geometry), transformer)):
        raise GeodataFileError(
            f"{coordinates} have swapped axes: x must be the longitude or easting; "
            "use --swap-axes if the whole file is swapped"
        )
    if is_geographic(transformer) and max(abs(x), abs(y)) > MIN_PROJECTED_COORDINATE:
        raise GeodataFileError(
            f"{coordinates} are not degrees and the file declares no projection; "
            "give it with --crs, for example EPSG:32632 or EPSG:3003"
        )
    raise GeodataFileError(f"{coordinates} lie outside Italy in CRS {crs or 'EPSG:4326'}")


def swap_axes(geometry: BaseGeometry) -> BaseGeometry:
    return shapely.transform(geometry, numpy.fliplr)


def transform_geometry(geometry: BaseGeometry, transformer: Transformer) -> BaseGeometry:
    return shapely.transform(
        geometry,
        lambda points: numpy.column_stack(
            transformer.transform(points[:, 0].tolist(), points[:, 1].tolist())
        ),
    )


def is_in_italy(geometry: BaseGeometry) -> bool:
    return bool(mask_vertices_in_italy(geometry).all())


def mask_vertices_in_italy(geometry: BaseGeometry) -> NDArray[numpy.bool_]:
    # Vertices are tested because predicates on a polygon that is not yet repaired can fail.
    return numpy.ravel(shapely.contains_xy(ITALY, shapely.get_coordinates(geometry)))


def is_geographic(transformer: Transformer) -> bool:
    return transformer.source_crs is None or transformer.source_crs.is_geographic


@lru_cache(maxsize=32)
def create_transformer(crs: str | None) -> Transformer:
    try:
        source_crs = CRS.from_epsg(parse_epsg_code(crs))
        return Transformer.from_crs(source_crs, WGS84_EPSG_CODE, always_xy=True)
    except ProjError as error:
        raise GeodataFileError(f"CRS {crs!r} is unknown") from error


def parse_epsg_code(crs: str | None) -> int:
    """Accept EPSG codes only: a PROJ string from an upload could name files on the server."""
    if crs is None or WGS84_IDENTIFIER.fullmatch(crs.strip()):
        return WGS84_EPSG_CODE
    if identifier := EPSG_IDENTIFIER.fullmatch(crs.strip()):
        return int(identifier["code"])
    raise GeodataFileError(f"CRS must be an EPSG code such as EPSG:32632, got {reprlib.repr(crs)}")
