from datetime import datetime
from uuid import UUID

from cedo.core.schemas import Schema
from cedo.credits.models import CreditReason


class CreditEntryResponse(Schema):
    id: UUID
    amount: int
    reason: CreditReason
    description: str | None
    created_at: datetime


class CreditEntryPage(Schema):
    items: list[CreditEntryResponse]
    next_cursor: str | None


class CreditsChangedEvent(Schema):
    entry: CreditEntryResponse
    credit_balance: int
    share_credits_today: int
