"""The pure conversion of a template to a private card."""

from datetime import datetime
from uuid import UUID

from scrubset.card_templates.schemas import TemplateResponse
from scrubset.cards.schemas import CardContent, PulledCardData
from scrubset.sync.schemas import CardRecord
from scrubset.sync.state import CardState


def build_downloaded_card(
    template: TemplateResponse, card_id: UUID, owner_id: UUID, now: datetime
) -> CardState:
    """The card has no surgeon, and nobody has edited or verified it."""
    return CardState(
        id=card_id,
        owner_id=owner_id,
        version=1,
        updated_at=now,
        updated_by_id=None,
        updated_by_name=None,
        content=dict(CardContent(**dict(template.payload), specialty=template.specialty)),
    )


def build_card_record(card: CardState) -> CardRecord:
    """Returns `card` as a pull delivers it."""
    data = PulledCardData.model_validate({**vars(card), **card.content})
    return CardRecord.model_validate({**vars(card), "type": "card", "data": data})
