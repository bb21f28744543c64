"""Text for users, in each supported language."""

from dataclasses import dataclass
from enum import StrEnum

from flask import request


class Locale(StrEnum):
    EN = "en"
    IT = "it"


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    en: str
    it: str

    def translate(self, locale: Locale, **values: object) -> str:
        """Return the text in `locale`, with its `{placeholders}` replaced by `values`."""
        template = self.it if locale is Locale.IT else self.en
        return template.format(**values)


def get_request_locale() -> Locale:
    """Return the first supported language of Accept-Language, whatever its region."""
    for language_tag in request.accept_languages.values():
        language = language_tag[:2].lower()
        if language in list(Locale):
            return Locale(language)
    return Locale.EN
