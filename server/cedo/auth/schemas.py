from typing import Annotated

from pydantic import AfterValidator, Field

from cedo.core.email_addresses import normalize_email
from cedo.core.schemas import SINGLE_LINE_PATTERN, Schema
from cedo.credits.account import UserResponse

EmailAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
TypedCode = Annotated[str, Field(max_length=32, pattern=SINGLE_LINE_PATTERN)]


class CodeRequest(Schema):
    email: EmailAddress


class VerifyRequest(Schema):
    email: EmailAddress
    code: TypedCode
    invite_code: TypedCode | None = None


class SessionResponse(Schema):
    token: str
    user: UserResponse
