"""A business's private counter link, and the checking of codes behind it."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import get_now
from cedo.core.codes import normalize_code
from cedo.core.database import db
from cedo.core.rate_limits import RateLimit
from cedo.core.settings import get_settings
from cedo.coupons.coupons import lock_coupon
from cedo.coupons.errors import CounterLinkInvalidError
from cedo.coupons.models import Business, Redemption, RedemptionState
from cedo.coupons.redemptions import publish_redemption_updated
from cedo.users.tokens import hash_token

COUNTER_TOKEN_BYTES = 24
WRONG_CODE_LIMIT = RateLimit("wrong codes per business", 10, timedelta(minutes=10))


class CodeStatus(StrEnum):
    VALID = "valid"
    ACCEPTED = "accepted"
    USED = "used"
    EXPIRED = "expired"
    CANCELLED = "cancelled"
    OTHER_BUSINESS = "other_business"
    UNKNOWN = "unknown"


STATUS_BY_STATE = {
    RedemptionState.ISSUED: CodeStatus.VALID,
    RedemptionState.USED: CodeStatus.USED,
    RedemptionState.EXPIRED: CodeStatus.EXPIRED,
    RedemptionState.REFUNDED: CodeStatus.CANCELLED,
}


@dataclass(frozen=True)
class CodeCheck:
    status: CodeStatus
    # None unless the code belongs to the business.
    redemption: Redemption | None = None


def issue_counter_link(business: Business) -> str:
    """Return the URL of a new link, which replaces the previous one. Only its hash is stored."""
    token = secrets.token_urlsafe(COUNTER_TOKEN_BYTES)
    assign_counter_token(business, token)
    return f"{get_settings().public_url.rstrip('/')}/counter/{token}"


def assign_counter_token(business: Business, token: str) -> None:
    business.counter_token_hash = hash_token(token)
    business.counter_link_issued_at = get_now()


def revoke_counter_link(business: Business) -> None:
    business.counter_token_hash = None
    business.counter_link_issued_at = None


def authenticate_counter(token: str) -> Business:
    """Return the token's business, locked against deactivation until the transaction ends."""
    business = db.session.scalar(
        sa.select(Business)
        .where(Business.counter_token_hash == hash_token(token), Business.active)
        .with_for_update(read=True)
    )
    if business is None:
        raise CounterLinkInvalidError("token belongs to no active business")
    return business


def check_code(business: Business, typed_code: str) -> CodeCheck:
    """Look a code up. A code that is not the business's counts as a guess."""
    # This check also serializes the business's lookups, so that a code is accepted once.
    WRONG_CODE_LIMIT.check_subject(str(business.id))
    redemption = db.session.scalar(
        sa.select(Redemption).where(Redemption.code == normalize_code(typed_code))
    )
    if redemption is None or redemption.coupon.business_id != business.id:
        WRONG_CODE_LIMIT.record_hit(str(business.id))
        return CodeCheck(CodeStatus.OTHER_BUSINESS if redemption else CodeStatus.UNKNOWN)
    return CodeCheck(STATUS_BY_STATE[redemption.state], redemption)


def use_code(business: Business, typed_code: str, use_id: UUID) -> CodeCheck:
    """Mark a valid code as used. The status is ACCEPTED only for the `use_id` that did so."""
    check = check_code(business, typed_code)
    redemption = check.redemption
    if redemption is None:
        return check

    if check.status is CodeStatus.VALID:
        lock_coupon(redemption.coupon_id).used_count += 1
        redemption.used_at = get_now()
        redemption.use_id = use_id
        publish_redemption_updated(redemption)
    return CodeCheck(CodeStatus.ACCEPTED, redemption) if redemption.use_id == use_id else check
