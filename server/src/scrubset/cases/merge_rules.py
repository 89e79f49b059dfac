"""Pure rules that merge a pushed change into a case or a milestone, field by field.

The rules work on flattened content, in which each key of `pick_statuses` is a field of its own
with the path `pickStatuses.<key>`.
"""

from collections.abc import Mapping
from dataclasses import replace
from datetime import datetime
from typing import Any
from uuid import UUID

from scrubset.sync.changed_fields import get_changed_field_names
from scrubset.sync.schemas import CaseChange, MilestoneChange
from scrubset.sync.state import MergedState, Resolution

PICK_STATUSES = "pick_statuses"
PICK_PATH_PREFIX = "pickStatuses."
STATUS_PATHS = frozenset({"status", "completed_at"})

FlatContent = dict[str, Any]


def resolve_merged_change(
    stored: MergedState | None, change: CaseChange | MilestoneChange, sender_id: UUID, now: datetime
) -> Resolution[MergedState]:
    updated_at = min(change.updated_at, now)
    if stored is None:
        if change.base_version != 0:
            return Resolution("record_purged", None)
        record = _create_record(change, sender_id, updated_at)
        return Resolution("applied", record, record.version)
    if stored.owner_id != sender_id:
        return Resolution("no_access", stored)

    sent_values = {name: getattr(change.data, name) for name in change.data.model_fields_set}
    pushed_content = {**stored.content, **sent_values}
    record = _merge_change(stored, change, _flatten_content(pushed_content), updated_at)
    return Resolution(
        "applied" if change.base_version == stored.version else "version_conflict",
        record,
        record.version if record.content == pushed_content else None,
    )


def _create_record(
    change: CaseChange | MilestoneChange, owner_id: UUID, updated_at: datetime
) -> MergedState:
    content = dict(change.data)
    return MergedState(
        id=change.id,
        owner_id=owner_id,
        version=1,
        updated_at=updated_at,
        content=content,
        field_timestamps=dict.fromkeys(_flatten_content(content), updated_at.timestamp()),
    )


def _merge_change(
    stored: MergedState,
    change: CaseChange | MilestoneChange,
    pushed: FlatContent,
    updated_at: datetime,
) -> MergedState:
    timestamp = updated_at.timestamp()
    current = _flatten_content(stored.content)
    paths = _get_changed_paths(change, current.keys() | pushed.keys())
    if change.base_version != stored.version:
        paths = {path for path in paths if _can_overwrite(stored, pushed, path, timestamp)}
    if not paths:
        return stored

    merged = {**current, **{path: pushed.get(path) for path in paths}}
    content = {name: merged.get(name) for name in stored.content}
    if PICK_STATUSES in content:
        content[PICK_STATUSES] = _collect_pick_statuses(merged)
    return replace(
        stored,
        content=content,
        version=stored.version if content == stored.content else stored.version + 1,
        updated_at=max(stored.updated_at, updated_at),
        field_timestamps={**stored.field_timestamps, **dict.fromkeys(paths, timestamp)},
    )


def _get_changed_paths(change: CaseChange | MilestoneChange, known_paths: set[str]) -> set[str]:
    paths = get_changed_field_names(change)
    if paths & STATUS_PATHS:
        paths |= STATUS_PATHS
    if PICK_STATUSES in change.data.model_fields_set:
        paths.update(filter(_is_pick_path, change.changed_fields))
    if PICK_STATUSES in paths:
        # Naming the whole object names every key on either side.
        paths.remove(PICK_STATUSES)
        paths.update(filter(_is_pick_path, known_paths))
    return paths


def _can_overwrite(stored: MergedState, pushed: FlatContent, path: str, timestamp: float) -> bool:
    """Decides one field of a change whose base version is stale."""
    if path in STATUS_PATHS:
        is_pushed_completed: bool = pushed["status"] == "completed"
        if is_pushed_completed != (stored.content["status"] == "completed"):
            return is_pushed_completed
    return stored.field_timestamps.get(path, timestamp) <= timestamp


def _is_pick_path(path: str) -> bool:
    return path.startswith(PICK_PATH_PREFIX)


def _flatten_content(content: Mapping[str, Any]) -> FlatContent:
    flat_content = dict(content)
    for key, status in flat_content.pop(PICK_STATUSES, {}).items():
        flat_content[PICK_PATH_PREFIX + key] = status
    return flat_content


def _collect_pick_statuses(flat_content: FlatContent) -> dict[str, str]:
    return {
        path.removeprefix(PICK_PATH_PREFIX): status
        for path, status in flat_content.items()
        if _is_pick_path(path) and status is not None
    }
