"""Writes to the per-user change feeds that pull reads."""

from collections import Counter
from collections.abc import Iterable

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
    """Moves each record to the end of its user's feed, and notifies those users after commit.

    Call it once per transaction, last: it locks the users' counters, in id order, until commit.
    """
    unique_entries = dict.fromkeys(entries)
    if not unique_entries:
        return
    db.session.flush()
    connection = db.session.connection()

    entry_counts = Counter(entry.user_id for entry in unique_entries)
    increments = [
        {"user_id": user_id, "last_sequence_number": entry_counts[user_id]}
        for user_id in sorted(entry_counts)
    ]
    counters = connection.execute(INCREMENT_COUNTERS, {"rows": increments})
    sequence_numbers = {user_id: last - entry_counts[user_id] for user_id, last in counters}

    rows = []
    for entry in unique_entries:
        sequence_numbers[entry.user_id] += 1
        rows.append({**entry._asdict(), "sequence_number": sequence_numbers[entry.user_id]})
    connection.execute(UPSERT_ENTRIES, {"rows": rows})
    notify_after_commit(entry_counts.keys())
