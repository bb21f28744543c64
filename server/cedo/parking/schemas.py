import re
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from cedo.core.locales import Locale
from cedo.core.pagination import PageQuery
from cedo.core.schemas import SINGLE_LINE_PATTERN, PositionSchema, Schema, Timestamp
from cedo.parking.models import (
    MAX_COLOUR_LENGTH,
    MAX_NICKNAME_LENGTH,
    MAX_PLATE_LENGTH,
    StayState,
)
from cedo.payments.schemas import PaymentSessionResponse


def normalize_plate(typed_plate: str) -> str:
    """Remove separators. Any letters and digits remain valid: old and foreign plates vary."""
    plate = re.sub(r"[\s.·–—-]", "", typed_plate).upper()
    if not (plate.isalnum() and 2 <= len(plate) <= MAX_PLATE_LENGTH):
        raise ValueError(f"plate must be 2 to {MAX_PLATE_LENGTH} letters or digits")
    return plate


Nickname = Annotated[
    str, Field(min_length=1, max_length=MAX_NICKNAME_LENGTH, pattern=SINGLE_LINE_PATTERN)
]
Plate = Annotated[str, Field(max_length=30), AfterValidator(normalize_plate)]
Colour = Annotated[str, Field(max_length=MAX_COLOUR_LENGTH, pattern=SINGLE_LINE_PATTERN)]


class CreateCarRequest(Schema):
    id: UUID
    nickname: Nickname
    plate: Plate
    colour: Colour | None = None


class UpdateCarRequest(Schema):
    """An omitted field is unchanged. A null `colour` removes the colour."""

    nickname: Nickname | None = None
    plate: Plate | None = None
    colour: Colour | None = None


class CarResponse(Schema):
    id: UUID
    nickname: str
    plate: str
    colour: str | None


class CarList(Schema):
    items: list[CarResponse]


class CreateStayRequest(PositionSchema):
    id: UUID
    car_id: UUID
    start_at: Timestamp
    planned_end_at: Timestamp
    shared: StrictBool


class ExtendStayRequest(Schema):
    planned_end_at: Timestamp


class EndStayRequest(Schema):
    ended_at: Timestamp | None = Field(default=None, description="The default is now.")


class StayListQuery(PageQuery):
    state: Literal["open", "ended"] | None = None


class StayResponse(Schema):
    id: UUID
    car_id: UUID
    lat: float | None
    lng: float | None
    street: str | None
    city: str | None
    address: str | None
    start_at: datetime
    planned_end_at: datetime
    ended_at: datetime | None
    shared: bool
    state: StayState
    space_id: UUID | None
    payment: PaymentSessionResponse | None = Field(description="The latest payment session.")


class StayPage(Schema):
    items: list[StayResponse]
    next_cursor: str | None


class UpdateSettingsRequest(Schema):
    reminder_lead_min: Literal[5, 10, 15] | None = None
    locale: Locale | None = None
