"""Gateway calls. Each commits its intent first, so that no lock is held and no crash loses it."""

import logging
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import timedelta
from enum import Enum, auto
from functools import partial
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.rate_limits import RateLimit
from cedo.core.tasks import BATCH_SIZE
from cedo.payments import errors
from cedo.payments.events import publish_session_updated
from cedo.payments.gateway import (
    GatewayDeclinedError,
    PaymentGateway,
    find_payment_gateway,
    get_payment_gateway,
)
from cedo.payments.models import (
    AnonymousPayment,
    Card,
    ChargeState,
    GatewayOperation,
    OperationKind,
    PaymentSession,
)
from cedo.users.authentication import require_user
from cedo.users.service import lock_users

# Longer than any gateway call, so that a compensation never overtakes the call that it undoes.
COMPENSATION_DELAY = timedelta(minutes=2)
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=15)
MAX_CONCURRENT_CALLS = 20

AUTHORIZATION_LIMIT = RateLimit("payment_authorizations", 30, timedelta(hours=1))

logger = logging.getLogger(__name__)


class Outcome(Enum):
    SUCCEEDED = auto()
    DECLINED = auto()
    UNKNOWN = auto()


def enqueue_operation(kind: OperationKind, target_id: UUID, amount_cents: int = 0) -> None:
    db.session.add(
        GatewayOperation(
            kind=kind, target_id=target_id, amount_cents=amount_cents, due_at=get_now()
        )
    )


@contextmanager
def compensate_by_default(kind: OperationKind, target_id: UUID, user_id: UUID) -> Iterator[None]:
    """Run the block's gateway call outside a transaction, then lock the user again.

    The operation `kind` undoes the call later, unless the caller commits `cancel_compensation`.
    Rows may change during the block, so the caller repeats its checks after it.
    """
    due_at = get_now() + COMPENSATION_DELAY
    db.session.execute(
        insert(GatewayOperation)
        .values(kind=kind, target_id=target_id, amount_cents=0, due_at=due_at)
        .on_conflict_do_update(index_elements=["target_id", "kind"], set_={"due_at": due_at})
    )
    db.session.commit()
    try:
        yield
    except GatewayDeclinedError:
        raise errors.CardDeclinedError("The gateway declined the card") from None
    except Exception as error:
        raise errors.GatewayUnavailableError(_log_unknown_result(error)) from None
    db.session.expire_all()
    require_user(lock_users(user_id).get(user_id))


def cancel_compensation(kind: OperationKind, target_id: UUID) -> None:
    cancelled_id = db.session.scalar(
        sa.delete(GatewayOperation)
        .filter_by(kind=kind, target_id=target_id, attempt_count=0)
        .returning(GatewayOperation.target_id)
    )
    if cancelled_id is None:
        raise errors.GatewayUnavailableError(
            f"The gateway answered after {COMPENSATION_DELAY}, when {kind} had already started"
        )


def authorize_amount(card: Card, amount_cents: int) -> UUID:
    """Hold the amount under a new id, with a release as its compensation."""
    gateway = get_payment_gateway()
    AUTHORIZATION_LIMIT.consume_hit(str(card.user_id))
    authorization_id = uuid4()
    with compensate_by_default(OperationKind.RELEASE, authorization_id, card.user_id):
        gateway.authorize_amount(authorization_id, card.id, amount_cents)
    return authorization_id


def run_due_operations(target_id: UUID | None = None) -> int:
    """Commit, call the gateway for one batch, and record the results. The caller commits those."""
    gateway = find_payment_gateway()
    if gateway is None:
        return 0
    operations = _claim_due_operations(target_id)
    db.session.commit()

    calls = [_bind_call(gateway, operation) for operation in operations]
    with ThreadPoolExecutor(MAX_CONCURRENT_CALLS) as executor:
        outcomes = list(executor.map(_call_gateway, calls))
    _record_outcomes(dict(zip(operations, outcomes, strict=True)))
    return len(operations)


def _claim_due_operations(target_id: UUID | None) -> list[GatewayOperation]:
    """Schedule the next attempt before making this one, which a crash may interrupt."""
    now = get_now()
    query = sa.select(GatewayOperation).where(GatewayOperation.due_at <= now)
    if target_id is not None:
        query = query.where(GatewayOperation.target_id == target_id)
    query = query.order_by(GatewayOperation.due_at).limit(BATCH_SIZE)
    operations = list(db.session.scalars(query.with_for_update(skip_locked=True)))
    for operation in operations:
        operation.attempt_count += 1
        operation.due_at = now + min(FIRST_RETRY_DELAY * operation.attempt_count, MAX_RETRY_DELAY)
    return operations


def _bind_call(gateway: PaymentGateway, operation: GatewayOperation) -> Callable[[], None]:
    match operation.kind:
        case OperationKind.CAPTURE:
            return partial(gateway.capture_amount, operation.target_id, operation.amount_cents)
        case OperationKind.RELEASE:
            return partial(gateway.release_authorization, operation.target_id)
        case OperationKind.REMOVE_CARD:
            return partial(gateway.remove_card, operation.target_id)


def _call_gateway(call: Callable[[], None]) -> Outcome:
    try:
        call()
    except GatewayDeclinedError:
        return Outcome.DECLINED
    except Exception as error:
        _log_unknown_result(error)
        return Outcome.UNKNOWN
    return Outcome.SUCCEEDED


def _log_unknown_result(error: Exception) -> str:
    # The text of a provider's exception can hold the card number, so only its type is reported.
    detail = f"The gateway call failed with {type(error).__name__}"
    logger.error(detail)
    return detail


def _record_outcomes(outcomes: dict[GatewayOperation, Outcome]) -> None:
    outcomes_by_key = {
        (operation.target_id, operation.kind): outcome
        for operation, outcome in outcomes.items()
        if outcome is not Outcome.UNKNOWN
    }
    if not outcomes_by_key:
        return
    # Of two workers that made the same call, only the one that deletes the row records it.
    finished_operations = db.session.execute(
        sa.delete(GatewayOperation)
        .where(sa.tuple_(GatewayOperation.target_id, GatewayOperation.kind).in_(outcomes_by_key))
        .returning(GatewayOperation.target_id, GatewayOperation.kind)
    )
    capture_outcomes = {
        target_id: outcomes_by_key[target_id, kind]
        for target_id, kind in finished_operations
        if kind is OperationKind.CAPTURE
    }
    captured_ids = [key for key, item in capture_outcomes.items() if item is Outcome.SUCCEEDED]
    declined_ids = [key for key, item in capture_outcomes.items() if item is Outcome.DECLINED]
    _record_charges(captured_ids, ChargeState.SETTLED)
    _record_charges(declined_ids, ChargeState.DECLINED)
    for authorization_id in declined_ids:
        enqueue_operation(OperationKind.RELEASE, authorization_id)


def _record_charges(authorization_ids: list[UUID], charge_state: ChargeState) -> None:
    if not authorization_ids:
        return
    sessions = db.session.scalars(
        sa.update(PaymentSession)
        .where(PaymentSession.authorization_id.in_(authorization_ids))
        .values(charge_state=charge_state)
        .returning(PaymentSession)
    )
    for session in sessions:
        publish_session_updated(session)
    db.session.execute(
        sa.update(AnonymousPayment)
        .where(AnonymousPayment.authorization_id.in_(authorization_ids))
        .values(charge_state=charge_state, authorization_id=None)
    )
