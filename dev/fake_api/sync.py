from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from flask import Blueprint
from pydantic.alias_generators import to_camel

from dev.fake_api.faults import is_fault_active
from dev.fake_api.senders import get_sender, get_user
from dev.fake_api.store import get_store
from scrubset import limits
from scrubset.api import api_operation
from scrubset.card_templates.card_copy import build_card_record
from scrubset.cards.conflict_rules import resolve_card_change
from scrubset.cards.permissions import can_view_card
from scrubset.cases.merge_rules import resolve_merged_change
from scrubset.clock import get_current_time
from scrubset.sync.cursors import build_cursor, get_sequence_number, require_current_epoch
from scrubset.sync.outcomes import build_invalid_result, build_push_result
from scrubset.sync.page_query import PAGE_SIZE
from scrubset.sync.records import FeedEntry
from scrubset.sync.schemas import (
    CardRecord,
    CaseRecord,
    Change,
    InvalidChange,
    Membership,
    MilestoneRecord,
    PullQuery,
    PullResponse,
    PushPage,
    PushRequest,
    PushResponse,
    PushResult,
    Removal,
)
from scrubset.sync.state import RecordState, Resolution, Sender

CONCURRENT_EDIT_FIELDS = {"card": "notes", "case": "or_name", "milestone": "label"}

blueprint = Blueprint("sync", __name__, url_prefix="/sync")


@blueprint.post("/push")
@api_operation(
    dict.fromkeys([200, 402, 403, 409, 422], PushResponse),
    max_body_bytes=limits.MAX_PUSH_BODY_BYTES,
)
def push_changes(json: PushRequest) -> tuple[PushResponse, int]:
    require_current_epoch(json.cursor, get_store().epoch)
    sender = get_sender()
    if is_fault_active("payment_required"):
        sender = replace(sender, has_paid_plan=False)
    response = PushResponse(results=[_process_change(change, sender) for change in json.changes])
    if json.include_page:
        response.page = PushPage(**dict(_read_page(json.cursor)))
    return response, response.http_status


@blueprint.get("/pull")
@api_operation({200: PullResponse})
def pull_changes(query: PullQuery) -> PullResponse:
    return _read_page(query.since)


def _read_page(cursor: str | None) -> PullResponse:
    """Returns every card whole, because echoes are optional."""
    store, sender = get_store(), get_sender()
    require_current_epoch(cursor, store.epoch)
    feed, since = store.feeds[sender.id], get_sequence_number(cursor)
    entries = [entry for entry, sequence_number in feed.items() if sequence_number > since]
    page = {entry: _find_visible_record(entry, sender) for entry in entries[:PAGE_SIZE]}
    page_end = max((feed[entry] for entry in page), default=since)
    return PullResponse(
        records=[record for record in page.values() if record],
        removals=[
            Removal(type=entry.record_type, id=entry.record_id) for entry in page if not page[entry]
        ],
        cursor=build_cursor(store.epoch, page_end),
        has_more=len(entries) > PAGE_SIZE,
        user=get_user(),
        memberships=[
            Membership(team_id=team_id, team_name=store.teams[team_id].name, role=role)
            for team_id, role in sender.team_roles.items()
        ],
    )


def _process_change(change: Change | InvalidChange, sender: Sender) -> PushResult:
    if isinstance(change, InvalidChange):
        return build_invalid_result(change)
    store, key = get_store(), (sender.id, change.mutation_id)
    store.append_entries(FeedEntry(sender.id, change.type, change.id))
    if key not in store.change_results:
        if is_fault_active("conflict"):
            _apply_change(_build_concurrent_edit(change), sender)
        resolution = _apply_change(change, sender)
        store.change_results[key] = build_push_result(
            change.mutation_id, resolution.outcome, resolution.acknowledged_version
        )
    return store.change_results[key]


def _apply_change(change: Change, sender: Sender) -> Resolution[RecordState]:
    store, now = get_store(), get_current_time()
    if change.type != "card":
        key = (change.type, change.id)
        merge = resolve_merged_change(store.merged_records.get(key), change, sender.id, now)
        if merge.record:
            store.merged_records[key] = merge.record
        return merge
    stored = store.cards.get(change.id)
    resolution = resolve_card_change(stored, change, sender, now, uuid4())
    for card in (resolution.record, resolution.conflicted_copy):
        if card and card != stored:
            store.put_card(card)
    return resolution


def _build_concurrent_edit(change: Change) -> Change:
    """Returns an earlier edit from another device, which makes the base of `change` stale."""
    field_name = CONCURRENT_EDIT_FIELDS[change.type]
    edit = change.model_copy(deep=True)
    setattr(edit.data, field_name, f"Other device {uuid4().hex[:8]}")
    edit.changed_fields = [to_camel(field_name)]
    edit.updated_at -= timedelta(seconds=1)
    return edit


def _find_visible_record(
    entry: FeedEntry, sender: Sender
) -> CardRecord | CaseRecord | MilestoneRecord | None:
    if entry.record_type == "card":
        card = get_store().cards.get(entry.record_id)
        return build_card_record(card) if card and can_view_card(sender, card) else None
    record = get_store().merged_records.get((entry.record_type, entry.record_id))
    if record is None or record.owner_id != sender.id:
        return None
    fields = {**vars(record), "type": entry.record_type, "data": record.content}
    return CaseRecord(**fields) if entry.record_type == "case" else MilestoneRecord(**fields)
