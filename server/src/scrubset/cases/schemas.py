from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictInt
from typing_extensions import TypedDict

from scrubset import limits
from scrubset.cards.schemas import SurgeonName
from scrubset.schemas import (
    UUID_PATTERN,
    ApiModel,
    RequiredShortText,
    ShortText,
    StorableText,
    Timestamp,
    UuidText,
)

CaseStatus = Literal["scheduled", "in_progress", "completed", "cancelled"]
MilestoneType = Literal["in_room", "time_out", "incision", "closure", "out_room", "custom"]
PickStatus = Literal["picked", "missing"]
PickKey = Annotated[str, Field(pattern=f"^{UUID_PATTERN}:(?:open|hold)$")]
ReminderMinutes = Annotated[StrictInt, Field(ge=0, le=limits.MAX_REMINDER_MINUTES)]


class CaseMember(TypedDict):
    name: RequiredShortText
    role: ShortText


class CaseData(ApiModel):
    card_id: UUID | None = None
    procedure: RequiredShortText
    surgeon_name: SurgeonName | None = None
    specialty: ShortText | None = None
    owner_role: ShortText | None = None
    start_at: Timestamp
    duration_min: StrictInt = Field(
        ge=limits.MIN_CASE_DURATION_MINUTES, le=limits.MAX_CASE_DURATION_MINUTES
    )
    or_name: StorableText = Field(min_length=1, max_length=limits.MAX_OR_NAME_LENGTH)
    status: CaseStatus = "scheduled"
    reminder_min: ReminderMinutes | None = None
    completed_at: Timestamp | None = None
    members: list[CaseMember] = Field(
        default=[], max_length=limits.MAX_MEMBERS_PER_CASE, fail_fast=True
    )
    pick_statuses: dict[PickKey, PickStatus] = Field(
        default={}, max_length=limits.MAX_PICK_STATUSES_PER_CASE, fail_fast=True
    )
    unused_item_ids: list[UuidText] = Field(
        default=[], max_length=limits.MAX_ITEMS_PER_CARD, fail_fast=True
    )
    reviewed_at: Timestamp | None = None
    deleted_at: Timestamp | None = None


class MilestoneData(ApiModel):
    case_id: UUID
    type: MilestoneType
    label: ShortText | None = None
    at: Timestamp
    deleted_at: Timestamp | None = None
