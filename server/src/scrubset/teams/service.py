from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from scrubset import limits
from scrubset.accounts.models import User
from scrubset.accounts.service import require_paid_plan
from scrubset.database import db
from scrubset.errors import ApiError
from scrubset.rate_limits import RateLimit, consume_rate_limits, refund_rate_limits
from scrubset.sync.feed import request_pulls
from scrubset.sync.locks import lock_teams, lock_user
from scrubset.teams.authorization import lock_joined_team, lock_managed_team, lock_owned_team
from scrubset.teams.invite_codes import generate_invite_code, normalize_invite_code
from scrubset.teams.models import Team, TeamMember
from scrubset.teams.queries import read_team, read_user_teams
from scrubset.teams.roles import TeamRole
from scrubset.teams.schemas import TeamResponse
from scrubset.teams.sharing import delete_member, delete_team, insert_viewer, read_member_ids

MAX_WRONG_INVITE_CODES_PER_HOUR = 10


def list_user_teams(user: User) -> list[TeamResponse]:
    """A member without a paid plan still sees their teams, so that they can leave them."""
    teams = read_user_teams(user.id)
    if not teams:
        require_paid_plan(user)
    return teams


def create_team(user: User, team_id: UUID, name: str) -> TeamResponse:
    """Repeating a request with the same `team_id` returns the stored team."""
    require_paid_plan(user)
    lock_user(user.id)
    inserted_id = db.session.scalar(
        insert(Team)
        .values(id=team_id, name=name, owner_id=user.id, invite_code=_generate_unused_code())
        .on_conflict_do_nothing(index_elements=[Team.id])
        .returning(Team.id)
    )
    if inserted_id:
        db.session.add(TeamMember(team_id=team_id, user_id=user.id, role="owner"))
    elif not any(team.owner_id == user.id for team in lock_teams([team_id])):
        raise ApiError(HTTPStatus.CONFLICT, "id_conflict", f"id {team_id} belongs to another team")
    request_pulls([user.id])
    return _commit_team(team_id)


def join_team(user: User, invite_code: str) -> TeamResponse:
    """Adds `user` as a viewer. An existing member keeps their role."""
    require_paid_plan(user)
    rate_limit = RateLimit(f"invite-code:user:{user.id}", MAX_WRONG_INVITE_CODES_PER_HOUR)
    consume_rate_limits(rate_limit)
    lock_user(user.id)
    team = _lock_team_by_code(normalize_invite_code(invite_code))
    refund_rate_limits(rate_limit)

    member_ids = read_member_ids(team.id)
    if user.id not in member_ids:
        if len(member_ids) >= limits.MAX_MEMBERS_PER_TEAM:
            message = f"The team has reached its limit of {limits.MAX_MEMBERS_PER_TEAM} members"
            raise ApiError(HTTPStatus.CONFLICT, "team_full", message)
        request_pulls(insert_viewer(team.id, user.id))
    return _commit_team(team.id)


def rename_team(user: User, team_id: UUID, name: str) -> TeamResponse:
    team = lock_managed_team(user, team_id)
    team.name = name
    request_pulls(read_member_ids(team_id))
    return _commit_team(team_id)


def replace_invite_code(user: User, team_id: UUID) -> TeamResponse:
    team = lock_managed_team(user, team_id)
    team.invite_code = _generate_unused_code()
    return _commit_team(team_id)


def dissolve_team(user: User, team_id: UUID) -> None:
    lock_owned_team(user, team_id)
    request_pulls(delete_team(team_id))
    db.session.commit()


def change_member_role(user: User, team_id: UUID, member_id: UUID, role: TeamRole) -> TeamResponse:
    member = _require_non_owner_member(lock_managed_team(user, team_id), member_id)
    member.role = role
    request_pulls([member_id])
    return _commit_team(team_id)


def remove_member(user: User, team_id: UUID, member_id: UUID) -> None:
    """Any member may remove themselves, on any plan."""
    if member_id == user.id:
        team = lock_joined_team(user, team_id)
    else:
        team = lock_managed_team(user, team_id)
        # The removed member knows the current code and could rejoin with it.
        team.invite_code = _generate_unused_code()
    _require_non_owner_member(team, member_id)
    request_pulls(delete_member(team_id, member_id))
    db.session.commit()


def _commit_team(team_id: UUID) -> TeamResponse:
    team = read_team(team_id)
    db.session.commit()
    return team


def _require_non_owner_member(team: Team, user_id: UUID) -> TeamMember:
    if user_id == team.owner_id:
        message = "The team's owner cannot leave or change role; dissolve the team instead"
        raise ApiError(HTTPStatus.CONFLICT, "member_is_owner", message)
    member = db.session.get(TeamMember, (team.id, user_id))
    if member is None:
        message = f"Team {team.id} has no member with userId {user_id}"
        raise ApiError(HTTPStatus.NOT_FOUND, "member_not_found", message)
    return member


def _lock_team_by_code(invite_code: str) -> Team:
    # PostgreSQL re-evaluates the condition after waiting for the lock, so a replaced code fails.
    team = db.session.scalar(select(Team).where(Team.invite_code == invite_code).with_for_update())
    if team is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "invalid_invite_code", "inviteCode matches no team")
    return team


def _generate_unused_code() -> str:
    while True:
        invite_code = generate_invite_code()
        if db.session.scalar(select(Team.id).where(Team.invite_code == invite_code)) is None:
            return invite_code
