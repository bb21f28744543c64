import math
from datetime import UTC, date, datetime, timedelta
from fractions import Fraction

import holidays
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from cedo.core.clock import LOCAL_TIME_ZONE
from cedo.payments import tariffs
from cedo.payments.paid_hours import PaidHoursRule, TimeRange, parse_paid_hours
from cedo.payments.tariffs import Tariff, calculate_cost

SPLIT_HOURS = parse_paid_hours("Mon-Sat 09:00-13:00, 16:00-20:00")
SPLIT_TARIFF = Tariff(100, SPLIT_HOURS, holidays_free=True, patron_day="12-07")


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=LOCAL_TIME_ZONE).astimezone(UTC)


@pytest.mark.parametrize(
    ("tariff", "start", "end", "expected_cents"),
    [
        pytest.param(Tariff(150), "2027-03-01 10:00", "2027-03-01 10:40", 100, id="40 min"),
        pytest.param(Tariff(150), "2027-03-01 10:00", "2027-03-01 10:40:59", 100, id="40 min 59 s"),
        pytest.param(Tariff(150), "2027-03-01 10:00", "2027-03-01 10:00:59", 0, id="59 s"),
        pytest.param(Tariff(150), "2027-03-01 10:00", "2027-03-01 10:01", 3, id="rounds up"),
        pytest.param(Tariff(100), "2027-03-01 10:00", "2027-03-01 10:33", 55, id="no float error"),
        pytest.param(SPLIT_TARIFF, "2027-03-01 12:30", "2027-03-01 16:30", 100, id="lunch break"),
        pytest.param(SPLIT_TARIFF, "2027-03-06 10:00", "2027-03-06 11:00", 100, id="Saturday"),
        pytest.param(SPLIT_TARIFF, "2027-03-07 10:00", "2027-03-07 11:00", 0, id="Sunday"),
        pytest.param(SPLIT_TARIFF, "2027-03-29 10:00", "2027-03-29 11:00", 0, id="Easter Monday"),
        pytest.param(SPLIT_TARIFF, "2027-12-07 10:00", "2027-12-07 11:00", 0, id="patron day"),
        pytest.param(Tariff(100), "2027-03-29 10:00", "2027-03-29 11:00", 100, id="paid holiday"),
        pytest.param(Tariff(100), "2027-03-28 01:00", "2027-03-28 04:00", 200, id="DST starts"),
        pytest.param(Tariff(100), "2027-10-31 01:00", "2027-10-31 04:00", 400, id="DST ends"),
    ],
)
def test_cost_table(tariff, start, end, expected_cents):
    assert calculate_cost(tariff, parse_local_time(start), parse_local_time(end)) == expected_cents


@pytest.mark.parametrize(
    ("start", "expected_end"),
    [
        pytest.param("2027-03-01 09:30", "2027-03-01 11:30", id="within paid hours"),
        pytest.param("2027-03-01 12:00", "2027-03-01 17:00", id="across the lunch break"),
        pytest.param("2027-03-01 21:00", "2027-03-02 11:00", id="overnight"),
        pytest.param("2027-03-01 18:00", "2027-03-02 09:00", id="used up as paid hours end"),
    ],
)
def test_maximum_stay_counts_paid_hours_only(start, expected_end):
    tariff = Tariff(300, SPLIT_HOURS, max_stay_minutes=120)

    end = tariffs.find_max_stay_end(tariff, parse_local_time(start))

    assert end == parse_local_time(expected_end)


def test_free_until_skips_sunday_and_a_holiday():
    free_until = tariffs.find_free_until(SPLIT_TARIFF, parse_local_time("2027-03-27 20:00"))

    assert free_until == parse_local_time("2027-03-30 09:00")


def test_a_zone_paid_at_all_hours_is_never_free():
    now = parse_local_time("2027-03-01 10:00")

    assert tariffs.find_free_until(Tariff(150), now) is None
    assert tariffs.find_free_from(Tariff(150), now) is None


def is_paid_minute(tariff, instant):
    local_time = instant.astimezone(LOCAL_TIME_ZONE)
    is_holiday = local_time.date() in NATIONAL_HOLIDAYS or local_time.date() == date(2027, 3, 30)
    if tariff.holidays_free and is_holiday:
        return False
    minute_of_week = local_time.weekday() * 1440 + local_time.hour * 60 + local_time.minute
    return not tariff.paid_hours or any(
        (minute_of_week - weekday * 1440 - item.start_minute) % (7 * 1440)
        < ((item.end_minute - item.start_minute) % 1440 or 1440)
        for rule in tariff.paid_hours
        for weekday in rule.weekdays
        for item in rule.time_ranges
    )


def calculate_reference_cost(tariff, start, end):
    """Walk the clock one minute at a time, adding the part of each paid minute that was used."""
    paid_time = timedelta()
    minute_start = start.replace(second=0)
    while minute_start < end:
        minute_end = minute_start + timedelta(minutes=1)
        if is_paid_minute(tariff, minute_start):
            paid_time += min(end, minute_end) - max(start, minute_start)
        minute_start = minute_end
    completed_minutes = int(paid_time.total_seconds()) // 60
    return math.ceil(Fraction(completed_minutes * tariff.rate_per_hour_cents, 60))


NATIONAL_HOLIDAYS = holidays.country_holidays("IT")
TIME_RANGES = st.builds(TimeRange, st.integers(0, 1439), st.integers(1, 1440)).filter(
    lambda item: item.start_minute != item.end_minute
)
RULES = st.builds(
    PaidHoursRule,
    st.integers(0, 6),
    st.integers(0, 6),
    st.lists(TIME_RANGES, min_size=1, max_size=3).map(tuple),
)
TARIFFS = st.builds(
    Tariff,
    rate_per_hour_cents=st.integers(1, 5000),
    paid_hours=st.lists(RULES, max_size=3).map(tuple),
    holidays_free=st.booleans(),
    patron_day=st.just("03-30"),
)
# These weeks hold Easter, the patron day, both changes of daylight saving, and a new year.
STARTS = st.builds(
    lambda day, seconds: parse_local_time(day) + timedelta(seconds=seconds),
    st.sampled_from(["2027-03-26", "2027-03-27", "2027-10-29", "2027-10-30", "2027-12-30"]),
    st.integers(0, 7 * 86_400),
)


@settings(max_examples=400, deadline=None, derandomize=True, database=None)
@given(TARIFFS, STARTS, st.integers(0, 86_400))
def test_cost_equals_a_minute_by_minute_reference(tariff, start, duration_seconds):
    end = start + timedelta(seconds=duration_seconds)

    assert calculate_cost(tariff, start, end) == calculate_reference_cost(tariff, start, end)
