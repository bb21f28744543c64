"""The one place where parking is priced. All arithmetic is on integers."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from functools import lru_cache
from typing import NamedTuple

import holidays

from cedo.core.clock import LOCAL_TIME_ZONE
from cedo.payments.paid_hours import PaidHours, list_daily_ranges

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
# Weekly hours repeat within this time, even when a holiday removes one occurrence.
LOOKAHEAD = timedelta(days=15)


class Interval(NamedTuple):
    start: datetime
    end: datetime


@dataclass(frozen=True)
class Tariff:
    rate_per_hour_cents: int
    paid_hours: PaidHours = ()
    holidays_free: bool = False
    max_stay_minutes: int | None = None
    # "MM-DD"
    patron_day: str | None = None


def calculate_cost(tariff: Tariff, start: datetime, end: datetime) -> int:
    """Return ceil(minutes * rate / 60) in cents."""
    return (count_paid_minutes(tariff, start, end) * tariff.rate_per_hour_cents + 59) // 60


def count_paid_minutes(tariff: Tariff, start: datetime, end: datetime) -> int:
    """Count the completed minutes inside paid hours."""
    intervals = _iterate_paid_intervals(tariff, start, end)
    return sum((item.end - item.start for item in intervals), timedelta()) // MINUTE


def find_max_stay_end(tariff: Tariff, start: datetime) -> datetime | None:
    """Return when the maximum stay is used up. Like the rate, it applies in paid hours only."""
    if tariff.max_stay_minutes is None:
        return None
    remaining = tariff.max_stay_minutes * MINUTE
    for interval in _iterate_paid_intervals(tariff, start, start + LOOKAHEAD):
        # A maximum that ends exactly with the paid hours still allows the free hours after them.
        if interval.start + remaining < interval.end:
            return interval.start + remaining
        remaining -= interval.end - interval.start
    return None


def find_free_until(tariff: Tariff, now: datetime) -> datetime | None:
    """Return when paid hours resume, or None during paid hours."""
    interval = next(_iterate_paid_intervals(tariff, now, now + LOOKAHEAD), None)
    return interval.start if interval and interval.start > now else None


def find_free_from(tariff: Tariff, now: datetime) -> datetime | None:
    """Return when the current paid hours end, or None if it is free now or they last a day."""
    horizon = now + timedelta(days=1)
    paid_end = now
    for interval in _iterate_paid_intervals(tariff, now, horizon):
        if interval.start > paid_end:
            break
        paid_end = interval.end
    return paid_end if now < paid_end < horizon else None


def _iterate_paid_intervals(tariff: Tariff, start: datetime, end: datetime) -> Iterator[Interval]:
    # Italy's UTC offset is constant within a UTC hour, so daylight saving needs no special case.
    hour_start = start.astimezone(UTC).replace(minute=0, second=0, microsecond=0)
    while hour_start < end:
        local_time = hour_start.astimezone(LOCAL_TIME_ZONE)
        if not _is_free_holiday(tariff, local_time.date()):
            midnight = hour_start - local_time.hour * HOUR
            for time_range in list_daily_ranges(tariff.paid_hours, local_time.weekday()):
                interval = Interval(
                    max(start, hour_start, midnight + time_range.start_minute * MINUTE),
                    min(end, hour_start + HOUR, midnight + time_range.end_minute * MINUTE),
                )
                if interval.start < interval.end:
                    yield interval
        hour_start += HOUR


def _is_free_holiday(tariff: Tariff, day: date) -> bool:
    return tariff.holidays_free and (
        day in _list_national_holidays(day.year) or f"{day:%m-%d}" == tariff.patron_day
    )


@lru_cache
def _list_national_holidays(year: int) -> frozenset[date]:
    return frozenset(holidays.country_holidays("IT", years=year))
