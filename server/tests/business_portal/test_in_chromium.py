from uuid import uuid4

import pytest
import sqlalchemy as sa
from playwright.sync_api import expect

from cedo.core.database import db
from cedo.coupons.models import CouponRequest
from tests.support.coupons import redeem_coupon

MARKUP = '<img src=x onerror="alert(1)">'


def send_request(page, email="bar@example.com"):
    page.get_by_label("Business name").fill("Bar Demo")
    page.get_by_role("radio", name="Food and drink").check()
    page.get_by_label("Street address").fill("Via Plinio 39, Milano")
    page.get_by_label("Your offer").fill("Coffee and brioche")
    page.get_by_label("Your name").fill("Owner")
    page.get_by_label("E-mail").fill(email)
    page.get_by_role("button", name="Send request").click()


def check_code(page, counter_path, code):
    page.goto(counter_path)
    page.get_by_label("Coupon code").fill(code)
    page.get_by_role("button", name="Check code").click()


def expect_heading(page, name):
    expect(page.get_by_role("heading", name=name, exact=True)).to_be_visible()


def test_business_asks_for_coupons_from_the_home_page(page):
    page.goto("/")
    page.get_by_role("link", name="Ask for your coupons").click()

    send_request(page)

    expect_heading(page, "Request sent")
    request = db.session.scalars(sa.select(CouponRequest)).one()
    stored_values = (request.business_name, request.category, request.locale, request.state)
    assert stored_values == ("Bar Demo", "restaurant", "en", "pending")


def test_refused_form_keeps_its_values_and_explains_the_field(page):
    page.goto("/business")

    send_request(page, email="bar@example")

    expect(page.get_by_label("E-mail")).to_have_accessible_description(
        "Enter an e-mail address such as name@example.com. We send our answer here."
    )
    expect(page.get_by_label("Business name")).to_have_value("Bar Demo")
    expect(page.get_by_role("radio", name="Food and drink")).to_be_checked()


def test_italian_browser_gets_italian_pages(open_page):
    page = open_page(locale="it-IT")

    page.goto("/business")

    expect(page.get_by_role("button", name="Invia la richiesta")).to_be_visible()


def test_chosen_language_lasts_across_pages(page):
    page.goto("/")

    page.get_by_role("link", name="Italiano").click()
    page.get_by_role("link", name="Richiedi i tuoi coupon").click()

    expect(page.get_by_label("Nome dell’attività")).to_be_visible()


def test_operator_marks_a_loosely_typed_code_as_used(page, counter_path, code, driver):
    check_code(page, counter_path, f" {code[:3]}-{code[3:]}".lower())
    expect_heading(page, "Exterior car wash")

    page.get_by_role("button", name="Mark as used").click()

    expect_heading(page, "Coupon accepted")
    assert driver.get("/redemptions").json["items"][0]["state"] == "used"


def test_used_code_shows_when_it_was_used(page, counter_path, code, client):
    client.post(counter_path, data={"code": code, "use_id": uuid4()})

    check_code(page, counter_path, code)

    expect(page.get_by_role("status")).to_contain_text("Used on 1 March 2027, 10:00.")
    expect(page.get_by_role("button", name="Mark as used")).to_have_count(0)


def test_unknown_code_stays_in_the_field_for_correction(page, counter_path):
    check_code(page, counter_path, "000000")

    expect_heading(page, "Code not found")
    expect(page.get_by_label("Coupon code")).to_have_value("000000")


def test_markup_in_names_stays_text(page, counter_path, coupon, driver):
    coupon.title, coupon.business.name = MARKUP, f"<b>{MARKUP}"

    check_code(page, counter_path, redeem_coupon(driver, coupon)["code"])

    expect_heading(page, MARKUP)
    expect_heading(page, f"<b>{MARKUP}")


@pytest.mark.parametrize("path", ["/", "/business", "/business/sent", "{counter_path}"])
def test_page_fits_a_320_pixel_phone(open_page, counter_path, path):
    page = open_page(locale="it-IT", viewport={"width": 320, "height": 568})

    page.goto(path.format(counter_path=counter_path))

    assert page.evaluate("document.documentElement.scrollWidth") == 320


def test_wordmark_font_is_served(page):
    page.goto("/")

    font_statuses = page.evaluate("document.fonts.ready.then(f => [...f].map(x => x.status))")

    assert font_statuses == ["loaded"]
