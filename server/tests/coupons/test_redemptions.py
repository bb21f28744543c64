from datetime import UTC, datetime
from uuid import uuid4

import pytest

from cedo.core.database import db
from cedo.coupons.businesses import deactivate_business
from cedo.users.models import User
from tests.support.clients import read_error, read_json
from tests.support.coupons import add_coupon, grant_credits, post_redemption, redeem_coupon
from tests.support.database import record_statements

# Midnight in Rome, after the coupon's last day.
EXPIRY_TIME = datetime(2027, 3, 31, 22, 0, tzinfo=UTC)


@pytest.fixture
def coupon(app):
    return add_coupon(stock=10)


@pytest.fixture
def buyer(driver):
    grant_credits(driver, 12)
    return driver


def get_redemption(driver, redemption):
    return read_json(driver.get(f"/redemptions/{redemption['id']}"))


def test_redeeming_debits_the_cost_and_takes_one_unit(buyer, coupon):
    redemption = read_json(post_redemption(buyer, coupon.id))

    assert (redemption["state"], buyer.get_balance(), coupon.stock) == ("issued", 7, 9)


def test_code_has_six_characters_and_no_look_alikes(driver, coupon):
    code = redeem_coupon(driver, coupon)["code"]

    assert len(code) == 6
    assert set(code) <= set("23456789ABCDEFGHJKMNPQRSTUVWXYZ")


def test_ledger_entry_names_the_coupon(buyer, coupon, clock):
    clock.advance(minutes=1)
    post_redemption(buyer, coupon.id)

    entry = buyer.get("/credit-entries").json["items"][0]
    assert (entry["amount"], entry["description"]) == (-5, "Exterior car wash")


def test_insufficient_balance_is_refused_and_changes_nothing(driver, coupon):
    grant_credits(driver, 3)

    response = post_redemption(driver, coupon.id)

    assert response.json["message"] == "Not enough credits: you need 2 more."
    assert (driver.get_balance(), coupon.stock) == (3, 10)


def test_sold_out_coupon_is_refused(buyer):
    assert read_error(post_redemption(buyer, add_coupon(stock=0).id)) == (409, "coupon_sold_out")


def test_coupon_is_redeemable_in_the_last_second_of_its_last_day(buyer, coupon, clock):
    clock.now = EXPIRY_TIME
    clock.advance(seconds=-1)

    assert post_redemption(buyer, coupon.id).status_code == 200


def test_expired_coupon_is_refused(buyer, coupon, clock):
    clock.now = EXPIRY_TIME

    assert read_error(post_redemption(buyer, coupon.id)) == (409, "coupon_expired")


def test_withdrawn_coupon_is_refused(buyer, coupon):
    coupon.active = False

    assert read_error(post_redemption(buyer, coupon.id)) == (404, "coupon_not_found")


def test_coupon_of_an_inactive_business_is_refused(buyer, coupon):
    deactivate_business(coupon.business)

    assert read_error(post_redemption(buyer, coupon.id)) == (404, "coupon_not_found")


def test_unknown_coupon_is_refused(buyer):
    assert read_error(post_redemption(buyer, uuid4())) == (404, "coupon_not_found")


def test_cost_other_than_the_confirmed_one_is_refused(buyer, coupon):
    response = post_redemption(buyer, coupon.id, creditCost=4)

    assert read_error(response) == (409, "coupon_cost_changed")


def test_boolean_is_not_a_confirmed_cost(buyer):
    response = post_redemption(buyer, add_coupon(credit_cost=1).id, creditCost=True)

    assert read_error(response) == (422, "validation_failed")


def test_suspended_user_is_refused(buyer, coupon):
    db.session.get(User, buyer.id).redeeming_suspended = True

    assert read_error(post_redemption(buyer, coupon.id)) == (403, "redeeming_suspended")


def test_repeated_request_for_the_last_unit_returns_the_same_code(driver):
    coupon = add_coupon(stock=1)
    redemption = redeem_coupon(driver, coupon)

    assert read_json(post_redemption(driver, coupon.id, id=redemption["id"])) == redemption


def test_id_of_another_users_redemption_is_refused(driver, seeker, coupon):
    redemption = redeem_coupon(driver, coupon)

    response = post_redemption(seeker, coupon.id, id=redemption["id"])

    assert read_error(response) == (409, "id_conflict")


def test_another_users_redemption_is_not_found(driver, seeker, coupon):
    redemption = redeem_coupon(driver, coupon)

    response = seeker.get(f"/redemptions/{redemption['id']}")

    assert read_error(response) == (404, "redemption_not_found")
    assert seeker.get("/redemptions").json["items"] == []


def test_code_expires_with_its_coupon(driver, coupon, clock):
    redemption = redeem_coupon(driver, coupon)

    clock.now = EXPIRY_TIME

    assert get_redemption(driver, redemption)["state"] == "expired"


def test_later_edit_does_not_change_what_was_bought(driver, coupon):
    redemption = redeem_coupon(driver, coupon)

    coupon.title = "Wheel wash"

    assert get_redemption(driver, redemption)["title"] == "Exterior car wash"


def test_list_runs_no_query_per_row(driver):
    for _ in range(3):
        redeem_coupon(driver, add_coupon())

    with record_statements() as statements:
        items = driver.get("/redemptions").json["items"]

    assert (len(items), len(statements)) == (3, 2)
