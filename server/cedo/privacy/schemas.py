"""The export of an account. No field identifies another user or a staff member."""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from cedo.abuse.models import FlagKind, FlagState
from cedo.core.locales import Locale
from cedo.core.schemas import Schema
from cedo.coupons.schemas import RedemptionResponse
from cedo.credits.schemas import CreditEntryResponse
from cedo.parking.schemas import CarResponse, StayResponse
from cedo.payments.schemas import CardResponse, PaymentSessionResponse
from cedo.push.models import Platform
from cedo.spaces.models import SpaceState


class ExportedAccount(Schema):
    id: UUID
    email: str
    invite_code: str
    credit_balance: int
    reminder_lead_min: int
    locale: Locale
    redeeming_suspended: bool
    created_at: datetime


class ExportedCar(CarResponse):
    created_at: datetime
    deleted_at: datetime | None


class ExportedStay(StayResponse):
    deleted_at: datetime | None


class ExportedCard(CardResponse):
    last_used_at: datetime
    deleted_at: datetime | None


class ExportedSpace(Schema):
    id: UUID
    lat: float
    lng: float
    street: str | None
    taken_at: datetime | None


class ExportedSharedSpace(ExportedSpace):
    stay_id: UUID
    free_at: datetime
    state: SpaceState
    departure_confirmed: bool


class ExportedTakenSpace(ExportedSpace):
    taker_distance_meters: int | None


class ExportedReportedSpace(Schema):
    id: UUID


class ExportedEnRouteSpace(Schema):
    space_id: UUID
    expires_at: datetime


class ExportedSession(Schema):
    expires_at: datetime


class ExportedPushToken(Schema):
    token: str
    platform: Platform


class ExportedAbuseFlag(Schema):
    kind: FlagKind
    state: FlagState
    suspicious_count: int
    examined_count: int
    event_times: list[datetime]
    created_at: datetime
    reviewed_at: datetime | None


class ExportedStaffAction(Schema):
    action: str
    changes: list[list[Any]] = Field(description="[field name, old value, new value] triples.")
    created_at: datetime


class AccountExport(Schema):
    exported_at: datetime
    account: ExportedAccount
    cars: list[ExportedCar]
    stays: list[ExportedStay]
    shared_spaces: list[ExportedSharedSpace]
    taken_spaces: list[ExportedTakenSpace]
    reported_spaces: list[ExportedReportedSpace]
    en_route_spaces: list[ExportedEnRouteSpace]
    credit_entries: list[CreditEntryResponse]
    redemptions: list[RedemptionResponse]
    cards: list[ExportedCard]
    payment_sessions: list[PaymentSessionResponse]
    sessions: list[ExportedSession] = Field(description="One for each signed-in device.")
    push_tokens: list[ExportedPushToken]
    abuse_flags: list[ExportedAbuseFlag]
    staff_actions: list[ExportedStaffAction]
