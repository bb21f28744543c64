"""The route that phones and load balancers poll."""

from typing import Literal

import sqlalchemy as sa
from apiflask import APIBlueprint

from cedo.core.database import db
from cedo.core.schemas import Schema

blueprint = APIBlueprint("health", __name__)


class HealthResponse(Schema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Report whether the server can reach its database."""
    db.session.execute(sa.select(1))
    return HealthResponse(status="ok")
