"""A card number goes to the gateway and nowhere else."""

import logging

import pytest
import redis

from cedo.core.database import Model, db
from tests.support.fake_payment_gateway import ACCEPTED_CARD
from tests.support.payments import post_card, stop_payment

# Longer than the last four digits, which are stored.
NUMBER_FRAGMENT = ACCEPTED_CARD[:10]


@pytest.fixture
def finished_session(caplog, driver, park_and_pay, clock):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.DEBUG, logger="sqlalchemy.engine")
    session = park_and_pay()
    clock.advance(minutes=40)
    return stop_payment(driver, session)


@pytest.mark.usefixtures("finished_session")
def test_no_table_holds_the_number():
    dump = repr(
        [db.session.execute(table.select()).all() for table in Model.metadata.sorted_tables]
    )

    assert "'4242'" in dump
    assert NUMBER_FRAGMENT not in dump


@pytest.mark.usefixtures("finished_session")
def test_no_redis_key_holds_the_number(settings):
    client = redis.Redis.from_url(settings.redis_url)
    keys = list(client.scan_iter(f"{settings.redis_key_prefix}:*", count=1000))

    assert keys
    assert NUMBER_FRAGMENT not in repr([(key, client.hgetall(key)) for key in keys])


@pytest.mark.usefixtures("finished_session")
def test_no_log_holds_the_number(caplog):
    assert NUMBER_FRAGMENT not in repr([vars(record) for record in caplog.get_records("setup")])


@pytest.mark.usefixtures("gateway")
@pytest.mark.parametrize(
    "fields",
    [
        {"number": "4242424242424241"},
        {"number": ACCEPTED_CARD * 2},
        {"number": int(ACCEPTED_CARD)},
        {"cvc": ACCEPTED_CARD},
        {"expiryMonth": ACCEPTED_CARD},
        {"expiryYear": 2020},
        {"id": ACCEPTED_CARD},
    ],
)
def test_no_refusal_echoes_the_number(driver, fields):
    response = post_card(driver, **fields)

    assert response.status_code == 422
    assert NUMBER_FRAGMENT not in response.text


def test_a_gateway_exception_that_quotes_the_number_is_not_repeated(
    driver, run_during_call, caplog
):
    def raise_provider_error():
        raise RuntimeError(f"Request failed: number={ACCEPTED_CARD}")

    run_during_call("store_card", raise_provider_error)

    response = post_card(driver)

    assert "RuntimeError" in caplog.text
    assert NUMBER_FRAGMENT not in response.text + caplog.text
