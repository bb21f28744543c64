"""The limit on all requests of one account."""

from cedo.core.process_limits import PerMinuteLimit
from cedo.core.settings import get_settings
from cedo.users.tokens import Caller, authenticate_token

REQUEST_LIMIT = PerMinuteLimit("requests per user")


def authenticate_request(token: str) -> Caller | None:
    """Return the caller of `token`, counting the request against the account's limit."""
    caller = authenticate_token(token)
    if caller is not None:
        REQUEST_LIMIT.consume_hit(caller.user_id, get_settings().requests_per_user_per_minute)
    return caller
