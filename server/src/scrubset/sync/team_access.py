"""Finds the teams of cards and the users who see them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from scrubset.bulk import match_any_id
from scrubset.cards.models import Card
from scrubset.database import db
from scrubset.sync.records import FeedEntry
from scrubset.sync.state import CardState
from scrubset.teams.models import TeamMember
from scrubset.teams.roles import TeamRole

# Maps a team id to its members' roles by user id.
RolesByTeam = dict[UUID, dict[UUID, TeamRole]]

CARD_TEAMS_QUERY = select(Card.team_id).where(match_any_id(Card.id, "ids")).distinct()
MEMBERS_QUERY = select(TeamMember.team_id, TeamMember.user_id, TeamMember.role).where(
    match_any_id(TeamMember.team_id, "ids")
)


def read_card_team_ids(card_ids: Collection[UUID]) -> set[UUID]:
    if not card_ids:
        return set()
    team_ids = db.session.connection().scalars(CARD_TEAMS_QUERY, {"ids": list(card_ids)})
    return {team_id for team_id in team_ids if team_id}


def read_team_roles(team_ids: Collection[UUID]) -> RolesByTeam:
    roles_by_team: RolesByTeam = {team_id: {} for team_id in team_ids}
    if team_ids:
        members = db.session.connection().execute(MEMBERS_QUERY, {"ids": list(team_ids)})
        for team_id, user_id, role in members:
            roles_by_team[team_id][user_id] = role
    return roles_by_team


def build_card_entries(card: CardState, roles_by_team: RolesByTeam) -> list[FeedEntry]:
    """Returns an entry for each user who may see `card`."""
    member_ids = roles_by_team[card.team_id] if card.team_id else ()
    return [FeedEntry(user_id, "card", card.id) for user_id in (card.owner_id, *member_ids)]
