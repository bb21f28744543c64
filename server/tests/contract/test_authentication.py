import re
from uuid import uuid4

import pytest

from tests.support.clients import read_error
from tests.support.openapi import DOCUMENT, OPERATIONS

PUBLIC_OPERATIONS = {"GET /health", "POST /auth/request-code", "POST /auth/verify"}
PROTECTED_OPERATIONS = [item for item in OPERATIONS if str(item) not in PUBLIC_OPERATIONS]
PAGE_BLUEPRINTS = ("admin.", "business_portal.", "privacy.page.")


def list_refusals(client, **options):
    """Call every protected operation, and return the errors by operation."""
    return {
        str(operation): read_error(
            operation.send_request(
                client, dict.fromkeys(operation.list_id_names(), str(uuid4())), **options
            )
        )
        for operation in PROTECTED_OPERATIONS
    }


ALL_UNAUTHORIZED = {str(operation): (401, "unauthorized") for operation in PROTECTED_OPERATIONS}


def test_document_is_current(app):
    assert app.spec == DOCUMENT, "openapi.json is stale: run `npm run generate:api`"


def test_document_omits_only_pages_and_public_files(app):
    paths = {
        re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        if not rule.endpoint.startswith(PAGE_BLUEPRINTS)
    }

    assert paths - DOCUMENT["paths"].keys() == {
        "/business-images/{image_id}.jpg",
        "/openapi.json",
        "/static/{filename}",
    }


def test_every_route_refuses_a_request_without_a_token(client):
    assert list_refusals(client) == ALL_UNAUTHORIZED


@pytest.mark.parametrize("header", ["Bearer", "Bearer unknown", "Bearer è", "Basic YTpi"])
def test_every_route_refuses_an_invalid_token(client, header):
    assert list_refusals(client, headers={"Authorization": header}) == ALL_UNAUTHORIZED


def test_every_route_refuses_the_token_of_a_deleted_account(driver):
    driver.delete("/me")

    assert list_refusals(driver) == ALL_UNAUTHORIZED


def test_no_response_may_be_cached(driver):
    paths = [item.path for item in OPERATIONS if item.method == "get" and "{" not in item.path]

    assert {driver.get(path).headers["Cache-Control"] for path in paths} == {"no-store"}
