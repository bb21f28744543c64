"""The language of HTML pages, and dates in that language."""

from datetime import date, datetime, timedelta
from urllib.parse import urlencode

from flask import Response, request

from cedo.core.clock import LOCAL_TIME_ZONE
from cedo.core.locales import Locale, LocalizedText, get_request_locale

LANGUAGE_PARAMETER = "lang"
LANGUAGE_COOKIE_LIFETIME = timedelta(days=365)
MONTH_NAMES = LocalizedText(
    en="January February March April May June July August September October November December",
    it="gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre "
    "dicembre",
)


def get_page_locale() -> Locale:
    """Return the language of the `lang` parameter, else of its cookie, else of the browser."""
    for values in (request.args, request.cookies):
        if values.get(LANGUAGE_PARAMETER) in list(Locale):
            return Locale(values[LANGUAGE_PARAMETER])
    return get_request_locale()


def remember_page_locale(response: Response) -> Response:
    if LANGUAGE_PARAMETER in request.args:
        response.set_cookie(
            LANGUAGE_PARAMETER,
            get_page_locale(),
            max_age=LANGUAGE_COOKIE_LIFETIME,
            secure=request.is_secure,
            httponly=True,
            samesite="Lax",
        )
    return response


def build_language_url(locale: str) -> str:
    """Return the relative URL of the current page in `locale`."""
    parameters = {**request.args.to_dict(flat=False), LANGUAGE_PARAMETER: [locale]}
    return f"?{urlencode(parameters, doseq=True)}"


def translate_text(*, en: str, it: str, **values: object) -> str:
    """Return the text in the page's language, with its `{placeholders}` replaced by `values`."""
    return LocalizedText(en=en, it=it).translate(get_page_locale(), **values)


def format_date(day: date) -> str:
    month_name = MONTH_NAMES.translate(get_page_locale()).split()[day.month - 1]
    return f"{day.day} {month_name} {day.year}"


def format_date_time(time: datetime) -> str:
    local_time = time.astimezone(LOCAL_TIME_ZONE)
    return f"{format_date(local_time.date())}, {local_time:%H:%M}"
