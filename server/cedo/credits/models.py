from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from cedo.core.database import Model
from cedo.users.models import User


class CreditReason(StrEnum):
    SHARE = "share"
    TAKEN_BONUS = "taken_bonus"
    INVITE = "invite"
    REDEEM = "redeem"
    REFUND = "refund"
    ADMIN = "admin"


class CreditEntry(Model):
    __tablename__ = "credit_entries"
    __table_args__ = (
        sa.UniqueConstraint("user_id", "reason", "ref_id"),
        sa.Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null after the account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(sa.ForeignKey(User.id, ondelete="SET NULL"))
    amount: Mapped[int]
    reason: Mapped[CreditReason]
    # The id of the space, the invitee or the redemption. It is never sent to a client.
    ref_id: Mapped[UUID | None]
    # Shown in the wallet: a coupon's title, or the reason for an adjustment.
    description: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
