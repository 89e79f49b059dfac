from typing import Literal
from uuid import UUID

from pydantic import ConfigDict

from scrubset.accounts.plan_rules import Plan
from scrubset.schemas import ApiModel, ShortText, Timestamp

UserRole = Literal["surgeon", "nurse", "tech", "other"]


class UserResponse(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    email: str
    display_name: str
    role: UserRole
    plan: Plan
    plan_expires_at: Timestamp | None


class UpdateAccountRequest(ApiModel):
    """An omitted or null field keeps its value."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    display_name: ShortText | None = None
    role: UserRole | None = None
