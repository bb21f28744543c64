"""Periodic detection. Its cost follows the number of new credit entries, not the stored history."""

from datetime import timedelta

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from cedo.abuse.detectors import DETECTORS
from cedo.abuse.flags import update_flags
from cedo.abuse.models import IS_DELETED_INVITEE_ENTRY, FlagKind, LedgerCheckpoint
from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.tasks import BATCH_SIZE, PeriodicTask
from cedo.credits.models import CreditEntry, CreditReason
from cedo.spaces.models import SharedSpace

# An entry is committed some time after its created_at. The checkpoint must not pass it before.
COMMIT_MARGIN = timedelta(minutes=1)
FIRST_SCAN_WINDOW = timedelta(days=7)
CHECKPOINT_ID = 1


def scan_new_credit_entries() -> int:
    """Run every detector on the users, and takers, behind the next batch of credit entries."""
    checkpoint = _lock_checkpoint()
    is_new = CreditEntry.created_at > checkpoint.scanned_until
    entry_times = db.session.scalars(
        sa.select(CreditEntry.created_at)
        .where(is_new, CreditEntry.created_at <= get_now() - COMMIT_MARGIN)
        .order_by(CreditEntry.created_at)
        .limit(BATCH_SIZE)
    ).all()
    if not entry_times:
        return 0

    is_bonus = CreditEntry.reason == CreditReason.TAKEN_BONUS
    rows = db.session.execute(
        sa.select(CreditEntry.user_id, SharedSpace.taken_by)
        .outerjoin(SharedSpace, is_bonus & (SharedSpace.id == CreditEntry.ref_id))
        .where(is_new, CreditEntry.created_at <= entry_times[-1])
    )
    user_ids = {user_id for row in rows for user_id in row if user_id}
    for kind in DETECTORS:
        update_flags(kind, user_ids)
    checkpoint.scanned_until = entry_times[-1]
    return len(entry_times)


def scan_deleted_invitees() -> int:
    """Examine the inviters of deleted accounts, because a deletion adds no credit entry."""
    detector = DETECTORS[FlagKind.DELETED_INVITEES]
    inviter_ids = db.session.scalars(
        sa.select(CreditEntry.user_id)
        .where(IS_DELETED_INVITEE_ENTRY, CreditEntry.created_at > get_now() - detector.window)
        .group_by(CreditEntry.user_id)
        .having(sa.func.count() >= detector.min_count)
    )
    update_flags(FlagKind.DELETED_INVITEES, [user_id for user_id in inviter_ids if user_id])
    # One pass covers every inviter, so no batch is left.
    return 0


def _lock_checkpoint() -> LedgerCheckpoint:
    db.session.execute(
        insert(LedgerCheckpoint)
        .values(id=CHECKPOINT_ID, scanned_until=get_now() - FIRST_SCAN_WINDOW)
        .on_conflict_do_nothing()
    )
    return db.session.get_one(
        LedgerCheckpoint, CHECKPOINT_ID, with_for_update=True, populate_existing=True
    )


PERIODIC_TASKS = [
    PeriodicTask(scan_new_credit_entries, interval=timedelta(minutes=1)),
    PeriodicTask(scan_deleted_invitees, interval=timedelta(minutes=10)),
]
