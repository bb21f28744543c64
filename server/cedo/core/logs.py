"""The production log: one JSON object per line, on standard error, with no personal data."""

import logging
import traceback
from typing import Any

import orjson
import psycopg
import redis
import structlog
from flask import g, has_request_context
from structlog.typing import EventDict

# The keys of a record's `extra` that are written. Libraries put arbitrary data in other keys.
EXTRA_KEYS = ["method", "route", "status", "duration_ms", "task", "row_count"]
# gunicorn continues these messages with the request's URL or headers.
TRUNCATED_MESSAGES = ["Error handling request", "Invalid request"]


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("cedo").setLevel(logging.INFO)
    logging.captureWarnings(True)

    gunicorn_logger = logging.getLogger("gunicorn.error")
    gunicorn_logger.handlers.clear()
    gunicorn_logger.propagate = True


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(EXTRA_KEYS),
            _add_request_id,
            _remove_personal_data,
        ],
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(lambda event, **_: orjson.dumps(event).decode()),
        ],
    )


def _add_request_id(logger: object, level: str, event: EventDict) -> EventDict:
    if has_request_context() and "request_id" in g:
        event["request_id"] = g.request_id
    return event


def _remove_personal_data(logger: object, level: str, event: EventDict) -> EventDict:
    for message in TRUNCATED_MESSAGES:
        if event["event"].startswith(message):
            event["event"] = message
    if exception_info := event.pop("exc_info", None):
        event["exceptions"] = [
            _describe_exception(error) for error in _list_causes(exception_info[1])
        ]
    return event


def _list_causes(error: BaseException | None) -> list[BaseException]:
    """Return `error`, followed by the exceptions that led to it."""
    errors: list[BaseException] = []
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    return errors


def _describe_exception(error: BaseException) -> dict[str, Any]:
    """Leave out the message, which can quote input: PostgreSQL's and pydantic's messages do."""
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error) and error.sqlstate:
        description.update(sqlstate=error.sqlstate, constraint=error.diag.constraint_name)
    elif isinstance(error, psycopg.OperationalError | redis.ConnectionError):
        # The message of a connection failure names only the server and the cause.
        description["message"] = str(error)
    return description
