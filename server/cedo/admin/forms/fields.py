"""Fields that read positions and amounts as people in Italy type and paste them."""

import re
from typing import Any

import shapely
from wtforms import StringField

from cedo.core.geometry import Position
from cedo.core.web_locale import translate_text
from cedo.geodata.reader.projection import is_in_italy

MAX_POSITION_TEXT_LENGTH = 2000
DEGREES = r"(-?\d{1,3}[.,]\d+)"
SEXAGESIMAL = r"""(\d{1,3})°\s*(\d{1,2})['′]\s*(\d{1,2}(?:[.,]\d+)?)(?:"|″|'')\s*"""
DECIMAL_PATTERNS = [
    # A map's link holds the marker's position here, and that of the viewport after "@".
    re.compile(rf"!3d{DEGREES}!4d{DEGREES}"),
    re.compile(rf"(?:[@=]|^geo:){DEGREES}(?:,|%2C)\+?{DEGREES}"),
    re.compile(rf"^\(?{DEGREES}°?\s*N?\s*[,;\s]\s*{DEGREES}°?\s*E?\)?$"),
]
SEXAGESIMAL_PATTERN = re.compile(rf"{SEXAGESIMAL}N[,\s]*{SEXAGESIMAL}E")
EUROS_PATTERN = re.compile(r"€?\s*([0-9]{1,4})(?:[.,]([0-9]{1,2}))?\s*€?")


def parse_position(text: str) -> Position | None:
    for pattern in DECIMAL_PATTERNS:
        if match := pattern.search(text):
            return Position(*map(_parse_decimal, match.groups()))
    if match := SEXAGESIMAL_PATTERN.fullmatch(text):
        parts = [_parse_decimal(part) for part in match.groups()]
        lat, lng = (
            parts[index] + parts[index + 1] / 60 + parts[index + 2] / 3600 for index in (0, 3)
        )
        return Position(round(lat, 6), round(lng, 6))
    return None


def format_position(position: Position) -> str:
    return f"{position.lat}, {position.lng}"


def parse_euros(text: str) -> int | None:
    """Return the cents of "1,50", "1.5" or "€ 1"."""
    match = EUROS_PATTERN.fullmatch(text.strip())
    return int(match[1]) * 100 + int((match[2] or "").ljust(2, "0")) if match else None


class PositionField(StringField):
    """`data` is the text, and `position` its value once the field is valid."""

    position: Position

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = str(valuelist[0]).strip()[:MAX_POSITION_TEXT_LENGTH] if valuelist else ""
        position = parse_position(self.data)
        if position is None:
            raise ValueError(
                translate_text(
                    en="Enter the latitude and the longitude, such as 45.4770, 9.2085.",
                    it="Inserisci latitudine e longitudine, ad esempio 45.4770, 9.2085.",
                )
            )
        if not is_in_italy(shapely.Point(position.lng, position.lat)):
            raise ValueError(
                translate_text(
                    en="That position is outside Italy. The latitude comes first.",
                    it="La posizione è fuori dall’Italia. La latitudine va per prima.",
                )
            )
        self.position = position


class EurosField(StringField):
    """`data` is the text, and `cents` its value: None if the field is empty."""

    cents: int | None = None

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = str(valuelist[0]).strip() if valuelist else ""
        self.cents = parse_euros(self.data)
        if self.data and self.cents is None:
            raise ValueError(
                translate_text(
                    en="Enter an amount in euros, such as 1.50.",
                    it="Inserisci un importo in euro, ad esempio 1,50.",
                )
            )


def _parse_decimal(text: str) -> float:
    return float(text.replace(",", "."))
