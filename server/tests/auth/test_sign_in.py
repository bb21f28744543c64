import sqlalchemy as sa

from cedo.auth import codes
from cedo.auth.models import SignInCode
from cedo.core.database import db
from dev.smtp_sink import find_free_port
from tests.support.clients import read_error, run_concurrently
from tests.support.sign_in import get_wrong_code


def test_first_sign_in_creates_an_account(client, request_code, verify_code):
    token = verify_code(request_code()).json["token"]

    user = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json

    assert (user["email"], user["creditBalance"], user["reminderLeadMin"]) == (
        "new@example.com",
        0,
        10,
    )


def test_email_is_trimmed_and_case_insensitive(driver, request_code, verify_code):
    code = request_code(f" {driver.email.upper()} ")

    assert verify_code(code, driver.email).json["user"]["id"] == str(driver.id)


def test_pasted_code_may_contain_spaces(request_code, verify_code):
    code = request_code()

    assert verify_code(f" {code[:3]} {code[3:]} ").status_code == 200


def test_leading_zeros_are_part_of_the_code(monkeypatch, request_code, verify_code):
    monkeypatch.setattr(codes.secrets, "randbelow", lambda limit: 42)

    assert request_code() == "000042"
    assert read_error(verify_code("42")) == (400, "invalid_code")


def test_code_is_not_stored_in_plain_text(request_code):
    code = request_code()

    assert code.encode() not in db.session.scalar(sa.select(SignInCode.code_hash))


def test_wrong_code_is_refused(request_code, verify_code):
    assert read_error(verify_code(get_wrong_code(request_code()))) == (400, "invalid_code")


def test_code_expires_after_10_minutes(clock, request_code, verify_code):
    code = request_code()
    clock.advance(minutes=10)

    assert read_error(verify_code(code)) == (400, "invalid_code")


def test_previous_code_still_works(request_code, verify_code):
    previous_code = request_code()
    request_code()

    assert verify_code(previous_code).status_code == 200


def test_third_newest_code_is_refused(request_code, verify_code):
    oldest_code, *_ = [request_code() for _ in range(3)]

    assert read_error(verify_code(oldest_code)) == (400, "invalid_code")


def test_using_one_code_invalidates_both(request_code, verify_code):
    previous_code = request_code()
    verify_code(request_code())

    assert read_error(verify_code(previous_code)) == (400, "invalid_code")


def test_concurrent_uses_of_a_code_succeed_once(request_code, verify_code):
    code = request_code()

    responses = run_concurrently([lambda: verify_code(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_mail_uses_the_language_of_the_request(client, received_emails):
    headers = {"Accept-Language": "de, it-IT;q=0.9, en;q=0.8"}

    client.post("/auth/request-code", json={"email": "a@example.com"}, headers=headers)

    assert received_emails[0].subject.endswith("è il tuo codice Cedo")


def test_html_mail_contains_the_code(request_code, received_emails):
    assert request_code() in received_emails[0].html


def test_mail_failure_is_reported(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "mail_port", find_free_port())

    response = client.post("/auth/request-code", json={"email": "a@example.com"})

    assert read_error(response) == (503, "mail_unavailable")
