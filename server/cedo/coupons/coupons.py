"""Staff's changes to coupons."""

from dataclasses import asdict, dataclass, replace
from datetime import date
from uuid import UUID

from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.coupons.businesses import advance_version
from cedo.coupons.errors import CouponNotFoundError, StockChangedError
from cedo.coupons.models import Business, Coupon


@dataclass(frozen=True, kw_only=True)
class CouponFields:
    title: str
    terms: str
    credit_cost: int
    valid_until: date
    stock: int | None


def create_coupon(business: Business, fields: CouponFields) -> Coupon:
    coupon = Coupon(**asdict(fields), business=business, created_at=get_now())
    db.session.add(coupon)
    db.session.flush()
    return coupon


def lock_coupon(coupon_id: UUID) -> Coupon:
    """Lock and reload the coupon. Every change to it starts with this."""
    coupon = db.session.get(
        Coupon, coupon_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if coupon is None:
        raise CouponNotFoundError(f"coupon_id {coupon_id} does not exist")
    return coupon


def update_coupon(
    coupon: Coupon, fields: CouponFields, edited_version: int, displayed_stock: int | None
) -> None:
    """Apply an edit of a form that showed `edited_version` and `displayed_stock`.

    Redemptions lower the stock while the form is open. An unedited stock therefore keeps its
    current value, and an edited one is refused if the editor saw an outdated value.
    """
    if fields.stock == displayed_stock:
        fields = replace(fields, stock=coupon.stock)
    elif coupon.stock != displayed_stock and coupon.version == edited_version:
        raise StockChangedError(
            f"displayed_stock must be {coupon.stock}, got {displayed_stock}", stock=coupon.stock
        )
    advance_version(coupon, edited_version)
    for name, value in asdict(fields).items():
        setattr(coupon, name, value)
