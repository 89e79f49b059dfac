"""Reads a page of a user's change feed."""

from collections.abc import Sequence
from functools import cache
from typing import NamedTuple
from uuid import UUID

import orjson
from sqlalchemy import Compiled, Dialect

from scrubset.auth.sessions import UnauthorizedError
from scrubset.clock import get_current_time
from scrubset.database import db
from scrubset.sync.cursors import build_cursor, get_sequence_number, require_current_epoch
from scrubset.sync.deferred_entries import append_deferred_entries
from scrubset.sync.echoes import VersionsByCard
from scrubset.sync.page_query import FeedSummary, build_page_query
from scrubset.sync.records import RecordType


class PageEntry(NamedTuple):
    sequence_number: int
    record_type: RecordType
    record_id: UUID
    # None if the user may not see the record.
    record_json: str | None


@cache
def _compile_page_query(dialect: Dialect) -> Compiled:
    """SQLAlchemy's own cache would hash the whole of this large statement on every pull."""
    return build_page_query().compile(dialect=dialect)


def _execute_page_query(parameters: dict[str, object]) -> tuple[FeedSummary, list[PageEntry]]:
    connection = db.session.connection()
    query = _compile_page_query(connection.dialect)
    rows = connection.exec_driver_sql(query.string, query.construct_params(parameters)).all()
    # This also ends autocommit mode, in which `append_deferred_entries` could hold no lock.
    db.session.commit()
    if not rows:
        raise UnauthorizedError
    entries = [
        PageEntry(row.sequence_number, row.record_type, row.record_id, row.record)
        for row in rows
        if row.record_id
    ]
    return orjson.loads(rows[0].summary), entries


def read_feed_page(
    session_id: UUID, cursor: str | None, echo_versions: VersionsByCard
) -> dict[str, object]:
    """Returns what orjson serializes to a `PushPage`, or to a `PullResponse` if it has no echoes.

    Raises 401 if the session has ended.
    """
    since = get_sequence_number(cursor)
    parameters = {
        "session_id": session_id,
        "now": get_current_time(),
        "since": since,
        "echo_versions": orjson.dumps(echo_versions, option=orjson.OPT_NON_STR_KEYS).decode(),
    }
    while True:
        summary, entries = _execute_page_query(parameters)
        require_current_epoch(cursor, UUID(summary["epoch"]))
        if not summary["hasDeferredEntries"]:
            return _build_page(summary, entries, since)
        append_deferred_entries(UUID(summary["user"]["id"]))


def _build_page(
    summary: FeedSummary, entries: Sequence[PageEntry], since: int
) -> dict[str, object]:
    page_end = max((entry.sequence_number for entry in entries), default=since)
    return {
        "records": [orjson.Fragment(entry.record_json) for entry in entries if entry.record_json],
        "removals": [
            {"type": entry.record_type, "id": entry.record_id}
            for entry in entries
            if entry.record_json is None
        ],
        "cursor": build_cursor(UUID(summary["epoch"]), page_end),
        "hasMore": page_end < (summary["lastSequenceNumber"] or 0),
        "user": summary["user"],
        "memberships": summary["memberships"],
    }
