"""The stored rows of a payment city or a data set, as a drawing."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

import shapely
import sqlalchemy as sa

from cedo.admin.drawing import Drawing, Shape, draw_shapes
from cedo.admin.formatting import format_euros
from cedo.admin.models import UploadKind
from cedo.core.database import db
from cedo.geodata.models import CarPark, RestrictedZone
from cedo.payments.models import PaymentZone

MAX_SHAPE_COUNT = 1000

RowT = TypeVar("RowT", PaymentZone, CarPark, RestrictedZone)


def draw_stored_rows(kind: UploadKind, target_id: str | UUID) -> Drawing | None:
    """Draw the rows of the payment city or the data set `target_id`, or a sample of them."""
    if kind is UploadKind.PAYMENT_ZONES:
        return _draw_sample(PaymentZone, PaymentZone.city_id == target_id, _convert_payment_zone)
    if kind is UploadKind.CAR_PARKS:
        return _draw_sample(CarPark, CarPark.source_id == target_id, _convert_car_park)
    return _draw_sample(
        RestrictedZone, RestrictedZone.source_id == target_id, _convert_restricted_zone
    )


def _draw_sample(
    model: type[RowT], condition: sa.ColumnElement[bool], convert_row: Callable[[RowT], Shape]
) -> Drawing | None:
    # Ids are hashes, so the lowest ones are spread evenly over the area.
    query = sa.select(model, sa.func.count().over()).where(condition).order_by(model.id)
    rows = db.session.execute(query.limit(MAX_SHAPE_COUNT)).all()
    if not rows:
        return None
    _, total_count = rows[0]
    return draw_shapes([convert_row(row) for row, _ in rows], total_count)


def _convert_payment_zone(zone: PaymentZone) -> Shape:
    return Shape(zone.name, zone.geometry, f"{format_euros(zone.rate_per_hour_cents)}/h", zone.code)


def _convert_car_park(car_park: CarPark) -> Shape:
    return Shape(car_park.name, shapely.Point(car_park.lng, car_park.lat))


def _convert_restricted_zone(zone: RestrictedZone) -> Shape:
    return Shape(zone.name, zone.geometry, zone.type or "")
