"""A PushSender that records its calls in memory."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from cedo.push.models import PushToken


class PushMessage(NamedTuple):
    user_id: UUID
    title: str
    body: str
    at: datetime


@dataclass
class FakePushSender:
    registered_tokens: list[str] = field(default_factory=list)
    messages: list[PushMessage] = field(default_factory=list)

    def register(self, token: PushToken) -> None:
        self.registered_tokens.append(token.token)

    def send(self, user_id: UUID, title: str, body: str, at: datetime) -> None:
        self.messages.append(PushMessage(user_id, title, body, at))
