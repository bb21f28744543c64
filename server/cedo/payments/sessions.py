"""Payment sessions. The caller of each write has locked the user."""

from datetime import datetime
from typing import Literal
from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.errors import IdConflictError
from cedo.core.pagination import Page, fetch_page
from cedo.payments import errors, operations
from cedo.payments.cards import get_usable_card
from cedo.payments.events import publish_session_updated
from cedo.payments.models import (
    Card,
    ChargeState,
    OperationKind,
    PaymentSession,
    PaymentZone,
    SessionState,
)
from cedo.payments.quotes import build_quote
from cedo.payments.tariffs import calculate_cost
from cedo.payments.zones import apply_tariff


def list_sessions(
    user_id: UUID, state: Literal["failed"] | None, cursor: str | None
) -> Page[PaymentSession]:
    query = sa.select(PaymentSession).where(PaymentSession.user_id == user_id)
    if state == "failed":
        query = query.where(PaymentSession.charge_state == ChargeState.DECLINED)
    return fetch_page(query, PaymentSession.started_at, PaymentSession.id, cursor)


def get_session(user_id: UUID, session_id: UUID) -> PaymentSession:
    session = db.session.get(PaymentSession, session_id)
    if session is None or session.user_id != user_id:
        raise errors.SessionNotFoundError(f"session_id {session_id} is not a session of the caller")
    return session


def find_repeated_session(stay_id: UUID, session_id: UUID) -> PaymentSession | None:
    session = db.session.get(PaymentSession, session_id)
    if session is not None and session.stay_id != stay_id:
        raise IdConflictError(f"id {session_id} is in use")
    return session


def authorize_session(
    session_id: UUID, card: Card, zone: PaymentZone, stay_id: UUID, plate: str, end_at: datetime
) -> PaymentSession:
    """Hold the cost up to `end_at`, and return a session that `save_session` can store.

    The lock is released during the gateway call, so the caller checks the stay again.
    """
    quote = build_quote(card.user_id, zone, end_at, stay_id)
    if quote.paid_until == quote.start_at:
        raise errors.MaxStayReachedError(f"The maximum stay ended at {quote.max_paid_until}")
    session = PaymentSession(
        id=session_id,
        user_id=card.user_id,
        stay_id=stay_id,
        plate=plate,
        zone_id=zone.id,
        zone_code=zone.code,
        zone_name=zone.name,
        city_name=zone.city.name,
        patron_day=zone.city.patron_day,
        started_at=quote.start_at,
        paid_until=quote.paid_until,
        max_paid_until=quote.max_paid_until,
    )
    apply_tariff(session, zone)
    _assign_card(session, card)
    if quote.amount_cents > 0:
        session.authorization_id = operations.authorize_amount(card, quote.amount_cents)
    return session


def save_session(session: PaymentSession) -> None:
    if session.authorization_id is not None:
        operations.cancel_compensation(OperationKind.RELEASE, session.authorization_id)
    db.session.add(session)
    publish_session_updated(session)


def extend_session(session: PaymentSession, end_at: datetime, card_id: UUID | None) -> None:
    """Move `paid_until` later, within the maximum stay. An earlier time changes nothing.

    One new authorization for the whole cost replaces the old one, so there is still one charge.
    """
    paid_until = min(end_at, session.max_paid_until or end_at)
    if not _needs_extension(session, paid_until):
        return

    amount_cents = calculate_cost(session.tariff, session.started_at, paid_until)
    if amount_cents > calculate_cost(session.tariff, session.started_at, session.paid_until):
        card = get_usable_card(session.user_id, card_id or session.card_id)
        authorization_id = operations.authorize_amount(card, amount_cents)
        if not _needs_extension(session, paid_until):
            return
        _release_authorization(session)
        _adopt_authorization(session, authorization_id, card)
    session.paid_until = paid_until
    publish_session_updated(session)


def stop_session(session: PaymentSession) -> None:
    """Fix the amount, once, and enqueue its capture. The gateway is not called."""
    if session.charge_state is not None:
        return
    session.paid_until = min(session.paid_until, get_now())
    amount_cents = calculate_cost(session.tariff, session.started_at, session.paid_until)
    session.final_amount_cents = amount_cents
    if amount_cents > 0:
        _enqueue_capture(session)
    else:
        session.charge_state = ChargeState.SETTLED
        _release_authorization(session)
    publish_session_updated(session)


def retry_charge(session: PaymentSession, card_id: UUID | None) -> None:
    """Authorize the amount of a failed session under a new id, and enqueue its capture."""
    if not _is_failed(session):
        return
    card = get_usable_card(session.user_id, card_id or session.card_id)
    authorization_id = operations.authorize_amount(card, session.amount_cents)
    # A concurrent retry may have paid during the gateway call.
    if not _is_failed(session):
        return
    _adopt_authorization(session, authorization_id, card)
    _enqueue_capture(session)
    publish_session_updated(session)


def settle_session(session: PaymentSession) -> None:
    """Make the enqueued gateway call now, so that the reply can hold its result."""
    if session.authorization_id is not None:
        operations.run_due_operations(session.authorization_id)


def _is_failed(session: PaymentSession) -> bool:
    return session.state is SessionState.FAILED


def _needs_extension(session: PaymentSession, paid_until: datetime) -> bool:
    if paid_until <= session.paid_until:
        return False
    if session.state is not SessionState.RUNNING:
        raise errors.SessionStoppedError(f"session_id {session.id} stopped at {session.paid_until}")
    return True


def _assign_card(session: PaymentSession, card: Card) -> None:
    session.card_id = card.id
    session.card_brand, session.card_last_four = card.brand, card.last_four
    card.last_used_at = get_now()


def _adopt_authorization(session: PaymentSession, authorization_id: UUID, card: Card) -> None:
    operations.cancel_compensation(OperationKind.RELEASE, authorization_id)
    session.authorization_id = authorization_id
    _assign_card(session, card)


def _release_authorization(session: PaymentSession) -> None:
    if session.authorization_id is not None:
        operations.enqueue_operation(OperationKind.RELEASE, session.authorization_id)


def _enqueue_capture(session: PaymentSession) -> None:
    assert session.authorization_id is not None, "a positive amount always has an authorization"
    session.charge_state = ChargeState.PENDING
    operations.enqueue_operation(
        OperationKind.CAPTURE, session.authorization_id, session.amount_cents
    )
