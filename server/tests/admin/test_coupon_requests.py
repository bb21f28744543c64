import pytest

from cedo.core.mail import MailUnavailableError
from cedo.coupons.counter import issue_counter_link
from cedo.coupons.models import Business, Coupon
from tests.support.console import read_text
from tests.support.coupons import add_business, add_coupon_request
from tests.support.database import count_rows

COUPON_FIELDS = {"title": "Caffè", "credit_cost": "3", "valid_until": "2027-03-31"}
FIELDS = {
    "name": "Bar Demo",
    "category": "restaurant",
    "address": "Via Demo 1, Milano",
    "coordinates": "45.477, 9.2085",
    "contact_email": "bar@example.com",
    "locale": "en",
    **COUPON_FIELDS,
}


@pytest.fixture
def path(app):
    return f"/admin/requests/{add_coupon_request().id}"


def test_decline_mails_the_reason(staff, path, received_emails):
    staff.submit_form(path, reason="Non siamo ancora in zona.")

    email = received_emails[-1]
    assert (email.recipient, email.subject) == ("bar@example.com", "La tua richiesta a Cedo")
    assert "Non siamo ancora in zona." in email.text


def test_invalid_coupon_saves_no_business(staff, path):
    staff.submit_form(f"{path}/accept", **FIELDS | {"credit_cost": ""})

    assert count_rows(Business) == 0


def test_request_is_accepted_once(staff, path):
    data = staff.read_hidden_fields(f"{path}/accept") | FIELDS
    staff.post(f"{path}/accept", data=data)

    response = staff.post(f"{path}/accept", data=data)

    assert "This request has already been answered." in read_text(response)
    assert count_rows(Business) == 1


def test_offer_of_a_known_business_keeps_its_counter_link(staff, client, path):
    business = add_business(contact_email="bar@example.com")
    counter_url = issue_counter_link(business)

    staff.submit_form(f"{path}/accept?business_id={business.id}", **COUPON_FIELDS)

    assert (count_rows(Business), count_rows(Coupon)) == (1, 1)
    assert client.get(counter_url).status_code == 200


def test_mail_failure_keeps_the_acceptance_and_shows_the_link(staff, path, monkeypatch):
    def fail_to_send(*arguments, **options):
        raise MailUnavailableError("SMTP delivery failed with TimeoutError")

    monkeypatch.setattr("cedo.admin.mail.send_mail", fail_to_send)

    response = staff.submit_form(f"{path}/accept", **FIELDS)

    assert "the e-mail could not be sent" in read_text(response)
    assert 'value="http://localhost/counter/' in response.text
    assert count_rows(Coupon) == 1
