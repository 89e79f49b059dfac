"""Parts of statements whose SQL text is the same for any number of rows."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    JSON,
    Column,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    column,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert

from scrubset.database import Base


def match_any_id(id_column: SQLColumnExpression[UUID], parameter_name: str) -> ColumnElement[bool]:
    """Unlike `in_`, binds the ids as one array, so that one prepared statement fits any count."""
    return id_column == any_(bindparam(parameter_name, type_=ARRAY(Uuid)))


def get_writable_columns(model: type[Base]) -> list[Column[Any]]:
    return [
        source
        for source in Base.metadata.tables[model.__tablename__].columns
        if source.computed is None
    ]


def build_bulk_insert(model: type[Base]) -> Insert:
    """Returns an INSERT of the `rows` parameter: dictionaries that hold every writable column.

    The rows are sent as one JSON value and inserted in list order. Unlike `executemany`, this
    runs a single statement for any row count.
    """
    columns = [column(source.name, source.type) for source in get_writable_columns(model)]
    rows = (
        func.json_to_recordset(bindparam("rows", type_=JSON))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )
    return insert(model).from_select(rows.columns.keys(), select(rows))
