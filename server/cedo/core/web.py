"""What every HTML page shares: security headers, template helpers and error pages."""

from typing import Any

from apiflask import APIBlueprint
from flask import Blueprint, Response, make_response, render_template, request
from werkzeug.exceptions import HTTPException, InternalServerError, NotFound

from cedo.core.error_responses import build_error_response
from cedo.core.errors import ApiError, InternalError, NotFoundError, RequestTooLargeError
from cedo.core.locales import LocalizedText
from cedo.core.web_locale import (
    build_language_url,
    format_date,
    format_date_time,
    get_page_locale,
    remember_page_locale,
    translate_text,
)

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; "
        "font-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    # The URL of a counter page holds its token.
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "no-store",
}


class BadPageRequestError(ApiError):
    status = 400
    code = "bad_page_request"
    message = LocalizedText(
        en="We couldn’t handle that. Go back, reload the page and try again.",
        it="Non siamo riusciti a completare l’operazione. Ricarica la pagina e riprova.",
    )


ERROR_CLASS_BY_STATUS: dict[int | None, type[ApiError]] = {
    404: NotFoundError,
    413: RequestTooLargeError,
    500: InternalError,
}


def create_page_blueprint(name: str, import_name: str, **options: Any) -> Blueprint:
    """Return a blueprint for HTML pages, whose templates are in its package's `templates/`."""
    blueprint = APIBlueprint(
        name, import_name, enable_openapi=False, template_folder="templates", **options
    )
    blueprint.after_request(remember_page_locale)
    blueprint.after_request(_add_security_headers)
    blueprint.register_error_handler(ApiError, _render_error_page)
    # Flask prefers the app's handler of one status to a blueprint's general handler.
    for error_class in (HTTPException, NotFound, InternalServerError):
        blueprint.register_error_handler(error_class, _render_http_error_page)
    blueprint.app_errorhandler(NotFound)(_handle_unknown_path)

    blueprint.add_app_template_global(get_page_locale)
    blueprint.add_app_template_global(build_language_url)
    blueprint.add_app_template_global(translate_text, "translate")
    blueprint.add_app_template_filter(format_date)
    blueprint.add_app_template_filter(format_date_time)
    return blueprint


def get_error_message(error: ApiError) -> str:
    return error.get_message(get_page_locale())


def _add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    return response


def _render_error_page(error: ApiError, status: int | None = None) -> Response:
    status = status or error.status
    page = render_template("error.html", status=status, message=get_error_message(error))
    return make_response(page, status, error.headers)


def _render_http_error_page(error: HTTPException) -> Response:
    error_class = ERROR_CLASS_BY_STATUS.get(error.code, BadPageRequestError)
    return _render_error_page(error_class(error.name), error.code)


def _handle_unknown_path(error: NotFound) -> Response:
    """Answer a browser with a page, and any other client with the API's error."""
    if request.accept_mimetypes.best == "text/html":
        return _add_security_headers(_render_http_error_page(error))
    return build_error_response(NotFoundError(error.name))
