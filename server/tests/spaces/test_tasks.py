from cedo.core.database import db
from cedo.spaces.tasks import advance_due_spaces
from tests.support.clients import Driver
from tests.support.database import record_statements


def count_statements_for_due_spaces(app, clock, space_count):
    for _ in range(space_count):
        Driver(app).park_car(10)
    clock.advance(minutes=10)
    with record_statements() as statements:
        advance_due_spaces()
        db.session.commit()
    return len(statements)


def test_statement_count_does_not_grow_with_the_due_spaces(app, clock):
    assert [count_statements_for_due_spaces(app, clock, count) for count in (2, 20)] == [5, 5]
