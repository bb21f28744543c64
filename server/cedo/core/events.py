"""Socket.IO events, which reach the clients of every server process through Redis."""

from collections.abc import Mapping
from functools import partial
from typing import Any
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO
from socketio import RedisManager

from cedo.core.database import run_after_commit
from cedo.core.settings import Settings

MAX_CLIENT_MESSAGE_BYTES = 4096
REDIS_CONNECT_TIMEOUT_SECONDS = 1

socket_server = SocketIO()


def init_events(app: Flask, settings: Settings, socket_options: Mapping[str, Any]) -> None:
    redis_manager = RedisManager(
        settings.redis_url,
        channel=f"{settings.redis_key_prefix}:events",
        redis_options={"socket_connect_timeout": REDIS_CONNECT_TIMEOUT_SECONDS},
    )
    default_options: dict[str, Any] = {
        "client_manager": redis_manager,
        "async_mode": "gevent",
        # Without long polling, a load balancer needs no sticky sessions.
        "transports": ["websocket"],
        "max_http_buffer_size": MAX_CLIENT_MESSAGE_BYTES,
    }
    socket_server.init_app(app, **{**default_options, **socket_options})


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
