"""The Redis client. Nothing that a request must do depends on it."""

from flask import Flask, current_app
from redis import Redis

from cedo.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 1
# An idle subscription is pinged this often, so that a broken connection is noticed.
REDIS_PING_INTERVAL_SECONDS = 10


def init_redis(app: Flask, settings: Settings) -> None:
    app.extensions["redis"] = Redis.from_url(
        settings.redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        health_check_interval=REDIS_PING_INTERVAL_SECONDS,
    )


def get_redis() -> Redis:
    client: Redis = current_app.extensions["redis"]
    return client
