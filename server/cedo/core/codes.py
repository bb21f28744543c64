"""Short codes that people read and type, and keyed hashes of secrets."""

import hmac
import re
import secrets

from cedo.core.settings import get_settings

# Without the look-alike characters 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(typed_code: str) -> str:
    return re.sub(r"[\s-]", "", typed_code).upper()


def calculate_hmac(*parts: str) -> bytes:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, "\n".join(parts).encode(), "sha256")
