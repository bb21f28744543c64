"""The test logins of drivers."""

from cedo.core.locales import Locale
from cedo.credits.models import CreditReason
from cedo.credits.service import add_credit_entry
from cedo.users.service import create_user

INVITER_EMAIL = "driver@example.com"
INVITER_CODE = "AB12CD34"
SEEKER_EMAIL = "seeker@example.com"
SEEKER_CREDITS = 3


def seed_accounts() -> None:
    create_user(INVITER_EMAIL, Locale.EN).invite_code = INVITER_CODE
    add_credit_entry(create_user(SEEKER_EMAIL, Locale.EN), SEEKER_CREDITS, CreditReason.ADMIN)
