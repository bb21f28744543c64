import socket

import pytest

from cedo.core.redis_client import init_redis
from dev.smtp_sink import LOOPBACK_ADDRESS


@pytest.fixture
def stalled_port():
    """The port of a server that accepts connections and never answers."""
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        yield listener.getsockname()[1]


@pytest.fixture
def stalled_redis(app, settings, stalled_port, monkeypatch):
    """Replace the app's Redis client with one whose server never answers."""
    monkeypatch.delitem(app.extensions, "redis")
    redis_url = f"redis://{LOOPBACK_ADDRESS}:{stalled_port}"
    init_redis(app, settings.model_copy(update={"redis_url": redis_url}))
    return app.extensions["redis"]
