"""Account deletion. Foreign keys remove or unlink each row that this module does not name."""

from uuid import UUID

import sqlalchemy as sa

from cedo.abuse.models import AbuseFlag
from cedo.auth.models import Audience, SignInCode
from cedo.core.clock import LOCAL_TIME_ZONE
from cedo.core.database import db
from cedo.credits.models import CreditEntry, CreditReason
from cedo.payments.account_deletion import erase_payment_data
from cedo.spaces.lifecycle import delete_spaces
from cedo.spaces.models import EnRouteSeeker, SharedSpace
from cedo.spaces.seeking import stop_driving
from cedo.users.authentication import require_user
from cedo.users.models import SessionToken, User
from cedo.users.service import lock_users
from cedo.users.tokens import revoke_tokens


def delete_account(user_id: UUID) -> None:
    user = require_user(lock_users(user_id, *_list_related_user_ids(user_id)).get(user_id))

    # The codes go first: a concurrent sign-in holds their row locks until it has stored its token.
    db.session.execute(sa.delete(SignInCode).filter_by(email=user.email, audience=Audience.DRIVER))
    revoke_tokens(SessionToken.user_id == user.id)
    erase_payment_data(user.id)
    stop_driving(user.id)
    delete_spaces(SharedSpace.sharer_id == user.id)
    db.session.execute(
        sa.update(SharedSpace).filter_by(taken_by=user.id).values(taker_distance_meters=None)
    )
    _anonymize_ledger(user)
    db.session.execute(sa.delete(User).filter_by(id=user.id))


def _list_related_user_ids(user_id: UUID) -> list[UUID]:
    """Return the owners of the other rows that the deletion changes.

    Locking them with the user, in the common order, prevents a deadlock with their own writes.
    """
    sharer_ids = sa.select(SharedSpace.sharer_id)
    query = sa.union(
        sa.select(User.id).where(User.invited_by == user_id),
        sharer_ids.where(SharedSpace.taken_by == user_id),
        sharer_ids.where(SharedSpace.reported_by == user_id),
        sharer_ids.join(EnRouteSeeker).where(EnRouteSeeker.user_id == user_id),
        sa.select(AbuseFlag.user_id).where(AbuseFlag.related_user_id == user_id),
    )
    return list(db.session.scalars(query))


def _anonymize_ledger(user: User) -> None:
    """Keep the amount, the reason and the month of each entry."""
    db.session.execute(
        sa.update(CreditEntry)
        .filter_by(user_id=user.id)
        .values(
            # An export holds the old id.
            id=sa.func.gen_random_uuid(),
            user_id=None,
            ref_id=None,
            description=None,
            created_at=sa.func.date_trunc("month", CreditEntry.created_at, LOCAL_TIME_ZONE.key),
        ),
        execution_options={"synchronize_session": False},
    )
    if user.invited_by is not None:
        db.session.execute(
            sa.update(CreditEntry)
            .filter_by(user_id=user.invited_by, reason=CreditReason.INVITE, ref_id=user.id)
            .values(ref_id=None)
        )
