"""The staff test login, and a request and a flag for it to handle."""

from datetime import timedelta
from uuid import uuid4

from cedo.abuse.models import AbuseFlag, FlagKind, FlagState
from cedo.admin.staff import add_staff_member
from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.locales import Locale
from cedo.coupons.coupon_requests import CouponRequestFields, submit_request
from cedo.coupons.models import BusinessCategory
from cedo.credits.models import CreditReason
from cedo.credits.service import add_credit_entry
from cedo.users.service import create_user

STAFF_EMAIL = "staff@example.com"
SHORT_STAY_COUNT = 12

DEMO_REQUEST = CouponRequestFields(
    business_name="Panetteria Demo",
    category=BusinessCategory.RESTAURANT,
    address="Via Plinio 20, Milano",
    contact_name="Titolare Demo",
    contact_email="panetteria-demo@example.com",
    contact_phone="",
    offer_title="A slice of focaccia",
    offer_terms="Monday to Friday, after 15:00.",
    locale=Locale.EN,
)


def seed_staff() -> None:
    add_staff_member(STAFF_EMAIL)
    submit_request(DEMO_REQUEST, ip_address="demo")
    _seed_flag()


def _seed_flag() -> None:
    user = create_user("flagged@example.com", Locale.EN)
    add_credit_entry(user, SHORT_STAY_COUNT, CreditReason.ADMIN, description="Demo credits")
    now = get_now()
    db.session.add(
        AbuseFlag(
            id=uuid4(),
            user_id=user.id,
            kind=FlagKind.SHORT_STAYS,
            state=FlagState.OPEN,
            suspicious_count=SHORT_STAY_COUNT,
            examined_count=SHORT_STAY_COUNT + 2,
            event_times=[now - timedelta(hours=7 * index) for index in range(SHORT_STAY_COUNT)],
            created_at=now,
        )
    )
