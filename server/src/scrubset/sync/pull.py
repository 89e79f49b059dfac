"""Reads a page of a user's change feed."""

from functools import cache
from uuid import UUID

from sqlalchemy import Compiled, Dialect, Row

from scrubset.auth.sessions import UnauthorizedError
from scrubset.database import db
from scrubset.sync.cursors import get_sequence_number, require_current_epoch
from scrubset.sync.deferred_entries import append_deferred_entries
from scrubset.sync.page_query import build_page_query


@cache
def _compile_page_query(dialect: Dialect) -> Compiled:
    """SQLAlchemy's own cache would hash the whole of this large statement on every pull."""
    return build_page_query().compile(dialect=dialect)


def _execute_page_query(**parameters: object) -> Row[UUID, bool, str, str] | None:
    connection = db.session.connection()
    query = _compile_page_query(connection.dialect)
    result = connection.exec_driver_sql(query.string, query.construct_params(parameters))
    return result.one_or_none()


def read_feed_page(user_id: UUID, session_id: UUID, cursor: str | None) -> str:
    """Returns a `PullResponse` as JSON text."""
    since = get_sequence_number(cursor)
    while True:
        page = _execute_page_query(feed_user_id=user_id, session_id=session_id, since=since)
        # This also ends autocommit mode, in which `append_deferred_entries` could hold no lock.
        db.session.commit()
        if page is None:
            raise UnauthorizedError
        require_current_epoch(cursor, page.epoch)
        if not page.has_deferred_entries:
            return str(page.body)
        append_deferred_entries(user_id)
