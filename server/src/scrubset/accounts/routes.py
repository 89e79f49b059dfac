from flask import Blueprint

from scrubset import limits
from scrubset.accounts.deletion import delete_user
from scrubset.accounts.schemas import UpdateAccountRequest, UserResponse
from scrubset.accounts.service import update_profile
from scrubset.api import NO_CONTENT, NoContent, api_operation
from scrubset.auth.sessions import get_authenticated_user

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/account")
@api_operation({200: UserResponse})
def get_account() -> UserResponse:
    """Return the user's profile and plan."""
    return UserResponse.model_validate(get_authenticated_user())


@blueprint.patch("/account")
@api_operation({200: UserResponse}, max_body_bytes=limits.MAX_SMALL_BODY_BYTES)
def update_account(json: UpdateAccountRequest) -> UserResponse:
    """Change the user's display name or role."""
    user = get_authenticated_user()
    update_profile(user, json)
    return UserResponse.model_validate(user)


@blueprint.delete("/account")
@api_operation({204: None})
def delete_account() -> NoContent:
    """Delete the user with their records, templates, sessions and the teams that they own."""
    delete_user(get_authenticated_user())
    return NO_CONTENT
