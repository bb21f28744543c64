"""The one form in which e-mail addresses are stored and compared."""

from email_validator import validate_email


def normalize_email(typed_email: str) -> str:
    """Return the address in lower-case ASCII, or raise ValueError if it is malformed."""
    address = validate_email(typed_email.strip(), check_deliverability=False, allow_smtputf8=False)
    return str(address.ascii_email).lower()
