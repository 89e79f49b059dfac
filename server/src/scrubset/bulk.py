from sqlalchemy import JSON, bindparam, column, func, select
from sqlalchemy.dialects.postgresql import Insert, insert

from scrubset.database import Base


def build_bulk_insert(model: type[Base]) -> Insert:
    """Returns an INSERT of the `rows` parameter: a list of dictionaries that hold every column.

    The rows are sent as one JSON value and inserted in list order. Unlike `executemany`, this
    runs a single statement for any row count.
    """
    columns = [column(source.name, source.type) for source in model.__table__.columns]
    rows = (
        func.json_to_recordset(bindparam("rows", type_=JSON))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )
    return insert(model).from_select(rows.columns.keys(), select(rows))
