"""The injected clock, and the calendar of Italy."""

from collections.abc import Callable
from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from flask import current_app

Clock = Callable[[], datetime]

LOCAL_TIME_ZONE = ZoneInfo("Europe/Rome")


def read_system_clock() -> datetime:
    """Return the time in whole milliseconds, which is the resolution of the app's dates."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)


def get_now() -> datetime:
    clock: Clock = current_app.extensions["clock"]
    return clock()


def get_today() -> date:
    return get_now().astimezone(LOCAL_TIME_ZONE).date()


def get_start_of_day(day: date) -> datetime:
    return datetime.combine(day, time.min, LOCAL_TIME_ZONE).astimezone(UTC)
