from pathlib import Path

from flask import Flask

from cedo.core.database import db
from dev.demo.accounts import seed_accounts
from dev.demo.coupons import seed_coupons
from dev.demo.geodata import import_geodata, seed_geodata
from dev.demo.payments import import_payment_zones, seed_payment_cities
from dev.demo.staff import seed_staff


def seed_demo_data(app: Flask, map_data_directory: Path | None) -> None:
    with app.app_context():
        seed_accounts()
        seed_geodata(map_data_directory)
        seed_coupons()
        seed_payment_cities()
        seed_staff()
        db.session.commit()


def import_map_data(app: Flask, map_data_directory: Path) -> None:
    with app.app_context():
        import_geodata(map_data_directory)
        db.session.commit()
        import_payment_zones(map_data_directory)
        db.session.commit()
