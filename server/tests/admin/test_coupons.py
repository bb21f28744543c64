import pytest

from tests.support.clients import read_error
from tests.support.console import read_input_value, read_text
from tests.support.coupons import add_coupon, grant_credits, post_redemption, redeem_coupon

FIELDS = {
    "title": "Exterior car wash",
    "terms": "One wash per coupon.",
    "credit_cost": "5",
    "valid_until": "2027-03-31",
    "stock": "10",
}


@pytest.fixture
def coupon(app):
    return add_coupon(stock=10)


@pytest.fixture
def path(coupon):
    return f"/admin/coupons/{coupon.id}"


@pytest.mark.parametrize(
    "fields",
    [{"title": " "}, {"credit_cost": "0"}, {"valid_until": "2027-02-28"}, {"stock": "-1"}],
)
def test_invalid_coupon_is_refused(staff, path, fields):
    assert staff.submit_form(path, **FIELDS | fields).status_code == 422


def test_empty_stock_is_unlimited(staff, coupon, path):
    staff.submit_form(path, **FIELDS | {"stock": ""})

    assert coupon.stock is None


def test_expired_coupon_can_be_edited_without_a_new_date(staff, clock, coupon, path):
    coupon.valid_until = coupon.valid_until.replace(month=1)

    staff.submit_form(path, **FIELDS | {"title": "Wash", "valid_until": "2027-01-31"})

    assert coupon.title == "Wash"


def test_edit_keeps_the_stock_that_a_redemption_lowered(staff, driver, coupon, path):
    open_form = staff.read_hidden_fields(path)
    redeem_coupon(driver, coupon)

    staff.post(path, data=open_form | FIELDS | {"title": "Wash"})

    assert (coupon.title, coupon.stock) == ("Wash", 9)


def test_edited_stock_is_refused_after_a_redemption(staff, driver, coupon, path):
    open_form = staff.read_hidden_fields(path)
    redeem_coupon(driver, coupon)

    response = staff.post(path, data=open_form | FIELDS | {"stock": "20"})

    assert "the stock is now 9" in read_text(response)
    assert coupon.stock == 9


def test_conflict_page_shows_the_current_stock_if_it_was_not_edited(staff, path):
    open_form = staff.read_hidden_fields(path)
    staff.submit_form(path, **FIELDS | {"stock": "50"})

    response = staff.post(path, data=open_form | FIELDS | {"title": "Wash"})

    values = [read_input_value(response, name) for name in ("title", "stock", "displayed_stock")]
    assert (response.status_code, values) == (422, ["Wash", "50", "50"])


def test_list_shows_the_redemption_counts(staff, driver, coupon):
    redeem_coupon(driver, coupon)
    redeem_coupon(driver, coupon)

    assert "Exterior car wash Lavaggio Demo 5 8 2 0" in read_text(staff.get("/admin/coupons"))


def test_deactivated_coupon_cannot_be_redeemed(staff, driver, coupon, path):
    grant_credits(driver, 5)

    staff.post_action(f"{path}/deactivate")

    assert read_error(post_redemption(driver, coupon.id)) == (404, "coupon_not_found")


def test_store_tab_omits_a_sold_out_coupon(staff, coupon):
    add_coupon(title="Gelato", stock=0)

    text = read_text(staff.get("/admin/coupons?tab=available"))

    assert ("Exterior car wash" in text, "Gelato" in text) == (True, False)
