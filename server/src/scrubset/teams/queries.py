from itertools import groupby
from uuid import UUID

from sqlalchemy import ColumnElement, select

from scrubset.accounts.models import User
from scrubset.database import db
from scrubset.teams.models import Team, TeamMember
from scrubset.teams.schemas import TeamMemberResponse, TeamResponse


def read_team_ids(user_id: UUID) -> set[UUID]:
    return set(db.session.scalars(select(TeamMember.team_id).where(TeamMember.user_id == user_id)))


def read_user_teams(user_id: UUID) -> list[TeamResponse]:
    team_ids = select(TeamMember.team_id).where(TeamMember.user_id == user_id).correlate(None)
    return _read_teams(Team.id.in_(team_ids))


def read_team(team_id: UUID) -> TeamResponse:
    """The caller holds the team's lock, so the team exists."""
    [team] = _read_teams(Team.id == team_id)
    return team


def _read_teams(condition: ColumnElement[bool]) -> list[TeamResponse]:
    rows = db.session.execute(
        select(
            Team,
            TeamMember.user_id,
            TeamMember.role,
            User.display_name,
            User.role.label("user_role"),
        )
        .join(TeamMember, TeamMember.team_id == Team.id)
        .join(User, User.id == TeamMember.user_id)
        .where(condition)
        .order_by(Team.name, Team.id, TeamMember.joined_at, TeamMember.user_id)
    )
    return [
        TeamResponse(
            id=team.id,
            name=team.name,
            owner_id=team.owner_id,
            invite_code=team.invite_code,
            members=[TeamMemberResponse.model_validate(row._asdict()) for row in member_rows],
        )
        for team, member_rows in groupby(rows, key=lambda row: row.Team)
    ]
