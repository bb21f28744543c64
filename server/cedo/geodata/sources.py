"""Data sets, and the repeatable replacement of their rows."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID, uuid5

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, insert

from cedo.core.database import db
from cedo.geodata.models import (
    CarPark,
    GeodataSource,
    ImportedRow,
    RestrictedZone,
    SourceKind,
    Street,
)

SOURCE_NAMESPACE = UUID("0b6f4e0c-5a54-4d5c-9d0e-7c1f2a8b3e61")

RowT = TypeVar("RowT", bound=ImportedRow)


@dataclass(frozen=True)
class RowCounts:
    """A changed row counts as one removed and one added."""

    added_count: int
    removed_count: int
    unchanged_count: int


@dataclass(frozen=True)
class ImportResult:
    rows: RowCounts
    field_names: dict[str, str | None]
    duplicate_count: int
    repaired_count: int
    excluded_count: int = 0


def derive_source_id(kind: SourceKind, city: str, source_name: str) -> UUID:
    return uuid5(SOURCE_NAMESPACE, repr((kind.value, city.casefold(), source_name.casefold())))


def derive_row_id(source_id: UUID, *content: str | int | None) -> UUID:
    return uuid5(source_id, repr(content))


def lock_source(kind: SourceKind, city: str, source_name: str) -> UUID:
    """Create or update the source. Its row lock serializes concurrent imports."""
    source_id = derive_source_id(kind, city, source_name)
    db.session.execute(
        insert(GeodataSource)
        .values(id=source_id, kind=kind, city=city, name=source_name)
        .on_conflict_do_update(index_elements=["id"], set_={"city": city, "name": source_name})
    )
    return source_id


def replace_rows(
    model: type[RowT], source_id: UUID, rows: Sequence[RowT]
) -> tuple[list[RowT], RowCounts]:
    """Make `rows` the content of the source, and return those that were added."""
    stored_ids = set(db.session.scalars(sa.select(model.id).where(model.source_id == source_id)))
    removed_ids = stored_ids - {row.id for row in rows}
    added_rows = [row for row in rows if row.id not in stored_ids]
    # One array parameter: a statement can have at most 65,535 parameters.
    is_removed = model.id == sa.any_(sa.literal(list(removed_ids), ARRAY(sa.Uuid)))
    db.session.execute(sa.delete(model).where(is_removed))
    db.session.add_all(added_rows)
    db.session.flush()
    return added_rows, RowCounts(len(added_rows), len(removed_ids), len(rows) - len(added_rows))


def list_sources() -> list[tuple[GeodataSource, int]]:
    """Return each source with its row count."""
    street_count, car_park_count, zone_count = (
        sa.select(sa.func.count()).where(model.source_id == GeodataSource.id).scalar_subquery()
        for model in (Street, CarPark, RestrictedZone)
    )
    query = sa.select(GeodataSource, street_count + car_park_count + zone_count).order_by(
        GeodataSource.city, GeodataSource.kind, GeodataSource.name
    )
    return [(source, row_count) for source, row_count in db.session.execute(query)]


def remove_source(kind: SourceKind, city: str, source_name: str) -> bool:
    """Delete the source and its rows, and return whether it existed."""
    disable_statement_timeout()
    source_id = derive_source_id(kind, city, source_name)
    statement = sa.delete(GeodataSource).where(GeodataSource.id == source_id)
    return db.session.scalar(statement.returning(GeodataSource.id)) is not None


def disable_statement_timeout() -> None:
    """Let the current transaction write or delete all street segments of a city."""
    db.session.execute(sa.text("SET LOCAL statement_timeout = 0"))
