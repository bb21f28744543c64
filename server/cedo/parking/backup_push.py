"""The push that backs up the phone's first local reminder."""

import logging
from datetime import timedelta

import sqlalchemy as sa

from cedo.core.clock import LOCAL_TIME_ZONE, get_now
from cedo.core.database import db
from cedo.core.locales import LocalizedText
from cedo.core.tasks import BATCH_SIZE, PeriodicTask
from cedo.parking.models import Stay
from cedo.push.sender import get_push_sender
from cedo.users.models import User

# A push passes through other companies' servers, so it names no plate or address.
TITLE = LocalizedText(en="Your stay ends at {time}", it="La tua sosta scade alle {time}")
BODY = LocalizedText(
    en="Extend it, or head back to your car.", it="Prolungala oppure torna alla tua auto."
)

logger = logging.getLogger(__name__)


def schedule_backup_push(stay: Stay, user: User) -> None:
    """Schedule the push at the lead time, or halfway through a stay that is no longer than it."""
    lead_time = timedelta(minutes=user.reminder_lead_min)
    duration = stay.planned_end_at - stay.start_at
    push_at = stay.planned_end_at - (lead_time if lead_time < duration else duration / 2)
    stay.backup_push_at = push_at if push_at > get_now() else None


def reschedule_backup_pushes(user: User) -> None:
    """Follow a change of lead time. A push that was sent is not repeated."""
    query = sa.select(Stay).where(Stay.user_id == user.id, Stay.backup_push_at > get_now())
    for stay in db.session.scalars(query).all():
        schedule_backup_push(stay, user)


def send_due_backup_pushes() -> int:
    rows = db.session.execute(
        sa.select(Stay.id, Stay.user_id, Stay.planned_end_at, Stay.backup_push_at, User.locale)
        .join(User)
        .where(Stay.backup_push_at <= get_now())
        .order_by(Stay.backup_push_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    db.session.execute(
        sa.update(Stay).where(Stay.id.in_([row.id for row in rows])).values(backup_push_at=None)
    )
    # Committing first sends each push at most once, and holds no lock while the sender runs.
    db.session.commit()

    for row in rows:
        end_time = row.planned_end_at.astimezone(LOCAL_TIME_ZONE).strftime("%H:%M")
        title = TITLE.translate(row.locale, time=end_time)
        try:
            get_push_sender().send(
                row.user_id, title, BODY.translate(row.locale), row.backup_push_at
            )
        except Exception:
            logger.exception("PushSender.send failed")
    return len(rows)


PERIODIC_TASKS = [PeriodicTask(send_due_backup_pushes)]
