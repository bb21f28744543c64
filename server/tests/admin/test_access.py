import re
from uuid import uuid4

import pytest
from flask import Flask

from cedo.admin.routes import blueprint
from tests.support.console import STAFF_EMAIL, get_last_audit_entry, read_code, read_text
from tests.support.sign_in import get_wrong_code, request_code

SIGN_IN_PATHS = {"/admin/sign-in", "/admin/sign-in/code"}


def list_guarded_requests(app):
    """Return a (method, path) pair for every console route but the sign-in pages."""
    return [
        (method, re.sub(r"<[^>]+>", str(uuid4()), re.sub(r"<any[^>]+>", "car-parks", rule.rule)))
        for rule in app.url_map.iter_rules()
        if rule.endpoint.startswith("admin.") and rule.rule not in SIGN_IN_PATHS
        for method in rule.methods & {"GET", "POST"}
    ]


def is_signed_in(client):
    return client.get("/admin/").status_code == 200


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["staff", *arguments])


def test_driver_token_opens_no_page(app, driver):
    locations = {
        driver.open(path, method=method).location for method, path in list_guarded_requests(app)
    }

    assert locations == {"/admin/sign-in"}


def test_every_post_needs_the_csrf_token(app, staff):
    paths = [path for method, path in list_guarded_requests(app) if method == "POST"]

    assert {staff.post(path).status_code for path in paths} == {400}


def test_sign_in_returns_to_the_requested_page(visitor, staff_member, received_emails):
    visitor.get("/admin/flags?tab=dismissed")

    response = visitor.sign_in(received_emails)

    assert response.request.full_path == "/admin/flags?tab=dismissed"


def test_unknown_address_gets_the_same_page(visitor, staff_member):
    known_page = read_text(visitor.submit_form("/admin/sign-in", email=STAFF_EMAIL))
    unknown_page = read_text(visitor.submit_form("/admin/sign-in", email="other@example.com"))

    assert unknown_page == known_page.replace(STAFF_EMAIL, "other@example.com")


def test_unknown_address_is_mailed_no_code(visitor, received_emails):
    visitor.submit_form("/admin/sign-in", email="other@example.com")

    assert [email.subject for email in received_emails] == ["Signing in to the Cedo staff console"]


def test_wrong_code_is_refused(visitor, staff_member, received_emails):
    visitor.submit_form("/admin/sign-in", email=STAFF_EMAIL)
    wrong_code = get_wrong_code(read_code(received_emails[-1]))

    response = visitor.submit_form("/admin/sign-in/code", code=wrong_code)

    assert "That code is wrong or has expired" in read_text(response)
    assert not is_signed_in(visitor)


def test_code_of_the_app_does_not_open_the_console(visitor, client, staff_member, received_emails):
    visitor.submit_form("/admin/sign-in", email=STAFF_EMAIL)

    visitor.submit_form(
        "/admin/sign-in/code", code=request_code(client, received_emails, STAFF_EMAIL)
    )

    assert not is_signed_in(visitor)


def test_sixth_code_request_is_refused(visitor, staff_member):
    responses = [visitor.submit_form("/admin/sign-in", email=STAFF_EMAIL) for _ in range(6)]

    assert "Too many attempts. Try again in 15 min." in read_text(responses[-1])


@pytest.mark.parametrize(("minutes", "expected"), [(719, True), (720, False)])
def test_session_lasts_12_hours(staff, clock, minutes, expected):
    clock.advance(minutes=minutes)

    assert is_signed_in(staff) is expected


def test_sign_out_invalidates_a_copy_of_the_cookie(staff, visitor):
    visitor.set_cookie("cedo_console", staff.get_cookie("cedo_console", path="/admin").value)
    assert is_signed_in(visitor)

    staff.post_action("/admin/sign-out")

    assert not is_signed_in(visitor)


def test_removal_ends_the_session(app, staff):
    run_command(app, "remove", STAFF_EMAIL)

    assert not is_signed_in(staff)


def test_cookie_is_hidden_from_scripts_and_other_sites(staff):
    cookie = staff.get_cookie("cedo_console", path="/admin")

    assert (cookie.http_only, cookie.same_site) == (True, "Lax")


def test_cookie_is_secure_on_an_https_server(settings):
    app = Flask(__name__)
    app.extensions["settings"] = settings.model_copy(update={"public_url": "https://cedo.example"})

    app.register_blueprint(blueprint)

    assert app.config["SESSION_COOKIE_SECURE"] is True


def test_pages_have_a_strict_content_security_policy(staff):
    policy = staff.get("/admin/").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'; style-src 'self'; script-src 'self';")


def test_added_address_is_normalized_and_listed(app):
    run_command(app, "add", " Staff@Example.com ")

    assert run_command(app, "list").output == "staff@example.com\tlast sign-in: never\n"


def test_command_is_audited_without_an_author(app):
    run_command(app, "add", STAFF_EMAIL)

    entry = get_last_audit_entry()
    assert (entry.action, entry.subject, entry.staff_email) == ("staff_added", STAFF_EMAIL, None)


@pytest.mark.parametrize("arguments", [("add", "not-an-address"), ("remove", "other@example.com")])
def test_command_refuses_a_bad_address(app, arguments):
    result = run_command(app, *arguments)

    assert result.exit_code != 0
    assert arguments[1] in result.output
