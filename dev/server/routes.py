from flask import Blueprint

from dev.server.loopback import require_loopback_request
from dev.server.schemas import PurchaseRequest
from scrubset.accounts.schemas import UserResponse
from scrubset.api import NO_CONTENT, NoContent, api_operation
from scrubset.auth.schemas import SignInCodeRequest, SignInResponse
from scrubset.auth.service import get_or_create_user
from scrubset.auth.sessions import get_authenticated_user, start_session
from scrubset.clock import get_current_time
from scrubset.plans.service import grant_plan
from scrubset.sync.purge import purge_deleted_records

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


@blueprint.post("/purchases")
@api_operation({200: UserResponse})
def complete_purchase(json: PurchaseRequest) -> UserResponse:
    """Set the user's plan, in place of a purchase in an app store."""
    user = get_authenticated_user()
    grant_plan(user, json.plan, json.get_expiry())
    return UserResponse.model_validate(user)


@blueprint.post("/sessions")
@api_operation({200: SignInResponse}, token_type=None)
def create_session(json: SignInCodeRequest) -> SignInResponse:
    """Sign in without a code, for test setup that would exceed the sign-in rate limits."""
    require_loopback_request()
    return start_session(get_or_create_user(json.email))


@blueprint.post("/purge")
def purge_records() -> NoContent:
    """Purge every deleted record now, as the hourly task does after the restore period."""
    require_loopback_request()
    purge_deleted_records(get_current_time())
    return NO_CONTENT
