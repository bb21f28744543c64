"""Import and search of public car parks."""

from collections.abc import Sequence
from uuid import UUID

import sqlalchemy as sa

from cedo.core.database import db
from cedo.core.geometry import Position
from cedo.core.nearby import build_nearby_parameters, restrict_to_nearby
from cedo.geodata import sources
from cedo.geodata.models import CarPark, SourceKind
from cedo.geodata.reader import (
    Feature,
    Field,
    GeodataFileError,
    GeometryKind,
    InputFile,
    read_features,
)
from cedo.geodata.reader.types import locate_errors
from cedo.geodata.reader.values import has_digit_grouping, parse_count

CAR_PARK_SEARCH_RADIUS_METERS = 5000
MAX_CAPACITY = 20_000
CAPACITY_PATTERNS = [
    "(tot|totale)(posti|postiauto|stalli)|(posti|postiauto|stalli)(tot|totali)",
    "(n|nr|num|numero)?(di)?(posti|postiauto|stalli)",
    "capienza|capacita|capacity|(total|parking)?spaces",
]

NEARBY_CAR_PARKS = restrict_to_nearby(
    sa.select(CarPark.id, CarPark.name, CarPark.capacity, CarPark.lat, CarPark.lng), CarPark
)


def list_nearby_car_parks(center: Position) -> list[sa.RowMapping]:
    """Return the nearest car parks first. One that several sources list appears once."""
    parameters = build_nearby_parameters(center, CAR_PARK_SEARCH_RADIUS_METERS)
    rows = db.session.execute(NEARBY_CAR_PARKS, parameters).mappings()
    return list({(row["name"].casefold(), row["lat"], row["lng"]): row for row in rows}.values())


def import_car_parks(
    input_file: InputFile,
    city: str,
    *,
    source_name: str | None = None,
    capacity_field: str | None = None,
) -> sources.ImportResult:
    """Replace the car parks of one source, by default the file name. The caller commits."""
    file = read_features(
        input_file.content,
        input_file.name,
        GeometryKind.POINT,
        input_file.options,
        {"capacity": Field(CAPACITY_PATTERNS, capacity_field)},
    )
    check_conflicts(file.features)
    capacities = parse_capacities(file.features)

    source_id = sources.lock_source(SourceKind.CAR_PARKS, city, source_name or input_file.name)
    car_parks = [
        build_car_park(source_id, feature, capacity)
        for feature, capacity in zip(file.features, capacities, strict=True)
    ]
    _, counts = sources.replace_rows(CarPark, source_id, car_parks)
    return sources.ImportResult(counts, file.field_names, file.duplicate_count, file.repaired_count)


def check_conflicts(features: Sequence[Feature]) -> None:
    first_features: dict[tuple[str, bytes], Feature] = {}
    for feature in features:
        first = first_features.setdefault((feature.name.casefold(), feature.geometry.wkb), feature)
        if first is not feature:
            raise GeodataFileError(
                f"{feature.location}: {feature.name!r} repeats {first.location} "
                "with a different capacity"
            )


def parse_capacities(features: Sequence[Feature]) -> list[int | None]:
    """Return each feature's capacity. Publishers write 0 for an unknown one."""
    texts = [feature.attributes["capacity"] or "0" for feature in features]
    is_grouped = has_digit_grouping(texts)
    capacities = []
    for feature, text in zip(features, texts, strict=True):
        with locate_errors(feature.location):
            capacities.append(parse_count(text, "capacity", MAX_CAPACITY, is_grouped) or None)
    return capacities


def build_car_park(source_id: UUID, feature: Feature, capacity: int | None) -> CarPark:
    lng, lat = feature.geometry.coords[0]
    return CarPark(
        id=sources.derive_row_id(source_id, feature.name, capacity, feature.geometry.wkb_hex),
        source_id=source_id,
        name=feature.name,
        capacity=capacity,
        lat=lat,
        lng=lng,
    )
