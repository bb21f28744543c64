"""Session tokens: issue, lookup and revocation."""

import hashlib
import secrets
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import get_now
from cedo.core.database import connect_in_autocommit, db
from cedo.core.events import disconnect_socket
from cedo.users.models import SessionToken, SocketConnection

TOKEN_BYTES = 32
TOKEN_IDLE_TIMEOUT = timedelta(days=90)
# Renewing at most this often keeps nearly every authenticated read free of writes.
TOKEN_RENEWAL_INTERVAL = timedelta(hours=12)

TOKEN_QUERY = sa.select(SessionToken.id, SessionToken.user_id, SessionToken.expires_at).where(
    SessionToken.token_hash == sa.bindparam("token_hash")
)


class Caller(NamedTuple):
    user_id: UUID
    session_token_id: UUID


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def issue_token(user_id: UUID) -> str:
    token = secrets.token_urlsafe(TOKEN_BYTES)
    expires_at = get_now() + TOKEN_IDLE_TIMEOUT
    db.session.add(
        SessionToken(user_id=user_id, token_hash=hash_token(token), expires_at=expires_at)
    )
    return token


def authenticate_token(token: str) -> Caller | None:
    now = get_now()
    with connect_in_autocommit() as connection:
        row = connection.execute(TOKEN_QUERY, {"token_hash": hash_token(token)}).first()
        if row is None or row.expires_at <= now:
            return None

        renewed_expiry = now + TOKEN_IDLE_TIMEOUT
        if renewed_expiry - row.expires_at >= TOKEN_RENEWAL_INTERVAL:
            renewal = sa.update(SessionToken).where(SessionToken.id == row.id)
            connection.execute(renewal.values(expires_at=renewed_expiry))
    return Caller(row.user_id, row.id)


def revoke_tokens(condition: sa.ColumnElement[bool]) -> None:
    """Delete the session tokens that match `condition`, and disconnect their sockets."""
    socket_ids = db.session.scalars(
        sa.select(SocketConnection.socket_id).join(SessionToken).where(condition)
    )
    for socket_id in socket_ids:
        disconnect_socket(socket_id)
    db.session.execute(sa.delete(SessionToken).where(condition))
