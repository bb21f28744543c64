from contextlib import contextmanager

import sqlalchemy as sa

from cedo.core.database import Model, db


def delete_all_rows():
    db.session.rollback()
    for table in reversed(Model.metadata.sorted_tables):
        db.session.execute(table.delete())
    db.session.commit()
    db.session.expunge_all()


@contextmanager
def record_statements():
    """Yield a list that collects the SQL statements executed in the block."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    sa.event.listen(sa.Engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        sa.event.remove(sa.Engine, "before_cursor_execute", record_statement)


def count_rows(model):
    return db.session.scalar(sa.select(sa.func.count()).select_from(model))
