"""Preparation of PostgreSQL and Redis for development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import alembic.command
import alembic.config
import psycopg
import redis
import sqlalchemy as sa
from psycopg import sql

SERVER_DIRECTORY = Path(__file__).parent.parent
DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql:///cedo_dev"
REDIS_URL = os.environ.get("REDIS_URL") or "redis://127.0.0.1:6379/0"


class ServiceError(Exception):
    """A service is unusable. The message is one line that names the fix."""


def check_services() -> None:
    _connect_to_postgres(DATABASE_URL).close()
    try:
        with redis.Redis.from_url(REDIS_URL, socket_connect_timeout=5) as client:
            client.ping()
    except redis.RedisError as error:
        raise ServiceError(f"Start Redis, or set REDIS_URL. {error}") from None


def create_database_if_missing(database_url: str) -> None:
    name = str(sa.make_url(database_url).database)
    with _connect_to_postgres(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            role = connection.info.user
            raise ServiceError(
                f"Role {role} cannot create databases: as a superuser, ALTER ROLE {role} CREATEDB."
            ) from None


def build_alembic_config(database_url: str) -> alembic.config.Config:
    return alembic.config.Config(
        SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    alembic.command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL."""
    name = f"cedo_temporary_{secrets.token_hex(6)}"
    database_url = sa.make_url(DATABASE_URL).set(database=name).render_as_string(False)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with _connect_to_postgres(database_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))


@contextmanager
def create_temporary_redis_prefix() -> Iterator[str]:
    prefix = f"cedo_temporary_{secrets.token_hex(6)}"
    try:
        yield prefix
    finally:
        with redis.Redis.from_url(REDIS_URL) as client:
            for key in client.scan_iter(f"{prefix}:*"):
                client.delete(key)


def _connect_to_postgres(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the server that `database_url` names."""
    url = sa.make_url(database_url).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(url.render_as_string(False), autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        if "role" in cause:
            fix = "Create your PostgreSQL role (sudo -u postgres createuser --createdb $USER)"
        else:
            fix = "Start PostgreSQL"
        raise ServiceError(f"{fix}, or set DATABASE_URL. {cause}") from None
