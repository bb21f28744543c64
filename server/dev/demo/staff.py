STAFF_EMAIL = "staff@example.com"


def seed_staff() -> None:
    """Add the staff test login to a new database."""
