"""Rows are locked in this order: user, business, coupon, redemption."""

from datetime import UTC, date, datetime, time
from enum import StrEnum
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cedo.core.clock import LOCAL_TIME_ZONE, get_today
from cedo.core.database import Model
from cedo.core.locales import Locale
from cedo.core.nearby import Located
from cedo.users.models import User

MAX_NAME_LENGTH = 60
MAX_ADDRESS_LENGTH = 120
MAX_PHONE_LENGTH = 25
MAX_TITLE_LENGTH = 60
MAX_TERMS_LENGTH = 500
MAX_CREDIT_COST = 1000
MAX_STOCK = 1_000_000
REDEMPTION_CODE_LENGTH = 6


class BusinessCategory(StrEnum):
    CAR_WASH = "car_wash"
    RESTAURANT = "restaurant"
    OTHER = "other"


class RedemptionState(StrEnum):
    ISSUED = "issued"
    USED = "used"
    EXPIRED = "expired"
    REFUNDED = "refunded"


class CouponRequestState(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class BusinessImage(Model):
    """A JPEG. A new upload gets a new id, so clients can cache each one without limit."""

    __tablename__ = "business_images"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    content: Mapped[bytes]


class Business(Located, Model):
    __tablename__ = "businesses"
    __table_args__ = (
        sa.Index(None, "map_point", postgresql_using="gist", postgresql_where="active"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    category: Mapped[BusinessCategory]
    address: Mapped[str]
    contact_email: Mapped[str]
    # The language of mail to the business.
    locale: Mapped[Locale]
    active: Mapped[bool] = mapped_column(default=True)
    image_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey(BusinessImage.id, ondelete="SET NULL"), unique=True
    )
    counter_token_hash: Mapped[bytes | None] = mapped_column(unique=True)
    counter_link_issued_at: Mapped[datetime | None]
    # Incremented by each staff edit, so that an edit of an older version can be refused.
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]

    @property
    def image_path(self) -> str | None:
        return f"/business-images/{self.image_id}.jpg" if self.image_id else None


class Coupon(Model):
    __tablename__ = "coupons"
    __table_args__ = (
        sa.CheckConstraint("credit_cost > 0", name="credit_cost_positive"),
        sa.CheckConstraint("stock >= 0", name="stock_not_negative"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    business_id: Mapped[UUID] = mapped_column(sa.ForeignKey(Business.id), index=True)
    title: Mapped[str]
    terms: Mapped[str]
    credit_cost: Mapped[int]
    # The last day of validity, in Europe/Rome.
    valid_until: Mapped[date] = mapped_column(index=True)
    # The units left. Null means unlimited.
    stock: Mapped[int | None]
    # An inactive coupon leaves the store, but its issued codes still work.
    active: Mapped[bool] = mapped_column(default=True)
    # Totals that outlive the redemption rows, which are deleted with their accounts.
    redeemed_count: Mapped[int] = mapped_column(default=0)
    used_count: Mapped[int] = mapped_column(default=0)
    # Incremented by each staff edit, and not by redemptions.
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]

    business: Mapped[Business] = relationship()

    @property
    def expires_at(self) -> datetime:
        """The last second of validity, so that clients need no time zone data."""
        return datetime.combine(self.valid_until, time(23, 59, 59), LOCAL_TIME_ZONE).astimezone(UTC)

    @property
    def is_expired(self) -> bool:
        return self.valid_until < get_today()


class Redemption(Model):
    __tablename__ = "redemptions"
    __table_args__ = (
        sa.Index(None, "user_id", "issued_at", "id"),
        sa.Index(None, "id", postgresql_where="refund_due"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey(User.id, ondelete="CASCADE"))
    coupon_id: Mapped[UUID] = mapped_column(sa.ForeignKey(Coupon.id), index=True)
    code: Mapped[str] = mapped_column(sa.String(REDEMPTION_CODE_LENGTH), unique=True)
    # Copies of the coupon's fields: a later edit does not change what the driver bought.
    title: Mapped[str]
    terms: Mapped[str]
    credit_cost: Mapped[int]
    issued_at: Mapped[datetime] = mapped_column(index=True)
    used_at: Mapped[datetime | None]
    # Identifies the form that marked the code as used, so that a double submission succeeds twice.
    use_id: Mapped[UUID | None]
    cancelled_at: Mapped[datetime | None]
    # True from the cancellation until the periodic task has written the credit entry.
    refund_due: Mapped[bool] = mapped_column(default=False)

    coupon: Mapped[Coupon] = relationship()

    @property
    def state(self) -> RedemptionState:
        if self.used_at is not None:
            return RedemptionState.USED
        if self.cancelled_at is not None:
            return RedemptionState.REFUNDED
        return RedemptionState.EXPIRED if self.coupon.is_expired else RedemptionState.ISSUED


class CouponRequest(Model):
    """A business's request for coupons, from the public form."""

    __tablename__ = "coupon_requests"
    __table_args__ = (sa.Index(None, "state", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    business_name: Mapped[str]
    category: Mapped[BusinessCategory]
    address: Mapped[str]
    contact_name: Mapped[str]
    contact_email: Mapped[str]
    contact_phone: Mapped[str]
    offer_title: Mapped[str]
    offer_terms: Mapped[str]
    locale: Mapped[Locale]
    state: Mapped[CouponRequestState]
    # The business that staff created from the request.
    business_id: Mapped[UUID | None] = mapped_column(sa.ForeignKey(Business.id))
    created_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]
