"""State changes of a space that follow from its stay or from the time.

The caller of each function has locked the sharer.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID, uuid4

import sqlalchemy as sa

from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.geometry import Position
from cedo.credits.service import award_share_credit
from cedo.geodata.addresses import find_address
from cedo.spaces.models import (
    IS_LIVE,
    VISIBLE_AFTER_FREE,
    VISIBLE_BEFORE_FREE,
    SharedSpace,
    SpaceState,
)
from cedo.spaces.sockets import publish_space_removed, publish_spaces_updated
from cedo.users.models import User

POSITION_DECIMALS = 4


def create_space(sharer: User, stay_id: UUID, position: Position, free_at: datetime) -> SharedSpace:
    now = get_now()
    rounded_position = Position(*(round(degrees, POSITION_DECIMALS) for degrees in position))
    address = find_address(rounded_position)
    space = SharedSpace(
        id=uuid4(),
        stay_id=stay_id,
        sharer_id=sharer.id,
        lat=rounded_position.lat,
        lng=rounded_position.lng,
        street=address.street if address else None,
    )
    _set_free_at(space, sharer, free_at, now)
    db.session.add(space)
    publish_spaces_updated([space], now)
    return space


def postpone_space(space: SharedSpace, sharer: User, free_at: datetime) -> None:
    """Follow an extension of the stay."""
    with change_space(space, sharer) as now:
        if space.state is not SpaceState.TAKEN:
            _set_free_at(space, sharer, free_at, now)


def confirm_departure(space: SharedSpace, sharer: User, left_at: datetime) -> None:
    """Follow "I'm leaving"."""
    with change_space(space, sharer) as now:
        if space.state is not SpaceState.TAKEN:
            _set_free_at(space, sharer, left_at, now)
            space.departure_confirmed = True


def infer_departure(space: SharedSpace, sharer: User, left_by: datetime) -> None:
    """Follow a car that is parked again or deleted: it left at an unknown earlier time."""
    with change_space(space, sharer) as now:
        if space.state is SpaceState.UPCOMING:
            _set_free_at(space, sharer, left_by, now)


def withdraw_space(space: SharedSpace, sharer: User) -> None:
    """Follow the deletion of the stay, whose position the row holds too.

    A taken space stays until retention: it is also the taker's record, and evidence of abuse.
    """
    if space.state is SpaceState.TAKEN:
        return
    with change_space(space, sharer):
        close_space(space, SpaceState.LAPSED)
    db.session.delete(space)


def delete_spaces(condition: sa.ColumnElement[bool]) -> None:
    """Delete the matching rows, and remove the visible ones from seekers' maps."""
    now = get_now()
    for space in db.session.scalars(sa.select(SharedSpace).where(condition, IS_LIVE)):
        if space.is_visible(now):
            publish_space_removed(space)
    db.session.execute(sa.delete(SharedSpace).where(condition))


@contextmanager
def change_space(space: SharedSpace, sharer: User) -> Iterator[datetime]:
    """Bring `space` up to the yielded time, and publish the result of the block to seekers."""
    now = get_now()
    was_visible = space.is_visible(now)
    # The result of a write must not depend on whether the worker is late.
    apply_due_transitions(space, sharer, now)
    yield now
    if was_visible and not space.is_visible(now):
        publish_space_removed(space)
    publish_spaces_updated([space], now)


def apply_due_transitions(space: SharedSpace, sharer: User, now: datetime) -> None:
    """Run the side effects that are due at `now`, and schedule the next transition."""
    if space.state is SpaceState.UPCOMING and space.free_at <= now:
        mark_free(space, sharer)

    if space.state is SpaceState.UPCOMING:
        visible_at = space.free_at - VISIBLE_BEFORE_FREE
        space.next_transition_at = visible_at if now < visible_at else space.free_at
    elif space.state is SpaceState.FREE:
        space.next_transition_at = space.free_at + VISIBLE_AFTER_FREE
        if space.next_transition_at <= now:
            close_space(space, SpaceState.LAPSED)


def mark_free(space: SharedSpace, sharer: User) -> None:
    space.state = SpaceState.FREE
    if not space.share_credit_awarded:
        space.share_credit_awarded = award_share_credit(sharer, space.id)


def close_space(space: SharedSpace, final_state: SpaceState) -> None:
    space.state = final_state
    space.next_transition_at = None


def _set_free_at(space: SharedSpace, sharer: User, free_at: datetime, now: datetime) -> None:
    space.free_at = free_at
    space.reported_by = None
    space.reported_occupied = False
    if free_at + VISIBLE_AFTER_FREE <= now:
        # The write arrived too late to help a seeker, so it earns no credit.
        close_space(space, SpaceState.LAPSED)
    else:
        space.state = SpaceState.UPCOMING
        apply_due_transitions(space, sharer, now)
