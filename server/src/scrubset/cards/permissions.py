"""Who may do what to a card. Pure functions of stored state."""

from uuid import UUID

from scrubset.sync.records import Outcome
from scrubset.sync.state import CardState, Sender


def can_view_card(sender: Sender, card: CardState) -> bool:
    return card.owner_id == sender.id or sender.get_team_role(card.team_id) is not None


def can_edit_in_team(sender: Sender, team_id: UUID | None) -> bool:
    """A `team_id` of None is a private card, which needs neither role nor plan."""
    if team_id is None:
        return True
    return sender.has_paid_plan and sender.get_team_role(team_id) in ("owner", "editor")


def can_manage_card(sender: Sender, card: CardState) -> bool:
    """Whether `sender` may unshare, delete and restore `card`."""
    is_team_owner = sender.get_team_role(card.team_id) == "owner"
    return card.owner_id == sender.id or (is_team_owner and sender.has_paid_plan)


def authorize_team_change(sender: Sender, card: CardState, team_id: UUID | None) -> Outcome:
    if team_id is None:
        return "applied" if can_manage_card(sender, card) else "metadata_forbidden"
    if card.owner_id != sender.id:
        return "metadata_forbidden"
    if not sender.has_paid_plan:
        return "payment_required"
    return "applied" if can_edit_in_team(sender, team_id) else "metadata_forbidden"
