import pytest

from tests.support import fake_payment_gateway as fake
from tests.support import payments
from tests.support.console import read_text


@pytest.mark.parametrize(
    ("card_number", "expected_tabs"),
    [
        (fake.CAPTURE_DECLINED_CARD, ["failed"]),
        (fake.CAPTURE_TIMEOUT_CARD, ["unconfirmed"]),
        (fake.ACCEPTED_CARD, []),
    ],
)
def test_payment_is_listed_by_its_result(app, staff, driver, clock, card_number, expected_tabs):
    payments.install_gateway(app)
    zone, card = payments.create_zone(), payments.add_card(driver, card_number)
    session = payments.start_payment(driver, driver.park_car(), zone, card)
    clock.advance(minutes=40)

    payments.stop_payment(driver, session)

    listing_tabs = [
        tab
        for tab in ("failed", "unconfirmed")
        if "€1.00" in read_text(staff.get(f"/admin/failed-payments?tab={tab}"))
    ]
    assert listing_tabs == expected_tabs
