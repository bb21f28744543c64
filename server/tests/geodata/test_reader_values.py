import pytest

from cedo.geodata.reader import GeodataFileError
from cedo.geodata.reader.values import parse_count


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        ("116", 116),
        ("116.0", 116),
        ("116,00", 116),
        ("116.000", 116),
        ("1.200", 1200),
        ("1,200", 1200),
        ("1 200", 1200),
        ("1.200,00", 1200),
        ("1,200.00", 1200),
    ],
)
def test_parse_count_accepts_unambiguous_forms(text, expected_count):
    assert parse_count(text, "capacity", maximum=20_000) == expected_count


def test_parse_count_refuses_ambiguous_separator():
    with pytest.raises(GeodataFileError, match="is ambiguous: write 2 or 2000"):
        parse_count("2.000", "capacity", maximum=20_000)


@pytest.mark.parametrize("text", ["-1", "12.5", "20001", "120 posti", "1e999"])
def test_parse_count_refuses_invalid_value(text):
    with pytest.raises(GeodataFileError, match="capacity must be"):
        parse_count(text, "capacity", maximum=20_000)
