"""The base class of every refusal, and the refusals that belong to no one feature."""

import math
from datetime import timedelta
from typing import ClassVar

from cedo.core.locales import Locale, LocalizedText


class ApiError(Exception):
    """A refusal: `message` is for the user, and `detail` is for the programmer."""

    status: ClassVar[int]
    code: ClassVar[str]
    message: ClassVar[LocalizedText]

    def __init__(self, detail: str, **message_values: object) -> None:
        super().__init__(detail)
        self.detail = detail
        self.message_values = message_values
        self.headers: dict[str, str] = {}

    def get_message(self, locale: Locale) -> str:
        return self.message.translate(locale, **self.message_values)


class BadRequestError(ApiError):
    status = 400
    code = "bad_request"
    message = LocalizedText(
        en="Cedo couldn’t read that request. Update the app and try again.",
        it="Cedo non è riuscito a leggere la richiesta. Aggiorna l’app e riprova.",
    )


class UnauthorizedError(ApiError):
    status = 401
    code = "unauthorized"
    message = LocalizedText(en="Sign in again to continue.", it="Accedi di nuovo per continuare.")


class NotFoundError(ApiError):
    status = 404
    code = "not_found"
    message = LocalizedText(
        en="We couldn’t find what you were looking for.",
        it="Non abbiamo trovato quello che cercavi.",
    )


class IdConflictError(ApiError):
    status = 409
    code = "id_conflict"
    message = LocalizedText(
        en="This couldn’t be saved. Please start again.",
        it="Non è stato possibile salvare. Ricomincia da capo.",
    )


class RequestTooLargeError(ApiError):
    status = 413
    code = "request_too_large"
    message = LocalizedText(en="That is too large to send.", it="È troppo grande da inviare.")


class ValidationFailedError(ApiError):
    status = 422
    code = "validation_failed"
    message = LocalizedText(
        en="Some details aren’t valid. Check them and try again.",
        it="Alcuni dati non sono validi. Controllali e riprova.",
    )


class TooManyRequestsError(ApiError):
    status = 429
    code = "too_many_requests"
    message = LocalizedText(
        en="Too many attempts. Try again in {delay}.",
        it="Troppi tentativi. Riprova tra {delay}.",
    )

    def __init__(self, detail: str, retry_after: timedelta) -> None:
        seconds = math.ceil(retry_after.total_seconds())
        minutes = math.ceil(seconds / 60)
        delay = f"{minutes} min" if minutes <= 90 else f"{math.ceil(minutes / 60)} h"
        super().__init__(detail, delay=delay)
        self.headers["Retry-After"] = str(seconds)


class InternalError(ApiError):
    status = 500
    code = "internal_error"
    message = LocalizedText(
        en="Something went wrong on our side. Please try again.",
        it="Qualcosa è andato storto da parte nostra. Riprova.",
    )


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"
    message = LocalizedText(
        en="Cedo is unavailable right now. Try again in a moment.",
        it="Cedo non è disponibile in questo momento. Riprova tra poco.",
    )
