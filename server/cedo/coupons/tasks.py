from datetime import timedelta

import sqlalchemy as sa

from cedo.core.batches import delete_batch
from cedo.core.clock import get_now, get_today
from cedo.core.database import db
from cedo.core.tasks import BATCH_SIZE, PeriodicTask
from cedo.coupons.models import Coupon, CouponRequest, Redemption
from cedo.coupons.redemptions import LOAD_COUPON_AND_BUSINESS, publish_redemption_updated
from cedo.credits.models import CreditReason
from cedo.credits.service import add_credit_entry
from cedo.users.models import User

REDEMPTION_RETENTION_AFTER_EXPIRY = timedelta(days=90)
REQUEST_RETENTION_AFTER_DECISION = timedelta(days=90)
CLEANUP_INTERVAL = timedelta(hours=1)


def refund_cancelled_redemptions() -> int:
    rows = db.session.execute(
        sa.select(Redemption, User)
        .join(User)
        .options(LOAD_COUPON_AND_BUSINESS)
        .where(Redemption.refund_due)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True, of=[Redemption, User])
        .execution_options(populate_existing=True)
    ).all()
    for redemption, user in rows:
        add_credit_entry(
            user, redemption.credit_cost, CreditReason.REFUND, redemption.id, redemption.title
        )
        redemption.refund_due = False
        publish_redemption_updated(redemption)
    return len(rows)


def delete_old_redemptions() -> int:
    is_old = Coupon.valid_until < get_today() - REDEMPTION_RETENTION_AFTER_EXPIRY
    return len(delete_batch(Redemption.id, Redemption.coupon.has(is_old) & ~Redemption.refund_due))


def delete_old_coupon_requests() -> int:
    is_old = CouponRequest.decided_at < get_now() - REQUEST_RETENTION_AFTER_DECISION
    return len(delete_batch(CouponRequest.id, is_old))


PERIODIC_TASKS = [
    PeriodicTask(refund_cancelled_redemptions),
    PeriodicTask(delete_old_redemptions, CLEANUP_INTERVAL),
    PeriodicTask(delete_old_coupon_requests, CLEANUP_INTERVAL),
]
