from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from scrubset import limits
from scrubset.accounts.schemas import UserRole
from scrubset.schemas import ApiModel, RequiredShortText
from scrubset.teams.roles import TeamRole


class RenameTeamRequest(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    name: RequiredShortText


class CreateTeamRequest(RenameTeamRequest):
    id: UUID


class JoinTeamRequest(ApiModel):
    """`inviteCode` may have any case, spacing and punctuation."""

    invite_code: RequiredShortText


class UpdateMemberRequest(ApiModel):
    role: Literal["editor", "viewer"]


class TeamMemberResponse(ApiModel):
    """`role` is the role in the team, and `userRole` the one in the member's profile."""

    user_id: UUID
    display_name: str
    user_role: UserRole
    role: TeamRole


class TeamResponse(ApiModel):
    """`members` is in order of joining, so the owner is first."""

    id: UUID
    name: str
    owner_id: UUID
    invite_code: str = Field(
        min_length=limits.INVITE_CODE_LENGTH, max_length=limits.INVITE_CODE_LENGTH
    )
    members: list[TeamMemberResponse] = Field(max_length=limits.MAX_MEMBERS_PER_TEAM)


class TeamListResponse(ApiModel):
    teams: list[TeamResponse]
