"""A signed-in client of the staff console, and readers of its pages."""

import html
import re

import sqlalchemy as sa

from cedo.admin.models import AuditEntry
from cedo.core.database import db
from tests.support.clients import IsolatedClient

STAFF_EMAIL = "staff@example.com"
HIDDEN_INPUT = re.compile(r'<input (?=[^>]*type="hidden")[^>]*name="(\w+)"[^>]*value="([^"]*)"')


class ConsoleClient(IsolatedClient):
    def __init__(self, app):
        super().__init__(app, app.response_class)

    def read_hidden_fields(self, path):
        """Open a form, and return what a browser would send back unseen."""
        return dict(HIDDEN_INPUT.findall(self.get(path).text))

    def submit_form(self, path, **fields):
        return self.post(path, data=self.read_hidden_fields(path) | fields, follow_redirects=True)

    def post_action(self, path, **fields):
        data = self.read_hidden_fields("/admin/sign-in") | fields
        return self.post(path, data=data, follow_redirects=True)

    def sign_in(self, received_emails, email=STAFF_EMAIL):
        self.submit_form("/admin/sign-in", email=email)
        return self.submit_form("/admin/sign-in/code", code=read_code(received_emails[-1]))


def read_code(email):
    return re.search(r"\d{6}", email.text).group()


def read_text(response):
    """Return the page's text, without markup and with single spaces."""
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", response.text)).split())


def read_input_value(response, name):
    match = re.search(rf'<input [^>]*name="{name}"[^>]* value="([^"]*)"', response.text)
    return html.unescape(match[1])


def get_last_audit_entry():
    return db.session.scalar(sa.select(AuditEntry).order_by(AuditEntry.id.desc()).limit(1))
