"""The clock offset and the received e-mails, which the dev processes share through Redis."""

import json
from datetime import datetime, timedelta
from typing import Any, cast

import redis

from cedo.core.clock import read_system_clock
from dev.smtp_sink import Email

EMAIL_RETENTION = timedelta(hours=1)


class SharedState:
    def __init__(self, redis_url: str, redis_key_prefix: str) -> None:
        self.client = redis.Redis.from_url(redis_url)
        self.clock_key = f"{redis_key_prefix}:dev:clock_offset_seconds"
        self.email_key_prefix = f"{redis_key_prefix}:dev:emails:"

    def read_clock(self) -> datetime:
        offset_seconds = int(cast(bytes | None, self.client.get(self.clock_key)) or 0)
        return read_system_clock() + timedelta(seconds=offset_seconds)

    def advance_clock(self, seconds: int) -> None:
        self.client.incrby(self.clock_key, seconds)

    def reset_clock(self) -> None:
        self.client.delete(self.clock_key)

    def store_email(self, email: Email) -> None:
        key = self.email_key_prefix + email.recipient
        self.client.lpush(key, json.dumps({"subject": email.subject, "text": email.text}))
        self.client.expire(key, EMAIL_RETENTION)

    def list_emails(self, recipient: str) -> list[dict[str, Any]]:
        values = cast(list[bytes], self.client.lrange(self.email_key_prefix + recipient, 0, -1))
        return [json.loads(value) for value in values]
