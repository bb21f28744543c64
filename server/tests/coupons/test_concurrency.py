from functools import partial
from uuid import uuid4

from cedo.core.database import db
from cedo.coupons.businesses import deactivate_business, lock_business
from cedo.coupons.counter import assign_counter_token
from tests.support.clients import Driver, run_concurrently
from tests.support.coupons import add_coupon, grant_credits, post_redemption, redeem_coupon


def create_buyers(app, count):
    buyers = [Driver(app) for _ in range(count)]
    for buyer in buyers:
        grant_credits(buyer, 5)
    return buyers


def list_outcomes(responses):
    return sorted(response.json.get("state") or response.json["code"] for response in responses)


def test_two_redemptions_against_one_balance_give_one_coupon(driver):
    grant_credits(driver, 5)

    responses = run_concurrently(
        [partial(post_redemption, driver, add_coupon().id) for _ in range(2)]
    )

    assert list_outcomes(responses) == ["insufficient_credits", "issued"]
    assert driver.get_balance() == 0


def test_last_unit_goes_to_one_user(app):
    coupon = add_coupon(stock=1)
    buyers = create_buyers(app, 6)

    responses = run_concurrently([partial(post_redemption, buyer, coupon.id) for buyer in buyers])

    assert list_outcomes(responses) == ["coupon_sold_out"] * 5 + ["issued"]
    assert sorted(buyer.get_balance() for buyer in buyers) == [0, 5, 5, 5, 5, 5]


def test_repeated_request_gives_the_same_code_and_one_debit(driver):
    grant_credits(driver, 30)
    send_request = partial(post_redemption, driver, add_coupon().id, id=str(uuid4()))

    responses = run_concurrently([send_request] * 6)

    assert list_outcomes(responses) == ["issued"] * 6
    assert len({response.json["code"] for response in responses}) == 1
    assert driver.get_balance() == 25


def test_code_is_used_once(driver, client):
    coupon = add_coupon()
    assign_counter_token(coupon.business, "token")
    code = redeem_coupon(driver, coupon)["code"]
    forms = [{"code": code, "use_id": uuid4()} for _ in range(6)]

    responses = run_concurrently(
        [partial(client.post, "/counter/token", data=form) for form in forms]
    )

    assert sum("Coupon accepted" in response.text for response in responses) == 1
    assert sum("Already used" in response.text for response in responses) == 5


def test_daily_limit_holds(driver):
    for _ in range(7):
        driver.share_free_space()
    stays = [driver.park_car() for _ in range(8)]

    run_concurrently([partial(driver.end_stay, stay) for stay in stays])

    assert driver.get_balance() == 10


def test_deactivation_during_redemptions_leaves_nobody_debited(app, run_tasks):
    coupon = add_coupon()
    coupon_id, business_id = coupon.id, coupon.business_id
    buyers = create_buyers(app, 6)

    def commit_deactivation():
        with app.app_context():
            deactivate_business(lock_business(business_id))
            db.session.commit()

    run_concurrently(
        [*(partial(post_redemption, buyer, coupon_id) for buyer in buyers), commit_deactivation]
    )
    run_tasks()

    assert [buyer.get_balance() for buyer in buyers] == [5] * 6
