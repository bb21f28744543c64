from uuid import UUID, uuid4

import sqlalchemy as sa

from cedo.core.clock import get_now, get_today
from cedo.core.database import db
from cedo.core.events import publish_user_event
from cedo.core.pagination import Page, fetch_page
from cedo.credits.errors import InsufficientCreditsError
from cedo.credits.models import CreditEntry, CreditReason
from cedo.credits.schemas import CreditEntryResponse, CreditsChangedEvent
from cedo.users.models import User

SHARE_CREDITS = 1
TAKEN_BONUS_CREDITS = 2
INVITE_CREDITS = 5
DAILY_SHARE_CREDIT_LIMIT = 10


def add_credit_entry(
    user: User,
    amount: int,
    reason: CreditReason,
    ref_id: UUID | None = None,
    description: str | None = None,
) -> CreditEntry:
    """Write a ledger entry and the balance together. The caller has locked `user`."""
    new_balance = user.credit_balance + amount
    if new_balance < 0:
        raise InsufficientCreditsError(
            f"amount {amount} exceeds credit_balance {user.credit_balance}",
            missing_count=-new_balance,
        )

    entry = CreditEntry(
        id=uuid4(),
        user_id=user.id,
        amount=amount,
        reason=reason,
        ref_id=ref_id,
        description=description,
        created_at=get_now(),
    )
    db.session.add(entry)
    user.credit_balance = new_balance
    if reason is CreditReason.SHARE:
        user.share_credit_count = get_share_credits_today(user) + 1
        user.share_credit_day = get_today()

    event = CreditsChangedEvent(
        entry=CreditEntryResponse.model_validate(entry),
        credit_balance=new_balance,
        share_credits_today=get_share_credits_today(user),
    )
    publish_user_event("credits_changed", event.model_dump(mode="json", by_alias=True), user.id)
    return entry


def award_share_credit(sharer: User, space_id: UUID) -> bool:
    """Award the credit for a space and return True, unless `sharer` is at the daily limit."""
    if get_share_credits_today(sharer) >= DAILY_SHARE_CREDIT_LIMIT:
        return False
    add_credit_entry(sharer, SHARE_CREDITS, CreditReason.SHARE, space_id)
    return True


def get_share_credits_today(user: User) -> int:
    return user.share_credit_count if user.share_credit_day == get_today() else 0


def list_credit_entries(user_id: UUID, cursor: str | None) -> Page[CreditEntry]:
    query = sa.select(CreditEntry).where(CreditEntry.user_id == user_id)
    return fetch_page(query, CreditEntry.created_at, CreditEntry.id, cursor)
