import pytest

REQUEST_COUNT = 3


@pytest.fixture(autouse=True)
def lower_limit_per_ip(settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_requests_per_ip_per_hour", 2)


@pytest.fixture
def trust_one_proxy(app, monkeypatch):
    monkeypatch.setattr(app.wsgi_app, "x_for", 1)


def request_codes(client, header_template):
    """Request codes for different addresses, and return the statuses."""
    return [
        client.post(
            "/auth/request-code",
            json={"email": f"driver{index}@example.com"},
            headers={"X-Forwarded-For": header_template.format(index=index)},
        ).status_code
        for index in range(REQUEST_COUNT)
    ]


def test_forwarded_header_is_ignored_without_a_proxy(client):
    assert request_codes(client, "192.0.2.{index}") == [204, 204, 429]


def test_address_before_the_proxys_own_entry_is_ignored(client, trust_one_proxy):
    assert request_codes(client, "192.0.2.{index}, 198.51.100.7") == [204, 204, 429]


def test_clients_behind_the_proxy_are_counted_apart(client, trust_one_proxy):
    assert request_codes(client, "192.0.2.{index}") == [204, 204, 204]
