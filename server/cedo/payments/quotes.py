"""The cost of paying in a zone from now on."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.payments.models import PaymentSession, PaymentZone
from cedo.payments.tariffs import calculate_cost, find_max_stay_end


@dataclass(frozen=True)
class Quote:
    start_at: datetime
    paid_until: datetime
    max_paid_until: datetime | None
    amount_cents: int


def build_quote(user_id: UUID, zone: PaymentZone, end_at: datetime, stay_id: UUID | None) -> Quote:
    now = get_now()
    # The maximum runs from the stay's first session, so that restarting does not reset it.
    first_started_at = db.session.scalar(
        sa.select(sa.func.min(PaymentSession.started_at)).filter_by(
            user_id=user_id, stay_id=stay_id, zone_id=zone.id
        )
    )
    max_paid_until = find_max_stay_end(zone.tariff, first_started_at or now)
    paid_until = max(now, min(end_at, max_paid_until or end_at))
    return Quote(now, paid_until, max_paid_until, calculate_cost(zone.tariff, now, paid_until))
