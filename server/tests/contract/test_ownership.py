"""Each id input of each route, given the id of another user's row."""

from uuid import uuid4

import pytest

from tests.support.full_account import FullAccount
from tests.support.openapi import OPERATIONS
from tests.support.storage_scan import dump_tables, find_values
from tests.support.valid_inputs import build_valid_inputs, get_owned_ids, get_public_ids

# These succeed for any id, because they look only among the caller's own rows.
ALWAYS_SUCCESSFUL = {
    "DELETE /spaces/{space_id}/en-route",
    "GET /payment-zones/{zone_id}/quote",
}


@pytest.fixture
def caller(app, received_emails, catalogue, account):
    return FullAccount(app, received_emails, catalogue)


@pytest.fixture
def check_foreign_ids(account, caller, catalogue, subtests):
    """A function that calls `check(operation, name, inputs)` for each private id input.

    `inputs` holds the other account's id under `name`, and the caller's valid values otherwise.
    """

    def check_inputs(check):
        for operation in OPERATIONS:
            for name in sorted(operation.list_id_names() - get_public_ids(catalogue).keys()):
                with subtests.test(f"{operation} {name}"):
                    foreign_id = get_owned_ids(account, operation)[name]
                    inputs = {**build_valid_inputs(caller, operation), name: foreign_id}
                    check(operation, name, inputs)

    return check_inputs


def test_foreign_id_is_answered_like_an_unknown_id(check_foreign_ids, caller):
    def check_answer(operation, name, inputs):
        response = operation.send_request(caller.driver, inputs)
        if name == "id":
            assert (response.status_code, response.json["code"]) == (409, "id_conflict")
            return
        unknown_id = str(uuid4())
        unknown_response = operation.send_request(caller.driver, {**inputs, name: unknown_id})
        assert response.status_code == 404 or str(operation) in ALWAYS_SUCCESSFUL
        assert response.text.replace(inputs[name], unknown_id) == unknown_response.text

    check_foreign_ids(check_answer)


def test_foreign_id_changes_no_row(check_foreign_ids, caller):
    initial_rows = dump_tables()

    def check_rows(operation, name, inputs):
        operation.send_request(caller.driver, inputs)
        assert dump_tables() == initial_rows

    check_foreign_ids(check_rows)


def test_whole_set_of_foreign_ids_gives_nothing_and_changes_nothing(account, driver, subtests):
    initial_rows = dump_tables()

    for operation in OPERATIONS:
        foreign_ids = get_owned_ids(account, operation)
        if not foreign_ids.keys() & operation.list_id_names():
            continue
        with subtests.test(str(operation)):
            inputs = {**build_valid_inputs(account, operation), **foreign_ids}
            response = operation.send_request(driver, inputs)

            learned_values = find_values(account.list_private_values(), response.text)
            assert set(learned_values) <= set(foreign_ids.values())
            assert dump_tables() == initial_rows
