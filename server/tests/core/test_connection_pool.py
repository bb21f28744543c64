import threading
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from cedo.core.connection_pool import FairQueuePool


def test_returned_connection_goes_to_the_waiter_before_a_newer_request(monkeypatch):
    pool = FairQueuePool(Mock, pool_size=1, max_overflow=0)
    held_connection = pool.connect()
    is_waiting = threading.Event()
    get_connection = pool._do_get
    monkeypatch.setattr(pool, "_do_get", lambda: is_waiting.set() or get_connection())
    served_requests = []

    def serve_request(name):
        connection = pool.connect()
        served_requests.append(name)
        connection.close()

    with ThreadPoolExecutor() as executor:
        executor.submit(serve_request, "waiter")
        is_waiting.wait()
        held_connection.close()
        serve_request("newer request")

    assert served_requests == ["waiter", "newer request"]


def test_exhausted_pool_times_out():
    pool = FairQueuePool(Mock, pool_size=1, max_overflow=0, timeout=0.01)
    held_connection = pool.connect()

    with pytest.raises(PoolTimeoutError):
        pool.connect()

    held_connection.close()
