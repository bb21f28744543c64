"""Template filters that format values in the page's language."""

from collections.abc import Callable
from datetime import date, datetime

from jinja2 import pass_context

from cedo.admin.labels import LABELS
from cedo.core.clock import LOCAL_TIME_ZONE, get_today
from cedo.core.locales import Locale
from cedo.core.web_locale import format_date, get_page_locale, translate_text
from cedo.payments.paid_hours import ITALIAN_WEEKDAY_NAMES, WEEKDAY_NAMES

ENUM_FIELD_NAMES = {"category", "locale", "flag_kind"}
MONTH_ABBREVIATION_LENGTH = 3


def format_label(name: str) -> str:
    return LABELS[name].translate(get_page_locale())


def format_count(count: int) -> str:
    return f"{count:,}".replace(",", translate_text(en=",", it="."))


def format_amount(cents: int) -> str:
    return translate_text(
        en="{euros}.{cents:02}", it="{euros},{cents:02}", euros=cents // 100, cents=cents % 100
    )


def format_euros(cents: int) -> str:
    return translate_text(en="€{amount}", it="{amount}\xa0€", amount=format_amount(cents))


def format_short_date(day: date) -> str:
    """Return "7 Dec", followed by the year unless it is the current one."""
    day_text, month_name, year_text = format_date(day).split()
    short_date = f"{day_text} {month_name[:MONTH_ABBREVIATION_LENGTH]}"
    return short_date if day.year == get_today().year else f"{short_date} {year_text}"


def format_short_time(time: datetime) -> str:
    local_time = time.astimezone(LOCAL_TIME_ZONE)
    return f"{format_short_date(local_time.date())}, {local_time:%H:%M}"


def format_weekdays(paid_hours: str) -> str:
    """Translate the weekday names of stored paid hours."""
    if get_page_locale() is Locale.IT:
        for english_name, italian_name in zip(WEEKDAY_NAMES, ITALIAN_WEEKDAY_NAMES, strict=True):
            paid_hours = paid_hours.replace(english_name, italian_name)
    return paid_hours


def format_field_value(value: object, field_name: str) -> str:
    """Format one side of a change, in the audit log or in an edit conflict."""
    if value is None or value == "":
        return "—"
    if isinstance(value, bool):
        return translate_text(en="yes", it="sì") if value else "no"
    if isinstance(value, int):
        return format_euros(value) if field_name.endswith("_cents") else format_count(value)
    if field_name == "valid_until":
        return format_date(date.fromisoformat(str(value)))
    return format_label(str(value)) if field_name in ENUM_FIELD_NAMES else str(value)


def _prevent_constant_folding(function: Callable[..., str]) -> Callable[..., str]:
    """Jinja would otherwise apply the filter to a literal once, in the first request's language."""
    return pass_context(lambda _context, *arguments: function(*arguments))


TEMPLATE_FILTERS = {
    function.__name__: _prevent_constant_folding(function)
    for function in (
        format_label,
        format_count,
        format_euros,
        format_short_date,
        format_short_time,
        format_weekdays,
        format_field_value,
    )
}
