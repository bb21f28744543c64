import pytest

from tests.support.clients import read_error

BROWSER_HEADERS = {"Accept": "text/html,*/*;q=0.8"}


@pytest.mark.parametrize("path", ["/", "/business", "/counter/unknown", "/unknown"])
def test_page_has_a_strict_content_security_policy(client, path):
    response = client.get(path, headers=BROWSER_HEADERS)

    assert response.mimetype == "text/html"
    assert response.headers["Content-Security-Policy"].startswith("default-src 'none';")


def test_unknown_path_gives_other_clients_the_api_error(client):
    assert read_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_language_falls_back_to_the_browsers(client):
    response = client.get("/?lang=xx", headers={"Accept-Language": "it-IT"})

    assert '<html lang="it">' in response.text


def test_unexpected_exception_gives_an_error_page(app, client, monkeypatch):
    monkeypatch.setitem(app.view_functions, "business_portal.show_home", lambda: 1 / 0)

    response = client.get("/")

    assert (response.status_code, response.mimetype) == (500, "text/html")


def test_language_link_keeps_repeated_parameters(client):
    assert 'href="?zone=a&amp;zone=b&amp;lang=it"' in client.get("/?zone=a&zone=b").text
