"""The Redis channel that carries Socket.IO events between server processes."""

import logging
import time
from collections import deque
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from typing import Any

from redis import Redis, RedisError
from socketio import PubSubManager

from cedo.core.redis_client import REDIS_PING_INTERVAL_SECONDS

RESUBSCRIBE_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class EventChannel(PubSubManager):  # type: ignore[misc]  # python-socketio has no annotations.
    """Publishes in the background, and drops the messages that Redis does not accept.

    python-socketio's RedisManager publishes during the request, which a stalled Redis then
    stalls, and it resubscribes up to a minute after Redis returns.
    """

    def __init__(self, client: Redis, channel: str) -> None:
        super().__init__(channel=channel)
        self._client = client
        self._pending_messages: deque[str] = deque()
        # One thread keeps the messages in order.
        self._executor = ThreadPoolExecutor(max_workers=1)

    def _publish(self, data: dict[str, Any]) -> None:
        self._pending_messages.append(self.json.dumps(data))
        self._executor.submit(self._publish_pending_messages)

    def _publish_pending_messages(self) -> None:
        message_count = len(self._pending_messages)
        pipeline = self._client.pipeline(transaction=False)
        for _ in range(message_count):
            pipeline.publish(self.channel, self._pending_messages.popleft())
        try:
            pipeline.execute()
        except RedisError as error:
            logger.warning("Dropped %d socket events: %s", message_count, type(error).__name__)

    def _listen(self) -> Iterator[bytes]:
        while True:
            try:
                with self._client.pubsub(ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    while True:
                        if message := subscription.get_message(timeout=REDIS_PING_INTERVAL_SECONDS):
                            yield message["data"]
            except RedisError as error:
                logger.warning("Cannot receive socket events: %s", type(error).__name__)
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)
