import sqlalchemy as sa

from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.tasks import BATCH_SIZE, PeriodicTask
from cedo.payments.models import PaymentSession
from cedo.payments.operations import run_due_operations
from cedo.payments.sessions import stop_session
from cedo.users.models import User


def stop_due_sessions() -> int:
    """Fix the amount of each session that has reached `paid_until`."""
    sessions = db.session.scalars(
        sa.select(PaymentSession)
        .join(User)
        .where(PaymentSession.charge_state.is_(None), PaymentSession.paid_until <= get_now())
        .order_by(PaymentSession.paid_until)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    for session in sessions:
        stop_session(session)
    return len(sessions)


PERIODIC_TASKS = [PeriodicTask(stop_due_sessions), PeriodicTask(run_due_operations)]
