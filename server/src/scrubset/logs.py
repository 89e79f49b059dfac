"""JSON logs with request ids. Logs never hold bodies, query strings, codes or tokens."""

import logging
import re
import time
import traceback
from typing import Any
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request
from pythonjsonlogger.core import RESERVED_ATTRS
from pythonjsonlogger.json import JsonFormatter

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")
QUERY_STRING_PATTERN = re.compile(r"\?\S+")
# Celery attaches task arguments and exception text to its log records under this name.
CELERY_CONTEXT_ATTRIBUTE = "data"

request_logger = logging.getLogger("scrubset.request")


class RedactingFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__(
            "%(levelname)s %(name)s %(message)s",
            reserved_attrs=[*RESERVED_ATTRS, CELERY_CONTEXT_ATTRIBUTE],
            timestamp=True,
        )

    def formatException(self, ei: Any) -> str:  # noqa: N802 (overrides logging.Formatter)
        """Returns the types and stack frames. Exception messages are omitted: they quote input."""
        error = ei[1]
        lines = []
        while error is not None:
            lines.append(f"{type(error).__module__}.{type(error).__qualname__}\n")
            lines.extend(traceback.format_tb(error.__traceback__))
            error = error.__cause__
        return "".join(lines)

    def process_log_record(self, log_data: dict[str, Any]) -> dict[str, Any]:
        # Gunicorn's error messages quote the request's URL.
        log_data["message"] = QUERY_STRING_PATTERN.sub("", log_data["message"])
        if has_request_context() and "request_id" in g:
            log_data["request_id"] = g.request_id
        return log_data


def configure_json_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.captureWarnings(True)


def init_request_logging(app: Flask) -> None:
    app.before_request(_assign_request_id)
    app.after_request(_log_response)


def _assign_request_id() -> None:
    forwarded_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = forwarded_id if REQUEST_ID_PATTERN.fullmatch(forwarded_id) else uuid4().hex
    g.request_start_time = time.perf_counter()


def _log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    details = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    request_logger.info("Request completed", extra=details)
    return response
