from io import BytesIO

import pytest
import sqlalchemy as sa
from PIL import Image

from cedo.core.database import db
from cedo.coupons.models import Business
from tests.support.clients import MILANO
from tests.support.console import get_last_audit_entry, read_input_value, read_text
from tests.support.coupons import add_business, add_coupon, redeem_coupon

FIELDS = {
    "name": "Lavaggio Demo",
    "category": "car_wash",
    "address": "Viale Tunisia 18, Milano",
    "coordinates": "45.477, 9.2085",
    "contact_email": "lavaggio@example.com",
    "locale": "it",
}


@pytest.fixture
def business(app):
    return add_business()


def create_png_upload():
    content = BytesIO()
    Image.new("RGB", (40, 30), "blue").save(content, "PNG")
    return BytesIO(content.getvalue()), "../shop front.png"


def issue_link(staff, business, **fields):
    response = staff.post_action(f"/admin/businesses/{business.id}/counter-link", **fields)
    return response.text.split('id="counter-url" value="')[1].split('"')[0]


def test_business_is_created_at_the_pasted_position(staff):
    staff.submit_form("/admin/businesses/new", **FIELDS | {"coordinates": "45,46 9,19"})

    assert db.session.scalar(sa.select(Business)).position == (45.46, 9.19)


def test_swapped_position_is_refused_and_the_values_are_kept(staff):
    response = staff.submit_form("/admin/businesses/new", **FIELDS | {"coordinates": "9.19, 45.46"})

    assert "outside Italy" in read_text(response)
    assert read_input_value(response, "address") == "Viale Tunisia 18, Milano"


def test_uploaded_image_is_served_to_the_store_as_jpeg(staff, driver, business):
    add_coupon(business)

    staff.submit_form(f"/admin/businesses/{business.id}/edit", **FIELDS, image=create_png_upload())

    assert business.image_path in driver.get("/coupons", query_string=MILANO).text
    assert Image.open(BytesIO(driver.get(business.image_path).data)).format == "JPEG"


def test_audit_log_holds_the_sanitized_file_name(staff):
    staff.submit_form("/admin/businesses/new", **FIELDS, image=create_png_upload())

    assert get_last_audit_entry().changes == [["image", None, "shop_front.png"]]


@pytest.mark.parametrize(
    "content", [b"<svg></svg>", bytes(10 * 1024 * 1024 + 1)], ids=["svg", "large"]
)
def test_bad_image_is_refused_and_the_values_are_kept(staff, content):
    response = staff.submit_form(
        "/admin/businesses/new", **FIELDS, image=(BytesIO(content), "a.png")
    )

    assert "Choose a JPEG, PNG or WebP image" in read_text(response)
    assert read_input_value(response, "name") == "Lavaggio Demo"


def test_image_can_be_removed(staff, business):
    path = f"/admin/businesses/{business.id}/edit"
    staff.submit_form(path, **FIELDS, image=create_png_upload())

    staff.submit_form(path, **FIELDS, remove_image="y")

    assert business.image_id is None


def test_edit_is_audited_with_the_changed_values(staff, business):
    staff.submit_form(f"/admin/businesses/{business.id}/edit", **FIELDS | {"name": "Bar Demo"})

    entry = get_last_audit_entry()
    assert (entry.staff_email, entry.action, entry.changes) == (
        "staff@example.com",
        "business_edited",
        [["name", "Lavaggio Demo", "Bar Demo"]],
    )


def test_concurrent_edit_is_refused_with_both_values(staff, business):
    path = f"/admin/businesses/{business.id}/edit"
    outdated_form = staff.read_hidden_fields(path)
    staff.submit_form(path, **FIELDS | {"name": "First"})

    response = staff.post(path, data=outdated_form | FIELDS | {"name": "Second"})

    assert "Name First Second" in read_text(response)
    assert business.name == "First"


def test_saving_again_after_a_conflict_overwrites(staff, business):
    path = f"/admin/businesses/{business.id}/edit"
    data = staff.read_hidden_fields(path) | FIELDS | {"name": "Second"}
    staff.submit_form(path, **FIELDS | {"name": "First"})
    conflict_page = staff.post(path, data=data)

    staff.post(path, data=data | {"version": read_input_value(conflict_page, "version")})

    assert business.name == "Second"


def test_deactivation_refunds_unused_codes(staff, driver, business, run_tasks):
    redeem_coupon(driver, add_coupon(business))

    response = staff.post_action(f"/admin/businesses/{business.id}/deactivate")
    run_tasks()

    assert "Unused codes refunded: 1." in read_text(response)
    assert driver.get_balance() == 5


def test_activation_returns_the_business_to_the_store(staff, driver, business):
    add_coupon(business)
    staff.post_action(f"/admin/businesses/{business.id}/deactivate")

    staff.post_action(f"/admin/businesses/{business.id}/activate")

    assert len(driver.get("/coupons", query_string=MILANO).json["items"]) == 1


def test_issued_link_is_mailed_in_the_language_of_the_business(staff, business, received_emails):
    counter_url = issue_link(staff, business, send_mail="on")

    assert received_emails[-1].subject == "Il tuo link di Cedo per la cassa"
    assert counter_url in received_emails[-1].text


def test_issued_link_is_shown_once(staff, business):
    counter_url = issue_link(staff, business)

    assert counter_url not in staff.get(f"/admin/businesses/{business.id}").text


def test_revoked_link_stops_working(staff, client, business):
    counter_url = issue_link(staff, business)
    assert client.get(counter_url).status_code == 200

    staff.post_action(f"/admin/businesses/{business.id}/counter-link/revoke")

    assert client.get(counter_url).status_code == 404
