"""Staff's changes to businesses."""

from dataclasses import asdict, dataclass
from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import get_now, get_today
from cedo.core.database import db
from cedo.core.errors import NotFoundError
from cedo.core.locales import Locale
from cedo.coupons.errors import EditConflictError
from cedo.coupons.models import Business, BusinessCategory, Coupon, Redemption


@dataclass(frozen=True, kw_only=True)
class BusinessFields:
    name: str
    category: BusinessCategory
    address: str
    lat: float
    lng: float
    contact_email: str
    locale: Locale


def create_business(fields: BusinessFields) -> Business:
    business = Business(**asdict(fields), created_at=get_now())
    db.session.add(business)
    db.session.flush()
    return business


def lock_business(business_id: UUID) -> Business:
    """Lock and reload the business. The other functions that change it expect this."""
    business = db.session.get(
        Business, business_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if business is None:
        raise NotFoundError(f"business_id {business_id} does not exist")
    return business


def update_business(business: Business, fields: BusinessFields, edited_version: int) -> None:
    advance_version(business, edited_version)
    for name, value in asdict(fields).items():
        setattr(business, name, value)


def advance_version(row: Business | Coupon, edited_version: int) -> None:
    if row.version != edited_version:
        raise EditConflictError(f"edited_version must be {row.version}, got {edited_version}")
    row.version += 1


def activate_business(business: Business) -> None:
    business.active = True


def deactivate_business(business: Business) -> int:
    """Hide the business, cancel its usable codes, and return their count.

    A periodic task credits the refunds: locking the users here would invert the lock order.
    """
    business.active = False
    cancelled_ids = db.session.scalars(
        sa.update(Redemption)
        .where(
            Redemption.coupon_id == Coupon.id,
            Coupon.business_id == business.id,
            Coupon.valid_until >= get_today(),
            Redemption.used_at.is_(None),
            Redemption.cancelled_at.is_(None),
        )
        .values(cancelled_at=get_now(), refund_due=True)
        .returning(Redemption.id)
    )
    return len(cancelled_ids.all())
