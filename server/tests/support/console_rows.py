"""Rows behind every page of the staff console, inserted in bulk."""

import random
from datetime import timedelta
from uuid import uuid4

import shapely
import sqlalchemy as sa

from cedo.abuse.models import AbuseFlag, FlagKind
from cedo.admin.models import AuditEntry
from cedo.core.clock import get_now, get_today
from cedo.core.codes import generate_code
from cedo.core.database import db
from cedo.coupons.models import Business, BusinessCategory, Coupon, CouponRequest
from cedo.credits.models import CreditEntry
from cedo.geodata.models import CarPark, GeodataSource
from cedo.payments.models import PaymentCity, PaymentSession, PaymentZone
from cedo.users.models import User
from tests.support.coupons import BUSINESS_FIELDS, COUPON_FIELDS

PLATE = "ZZ987YX"
CATEGORIES = list(BusinessCategory)
FLAG_KINDS = list(FlagKind)
TARIFF = {"paid_hours": "Mon-Sat 08:00-19:00", "holidays_free": True, "max_stay_minutes": None}


def add_console_rows(count, name="Demo"):
    """Add `count` rows to each table, with `name` in each text, and return the pages' paths."""
    rows = RowBuilder(count, name)
    user_ids = rows.add_drivers()
    business_id, coupon_id, request_id = rows.add_store()
    city_id = rows.add_payments(user_ids[0])
    source_id = rows.add_map_data()
    db.session.commit()
    return [
        f"/admin/{path}"
        for path in [
            "",
            "requests",
            f"requests/{request_id}",
            f"requests/{request_id}/accept",
            "businesses",
            f"businesses/{business_id}",
            f"businesses/{business_id}/edit",
            f"businesses/{business_id}/coupons/new",
            "coupons",
            f"coupons/{coupon_id}",
            "cities",
            f"cities/{city_id}",
            f"cities/{city_id}/tariffs?all=1",
            "failed-payments",
            "map-data",
            f"map-data/{source_id}",
            "flags",
            "drivers",
            f"drivers/{user_ids[0]}",
            "audit-log",
        ]
    ]


class RowBuilder:
    def __init__(self, count, name):
        self.count, self.name = count, name
        self.generator = random.Random(1)

    def insert_rows(self, model, build_values):
        rows = [build_values(index) for index in range(self.count)]
        statement = sa.insert(model).returning(model.id, sort_by_parameter_order=True)
        return db.session.scalars(statement, rows, execution_options={"render_nulls": True}).all()

    def draw_time(self, max_day_count=30):
        return get_now() - timedelta(days=self.generator.uniform(0, max_day_count))

    def add_drivers(self):
        user_ids = self.insert_rows(
            User,
            lambda index: {
                "email": f"driver-{uuid4().hex}@example.com",
                "invite_code": generate_code(8),
                "credit_balance": self.generator.randint(0, 200),
                "redeeming_suspended": index % 2 == 1,
                "locale": "it",
                "created_at": self.draw_time(),
            },
        )
        self.insert_rows(
            CreditEntry,
            lambda index: {
                "user_id": user_ids[0],
                "amount": [1, 2, 5, -5, -3][index % 5],
                "reason": ["share", "taken_bonus", "invite", "redeem", "admin"][index % 5],
                "description": self.name,
                "created_at": self.draw_time(),
            },
        )
        self.insert_rows(
            AbuseFlag,
            lambda index: {
                "id": uuid4(),
                "user_id": user_ids[index],
                "related_user_id": user_ids[-1],
                "kind": FLAG_KINDS[(index + 1) % len(FLAG_KINDS)],
                "state": "open",
                "suspicious_count": 18,
                "examined_count": 21,
                "event_times": sorted((self.draw_time(6) for _ in range(18)), reverse=True),
                "created_at": self.draw_time(),
            },
        )
        self.insert_rows(
            AuditEntry,
            lambda index: {
                "staff_email": "staff@example.com",
                "action": "credits_adjusted" if index % 2 else "business_edited",
                "subject": None if index % 2 else self.name,
                "user_id": user_ids[index] if index % 2 else None,
                "changes": [["amount", None, -3] if index % 2 else ["name", "Bar", self.name]],
                "created_at": get_now() - timedelta(minutes=self.count - index),
            },
        )
        return user_ids

    def add_store(self):
        business_ids = self.insert_rows(
            Business,
            lambda index: {
                **BUSINESS_FIELDS,
                "name": f"{self.name} {index}",
                "address": f"Via {self.name} {index}, Milano",
                "category": CATEGORIES[index % 3],
                "active": index % 7 != 6,
                "counter_link_issued_at": self.draw_time() if index % 5 != 4 else None,
                "created_at": self.draw_time(),
            },
        )
        coupon_ids = self.insert_rows(
            Coupon,
            lambda index: {
                **COUPON_FIELDS,
                "business_id": business_ids[index if index % 2 else 0],
                "title": f"Coupon {self.name} {index}",
                "terms": self.name,
                "valid_until": get_today() + timedelta(days=self.generator.randint(-20, 200)),
                "stock": self.generator.choice([None, None, 0, 12, 2500]),
                "redeemed_count": self.generator.randint(20, 200),
                "used_count": self.generator.randint(0, 20),
                "created_at": self.draw_time(),
            },
        )
        request_ids = self.insert_rows(
            CouponRequest,
            lambda index: {
                "business_name": f"{self.name} {index}",
                "category": CATEGORIES[index % 3],
                "address": f"Via {self.name} {index}, Roma",
                "contact_name": self.name,
                "contact_email": BUSINESS_FIELDS["contact_email"],
                "contact_phone": "",
                "offer_title": f"Offerta {self.name}",
                "offer_terms": self.name,
                "locale": "it",
                "state": "pending",
                "created_at": self.draw_time(),
            },
        )
        return business_ids[0], coupon_ids[0], request_ids[0]

    def add_payments(self, user_id):
        city_ids = self.insert_rows(
            PaymentCity,
            lambda index: {
                "id": uuid4().hex,
                "name": f"{self.name} {index}",
                "enabled": index % 2 == 1,
            },
        )
        self.insert_rows(PaymentZone, lambda index: self.build_zone(city_ids[0], index))
        self.insert_rows(
            PaymentSession,
            lambda index: {
                **TARIFF,
                **dict.fromkeys(
                    ["id", "stay_id", "zone_id", "card_id", "authorization_id"], uuid4()
                ),
                "user_id": user_id,
                "plate": PLATE,
                "zone_name": "Centro",
                "city_name": self.name,
                "card_brand": "visa",
                "card_last_four": "4242",
                "rate_per_hour_cents": 150,
                "started_at": self.draw_time(),
                "paid_until": get_now(),
                "final_amount_cents": self.generator.randint(20, 1200),
                "charge_state": "declined",
            },
        )
        return city_ids[0]

    def build_zone(self, city_id, index):
        row_index, column_index = divmod(index, 125)
        west, south = 9.1 + column_index * 0.0015, 45.42 + row_index * 0.001
        geometry = shapely.box(west, south, west + 0.0014, south + 0.0009)
        return {
            **TARIFF,
            **dict(zip(["min_lng", "min_lat", "max_lng", "max_lat"], geometry.bounds, strict=True)),
            "id": uuid4(),
            "geometry_wkb": geometry.wkb,
            "city_id": city_id,
            "code": str(index + 1),
            "name": f"Zona {self.name} {index + 1}",
            "rate_per_hour_cents": self.generator.choice([120, 200, 300]),
        }

    def add_map_data(self):
        source_ids = self.insert_rows(
            GeodataSource,
            lambda index: {
                "id": uuid4(),
                "kind": "car-parks",
                "city": f"{self.name} {index}",
                "name": self.name,
            },
        )
        self.insert_rows(
            CarPark,
            lambda index: {
                "id": uuid4(),
                "source_id": source_ids[0],
                "name": f"Parcheggio {self.name} {index}",
                "capacity": self.generator.randint(20, 2000),
                "lat": self.generator.gauss(45.47, 0.02),
                "lng": self.generator.gauss(9.19, 0.03),
            },
        )
        return source_ids[0]
