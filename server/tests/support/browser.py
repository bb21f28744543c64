"""Fixtures that drive the app's pages in Chromium."""

import shutil
import threading

import pytest
from playwright.sync_api import expect, sync_playwright
from werkzeug.serving import make_server

TIMEOUT_MS = 30_000
PHONE_VIEWPORT = {"width": 390, "height": 844}


@pytest.fixture(scope="module")
def browser():
    # Playwright's event loop is per thread, so it must stop before another module starts one.
    executable_path = shutil.which("chromium")
    assert executable_path, "chromium is not on PATH"
    expect.set_options(timeout=TIMEOUT_MS)
    with sync_playwright() as playwright:
        yield playwright.chromium.launch(executable_path=executable_path)


@pytest.fixture
def live_server_url(app, settings, monkeypatch):
    """Serve the test's app on loopback. It sees only what the test has committed."""
    server = make_server("127.0.0.1", 0, app, threaded=True)
    threading.Thread(target=server.serve_forever, args=[0.05], daemon=True).start()
    url = f"http://127.0.0.1:{server.port}"
    monkeypatch.setattr(settings, "public_url", url)
    yield url
    server.shutdown()


@pytest.fixture
def open_page(browser, live_server_url):
    """A function that opens a page with its own cookies, given Playwright's context options.

    A script error or a violation of the content security policy fails the test.
    """
    contexts, problems = [], []

    def record_policy_violation(message):
        if "Content Security Policy" in message.text:
            problems.append(message.text)

    def open_new_page(**options):
        defaults = {"base_url": live_server_url, "locale": "en-GB", "viewport": PHONE_VIEWPORT}
        context = browser.new_context(**{**defaults, **options})
        context.set_default_timeout(TIMEOUT_MS)
        contexts.append(context)
        new_page = context.new_page()
        new_page.on("console", record_policy_violation)
        new_page.on("pageerror", lambda error: problems.append(error.message))
        return new_page

    yield open_new_page
    for context in contexts:
        context.close()
    assert problems == []


@pytest.fixture
def page(open_page):
    return open_page()
