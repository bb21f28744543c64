"""Stays. The caller of each write has locked the user."""

from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.errors import IdConflictError
from cedo.core.pagination import Page, fetch_page
from cedo.geodata.addresses import find_address
from cedo.parking import errors
from cedo.parking.backup_push import schedule_backup_push
from cedo.parking.cars import get_car
from cedo.parking.models import Stay
from cedo.parking.schemas import CreateStayRequest
from cedo.payments.sessions import stop_session
from cedo.spaces import lifecycle
from cedo.users.models import User
from cedo.users.service import publish_account_changed

MIN_STAY_MINUTES = 5
MAX_STAY_MINUTES = 24 * 60


def list_stays(
    user_id: UUID, state: Literal["open", "ended"] | None, cursor: str | None
) -> Page[Stay]:
    query = sa.select(Stay).where(Stay.user_id == user_id, Stay.deleted_at.is_(None))
    if state == "open":
        query = query.where(Stay.ended_at.is_(None))
    elif state == "ended":
        query = query.where(Stay.ended_at.is_not(None))
    return fetch_page(query, Stay.start_at, Stay.id, cursor)


def get_stay(user_id: UUID, stay_id: UUID, *, include_deleted: bool = False) -> Stay:
    stay = db.session.get(Stay, stay_id)
    if stay is None or stay.user_id != user_id:
        raise errors.StayNotFoundError(f"stay_id {stay_id} is not a stay of the caller")
    if stay.deleted_at is not None and not include_deleted:
        raise errors.StayDeletedError(f"stay_id {stay_id} is deleted")
    return stay


def create_stay(user: User, request: CreateStayRequest) -> Stay:
    existing_stay = db.session.get(Stay, request.id)
    if existing_stay is not None:
        if existing_stay.user_id != user.id:
            raise IdConflictError(f"id {request.id} is in use")
        return get_stay(user.id, request.id)

    car = get_car(user.id, request.car_id)
    duration = request.planned_end_at - request.start_at
    _check_duration(duration)
    # A past start comes from the offline queue. A future one comes from a fast phone clock.
    start_at = min(request.start_at, get_now())
    next_start_at = _find_next_start(car.id, start_at)
    if next_start_at is None:
        end_open_stay(user, car.id, start_at)

    address = find_address(request.position)
    stay = Stay(
        id=request.id,
        user_id=user.id,
        car_id=car.id,
        lat=request.lat,
        lng=request.lng,
        street=address.street if address else None,
        city=address.city if address else None,
        start_at=start_at,
        planned_end_at=start_at + duration,
        ended_at=next_start_at,
        shared=request.shared,
        space=None,
        payment=None,
    )
    db.session.add(stay)
    if stay.ended_at is None:
        schedule_backup_push(stay, user)
        if stay.shared:
            stay.space = lifecycle.create_space(
                user, stay.id, request.position, stay.planned_end_at
            )
    publish_account_changed(user.id)
    return stay


def extend_stay(user: User, stay_id: UUID, planned_end_at: datetime) -> Stay:
    """Move the planned end. Of two extensions the later end wins, whichever arrives first."""
    stay = get_stay(user.id, stay_id)
    if stay.ended_at is not None or planned_end_at <= stay.planned_end_at:
        return stay

    _check_duration(planned_end_at - stay.start_at)
    stay.planned_end_at = planned_end_at
    schedule_backup_push(stay, user)
    if stay.space is not None:
        lifecycle.postpone_space(stay.space, user, planned_end_at)
    publish_account_changed(user.id)
    return stay


def end_stay(user: User, stay_id: UUID, left_at: datetime | None) -> Stay:
    """Record "I'm leaving". A departure that syncs late keeps its real time."""
    stay = get_stay(user.id, stay_id)
    if stay.ended_at is not None:
        return stay

    ended_at = _close_stay(stay, left_at or get_now())
    if stay.space is not None:
        lifecycle.confirm_departure(stay.space, user, ended_at)
    return stay


def end_open_stay(user: User, car_id: UUID, left_by: datetime) -> None:
    """End the open stay, if any, of a car that is parked again or deleted."""
    stay = db.session.scalar(sa.select(Stay).where(Stay.car_id == car_id, Stay.ended_at.is_(None)))
    if stay is None:
        return

    ended_at = _close_stay(stay, left_by)
    if stay.space is not None:
        lifecycle.infer_departure(stay.space, user, ended_at)


def delete_stay(user: User, stay_id: UUID) -> None:
    stay = get_stay(user.id, stay_id, include_deleted=True)
    now = get_now()
    if stay.ended_at is None:
        _close_stay(stay, now)
    if stay.space is not None:
        lifecycle.withdraw_space(stay.space, user)
    stay.deleted_at = stay.deleted_at or now
    stay.lat = stay.lng = stay.street = stay.city = None
    publish_account_changed(user.id)


def _close_stay(stay: Stay, requested_end: datetime) -> datetime:
    ended_at = max(stay.start_at, min(requested_end, get_now()))
    stay.ended_at = ended_at
    stay.backup_push_at = None
    if stay.payment is not None:
        # The server's clock times a payment, so `requested_end` does not apply to it.
        stop_session(stay.payment)
    publish_account_changed(stay.user_id)
    return ended_at


def _find_next_start(car_id: UUID, start_at: datetime) -> datetime | None:
    """Return the start of the car's first later stay, which another device has already synced."""
    return db.session.scalar(
        sa.select(sa.func.min(Stay.start_at)).where(
            Stay.car_id == car_id, Stay.start_at > start_at, Stay.deleted_at.is_(None)
        )
    )


def _check_duration(duration: timedelta) -> None:
    minutes = duration / timedelta(minutes=1)
    detail = (
        f"planned_end_at must be {MIN_STAY_MINUTES} to {MAX_STAY_MINUTES} minutes "
        f"after start_at, got {minutes:g}"
    )
    if minutes < MIN_STAY_MINUTES:
        raise errors.StayTooShortError(detail)
    if minutes > MAX_STAY_MINUTES:
        raise errors.StayTooLongError(detail)
