import gzip

import mapbox_vector_tile
import pytest
from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import write
from pyproj import Transformer
from shapely import LineString

WEB_MERCATOR = Transformer.from_crs(4326, 3857, always_xy=True)
WORLD_HALF_SIZE_METERS = 20_037_508.342789244
TILE_EXTENT = 4096


def encode_tile(roads, zoom, x, y):
    size = 2 * WORLD_HALF_SIZE_METERS / 2**zoom
    left, bottom = x * size - WORLD_HALF_SIZE_METERS, WORLD_HALF_SIZE_METERS - (y + 1) * size
    scale = TILE_EXTENT / size
    features = [
        {
            "geometry": LineString(
                ((east - left) * scale, (north - bottom) * scale)
                for east, north in WEB_MERCATOR.itransform(points)
            ),
            "properties": {"kind": "minor_road", **properties},
        }
        for properties, points in roads
    ]
    return mapbox_vector_tile.encode({"name": "roads", "features": features})


@pytest.fixture
def write_extract(tmp_path):
    """Write a PMTiles file from (properties, [(lng, lat), …]) pairs.

    Its two tiles cover 9.185 to 9.228 E and 45.476 to 45.490 N, and meet at 9.2065 E. Each
    holds every road unclipped, like a tile with a wide buffer.
    """

    def write_roads(roads, zoom=14, tile_type=TileType.MVT):
        path = tmp_path / "extract.pmtiles"
        with write(path) as writer:
            for x in (8610, 8611):
                tile_index = (zoom, x >> (14 - zoom), 5862 >> (14 - zoom))
                tile = gzip.compress(encode_tile(roads, *tile_index))
                writer.write_tile(zxy_to_tileid(*tile_index), tile)
            writer.finalize({"tile_type": tile_type, "tile_compression": Compression.GZIP}, {})
        return path

    return write_roads


@pytest.fixture
def run_command(app):
    """A function that runs `flask geodata …` with its own database session."""

    def invoke_command(*arguments):
        with app.app_context():
            return app.test_cli_runner().invoke(args=["geodata", *map(str, arguments)])

    return invoke_command


@pytest.fixture
def write_file(tmp_path):
    def write_lines(file_name, *lines, encoding="utf-8"):
        path = tmp_path / file_name
        path.write_text("\n".join(lines), encoding=encoding)
        return path

    return write_lines
