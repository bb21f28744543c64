"""Cards. The caller of each write has locked the user."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import get_now, get_today
from cedo.core.database import db
from cedo.core.errors import IdConflictError
from cedo.core.rate_limits import RateLimit
from cedo.payments import errors, operations
from cedo.payments.gateway import CardDetails, get_payment_gateway
from cedo.payments.models import Card, OperationKind, PaymentSession

MAX_CARDS_PER_USER = 5
# Declined attempts count, so that Cedo cannot be used to try out stolen numbers.
CARD_ATTEMPT_LIMIT = RateLimit("card_attempts", 10, timedelta(days=1))


def list_cards(user_id: UUID) -> list[Card]:
    query = sa.select(Card).where(Card.user_id == user_id, Card.deleted_at.is_(None))
    return list(db.session.scalars(query.order_by(Card.last_used_at.desc(), Card.id)))


def get_card(user_id: UUID, card_id: UUID, *, include_deleted: bool = False) -> Card:
    card = db.session.get(Card, card_id)
    if card is None or card.user_id != user_id:
        raise errors.CardNotFoundError(f"card_id {card_id} is not a card of the caller")
    if card.deleted_at is not None and not include_deleted:
        raise errors.CardDeletedError(f"card_id {card_id} is deleted")
    return card


def get_usable_card(user_id: UUID, card_id: UUID) -> Card:
    card = get_card(user_id, card_id)
    _check_expiry(card)
    return card


def create_card(user_id: UUID, card_id: UUID, details: CardDetails) -> Card:
    gateway = get_payment_gateway()
    if card := _find_repeated_card(user_id, card_id):
        return card
    _check_expiry(details)
    _check_card_count(user_id)
    CARD_ATTEMPT_LIMIT.consume_hit(str(user_id))

    with operations.compensate_by_default(OperationKind.REMOVE_CARD, card_id, user_id):
        brand = gateway.store_card(card_id, details)

    # A concurrent repeat stored the same card, and cancelled the same compensation.
    if card := _find_repeated_card(user_id, card_id):
        return card
    _check_card_count(user_id)
    operations.cancel_compensation(OperationKind.REMOVE_CARD, card_id)
    card = Card(
        id=card_id,
        user_id=user_id,
        brand=brand,
        last_four=details.number[-4:],
        expiry_month=details.expiry_month,
        expiry_year=details.expiry_year,
        last_used_at=get_now(),
    )
    db.session.add(card)
    return card


def delete_card(user_id: UUID, card_id: UUID) -> None:
    card = get_card(user_id, card_id, include_deleted=True)
    if card.deleted_at is not None:
        return
    is_in_use = sa.exists().where(
        PaymentSession.user_id == user_id,
        PaymentSession.card_id == card_id,
        PaymentSession.charge_state.is_(None),
        PaymentSession.paid_until > get_now(),
    )
    if db.session.scalar(sa.select(is_in_use)):
        raise errors.CardInUseError(f"card_id {card_id} pays for a running session")

    card.deleted_at = get_now()
    card.brand = card.last_four = ""
    card.expiry_month = card.expiry_year = 0
    operations.enqueue_operation(OperationKind.REMOVE_CARD, card_id)


def _find_repeated_card(user_id: UUID, card_id: UUID) -> Card | None:
    card = db.session.get(Card, card_id)
    if card is None:
        return None
    if card.user_id != user_id:
        raise IdConflictError(f"id {card_id} is in use")
    return get_card(user_id, card_id)


def _check_expiry(card: Card | CardDetails) -> None:
    today = get_today()
    if (card.expiry_year, card.expiry_month) < (today.year, today.month):
        raise errors.CardExpiredError(f"The card's expiry is before {today:%Y-%m}")


def _check_card_count(user_id: UUID) -> None:
    if len(list_cards(user_id)) >= MAX_CARDS_PER_USER:
        raise errors.CardLimitError(
            f"a user has at most {MAX_CARDS_PER_USER} cards", max_count=MAX_CARDS_PER_USER
        )
