"""Retention of positions, and clean-up of expired rows."""

from datetime import timedelta

import sqlalchemy as sa

from cedo.auth.models import SignInCode
from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.events import disconnect_socket
from cedo.core.rate_limits import RateLimitHit
from cedo.core.tasks import BATCH_SIZE, PeriodicTask
from cedo.parking.models import Stay
from cedo.spaces.lifecycle import delete_spaces
from cedo.spaces.models import SharedSpace
from cedo.users.models import SessionToken, SocketConnection, User
from cedo.users.tokens import revoke_tokens

POSITION_RETENTION = timedelta(days=30)
MAX_SOCKET_AGE = timedelta(days=7)
CLEANUP_INTERVAL = timedelta(minutes=1)


def erase_old_positions() -> int:
    """Erase the position, address and space of each old stay, whether open, ended or deleted."""
    stay_ids = db.session.scalars(
        sa.select(Stay.id)
        .join(User)
        .where(~Stay.retention_applied, Stay.start_at <= get_now() - POSITION_RETENTION)
        .order_by(Stay.start_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    delete_spaces(SharedSpace.stay_id.in_(stay_ids))
    db.session.execute(
        sa.update(Stay)
        .where(Stay.id.in_(stay_ids))
        .values(lat=None, lng=None, street=None, city=None, retention_applied=True)
    )
    return len(stay_ids)


def delete_expired_sign_in_codes() -> int:
    return _delete_expired_rows(SignInCode)


def delete_expired_rate_limit_hits() -> int:
    return _delete_expired_rows(RateLimitHit)


def revoke_expired_session_tokens() -> int:
    token_ids = _lock_expired_rows(SessionToken)
    revoke_tokens(SessionToken.id.in_(token_ids))
    return len(token_ids)


def delete_stale_socket_connections() -> int:
    """Delete the rows that a killed process left. A client that is still connected reconnects."""
    stale_ids = (
        sa.select(SocketConnection.socket_id)
        .where(SocketConnection.connected_at <= get_now() - MAX_SOCKET_AGE)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    socket_ids = db.session.scalars(
        sa.delete(SocketConnection)
        .where(SocketConnection.socket_id.in_(stale_ids))
        .returning(SocketConnection.socket_id)
    ).all()
    for socket_id in socket_ids:
        disconnect_socket(socket_id)
    return len(socket_ids)


def _delete_expired_rows(model: type[SignInCode | RateLimitHit]) -> int:
    row_ids = _lock_expired_rows(model)
    db.session.execute(sa.delete(model).where(model.id.in_(row_ids)))
    return len(row_ids)


def _lock_expired_rows(model: type[SignInCode | RateLimitHit | SessionToken]) -> list[object]:
    """Return the ids of one batch."""
    query = sa.select(model.id).where(model.expires_at <= get_now()).order_by(model.expires_at)
    return list(db.session.scalars(query.limit(BATCH_SIZE).with_for_update(skip_locked=True)))


PERIODIC_TASKS = [
    PeriodicTask(process_batch, CLEANUP_INTERVAL)
    for process_batch in (
        erase_old_positions,
        delete_expired_sign_in_codes,
        delete_expired_rate_limit_hits,
        revoke_expired_session_tokens,
        delete_stale_socket_connections,
    )
]
