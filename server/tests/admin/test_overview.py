import sqlalchemy as sa

from cedo.admin.totals import Metric, get_daily_counts, list_days
from cedo.core.database import db
from cedo.parking.models import Stay
from tests.support.console import read_text
from tests.support.console_rows import add_console_rows
from tests.support.coupons import add_coupon, redeem_coupon


def test_each_metric_is_counted(driver, seeker):
    seeker.take_space(driver.share_free_space())
    driver.park_car(shared=False)
    redeem_coupon(seeker, add_coupon())

    assert get_daily_counts(list_days(1)) == {
        "stays": [2],
        "spaces_shared": [1],
        "spaces_taken": [1],
        "credits_earned": [3],
        "credits_spent": [5],
        "redemptions": [1],
    }


def test_day_ends_at_midnight_in_rome(driver, clock):
    clock.advance(hours=13, minutes=59)
    driver.park_car()
    clock.advance(minutes=1)
    driver.park_car()
    driver.park_car()

    assert get_daily_counts(list_days(3))[Metric.STAYS] == [0, 1, 2]


def test_finished_day_outlives_its_rows(driver, clock, run_tasks):
    driver.park_car()
    clock.advance(days=2)
    run_tasks()

    db.session.execute(sa.delete(Stay))

    assert get_daily_counts(list_days(3))[Metric.STAYS] == [1, 0, 0]


def test_stay_that_syncs_a_day_late_is_counted(driver, clock, run_tasks):
    start_at, planned_end_at = clock.format_time(), clock.format_time(hours=1)
    clock.advance(days=1)
    run_tasks()

    driver.park_car(startAt=start_at, plannedEndAt=planned_end_at)

    assert get_daily_counts(list_days(2))[Metric.STAYS] == [1, 0]


def test_today_is_counted_live_after_the_clock_moves_back(driver, clock, run_tasks):
    clock.advance(days=3)
    run_tasks()
    clock.advance(days=-3)

    driver.park_car()

    assert get_daily_counts(list_days(2))[Metric.STAYS] == [0, 1]


def test_overview_counts_what_awaits_action(staff):
    add_console_rows(3)

    text = read_text(staff.get("/admin/"))

    assert "3 Coupon requests 3 Open abuse flags 3 Failed payments" in text
