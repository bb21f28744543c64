import alembic.command
import sqlalchemy as sa
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from cedo.core.database import Model, db, parse_database_url
from dev import services


def test_models_match_the_migrations(app):
    migration_context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(migration_context, Model.metadata) == []


def test_downgrade_removes_every_table():
    with services.create_temporary_database() as database_url:
        alembic.command.downgrade(services.build_alembic_config(database_url), "base")
        engine = sa.create_engine(parse_database_url(database_url), poolclass=sa.NullPool)

        assert sa.inspect(engine).get_table_names() == ["alembic_version"]
