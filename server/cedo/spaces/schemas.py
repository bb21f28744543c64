from datetime import datetime
from uuid import UUID

from cedo.core.schemas import PositionSchema, Schema
from cedo.spaces.models import SpaceState


class SpaceResponse(Schema):
    """Everything that other users can learn about a space."""

    id: UUID
    lat: float
    lng: float
    street: str | None
    free_at: datetime
    state: SpaceState
    departure_confirmed: bool
    en_route_count: int
    reported_occupied: bool


class SpaceList(Schema):
    items: list[SpaceResponse]


class TakeSpaceRequest(Schema):
    position: PositionSchema | None = None
