from functools import partial
from uuid import UUID

import sqlalchemy as sa

from cedo.core.database import db, run_after_commit
from cedo.push.models import Platform, PushToken
from cedo.push.sender import get_push_sender
from cedo.users.tokens import Caller


def register_push_token(caller: Caller, token: str, platform: Platform) -> None:
    """Store the device's token, replacing its previous token and the token's previous owner."""
    db.session.execute(
        sa.delete(PushToken).where(
            (PushToken.token == token) | (PushToken.session_token_id == caller.session_token_id)
        )
    )
    push_token = PushToken(
        token=token,
        platform=platform,
        user_id=caller.user_id,
        session_token_id=caller.session_token_id,
    )
    db.session.add(push_token)
    run_after_commit(partial(get_push_sender().register, push_token))


def list_push_tokens(user_id: UUID) -> list[PushToken]:
    return list(db.session.scalars(sa.select(PushToken).where(PushToken.user_id == user_id)))
