"""Converts every failure to `{"error": {"code", "message", "fields"?}}`."""

import logging
from http import HTTPStatus

from flask import Flask, Response
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from scrubset.schemas import ErrorDetail, ErrorResponse

MAX_REPORTED_FIELDS = 20
MAX_REPORTED_TEXT_LENGTH = 200

logger = logging.getLogger(__name__)


class ApiError(Exception):
    """Aborts the request with `status`. Uncommitted writes are rolled back."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.detail = ErrorDetail(code=code, message=message, fields=fields)
        self.headers = headers


def convert_validation_error(error: ValidationError) -> ApiError:
    """Returns a 422 error. Paths and messages are truncated, because they can quote input."""
    fields = {}
    for issue in error.errors(include_url=False, include_input=False)[:MAX_REPORTED_FIELDS]:
        path = ".".join(str(segment) for segment in issue["loc"])
        fields[path[:MAX_REPORTED_TEXT_LENGTH]] = issue["msg"][:MAX_REPORTED_TEXT_LENGTH]
    first_path, first_message = next(iter(fields.items()))
    message = f"{first_path or 'body'}: {first_message}"
    return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "validation_failed", message, fields=fields)


def build_error_response(error: ApiError) -> Response:
    body = ErrorResponse(error=error.detail).model_dump_json()
    return Response(body, error.status, error.headers, content_type="application/json")


def _handle_http_exception(error: HTTPException) -> Response:
    response = error.get_response()
    code = error.name.lower().replace(" ", "_")
    message = error.description or error.name
    headers = dict(error.get_headers())
    return build_error_response(ApiError(response.status_code, code, message, headers=headers))


def _handle_database_outage(error: Exception) -> Response:
    logger.error("Database operation failed", exc_info=error)
    message = "The database is unavailable; retry the request"
    return build_error_response(
        ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", message)
    )


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)
    # Flask logs any other exception and passes it here as an InternalServerError.
    app.register_error_handler(HTTPException, _handle_http_exception)
