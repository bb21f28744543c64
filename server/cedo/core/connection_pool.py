"""The pool of database connections."""

import threading
from typing import Any

from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.pool import PoolProxiedConnection, QueuePool


class FairQueuePool(QueuePool):
    """Gives a returned connection to the request that has waited longest.

    QueuePool lets a newer request take it first and sends the waiter to the back of the queue. In a
    saturated process, that repeats until some requests time out while most are answered at once.
    """

    def __init__(self, *arguments: Any, **options: Any) -> None:
        super().__init__(*arguments, **options)
        self._checkout_lock = threading.Lock()

    def connect(self) -> PoolProxiedConnection:
        if not self._checkout_lock.acquire(timeout=self.timeout()):
            raise PoolTimeoutError(f"No connection was free within {self.timeout()} seconds")
        try:
            return super().connect()
        finally:
            self._checkout_lock.release()
