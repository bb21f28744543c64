"""The overview's counts per day.

Finished days are stored, so the page counts only the latest rows, and the figures outlive the
rows that retention and account deletion remove.
"""

from collections import defaultdict
from datetime import date, timedelta
from enum import StrEnum
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from cedo.admin.models import DailyTotal
from cedo.core.clock import LOCAL_TIME_ZONE, get_start_of_day, get_today
from cedo.core.database import db
from cedo.credits.models import CreditEntry, CreditReason
from cedo.parking.models import Stay
from cedo.spaces.models import SharedSpace

MAX_DAY_COUNT = 90
# Stays that were saved offline arrive late, so yesterday is not yet finished.
FINISHED_DAY_AGE = timedelta(days=2)
DAY = timedelta(days=1)


class Metric(StrEnum):
    STAYS = "stays"
    SPACES_SHARED = "spaces_shared"
    SPACES_TAKEN = "spaces_taken"
    CREDITS_EARNED = "credits_earned"
    CREDITS_SPENT = "credits_spent"
    REDEMPTIONS = "redemptions"


IS_EARNED = CreditEntry.reason.in_(
    [CreditReason.SHARE, CreditReason.TAKEN_BONUS, CreditReason.INVITE]
)
IS_REDEEMED = CreditEntry.reason == CreditReason.REDEEM

# Each time column, with the aggregates that are grouped by its day.
AGGREGATES: list[tuple[sa.SQLColumnExpression[Any], dict[Metric, sa.ColumnElement[int]]]] = [
    (
        Stay.start_at,
        {Metric.STAYS: sa.func.count(), Metric.SPACES_SHARED: sa.func.count().filter(Stay.shared)},
    ),
    (SharedSpace.taken_at, {Metric.SPACES_TAKEN: sa.func.count()}),
    (
        CreditEntry.created_at,
        {
            Metric.CREDITS_EARNED: sa.func.sum(CreditEntry.amount).filter(IS_EARNED),
            Metric.CREDITS_SPENT: sa.func.sum(-CreditEntry.amount).filter(IS_REDEEMED),
            Metric.REDEMPTIONS: sa.func.count().filter(IS_REDEEMED),
        },
    ),
]


def list_days(day_count: int) -> list[date]:
    """Return the last `day_count` days, oldest first and ending today."""
    today = get_today()
    return [today - age * DAY for age in reversed(range(day_count))]


def get_daily_counts(days: list[date]) -> dict[Metric, list[int]]:
    is_finished = DailyTotal.day.between(days[0], get_today() - FINISHED_DAY_AGE)
    stored_totals = db.session.scalars(sa.select(DailyTotal).where(is_finished))
    counts_by_day = {total.day: total.counts for total in stored_totals}
    first_unstored_day = next(day for day in days if day not in counts_by_day)
    counts_by_day = _count_rows(first_unstored_day, days[-1]) | counts_by_day
    return {
        metric: [counts_by_day.get(day, {}).get(metric, 0) for day in days] for metric in Metric
    }


def store_finished_days() -> None:
    stored_days = set(db.session.scalars(sa.select(DailyTotal.day)))
    for day in list_days(MAX_DAY_COUNT):
        if day not in stored_days and get_today() - day >= FINISHED_DAY_AGE:
            counts = _count_rows(day, day).get(day, {})
            db.session.execute(
                insert(DailyTotal).values(day=day, counts=counts).on_conflict_do_nothing()
            )


def _count_rows(first_day: date, last_day: date) -> dict[date, dict[str, int]]:
    counts_by_day: dict[date, dict[str, int]] = defaultdict(dict)
    for time_column, aggregates in AGGREGATES:
        local_day = sa.cast(sa.func.timezone(LOCAL_TIME_ZONE.key, time_column), sa.Date)
        rows = db.session.execute(
            sa.select(local_day.label("day"), *aggregates.values())
            .where(time_column >= get_start_of_day(first_day))
            .where(time_column < get_start_of_day(last_day + DAY))
            .group_by("day")
        )
        for day, *counts in rows:
            for metric, count in zip(aggregates, counts, strict=True):
                counts_by_day[day][metric] = count or 0
    return counts_by_day
