"""Periodic tasks, and the Celery application that runs them."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from celery import Celery
from flask import Flask

from cedo.core.database import db
from cedo.core.settings import Settings

BATCH_SIZE = 200


@dataclass(frozen=True)
class PeriodicTask:
    """`process_batch` handles at most BATCH_SIZE due rows and returns how many it handled."""

    process_batch: Callable[[], int]
    interval: timedelta = timedelta(seconds=10)

    @property
    def name(self) -> str:
        return f"{self.process_batch.__module__}.{self.process_batch.__name__}"

    def process_due_rows(self) -> None:
        """Process batches, each in its own transaction, until one is not full."""
        row_count = BATCH_SIZE
        while row_count >= BATCH_SIZE:
            row_count = self.process_batch()
            db.session.commit()


def create_celery_app(app: Flask) -> Celery:
    settings: Settings = app.extensions["settings"]
    tasks_by_name: dict[str, PeriodicTask] = {
        task.name: task for task in app.extensions["periodic_tasks"]
    }
    celery_app = Celery("cedo", broker=settings.redis_url)
    celery_app.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:"},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
    )

    @celery_app.task(name="run_periodic_task")
    def run_periodic_task(name: str) -> None:
        with app.app_context():
            tasks_by_name[name].process_due_rows()

    for name, task in tasks_by_name.items():
        seconds = task.interval.total_seconds()
        # A run that waited a whole interval is dropped: the next one handles the same rows.
        celery_app.add_periodic_task(seconds, run_periodic_task.s(name), name=name, expires=seconds)
    return celery_app
