import json

import pytest

from cedo.core.locales import Locale
from cedo.privacy.page import NOTICES_BY_LOCALE
from dev.services import SERVER_DIRECTORY
from tests.support.console import read_text


def read_app_notice(locale):
    path = SERVER_DIRECTORY.parent / "src" / "locales" / locale / "settings.json"
    return json.loads(path.read_bytes())["privacy"]


@pytest.mark.parametrize("locale", Locale)
def test_notice_equals_the_text_of_the_app(locale):
    assert NOTICES_BY_LOCALE[locale] == read_app_notice(locale)


@pytest.mark.parametrize("locale", Locale)
def test_page_shows_every_section_without_a_token(client, locale):
    sections = read_app_notice(locale)["sections"].values()

    page_text = read_text(client.get("/privacy", headers={"Accept-Language": locale}))

    assert " ".join(f"{section['title']} {section['text']}" for section in sections) in page_text


def test_page_loads_nothing_from_another_host(client):
    assert "default-src 'none'" in client.get("/privacy").headers["Content-Security-Policy"]
