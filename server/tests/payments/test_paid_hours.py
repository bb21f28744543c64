import pytest

from cedo.payments.paid_hours import (
    TimeRange,
    list_daily_ranges,
    normalize_paid_hours,
    parse_paid_hours,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  ", ""),
        ("lun–sab 8.30 – 19", "Mon-Sat 08:30-19:00"),
        ("MON-FRI 9-13,16-20; sat 9-13;", "Mon-Fri 09:00-13:00, 16:00-20:00; Sat 09:00-13:00"),
        ("Sun 20:00-00:00", "Sun 20:00-24:00"),
    ],
)
def test_typed_hours_are_normalized(text, expected):
    assert normalize_paid_hours(text) == expected


@pytest.mark.parametrize(
    "text", ["8-19", "Mon", "Foo 8-19", "Mon 8", "Mon 8-8", "Mon 8-25", "Mon 8:75-9", "x" * 301]
)
def test_malformed_hours_are_refused(text):
    with pytest.raises(ValueError, match="got"):
        parse_paid_hours(text)


def test_an_overnight_range_continues_on_the_next_day():
    assert list_daily_ranges(parse_paid_hours("Sun 20:00-02:00"), 0) == [TimeRange(0, 120)]


def test_overlapping_ranges_are_counted_once():
    paid_hours = parse_paid_hours("Mon-Fri 8-13; Mon 12-14")

    assert list_daily_ranges(paid_hours, 0) == [TimeRange(480, 840)]
