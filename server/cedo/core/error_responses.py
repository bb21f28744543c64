"""Conversion of every exception to the API's one error shape."""

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import InternalServerError

from cedo.core import errors
from cedo.core.locales import get_request_locale
from cedo.core.schemas import ErrorResponse

ERROR_CLASS_BY_STATUS: dict[int, type[errors.ApiError]] = {
    401: errors.UnauthorizedError,
    404: errors.NotFoundError,
    413: errors.RequestTooLargeError,
    422: errors.ValidationFailedError,
}


def init_error_responses(app: APIFlask) -> None:
    app.error_processor(_handle_framework_error)
    app.register_error_handler(errors.ApiError, build_error_response)
    app.register_error_handler(InternalServerError, _handle_unexpected_error)


def build_error_response(error: errors.ApiError) -> Response:
    body = ErrorResponse(
        code=error.code, message=error.get_message(get_request_locale()), detail=error.detail
    )
    response = jsonify(body.model_dump())
    response.status_code = error.status
    response.headers.update(error.headers)
    return response


def _handle_framework_error(error: HTTPError) -> Response:
    error_class = ERROR_CLASS_BY_STATUS.get(error.status_code, errors.BadRequestError)
    field_problems = [
        f"{location}.{field}: {', '.join(messages)}"
        for location, messages_by_field in dict(error.detail).items()
        for field, messages in messages_by_field.items()
    ]
    response = build_error_response(error_class("; ".join(field_problems) or str(error.message)))
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def _handle_unexpected_error(error: InternalServerError) -> Response:
    if isinstance(error.original_exception, OperationalError | PoolTimeoutError):
        return build_error_response(errors.ServiceUnavailableError("The database is unavailable"))
    # Two users who create one id at once hold different locks, so only the constraint detects it.
    if _is_primary_key_violation(error.original_exception):
        return build_error_response(errors.IdConflictError("id is in use"))
    return build_error_response(errors.InternalError("Unhandled exception; see the server's log"))


def _is_primary_key_violation(error: BaseException | None) -> bool:
    return (
        isinstance(error, IntegrityError)
        and isinstance(error.orig, UniqueViolation)
        and str(error.orig.diag.constraint_name).startswith("pk_")
    )
