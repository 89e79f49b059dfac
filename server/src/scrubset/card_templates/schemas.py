from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from scrubset import limits
from scrubset.cards.schemas import CardItems, CardSteps, Hand, Notes
from scrubset.schemas import (
    ApiModel,
    LongText,
    RequiredShortText,
    ShortText,
    StorableText,
    Timestamp,
)

# `<downloads>.<sequence number>` of the last template of a page.
TemplateCursor = Annotated[str, Field(pattern=r"^[0-9]{1,9}\.[0-9]{1,18}$")]


class TemplatePayload(ApiModel):
    """The public fields of a card. Any other field, such as `surgeonName`, is discarded."""

    procedure: RequiredShortText
    hand: Hand | None = None
    glove_size: ShortText | None = None
    music: ShortText | None = None
    alert_text: LongText | None = None
    position_notes: LongText | None = None
    skin_preparation: LongText | None = None
    notes: Notes = ""
    items: CardItems = []
    steps: CardSteps = []


class PublishTemplateRequest(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    id: UUID
    source_card_id: UUID
    title: StorableText = Field(
        min_length=limits.MIN_TEMPLATE_TITLE_LENGTH, max_length=limits.MAX_TEMPLATE_TITLE_LENGTH
    )
    specialty: RequiredShortText
    payload: TemplatePayload


class DownloadTemplateRequest(ApiModel):
    """`cardId` becomes the id of the new card, so a retry must repeat it."""

    card_id: UUID


class ReportTemplateRequest(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    reason: LongText = Field(min_length=1)


class TemplateQuery(ApiModel):
    q: ShortText = Field("", description="Word prefixes of the title, procedure or specialty")
    specialty: ShortText = ""
    mine: bool | Literal[""] = False
    cursor: TemplateCursor | Literal[""] = ""


class TemplateSummary(ApiModel):
    """`downloads` counts distinct users."""

    id: UUID
    title: str
    specialty: str
    item_count: int
    step_count: int
    downloads: int
    published_at: Timestamp
    is_mine: bool


class TemplateResponse(TemplateSummary):
    payload: TemplatePayload


class TemplateListResponse(ApiModel):
    """`cursor` requests the next page, and is null on the last."""

    templates: list[TemplateSummary]
    cursor: str | None
    has_more: bool
