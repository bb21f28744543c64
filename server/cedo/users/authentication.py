"""The bearer-token guard of API routes, and access to the authenticated user."""

from typing import cast

from apiflask import HTTPTokenAuth

from cedo.core.database import db
from cedo.core.errors import UnauthorizedError
from cedo.users.models import User
from cedo.users.request_limit import authenticate_request
from cedo.users.service import lock_users
from cedo.users.tokens import Caller

token_auth = HTTPTokenAuth()
token_auth.verify_token(authenticate_request)


def get_caller() -> Caller:
    """Return the ids of the authenticated user and session token, with no query."""
    return cast(Caller, token_auth.current_user)


def get_current_user() -> User:
    return require_user(db.session.get(User, get_caller().user_id))


def lock_current_user() -> User:
    """Return the authenticated user, locked until the transaction ends. Writes start with this."""
    user_id = get_caller().user_id
    return require_user(lock_users(user_id).get(user_id))


def require_user(user: User | None) -> User:
    if user is None:
        raise UnauthorizedError("The account was deleted during the request")
    return user
