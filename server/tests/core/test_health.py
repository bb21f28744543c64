import pytest
import sqlalchemy as sa

from cedo.app import PERIODIC_TASKS
from cedo.core.database import AUTOCOMMIT_BIND, connect_in_autocommit, db
from cedo.core.redis_client import get_redis
from cedo.core.tasks import PeriodicTask, run_task
from tests.support.clients import read_error


@pytest.fixture(autouse=True)
def delete_run_times(app, settings):
    get_redis().delete(f"{settings.redis_key_prefix}:task-run-times")


def run_all_tasks():
    for task in PERIODIC_TASKS:
        run_task(task)


def raise_error():
    raise RuntimeError("injected failure")


def terminate_pooled_connections():
    db.engines[AUTOCOMMIT_BIND].dispose()
    with connect_in_autocommit() as first, connect_in_autocommit() as second:
        process_ids = [each.scalar(sa.select(sa.func.pg_backend_pid())) for each in (first, second)]
    for process_id in process_ids:
        db.session.execute(sa.text(f"SELECT pg_terminate_backend({process_id}, 8000)"))


def test_health_reports_the_age_of_the_last_periodic_run(client, clock):
    run_all_tasks()
    clock.advance(seconds=7)

    assert client.get("/health").json == {
        "status": "ok",
        "database": "ok",
        "redis": "ok",
        "periodicRunAgeSeconds": 7,
    }


def test_health_is_degraded_before_the_first_periodic_run(client):
    health = client.get("/health").json

    assert (health["status"], health["periodicRunAgeSeconds"]) == ("degraded", None)


def test_one_failing_task_degrades_health(app, client, clock, monkeypatch):
    outcomes = iter([lambda: 0, raise_error])
    failing_task = PeriodicTask(lambda: next(outcomes)())
    monkeypatch.setitem(app.extensions, "periodic_tasks", [*PERIODIC_TASKS, failing_task])
    run_task(failing_task)
    clock.advance(seconds=61)
    run_all_tasks()
    run_task(failing_task)

    health = client.get("/health").json

    assert (health["status"], health["periodicRunAgeSeconds"]) == ("degraded", 61)


def test_health_answers_200_without_redis(client, stalled_redis):
    response = client.get("/health")

    assert (response.status_code, response.json["redis"]) == (200, "unavailable")


def test_health_answers_503_on_a_lost_database_connection(client):
    terminate_pooled_connections()

    assert read_error(client.get("/health")) == (503, "service_unavailable")


def test_one_failure_replaces_every_lost_connection_of_the_pool(client):
    terminate_pooled_connections()

    assert [client.get("/health").status_code for _ in range(3)] == [503, 200, 200]
