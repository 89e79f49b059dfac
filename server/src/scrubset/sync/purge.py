"""Permanently removes soft-deleted records, and tells their users' devices."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, tuple_

from scrubset.cards.models import Card
from scrubset.cases.models import Case, Milestone
from scrubset.database import db
from scrubset.sync.feed import append_sync_entries
from scrubset.sync.locks import MAX_RECORD_LOCKS, lock_records, try_lock_cards
from scrubset.sync.models import SyncedRecord
from scrubset.sync.records import FeedEntry, RecordType
from scrubset.sync.team_access import build_card_entries, read_card_team_ids


def purge_deleted_records(cutoff: datetime) -> None:
    """Removes the records deleted at or before `cutoff`, committing after each batch."""
    for model, purge_batch in (
        (Card, _purge_cards),
        (Case, _purge_cases),
        (Milestone, _purge_milestones),
    ):
        query = select(model.id).where(model.deleted_at <= cutoff).limit(MAX_RECORD_LOCKS)
        # Each batch checks `cutoff` again under its locks, because a push can restore a record.
        while record_ids := db.session.scalars(query).all():
            append_sync_entries(purge_batch(record_ids, cutoff))
            db.session.commit()


def _purge_cards(card_ids: Sequence[UUID], cutoff: datetime) -> list[FeedEntry]:
    locked = try_lock_cards(card_ids, read_card_team_ids(card_ids))
    if locked is None:
        return []
    purged = _delete_records(Card, "card", Card.id.in_(card_ids) & (Card.deleted_at <= cutoff))
    cards = [locked.cards.states[entry.record_id] for entry in purged]
    return [entry for card in cards for entry in build_card_entries(card, locked.roles_by_team)]


def _purge_cases(case_ids: Sequence[UUID], cutoff: datetime) -> list[FeedEntry]:
    lock_records(case_ids)
    purged = _delete_records(Case, "case", Case.id.in_(case_ids) & (Case.deleted_at <= cutoff))
    is_in_purged_case = tuple_(Milestone.owner_id, Milestone.case_id).in_(
        [(entry.user_id, entry.record_id) for entry in purged]
    )
    return purged + _delete_records(Milestone, "milestone", is_in_purged_case)


def _purge_milestones(milestone_ids: Sequence[UUID], cutoff: datetime) -> list[FeedEntry]:
    lock_records(milestone_ids)
    is_expired = Milestone.id.in_(milestone_ids) & (Milestone.deleted_at <= cutoff)
    return _delete_records(Milestone, "milestone", is_expired)


def _delete_records(
    model: type[SyncedRecord], record_type: RecordType, condition: ColumnElement[bool]
) -> list[FeedEntry]:
    """Returns an entry for the owner of each deleted record."""
    rows = db.session.execute(delete(model).where(condition).returning(model.owner_id, model.id))
    return [FeedEntry(owner_id, record_type, record_id) for owner_id, record_id in rows]
