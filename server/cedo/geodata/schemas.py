from uuid import UUID

from pydantic import Field

from cedo.core.schemas import Schema


class AddressResponse(Schema):
    """Both fields are null where no street is near."""

    street: str | None
    city: str | None


class CarParkResponse(Schema):
    id: UUID
    name: str
    capacity: int | None = Field(description="Total spaces, not free ones. Null if unknown.")
    lat: float
    lng: float


class CarParkList(Schema):
    items: list[CarParkResponse]


class RestrictedZoneResponse(Schema):
    id: UUID
    name: str
    type: str | None = Field(description="The municipality's own category, such as ZTL.")


class RestrictedZoneList(Schema):
    items: list[RestrictedZoneResponse]
