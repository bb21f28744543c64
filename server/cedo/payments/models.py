from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cedo.core.clock import get_now
from cedo.core.database import Model
from cedo.geodata.polygons import PolygonMixin, create_bounds_index
from cedo.payments.paid_hours import parse_paid_hours
from cedo.payments.tariffs import Tariff, calculate_cost, count_paid_minutes
from cedo.users.models import User


class TariffColumns:
    rate_per_hour_cents: Mapped[int]
    # In the text form of `paid_hours.py`. Empty means that every hour is paid.
    paid_hours: Mapped[str]
    holidays_free: Mapped[bool]
    max_stay_minutes: Mapped[int | None]

    def build_tariff(self, patron_day: str | None) -> Tariff:
        return Tariff(
            self.rate_per_hour_cents,
            parse_paid_hours(self.paid_hours),
            self.holidays_free,
            self.max_stay_minutes,
            patron_day,
        )


class PaymentCity(Model):
    __tablename__ = "payment_cities"

    # Derived from the name, so that "Forlì" and "FORLI" are one city.
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    enabled: Mapped[bool] = mapped_column(default=False)
    # "MM-DD"
    patron_day: Mapped[str | None] = mapped_column(sa.String(5))


class PaymentZone(TariffColumns, PolygonMixin, Model):
    __tablename__ = "payment_zones"
    __table_args__ = (
        create_bounds_index("ix_payment_zones_bounds"),
        sa.CheckConstraint("rate_per_hour_cents > 0", name="rate_positive"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    city_id: Mapped[str] = mapped_column(
        sa.ForeignKey(PaymentCity.id, ondelete="CASCADE"), index=True
    )
    # The number on the street sign, where the city's file has one.
    code: Mapped[str | None]
    name: Mapped[str]
    # An import leaves the tariff of such a zone unchanged.
    tariff_edited: Mapped[bool] = mapped_column(default=False)

    city: Mapped[PaymentCity] = relationship(lazy="joined", innerjoin=True)

    @property
    def tariff(self) -> Tariff:
        return self.build_tariff(self.city.patron_day)


class Card(Model):
    """What may be shown of a card that the gateway holds under the same id.

    A deleted card keeps an emptied row, so that a late retry cannot create it again.
    """

    __tablename__ = "cards"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey(User.id, ondelete="CASCADE"), index=True)
    brand: Mapped[str]
    last_four: Mapped[str] = mapped_column(sa.String(4))
    expiry_month: Mapped[int]
    expiry_year: Mapped[int]
    last_used_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class SessionState(StrEnum):
    RUNNING = "running"
    STOPPED = "stopped"
    FAILED = "failed"


class ChargeState(StrEnum):
    """The progress of collecting the amount of a stopped session."""

    PENDING = "pending"
    # Captured, or nothing was owed.
    SETTLED = "settled"
    DECLINED = "declined"


class PaymentSession(TariffColumns, Model):
    """It copies all that a receipt shows, so it outlives its stay, car, zone and card."""

    __tablename__ = "payment_sessions"
    __table_args__ = (
        sa.Index(
            "uq_payment_sessions_open_stay_id",
            "stay_id",
            unique=True,
            postgresql_where="charge_state IS NULL",
        ),
        sa.Index(None, "user_id", "started_at", "id"),
        sa.Index(None, "paid_until", postgresql_where="charge_state IS NULL"),
        sa.Index(None, "started_at", postgresql_where="charge_state IN ('pending', 'declined')"),
        sa.CheckConstraint(
            "(charge_state IS NULL) = (final_amount_cents IS NULL)", name="amount_fixed_at_stop"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey(User.id, ondelete="CASCADE"))
    stay_id: Mapped[UUID] = mapped_column(index=True)
    plate: Mapped[str]
    zone_id: Mapped[UUID]
    zone_code: Mapped[str | None]
    zone_name: Mapped[str]
    city_name: Mapped[str]
    patron_day: Mapped[str | None] = mapped_column(sa.String(5))
    card_id: Mapped[UUID]
    card_brand: Mapped[str]
    card_last_four: Mapped[str] = mapped_column(sa.String(4))
    started_at: Mapped[datetime]
    # Stopping early moves it back to the time of the stop.
    paid_until: Mapped[datetime]
    max_paid_until: Mapped[datetime | None]
    # Null while the cost up to `paid_until` is zero.
    authorization_id: Mapped[UUID | None] = mapped_column(unique=True)
    # Both are null until the stop is recorded.
    final_amount_cents: Mapped[int | None]
    charge_state: Mapped[ChargeState | None]

    @property
    def tariff(self) -> Tariff:
        return self.build_tariff(self.patron_day)

    @property
    def state(self) -> SessionState:
        if self.charge_state is ChargeState.DECLINED:
            return SessionState.FAILED
        if self.charge_state is None and get_now() < self.paid_until:
            return SessionState.RUNNING
        return SessionState.STOPPED

    @property
    def stopped_at(self) -> datetime | None:
        return None if self.state is SessionState.RUNNING else self.paid_until

    @property
    def charge_pending(self) -> bool:
        return self.state is SessionState.STOPPED and self.charge_state is not ChargeState.SETTLED

    @property
    def paid_minutes(self) -> int:
        return count_paid_minutes(self.tariff, self.started_at, self.stopped_at or get_now())

    @property
    def amount_cents(self) -> int:
        if self.final_amount_cents is not None:
            return self.final_amount_cents
        return calculate_cost(self.tariff, self.started_at, self.stopped_at or get_now())


class OperationKind(StrEnum):
    CAPTURE = "capture"
    RELEASE = "release"
    REMOVE_CARD = "remove_card"


class GatewayOperation(Model):
    """An outbox row: a gateway call that is repeated until its result is known and committed."""

    __tablename__ = "gateway_operations"

    # The id of an authorization or a card.
    target_id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[OperationKind] = mapped_column(primary_key=True)
    amount_cents: Mapped[int]
    due_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)


class AnonymousPayment(Model):
    """What remains of a payment session once its account is deleted."""

    __tablename__ = "anonymous_payments"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The first day of the month.
    month: Mapped[date]
    amount_cents: Mapped[int]
    charge_state: Mapped[ChargeState]
    # Set only while the charge is pending.
    authorization_id: Mapped[UUID | None] = mapped_column(unique=True)
