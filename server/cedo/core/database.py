"""The database session, and the transaction that spans each request."""

import logging
from collections.abc import Callable
from datetime import datetime
from enum import Enum, StrEnum

import sqlalchemy as sa
from flask import Flask, Response
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, registry

from cedo.core.connection_pool import FairQueuePool
from cedo.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
STATEMENT_TIMEOUT_MS = 10_000
# A connection whose other end has vanished is closed after about this time.
DEAD_PEER_TIMEOUT_MS = 15_000
KEEPALIVE_SECONDS = 5
AUTOCOMMIT_BIND = "autocommit"

logger = logging.getLogger(__name__)


def _list_enum_values(enum_class: type[Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Model(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            datetime: sa.DateTime(timezone=True),
            float: sa.Double(),
            str: sa.Text(),
            StrEnum: sa.Enum(
                StrEnum, native_enum=False, length=30, values_callable=_list_enum_values
            ),
        },
    )


db = SQLAlchemy(model_class=Model, session_options={"expire_on_commit": False})


def parse_database_url(database_url: str) -> sa.URL:
    """Select the psycopg driver for a `postgresql://` or `postgres://` URL."""
    return sa.make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask, settings: Settings) -> None:
    # PostgreSQL also probes the connection, so that a vanished host's row locks are released.
    session_settings = {
        "timezone": "UTC",
        "statement_timeout": STATEMENT_TIMEOUT_MS,
        "tcp_keepalives_idle": KEEPALIVE_SECONDS,
        "tcp_keepalives_interval": KEEPALIVE_SECONDS,
        "tcp_user_timeout": DEAD_PEER_TIMEOUT_MS,
    }
    # No pool_pre_ping, which costs every request a round trip: after a restart of PostgreSQL, the
    # first failure replaces all of a pool's connections.
    engine_options = {
        "url": parse_database_url(settings.database_url),
        "poolclass": FairQueuePool,
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": CONNECT_TIMEOUT_SECONDS,
        # Exceptions are logged, and statement parameters hold positions and e-mail addresses.
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "keepalives_idle": KEEPALIVE_SECONDS,
            "keepalives_interval": KEEPALIVE_SECONDS,
            "tcp_user_timeout": DEAD_PEER_TIMEOUT_MS,
            "options": " ".join(f"-c {name}={value}" for name, value in session_settings.items()),
        },
    }
    app.config["SQLALCHEMY_BINDS"] = {
        None: engine_options,
        AUTOCOMMIT_BIND: {**engine_options, "isolation_level": "AUTOCOMMIT"},
    }
    db.init_app(app)
    app.after_request(_end_request_transaction)


def _end_request_transaction(response: Response) -> Response:
    # ROLLBACK discards psycopg's prepared statements, so read-only requests also commit.
    if response.status_code < 400:
        db.session.commit()
    else:
        db.session.rollback()
    return response


def connect_in_autocommit() -> sa.Connection:
    """Return a connection outside the request's transaction, for the most frequent statements.

    It saves the round trips of BEGIN and COMMIT, and the cost of an ORM session.
    """
    return db.engines[AUTOCOMMIT_BIND].connect()


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` if the current transaction commits, once its connection is released.

    An exception from `callback` is logged and does not fail the request.
    """
    db.session.info.setdefault("pending_callbacks", []).append(callback)


@sa.event.listens_for(db.session, "after_commit")
def _accept_callbacks(session: Session) -> None:
    session.info["accepted_callbacks"] = session.info.pop("pending_callbacks", [])


@sa.event.listens_for(db.session, "after_transaction_end")
def _run_accepted_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is not None:
        return
    session.info.pop("pending_callbacks", None)
    for callback in session.info.pop("accepted_callbacks", []):
        try:
            callback()
        except Exception:
            logger.exception("An after-commit callback failed")
