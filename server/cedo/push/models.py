from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from cedo.core.database import Model
from cedo.users.models import SessionToken, User


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushToken(Model):
    """A device's token. It is deleted with the session token that registered it."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[Platform]
    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey(User.id, ondelete="CASCADE"), index=True)
    session_token_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey(SessionToken.id, ondelete="CASCADE"), unique=True
    )
