"""Fixtures. Each test process has its own database, and requests really commit."""

import pytest
import socketio

from cedo.app import PERIODIC_TASKS, create_app
from cedo.core.database import db
from cedo.core.settings import Settings
from dev import services
from dev.fake_push_sender import FakePushSender
from dev.smtp_sink import LOOPBACK_ADDRESS, run_smtp_sink
from tests.support.clients import Driver, IsolatedClient
from tests.support.clock import FakeClock
from tests.support.database import delete_all_rows

pytest_plugins = ["tests.support.browser", "tests.support.full_account"]


def pytest_sessionstart():
    try:
        services.check_services()
    except services.ServiceError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def received_emails():
    return []


@pytest.fixture(scope="session")
def settings(received_emails):
    with (
        services.create_temporary_database() as database_url,
        services.create_temporary_redis_prefix() as redis_key_prefix,
        run_smtp_sink(received_emails.append) as mail_port,
    ):
        yield Settings(
            database_url=database_url,
            redis_url=services.REDIS_URL,
            redis_key_prefix=redis_key_prefix,
            secret_key="test-secret-key-of-32-characters",
            public_url="http://localhost",
            mail_server=LOOPBACK_ADDRESS,
            mail_port=mail_port,
            mail_security="none",
            mail_sender="Cedo <cedo@example.com>",
        )


@pytest.fixture(scope="session")
def session_app(settings):
    app = create_app(
        settings,
        push_sender=FakePushSender(),
        payment_gateway=None,
        clock=FakeClock(),
        # Flask-SocketIO's test client cannot be used with a message queue.
        socket_options={"client_manager": socketio.Manager(), "async_mode": "threading"},
    )
    app.test_client_class = IsolatedClient
    yield app
    with app.app_context():
        for engine in db.engines.values():
            engine.dispose()


@pytest.fixture
def app(session_app, received_emails):
    """The app, inside an application context, with an empty database and new stand-ins."""
    received_emails.clear()
    session_app.extensions.update(
        clock=FakeClock(), push_sender=FakePushSender(), payment_gateway=None
    )
    with session_app.app_context():
        yield session_app
        delete_all_rows()


@pytest.fixture
def clock(app):
    return app.extensions["clock"]


@pytest.fixture
def push_sender(app):
    return app.extensions["push_sender"]


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def driver(app):
    return Driver(app)


@pytest.fixture
def seeker(app):
    return Driver(app)


@pytest.fixture
def run_tasks(app):
    """A function that runs every periodic task once, as the worker does."""

    def run_periodic_tasks():
        db.session.commit()
        for task in PERIODIC_TASKS:
            with app.app_context():
                task.process_due_rows()
        db.session.expire_all()

    return run_periodic_tasks
