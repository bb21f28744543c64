"""Authentication and limits of Socket.IO connections."""

from collections.abc import Callable

import sqlalchemy as sa
from flask import current_app, request
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from cedo.core.database import db
from cedo.core.errors import TooManyRequestsError
from cedo.core.events import disconnect_socket, get_user_room
from cedo.core.process_limits import PerMinuteLimit
from cedo.users.models import SocketConnection
from cedo.users.request_limit import authenticate_request

MAX_SOCKETS_PER_USER = 10
MAX_MESSAGES_PER_MINUTE = 120
MESSAGE_LIMIT = PerMinuteLimit("messages per socket")

MessageHandler = Callable[[object], dict[str, bool]]


def handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        caller = authenticate_request(token) if isinstance(token, str) else None
    except TooManyRequestsError as error:
        raise SocketRefusedError(error.code) from None
    if caller is None:
        raise SocketRefusedError("unauthorized")

    db.session.add(
        SocketConnection(socket_id=_get_socket_id(), session_token_id=caller.session_token_id)
    )
    user_room = get_user_room(caller.user_id)
    join_room(user_room)
    # The oldest sockets go, because a phone that changes network leaves dead ones behind.
    for socket_id in _list_local_socket_ids(user_room)[:-MAX_SOCKETS_PER_USER]:
        disconnect_socket(socket_id)
    db.session.commit()


def handle_disconnect(reason: str) -> None:
    db.session.execute(
        sa.delete(SocketConnection).where(SocketConnection.socket_id == _get_socket_id())
    )
    db.session.commit()


def limit_message_rate(handler: MessageHandler) -> MessageHandler:
    """Wrap `handler`, so that a message past the socket's limit is refused unread."""

    def handle_message(payload: object = None) -> dict[str, bool]:
        try:
            MESSAGE_LIMIT.consume_hit(_get_socket_id(), MAX_MESSAGES_PER_MINUTE)
        except TooManyRequestsError:
            return {"ok": False}
        return handler(payload)

    return handle_message


def _list_local_socket_ids(room: str) -> list[str]:
    """Return the ids of this process's sockets in `room`, oldest first."""
    manager = current_app.extensions["socketio"].server.manager
    return [socket_id for socket_id, _ in manager.get_participants("/", room)]


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds the attribute.
