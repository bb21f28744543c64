"""Demo businesses around the preview's start."""

from datetime import timedelta
from typing import NamedTuple

from cedo.core.clock import get_today
from cedo.core.locales import Locale
from cedo.coupons.businesses import BusinessFields, create_business
from cedo.coupons.counter import assign_counter_token
from cedo.coupons.coupons import CouponFields, create_coupon
from cedo.coupons.models import BusinessCategory

# A dev database is seeded once, so its coupons stay valid for long.
COUPON_LIFETIME = timedelta(days=365)


class DemoCoupon(NamedTuple):
    title: str
    credit_cost: int
    stock: int | None
    terms: str


class DemoBusiness(NamedTuple):
    name: str
    category: BusinessCategory
    address: str
    position: tuple[float, float]
    coupons: list[DemoCoupon]


DEMO_BUSINESSES = [
    DemoBusiness(
        "Lavaggio Demo",
        BusinessCategory.CAR_WASH,
        "Viale Tunisia 18, Milano",
        (45.4786, 9.2048),
        [
            DemoCoupon("Exterior car wash", 5, None, "One wash per coupon. Monday to Saturday."),
            DemoCoupon("Full interior clean", 14, 20, "Book a day ahead. Cars only."),
        ],
    ),
    DemoBusiness(
        "Trattoria Demo",
        BusinessCategory.RESTAURANT,
        "Via Melzo 22, Milano",
        (45.4742, 9.2112),
        [DemoCoupon("Pizza and a drink", 10, 50, "A margherita and a soft drink, at lunch.")],
    ),
    DemoBusiness(
        "Bar Demo",
        BusinessCategory.RESTAURANT,
        "Via Plinio 39, Milano",
        (45.4778, 9.2178),
        [DemoCoupon("Coffee and brioche", 3, None, "At the counter, until 11:00.")],
    ),
    DemoBusiness(
        "Gommista Demo",
        BusinessCategory.OTHER,
        "Via Vitruvio 30, Milano",
        (45.4828, 9.2068),
        [DemoCoupon("Tyre pressure and tread check", 2, 3, "All four tyres, while you wait.")],
    ),
    DemoBusiness(
        "Gelateria Demo",
        BusinessCategory.RESTAURANT,
        "Corso Garibaldi 55, Milano",
        (45.4758, 9.1842),
        [DemoCoupon("Two-scoop gelato", 4, 0, "Cone or cup, any flavour.")],
    ),
    DemoBusiness(
        "Officina Demo",
        BusinessCategory.OTHER,
        "Via Tortona 27, Milano",
        (45.4521, 9.1636),
        [DemoCoupon("Oil and fluids top-up", 12, 30, "Up to one litre of engine oil.")],
    ),
]


def get_counter_token(business_name: str) -> str:
    """Return the fixed token of a demo business, such as `lavaggio-demo`."""
    return business_name.lower().replace(" ", "-")


def seed_coupons() -> None:
    valid_until = get_today() + COUPON_LIFETIME
    for name, category, address, (lat, lng), coupons in DEMO_BUSINESSES:
        token = get_counter_token(name)
        business = create_business(
            BusinessFields(
                name=name,
                category=category,
                address=address,
                lat=lat,
                lng=lng,
                contact_email=f"{token}@example.com",
                locale=Locale.IT,
            )
        )
        assign_counter_token(business, token)
        for coupon in coupons:
            create_coupon(business, CouponFields(**coupon._asdict(), valid_until=valid_until))
