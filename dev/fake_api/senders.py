from flask_jwt_extended import get_current_user

from dev.fake_api.store import get_store
from scrubset.accounts.plan_rules import is_paid_plan_active
from scrubset.accounts.schemas import UserResponse
from scrubset.clock import get_current_time
from scrubset.errors import ApiError
from scrubset.sync.state import Sender


def get_user() -> UserResponse:
    user: UserResponse = get_current_user()
    return user


def get_sender() -> Sender:
    """Returns the authenticated user in the form that the server's rules take."""
    user = get_user()
    team_roles = {
        team_id: roles[user.id]
        for team_id, roles in get_store().roles_by_team.items()
        if user.id in roles
    }
    has_paid_plan = is_paid_plan_active(user.plan, user.plan_expires_at, get_current_time())
    return Sender(user.id, user.display_name, has_paid_plan, team_roles)


def require_paid_sender() -> Sender:
    sender = get_sender()
    if not sender.has_paid_plan:
        raise ApiError(402, "payment_required", "This action requires a current paid plan")
    return sender
