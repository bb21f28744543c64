"""Weekly paid hours, and their text form: "Mon-Fri 09:00-13:00, 16:00-20:00; Sat 09:00-13:00"."""

import re
from dataclasses import dataclass
from functools import lru_cache

MAX_PAID_HOURS_LENGTH = 300
MINUTES_PER_DAY = 24 * 60
WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"]
ITALIAN_WEEKDAY_NAMES = ["Lun", "Mar", "Mer", "Gio", "Ven", "Sab", "Dom"]
WEEKDAYS_BY_NAME = {
    name.lower(): weekday
    for names in (WEEKDAY_NAMES, ITALIAN_WEEKDAY_NAMES)
    for weekday, name in enumerate(names)
}


@dataclass(frozen=True)
class TimeRange:
    """Minutes after local midnight. An end before the start is on the next day."""

    start_minute: int
    end_minute: int

    @property
    def start(self) -> str:
        return _format_minute(self.start_minute)

    @property
    def end(self) -> str:
        return _format_minute(self.end_minute)


@dataclass(frozen=True)
class PaidHoursRule:
    """Time ranges on consecutive weekdays, with Monday as 0."""

    first_weekday: int
    last_weekday: int
    time_ranges: tuple[TimeRange, ...]

    @property
    def weekdays(self) -> list[int]:
        day_count = (self.last_weekday - self.first_weekday) % 7 + 1
        return [(self.first_weekday + offset) % 7 for offset in range(day_count)]


PaidHours = tuple[PaidHoursRule, ...]


@lru_cache
def parse_paid_hours(text: str) -> PaidHours:
    """Parse rules separated by semicolons, or raise ValueError. Blank text has no rule."""
    if len(text) > MAX_PAID_HOURS_LENGTH:
        raise ValueError(
            f"paid hours must have at most {MAX_PAID_HOURS_LENGTH} characters, got {len(text)}"
        )
    rule_texts = re.sub("[–—]", "-", text).split(";")
    return tuple(_parse_rule(rule_text.strip()) for rule_text in rule_texts if rule_text.strip())


def format_paid_hours(paid_hours: PaidHours) -> str:
    return "; ".join(map(_format_rule, paid_hours))


def normalize_paid_hours(text: str) -> str:
    return format_paid_hours(parse_paid_hours(text))


@lru_cache
def list_daily_ranges(paid_hours: PaidHours, weekday: int) -> list[TimeRange]:
    """Return the sorted, disjoint ranges within one day. With no rule, the whole day is paid."""
    if not paid_hours:
        return [TimeRange(0, MINUTES_PER_DAY)]

    bounds = []
    for rule in paid_hours:
        for time_range in rule.time_ranges:
            start, end = time_range.start_minute, time_range.end_minute
            if weekday in rule.weekdays:
                bounds.append((start, end if start < end else MINUTES_PER_DAY))
            if end < start and (weekday - 1) % 7 in rule.weekdays:
                bounds.append((0, end))

    ranges: list[TimeRange] = []
    for start, end in sorted(bounds):
        if ranges and start <= ranges[-1].end_minute:
            ranges[-1] = TimeRange(ranges[-1].start_minute, max(end, ranges[-1].end_minute))
        else:
            ranges.append(TimeRange(start, end))
    return ranges


def _parse_rule(text: str) -> PaidHoursRule:
    match = re.fullmatch(r"([a-z]{3})(?:\s*-\s*([a-z]{3}))?\s+(.+)", text.lower())
    if not match or not {match[1], match[2] or match[1]} <= WEEKDAYS_BY_NAME.keys():
        raise ValueError(f"paid hours must have the form 'Mon-Sat 08:00-19:00', got {text!r}")
    time_ranges = tuple(_parse_time_range(part.strip()) for part in match[3].split(","))
    return PaidHoursRule(
        WEEKDAYS_BY_NAME[match[1]], WEEKDAYS_BY_NAME[match[2] or match[1]], time_ranges
    )


def _parse_time_range(text: str) -> TimeRange:
    time_pattern = r"([0-9]{1,2})(?:[:.]([0-5][0-9]))?"
    match = re.fullmatch(rf"{time_pattern}\s*-\s*{time_pattern}", text)
    if not match:
        raise ValueError(f"a time range must have the form '08:00-19:00', got {text!r}")
    start = int(match[1]) * 60 + int(match[2] or 0)
    end = int(match[3]) * 60 + int(match[4] or 0) or MINUTES_PER_DAY
    if start == end or start >= MINUTES_PER_DAY or end > MINUTES_PER_DAY:
        raise ValueError(f"a time range needs two different times up to 24:00, got {text!r}")
    return TimeRange(start, end)


def _format_rule(rule: PaidHoursRule) -> str:
    days = WEEKDAY_NAMES[rule.first_weekday]
    if rule.last_weekday != rule.first_weekday:
        days += f"-{WEEKDAY_NAMES[rule.last_weekday]}"
    return f"{days} " + ", ".join(f"{item.start}-{item.end}" for item in rule.time_ranges)


def _format_minute(minute: int) -> str:
    return f"{minute // 60:02}:{minute % 60:02}"
