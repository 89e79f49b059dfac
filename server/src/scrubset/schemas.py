"""The base model and field types that all request and response schemas share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from scrubset import limits

MIN_TIMESTAMP_YEAR = 1000
MAX_TIMESTAMP_YEAR = 9998
UUID_PATTERN = r"[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}"


class ApiModel(BaseModel):
    """Uses snake_case names in Python and camelCase names in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
        hide_input_in_errors=True,
    )


def _convert_to_utc(value: datetime) -> datetime:
    if not MIN_TIMESTAMP_YEAR <= value.year <= MAX_TIMESTAMP_YEAR:
        raise ValueError(f"year must be between {MIN_TIMESTAMP_YEAR} and {MAX_TIMESTAMP_YEAR}")
    return value.astimezone(UTC)


def _format_timestamp(value: datetime) -> str:
    """Matches JavaScript's `Date.toISOString`, so that a timestamp round-trips unchanged."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def is_none(value: object) -> bool:
    return value is None


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(_convert_to_utc),
    PlainSerializer(_format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

# PostgreSQL rejects NUL in text. Matching a pattern also rejects lone surrogates.
StorableText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
ShortText = Annotated[StorableText, Field(max_length=limits.MAX_SHORT_TEXT_LENGTH)]
RequiredShortText = Annotated[ShortText, Field(min_length=1)]
LongText = Annotated[StorableText, Field(max_length=limits.MAX_LONG_TEXT_LENGTH)]

# For ids inside JSON columns, which are stored and returned as text.
UuidText = Annotated[str, Field(pattern=f"^{UUID_PATTERN}$")]


class ErrorDetail(ApiModel):
    """`fields` maps the dotted path of each invalid field to a message."""

    code: str
    message: str
    fields: dict[str, str] | None = Field(default_factory=lambda: None, exclude_if=is_none)


class ErrorResponse(ApiModel):
    error: ErrorDetail
