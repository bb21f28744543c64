"""The payments' part of deleting an account."""

from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import LOCAL_TIME_ZONE
from cedo.core.database import db
from cedo.payments.cards import list_cards
from cedo.payments.models import (
    AnonymousPayment,
    Card,
    ChargeState,
    OperationKind,
    PaymentSession,
)
from cedo.payments.operations import enqueue_operation
from cedo.payments.sessions import stop_session


def erase_payment_data(user_id: UUID) -> None:
    """Stop running sessions, keep only their amounts, and delete the sessions and the cards.

    Call it in the deleting transaction, with the user locked. The worker then makes the captures
    and removes the cards from the gateway, so a gateway outage cannot block a deletion.
    """
    # The row locks order this with a worker that is recording the result of a capture.
    sessions = db.session.scalars(
        sa.select(PaymentSession)
        .where(PaymentSession.user_id == user_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    ).all()
    for session in sessions:
        stop_session(session)
    db.session.add_all(_anonymize_session(item) for item in sessions if item.amount_cents > 0)
    for card in list_cards(user_id):
        enqueue_operation(OperationKind.REMOVE_CARD, card.id)

    db.session.execute(sa.delete(PaymentSession).where(PaymentSession.user_id == user_id))
    db.session.execute(sa.delete(Card).where(Card.user_id == user_id))


def _anonymize_session(session: PaymentSession) -> AnonymousPayment:
    is_pending = session.charge_state is ChargeState.PENDING
    return AnonymousPayment(
        month=session.paid_until.astimezone(LOCAL_TIME_ZONE).date().replace(day=1),
        amount_cents=session.amount_cents,
        charge_state=session.charge_state,
        authorization_id=session.authorization_id if is_pending else None,
    )
