"""Payment zones: their lookup by position, and the tariffs that staff edit."""

from collections.abc import Iterable
from typing import Annotated
from uuid import UUID

import sqlalchemy as sa
from pydantic import AfterValidator, BaseModel, ConfigDict, Field

from cedo.core.database import db
from cedo.core.geometry import Position
from cedo.geodata.polygons import find_intersecting, measure_distance
from cedo.payments import errors
from cedo.payments.gateway import find_payment_gateway
from cedo.payments.models import PaymentCity, PaymentZone, TariffColumns
from cedo.payments.paid_hours import normalize_paid_hours

MAX_RATE_PER_HOUR_CENTS = 5000
MIN_MAX_STAY_MINUTES = 5
MAX_MAX_STAY_MINUTES = 24 * 60
# With a less accurate fix, the driver places the pin by hand.
MAX_ACCURACY_METERS = 50

ENABLED_ZONES = sa.select(PaymentZone).where(PaymentZone.city.has(PaymentCity.enabled))


class TariffSettings(BaseModel):
    """The validated values of `TariffColumns`."""

    model_config = ConfigDict(frozen=True, from_attributes=True)

    rate_per_hour_cents: int = Field(ge=1, le=MAX_RATE_PER_HOUR_CENTS)
    paid_hours: Annotated[str, AfterValidator(normalize_paid_hours)] = ""
    holidays_free: bool = False
    max_stay_minutes: int | None = Field(
        default=None, ge=MIN_MAX_STAY_MINUTES, le=MAX_MAX_STAY_MINUTES
    )


def apply_tariff(target: TariffColumns, source: TariffColumns | TariffSettings) -> None:
    target.rate_per_hour_cents = source.rate_per_hour_cents
    target.paid_hours = source.paid_hours
    target.holidays_free = source.holidays_free
    target.max_stay_minutes = source.max_stay_minutes


def edit_tariffs(zones: Iterable[PaymentZone], tariff: TariffSettings) -> None:
    """Set the tariff of new sessions, and protect it from later imports."""
    for zone in zones:
        apply_tariff(zone, tariff)
        zone.tariff_edited = True


def list_offered_zones(position: Position, accuracy_meters: float) -> list[PaymentZone]:
    """Return the zones that the accuracy circle touches, if one of them contains `position`.

    The nearest is first, and of overlapping zones the smallest.
    """
    if find_payment_gateway() is None:
        return []
    zones = find_intersecting(
        ENABLED_ZONES, PaymentZone, position, min(accuracy_meters, MAX_ACCURACY_METERS)
    )
    distances = {zone: measure_distance(zone.geometry, position) for zone in zones}
    if 0 not in distances.values():
        return []
    return sorted(zones, key=lambda zone: (distances[zone], zone.geometry.area, zone.name))


def get_zone(zone_id: UUID) -> PaymentZone:
    zone = db.session.scalar(ENABLED_ZONES.where(PaymentZone.id == zone_id))
    if zone is None or find_payment_gateway() is None:
        raise errors.ZoneUnavailableError(f"zone_id {zone_id} is not a zone of an enabled city")
    return zone


def get_zone_at(zone_id: UUID, position: Position) -> PaymentZone:
    zone = get_zone(zone_id)
    if zone not in list_offered_zones(position, MAX_ACCURACY_METERS):
        raise errors.OutsideZoneError(f"the stay's position is outside zone_id {zone_id}")
    return zone
