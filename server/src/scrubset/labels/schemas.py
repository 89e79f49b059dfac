from uuid import UUID

from pydantic import Field

from scrubset import limits
from scrubset.schemas import ApiModel, ShortText


class LabelQuery(ApiModel):
    q: ShortText = Field("", description="Prefixes of a medication's names, strength or form")


class Label(ApiModel):
    """One presentation of a medication. Several strengths can share a `setId`.

    `name` is unique and combines the other fields into the name of a card's item.
    """

    name: str = Field(max_length=limits.MAX_ITEM_NAME_LENGTH)
    generic_name: str
    brand_name: str | None
    strength: str | None
    form: str
    set_id: UUID


class LabelListResponse(ApiModel):
    labels: list[Label]
