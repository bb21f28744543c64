"""What each detector examines, and which of those events it counts as suspicious.

An event query joins `scope`, whose rows are (user_id, since), so it reads only recent rows of
the given users, through their indexes.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import sqlalchemy as sa

from cedo.abuse.models import FlagKind
from cedo.core.geometry import METERS_PER_DEGREE
from cedo.credits.models import CreditEntry, CreditReason
from cedo.parking.models import Stay
from cedo.spaces.models import SharedSpace

SHORT_STAY_DURATION = timedelta(minutes=5)
# A courier also makes many short stops, but among more that are longer.
MIN_SHORT_STAY_FRACTION = 2 / 3
RAPID_SHARE_INTERVAL = timedelta(minutes=20)
# More than two a day for a week: a couple who swap one space daily stay below it.
MIN_REPEATED_TAKE_COUNT = 15
# Leaves room for a seeker who parks first and taps "I took it" while walking away.
DISTANT_TAKE_METERS = 1000
# A shorter jump can be a wrong fix or a misplaced pin.
MIN_TRAVEL_METERS = 20_000
MAX_TRAVEL_KILOMETERS_PER_HOUR = 250

EventQuery = sa.Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class Detector:
    """Flags a user who has at least `min_count` suspicious events within `window`."""

    select_events: Callable[[sa.CTE], EventQuery]
    min_count: int
    window: timedelta
    # The fraction of the examined events that must be suspicious too.
    min_fraction: float = 0


def _select_events(
    scope: sa.CTE,
    occurred_at: sa.SQLColumnExpression[Any],
    is_suspicious: sa.SQLColumnExpression[bool],
    related_user_id: sa.SQLColumnExpression[Any] | None = None,
) -> EventQuery:
    return (
        sa.select(
            scope.c.user_id,
            occurred_at.label("occurred_at"),
            is_suspicious.label("is_suspicious"),
            sa.cast(related_user_id, sa.Uuid).label("related_user_id"),
        )
        .select_from(scope)
        .where(occurred_at > scope.c.since)
    )


def _select_shared_stays(scope: sa.CTE, is_suspicious: sa.ColumnElement[bool]) -> EventQuery:
    query = _select_events(scope, Stay.start_at, is_suspicious)
    return query.join(Stay, Stay.user_id == scope.c.user_id).where(Stay.shared)


def _select_credit_entries(
    scope: sa.CTE, reason: CreditReason, is_suspicious: sa.ColumnElement[bool]
) -> EventQuery:
    return (
        _select_events(scope, CreditEntry.created_at, is_suspicious)
        .join(CreditEntry, CreditEntry.user_id == scope.c.user_id)
        .where(CreditEntry.reason == reason)
    )


def _select_invitations(scope: sa.CTE, is_suspicious: sa.ColumnElement[bool]) -> EventQuery:
    query = _select_credit_entries(scope, CreditReason.INVITE, is_suspicious)
    # The invitee's own entry refers to the invitee.
    return query.where(CreditEntry.ref_id.is_distinct_from(CreditEntry.user_id))


def _subtract_previous(
    column: sa.SQLColumnExpression[Any], scope: sa.CTE, time_column: sa.SQLColumnExpression[Any]
) -> sa.ColumnElement[Any]:
    """Return the difference from the same user's previous event, or null for the first one."""
    return column - sa.func.lag(column).over(partition_by=scope.c.user_id, order_by=time_column)


def select_short_stays(scope: sa.CTE) -> EventQuery:
    return _select_shared_stays(scope, Stay.ended_at < Stay.start_at + SHORT_STAY_DURATION)


def select_rapid_shares(scope: sa.CTE) -> EventQuery:
    """Examine the ledger, whose times are the server's: a stay's times are the phone's claim."""
    interval = _subtract_previous(CreditEntry.created_at, scope, CreditEntry.created_at)
    return _select_credit_entries(scope, CreditReason.SHARE, interval < RAPID_SHARE_INTERVAL)


def select_repeated_takes(scope: sa.CTE) -> EventQuery:
    """Examine the sharer, who earns the bonus. Two users who swap spaces are both flagged."""
    pair_count = sa.func.count(SharedSpace.taken_by).over(
        partition_by=[SharedSpace.sharer_id, SharedSpace.taken_by]
    )
    is_repeated = pair_count >= MIN_REPEATED_TAKE_COUNT
    query = _select_events(scope, SharedSpace.taken_at, is_repeated, SharedSpace.taken_by)
    return query.join(SharedSpace, SharedSpace.sharer_id == scope.c.user_id)


def select_distant_takes(scope: sa.CTE) -> EventQuery:
    """Examine the taker. A take that was sent without a position is not suspicious."""
    is_distant = SharedSpace.taker_distance_meters > DISTANT_TAKE_METERS
    query = _select_events(scope, SharedSpace.taken_at, is_distant, SharedSpace.sharer_id)
    return query.join(SharedSpace, SharedSpace.taken_by == scope.c.user_id)


def select_impossible_travel(scope: sa.CTE) -> EventQuery:
    """Compare the start of each shared stay with that of the user's previous one."""
    # Rounded, because PostgreSQL raises an error when the square of a tiny difference underflows.
    lat, lng = (sa.func.round(degrees * 1e6) / 1e6 for degrees in (Stay.lat, Stay.lng))
    north_degrees = _subtract_previous(lat, scope, Stay.start_at)
    east_degrees = _subtract_previous(lng, scope, Stay.start_at) * sa.func.cosd(lat)
    meters = METERS_PER_DEGREE * sa.func.sqrt(
        north_degrees * north_degrees + east_degrees * east_degrees
    )
    interval = _subtract_previous(Stay.start_at, scope, Stay.start_at)
    hours = sa.func.date_part("epoch", interval) / 3600.0
    reachable_meters = hours * MAX_TRAVEL_KILOMETERS_PER_HOUR * 1000
    is_impossible = meters > sa.func.greatest(MIN_TRAVEL_METERS, reachable_meters)
    return _select_shared_stays(scope, is_impossible).where(Stay.lat.is_not(None))


def select_accepted_invitations(scope: sa.CTE) -> EventQuery:
    return _select_invitations(scope, sa.true())


def select_deleted_invitees(scope: sa.CTE) -> EventQuery:
    return _select_invitations(scope, CreditEntry.ref_id.is_(None))


WEEK = timedelta(days=7)

DETECTORS = {
    FlagKind.SHORT_STAYS: Detector(select_short_stays, 10, WEEK, MIN_SHORT_STAY_FRACTION),
    FlagKind.RAPID_SHARES: Detector(select_rapid_shares, 20, WEEK),
    FlagKind.REPEATED_TAKER: Detector(select_repeated_takes, MIN_REPEATED_TAKE_COUNT, WEEK),
    FlagKind.DISTANT_TAKES: Detector(select_distant_takes, 5, WEEK),
    FlagKind.IMPOSSIBLE_TRAVEL: Detector(select_impossible_travel, 3, WEEK),
    FlagKind.INVITATION_BURST: Detector(select_accepted_invitations, 8, timedelta(days=1)),
    FlagKind.DELETED_INVITEES: Detector(select_deleted_invitees, 3, timedelta(days=30)),
}
