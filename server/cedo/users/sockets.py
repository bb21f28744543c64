"""Authentication of Socket.IO connections."""

import sqlalchemy as sa
from flask import request
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from cedo.core.database import db
from cedo.core.events import get_user_room
from cedo.users.models import SocketConnection
from cedo.users.tokens import authenticate_token


def handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    caller = authenticate_token(token) if isinstance(token, str) else None
    if caller is None:
        raise SocketRefusedError("unauthorized")

    db.session.add(
        SocketConnection(socket_id=_get_socket_id(), session_token_id=caller.session_token_id)
    )
    db.session.commit()
    join_room(get_user_room(caller.user_id))


def handle_disconnect(reason: str) -> None:
    db.session.execute(
        sa.delete(SocketConnection).where(SocketConnection.socket_id == _get_socket_id())
    )
    db.session.commit()


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds the attribute.
