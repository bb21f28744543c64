"""Keyset pagination, newest first."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Generic, TypeVar
from uuid import UUID

import sqlalchemy as sa
from pydantic import Field
from sqlalchemy.orm import InstrumentedAttribute

from cedo.core.database import db
from cedo.core.schemas import Schema

PAGE_SIZE = 50
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

ItemT = TypeVar("ItemT")


class PageQuery(Schema):
    cursor: str | None = Field(
        default=None,
        pattern=r"^[0-9]{1,16}-[0-9a-f]{32}$",
        description="The `nextCursor` of the previous page.",
    )


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def fetch_page(
    query: sa.Select[ItemT],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
) -> Page[ItemT]:
    if cursor is not None:
        microseconds, id_hex = cursor.split("-")
        last_key = (EPOCH + int(microseconds) * MICROSECOND, UUID(id_hex))
        query = query.where(sa.tuple_(time_column, id_column) < last_key)

    query = query.order_by(time_column.desc(), id_column.desc()).limit(PAGE_SIZE + 1)
    items = list(db.session.scalars(query))
    if len(items) <= PAGE_SIZE:
        return Page(items)

    last_item = items[PAGE_SIZE - 1]
    last_time, last_id = getattr(last_item, time_column.key), getattr(last_item, id_column.key)
    return Page(items[:PAGE_SIZE], f"{(last_time - EPOCH) // MICROSECOND}-{last_id.hex}")
