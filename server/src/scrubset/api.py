"""The decorator that authenticates and validates a request, and describes its view in OpenAPI."""

from collections.abc import Callable, Mapping, Sequence
from functools import wraps
from http import HTTPStatus
from typing import Any, Literal, TypeVar

from flask_jwt_extended import verify_jwt_in_request
from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_camel
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData
from werkzeug.exceptions import BadRequest

from scrubset import limits
from scrubset.errors import convert_validation_error
from scrubset.request_body import buffer_body, parse_json_body
from scrubset.schemas import ErrorResponse

View = Callable[..., Any]
NoContent = tuple[str, int]
ModelT = TypeVar("ModelT", bound=BaseModel)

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


def validate_input(schema: type[ModelT], value: object) -> ModelT:
    """For a view with spectree's `skip_validation`, which covers the request too."""
    try:
        return schema.model_validate(value)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def api_operation(
    responses: Mapping[int, type[BaseModel] | None],
    *,
    errors: Sequence[int] = (),
    token_type: Literal["access", "refresh"] | None = "access",
    max_body_bytes: int = limits.MAX_BODY_BYTES,
    skip_session_check: bool = False,
    **spectree_options: Any,
) -> Callable[[View], View]:
    """Validates the view's annotated `json` and `query` parameters and serializes its result.

    `responses` maps a status to its schema, or to None for an empty body. `errors` lists the
    view's own error statuses; those for authentication, bad input and outages are implied.
    `token_type` is the required bearer token; None makes the view public. A view that sets
    `skip_session_check` must itself refuse the token of an ended session.
    """

    def decorate_view(view: View) -> View:
        has_body = "json" in view.__annotations__ or "json" in spectree_options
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
                buffer_body(max_body_bytes)
            if token_type:
                verify_jwt_in_request(
                    refresh=token_type == "refresh", skip_revocation_check=skip_session_check
                )
            if has_body:
                parse_json_body()
            try:
                return validated_view(**path_parameters)
            except RecursionError as error:
                # orjson parses deeper nesting than spectree can serialize in a validation error.
                raise BadRequest("The request body is too deeply nested") from error

        return call_view

    return decorate_view
