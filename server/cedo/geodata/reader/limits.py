"""Limits on the size and the nesting of an input file."""

import re

from cedo.geodata.reader.types import GeodataFileError

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_FEATURE_COUNT = 50_000
MAX_FIELD_COUNT = 500
MAX_NAME_LENGTH = 200
MAX_NESTING_DEPTH = 32

# String literals are matched whole, so that brackets inside them are not counted.
STRING_OR_BRACKET = re.compile(r'"(?:[^"\\]++|\\.)*+"?|([\[{(])|([\]})])', re.DOTALL)


def check_file_size(content: bytes) -> None:
    if len(content) > MAX_FILE_BYTES:
        raise GeodataFileError(f"the file exceeds the size limit of {MAX_FILE_BYTES} bytes")


def check_feature_count(feature_count: int) -> None:
    if feature_count > MAX_FEATURE_COUNT:
        raise GeodataFileError(f"the file exceeds the limit of {MAX_FEATURE_COUNT} features")


def check_field_count(field_count: int) -> None:
    if field_count > MAX_FIELD_COUNT:
        raise GeodataFileError(f"the file exceeds the limit of {MAX_FIELD_COUNT} fields")


def check_nesting_depth(text: str) -> None:
    """Refuse deeply nested JSON or WKT before it reaches a recursive parser."""
    depth = 0
    for token in STRING_OR_BRACKET.finditer(text):
        if token[1]:
            depth += 1
        elif token[2]:
            depth -= 1
        if depth > MAX_NESTING_DEPTH:
            raise GeodataFileError(f"nesting exceeds the limit of {MAX_NESTING_DEPTH} levels")
