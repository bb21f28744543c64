"""Batches of due rows, for the periodic tasks that delete them."""

from typing import Any, TypeVar

import sqlalchemy as sa
from sqlalchemy.orm import InstrumentedAttribute

from cedo.core.database import db
from cedo.core.tasks import BATCH_SIZE

IdT = TypeVar("IdT")


def lock_batch(
    id_column: InstrumentedAttribute[IdT],
    condition: sa.ColumnElement[bool],
    order_by: InstrumentedAttribute[Any] | None = None,
) -> list[IdT]:
    """Lock at most BATCH_SIZE matching rows, skipping locked ones, and return their ids."""
    query = sa.select(id_column).where(condition).order_by(order_by).limit(BATCH_SIZE)
    return list(db.session.scalars(query.with_for_update(skip_locked=True)))


def delete_batch(
    id_column: InstrumentedAttribute[IdT],
    condition: sa.ColumnElement[bool],
    order_by: InstrumentedAttribute[Any] | None = None,
) -> list[IdT]:
    """Delete the rows that `lock_batch` selects, and return their ids."""
    row_ids = lock_batch(id_column, condition, order_by)
    db.session.execute(sa.delete(id_column.class_).where(id_column.in_(row_ids)))
    return row_ids
