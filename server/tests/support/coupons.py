"""Rows and requests that tests of coupons share. Each function commits."""

from datetime import date
from uuid import uuid4

import sqlalchemy as sa

from cedo.core.database import db
from cedo.core.locales import Locale
from cedo.coupons.businesses import BusinessFields, create_business
from cedo.coupons.coupon_requests import CouponRequestFields, submit_request
from cedo.coupons.coupons import CouponFields, create_coupon
from cedo.coupons.models import BusinessCategory, CouponRequest
from cedo.credits.models import CreditReason
from cedo.credits.service import add_credit_entry
from cedo.users.service import lock_users
from tests.support.clients import MILANO, read_json

BUSINESS_FIELDS = {
    "name": "Lavaggio Demo",
    "category": BusinessCategory.CAR_WASH,
    "address": "Viale Tunisia 18, Milano",
    "contact_email": "lavaggio@example.com",
    "locale": Locale.IT,
    **MILANO,
}
COUPON_FIELDS = {
    "title": "Exterior car wash",
    "terms": "One wash per coupon.",
    "credit_cost": 5,
    "valid_until": date(2027, 3, 31),
    "stock": None,
}


def add_business(**fields):
    business = create_business(BusinessFields(**{**BUSINESS_FIELDS, **fields}))
    db.session.commit()
    return business


def add_coupon(business=None, **fields):
    coupon = create_coupon(business or add_business(), CouponFields(**{**COUPON_FIELDS, **fields}))
    db.session.commit()
    return coupon


def add_coupon_request():
    fields = CouponRequestFields(
        business_name="Bar Demo",
        category=BusinessCategory.RESTAURANT,
        address="Via Demo 1, Milano",
        contact_name="Demo",
        contact_email="bar@example.com",
        contact_phone="",
        offer_title="Caffè",
        offer_terms="",
        locale=Locale.IT,
    )
    submit_request(fields, "127.0.0.1")
    db.session.commit()
    return db.session.scalars(sa.select(CouponRequest)).one()


def grant_credits(driver, amount):
    add_credit_entry(lock_users(driver.id)[driver.id], amount, CreditReason.ADMIN)
    db.session.commit()


def post_redemption(driver, coupon_id, **fields):
    body = {"id": str(uuid4()), "couponId": str(coupon_id), **fields}
    return driver.post("/redemptions", json=body)


def redeem_coupon(driver, coupon):
    """Give the driver the coupon's cost, and redeem it."""
    grant_credits(driver, coupon.credit_cost)
    return read_json(post_redemption(driver, coupon.id))
