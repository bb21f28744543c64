import pytest
import sqlalchemy as sa

from cedo.core.database import db
from cedo.coupons.models import CouponRequest

FORM = {
    "business_name": "Bar Demo",
    "category": "restaurant",
    "address": "Via Plinio 39, Milano",
    "offer_title": "Coffee and brioche",
    "contact_name": "Owner",
    "contact_email": "bar@example.com",
}


def submit_form(client, ip_address="127.0.0.1", **fields):
    environment = {"REMOTE_ADDR": ip_address}
    return client.post("/business", data={**FORM, **fields}, environ_overrides=environment)


def list_requests():
    return db.session.scalars(sa.select(CouponRequest)).all()


def test_text_is_stored_trimmed_and_without_control_characters(client):
    submit_form(
        client, business_name=" Bar\n\0Demo ", offer_terms="A\r\nB", contact_email="Bar@Example.com"
    )

    [request] = list_requests()
    stored_values = (request.business_name, request.offer_terms, request.contact_email)
    assert stored_values == ("Bar Demo", "A\nB", "bar@example.com")


@pytest.mark.parametrize(
    "fields",
    [
        {"business_name": "  "},
        {"business_name": "x" * 61},
        {"category": "casino"},
        {"address": ""},
        {"offer_terms": "x" * 501},
        {"contact_email": "bar@"},
    ],
)
def test_invalid_field_is_refused(client, fields):
    assert (submit_form(client, **fields).status_code, list_requests()) == (422, [])


def test_oversized_body_is_refused_with_a_page(client):
    response = submit_form(client, offer_terms="x" * 20_000)

    assert (response.status_code, response.mimetype) == (413, "text/html")


def test_double_submission_is_stored_once(client):
    submit_form(client)
    submit_form(client)

    assert len(list_requests()) == 1


def test_sixth_request_from_an_ip_address_is_refused_and_keeps_the_form(client):
    for index in range(5):
        submit_form(client, contact_email=f"bar{index}@example.com")

    response = submit_form(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")
    assert "Too many attempts. Try again in 60 min." in response.text
    assert 'value="Coffee and brioche"' in response.text


def test_sixth_request_for_an_email_address_is_refused(client):
    for index in range(5):
        submit_form(client, ip_address=f"192.0.2.{index}")

    assert submit_form(client).status_code == 429
