import pytest

from tests.support import sign_in

EMAIL = "new@example.com"


@pytest.fixture
def request_code(client, received_emails):
    return lambda email=EMAIL: sign_in.request_code(client, received_emails, email)


@pytest.fixture
def verify_code(client):
    def post_verify(code, email=EMAIL, ip_address="127.0.0.1", **fields):
        body = {"email": email, "code": code, **fields}
        return client.post("/auth/verify", json=body, environ_base={"REMOTE_ADDR": ip_address})

    return post_verify
