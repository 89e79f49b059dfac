from uuid import UUID

from flask import Blueprint

from dev.fake_api.senders import get_sender, require_paid_sender
from dev.fake_api.store import StoredTeam, get_store
from scrubset.api import api_operation
from scrubset.errors import ApiError
from scrubset.sync.records import FeedEntry
from scrubset.teams.invite_codes import generate_invite_code, normalize_invite_code
from scrubset.teams.schemas import (
    CreateTeamRequest,
    JoinTeamRequest,
    TeamListResponse,
    TeamMemberResponse,
    TeamResponse,
    UpdateMemberRequest,
)

blueprint = Blueprint("teams", __name__, url_prefix="/teams")


@blueprint.get("")
@api_operation({200: TeamListResponse})
def list_teams() -> TeamListResponse:
    team_ids = get_sender().team_roles
    if not team_ids:
        require_paid_sender()
    return TeamListResponse(teams=[_build_team_response(team_id) for team_id in team_ids])


@blueprint.post("")
@api_operation({200: TeamResponse})
def create_team(json: CreateTeamRequest) -> TeamResponse:
    store, user_id = get_store(), require_paid_sender().id
    new_team = StoredTeam(json.id, json.name, user_id, generate_invite_code())
    if store.teams.setdefault(json.id, new_team).owner_id != user_id:
        raise ApiError(409, "id_conflict", f"id {json.id} belongs to another team")
    store.roles_by_team.setdefault(json.id, {user_id: "owner"})
    return _build_team_response(json.id)


@blueprint.post("/join")
@api_operation({200: TeamResponse})
def join_team(json: JoinTeamRequest) -> TeamResponse:
    store, user_id = get_store(), require_paid_sender().id
    invite_code = normalize_invite_code(json.invite_code)
    team = next((team for team in store.teams.values() if team.invite_code == invite_code), None)
    if team is None:
        raise ApiError(404, "invalid_invite_code", "inviteCode matches no team")
    store.roles_by_team[team.id].setdefault(user_id, "viewer")
    for card in store.cards.values():
        if card.team_id == team.id:
            store.append_entries(FeedEntry(user_id, "card", card.id))
    return _build_team_response(team.id)


@blueprint.patch("/<uuid:team_id>/members/<uuid:user_id>")
@api_operation({200: TeamResponse})
def change_member_role(team_id: UUID, user_id: UUID, json: UpdateMemberRequest) -> TeamResponse:
    if require_paid_sender().get_team_role(team_id) != "owner":
        raise ApiError(403, "not_team_owner", f"Only the owner of team {team_id} may do this")
    roles = get_store().roles_by_team[team_id]
    if roles.get(user_id) not in ("editor", "viewer"):
        raise ApiError(404, "member_not_found", f"userId {user_id} is not an editor or a viewer")
    roles[user_id] = json.role
    return _build_team_response(team_id)


def _build_team_response(team_id: UUID) -> TeamResponse:
    store = get_store()
    members = [
        TeamMemberResponse(
            user_id=user_id,
            display_name=store.users[user_id].display_name,
            user_role=store.users[user_id].role,
            role=role,
        )
        for user_id, role in store.roles_by_team[team_id].items()
    ]
    return TeamResponse(**vars(store.teams[team_id]), members=members)
