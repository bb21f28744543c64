import sqlalchemy as sa

from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.tasks import BATCH_SIZE, PeriodicTask
from cedo.spaces.lifecycle import apply_due_transitions
from cedo.spaces.models import EnRouteSeeker, SharedSpace, SpaceState
from cedo.spaces.seeking import remove_en_route_seekers
from cedo.spaces.sockets import publish_space_removed, publish_spaces_updated
from cedo.users.models import User


def advance_due_spaces() -> int:
    """Announce, credit or lapse each space whose next transition is due."""
    now = get_now()
    rows = db.session.execute(
        sa.select(SharedSpace, User)
        .join(User, User.id == SharedSpace.sharer_id)
        .where(SharedSpace.next_transition_at <= now)
        .order_by(SharedSpace.next_transition_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    for space, sharer in rows:
        apply_due_transitions(space, sharer, now)
        if space.state is SpaceState.LAPSED:
            publish_space_removed(space)
    publish_spaces_updated([space for space, _ in rows], now)
    return len(rows)


def expire_en_route_seekers() -> int:
    expired_user_ids = (
        sa.select(EnRouteSeeker.user_id)
        .where(EnRouteSeeker.expires_at <= get_now())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    return remove_en_route_seekers(EnRouteSeeker.user_id.in_(expired_user_ids))


PERIODIC_TASKS = [PeriodicTask(advance_due_spaces), PeriodicTask(expire_en_route_seekers)]
