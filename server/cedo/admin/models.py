from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cedo.core.database import Model
from cedo.spaces.models import SharedSpace
from cedo.users.models import User

# For the overview's count of spaces taken per day.
sa.Index(
    "ix_shared_spaces_taken_at",
    SharedSpace.taken_at,
    postgresql_where=sa.text("taken_at IS NOT NULL"),
)


class StaffMember(Model):
    __tablename__ = "staff_members"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    last_signed_in_at: Mapped[datetime | None]


class StaffSession(Model):
    """The server's half of a console session. Deleting the row ends the session at once."""

    __tablename__ = "staff_sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    staff_member_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey(StaffMember.id, ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class AuditAction(StrEnum):
    STAFF_ADDED = "staff_added"
    STAFF_REMOVED = "staff_removed"
    SIGNED_IN = "signed_in"
    BUSINESS_CREATED = "business_created"
    BUSINESS_EDITED = "business_edited"
    BUSINESS_ACTIVATED = "business_activated"
    BUSINESS_DEACTIVATED = "business_deactivated"
    COUNTER_LINK_ISSUED = "counter_link_issued"
    COUNTER_LINK_REVOKED = "counter_link_revoked"
    COUPON_CREATED = "coupon_created"
    COUPON_EDITED = "coupon_edited"
    COUPON_ACTIVATED = "coupon_activated"
    COUPON_DEACTIVATED = "coupon_deactivated"
    REQUEST_ACCEPTED = "request_accepted"
    REQUEST_DECLINED = "request_declined"
    CITY_EDITED = "city_edited"
    CITY_ENABLED = "city_enabled"
    CITY_DISABLED = "city_disabled"
    TARIFFS_EDITED = "tariffs_edited"
    FILE_IMPORTED = "file_imported"
    DATA_SET_REMOVED = "data_set_removed"
    FLAG_DISMISSED = "flag_dismissed"
    FLAG_RESOLVED = "flag_resolved"
    CREDITS_ADJUSTED = "credits_adjusted"
    REDEEMING_SUSPENDED = "redeeming_suspended"
    REDEEMING_RESTORED = "redeeming_restored"


class AuditEntry(Model):
    """One change. Only `user_id` identifies a driver, and account deletion nulls it."""

    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(sa.BigInteger, sa.Identity(), primary_key=True)
    # A copy, so that the entry outlives the staff member. Null for a command.
    staff_email: Mapped[str | None]
    action: Mapped[AuditAction]
    # The name of what was changed. Null when that is a driver's account.
    subject: Mapped[str | None]
    user_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    # [field name, old value, new value] triples.
    changes: Mapped[list[list[Any]]] = mapped_column(JSONB)
    created_at: Mapped[datetime]

    user: Mapped[User | None] = relationship(lazy="raise")


class UploadKind(StrEnum):
    PAYMENT_ZONES = "payment-zones"
    CAR_PARKS = "car-parks"
    RESTRICTED_ZONES = "restricted-zones"


class PendingUpload(Model):
    """A file between its preview and its confirmation, which another process may handle."""

    __tablename__ = "pending_uploads"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[UploadKind]
    city: Mapped[str]
    file_name: Mapped[str]
    content: Mapped[bytes]
    # The values of the upload form's option fields.
    options: Mapped[dict[str, Any]] = mapped_column(JSONB)
    expires_at: Mapped[datetime]


class DailyTotal(Model):
    """The overview's counts for one finished day."""

    __tablename__ = "daily_totals"

    day: Mapped[date] = mapped_column(primary_key=True)
    counts: Mapped[dict[str, int]] = mapped_column(JSONB)
