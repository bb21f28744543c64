from pathlib import Path


def seed_payment_cities() -> None:
    """Add sample cities to a new database."""


def import_payment_zones(map_data_directory: Path) -> None:
    """Import the real zones, unless that was done. Runs in the background at every start."""
