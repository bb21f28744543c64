"""The account as the app sees it: the user's settings together with the state of the credits."""

from uuid import UUID

from cedo.core.locales import Locale
from cedo.core.schemas import Schema
from cedo.credits.service import DAILY_SHARE_CREDIT_LIMIT, get_share_credits_today
from cedo.users.models import User


class UserResponse(Schema):
    id: UUID
    email: str
    invite_code: str
    credit_balance: int
    share_credits_today: int
    share_credit_daily_limit: int
    redeeming_suspended: bool
    reminder_lead_min: int
    locale: Locale


def build_user_response(user: User) -> UserResponse:
    return UserResponse(
        id=user.id,
        email=user.email,
        invite_code=user.invite_code,
        credit_balance=user.credit_balance,
        share_credits_today=get_share_credits_today(user),
        share_credit_daily_limit=DAILY_SHARE_CREDIT_LIMIT,
        redeeming_suspended=user.redeeming_suspended,
        reminder_lead_min=user.reminder_lead_min,
        locale=user.locale,
    )
