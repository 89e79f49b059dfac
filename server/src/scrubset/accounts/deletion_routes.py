from flask import Blueprint

from scrubset.accounts.deletion import delete_user
from scrubset.api import NO_CONTENT, NoContent, api_operation
from scrubset.auth.sessions import get_authenticated_user

blueprint = Blueprint("account_deletion", __name__)


@blueprint.delete("/account")
@api_operation({204: None})
def delete_account() -> NoContent:
    """Delete the user with their records, templates, sessions and the teams that they own."""
    delete_user(get_authenticated_user())
    return NO_CONTENT
