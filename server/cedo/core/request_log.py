"""The id and the log entry of each request."""

import logging
import secrets
import time
from typing import Any

from apiflask import APIFlask
from flask import Response, g, request

logger = logging.getLogger(__name__)


class RequestLoggingApp(APIFlask):
    """Logs a request's route rule, because its path can hold a token or an id."""

    def preprocess_request(self) -> Any:
        g.request_id = secrets.token_hex(8)
        g.request_start_time = time.perf_counter()
        return super().preprocess_request()

    def process_response(self, response: Response) -> Response:
        response = super().process_response(response)
        response.headers["X-Request-Id"] = g.request_id
        fields = {
            "method": request.method,
            "route": _get_route_rule(),
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
        }
        logger.info("Request finished", extra=fields)
        return response

    def log_exception(self, exc_info: Any) -> None:
        logger.error("Request failed", exc_info=exc_info, extra={"route": _get_route_rule()})


def _get_route_rule() -> str | None:
    url_rule = request.url_rule
    return url_rule.rule if url_rule else None
