"""Whole jobs of the staff, in Chromium."""

import re

from playwright.sync_api import expect

from tests.support.clients import MILANO, read_json
from tests.support.coupons import add_business, grant_credits, post_redemption
from tests.support.payments import create_zone, install_gateway

BUSINESS_NAME = "Bar <b>Demo</b> & Co"


def click_button(scope, name):
    scope.get_by_role("button", name=name, exact=True).click()


def click_link(page, name):
    page.get_by_role("link", name=name).first.click()


def confirm_action(page, name):
    click_button(page, name)
    click_button(page.get_by_role("dialog"), name)


def send_request(page):
    page.goto("/business")
    page.get_by_label("Business name").fill(BUSINESS_NAME)
    page.get_by_label("Food and drink").check()
    page.get_by_label("Street address").fill("Via Demo 1, Milano")
    page.get_by_label("Your name").fill("Demo")
    page.get_by_label("E-mail").fill("bar@example.com")
    page.get_by_label("Your offer").fill("Coffee and brioche")
    with page.expect_navigation():
        click_button(page, "Send request")


def accept_request(page):
    click_link(page, "Requests")
    click_link(page, BUSINESS_NAME)
    click_link(page, "Accept")
    expect(page.get_by_label("Name", exact=True)).to_have_value(BUSINESS_NAME)
    page.get_by_label("Position").fill("45.4770, 9.2085")
    page.get_by_label("Cost in credits").fill("3")
    page.get_by_label("Valid until").fill("2027-03-31")
    click_button(page, "Publish and send the e-mail")
    expect(page.get_by_role("heading", level=1)).to_have_text(BUSINESS_NAME)


def test_request_becomes_a_coupon_that_is_used_at_the_counter(
    page, staff_page, driver, received_emails
):
    send_request(page)
    accept_request(staff_page)

    grant_credits(driver, 3)
    [coupon] = driver.get("/coupons", query_string=MILANO).json["items"]
    redemption = read_json(post_redemption(driver, coupon["id"]))
    page.goto(re.search(r"http\S+/counter/\S+", received_emails[-1].text).group())
    page.get_by_label("Coupon code").fill(redemption["code"])
    click_button(page, "Check code")
    click_button(page, "Mark as used")

    expect(page.get_by_role("heading", name="Coupon accepted")).to_be_visible()
    assert driver.get("/redemptions").json["items"][0]["state"] == "used"
    staff_page.reload()
    expect(staff_page.get_by_role("row", name="Coffee and brioche 3 Unlimited 1 1")).to_be_visible()


def test_uploaded_zones_are_offered_once_the_city_is_on(app, staff_page, driver, zones_geojson):
    install_gateway(app)
    file = {"name": "zone.geojson", "mimeType": "application/geo+json", "buffer": zones_geojson}
    click_link(staff_page, "Payment cities")
    click_link(staff_page, "Upload zones")
    staff_page.get_by_label("File").set_input_files(file)
    staff_page.get_by_label("City").fill("Milano")
    staff_page.get_by_label("Hourly rate").fill("1,50")
    click_button(staff_page, "Preview")
    expect(staff_page.get_by_role("img", name="Drawing of the data. Shapes: 2")).to_be_visible()
    click_button(staff_page, "Confirm the import")
    expect(staff_page.get_by_text("File imported.")).to_be_visible()
    assert driver.get("/payment-zones", query_string=MILANO).json["items"] == []

    confirm_action(staff_page, "Turn on")

    expect(staff_page.get_by_text("Milano is turned on.")).to_be_visible()
    [zone] = driver.get("/payment-zones", query_string=MILANO).json["items"]
    assert (zone["zoneName"], zone["ratePerHourCents"]) == ("Venezia", 150)


def test_rate_of_several_zones_is_edited_and_their_hours_are_kept(staff_page):
    create_zone("Brera", rate_per_hour_cents=300, paid_hours="Mon-Fri 8-19")
    create_zone("Isola", rate_per_hour_cents=200)
    staff_page.goto("/admin/cities/milano")

    staff_page.get_by_label("Select this page").check()
    click_button(staff_page, "Edit selected")
    staff_page.get_by_role("checkbox", name="Hourly rate").uncheck()
    staff_page.get_by_role("textbox", name="Hourly rate").fill("2,50")
    click_button(staff_page, "Save")

    expect(staff_page.get_by_role("row", name="Brera €2.50 Mon-Fri 08:00-19:00")).to_be_visible()
    expect(staff_page.get_by_role("row", name="Isola €2.50 Always")).to_be_visible()


def test_cancelled_confirmation_changes_nothing(staff_page):
    staff_page.goto(f"/admin/businesses/{add_business().id}")

    click_button(staff_page, "Deactivate")
    click_button(staff_page.get_by_role("dialog"), "Cancel")

    expect(staff_page.get_by_role("dialog")).to_be_hidden()
    staff_page.reload()
    expect(staff_page.get_by_text("Active", exact=True)).to_be_visible()


def test_oversized_image_is_refused_before_it_is_sent(staff_page):
    staff_page.goto("/admin/businesses/new")
    image_input = staff_page.get_by_label("Image")

    image_input.set_input_files(
        {"name": "large.png", "mimeType": "image/png", "buffer": bytes(10 * 1024 * 1024 + 1)}
    )

    expect(image_input).to_have_js_property("validationMessage", "Choose a file of up to 10 MB.")
