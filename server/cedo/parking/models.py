from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cedo.core.clock import get_now
from cedo.core.database import Model
from cedo.payments.models import PaymentSession
from cedo.spaces.models import SharedSpace
from cedo.users.models import User

MAX_NICKNAME_LENGTH = 30
MAX_PLATE_LENGTH = 10
MAX_COLOUR_LENGTH = 20


class Car(Model):
    """A deleted car keeps an emptied row, so that a late retry cannot create it again."""

    __tablename__ = "cars"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey(User.id, ondelete="CASCADE"), index=True)
    nickname: Mapped[str] = mapped_column(sa.String(MAX_NICKNAME_LENGTH))
    plate: Mapped[str] = mapped_column(sa.String(MAX_PLATE_LENGTH))
    colour: Mapped[str | None] = mapped_column(sa.String(MAX_COLOUR_LENGTH))
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class StayState(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    ENDED = "ended"


class Stay(Model):
    """A deleted stay keeps an emptied row, so that a late retry cannot create it again."""

    __tablename__ = "stays"
    __table_args__ = (
        sa.Index(
            "uq_stays_open_car_id", "car_id", unique=True, postgresql_where="ended_at IS NULL"
        ),
        sa.Index("ix_stays_open", "user_id", "start_at", "id", postgresql_where="ended_at IS NULL"),
        sa.Index(None, "car_id", "start_at"),
        sa.Index(None, "user_id", "start_at", "id"),
        sa.Index(None, "backup_push_at", postgresql_where="backup_push_at IS NOT NULL"),
        sa.Index(None, "payment_session_id", postgresql_where="payment_session_id IS NOT NULL"),
        sa.Index("ix_stays_retention", "start_at", postgresql_where="NOT retention_applied"),
        sa.CheckConstraint("planned_end_at > start_at", name="ends_after_start"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey(User.id, ondelete="CASCADE"))
    car_id: Mapped[UUID] = mapped_column(sa.ForeignKey(Car.id, ondelete="CASCADE"))
    # The position and the address are erased by deletion and by retention.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    street: Mapped[str | None]
    city: Mapped[str | None]
    start_at: Mapped[datetime] = mapped_column(index=True)
    planned_end_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    shared: Mapped[bool]
    # The latest session. A stay has several if the driver stops paying and starts again.
    payment_session_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey(PaymentSession.id, ondelete="SET NULL")
    )
    # Null when no backup push is pending.
    backup_push_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    # A null position does not imply it: a deleted stay keeps a taken space until retention.
    retention_applied: Mapped[bool] = mapped_column(server_default=sa.false(), default=False)

    space: Mapped[SharedSpace | None] = relationship(lazy="joined", passive_deletes=True)
    payment: Mapped[PaymentSession | None] = relationship(lazy="joined")

    @property
    def state(self) -> StayState:
        if self.ended_at is not None:
            return StayState.ENDED
        return StayState.EXPIRED if self.planned_end_at <= get_now() else StayState.ACTIVE

    @property
    def address(self) -> str | None:
        return f"{self.street}, {self.city}" if self.street else None

    @property
    def space_id(self) -> UUID | None:
        return self.space.id if self.space else None
