from uuid import UUID

from flask import Blueprint

from scrubset.api import NO_CONTENT, NoContent, api_operation
from scrubset.auth.sessions import get_authenticated_user
from scrubset.teams import service
from scrubset.teams.schemas import (
    CreateTeamRequest,
    JoinTeamRequest,
    RenameTeamRequest,
    TeamListResponse,
    TeamResponse,
    UpdateMemberRequest,
)

blueprint = Blueprint("teams", __name__, url_prefix="/teams")


@blueprint.get("")
@api_operation({200: TeamListResponse}, errors=[402])
def list_teams() -> TeamListResponse:
    """List the user's teams. A user with neither a team nor a paid plan gets 402."""
    return TeamListResponse(teams=service.list_user_teams(get_authenticated_user()))


@blueprint.post("")
@api_operation({200: TeamResponse}, errors=[402, 409])
def create_team(json: CreateTeamRequest) -> TeamResponse:
    """Create a team that the user owns."""
    return service.create_team(get_authenticated_user(), json.id, json.name)


@blueprint.post("/join")
@api_operation({200: TeamResponse}, errors=[402, 404, 409, 429])
def join_team(json: JoinTeamRequest) -> TeamResponse:
    """Join a team as a viewer. The next pull delivers its cards."""
    return service.join_team(get_authenticated_user(), json.invite_code)


@blueprint.patch("/<uuid:team_id>")
@api_operation({200: TeamResponse}, errors=[402, 403, 404])
def rename_team(team_id: UUID, json: RenameTeamRequest) -> TeamResponse:
    """Rename the team."""
    return service.rename_team(get_authenticated_user(), team_id, json.name)


@blueprint.delete("/<uuid:team_id>")
@api_operation({204: None}, errors=[403, 404])
def dissolve_team(team_id: UUID) -> NoContent:
    """Delete the team. Its cards return to their owners as private cards."""
    service.dissolve_team(get_authenticated_user(), team_id)
    return NO_CONTENT


@blueprint.post("/<uuid:team_id>/invite-code")
@api_operation({200: TeamResponse}, errors=[402, 403, 404])
def replace_invite_code(team_id: UUID) -> TeamResponse:
    """Replace the invite code. The previous one stops working."""
    return service.replace_invite_code(get_authenticated_user(), team_id)


@blueprint.patch("/<uuid:team_id>/members/<uuid:user_id>")
@api_operation({200: TeamResponse}, errors=[402, 403, 404, 409])
def change_member_role(team_id: UUID, user_id: UUID, json: UpdateMemberRequest) -> TeamResponse:
    """Make a member an editor or a viewer."""
    return service.change_member_role(get_authenticated_user(), team_id, user_id, json.role)


@blueprint.delete("/<uuid:team_id>/members/<uuid:user_id>")
@api_operation({204: None}, errors=[402, 403, 404, 409])
def remove_member(team_id: UUID, user_id: UUID) -> NoContent:
    """Leave the team, or remove another member, which also replaces the invite code."""
    service.remove_member(get_authenticated_user(), team_id, user_id)
    return NO_CONTENT
