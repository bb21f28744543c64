from datetime import datetime
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from cedo.core.database import Model


class Audience(StrEnum):
    DRIVER = "driver"
    STAFF = "staff"


class SignInCode(Model):
    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(sa.BigInteger, sa.Identity(), primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    audience: Mapped[Audience]
    code_hash: Mapped[bytes]
    expires_at: Mapped[datetime] = mapped_column(index=True)
