"""Conversion of cell values to text and numbers."""

import re
import reprlib
import unicodedata
from collections.abc import Iterable
from contextlib import suppress
from datetime import date

from cedo.geodata.reader.types import GeodataFileError

MISSING_VALUES = {"", "-", "--", "–", "—", "n/a", "#n/a", "na", "nan", "nd", "n.d.", "n/d", "null"}

UNGROUPED_NUMBER = re.compile(r"[+-]?\d+([.,]\d+)?([eE][+-]?\d{1,2})?")
# With both separators present, the last one is the decimal separator.
GROUPED_NUMBER = re.compile(r"[+-]?\d{1,3}((\.\d{3})+,|(,\d{3})+\.)\d+")
NON_FINAL_SEPARATOR = re.compile(r"[.,](?=\d+[.,])")
GROUPED_INTEGER = re.compile(r"[1-9]\d{0,2}([.,]\d{3})+")
UNAMBIGUOUS_GROUP_SEPARATOR = re.compile(r"(?<=\d)[\s'’](?=\d{3}(?!\d))")
DATE_PATTERNS = [
    re.compile(r"(?P<year>\d{4})[-/](?P<month>\d{1,2})[-/](?P<day>\d{1,2})(?!\d)"),
    re.compile(r"(?P<day>\d{1,2})[-/.](?P<month>\d{1,2})[-/.](?P<year>\d{4})(?!\d)"),
]


def normalize_text(text: str) -> str:
    """Compose accents, collapse whitespace and drop control and zero-width characters."""
    spaced_text = " ".join(unicodedata.normalize("NFC", text).split())
    return "".join(filter(str.isprintable, spaced_text)).strip()


def is_missing(text: str) -> bool:
    return text.strip().casefold() in MISSING_VALUES


def parse_number(text: str, field_name: str) -> float:
    """Parse a number whose decimal separator is a point or a comma."""
    digits = UNAMBIGUOUS_GROUP_SEPARATOR.sub("", text.strip())
    if GROUPED_NUMBER.fullmatch(digits):
        digits = NON_FINAL_SEPARATOR.sub("", digits)
    if not UNGROUPED_NUMBER.fullmatch(digits):
        raise GeodataFileError(f"{field_name} must be a decimal number, got {reprlib.repr(text)}")
    return float(digits.replace(",", "."))


def parse_date(text: str) -> date | None:
    """Return the date at the start of `text`, such as 2020-12-31 or 31/12/2020, or else None."""
    for pattern in DATE_PATTERNS:
        if match := pattern.match(text):
            with suppress(ValueError):
                return date(int(match["year"]), int(match["month"]), int(match["day"]))
    return None


def has_digit_grouping(texts: Iterable[str]) -> bool:
    """Return whether a column of counts has a value like "1.200", which cannot be a decimal."""
    return any(GROUPED_INTEGER.fullmatch(text) and not text.endswith("000") for text in texts)


def parse_count(text: str, field_name: str, maximum: int, is_grouped: bool = False) -> int:
    """Parse an integer from 0 to `maximum`, such as "116", "116.0" or "1.200".

    A separator before three digits could be a decimal or a thousands separator. Exactly one
    interpretation must be an integer in range, so "2.000" requires `is_grouped`.
    """
    interpretations = set()
    if GROUPED_INTEGER.fullmatch(text):
        interpretations.add(float(re.sub(r"[.,]", "", text)))
    if not (interpretations and is_grouped):
        interpretations.add(parse_number(text, field_name))
    counts = sorted(
        int(number) for number in interpretations if number.is_integer() and 0 <= number <= maximum
    )
    if not counts:
        raise GeodataFileError(
            f"{field_name} must be an integer from 0 to {maximum}, got {reprlib.repr(text)}"
        )
    if len(counts) > 1:
        raise GeodataFileError(
            f"{field_name} {text!r} is ambiguous: write {counts[0]} or {counts[1]}"
        )
    return counts[0]
