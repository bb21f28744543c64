from uuid import uuid4

import pytest

from cedo.coupons.businesses import deactivate_business
from cedo.coupons.counter import issue_counter_link, revoke_counter_link
from tests.support.clients import read_events
from tests.support.coupons import add_coupon, redeem_coupon


@pytest.fixture
def check_code(client, counter_path):
    return lambda code: client.post(counter_path, data={"code": code})


@pytest.fixture
def use_code(client, counter_path):
    return lambda code: client.post(counter_path, data={"code": code, "use_id": uuid4()})


def list_states(driver):
    return [item["state"] for item in driver.get("/redemptions").json["items"]]


def test_checking_does_not_use_the_code(driver, check_code, code):
    assert "Valid until 31 March 2027." in check_code(code).text
    assert list_states(driver) == ["issued"]


def test_use_is_sent_live_to_the_driver(driver, use_code, code):
    socket = driver.connect_socket()

    use_code(code)

    assert [event["state"] for event in read_events(socket, "redemption_updated")] == ["used"]


def test_coupon_counts_its_redemptions_and_uses(driver, coupon, use_code, code):
    redeem_coupon(driver, coupon)

    use_code(code)

    assert (coupon.redeemed_count, coupon.used_count) == (2, 1)


def test_double_submission_of_one_form_is_accepted_and_counts_once(
    client, counter_path, coupon, code
):
    form = {"code": code, "use_id": uuid4()}
    client.post(counter_path, data=form)

    response = client.post(counter_path, data=form)

    assert "Coupon accepted" in response.text
    assert coupon.used_count == 1


def test_expired_code_cannot_be_used(driver, use_code, code, clock):
    clock.advance(days=31)

    assert "It was valid until 31 March 2027." in use_code(code).text
    assert list_states(driver) == ["expired"]


def test_code_of_another_business_is_neither_described_nor_used(driver, use_code):
    other_code = redeem_coupon(driver, add_coupon(title="Pizza"))["code"]

    page_text = use_code(other_code).text

    assert "Not one of yours" in page_text
    assert "Pizza" not in page_text
    assert list_states(driver) == ["issued"]


def test_code_of_a_withdrawn_coupon_still_works(coupon, use_code, code):
    coupon.active = False

    assert "Coupon accepted" in use_code(code).text


def test_page_shows_nothing_about_the_driver(driver, check_code, code):
    page_text = check_code(code).text

    driver_values = [driver.email, str(driver.id), driver.invite_code]
    assert [value for value in driver_values if value in page_text] == []


def test_ten_wrong_codes_block_even_a_valid_one(check_code, code):
    for _ in range(10):
        check_code("000000")

    response = check_code(code)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")


def test_own_and_incomplete_codes_do_not_count_as_guesses(check_code, code):
    for _ in range(10):
        check_code(code)
        check_code("ABC")

    assert check_code(code).status_code == 200


@pytest.mark.parametrize(
    "change_business", [revoke_counter_link, issue_counter_link, deactivate_business]
)
def test_link_stops_working(driver, coupon, use_code, code, change_business):
    change_business(coupon.business)

    response = use_code(code)

    assert response.status_code == 404
    assert "This counter link is no longer active." in response.text
    assert "used" not in list_states(driver)
