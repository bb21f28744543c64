import pytest
from pmtiles.tile import TileType

from cedo.geodata.reader import GeodataFileError
from cedo.geodata.street_reader import read_streets

LINE_ACROSS_TILES = [(9.2, 45.48), (9.21, 45.48)]
STREET = ({"name": "Via Roma"}, LINE_ACROSS_TILES)


def test_converts_tile_coordinates_to_wgs84(write_extract):
    streets = read_streets(write_extract([STREET]))

    assert streets["Via Roma"].bounds == pytest.approx((9.2, 45.48, 9.21, 45.48), abs=1e-5)


def test_does_not_duplicate_lines_in_tile_buffers(write_extract):
    streets = read_streets(write_extract([STREET]))

    assert streets["Via Roma"].length == pytest.approx(0.01, abs=2e-5)


@pytest.mark.parametrize(
    "properties",
    [
        {"name": "Metropolitana 1", "kind": "rail"},
        {"name": "Binario 3", "kind": "other", "kind_detail": "platform"},
        {"name": " "},
        {},
    ],
)
def test_skips_railways_platforms_and_unnamed_roads(write_extract, properties):
    streets = read_streets(write_extract([STREET, (properties, LINE_ACROSS_TILES)]))

    assert list(streets) == ["Via Roma"]


def test_refuses_extract_without_streets(write_extract):
    with pytest.raises(GeodataFileError, match="no named streets"):
        read_streets(write_extract([({}, LINE_ACROSS_TILES)]))


def test_refuses_extract_with_low_zoom(write_extract):
    with pytest.raises(GeodataFileError, match="max_zoom must be at least 14, got 12"):
        read_streets(write_extract([STREET], zoom=12))


def test_refuses_raster_extract(write_extract):
    with pytest.raises(GeodataFileError, match="tile_type must be MVT, got PNG"):
        read_streets(write_extract([STREET], tile_type=TileType.PNG))


@pytest.mark.parametrize(
    ("corrupt_content", "expected_message"),
    [
        pytest.param(lambda content: content[:-10], "is truncated", id="truncated"),
        pytest.param(lambda content: content[:-40] + bytes(40), "is corrupt", id="overwritten"),
        pytest.param(lambda content: b"", "is corrupt", id="empty"),
        pytest.param(lambda content: b"<html>", "not a PMTiles version 3", id="other format"),
    ],
)
def test_refuses_damaged_file(write_extract, corrupt_content, expected_message):
    path = write_extract([STREET])
    path.write_bytes(corrupt_content(path.read_bytes()))

    with pytest.raises(GeodataFileError, match=expected_message):
        read_streets(path)
