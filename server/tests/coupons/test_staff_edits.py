import pytest

from cedo.coupons.businesses import BusinessFields, update_business
from cedo.coupons.coupons import CouponFields, update_coupon
from cedo.coupons.errors import EditConflictError, StockChangedError
from tests.support.coupons import (
    BUSINESS_FIELDS,
    COUPON_FIELDS,
    add_business,
    add_coupon,
    redeem_coupon,
)


@pytest.fixture
def coupon(app):
    return add_coupon(stock=10)


def edit_coupon(coupon, **fields):
    """Submit a form that was opened on version 1, with a stock of 10."""
    edited_fields = CouponFields(**{**COUPON_FIELDS, "stock": 10, **fields})
    update_coupon(coupon, edited_fields, edited_version=1, displayed_stock=10)


def test_second_edit_of_one_business_version_is_refused(app):
    business = add_business()
    update_business(business, BusinessFields(**{**BUSINESS_FIELDS, "name": "First"}), 1)

    with pytest.raises(EditConflictError):
        update_business(business, BusinessFields(**BUSINESS_FIELDS), 1)
    assert business.name == "First"


def test_second_edit_of_one_coupon_version_is_refused(coupon):
    edit_coupon(coupon, title="First")

    with pytest.raises(EditConflictError):
        edit_coupon(coupon, title="Second")


def test_stock_can_be_edited(coupon):
    edit_coupon(coupon, stock=None)

    assert coupon.stock is None


def test_edit_of_other_fields_keeps_the_current_stock(driver, coupon):
    redeem_coupon(driver, coupon)

    edit_coupon(coupon, title="Wheel wash")

    assert (coupon.title, coupon.stock) == ("Wheel wash", 9)


def test_edit_of_an_outdated_stock_is_refused(driver, coupon):
    redeem_coupon(driver, coupon)

    with pytest.raises(StockChangedError):
        edit_coupon(coupon, stock=20)
