"""Retention of positions, and clean-up of expired rows."""

from datetime import timedelta

import sqlalchemy as sa

from cedo.auth.models import SignInCode
from cedo.core.batches import delete_batch, lock_batch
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
    is_expired = SessionToken.expires_at <= get_now()
    token_ids = lock_batch(SessionToken.id, is_expired, SessionToken.expires_at)
    revoke_tokens(SessionToken.id.in_(token_ids))
    return len(token_ids)


def delete_stale_socket_connections() -> int:
    """Delete the rows that a killed process left. A client that is still connected reconnects."""
    is_stale = SocketConnection.connected_at <= get_now() - MAX_SOCKET_AGE
    socket_ids = delete_batch(SocketConnection.socket_id, is_stale, SocketConnection.connected_at)
    for socket_id in socket_ids:
        disconnect_socket(socket_id)
    return len(socket_ids)


def _delete_expired_rows(model: type[SignInCode | RateLimitHit]) -> int:
    return len(delete_batch(model.id, model.expires_at <= get_now(), model.expires_at))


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
