import pytest

from tests.support.fake_payment_gateway import ACCEPTED_CARD
from tests.support.payments import add_card, create_zone, install_gateway, start_payment


@pytest.fixture
def gateway(app):
    return install_gateway(app)


@pytest.fixture
def zone(gateway):
    """A zone at 150 cents an hour, paid at all hours."""
    return create_zone()


@pytest.fixture
def card(gateway, driver):
    return add_card(driver)


@pytest.fixture
def park_and_pay(driver, zone):
    """A function that parks for an hour, pays with a new card, and returns the session."""

    def start_session(number=ACCEPTED_CARD):
        return start_payment(driver, driver.park_car(), zone, add_card(driver, number))

    return start_session


@pytest.fixture
def session(park_and_pay):
    return park_and_pay()


@pytest.fixture
def run_during_call(gateway, monkeypatch):
    """A function that makes the next call of a gateway method run `action` before it returns."""

    def patch_method(method_name, action):
        original_method = getattr(gateway, method_name)

        def call_and_run(*arguments):
            monkeypatch.setattr(gateway, method_name, original_method)
            result = original_method(*arguments)
            action()
            return result

        monkeypatch.setattr(gateway, method_name, call_and_run)

    return patch_method
