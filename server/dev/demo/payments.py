"""Payment cities for development. Every tariff is a sample, also on the real Milano zones."""

from pathlib import Path

import click
import shapely
import sqlalchemy as sa

from cedo.core.database import db
from cedo.core.geometry import Position
from cedo.geodata.polygons import find_intersecting
from cedo.geodata.reader import ReadOptions, load_input_file
from cedo.payments.models import PaymentZone
from cedo.payments.zone_import import ZoneShape, derive_city_id, import_zones, read_zones
from cedo.payments.zones import TariffSettings, edit_tariffs
from dev.demo import PREVIEW_START

MILANO = "Milano (demo)"
ZONE_FILE_NAME = "milano_paid_parking_zones.geojson"
ZONE_SIZE_DEGREES = 0.02

PREVIEW_TARIFF = TariffSettings(rate_per_hour_cents=150)
OUTER_TARIFF = TariffSettings(
    rate_per_hour_cents=120, paid_hours="Mon-Sat 08:00-19:00", holidays_free=True
)
CENTRE_TARIFF = TariffSettings(
    rate_per_hour_cents=300,
    paid_hours="Mon-Sat 09:00-13:00, 16:00-20:00",
    holidays_free=True,
    max_stay_minutes=120,
)

# Name, centre of the first zone, and patron day.
DEMO_CITIES = [
    (MILANO, PREVIEW_START, "12-07"),
    ("Roma (demo)", Position(41.8933, 12.4829), "06-29"),
    ("Torino (demo)", Position(45.0703, 7.6869), "06-24"),
    ("Bologna (demo)", Position(44.4949, 11.3426), "10-04"),
    ("Firenze (demo)", Position(43.7696, 11.2558), "06-24"),
    ("Napoli (demo)", Position(40.8518, 14.2681), "09-19"),
]
# Code, name, and offset in zone sizes to the east and north.
DEMO_ZONES = [("1", "Centro Demo", 0, 0), ("2", "Stazione Demo", 0, 1), ("3", "Parco Demo", -1, 0)]


def seed_payment_cities() -> None:
    """Add sample cities to a new database."""
    for name, center, patron_day in DEMO_CITIES:
        shapes = [build_square_zone(center, *zone) for zone in DEMO_ZONES]
        city = import_zones(shapes, name, OUTER_TARIFF).city
        city.enabled, city.patron_day = True, patron_day
        edit_tariffs(list_zones_at(center), PREVIEW_TARIFF if name == MILANO else CENTRE_TARIFF)


def import_payment_zones(map_data_directory: Path) -> None:
    """Import the real zones, unless that was done. Runs in the background at every start."""
    milano_zones = sa.select(PaymentZone).filter_by(city_id=derive_city_id(MILANO))
    if not db.session.scalar(milano_zones.where(PaymentZone.name.endswith("Demo"))):
        return
    zone_path = map_data_directory / ZONE_FILE_NAME
    if not zone_path.exists():
        click.echo(f"MAP_DATA_DIR lacks {ZONE_FILE_NAME}, so the demo payment zones stay.")
        return

    for zone in db.session.scalars(milano_zones):
        zone.tariff_edited = False
    zone_file = read_zones(load_input_file(zone_path, ReadOptions()))
    import_zones(zone_file.shapes, MILANO, OUTER_TARIFF)
    edit_tariffs(db.session.scalars(milano_zones.filter_by(code="1")), CENTRE_TARIFF)
    edit_tariffs(list_zones_at(PREVIEW_START), PREVIEW_TARIFF)


def build_square_zone(center: Position, code: str, name: str, east: int, north: int) -> ZoneShape:
    point = shapely.Point(
        center.lng + east * ZONE_SIZE_DEGREES, center.lat + north * ZONE_SIZE_DEGREES
    )
    return ZoneShape(code, code, name, point.buffer(ZONE_SIZE_DEGREES / 2, cap_style="square"))


def list_zones_at(position: Position) -> list[PaymentZone]:
    return find_intersecting(sa.select(PaymentZone), PaymentZone, position)
