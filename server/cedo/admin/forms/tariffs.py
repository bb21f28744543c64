import re
from contextlib import suppress
from datetime import date
from typing import Any

from wtforms import BooleanField, HiddenField, IntegerField, SelectChoice, SelectMultipleField
from wtforms.validators import NumberRange, Optional, ValidationError

from cedo.admin.formatting import format_euros
from cedo.admin.forms.fields import EurosField
from cedo.core.web_forms import LineField, PageForm
from cedo.core.web_locale import translate_text
from cedo.payments import zones
from cedo.payments.paid_hours import normalize_paid_hours

LEAP_YEAR = 2000


class TariffForm(PageForm):
    """Its fields have the names of the TariffSettings fields."""

    rate_per_hour_cents = EurosField()
    paid_hours = LineField()
    holidays_free = BooleanField()
    max_stay_minutes = IntegerField(
        validators=[Optional(), NumberRange(zones.MIN_MAX_STAY_MINUTES, zones.MAX_MAX_STAY_MINUTES)]
    )

    def validate_rate_per_hour_cents(self, field: EurosField) -> None:
        if not 1 <= (field.cents or 0) <= zones.MAX_RATE_PER_HOUR_CENTS:
            raise ValidationError(
                translate_text(
                    en="Enter a rate from {minimum} to {maximum}.",
                    it="Inserisci una tariffa da {minimum} a {maximum}.",
                    minimum=format_euros(1),
                    maximum=format_euros(zones.MAX_RATE_PER_HOUR_CENTS),
                )
            )

    def validate_paid_hours(self, field: LineField) -> None:
        try:
            normalize_paid_hours(field.data or "")
        except ValueError as error:
            raise ValidationError(
                translate_text(
                    en="Write the days, then the hours, as in the example.",
                    it="Scrivi i giorni e poi gli orari, come nell’esempio.",
                )
            ) from error

    def get_tariff_values(self) -> dict[str, Any]:
        """Return the keyword arguments of TariffSettings."""
        return {
            field.name: field.cents if isinstance(field, EurosField) else field.data
            for field in self
            if field.name in zones.TariffSettings.model_fields
        }


class TariffEditForm(TariffForm):
    # Identifies the tariffs that the form showed, so that a concurrent edit is noticed.
    fingerprint = HiddenField()
    kept_names = SelectMultipleField(
        choices=[SelectChoice(name) for name in zones.TariffSettings.model_fields]
    )

    def validate_rate_per_hour_cents(self, field: EurosField) -> None:
        if field.name not in (self.kept_names.data or []):
            super().validate_rate_per_hour_cents(field)

    def get_tariff_values(self) -> dict[str, Any]:
        """Return the values to set. Each zone keeps its own value of the other fields."""
        values = super().get_tariff_values()
        return {name: values[name] for name in values if name not in (self.kept_names.data or [])}


class PatronDayForm(PageForm):
    patron_day = LineField()

    def validate_patron_day(self, field: LineField) -> None:
        if field.data and parse_patron_day(field.data) is None:
            raise ValidationError(
                translate_text(
                    en="Enter the day and the month, such as 7/12.",
                    it="Inserisci giorno e mese, ad esempio 7/12.",
                )
            )


def parse_patron_day(text: str) -> str | None:
    """Convert "7/12" to the stored "12-07"."""
    if match := re.fullmatch(r"([0-9]{1,2}) ?[/.-] ?([0-9]{1,2})", text):
        with suppress(ValueError):
            return f"{date(LEAP_YEAR, int(match[2]), int(match[1])):%m-%d}"
    return None


def format_patron_day(patron_day: str | None) -> str:
    return "/".join(reversed(patron_day.split("-"))) if patron_day else ""
