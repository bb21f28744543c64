"""Businesses' requests for coupons."""

from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.errors import NotFoundError
from cedo.core.locales import Locale
from cedo.core.rate_limits import RateLimit
from cedo.coupons.errors import RequestAlreadyDecidedError
from cedo.coupons.models import Business, BusinessCategory, CouponRequest, CouponRequestState

REQUEST_LIMIT_PER_IP = RateLimit("coupon requests per IP", 5, timedelta(hours=1))
REQUEST_LIMIT_PER_EMAIL = RateLimit("coupon requests per address", 5, timedelta(days=1))


@dataclass(frozen=True, kw_only=True)
class CouponRequestFields:
    business_name: str
    category: BusinessCategory
    address: str
    contact_name: str
    contact_email: str
    contact_phone: str
    offer_title: str
    offer_terms: str
    locale: Locale


def submit_request(fields: CouponRequestFields, ip_address: str) -> None:
    """Keep the request for staff, unless an identical one is pending."""
    # These checks also serialize a double submission.
    REQUEST_LIMIT_PER_IP.consume_hit(ip_address)
    REQUEST_LIMIT_PER_EMAIL.consume_hit(fields.contact_email)

    values = {**asdict(fields), "state": CouponRequestState.PENDING}
    if db.session.scalar(sa.select(CouponRequest.id).filter_by(**values)) is None:
        db.session.add(CouponRequest(**values, created_at=get_now()))


def lock_pending_request(request_id: UUID) -> CouponRequest:
    """Lock and reload a request that awaits a decision."""
    request = db.session.get(
        CouponRequest, request_id, with_for_update=True, populate_existing=True
    )
    if request is None:
        raise NotFoundError(f"request_id {request_id} does not exist")
    if request.state is not CouponRequestState.PENDING:
        raise RequestAlreadyDecidedError(f"request_id {request_id} is {request.state}")
    return request


def accept_request(request: CouponRequest, business: Business) -> None:
    request.state = CouponRequestState.ACCEPTED
    request.business_id = business.id
    request.decided_at = get_now()


def decline_request(request: CouponRequest) -> None:
    request.state = CouponRequestState.DECLINED
    request.decided_at = get_now()
