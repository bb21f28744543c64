from tests.support.clients import read_error
from tests.support.sign_in import get_wrong_code


def test_sixth_code_request_in_15_minutes_says_when_to_retry(client, clock, request_code):
    for _ in range(5):
        request_code()
    clock.advance(minutes=5)

    response = client.post("/auth/request-code", json={"email": "new@example.com"})

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")
    assert response.json["message"] == "Too many attempts. Try again in 10 min."


def test_code_requests_resume_after_15_minutes(clock, request_code, received_emails):
    for _ in range(5):
        request_code()
    clock.advance(minutes=15)

    request_code()

    assert len(received_emails) == 6


def test_new_code_does_not_reset_10_wrong_codes(request_code, verify_code):
    wrong_code = get_wrong_code(request_code())
    for _ in range(10):
        verify_code(wrong_code)

    assert read_error(verify_code(request_code())) == (429, "too_many_requests")


def test_wrong_codes_from_one_ip_address_do_not_block_another(request_code, verify_code):
    code = request_code()
    for _ in range(10):
        verify_code(get_wrong_code(code), ip_address="127.0.0.2")

    assert verify_code(code).status_code == 200


def test_30_wrong_codes_block_every_ip_address(request_code, verify_code):
    code = request_code()
    for index in range(30):
        verify_code(get_wrong_code(code), ip_address=f"127.0.1.{index}")

    assert read_error(verify_code(code)) == (429, "too_many_requests")


def test_refused_requests_count_towards_the_ip_limit(settings, monkeypatch, verify_code):
    monkeypatch.setattr(settings, "sign_in_requests_per_ip_per_hour", 2)

    statuses = [verify_code("1", f"{index}@example.com").status_code for index in range(3)]

    assert statuses == [400, 400, 429]
