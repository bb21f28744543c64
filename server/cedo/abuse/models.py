from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cedo.core.database import Model
from cedo.credits.models import CreditEntry
from cedo.users.models import User

# Literal SQL: with bound parameters, a generic plan cannot use the partial index.
IS_OPEN = sa.text("reviewed_at IS NULL")
# Account deletion nulls the ref_id of the inviter's entry.
IS_DELETED_INVITEE_ENTRY = sa.text("reason = 'invite' AND ref_id IS NULL AND user_id IS NOT NULL")

sa.Index(
    "ix_credit_entries_deleted_invitee",
    CreditEntry.created_at,
    postgresql_where=IS_DELETED_INVITEE_ENTRY,
)


class FlagKind(StrEnum):
    SHORT_STAYS = "short_stays"
    RAPID_SHARES = "rapid_shares"
    REPEATED_TAKER = "repeated_taker"
    DISTANT_TAKES = "distant_takes"
    IMPOSSIBLE_TRAVEL = "impossible_travel"
    INVITATION_BURST = "invitation_burst"
    DELETED_INVITEES = "deleted_invitees"


class FlagState(StrEnum):
    OPEN = "open"
    DISMISSED = "dismissed"
    RESOLVED = "resolved"


class AbuseFlag(Model):
    """A detector's finding about one user. Its evidence is counts and times, never a position."""

    __tablename__ = "abuse_flags"
    __table_args__ = (
        sa.Index("uq_abuse_flags_open", "user_id", "kind", unique=True, postgresql_where=IS_OPEN),
        sa.Index(None, "state", "created_at"),
        sa.CheckConstraint("(state = 'open') = (reviewed_at IS NULL)", name="review_has_time"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey(User.id, ondelete="CASCADE"), index=True)
    kind: Mapped[FlagKind]
    state: Mapped[FlagState]
    # The other party to most of the suspicious takes.
    related_user_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    suspicious_count: Mapped[int]
    examined_count: Mapped[int]
    # The times of the latest suspicious events, newest first.
    event_times: Mapped[list[datetime]] = mapped_column(ARRAY(sa.DateTime(timezone=True)))
    created_at: Mapped[datetime]
    reviewed_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(foreign_keys=user_id, lazy="raise")
    related_user: Mapped[User | None] = relationship(foreign_keys=related_user_id, lazy="raise")


class LedgerCheckpoint(Model):
    """The single row that records how far the detectors have read the ledger."""

    __tablename__ = "abuse_ledger_checkpoints"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    scanned_until: Mapped[datetime]
