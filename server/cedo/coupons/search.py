"""The offers that drivers see."""

from collections import defaultdict
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import contains_eager, joinedload

from cedo.core.clock import get_today
from cedo.core.database import db
from cedo.core.geometry import Position
from cedo.core.nearby import build_nearby_parameters, restrict_to_nearby
from cedo.core.pagination import PAGE_SIZE, Page
from cedo.coupons.errors import CouponNotFoundError
from cedo.coupons.models import Business, Coupon
from cedo.coupons.schemas import BusinessResponse, CouponQuery, NearbyBusinessResponse

BUSINESS_SEARCH_RADIUS_METERS = 5000


def list_coupons(query: CouponQuery) -> Page[Coupon]:
    """Return a page of unexpired coupons, ordered by distance and then by cost."""
    statement = (
        sa.select(Coupon)
        .join(Business)
        .options(contains_eager(Coupon.business))
        .where(Business.active, _is_offered())
    )
    distance: sa.ColumnElement[float] = sa.cast(0, sa.Double)
    if query.position is not None:
        area = build_nearby_parameters(query.position, query.radius_meters or 0)
        center = sa.func.point(area["center_x"], area["center_y"])
        distance = Business.map_point.op("<->", return_type=sa.Double)(center)
        if query.radius_meters is not None:
            circle = sa.func.circle(center, area["radius"])
            statement = statement.where(Business.map_point.bool_op("<@")(circle))

    sort_key = (distance, Coupon.credit_cost, Coupon.id)
    if query.cursor is not None:
        statement = statement.where(sa.tuple_(*sort_key) > _parse_cursor(query.cursor))
    rows = db.session.execute(
        statement.add_columns(distance).order_by(*sort_key).limit(PAGE_SIZE + 1)
    ).all()

    coupons = [coupon for coupon, _ in rows[:PAGE_SIZE]]
    return Page(coupons, _format_cursor(*rows[PAGE_SIZE - 1]) if len(rows) > PAGE_SIZE else None)


def get_coupon(coupon_id: UUID) -> Coupon:
    """Return an active coupon of an active business, even if it is sold out or expired."""
    coupon = db.session.get(Coupon, coupon_id, options=[joinedload(Coupon.business)])
    if coupon is None or not (coupon.active and coupon.business.active):
        raise CouponNotFoundError(f"coupon_id {coupon_id} is not offered")
    return coupon


def list_nearby_businesses(center: Position) -> list[NearbyBusinessResponse]:
    """Return the nearest businesses that have a redeemable coupon, each with those coupons."""
    is_redeemable = build_redeemable_condition()
    has_coupon = sa.exists().where(Coupon.business_id == Business.id, is_redeemable)
    businesses = db.session.scalars(
        restrict_to_nearby(sa.select(Business).where(Business.active, has_coupon), Business),
        build_nearby_parameters(center, BUSINESS_SEARCH_RADIUS_METERS),
    ).all()

    coupons_by_business_id = defaultdict(list)
    for coupon in db.session.scalars(
        sa.select(Coupon)
        .where(Coupon.business_id.in_([business.id for business in businesses]), is_redeemable)
        .order_by(Coupon.credit_cost, Coupon.id)
    ):
        coupons_by_business_id[coupon.business_id].append(coupon)
    return [
        NearbyBusinessResponse(
            **dict(BusinessResponse.model_validate(business)),
            coupons=coupons_by_business_id[business.id],
        )
        for business in businesses
        if business.id in coupons_by_business_id
    ]


def build_redeemable_condition() -> sa.ColumnElement[bool]:
    """Return the condition that a coupon is active, unexpired and in stock."""
    return _is_offered() & Coupon.stock.is_distinct_from(0)


def _is_offered() -> sa.ColumnElement[bool]:
    return Coupon.active & (Coupon.valid_until >= get_today())


def _format_cursor(coupon: Coupon, distance: float) -> str:
    # 17 significant digits reproduce a double exactly.
    return f"{distance:#.17g}_{coupon.credit_cost}_{coupon.id.hex}"


def _parse_cursor(cursor: str) -> tuple[float, int, UUID]:
    distance, credit_cost, id_hex = cursor.split("_")
    return float(distance), int(credit_cost), UUID(id_hex)
