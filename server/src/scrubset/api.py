"""The decorator that authenticates and validates a request, and describes its view in OpenAPI."""

from collections.abc import Callable, Mapping, Sequence
from functools import wraps
from http import HTTPStatus
from typing import Any, Literal

from flask import request
from flask_jwt_extended import verify_jwt_in_request
from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_camel
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge

from scrubset import limits
from scrubset.errors import convert_validation_error
from scrubset.schemas import ErrorResponse

View = Callable[..., Any]
NoContent = tuple[str, int]

NO_CONTENT: NoContent = ("", HTTPStatus.NO_CONTENT)
BODY_ERROR_STATUSES = (400, 413, 415)


def _raise_validation_error(
    _request: object, _response: object, error: Exception | None, *_context: object
) -> None:
    if isinstance(error, ValidationError):
        raise convert_validation_error(error)


api_spec = SpecTree(
    "flask",
    title="Scrubset API",
    version="1",
    mode="strict",
    before=_raise_validation_error,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[
        SecurityScheme(
            name="bearerToken", data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer")
        )
    ],
)


def _buffer_body(max_body_bytes: int) -> None:
    """Runs before the first query, so that a slow upload holds no database connection."""
    # Werkzeug truncates a chunked body at the limit, so one more byte is read to detect excess.
    request.max_content_length = max_body_bytes + 1
    if (request.content_length or 0) > max_body_bytes or len(request.get_data()) > max_body_bytes:
        raise RequestEntityTooLarge(f"The request body exceeds {max_body_bytes} bytes")


def _parse_json_body() -> None:
    """Parses and caches the body before spectree, which treats malformed JSON as `{}`."""
    try:
        body = request.get_json()
    except (BadRequest, RecursionError) as error:
        raise BadRequest("The request body is malformed or too deeply nested JSON") from error
    if not isinstance(body, dict):
        raise BadRequest("The request body must be a JSON object")


def api_operation(
    responses: Mapping[int, type[BaseModel] | None],
    *,
    errors: Sequence[int] = (),
    token_type: Literal["access", "refresh"] | None = "access",
    max_body_bytes: int = limits.MAX_BODY_BYTES,
    **spectree_options: Any,
) -> Callable[[View], View]:
    """Validates the view's annotated `json` and `query` parameters and serializes its result.

    `responses` maps a status to its schema, or to None for an empty body. `errors` lists the
    view's own error statuses; those for authentication, bad input and outages are implied.
    `token_type` is the required bearer token; None makes the view public.
    """

    def decorate_view(view: View) -> View:
        has_body = "json" in view.__annotations__
        error_statuses = [*errors, HTTPStatus.SERVICE_UNAVAILABLE]
        if has_body:
            error_statuses.extend(BODY_ERROR_STATUSES)
        if token_type:
            error_statuses.append(HTTPStatus.UNAUTHORIZED)
        schemas = {**dict.fromkeys(error_statuses, ErrorResponse), **responses}

        validated_view = api_spec.validate(
            resp=Response(**{f"HTTP_{status}": schemas[status] for status in sorted(schemas)}),
            security={"bearerToken": []} if token_type else None,
            operation_id=to_camel(view.__name__),
            **spectree_options,
        )(view)

        @wraps(validated_view)
        def call_view(**path_parameters: object) -> Any:
            if has_body:
                _buffer_body(max_body_bytes)
            if token_type:
                verify_jwt_in_request(refresh=token_type == "refresh")
            if has_body:
                _parse_json_body()
            return validated_view(**path_parameters)

        return call_view

    return decorate_view
