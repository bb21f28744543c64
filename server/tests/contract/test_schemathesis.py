"""Generated requests against openapi.json: no 5xx, and no response outside its schema."""

import hypothesis
import pytest
import schemathesis
from schemathesis import checks
from schemathesis.specs.openapi import checks as openapi_checks

from dev.openapi import OPENAPI_PATH
from tests.support.clock import FakeClock
from tests.support.database import delete_all_rows
from tests.support.full_account import FullAccount, create_catalogue
from tests.support.openapi import OPERATIONS
from tests.support.valid_inputs import build_valid_inputs

CONFIG = {"seed": 1, "phases": {"coverage": {"unexpected-methods": []}}}
GENERATION_SETTINGS = hypothesis.settings(
    max_examples=10,
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
CHECKS = [
    checks.not_a_server_error,
    openapi_checks.status_code_conformance,
    openapi_checks.content_type_conformance,
    openapi_checks.response_schema_conformance,
]
OPERATIONS_BY_LABEL = {str(operation): operation for operation in OPERATIONS}
# They take no input, and would revoke the token of the remaining operations.
SIGN_OUT_LABELS = ["POST /auth/sign-out", "DELETE /me"]

api_schema = schemathesis.openapi.from_path(
    OPENAPI_PATH, config=schemathesis.Config.from_dict(CONFIG)
).exclude(name=SIGN_OUT_LABELS)


@pytest.fixture(scope="module")
def account(session_app, settings, received_emails):
    """One account for all operations: creating it takes longer than testing one of them."""
    session_app.extensions["clock"] = FakeClock()
    with pytest.MonkeyPatch.context() as monkeypatch, session_app.app_context():
        monkeypatch.setattr(settings, "requests_per_user_per_minute", 1_000_000)
        yield FullAccount(session_app, received_emails, create_catalogue(session_app))
        delete_all_rows()


def check_case(case, account):
    app = account.driver.application

    def call_in_new_context(environ, start_response):
        with app.app_context():
            return app(environ, start_response)

    replace_generated_ids(case, account)
    headers = {"Authorization": f"Bearer {account.driver.token}"}
    case.validate_response(case.call(app=call_in_new_context, headers=headers), checks=CHECKS)


def replace_generated_ids(case, account):
    """Refer to existing rows, so that the request gets past the lookup."""
    operation = OPERATIONS_BY_LABEL[case.operation.label]
    valid_inputs = build_valid_inputs(account, operation)
    for values in (case.path_parameters, case.body):
        if isinstance(values, dict):
            names = (values.keys() & operation.list_id_names()) - {"id"}
            values.update({name: valid_inputs[name] for name in names})


@api_schema.exclude(method="DELETE").parametrize()
@GENERATION_SETTINGS
def test_generated_read_or_write_gets_a_documented_response(case, account):
    check_case(case, account)


# Deletions run last, so that the other operations find their rows.
@api_schema.include(method="DELETE").parametrize()
@GENERATION_SETTINGS
def test_generated_deletion_gets_a_documented_response(case, account):
    check_case(case, account)
