from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import get_now
from cedo.core.codes import generate_code
from cedo.core.database import db
from cedo.core.events import publish_user_event
from cedo.core.locales import Locale
from cedo.users.models import INVITE_CODE_LENGTH, User


def create_user(email: str, locale: Locale, invited_by: UUID | None = None) -> User:
    user = User(
        email=email,
        invite_code=_generate_unused_invite_code(),
        invited_by=invited_by,
        locale=locale,
        created_at=get_now(),
    )
    db.session.add(user)
    db.session.flush()
    return user


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(sa.select(User).where(User.email == email))


def find_user_by_invite_code(invite_code: str) -> User | None:
    return db.session.scalar(sa.select(User).where(User.invite_code == invite_code))


def lock_users(*user_ids: UUID) -> dict[UUID, User]:
    """Lock and reload the users that still exist.

    Every write does this before it reads the users' other rows. Ascending id order gives all
    transactions one lock order, so none deadlocks.
    """
    users = db.session.scalars(
        sa.select(User)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {user.id: user for user in users}


def publish_account_changed(user_id: UUID) -> None:
    """Tell the user's devices to refetch the account, the cars and the stays."""
    publish_user_event("account_changed", {}, user_id)


def _generate_unused_invite_code() -> str:
    while True:
        invite_code = generate_code(INVITE_CODE_LENGTH)
        if find_user_by_invite_code(invite_code) is None:
            return invite_code
