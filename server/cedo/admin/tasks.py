from datetime import timedelta

import sqlalchemy as sa

from cedo.admin.models import PendingUpload, StaffSession
from cedo.admin.totals import store_finished_days
from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.tasks import PeriodicTask


def maintain_console_tables() -> int:
    """Store the overview's finished days, and delete expired sessions and uploads."""
    store_finished_days()
    for model in (StaffSession, PendingUpload):
        db.session.execute(sa.delete(model).where(model.expires_at <= get_now()))
    # One pass handles every due row, so no batch is left.
    return 0


PERIODIC_TASKS = [PeriodicTask(maintain_console_tables, interval=timedelta(minutes=10))]
