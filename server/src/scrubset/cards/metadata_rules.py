"""Pure rules for `teamId`, `deletedAt` and `verifiedAt`, which change without a new version."""

from collections.abc import Collection
from dataclasses import replace
from datetime import datetime

from scrubset.cards.permissions import authorize_team_change, can_edit_in_team, can_manage_card
from scrubset.cards.schemas import CardData
from scrubset.sync.records import Outcome
from scrubset.sync.state import CardState, Sender


def apply_metadata(
    stored: CardState, data: CardData, field_names: Collection[str], sender: Sender, now: datetime
) -> tuple[CardState, Outcome]:
    """Applies the permitted ones of `field_names`. The outcome is that of the first refusal."""
    card = stored
    refusals: list[Outcome] = []

    if "team_id" in field_names and data.team_id != stored.team_id:
        outcome = authorize_team_change(sender, stored, data.team_id)
        if outcome == "applied":
            card = replace(card, team_id=data.team_id)
        else:
            refusals.append(outcome)

    if "deleted_at" in field_names and bool(data.deleted_at) != bool(stored.deleted_at):
        if can_manage_card(sender, stored) and (card.team_id is None or sender.has_paid_plan):
            # Server time, so that a slow device clock cannot shorten the restore period.
            card = replace(card, deleted_at=now if data.deleted_at else None)
        else:
            refusals.append("metadata_forbidden")

    if "verified_at" in field_names and data.verified_at != stored.verified_at:
        if can_edit_in_team(sender, card.team_id):
            card = replace(card, verified_at=data.verified_at)
        else:
            refusals.append("read_only")

    return card, refusals[0] if refusals else "applied"
