def seed_coupons() -> None:
    """Add demo businesses and coupons to a new database."""
