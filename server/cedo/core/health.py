"""The route that phones, load balancers and monitoring poll."""

from datetime import timedelta
from typing import Literal

import sqlalchemy as sa
from apiflask import APIBlueprint
from pydantic import Field
from redis import RedisError

from cedo.core.database import connect_in_autocommit
from cedo.core.schemas import Schema
from cedo.core.tasks import fetch_periodic_run_age

MAX_PERIODIC_RUN_AGE = timedelta(minutes=1)

blueprint = APIBlueprint("health", __name__)


class HealthResponse(Schema):
    status: Literal["ok", "degraded"]
    database: Literal["ok"] = Field(description="Without the database the answer is 503.")
    redis: Literal["ok", "unavailable"]
    periodic_run_age_seconds: int | None = Field(
        description="Time since every frequent periodic task last finished; null if unknown."
    )


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Report the database, Redis and the worker. The answer is 200 while drivers can park."""
    with connect_in_autocommit() as connection:
        connection.execute(sa.select(1))

    try:
        age = fetch_periodic_run_age()
    except RedisError:
        return HealthResponse(
            status="degraded", database="ok", redis="unavailable", periodic_run_age_seconds=None
        )
    return HealthResponse(
        status="ok" if age is not None and age <= MAX_PERIODIC_RUN_AGE else "degraded",
        database="ok",
        redis="ok",
        periodic_run_age_seconds=None if age is None else int(age.total_seconds()),
    )
