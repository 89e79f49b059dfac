"""An echo is a card that returns without its content to the device that has just pushed it."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from scrubset.cards.conflict_rules import get_card_content
from scrubset.sync.schemas import Change
from scrubset.sync.state import CardState

VersionsByCard = Mapping[UUID, int]


def find_echo_versions(
    changes: Sequence[Change], stored_cards: Mapping[UUID, CardState]
) -> VersionsByCard:
    """Returns the version of each stored card whose content equals that of its last change."""
    data_by_id = {change.id: change.data for change in changes if change.type == "card"}
    return {
        card_id: card.version
        for card_id, data in data_by_id.items()
        if (card := stored_cards.get(card_id)) and card.content == get_card_content(data)
    }
