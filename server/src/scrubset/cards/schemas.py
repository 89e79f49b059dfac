from typing import Annotated, Literal
from uuid import UUID

import orjson
from pydantic import AfterValidator, Field, StrictInt
from typing_extensions import TypedDict

from scrubset import limits
from scrubset.schemas import (
    ApiModel,
    LongText,
    RequiredShortText,
    ShortText,
    StorableText,
    Timestamp,
    UuidText,
)

Hand = Literal["left", "right", "ambi"]
ItemKind = Literal[
    "supply",
    "suture",
    "positioning",
    "medication",
    "instrument",
    "equipment",
    "implant",
    "drape",
    "dressing",
]


# Items and steps validate to plain dictionaries in wire format, which JSON columns store as is.
class CardItem(TypedDict):
    id: UuidText
    kind: ItemKind
    libraryItemId: Annotated[ShortText | None, Field(default=None)]
    name: Annotated[StorableText, Field(min_length=1, max_length=limits.MAX_ITEM_NAME_LENGTH)]
    quantity: Annotated[StrictInt, Field(ge=1, le=limits.MAX_ITEM_QUANTITY)]
    holdQuantity: Annotated[StrictInt, Field(default=0, ge=0, le=limits.MAX_ITEM_QUANTITY)]
    dose: Annotated[ShortText | None, Field(default=None)]
    note: Annotated[LongText | None, Field(default=None)]
    labelSetId: Annotated[ShortText | None, Field(default=None)]


class CardStep(TypedDict):
    id: UuidText
    order: Annotated[StrictInt, Field(ge=0, le=limits.MAX_STEPS_PER_CARD)]
    text: Annotated[LongText, Field(min_length=1)]


def _check_hold_quantity(item: CardItem) -> CardItem:
    if item["holdQuantity"] > item["quantity"]:
        raise ValueError("holdQuantity must not exceed quantity")
    return item


def _check_json_size(items: list[CardItem]) -> list[CardItem]:
    if len(orjson.dumps(items)) > limits.MAX_ITEMS_JSON_BYTES:
        raise ValueError(f"items must not exceed {limits.MAX_ITEMS_JSON_BYTES} bytes of JSON")
    return items


CardItems = Annotated[
    list[Annotated[CardItem, AfterValidator(_check_hold_quantity)]],
    Field(max_length=limits.MAX_ITEMS_PER_CARD, fail_fast=True),
    AfterValidator(_check_json_size),
]
CardSteps = Annotated[list[CardStep], Field(max_length=limits.MAX_STEPS_PER_CARD, fail_fast=True)]
Notes = Annotated[StorableText, Field(max_length=limits.MAX_NOTES_LENGTH)]
SurgeonName = Annotated[
    StorableText, Field(min_length=1, max_length=limits.MAX_SURGEON_NAME_LENGTH)
]


class CardContent(ApiModel):
    """The fields whose changes increment `version` and can conflict."""

    procedure: RequiredShortText
    specialty: ShortText | None = None
    surgeon_name: SurgeonName | None = None
    surgeon_title: ShortText | None = None
    facility_name: ShortText | None = None
    hand: Hand | None = None
    glove_size: ShortText | None = None
    music: ShortText | None = None
    alert_text: LongText | None = None
    position_notes: LongText | None = None
    skin_preparation: LongText | None = None
    notes: Notes = ""
    items: CardItems = []
    steps: CardSteps = []
    conflict_of_id: UUID | None = None


class CardMetadata(ApiModel):
    """The fields that change without a new `version`."""

    team_id: UUID | None = None
    deleted_at: Timestamp | None = None
    verified_at: Timestamp | None = None


class CardAuthor(ApiModel):
    """The author of the last content change."""

    updated_by_id: UUID | None
    updated_by_name: str | None


class CardData(CardMetadata, CardContent):
    """A card as the app pushes it: content and metadata."""


class PulledCardData(CardAuthor, CardData):
    """A card as the server returns it, with the author of the last content change."""


class CardEchoData(CardAuthor, CardMetadata):
    """`PulledCardData` without the content."""
