"""Periodic tasks, and the Celery application that runs them."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import cast

from celery import Celery
from flask import Flask, current_app

from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.redis_client import get_redis
from cedo.core.settings import Settings, get_settings

BATCH_SIZE = 200
FREQUENT_INTERVAL = timedelta(seconds=10)
BROKER_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PeriodicTask:
    """`process_batch` handles at most BATCH_SIZE due rows and returns how many it handled."""

    process_batch: Callable[[], int]
    interval: timedelta = FREQUENT_INTERVAL

    @property
    def name(self) -> str:
        return f"{self.process_batch.__module__}.{self.process_batch.__name__}"

    def process_due_rows(self) -> int:
        """Process batches, each in its own transaction, until one is not full. Count the rows."""
        total_row_count = 0
        row_count = BATCH_SIZE
        while row_count >= BATCH_SIZE:
            row_count = self.process_batch()
            db.session.commit()
            total_row_count += row_count
        return total_row_count


def run_task(task: PeriodicTask) -> None:
    """Process the task's due rows, and record the time of its success for /health."""
    try:
        if row_count := task.process_due_rows():
            logger.info("Task finished", extra={"task": task.name, "row_count": row_count})
        get_redis().hset(_get_run_times_key(), task.name, get_now().isoformat())
    except Exception:
        # Celery would log the exception's message, which can hold personal data.
        logger.exception("Task failed", extra={"task": task.name})


def fetch_periodic_run_age() -> timedelta | None:
    """Return the longest time since a frequent task last succeeded, or None if one never has."""
    tasks: list[PeriodicTask] = current_app.extensions["periodic_tasks"]
    names = [task.name for task in tasks if task.interval <= FREQUENT_INTERVAL]
    run_times = get_redis().hmget(_get_run_times_key(), names)
    if None in run_times:
        return None
    return get_now() - min(
        datetime.fromisoformat(run_time.decode()) for run_time in cast(list[bytes], run_times)
    )


def _get_run_times_key() -> str:
    return f"{get_settings().redis_key_prefix}:task-run-times"


def create_celery_app(app: Flask) -> Celery:
    settings: Settings = app.extensions["settings"]
    tasks_by_name: dict[str, PeriodicTask] = {
        task.name: task for task in app.extensions["periodic_tasks"]
    }
    celery_app = Celery("cedo", broker=settings.redis_url)
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
    )

    @celery_app.task(name="run_periodic_task")
    def run_periodic_task(name: str) -> None:
        with app.app_context():
            run_task(tasks_by_name[name])

    for name, task in tasks_by_name.items():
        seconds = task.interval.total_seconds()
        # A run that waited a whole interval is dropped: the next one handles the same rows.
        celery_app.add_periodic_task(seconds, run_periodic_task.s(name), name=name, expires=seconds)
    return celery_app
