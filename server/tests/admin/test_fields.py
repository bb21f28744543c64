import pytest

from cedo.admin.forms.fields import parse_euros, parse_position
from cedo.admin.forms.tariffs import parse_patron_day


@pytest.mark.parametrize(
    "text",
    [
        "45.477, 9.2085",
        "45.477,9.2085",
        "45,477 9,2085",
        "45,477, 9,2085",
        "45,477;9,2085",
        "(45.477, 9.2085)",
        "45.477° N, 9.2085° E",
        "45°28'37.2\"N 9°12'30.6\"E",
        "geo:45.477,9.2085",
        "https://maps.example/@45.477,9.2085,17z",
        "https://maps.example/?ll=45.477%2C9.2085",
        "https://maps.example/place/Bar/@45.1,9.1,17z/data=!3d45.477!4d9.2085",
    ],
)
def test_pasted_position_is_parsed(text):
    assert parse_position(text) == (45.477, 9.2085)


@pytest.mark.parametrize("text", ["", "Milano", "45.477", "45, 9", "45.4, 9.2, 7.1", "nan, nan"])
def test_text_without_one_position_is_refused(text):
    assert parse_position(text) is None


@pytest.mark.parametrize(
    ("text", "cents"),
    [("1,50", 150), ("1.50", 150), ("1,5", 150), ("€ 2", 200), ("0,05 €", 5), ("1.15", 115)],
)
def test_amount_is_parsed_to_cents(text, cents):
    assert parse_euros(text) == cents


@pytest.mark.parametrize("text", ["1.500", "-1", "1e2", "uno", "1,50,0"])
def test_ambiguous_amount_is_refused(text):
    assert parse_euros(text) is None


@pytest.mark.parametrize(
    ("text", "expected"), [("7/12", "12-07"), ("29.02", "02-29"), ("31/4", None)]
)
def test_patron_day_is_read_with_the_day_first(text, expected):
    assert parse_patron_day(text) == expected
