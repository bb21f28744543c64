"""Selection of CSV columns and GeoJSON properties by name."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from cedo.geodata.reader.types import GeodataFileError


@dataclass(frozen=True)
class Field:
    """A value to read from each record.

    `patterns` are regular expressions for the normalized field name, in order of preference.
    `selected_name` is the operator's choice: it replaces the patterns, and must exist.
    """

    patterns: Sequence[str]
    selected_name: str | None = None


def normalize_field_name(field_name: str) -> str:
    """Keep lower-case letters and digits: "Capacità (n.)" becomes "capacitan"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", field_name).casefold()))


def match_field_names(field_names: Sequence[str], patterns: Sequence[str]) -> list[str]:
    """Return the field names that match the first pattern that has a match."""
    normalized_names = [(name, normalize_field_name(name)) for name in field_names]
    for pattern in patterns:
        matches = [name for name, key in normalized_names if re.fullmatch(pattern, key)]
        if matches:
            return matches
    return []


def find_field_name(field_names: Sequence[str], field: Field) -> str | None:
    """Return the one field name that `field` selects, or None if no pattern matches."""
    if field.selected_name is None:
        matches = match_field_names(field_names, field.patterns)
    else:
        pattern = re.escape(normalize_field_name(field.selected_name))
        matches = match_field_names(field_names, [pattern])
        if not matches:
            raise GeodataFileError(
                f"field {field.selected_name!r} does not exist; "
                f"the fields are {format_names(field_names)}"
            )
    if len(matches) > 1:
        raise GeodataFileError(
            f"fields {format_names(matches)} are ambiguous; rename or remove all but one"
        )
    return matches[0] if matches else None


def format_names(names: Sequence[str]) -> str:
    return ", ".join(repr(name) for name in names if name) or "(none)"
