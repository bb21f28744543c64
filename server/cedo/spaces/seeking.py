"""What a seeker does with another driver's space."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.geometry import Position, calculate_distance_meters
from cedo.core.rate_limits import RateLimit
from cedo.credits.models import CreditReason
from cedo.credits.service import TAKEN_BONUS_CREDITS, add_credit_entry
from cedo.spaces import errors
from cedo.spaces.lifecycle import change_space, close_space, mark_free
from cedo.spaces.models import EnRouteSeeker, SharedSpace, SpaceState
from cedo.spaces.sockets import publish_spaces_updated
from cedo.users.authentication import require_user
from cedo.users.models import User
from cedo.users.service import lock_users

EN_ROUTE_DURATION = timedelta(minutes=10)
TAKE_OR_REPORT_LIMIT = RateLimit("takes and reports per user", 10, timedelta(hours=1))


def take_space(space_id: UUID, seeker_id: UUID, seeker_position: Position | None) -> None:
    space, sharer = _lock_other_users_space(space_id, seeker_id)
    if space.taken_by == seeker_id:
        return
    _require_available(space)
    TAKE_OR_REPORT_LIMIT.consume_hit(str(seeker_id))

    stop_driving(seeker_id)
    with change_space(space, sharer) as now:
        if space.state is SpaceState.UPCOMING:
            mark_free(space, sharer)
        close_space(space, SpaceState.TAKEN)
        space.taken_by = seeker_id
        space.taken_at = now
        if seeker_position is not None:
            distance_meters = calculate_distance_meters(seeker_position, space.position)
            space.taker_distance_meters = round(distance_meters)
        if space.share_credit_awarded:
            add_credit_entry(sharer, TAKEN_BONUS_CREDITS, CreditReason.TAKEN_BONUS, space.id)


def report_occupied(space_id: UUID, seeker_id: UUID) -> None:
    """Mark a free space as reported. The report of a second user lapses it."""
    space, sharer = _lock_other_users_space(space_id, seeker_id)
    if space.reported_by == seeker_id:
        return
    _require_available(space)
    if space.free_at > get_now():
        raise errors.SpaceNotFreeError(f"space_id {space_id} is upcoming")
    TAKE_OR_REPORT_LIMIT.consume_hit(str(seeker_id))

    stop_driving(seeker_id, space_id)
    with change_space(space, sharer):
        if space.reported_occupied:
            close_space(space, SpaceState.LAPSED)
        space.reported_occupied = True
        space.reported_by = seeker_id


def start_driving(space_id: UUID, seeker_id: UUID) -> None:
    """Count the seeker as on the way to this space, and to no other."""
    space, _ = _lock_other_users_space(space_id, seeker_id)
    _require_available(space)

    now = get_now()
    stop_driving(seeker_id)
    expires_at = now + EN_ROUTE_DURATION
    db.session.add(EnRouteSeeker(user_id=seeker_id, space_id=space_id, expires_at=expires_at))
    space.en_route_until = expires_at
    publish_spaces_updated([space], now)


def stop_driving(seeker_id: UUID, space_id: UUID | None = None) -> None:
    """Stop counting the seeker for `space_id`, or for any space if it is None."""
    condition = EnRouteSeeker.user_id == seeker_id
    if space_id is not None:
        condition &= EnRouteSeeker.space_id == space_id
    remove_en_route_seekers(condition)


def remove_en_route_seekers(condition: sa.ColumnElement[bool]) -> int:
    """Delete the matching rows, publish their spaces' new counts, and return the row count."""
    space_ids = db.session.scalars(
        sa.delete(EnRouteSeeker).where(condition).returning(EnRouteSeeker.space_id)
    ).all()
    if space_ids:
        spaces = db.session.scalars(sa.select(SharedSpace).where(SharedSpace.id.in_(space_ids)))
        publish_spaces_updated(spaces.all(), get_now())
    return len(space_ids)


def _lock_other_users_space(space_id: UUID, seeker_id: UUID) -> tuple[SharedSpace, User]:
    sharer_id = db.session.scalar(
        sa.select(SharedSpace.sharer_id).where(SharedSpace.id == space_id)
    )
    if sharer_id is None:
        raise errors.SpaceNotFoundError(f"space_id {space_id} is not visible")
    if sharer_id == seeker_id:
        raise errors.OwnSpaceError(f"space_id {space_id} belongs to the caller")

    users = lock_users(sharer_id, seeker_id)
    require_user(users.get(seeker_id))
    space = db.session.get(SharedSpace, space_id)
    if space is None:
        raise errors.SpaceNotFoundError(f"space_id {space_id} is not visible")
    return space, users[sharer_id]


def _require_available(space: SharedSpace) -> None:
    if space.state is SpaceState.TAKEN:
        raise errors.SpaceTakenError(f"space_id {space.id} was taken by another user")
    if not space.is_visible(get_now()):
        raise errors.SpaceNotFoundError(f"space_id {space.id} is not visible")
