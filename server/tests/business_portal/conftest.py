import pytest

from cedo.core.database import db
from cedo.coupons.counter import issue_counter_link
from tests.support.coupons import add_coupon, redeem_coupon


@pytest.fixture
def coupon(app):
    return add_coupon()


@pytest.fixture
def code(driver, coupon):
    return redeem_coupon(driver, coupon)["code"]


@pytest.fixture
def counter_path(coupon, settings):
    url = issue_counter_link(coupon.business)
    db.session.commit()
    return url.removeprefix(settings.public_url)
