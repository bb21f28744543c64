"""The base class and the text fields of HTML forms."""

import re
from typing import Any

from flask_wtf import FlaskForm
from wtforms import StringField, TextAreaField
from wtforms.i18n import get_translations
from wtforms.widgets import EmailInput

from cedo.core.email_addresses import normalize_email
from cedo.core.web_locale import get_page_locale, translate_text

# PostgreSQL cannot store NUL, and no control character but the line feed belongs in text.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x09\x0b-\x1f\x7f]")


class PageForm(FlaskForm):  # type: ignore[misc]  # Flask-WTF has no type annotations.
    """A form with a CSRF token, whose validators speak the page's language."""

    class Meta:
        def get_translations(self, form: Any) -> Any:
            return get_translations([get_page_locale()])


class LineField(StringField):
    """One trimmed line. Use DataRequired with it: InputRequired accepts blanks."""

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = " ".join(_clean_text(valuelist).split())


class ParagraphField(TextAreaField):
    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = _clean_text(valuelist)


class EmailAddressField(StringField):
    """An e-mail address, validated and in the form in which it is stored."""

    widget = EmailInput()

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = _clean_text(valuelist)
        try:
            self.data = normalize_email(self.data) if self.data else ""
        except ValueError:
            message = translate_text(
                en="Enter an e-mail address such as name@example.com.",
                it="Inserisci un indirizzo e-mail come nome@esempio.it.",
            )
            raise ValueError(message) from None


def _clean_text(submitted_values: list[Any]) -> str:
    text = str(submitted_values[0]) if submitted_values else ""
    # Browsers count a line break as one character, and submit it as two.
    return CONTROL_CHARACTERS.sub(" ", text.replace("\r\n", "\n")).strip()
