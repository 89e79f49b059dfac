"""Pure rules that decide what a pushed change does to a card. No edit is ever dropped."""

from dataclasses import replace
from datetime import datetime
from uuid import UUID

from scrubset.cards.metadata_rules import apply_metadata
from scrubset.cards.permissions import can_edit_in_team, can_view_card
from scrubset.cards.schemas import CardContent
from scrubset.sync.changed_fields import get_changed_field_names
from scrubset.sync.records import Outcome
from scrubset.sync.schemas import CardChange
from scrubset.sync.state import CardState, Resolution, Sender

CONTENT_FIELDS = frozenset(CardContent.model_fields)


def get_card_content(data: CardContent) -> dict[str, object]:
    return {name: getattr(data, name) for name in CONTENT_FIELDS}


def resolve_card_change(
    stored: CardState | None, change: CardChange, sender: Sender, now: datetime, copy_id: UUID
) -> Resolution[CardState]:
    """`copy_id` becomes the id of the conflicted copy, if the change makes one."""
    if stored is None:
        return _resolve_unknown_card(change, sender, now, copy_id)

    field_names = get_changed_field_names(change)
    pushed = _build_pushed_card(change, sender, now)
    has_content_fields = not CONTENT_FIELDS.isdisjoint(field_names)

    if not can_view_card(sender, stored):
        # The copy holds only what was pushed: stored values must not reach this sender.
        is_edited = has_content_fields and pushed.content != stored.content
        copy = _build_conflicted_copy(pushed, copy_id) if is_edited else None
        return Resolution("no_access", stored, conflicted_copy=copy)

    omitted_names = CONTENT_FIELDS - change.data.model_fields_set
    content = {**pushed.content, **{name: stored.content[name] for name in omitted_names}}
    card, outcome = apply_metadata(stored, change.data, field_names, sender, now)
    copy = None
    if has_content_fields:
        edit = replace(pushed, content=content)
        content_outcome = _classify_edit(stored, card, edit, change.base_version, sender)
        card, copy = _apply_edit(card, edit, content_outcome, copy_id)
        outcome = outcome if content_outcome == "applied" else content_outcome
    return Resolution(outcome, card, card.version if card.content == content else None, copy)


def _resolve_unknown_card(
    change: CardChange, sender: Sender, now: datetime, copy_id: UUID
) -> Resolution[CardState]:
    pushed = _build_pushed_card(change, sender, now)
    data = change.data
    if change.base_version == 0:
        card, outcome = apply_metadata(pushed, data, data.model_fields_set, sender, now)
        return Resolution(outcome, card, card.version)

    field_names = get_changed_field_names(change)
    is_restore = "deleted_at" in field_names and data.deleted_at is None
    if CONTENT_FIELDS.isdisjoint(field_names) and not is_restore:
        return Resolution("record_purged", None)
    copy = _build_conflicted_copy(pushed, copy_id)
    return Resolution("record_purged", None, conflicted_copy=copy)


def _classify_edit(
    stored: CardState, card: CardState, edit: CardState, base_version: int, sender: Sender
) -> Outcome:
    """`card` is `stored` with the change's metadata applied."""
    if not can_edit_in_team(sender, card.team_id):
        return "read_only"
    if stored.deleted_at and card.deleted_at:
        return "card_deleted"
    if base_version == stored.version or edit.content == stored.content:
        return "applied"
    return "version_conflict"


def _apply_edit(
    card: CardState, edit: CardState, outcome: Outcome, copy_id: UUID
) -> tuple[CardState, CardState | None]:
    """Returns the card with the winning content, and a copy of the losing content, if any."""
    if edit.content == card.content:
        return card, None
    edited_card = replace(
        card,
        content=edit.content,
        version=card.version + 1,
        updated_at=edit.updated_at,
        updated_by_id=edit.updated_by_id,
        updated_by_name=edit.updated_by_name,
    )
    if outcome == "applied":
        return edited_card, None
    if outcome == "version_conflict" and edit.updated_at > card.updated_at:
        return edited_card, _build_conflicted_copy(card, copy_id)
    return card, _build_conflicted_copy(edit, copy_id)


def _build_pushed_card(change: CardChange, sender: Sender, now: datetime) -> CardState:
    """Returns the change's content as a new private card of `sender`."""
    return CardState(
        id=change.id,
        owner_id=sender.id,
        version=1,
        updated_at=min(change.updated_at, now),
        updated_by_id=sender.id,
        updated_by_name=sender.display_name or None,
        content=get_card_content(change.data),
    )


def _build_conflicted_copy(source: CardState, copy_id: UUID) -> CardState:
    """The copy goes to the content's author, or to the card's owner if that account is gone."""
    return CardState(
        id=copy_id,
        owner_id=source.updated_by_id or source.owner_id,
        version=1,
        updated_at=source.updated_at,
        updated_by_id=source.updated_by_id,
        updated_by_name=source.updated_by_name,
        content={**source.content, "conflict_of_id": source.id},
    )
