"""Feed entries that each user's next pull appends.

Dissolving a team changes every card for every member. Appending those entries at once would take
seconds, during which the members' counters stay locked and their pushes wait.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, delete, func, insert, literal, select

from scrubset.database import db
from scrubset.sync.feed import append_sync_entries
from scrubset.sync.locks import lock_user
from scrubset.sync.models import DeferredEntryBatch
from scrubset.sync.records import FeedEntry


def defer_card_entries(user_ids: Collection[UUID], card_ids: Collection[UUID]) -> None:
    """Stores one row per user. The caller also passes `user_ids` to `request_pulls`."""
    if not card_ids:
        return
    rows = select(
        func.unnest(literal(list(user_ids), ARRAY(Uuid))), literal(list(card_ids), ARRAY(Uuid))
    )
    db.session.execute(insert(DeferredEntryBatch).from_select(["user_id", "card_ids"], rows))


def append_deferred_entries(user_id: UUID) -> None:
    """Moves the user's deferred entries to their feed, and commits."""
    lock_user(user_id)
    batches = db.session.scalars(
        delete(DeferredEntryBatch)
        .where(DeferredEntryBatch.user_id == user_id)
        .returning(DeferredEntryBatch.card_ids)
    )
    append_sync_entries(
        FeedEntry(user_id, "card", card_id) for card_ids in batches for card_id in card_ids
    )
    db.session.commit()
