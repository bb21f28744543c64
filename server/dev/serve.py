"""Starts and stops the processes of the dev server."""

import os
import signal
import subprocess
import sys
import tempfile
import threading
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path

import click
import httpx
import sqlalchemy as sa
from flask import Flask

from cedo.core.database import db
from cedo.users.models import User
from dev import services
from dev.app import create_dev_app
from dev.demo.accounts import INVITER_CODE, INVITER_EMAIL, SEEKER_CREDITS, SEEKER_EMAIL
from dev.demo.seed import import_map_data, seed_demo_data
from dev.demo.staff import STAFF_EMAIL
from dev.shared_state import SharedState
from dev.smtp_sink import LOOPBACK_ADDRESS, Email, run_smtp_sink
from dev.traffic import simulate_traffic
from tests.support.fake_payment_gateway import ACCEPTED_CARD

HOST = os.environ.get("HOST") or LOOPBACK_ADDRESS
PORT = int(os.environ.get("PORT") or 8000)
LOCAL_URL = f"http://{LOOPBACK_ADDRESS if HOST == '0.0.0.0' else HOST}:{PORT}"
DEFAULT_MAP_DATA_DIRECTORY = services.SERVER_DIRECTORY.parent.parent / "shared" / "map-data"
POLL_INTERVAL_SECONDS = 0.2


@click.command("serve")
@click.option("--worker/--no-worker", default=True, help="Run the periodic tasks.")
@click.option("--traffic/--no-traffic", default=True, help="Run the demo drivers.")
@click.option("--temporary", is_flag=True, help="Use a new database, dropped on exit.")
@click.option("--reload", is_flag=True, help="Restart the API when its code changes.")
def run_dev_server(worker: bool, traffic: bool, temporary: bool, reload: bool) -> None:
    """Run the API, the worker, an SMTP sink and demo drivers until interrupted."""
    stop_event = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: stop_event.set())

    with ExitStack() as stack:
        app = _prepare_app(stack, temporary)
        map_data_directory = None if temporary else _find_map_data_directory()
        if _is_database_empty(app):
            # A kept database keeps its clock, or its latest stays would lie in the future.
            app.extensions["dev_shared_state"].reset_clock()
            seed_demo_data(app, map_data_directory)

        processes = [stack.enter_context(_run_api(reload))]
        if worker:
            processes.append(stack.enter_context(_run_worker()))

        _wait_until(_is_api_ready, processes, stop_event)
        _print_addresses()

        def populate_map() -> None:
            if map_data_directory:
                import_map_data(app, map_data_directory)
            if traffic:
                simulate_traffic(app, LOCAL_URL, stop_event)

        threading.Thread(target=populate_map, daemon=True).start()
        _wait_until(stop_event.is_set, processes, stop_event)


def _prepare_app(stack: ExitStack, temporary: bool) -> Flask:
    """Prepare the services, and put their settings in the environment of the child processes."""
    services.check_services()
    if temporary:
        database_url = stack.enter_context(services.create_temporary_database())
        redis_key_prefix = stack.enter_context(services.create_temporary_redis_prefix())
    else:
        database_url = services.DATABASE_URL
        database_name = str(sa.make_url(database_url).database)
        redis_key_prefix = os.environ.get("REDIS_KEY_PREFIX") or database_name
        services.create_database_if_missing(database_url)
        services.migrate_database(database_url)

    shared_state = SharedState(services.REDIS_URL, redis_key_prefix)

    def receive_email(email: Email) -> None:
        shared_state.store_email(email)
        click.echo(f"Mail to {email.recipient}: {email.subject}")

    os.environ.setdefault("PUBLIC_URL", LOCAL_URL)
    os.environ.update(
        DATABASE_URL=database_url,
        REDIS_URL=services.REDIS_URL,
        REDIS_KEY_PREFIX=redis_key_prefix,
        SECRET_KEY="development-only-secret-key-of-cedo",
        MAIL_SERVER=LOOPBACK_ADDRESS,
        MAIL_PORT=str(stack.enter_context(run_smtp_sink(receive_email))),
        MAIL_SECURITY="none",
        MAIL_SENDER="Cedo <cedo@example.com>",
        # Every test account signs in from loopback.
        SIGN_IN_REQUESTS_PER_IP_PER_HOUR="100000",
    )
    return create_dev_app()


def _find_map_data_directory() -> Path | None:
    directory = Path(os.environ.get("MAP_DATA_DIR", DEFAULT_MAP_DATA_DIRECTORY))
    return directory if any(directory.glob("*.pmtiles")) else None


def _is_database_empty(app: Flask) -> bool:
    with app.app_context():
        return db.session.scalar(sa.select(User.id).limit(1)) is None


@contextmanager
def _run_api(reload: bool) -> Iterator[subprocess.Popen[bytes]]:
    arguments = [
        "dev.app:create_dev_app()",
        f"--bind={HOST}:{PORT}",
        "--worker-class=gevent",
        "--graceful-timeout=1",
        "--timeout=120",
        "--log-level=error",
        "--no-control-socket",
        *(["--reload"] if reload else []),
    ]
    with _run_module("gunicorn", arguments) as process:
        yield process


@contextmanager
def _run_worker() -> Iterator[subprocess.Popen[bytes]]:
    with tempfile.TemporaryDirectory() as schedule_directory:
        arguments = [
            "--quiet",
            "--app=dev.worker",
            "worker",
            "--beat",
            f"--schedule={schedule_directory}/schedule",
            "--pool=solo",
        ]
        with _run_module("celery", arguments) as process:
            yield process


@contextmanager
def _run_module(module: str, arguments: list[str]) -> Iterator[subprocess.Popen[bytes]]:
    command = [sys.executable, "-m", module, *arguments]
    # In a session of its own, a child gets one signal from here and none from Ctrl-C.
    with subprocess.Popen(
        command, cwd=services.SERVER_DIRECTORY, start_new_session=True
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


def _wait_until(
    condition: Callable[[], bool],
    processes: list[subprocess.Popen[bytes]],
    stop_event: threading.Event,
) -> None:
    while not stop_event.wait(POLL_INTERVAL_SECONDS) and not condition():
        for process in processes:
            if process.poll() is not None:
                raise click.ClickException(f"A server process exited with {process.returncode}")


def _is_api_ready() -> bool:
    with suppress(httpx.TransportError):
        return httpx.get(f"{LOCAL_URL}/health", trust_env=False).is_success
    return False


def _print_addresses() -> None:
    click.echo(
        f"API ready at {LOCAL_URL}, staff console at {LOCAL_URL}/admin\n"
        f"Business form at {LOCAL_URL}/business, "
        f"demo counter at {LOCAL_URL}/counter/lavaggio-demo\n"
        "Sign in with any address; its code is printed here. Test logins:\n"
        f"  {INVITER_EMAIL}  driver with the invitation code {INVITER_CODE}\n"
        f"  {SEEKER_EMAIL}  driver with {SEEKER_CREDITS} credits\n"
        f"  {STAFF_EMAIL}   staff console\n"
        f"Test card: {ACCEPTED_CARD}, with any future expiry and any CVC"
    )
