"""Routes that only the dev server has."""

from ipaddress import ip_address
from typing import Any

from apiflask import APIBlueprint
from flask import current_app, request
from pydantic import Field

from cedo.app import PERIODIC_TASKS
from cedo.auth.schemas import CodeRequest
from cedo.core.clock import get_now
from cedo.core.errors import NotFoundError
from cedo.core.schemas import Schema
from dev.shared_state import SharedState

SECONDS_PER_YEAR = 366 * 24 * 60 * 60

blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)


class AdvanceClockRequest(Schema):
    advance_seconds: int = Field(ge=0, le=SECONDS_PER_YEAR)


@blueprint.before_request
def require_loopback() -> None:
    if not ip_address(str(request.remote_addr)).is_loopback:
        raise NotFoundError("/dev routes answer only requests from loopback")


@blueprint.get("/emails")
@blueprint.input(CodeRequest, location="query", arg_name="query")
def list_emails(query: CodeRequest) -> dict[str, Any]:
    return {"items": _get_shared_state().list_emails(query.email)}


@blueprint.post("/clock")
@blueprint.input(AdvanceClockRequest, arg_name="body")
def advance_clock(body: AdvanceClockRequest) -> dict[str, Any]:
    """Advance the clock of every dev process, and run the tasks that fall due."""
    _get_shared_state().advance_clock(body.advance_seconds)
    for task in PERIODIC_TASKS:
        task.process_due_rows()
    return {"now": get_now()}


def _get_shared_state() -> SharedState:
    shared_state: SharedState = current_app.extensions["dev_shared_state"]
    return shared_state
