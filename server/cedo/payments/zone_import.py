"""Import of a city's payment zones from a GeoJSON or CSV file."""

import re
import unicodedata
from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID, uuid5

import shapely
import sqlalchemy as sa
from shapely.geometry.base import BaseGeometry
from sqlalchemy.dialects.postgresql import insert

from cedo.core.database import db
from cedo.geodata.reader import (
    Feature,
    FeatureFile,
    Field,
    GeodataFileError,
    GeometryKind,
    InputFile,
    read_features,
)
from cedo.geodata.reader.fields import normalize_field_name
from cedo.payments.models import PaymentCity, PaymentZone
from cedo.payments.zones import TariffSettings, apply_tariff

ZONE_NAMESPACE = UUID("6f1d2c7a-8b0e-4f53-9a41-2d7c5e9b0a16")
CODE_PATTERNS = [
    "(codice|cod|numero|num|n)(zona|ambito|area)|(zone|area)(code|number)",
    "ambito",
    "codice|code",
    "zona|zone",
]


@dataclass(frozen=True)
class ZoneShape:
    # Identifies the zone from one import to the next.
    key: str
    code: str | None
    name: str
    geometry: BaseGeometry


@dataclass(frozen=True)
class ZoneFile:
    shapes: list[ZoneShape]
    source: FeatureFile


@dataclass(frozen=True)
class ZoneImportResult:
    city: PaymentCity
    added_count: int
    updated_count: int
    removed_count: int
    kept_tariff_count: int


def read_zones(input_file: InputFile, code_field: str | None = None) -> ZoneFile:
    """Read the file without writing. Features with one code, or else one name, are one zone."""
    source = read_features(
        input_file.content,
        input_file.name,
        GeometryKind.POLYGON,
        input_file.options,
        {"code": Field(CODE_PATTERNS, code_field)},
    )
    features_by_key: dict[str, list[Feature]] = defaultdict(list)
    for feature in source.features:
        features_by_key[(_read_code(feature) or feature.name).casefold()].append(feature)
    return ZoneFile([_merge_features(*item) for item in features_by_key.items()], source)


def import_zones(
    shapes: list[ZoneShape], city_name: str, tariff: TariffSettings
) -> ZoneImportResult:
    """Make `shapes` the city's zones, keeping edited tariffs. The caller commits.

    A new city is disabled until staff turn it on.
    """
    city = _lock_city(city_name)
    stored_query = sa.select(PaymentZone).where(PaymentZone.city_id == city.id)
    # The lock keeps a concurrent tariff edit from being overwritten.
    stored_zones = db.session.scalars(stored_query.with_for_update(of=PaymentZone))
    unmatched_zones = {zone.id: zone for zone in stored_zones}
    added_count = kept_tariff_count = 0

    for shape in shapes:
        zone_id = uuid5(ZONE_NAMESPACE, f"{city.id}/{shape.key}")
        zone = unmatched_zones.pop(zone_id, None)
        if zone is None:
            zone = PaymentZone(id=zone_id, city=city)
            db.session.add(zone)
            added_count += 1
        zone.code, zone.name, zone.geometry = shape.code, shape.name, shape.geometry
        if zone.tariff_edited:
            kept_tariff_count += 1
        else:
            apply_tariff(zone, tariff)

    for zone in unmatched_zones.values():
        db.session.delete(zone)
    db.session.flush()
    return ZoneImportResult(
        city, added_count, len(shapes) - added_count, len(unmatched_zones), kept_tariff_count
    )


def derive_city_id(city_name: str) -> str:
    city_id = normalize_field_name(city_name)
    if not city_id:
        raise GeodataFileError(f"the city name must have a letter or a digit, got {city_name!r}")
    return city_id


def _read_code(feature: Feature) -> str | None:
    """Spreadsheets rewrite 2 as "02" or "2.0", and a changed code would lose an edited tariff."""
    code = unicodedata.normalize("NFKC", feature.attributes["code"] or "")
    if re.fullmatch(r"#[A-Z/0]+[!?]", code):
        raise GeodataFileError(f"{feature.location}: the code is a spreadsheet error, {code!r}")
    whole_number = re.fullmatch(r"([0-9]+)(?:[.,]0+)?", code)
    return str(int(whole_number[1])) if whole_number else code or None


def _merge_features(key: str, features: list[Feature]) -> ZoneShape:
    first = features[0]
    for feature in features:
        # Merging them would bill two zones at one tariff.
        if feature.name.casefold() != first.name.casefold():
            raise GeodataFileError(
                f"{feature.location}: code {key!r} is named both {first.name!r} and "
                f"{feature.name!r}; select a unique field with --code-field or --name-field"
            )
    geometry = shapely.union_all([feature.geometry for feature in features])
    return ZoneShape(key, _read_code(first), first.name, geometry)


def _lock_city(name: str) -> PaymentCity:
    """Create the city if it is new. Its row lock serializes concurrent imports."""
    city_id = derive_city_id(name)
    db.session.execute(insert(PaymentCity).values(id=city_id, name=name).on_conflict_do_nothing())
    return db.session.get_one(PaymentCity, city_id, with_for_update=True)
