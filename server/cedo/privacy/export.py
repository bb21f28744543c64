"""A copy of everything that the server holds about one user."""

from datetime import timedelta
from typing import Any

import sqlalchemy as sa

from cedo.abuse.models import AbuseFlag
from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.rate_limits import RateLimit
from cedo.coupons.models import Redemption
from cedo.coupons.redemptions import LOAD_COUPON_AND_BUSINESS
from cedo.credits.models import CreditEntry
from cedo.parking.models import Car, Stay
from cedo.payments.models import Card, PaymentSession
from cedo.privacy.schemas import AccountExport
from cedo.push.models import PushToken
from cedo.spaces.models import EnRouteSeeker, SharedSpace
from cedo.users.models import SessionToken, User

EXPORT_LIMIT = RateLimit("exports per user", 10, timedelta(hours=1))

USER_ID = sa.bindparam("user_id", type_=sa.Uuid)
# The staff console owns this table's model, and is a higher layer.
AUDIT_ENTRIES = sa.table(
    "audit_entries", *map(sa.column, ["user_id", "action", "changes", "created_at"])
)


def _select_rows(
    model: type[Any], owner_id: sa.SQLColumnExpression[Any], order: sa.SQLColumnExpression[Any]
) -> sa.Select[Any]:
    return sa.select(model).where(owner_id == USER_ID).order_by(order)


QUERIES_BY_SECTION = {
    "cars": _select_rows(Car, Car.user_id, Car.created_at),
    "stays": _select_rows(Stay, Stay.user_id, Stay.start_at),
    "shared_spaces": _select_rows(SharedSpace, SharedSpace.sharer_id, SharedSpace.free_at),
    "taken_spaces": _select_rows(SharedSpace, SharedSpace.taken_by, SharedSpace.taken_at),
    "reported_spaces": _select_rows(SharedSpace, SharedSpace.reported_by, SharedSpace.id),
    "en_route_spaces": _select_rows(EnRouteSeeker, EnRouteSeeker.user_id, EnRouteSeeker.expires_at),
    "credit_entries": _select_rows(CreditEntry, CreditEntry.user_id, CreditEntry.created_at),
    "redemptions": _select_rows(Redemption, Redemption.user_id, Redemption.issued_at).options(
        LOAD_COUPON_AND_BUSINESS
    ),
    "cards": _select_rows(Card, Card.user_id, Card.last_used_at),
    "payment_sessions": _select_rows(
        PaymentSession, PaymentSession.user_id, PaymentSession.started_at
    ),
    "sessions": _select_rows(SessionToken, SessionToken.user_id, SessionToken.expires_at),
    "push_tokens": _select_rows(PushToken, PushToken.user_id, PushToken.token),
    "abuse_flags": _select_rows(AbuseFlag, AbuseFlag.user_id, AbuseFlag.created_at),
}
STAFF_ACTIONS_QUERY = (
    sa.select(AUDIT_ENTRIES)
    .where(AUDIT_ENTRIES.c.user_id == USER_ID)
    .order_by(AUDIT_ENTRIES.c.created_at)
)


def export_account(user: User) -> AccountExport:
    EXPORT_LIMIT.consume_hit(str(user.id))
    parameters = {"user_id": user.id}
    sections = {
        section: db.session.scalars(query, parameters).all()
        for section, query in QUERIES_BY_SECTION.items()
    }
    staff_actions = db.session.execute(STAFF_ACTIONS_QUERY, parameters).all()
    return AccountExport.model_validate(
        {"exported_at": get_now(), "account": user, "staff_actions": staff_actions, **sections}
    )
