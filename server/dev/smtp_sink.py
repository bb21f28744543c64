"""A local SMTP server that passes each message to a callback and delivers nothing."""

import email
import email.policy
import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import NamedTuple

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

LOOPBACK_ADDRESS = "127.0.0.1"
START_TIMEOUT_SECONDS = 30


class Email(NamedTuple):
    recipient: str
    subject: str
    text: str
    html: str


class SinkHandler:
    def __init__(self, on_email: Callable[[Email], None]) -> None:
        self.on_email = on_email

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        bodies = {
            part.get_content_subtype(): part.get_content()
            for part in message.walk()
            if not part.is_multipart()
        }
        subject = str(message["Subject"])
        self.on_email(Email(envelope.rcpt_tos[0], subject, bodies["plain"], bodies["html"]))
        return "250 OK"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_smtp_sink(on_email: Callable[[Email], None]) -> Iterator[int]:
    """Run the sink in a thread, and yield its port."""
    controller = Controller(
        SinkHandler(on_email),
        hostname=LOOPBACK_ADDRESS,
        port=find_free_port(),
        ready_timeout=START_TIMEOUT_SECONDS,
    )
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()
