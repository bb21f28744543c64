"""Generated values rarely satisfy every rule, so these requests cover each success response."""

import pytest
import schemathesis

from tests.support.openapi import DOCUMENT, OPERATIONS
from tests.support.valid_inputs import build_valid_inputs

API_SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
READS = [operation for operation in OPERATIONS if operation.method == "get"]
WRITES = [operation for operation in OPERATIONS if operation.method != "get"]


def check_success(operation, account):
    response = operation.send_request(account.driver, build_valid_inputs(account, operation))

    assert response.status_code < 300, response.text
    API_SCHEMA[operation.path][operation.method].validate_response(response)


def test_valid_read_succeeds_within_its_schema(account, subtests):
    for operation in READS:
        with subtests.test(str(operation)):
            check_success(operation, account)


@pytest.mark.parametrize("operation", WRITES, ids=str)
def test_valid_write_succeeds_within_its_schema(operation, account):
    check_success(operation, account)
