"""Locks a team and then authorizes the acting user against its stored members."""

from http import HTTPStatus
from uuid import UUID

from scrubset.accounts.models import User
from scrubset.accounts.service import require_paid_plan
from scrubset.database import db
from scrubset.errors import ApiError
from scrubset.sync.locks import lock_teams, lock_user
from scrubset.teams.models import Team, TeamMember


def lock_joined_team(user: User, team_id: UUID) -> Team:
    """Raises 404 for a non-member, who must not learn that the team exists."""
    lock_user(user.id)
    teams = lock_teams([team_id])
    if not teams or db.session.get(TeamMember, (team_id, user.id)) is None:
        message = f"The user is not a member of a team with id {team_id}"
        raise ApiError(HTTPStatus.NOT_FOUND, "team_not_found", message)
    return teams[0]


def lock_owned_team(user: User, team_id: UUID) -> Team:
    team = lock_joined_team(user, team_id)
    if team.owner_id != user.id:
        message = f"Only the owner of team {team_id} may do this"
        raise ApiError(HTTPStatus.FORBIDDEN, "not_team_owner", message)
    return team


def lock_managed_team(user: User, team_id: UUID) -> Team:
    """Managing a team requires both a paid plan and ownership."""
    require_paid_plan(user)
    return lock_owned_team(user, team_id)
