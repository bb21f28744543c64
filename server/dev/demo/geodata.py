"""Geodata for development: the real Milano files where they exist, and otherwise samples."""

from pathlib import Path

import click
import shapely
import sqlalchemy as sa
from shapely.geometry.base import BaseGeometry

from cedo.core.database import db
from cedo.core.geometry import METERS_PER_DEGREE, Position, convert_to_longitude_degrees
from cedo.core.nearby import build_nearby_parameters, restrict_to_nearby
from cedo.geodata import sources
from cedo.geodata.car_parks import import_car_parks
from cedo.geodata.models import SourceKind, StreetSegment
from cedo.geodata.reader import InputFile, ReadOptions, load_input_file
from cedo.geodata.restricted_zones import import_restricted_zones
from cedo.geodata.street_reader import read_streets
from cedo.geodata.streets import import_streets
from dev.demo import PREVIEW_START

CITY = "Milano"
DEMO_SOURCE_NAME = "demo.csv"

EXTRACT_FILE_NAME = "milano_protomaps.pmtiles"
CAR_PARK_FILE_NAMES = ["milano_public_car_parks.geojson", "milano_park_and_ride.csv"]
RESTRICTED_ZONE_FILE_NAME = "milano_restricted_areas.geojson"

MAX_STREET_POSITION_COUNT = 20_000

GRID_SPACING_METERS = 100
DEMO_STREET_NAMES = [
    f"{tree} {direction}"
    for direction in ("Sud", "Centro", "Nord")
    for tree in ("Aceri", "Faggi", "Gelsi", "Lecci", "Olmi", "Tigli", "Pini", "Platani", "Salici")
]

# Name, capacity, and metres east and north of the preview's start.
DEMO_CAR_PARKS = [
    ("Autorimessa Demo", "120", -260, 310),
    ("Parcheggio Demo Stazione", "964", -420, 780),
    ("Garage Demo", "", 380, -240),
    ("Parcheggio Demo Interscambio", "1700", 1400, 1100),
]


def seed_geodata(map_data_directory: Path | None) -> None:
    """Add demo geodata to a new database, unless the real files will be imported."""
    if map_data_directory and not list_missing_files(map_data_directory):
        return
    import_streets(build_street_grid(), CITY)

    car_park_rows = [
        f"{name};{capacity};{shapely.Point(convert_offset(east, north))}"
        for name, capacity, east, north in DEMO_CAR_PARKS
    ]
    import_car_parks(build_demo_file("nome;posti;wkt", *car_park_rows), CITY)

    zone = shapely.box(*convert_offset(-600, -600), *convert_offset(-150, -150))
    import_restricted_zones(build_demo_file("nome;tipo;wkt", f"ZTL Demo Centro;ZTL;{zone}"), CITY)


def import_geodata(map_data_directory: Path) -> None:
    """Import the real files, unless that was done. Runs in the background at every start."""
    source_names = {source.name for source, _ in sources.list_sources() if source.city == CITY}
    if source_names and DEMO_SOURCE_NAME not in source_names:
        return

    if missing_files := list_missing_files(map_data_directory):
        click.echo(f"MAP_DATA_DIR lacks {', '.join(missing_files)}, so the demo geodata stays.")
        return

    click.echo(f"Importing the map data of {CITY} in the background.")
    sources.remove_source(SourceKind.CAR_PARKS, CITY, DEMO_SOURCE_NAME)
    sources.remove_source(SourceKind.RESTRICTED_ZONES, CITY, DEMO_SOURCE_NAME)
    for file_name in CAR_PARK_FILE_NAMES:
        import_car_parks(load_input_file(map_data_directory / file_name, ReadOptions()), CITY)
    zone_file = load_input_file(map_data_directory / RESTRICTED_ZONE_FILE_NAME, ReadOptions())
    # Area B covers nearly the whole city, and a warning that always shows is ignored.
    import_restricted_zones(zone_file, CITY, excluded_types=["AREA_B"])
    import_streets(read_streets(map_data_directory / EXTRACT_FILE_NAME), CITY)
    # One transaction, so that an interrupted import is repeated at the next start.
    db.session.commit()
    click.echo(f"Imported the streets, car parks and restricted zones of {CITY}.")


def list_missing_files(map_data_directory: Path) -> list[str]:
    file_names = [EXTRACT_FILE_NAME, *CAR_PARK_FILE_NAMES, RESTRICTED_ZONE_FILE_NAME]
    return [name for name in file_names if not (map_data_directory / name).is_file()]


def list_street_positions(center: Position, radius_meters: float) -> list[Position]:
    """Return positions on streets, nearest first. It is empty until streets are imported."""
    query = restrict_to_nearby(
        sa.select(StreetSegment.lat, StreetSegment.lng), StreetSegment, MAX_STREET_POSITION_COUNT
    )
    rows = db.session.execute(query, build_nearby_parameters(center, radius_meters))
    return [Position(lat, lng) for lat, lng in rows]


def build_street_grid() -> dict[str, BaseGeometry]:
    """Return a grid in which an east-west street passes through the preview's start."""
    radius = len(DEMO_STREET_NAMES) // 2 * GRID_SPACING_METERS
    streets: dict[str, BaseGeometry] = {}
    for index, name in enumerate(DEMO_STREET_NAMES):
        offset = index * GRID_SPACING_METERS - radius
        east = offset + GRID_SPACING_METERS / 2
        streets[f"Via Demo {name}"] = shapely.LineString(
            [convert_offset(-radius, offset), convert_offset(radius, offset)]
        )
        streets[f"Viale Demo {name}"] = shapely.LineString(
            [convert_offset(east, -radius), convert_offset(east, radius)]
        )
    return streets


def build_demo_file(*rows: str) -> InputFile:
    return InputFile("\n".join(rows).encode(), DEMO_SOURCE_NAME, ReadOptions())


def convert_offset(east_meters: float, north_meters: float) -> tuple[float, float]:
    """Return the (lng, lat) at an offset from the preview's start."""
    return (
        PREVIEW_START.lng + convert_to_longitude_degrees(east_meters, PREVIEW_START.lat),
        PREVIEW_START.lat + north_meters / METERS_PER_DEGREE,
    )
