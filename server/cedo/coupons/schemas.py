from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, StrictInt, model_validator

from cedo.core.geometry import Position
from cedo.core.schemas import Latitude, Longitude, Schema
from cedo.coupons.models import BusinessCategory, RedemptionState

MAX_RADIUS_METERS = 2_000_000
CURSOR_PATTERN = r"^[0-9]{1,3}\.[0-9]{1,20}(e-[0-9]{2})?_[0-9]{1,4}_[0-9a-f]{32}$"


class BusinessResponse(Schema):
    id: UUID
    name: str
    category: BusinessCategory
    address: str
    lat: float
    lng: float
    image_path: str | None = Field(description="The path of a JPEG, which needs no token.")


class CouponSummary(Schema):
    id: UUID
    title: str
    terms: str
    credit_cost: int
    valid_until: date = Field(description="The last day of validity, in Europe/Rome.")
    expires_at: datetime = Field(description="The last second of that day.")
    stock: int | None = Field(description="The units left. Null means unlimited.")


class CouponResponse(CouponSummary):
    business: BusinessResponse


class CouponPage(Schema):
    items: list[CouponResponse]
    next_cursor: str | None


class CouponQuery(Schema):
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius_meters: int | None = Field(default=None, gt=0, le=MAX_RADIUS_METERS)
    cursor: str | None = Field(
        default=None, pattern=CURSOR_PATTERN, description="The `nextCursor` of the previous page."
    )

    @property
    def position(self) -> Position | None:
        return None if self.lat is None or self.lng is None else Position(self.lat, self.lng)

    @model_validator(mode="after")
    def require_complete_position(self) -> Self:
        if self.position is None and (self.lat, self.lng, self.radius_meters) != (None,) * 3:
            raise ValueError("lat and lng must be given together, and radiusMeters needs both")
        return self


class NearbyBusinessResponse(BusinessResponse):
    coupons: list[CouponSummary]


class BusinessList(Schema):
    items: list[NearbyBusinessResponse]


class RedeemRequest(Schema):
    id: UUID
    coupon_id: UUID
    credit_cost: StrictInt | None = Field(
        default=None, description="The cost that the driver confirmed. Any other is refused."
    )


class RedeemedCouponResponse(Schema):
    id: UUID
    valid_until: date
    expires_at: datetime
    business: BusinessResponse


class RedemptionResponse(Schema):
    id: UUID
    code: str
    state: RedemptionState
    title: str
    terms: str
    credit_cost: int
    issued_at: datetime
    used_at: datetime | None
    coupon: RedeemedCouponResponse


class RedemptionPage(Schema):
    items: list[RedemptionResponse]
    next_cursor: str | None
