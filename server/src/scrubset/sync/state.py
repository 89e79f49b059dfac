"""The immutable values that the conflict and merge rules take and return."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from scrubset.sync.records import Outcome
from scrubset.teams.roles import TeamRole


@dataclass(frozen=True)
class Sender:
    """The user who pushes a change, as stored on the server."""

    id: UUID
    display_name: str
    has_paid_plan: bool
    team_roles: Mapping[UUID, TeamRole]

    def get_team_role(self, team_id: UUID | None) -> TeamRole | None:
        return self.team_roles.get(team_id) if team_id else None


@dataclass(frozen=True, kw_only=True)
class RecordState:
    """A stored record. `content` holds the remaining columns by name."""

    id: UUID
    owner_id: UUID
    version: int
    updated_at: datetime
    content: Mapping[str, Any]


@dataclass(frozen=True, kw_only=True)
class CardState(RecordState):
    updated_by_id: UUID | None
    updated_by_name: str | None
    team_id: UUID | None = None
    deleted_at: datetime | None = None
    verified_at: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class MergedState(RecordState):
    """A case or a milestone."""

    field_timestamps: Mapping[str, float]


StateT = TypeVar("StateT", bound=RecordState, covariant=True)


@dataclass(frozen=True)
class Resolution(Generic[StateT]):
    outcome: Outcome
    # The record after the change; None if it does not exist.
    record: StateT | None
    # Set only if the record's content equals the change's.
    acknowledged_version: int | None = None
    conflicted_copy: StateT | None = None
