"""SQL expressions that produce the same JSON as the Pydantic schemas."""

from itertools import chain
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import DateTime, SQLColumnExpression, func, literal_column

from scrubset.database import Base
from scrubset.schemas import ApiModel

Expression = SQLColumnExpression[Any]

ISO_8601_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def build_text_constant(text: str) -> Expression:
    """Inlines `text`, which saves binding it on every execution. Never pass request input."""
    return literal_column(f"'{text}'")


def build_json_object(**values: Expression) -> Expression:
    """The object's keys are the camelCase forms of the argument names."""
    pairs = [(build_text_constant(to_camel(name)), value) for name, value in values.items()]
    return func.json_build_object(*chain.from_iterable(pairs))


def aggregate_json_array(element: Expression) -> Expression:
    """No rows give `[]`, not NULL."""
    return func.coalesce(func.json_agg(element), func.json_build_array())


def get_schema_columns(model: type[Base], schema: type[ApiModel]) -> dict[str, Expression]:
    """Returns the column of `model` for each field of `schema`, with timestamps formatted."""
    columns = [model.__table__.columns[name] for name in schema.model_fields]
    return {
        column.name: _format_timestamp(column) if isinstance(column.type, DateTime) else column
        for column in columns
    }


def _format_timestamp(column: Expression) -> Expression:
    utc_time = func.timezone(build_text_constant("UTC"), column)
    return func.to_char(utc_time, build_text_constant(ISO_8601_FORMAT))
