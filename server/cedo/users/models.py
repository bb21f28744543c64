from datetime import date, datetime
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from cedo.core.clock import get_now
from cedo.core.database import Model
from cedo.core.locales import Locale

INVITE_CODE_LENGTH = 8


class User(Model):
    __tablename__ = "users"
    __table_args__ = (sa.CheckConstraint("credit_balance >= 0", name="balance_not_negative"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    invite_code: Mapped[str] = mapped_column(sa.String(INVITE_CODE_LENGTH), unique=True)
    invited_by: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    credit_balance: Mapped[int] = mapped_column(default=0)
    # The day of the newest `share` entry, and that day's number of them. Like the balance, they
    # summarize the ledger, so that crediting a batch of spaces needs no query per user.
    share_credit_day: Mapped[date | None]
    share_credit_count: Mapped[int] = mapped_column(server_default="0", default=0)
    reminder_lead_min: Mapped[int] = mapped_column(default=10)
    locale: Mapped[Locale]
    redeeming_suspended: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class SessionToken(Model):
    __tablename__ = "session_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey(User.id, ondelete="CASCADE"), index=True)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SocketConnection(Model):
    """An open socket, recorded so that any process can disconnect it when its token is revoked."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_token_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey(SessionToken.id, ondelete="CASCADE"), index=True
    )
    connected_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
