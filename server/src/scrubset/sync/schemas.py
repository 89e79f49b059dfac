from dataclasses import dataclass
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, PlainValidator, RootModel, StrictBool, StrictInt, ValidationError

from scrubset import limits
from scrubset.accounts.schemas import UserResponse
from scrubset.cards.schemas import CardData, CardEchoData, PulledCardData
from scrubset.cases.schemas import CaseData, MilestoneData
from scrubset.errors import convert_validation_error
from scrubset.schemas import ApiModel, ErrorDetail, ErrorResponse, ShortText, Timestamp, is_none
from scrubset.sync.cursors import CURSOR_PATTERN
from scrubset.sync.records import RecordType
from scrubset.teams.roles import TeamRole

MAX_VERSION = 2**31 - 1

CursorText = Annotated[str, Field(pattern=CURSOR_PATTERN)]


class ChangeIdentity(ApiModel):
    mutation_id: UUID


class ChangeEnvelope(ChangeIdentity):
    id: UUID
    base_version: StrictInt = Field(ge=-1, le=MAX_VERSION)
    updated_at: Timestamp
    changed_fields: list[ShortText] = Field(max_length=limits.MAX_CHANGED_FIELDS, fail_fast=True)


class CardChange(ChangeEnvelope):
    type: Literal["card"]
    data: CardData


class CaseChange(ChangeEnvelope):
    type: Literal["case"]
    data: CaseData


class MilestoneChange(ChangeEnvelope):
    type: Literal["milestone"]
    data: MilestoneData


Change = CardChange | CaseChange | MilestoneChange

CHANGE_SCHEMAS: dict[RecordType, type[Change]] = {
    "card": CardChange,
    "case": CaseChange,
    "milestone": MilestoneChange,
}


class ChangeDiscriminator(ApiModel):
    type: RecordType


@dataclass(frozen=True)
class InvalidChange:
    mutation_id: UUID
    error: ErrorDetail


def _parse_change(value: object) -> Change | InvalidChange:
    """Confines a validation error to its change, unless it has no `mutationId` to answer to."""
    try:
        record_type = ChangeDiscriminator.model_validate(value).type
        return CHANGE_SCHEMAS[record_type].model_validate(value)
    except ValidationError as error:
        mutation_id = ChangeIdentity.model_validate(value).mutation_id
        return InvalidChange(mutation_id, convert_validation_error(error).detail)


ParsedChange = Annotated[
    Change | InvalidChange,
    PlainValidator(
        _parse_change, json_schema_input_type=Annotated[Change, Field(discriminator="type")]
    ),
]


class PushRequest(ApiModel):
    cursor: CursorText | None = Field(default_factory=lambda: None)
    changes: list[ParsedChange] = Field(max_length=limits.MAX_CHANGES_PER_PUSH, fail_fast=True)
    include_page: StrictBool = Field(default_factory=lambda: False)


class PushResult(ApiModel):
    """`version` is present only if the stored content equals the change's `data`."""

    mutation_id: UUID
    status: int
    version: int | None = Field(default_factory=lambda: None, exclude_if=is_none)
    error: ErrorDetail | None = Field(default_factory=lambda: None, exclude_if=is_none)


class PullQuery(ApiModel):
    since: CursorText | Literal[""] = ""


class RecordEnvelope(ApiModel):
    id: UUID
    owner_id: UUID
    version: int
    updated_at: Timestamp


class CardRecord(RecordEnvelope):
    type: Literal["card"]
    data: PulledCardData


class CardEcho(RecordEnvelope):
    """A card whose content is that of its last valid change in the request."""

    type: Literal["cardEcho"]
    data: CardEchoData


class CaseRecord(RecordEnvelope):
    type: Literal["case"]
    data: CaseData


class MilestoneRecord(RecordEnvelope):
    type: Literal["milestone"]
    data: MilestoneData


class Removal(ApiModel):
    type: RecordType
    id: UUID


class Membership(ApiModel):
    team_id: UUID
    team_name: str
    role: TeamRole


class FeedPage(ApiModel):
    removals: list[Removal]
    cursor: str
    has_more: bool
    user: UserResponse
    memberships: list[Membership]


class PullResponse(FeedPage):
    records: list[Annotated[CardRecord | CaseRecord | MilestoneRecord, Field(discriminator="type")]]


class PushPage(FeedPage):
    """What a pull from the request's `cursor` returns after the push, but with echoes."""

    records: list[
        Annotated[CardRecord | CardEcho | CaseRecord | MilestoneRecord, Field(discriminator="type")]
    ]


class PushResponse(ApiModel):
    """`page` is present only if the request has `includePage`."""

    results: list[PushResult]
    page: PushPage | None = Field(default_factory=lambda: None, exclude_if=is_none)

    @property
    def http_status(self) -> int:
        """The status of the first result that is not 200, or 200."""
        return next((result.status for result in self.results if result.status != 200), 200)


class PushValidationResponse(RootModel[PushResponse | ErrorResponse]):
    """Has `results` if single changes are invalid, and `error` if the request itself is."""
