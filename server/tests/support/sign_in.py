import re


def request_code(client, received_emails, email):
    """Request a sign-in code, and return it from the mail."""
    response = client.post("/auth/request-code", json={"email": email})
    assert response.status_code == 204, response.text
    return re.search(r"\d{6}", received_emails[-1].text).group()


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
