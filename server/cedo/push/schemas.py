from pydantic import Field

from cedo.core.schemas import Schema
from cedo.push.models import Platform


class PushTokenRequest(Schema):
    token: str = Field(pattern=r"^[!-~]+$", max_length=1024)
    platform: Platform
