"""Import and lookup of restricted traffic zones (ZTL)."""

from collections.abc import Collection, Sequence
from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import get_today
from cedo.core.geometry import Position
from cedo.geodata import sources
from cedo.geodata.models import RestrictedZone, SourceKind
from cedo.geodata.polygons import find_intersecting
from cedo.geodata.reader import (
    Feature,
    Field,
    GeodataFileError,
    GeometryKind,
    InputFile,
    read_features,
)
from cedo.geodata.reader.fields import format_names, normalize_field_name
from cedo.geodata.reader.values import parse_date

TYPE_PATTERNS = [
    "tipo|type",
    "tipologia|tipo(zona|area|ztl)|(zone|area)type",
    "categoria|category",
]
END_DATE_PATTERNS = [
    "(data)?finevalidita|val(idita)?fine|validuntil|validto",
    "datafine|(data)?scadenza|enddate",
]
# Exports write an empty date as 1899-12-30, 1900-01-01 or 1970-01-01.
MIN_END_YEAR = 1971


def list_containing_zones(position: Position) -> list[RestrictedZone]:
    """Return the valid zones that contain `position`, smallest first, each name and type once."""
    is_valid = RestrictedZone.valid_until.is_(None) | (RestrictedZone.valid_until >= get_today())
    zones = find_intersecting(sa.select(RestrictedZone).where(is_valid), RestrictedZone, position)
    zones.sort(key=lambda zone: (zone.geometry.area, zone.name))
    return list({(zone.name.casefold(), zone.type): zone for zone in zones}.values())


def import_restricted_zones(
    input_file: InputFile,
    city: str,
    *,
    source_name: str | None = None,
    type_field: str | None = None,
    included_types: Collection[str] = (),
    excluded_types: Collection[str] = (),
) -> sources.ImportResult:
    """Replace the zones of one source, by default the file name. The caller commits."""
    file = read_features(
        input_file.content,
        input_file.name,
        GeometryKind.POLYGON,
        input_file.options,
        {"type": Field(TYPE_PATTERNS, type_field), "end_date": Field(END_DATE_PATTERNS)},
    )
    features = filter_by_type(file.features, included_types, excluded_types)

    source_id = sources.lock_source(
        SourceKind.RESTRICTED_ZONES, city, source_name or input_file.name
    )
    zones = [build_zone(source_id, feature) for feature in features]
    _, counts = sources.replace_rows(RestrictedZone, source_id, zones)
    return sources.ImportResult(
        counts,
        file.field_names,
        file.duplicate_count,
        file.repaired_count,
        excluded_count=len(file.features) - len(features),
    )


def filter_by_type(
    features: Sequence[Feature], included_types: Collection[str], excluded_types: Collection[str]
) -> list[Feature]:
    """Compare types without case and punctuation, so that "Area B" matches AREA_B."""
    types = [feature.attributes["type"] or "" for feature in features]
    keys = [normalize_field_name(zone_type) for zone_type in types]
    # A misspelled type would otherwise drop or keep zones unnoticed.
    for zone_type in [*included_types, *excluded_types]:
        if normalize_field_name(zone_type) not in keys:
            raise GeodataFileError(
                f"no zone has type {zone_type!r}; the types are {format_names(sorted(set(types)))}"
            )

    included_keys = set(map(normalize_field_name, included_types)) or set(keys)
    kept_keys = included_keys - set(map(normalize_field_name, excluded_types))
    if not kept_keys:
        raise GeodataFileError("the type options exclude every zone")
    return [feature for feature, key in zip(features, keys, strict=True) if key in kept_keys]


def build_zone(source_id: UUID, feature: Feature) -> RestrictedZone:
    zone_type, end_text = feature.attributes["type"], feature.attributes["end_date"]
    # A zone whose end is unreadable, such as "permanente", keeps its warning.
    end_date = parse_date(end_text or "")
    return RestrictedZone(
        id=sources.derive_row_id(
            source_id, feature.name, zone_type, end_text, feature.geometry.wkb_hex
        ),
        source_id=source_id,
        name=feature.name,
        type=zone_type,
        valid_until=end_date if end_date and end_date.year >= MIN_END_YEAR else None,
        geometry=feature.geometry,
    )
