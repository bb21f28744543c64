"""Reading of named streets from a Protomaps basemap extract."""

import gzip
import zlib
from collections import defaultdict
from collections.abc import Iterator, Mapping
from pathlib import Path
from typing import Any

import mapbox_vector_tile
import numpy
import shapely
from google.protobuf.message import DecodeError
from numpy.typing import NDArray
from pmtiles.reader import MmapSource, Reader, all_tiles
from pmtiles.tile import Compression, MagicNumberNotFound, SpecVersionUnsupported, TileType
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from cedo.geodata.reader import MAX_NAME_LENGTH, GeodataFileError
from cedo.geodata.reader.values import normalize_text

MAX_EXTRACT_BYTES = 512 * 1024 * 1024
# Lower zoom levels omit minor roads.
MIN_STREET_ZOOM = 14

# The roads layer also holds railways, ferries, aerialways and runways.
STREET_KINDS = {"highway", "major_road", "medium_road", "minor_road", "path", "other"}
EXCLUDED_KIND_DETAILS = {"platform", "corridor", "pier", "raceway"}


def read_streets(path: Path) -> Mapping[str, BaseGeometry]:
    """Return the WGS 84 centre lines of each street name, or raise GeodataFileError."""
    if path.stat().st_size > MAX_EXTRACT_BYTES:
        raise GeodataFileError(f"the extract exceeds the size limit of {MAX_EXTRACT_BYTES} bytes")

    lines_by_name: dict[str, list[shapely.LineString]] = defaultdict(list)
    for tile_index, roads_layer in iterate_roads_layers(path):
        for feature in roads_layer["features"]:
            if name := get_street_name(feature["properties"]):
                tile_geometry = shape(feature["geometry"])
                lines_by_name[name] += convert_lines(
                    tile_geometry, tile_index, roads_layer["extent"]
                )

    streets = {
        name: shapely.MultiLineString(lines) for name, lines in lines_by_name.items() if lines
    }
    if not streets:
        raise GeodataFileError("the extract has no named streets in a layer called 'roads'")
    return streets


def iterate_roads_layers(path: Path) -> Iterator[tuple[tuple[int, int, int], dict[str, Any]]]:
    """Yield (zoom, x, y) and the decoded roads layer of each tile at the highest zoom."""
    try:
        with path.open("rb") as extract_file:
            get_bytes = MmapSource(extract_file)
        header = Reader(get_bytes).header()
        check_header(header, path.stat().st_size)
        for tile_index, tile_bytes in all_tiles(get_bytes):
            if tile_index[0] != header["max_zoom"]:
                continue
            is_gzipped = header["tile_compression"] == Compression.GZIP
            layers = mapbox_vector_tile.decode(
                gzip.decompress(tile_bytes) if is_gzipped else tile_bytes,
                default_options={"y_coord_down": True},
            )
            if "roads" in layers:
                yield tile_index, layers["roads"]
    except GeodataFileError:
        raise
    except (MagicNumberNotFound, SpecVersionUnsupported) as error:
        raise GeodataFileError("the file is not a PMTiles version 3 archive") from error
    except (DecodeError, EOFError, IndexError, OSError, ValueError, zlib.error) as error:
        raise GeodataFileError(f"the extract is corrupt: {error}") from error


def check_header(header: Any, file_size: int) -> None:
    expected_size = header["tile_data_offset"] + header["tile_data_length"]
    if file_size < expected_size:
        raise GeodataFileError(f"the extract is truncated: {file_size} of {expected_size} bytes")
    if header["tile_type"] != TileType.MVT:
        raise GeodataFileError(f"tile_type must be MVT, got {header['tile_type'].name}")
    if header["tile_compression"] not in (Compression.GZIP, Compression.NONE):
        compression = header["tile_compression"].name
        raise GeodataFileError(f"tile_compression must be GZIP or NONE, got {compression}")
    if header["max_zoom"] < MIN_STREET_ZOOM:
        raise GeodataFileError(
            f"max_zoom must be at least {MIN_STREET_ZOOM}, got {header['max_zoom']}"
        )


def get_street_name(properties: dict[str, Any]) -> str | None:
    """Return the name of a road that a car can be parked on or next to."""
    if (
        properties.get("kind") not in STREET_KINDS
        or properties.get("kind_detail") in EXCLUDED_KIND_DETAILS
    ):
        return None
    return normalize_text(str(properties.get("name", "")))[:MAX_NAME_LENGTH] or None


def convert_lines(
    tile_geometry: BaseGeometry, tile_index: tuple[int, int, int], extent: int
) -> list[shapely.LineString]:
    """Convert the lines of a feature from tile coordinates to WGS 84."""
    zoom, tile_x, tile_y = tile_index

    def convert_points(points: NDArray[numpy.float64]) -> NDArray[numpy.float64]:
        world_x, world_y = ((points / extent + (tile_x, tile_y)) / 2**zoom).T
        latitudes = numpy.degrees(numpy.arctan(numpy.sinh(numpy.pi * (1 - 2 * world_y))))
        return numpy.column_stack([world_x * 360 - 180, latitudes])

    # Tiles overlap by a buffer, which would duplicate the lines near their edges.
    clipped = tile_geometry.intersection(shapely.box(0, 0, extent, extent))
    parts = shapely.get_parts(shapely.transform(clipped, convert_points))
    return [part for part in parts if isinstance(part, shapely.LineString) and not part.is_empty]
