"""The interface of the backup push, and its default implementation."""

from datetime import datetime
from typing import Protocol
from uuid import UUID

from flask import current_app

from cedo.core.events import get_user_room, socket_server
from cedo.push.models import PushToken


class PushSender(Protocol):
    """An implementation reads a user's devices with `cedo.push.service.list_push_tokens`."""

    def register(self, token: PushToken) -> None:
        """Receive a device token that the server has just stored."""

    def send(self, user_id: UUID, title: str, body: str, at: datetime) -> None:
        """Deliver a due message. `at` is the time of the local reminder that it backs up."""


class SocketPushSender:
    """Delivers to the user's connected devices. It cannot reach a closed app."""

    def register(self, token: PushToken) -> None:
        """Do nothing: a socket is addressed by its user's room."""

    def send(self, user_id: UUID, title: str, body: str, at: datetime) -> None:
        payload = {"title": title, "body": body, "at": at.isoformat().replace("+00:00", "Z")}
        socket_server.emit("push", payload, to=get_user_room(user_id))


def get_push_sender() -> PushSender:
    sender: PushSender = current_app.extensions["push_sender"]
    return sender
