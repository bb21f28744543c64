"""Raising and reviewing flags."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, insert

from cedo.abuse.detectors import DETECTORS
from cedo.abuse.models import IS_OPEN, AbuseFlag, FlagKind, FlagState
from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.users.models import User

DISMISSAL_DURATION = timedelta(days=30)
MAX_EVENT_TIME_COUNT = 100


def update_flags(kind: FlagKind, user_ids: Collection[UUID]) -> None:
    """Run one detector on the users, in one statement. An open flag gets the new evidence."""
    detector = DETECTORS[kind]
    events = detector.select_events(_select_scope(kind, user_ids)).subquery("events")
    is_suspicious = events.c.is_suspicious
    suspicious_count = sa.func.count().filter(is_suspicious)
    times = sa.func.array_agg(events.c.occurred_at).aggregate_order_by(events.c.occurred_at.desc())
    most_frequent_user_id = sa.func.mode().within_group(events.c.related_user_id)

    evidence = {
        "related_user_id": most_frequent_user_id.filter(is_suspicious),
        "suspicious_count": suspicious_count,
        "examined_count": sa.func.count(),
        "event_times": times.filter(is_suspicious)[1:MAX_EVENT_TIME_COUNT],
    }
    columns = {
        "id": sa.func.gen_random_uuid(),
        "user_id": events.c.user_id,
        "kind": sa.literal(kind.value),
        "state": sa.literal(FlagState.OPEN.value),
        "created_at": sa.literal(get_now()),
        **evidence,
    }
    findings = (
        sa.select(*columns.values())
        .group_by(events.c.user_id)
        .having(suspicious_count >= detector.min_count)
        .having(suspicious_count >= sa.func.count() * detector.min_fraction)
    )
    statement = insert(AbuseFlag).from_select(list(columns), findings)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["user_id", "kind"],
            index_where=IS_OPEN,
            set_={name: statement.excluded[name] for name in evidence},
        )
    )


def close_flag(flag: AbuseFlag, final_state: FlagState) -> None:
    flag.state = final_state
    flag.reviewed_at = get_now()


def _select_scope(kind: FlagKind, user_ids: Collection[UUID]) -> sa.CTE:
    """Return (user_id, since) rows: events up to the last review never count again."""
    now = get_now()
    has_same_subject = (AbuseFlag.user_id == User.id) & (AbuseFlag.kind == kind)
    last_review = sa.select(sa.func.max(AbuseFlag.reviewed_at)).where(has_same_subject)
    is_recently_dismissed = sa.exists().where(
        has_same_subject,
        AbuseFlag.state == FlagState.DISMISSED,
        AbuseFlag.reviewed_at > now - DISMISSAL_DURATION,
    )
    since = sa.func.greatest(now - DETECTORS[kind].window, last_review.scalar_subquery())
    return (
        sa.select(User.id.label("user_id"), since.label("since"))
        .where(User.id == sa.any_(sa.literal(list(user_ids), ARRAY(sa.Uuid))))
        .where(~is_recently_dismissed)
        .cte("scope")
        # Inlined, the subquery of `since` would run once per event.
        .prefix_with("MATERIALIZED")
    )
