"""Socket.IO events, which reach the clients of every server process through Redis."""

import logging
from collections.abc import Mapping
from functools import partial
from typing import Any
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO

from cedo.core.database import run_after_commit
from cedo.core.event_channel import EventChannel
from cedo.core.settings import Settings

MAX_CLIENT_MESSAGE_BYTES = 4096

logger = logging.getLogger(__name__)
library_logger = logging.getLogger("socketio")
library_logger.setLevel(logging.ERROR)
socket_server = SocketIO()


def init_events(app: Flask, settings: Settings, socket_options: Mapping[str, Any]) -> None:
    channel = EventChannel(app.extensions["redis"], f"{settings.redis_key_prefix}:events")
    default_options: dict[str, Any] = {
        "client_manager": channel,
        "async_mode": "gevent",
        # Without long polling, a load balancer needs no sticky sessions.
        "transports": ["websocket"],
        "max_http_buffer_size": MAX_CLIENT_MESSAGE_BYTES,
        # No handler uses Flask's session, so each socket needs no copy of it.
        "manage_session": False,
        # Without a logger of ours, each library adds a handler that bypasses the log's format.
        "logger": library_logger,
        "engineio_logger": library_logger,
    }
    socket_server.init_app(app, **{**default_options, **socket_options})
    socket_server.on_error_default(_handle_socket_error)


def _handle_socket_error(error: BaseException) -> bool:
    """Log the exception of a handler, and return False, which refuses a pending connection."""
    logger.error("A socket handler failed", exc_info=error)
    return False


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def publish_event(name: str, payload: Mapping[str, Any], room: str) -> None:
    """Send the event to `room` after the current transaction commits."""
    run_after_commit(partial(socket_server.emit, name, payload, to=room))


def publish_user_event(name: str, payload: Mapping[str, Any], user_id: UUID) -> None:
    publish_event(name, payload, get_user_room(user_id))


def disconnect_socket(socket_id: str) -> None:
    """Disconnect the socket, in whichever process holds it, after the transaction commits."""

    def disconnect_in_new_context() -> None:
        # The disconnect handler may run at once, and needs a database session of its own.
        with current_app.app_context():
            current_app.extensions["socketio"].server.disconnect(socket_id)

    run_after_commit(disconnect_in_new_context)
