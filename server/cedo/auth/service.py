"""Sign-in and sign-up of drivers."""

from datetime import timedelta

from cedo.auth import errors
from cedo.auth.codes import consume_code
from cedo.auth.models import Audience
from cedo.core.codes import normalize_code
from cedo.core.locales import Locale
from cedo.core.rate_limits import RateLimit
from cedo.credits.models import CreditReason
from cedo.credits.service import INVITE_CREDITS, add_credit_entry
from cedo.users.models import User
from cedo.users.service import (
    create_user,
    find_user_by_email,
    find_user_by_invite_code,
    lock_users,
)

INVITE_LIMIT = RateLimit(
    "sign-ups per invite_code", 20, timedelta(days=1), error_class=errors.InviteLimitError
)


def sign_in(
    email: str, code: str, typed_invite_code: str | None, locale: Locale, ip_address: str
) -> User:
    """Return the account of `email`, creating it on the first sign-in."""
    consume_code(email, code, Audience.DRIVER, ip_address)
    user = find_user_by_email(email)
    invite_code = normalize_code(typed_invite_code or "")

    if not invite_code:
        return user or create_user(email, locale)
    if user is None:
        return _create_invited_user(email, locale, invite_code)
    if user.invite_code == invite_code:
        raise errors.OwnInviteCodeError("invite_code belongs to the account of email")
    raise errors.ExistingAccountInviteError("invite_code is accepted only on the first sign-in")


def _create_invited_user(email: str, locale: Locale, invite_code: str) -> User:
    inviter = find_user_by_invite_code(invite_code)
    if inviter is None or not lock_users(inviter.id):
        raise errors.UnknownInviteCodeError("invite_code belongs to no account")
    INVITE_LIMIT.consume_hit(invite_code)

    invitee = create_user(email, locale, invited_by=inviter.id)
    add_credit_entry(invitee, INVITE_CREDITS, CreditReason.INVITE, invitee.id)
    add_credit_entry(inviter, INVITE_CREDITS, CreditReason.INVITE, invitee.id)
    return invitee
