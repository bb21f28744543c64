"""A driver's redemptions."""

from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import joinedload

from cedo.core.clock import get_now
from cedo.core.codes import generate_code
from cedo.core.database import db
from cedo.core.errors import IdConflictError
from cedo.core.events import publish_user_event
from cedo.core.pagination import Page, fetch_page
from cedo.coupons import errors
from cedo.coupons.coupons import lock_coupon
from cedo.coupons.models import REDEMPTION_CODE_LENGTH, Business, Coupon, Redemption
from cedo.coupons.schemas import RedeemRequest, RedemptionResponse
from cedo.credits.models import CreditReason
from cedo.credits.service import add_credit_entry
from cedo.users.models import User

LOAD_COUPON_AND_BUSINESS = joinedload(Redemption.coupon, innerjoin=True).joinedload(
    Coupon.business, innerjoin=True
)


def list_redemptions(user_id: UUID, cursor: str | None) -> Page[Redemption]:
    query = (
        sa.select(Redemption).where(Redemption.user_id == user_id).options(LOAD_COUPON_AND_BUSINESS)
    )
    return fetch_page(query, Redemption.issued_at, Redemption.id, cursor)


def get_redemption(user_id: UUID, redemption_id: UUID) -> Redemption:
    redemption = db.session.get(Redemption, redemption_id, options=[LOAD_COUPON_AND_BUSINESS])
    if redemption is None or redemption.user_id != user_id:
        raise errors.RedemptionNotFoundError(f"redemption_id {redemption_id} is not the caller's")
    return redemption


def redeem_coupon(user: User, request: RedeemRequest) -> Redemption:
    """Debit the credits, take one unit and issue a code. The caller has locked `user`."""
    existing_redemption = db.session.get(Redemption, request.id)
    if existing_redemption is not None:
        owner_and_coupon = (existing_redemption.user_id, existing_redemption.coupon_id)
        if owner_and_coupon != (user.id, request.coupon_id):
            raise IdConflictError(f"id {request.id} is in use")
        return existing_redemption
    if user.redeeming_suspended:
        raise errors.RedeemingSuspendedError("redeeming_suspended is set on the caller")

    coupon = _lock_redeemable_coupon(request.coupon_id)
    if request.credit_cost not in (None, coupon.credit_cost):
        raise errors.CouponCostChangedError(
            f"credit_cost must be {coupon.credit_cost}, got {request.credit_cost}"
        )
    add_credit_entry(user, -coupon.credit_cost, CreditReason.REDEEM, request.id, coupon.title)
    coupon.redeemed_count += 1
    if coupon.stock is not None:
        coupon.stock -= 1

    redemption = Redemption(
        id=request.id,
        user_id=user.id,
        coupon=coupon,
        code=_generate_unused_code(),
        title=coupon.title,
        terms=coupon.terms,
        credit_cost=coupon.credit_cost,
        issued_at=get_now(),
    )
    db.session.add(redemption)
    db.session.flush()
    publish_redemption_updated(redemption)
    return redemption


def publish_redemption_updated(redemption: Redemption) -> None:
    payload = RedemptionResponse.model_validate(redemption).model_dump(mode="json", by_alias=True)
    publish_user_event("redemption_updated", payload, redemption.user_id)


def _lock_redeemable_coupon(coupon_id: UUID) -> Coupon:
    # The shared lock makes a concurrent deactivation wait, so that it cancels this code too.
    is_business_active = db.session.scalar(
        sa.select(Business.active)
        .join(Coupon)
        .where(Coupon.id == coupon_id)
        .with_for_update(read=True, of=Business)
    )
    coupon = lock_coupon(coupon_id)
    if not (is_business_active and coupon.active):
        raise errors.CouponNotFoundError(f"coupon_id {coupon_id} is not offered")
    if coupon.is_expired:
        raise errors.CouponExpiredError(f"valid_until was {coupon.valid_until}")
    if coupon.stock == 0:
        raise errors.CouponSoldOutError(f"coupon_id {coupon_id} has stock 0")
    return coupon


def _generate_unused_code() -> str:
    while True:
        code = generate_code(REDEMPTION_CODE_LENGTH)
        if not db.session.scalar(sa.select(sa.exists().where(Redemption.code == code))):
            return code
