from datetime import date

import sqlalchemy as sa

from cedo.core.database import db
from cedo.payments.account_deletion import erase_payment_data
from cedo.payments.models import AnonymousPayment, Card, GatewayOperation, PaymentSession
from cedo.users.service import lock_users
from tests.support import fake_payment_gateway as fake
from tests.support.payments import get_payment, stop_payment


def delete_account(driver):
    user = lock_users(driver.id)[driver.id]
    erase_payment_data(user.id)
    db.session.delete(user)
    db.session.commit()


def list_anonymous_payments():
    payments = db.session.scalars(sa.select(AnonymousPayment))
    return [
        (item.month, item.amount_cents, item.charge_state, item.authorization_id)
        for item in payments
    ]


def test_a_running_session_is_charged_and_the_card_removed(
    driver, session, gateway, clock, run_tasks
):
    clock.advance(minutes=40)

    delete_account(driver)
    run_tasks()

    assert (gateway.list_charges(), gateway.list_holds(), gateway.count_cards()) == ([100], [], 0)


def test_only_the_month_and_the_amount_remain(driver, session, clock, run_tasks):
    clock.advance(minutes=40)

    delete_account(driver)
    run_tasks()

    assert list_anonymous_payments() == [(date(2027, 3, 1), 100, "settled", None)]
    for model in (PaymentSession, Card, GatewayOperation):
        assert db.session.scalars(sa.select(model)).all() == []


def test_a_capture_with_an_unknown_result_is_still_reconciled(
    driver, park_and_pay, gateway, clock, run_tasks
):
    session = park_and_pay(fake.CAPTURE_TIMEOUT_CARD)
    clock.advance(minutes=40)
    stop_payment(driver, session)

    delete_account(driver)
    clock.advance(minutes=1)
    run_tasks()

    assert gateway.list_charges() == [100]


def test_a_declined_last_charge_is_recorded(driver, park_and_pay, clock, run_tasks):
    park_and_pay(fake.CAPTURE_DECLINED_CARD)
    clock.advance(minutes=40)

    delete_account(driver)
    run_tasks()

    assert list_anonymous_payments() == [(date(2027, 3, 1), 100, "declined", None)]


def test_another_users_payments_are_untouched(driver, seeker, session, gateway, run_tasks):
    delete_account(seeker)
    run_tasks()

    assert (get_payment(driver, session), gateway.count_cards()) == (session, 1)
