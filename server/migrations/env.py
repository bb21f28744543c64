"""Runs migrations on DATABASE_URL, or on the `database_url` attribute of the Alembic config."""

import os

import sqlalchemy as sa
from alembic import context
from sqlalchemy.dialects.postgresql.base import ischema_names

import cedo.app  # noqa: F401  # Imports every model.
from cedo.core.database import Model, parse_database_url
from cedo.core.nearby import Point

# Lets `alembic check` reflect the map_point columns.
ischema_names["point"] = Point

database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("Missing or invalid settings: DATABASE_URL")

engine = sa.create_engine(parse_database_url(database_url), poolclass=sa.NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
