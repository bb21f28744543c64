import json
import logging
import queue
import threading
from logging.handlers import QueueHandler

import pytest
import socketio
import sqlalchemy as sa

from cedo.core import mail
from cedo.core.database import db
from cedo.core.event_channel import EventChannel
from cedo.core.redis_client import get_redis
from tests.support.clients import read_error

TIMEOUT_SECONDS = 30


@pytest.fixture
def log_records():
    handler = QueueHandler(queue.Queue())
    logging.getLogger("cedo").addHandler(handler)
    yield handler.queue
    logging.getLogger("cedo").removeHandler(handler)


def create_socket_server(redis_client, channel):
    return socketio.Server(
        client_manager=EventChannel(redis_client, channel), async_mode="threading"
    )


def test_events_reach_redis_in_order(app, settings):
    channel = f"{settings.redis_key_prefix}:ordered-events"
    server = create_socket_server(get_redis(), channel)
    with get_redis().pubsub() as subscription:
        subscription.subscribe(channel)
        subscription.get_message(timeout=TIMEOUT_SECONDS)

        for index in range(5):
            server.emit("counted", index)

        messages = [subscription.get_message(timeout=TIMEOUT_SECONDS) for _ in range(5)]
    assert [json.loads(message["data"])["data"] for message in messages] == [
        [0],
        [1],
        [2],
        [3],
        [4],
    ]


def test_stalled_redis_drops_an_event_outside_the_callers_thread(stalled_redis, log_records):
    create_socket_server(stalled_redis, "events").emit("space_removed", {})

    record = log_records.get(timeout=TIMEOUT_SECONDS)
    assert record.getMessage() == "Dropped 1 socket events: TimeoutError"
    assert record.thread != threading.get_ident()


def test_stalled_smtp_server_is_reported(client, settings, stalled_port, monkeypatch):
    monkeypatch.setattr(settings, "mail_port", stalled_port)
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.1)

    response = client.post("/auth/request-code", json={"email": "driver@example.com"})

    assert read_error(response) == (503, "mail_unavailable")


def test_statements_have_a_timeout(app):
    assert db.session.scalar(sa.text("SHOW statement_timeout")) == "10s"
