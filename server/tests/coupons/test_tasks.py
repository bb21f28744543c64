from datetime import date
from uuid import uuid4

import pytest

from cedo.coupons.businesses import activate_business, deactivate_business
from cedo.coupons.counter import CodeStatus, use_code
from cedo.coupons.coupon_requests import decline_request
from cedo.coupons.models import CouponRequest, Redemption
from tests.support.clients import read_events
from tests.support.coupons import add_coupon, add_coupon_request, redeem_coupon
from tests.support.database import count_rows


@pytest.fixture
def coupon(app):
    return add_coupon(valid_until=date(2027, 3, 1))


@pytest.fixture
def code(driver, coupon):
    return redeem_coupon(driver, coupon)["code"]


@pytest.fixture
def coupon_request(app):
    return add_coupon_request()


@pytest.mark.usefixtures("code")
def test_deactivation_refunds_the_cost_paid_once(driver, coupon, run_tasks):
    coupon.credit_cost = 9

    for _ in range(2):
        deactivate_business(coupon.business)
        run_tasks()

    assert driver.list_credits() == [("admin", 5), ("redeem", -5), ("refund", 5)]


@pytest.mark.usefixtures("code")
def test_refund_is_sent_live(driver, coupon, run_tasks):
    socket = driver.connect_socket()

    deactivate_business(coupon.business)
    run_tasks()

    assert [event["state"] for event in read_events(socket, "redemption_updated")] == ["refunded"]


def test_used_code_is_not_refunded(coupon, code):
    use_code(coupon.business, code, uuid4())

    assert deactivate_business(coupon.business) == 0


@pytest.mark.usefixtures("code")
def test_expired_code_is_not_refunded(coupon, clock):
    clock.advance(days=1)

    assert deactivate_business(coupon.business) == 0


@pytest.mark.usefixtures("code")
def test_code_of_another_business_is_not_refunded():
    assert deactivate_business(add_coupon().business) == 0


def test_refunded_code_stays_cancelled_after_reactivation(coupon, code):
    deactivate_business(coupon.business)
    activate_business(coupon.business)

    assert use_code(coupon.business, code, uuid4()).status is CodeStatus.CANCELLED


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize(("days", "expected_count"), [(90, 1), (91, 0)])
def test_redemption_is_kept_90_days_after_expiry(clock, run_tasks, days, expected_count):
    clock.advance(days=days)

    run_tasks()

    assert count_rows(Redemption) == expected_count


@pytest.mark.parametrize(("days", "expected_count"), [(90, 1), (91, 0)])
def test_request_is_kept_90_days_after_its_decision(
    coupon_request, clock, run_tasks, days, expected_count
):
    decline_request(coupon_request)
    clock.advance(days=days)

    run_tasks()

    assert count_rows(CouponRequest) == expected_count


@pytest.mark.usefixtures("coupon_request")
def test_pending_request_is_kept(clock, run_tasks):
    clock.advance(days=200)

    run_tasks()

    assert count_rows(CouponRequest) == 1
