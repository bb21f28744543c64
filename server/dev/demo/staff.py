from cedo.admin.staff import add_staff_member

STAFF_EMAIL = "staff@example.com"


def seed_staff() -> None:
    """Add the staff test login to a new database."""
    add_staff_member(STAFF_EMAIL)
