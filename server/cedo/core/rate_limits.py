"""Sliding-window limits, counted in PostgreSQL so that they hold while Redis is down."""

from dataclasses import dataclass
from datetime import datetime, timedelta

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from cedo.core.clock import get_now
from cedo.core.codes import calculate_hmac
from cedo.core.database import Model, db
from cedo.core.errors import TooManyRequestsError


class RateLimitHit(Model):
    __tablename__ = "rate_limit_hits"
    __table_args__ = (sa.Index(None, "key", "expires_at"),)

    id: Mapped[int] = mapped_column(sa.BigInteger, sa.Identity(), primary_key=True)
    # An HMAC, so that the table holds no e-mail address, IP address or user id.
    key: Mapped[bytes]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` hits for each subject within any `window`.

    A hit is part of the current transaction: to count a request that will be refused, commit.
    """

    name: str
    max_count: int
    window: timedelta
    error_class: type[TooManyRequestsError] = TooManyRequestsError

    def check_subject(self, subject: str) -> None:
        """Raise if `subject` is at the limit. Other checks of it wait for this transaction."""
        key = calculate_hmac(self.name, subject)
        lock_id = int.from_bytes(key[:8], signed=True)
        db.session.execute(sa.select(sa.func.pg_advisory_xact_lock(lock_id)))

        now = get_now()
        blocked_until = db.session.scalar(
            sa.select(RateLimitHit.expires_at)
            .where(RateLimitHit.key == key, RateLimitHit.expires_at > now)
            .order_by(RateLimitHit.expires_at.desc())
            .offset(self.max_count - 1)
            .limit(1)
        )
        if blocked_until is not None:
            detail = f"{self.name} allows {self.max_count} in {self.window}"
            raise self.error_class(detail, retry_after=blocked_until - now)

    def record_hit(self, subject: str) -> None:
        key = calculate_hmac(self.name, subject)
        db.session.add(RateLimitHit(key=key, expires_at=get_now() + self.window))

    def consume_hit(self, subject: str) -> None:
        self.check_subject(subject)
        self.record_hit(subject)
