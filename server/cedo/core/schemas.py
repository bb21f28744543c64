"""The base class and the field types of request and response schemas."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from cedo.core.geometry import MAX_LATITUDE, Position

MIN_YEAR = 2020
MAX_YEAR = 2099
# PostgreSQL cannot store NUL, and no other control character belongs in one line of text.
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"
DATE_PREFIX = re.compile(r"\d{4}-\d{2}-\d{2}")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )


def _refuse_boolean(value: object) -> object:
    """Pydantic reads true as 1. Its strict mode would refuse the text of a query string too."""
    if isinstance(value, bool):
        raise ValueError(f"value must be a number, got {value}")
    return value


def _refuse_unix_time(value: object) -> object:
    """Pydantic reads a number as Unix time, and guesses whether its unit is seconds."""
    if not DATE_PREFIX.match(str(value)):
        raise ValueError("value must be an RFC 3339 time, such as 2027-03-01T09:00:00Z")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be {MIN_YEAR} to {MAX_YEAR}, got {value.year}")
    return value.astimezone(UTC)


Timestamp = Annotated[
    AwareDatetime, BeforeValidator(_refuse_unix_time), AfterValidator(_convert_to_utc)
]
Latitude = Annotated[
    float, Field(ge=-MAX_LATITUDE, le=MAX_LATITUDE), BeforeValidator(_refuse_boolean)
]
Longitude = Annotated[float, Field(ge=-180, le=180), BeforeValidator(_refuse_boolean)]


class PositionSchema(Schema):
    """A position in WGS 84 degrees."""

    lat: Latitude
    lng: Longitude

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)


class ErrorResponse(Schema):
    code: str = Field(description="Stable identifier of the cause.")
    message: str = Field(description="Text for the user, in the language of Accept-Language.")
    detail: str = Field(description="Technical explanation.")
