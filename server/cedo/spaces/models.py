from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from cedo.core.database import Model
from cedo.core.nearby import Located
from cedo.users.models import User

# Earlier, a space would tell everyone how long a car is unattended.
VISIBLE_BEFORE_FREE = timedelta(minutes=30)
VISIBLE_AFTER_FREE = timedelta(minutes=20)

# Literal SQL: with bound parameters, a generic plan cannot use the partial index.
IS_LIVE = sa.text("state IN ('upcoming', 'free')")
# GiST indexes a range but not a timestamp. With it, search skips hidden spaces inside the index.
FREE_AT_RANGE = "tstzrange(free_at, free_at, '[]'::text)"


class SpaceState(StrEnum):
    UPCOMING = "upcoming"
    FREE = "free"
    TAKEN = "taken"
    LAPSED = "lapsed"


class SharedSpace(Located, Model):
    """A space, at its stay's rounded position. A write first locks the sharer's row."""

    __tablename__ = "shared_spaces"
    __table_args__ = (
        sa.Index(
            "ix_shared_spaces_search",
            "map_point",
            sa.text(FREE_AT_RANGE),
            postgresql_using="gist",
            postgresql_where=IS_LIVE,
        ),
        sa.Index(None, "next_transition_at", postgresql_where="next_transition_at IS NOT NULL"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    stay_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("stays.id", ondelete="CASCADE"), unique=True
    )
    sharer_id: Mapped[UUID] = mapped_column(sa.ForeignKey(User.id, ondelete="CASCADE"), index=True)
    street: Mapped[str | None]
    free_at: Mapped[datetime]
    # The last state whose side effects have run. Readers derive the current one from free_at.
    state: Mapped[SpaceState]
    # When the space next becomes visible, free or lapsed; null once it is taken or lapsed.
    next_transition_at: Mapped[datetime | None]
    departure_confirmed: Mapped[bool] = mapped_column(default=False)
    share_credit_awarded: Mapped[bool] = mapped_column(default=False)
    # The latest expiry of its EnRouteSeeker rows. After it, search does not count them.
    en_route_until: Mapped[datetime | None]
    reported_by: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    reported_occupied: Mapped[bool] = mapped_column(default=False)
    taken_by: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    taken_at: Mapped[datetime | None]
    # Evidence for abuse detection. The taker's position itself is not stored.
    taker_distance_meters: Mapped[int | None]

    def is_visible(self, now: datetime) -> bool:
        min_free_at, max_free_at = get_visible_free_at_range(now)
        is_live = self.state in (SpaceState.UPCOMING, SpaceState.FREE)
        return is_live and min_free_at < self.free_at <= max_free_at


class EnRouteSeeker(Model):
    """A seeker who is driving to a space. It reserves nothing."""

    __tablename__ = "en_route_seekers"

    user_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    space_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey(SharedSpace.id, ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)


def get_visible_free_at_range(now: datetime) -> tuple[datetime, datetime]:
    """Return the exclusive lower and inclusive upper bound of a visible space's free_at."""
    return now - VISIBLE_AFTER_FREE, now + VISIBLE_BEFORE_FREE
