"""Writes to the per-user change feeds that pull reads.

A transaction calls one of the public functions once, last: each locks the users' counters, in id
order, until commit, and notifies their devices after it.
"""

from collections import Counter
from collections.abc import Iterable, Mapping
from uuid import UUID

from scrubset.bulk import build_bulk_insert
from scrubset.database import db
from scrubset.sync.models import SyncCounter, SyncEntry
from scrubset.sync.notifications import notify_after_commit
from scrubset.sync.records import FeedEntry

_counter_insert = build_bulk_insert(SyncCounter)
INCREMENT_COUNTERS = _counter_insert.on_conflict_do_update(
    index_elements=[SyncCounter.user_id],
    set_={
        "last_sequence_number": SyncCounter.last_sequence_number
        + _counter_insert.excluded.last_sequence_number
    },
).returning(SyncCounter.user_id, SyncCounter.last_sequence_number)

_entry_insert = build_bulk_insert(SyncEntry)
UPSERT_ENTRIES = _entry_insert.on_conflict_do_update(
    index_elements=[SyncEntry.user_id, SyncEntry.record_type, SyncEntry.record_id],
    set_={"sequence_number": _entry_insert.excluded.sequence_number},
)


def append_sync_entries(entries: Iterable[FeedEntry]) -> None:
    """Moves each record to the end of its user's feed."""
    unique_entries = dict.fromkeys(entries)
    if not unique_entries:
        return
    sequence_numbers = _increment_counters(Counter(entry.user_id for entry in unique_entries))

    rows = []
    for entry in unique_entries:
        sequence_numbers[entry.user_id] += 1
        rows.append({**entry._asdict(), "sequence_number": sequence_numbers[entry.user_id]})
    db.session.connection().execute(UPSERT_ENTRIES, {"rows": rows})


def request_pulls(user_ids: Iterable[UUID]) -> None:
    """Makes the users' devices pull after a change without an entry, such as a new role or plan.

    The incremented counter lets `SocketHub.reconcile_sockets` repeat a lost notification.
    """
    _increment_counters(dict.fromkeys(user_ids, 1))


def _increment_counters(increments_by_user_id: Mapping[UUID, int]) -> dict[UUID, int]:
    """Returns each counter's previous value."""
    db.session.flush()
    rows = [
        {"user_id": user_id, "last_sequence_number": increment}
        for user_id, increment in sorted(increments_by_user_id.items())
    ]
    counters = db.session.connection().execute(INCREMENT_COUNTERS, {"rows": rows})
    notify_after_commit(increments_by_user_id)
    return {user_id: value - increments_by_user_id[user_id] for user_id, value in counters}
