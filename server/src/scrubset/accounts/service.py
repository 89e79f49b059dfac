from http import HTTPStatus

from scrubset.accounts.models import User
from scrubset.accounts.plan_rules import is_paid_plan_active
from scrubset.accounts.schemas import UpdateAccountRequest
from scrubset.clock import get_current_time
from scrubset.database import db
from scrubset.errors import ApiError
from scrubset.sync.feed import request_pulls


def require_paid_plan(user: User) -> None:
    """Raises 402 unless `user` has a current premium or enterprise plan."""
    if not is_paid_plan_active(user.plan, user.plan_expires_at, get_current_time()):
        message = "This action requires a current premium or enterprise plan"
        raise ApiError(HTTPStatus.PAYMENT_REQUIRED, "payment_required", message)


def update_profile(user: User, profile: UpdateAccountRequest) -> None:
    if profile.display_name is not None:
        user.display_name = profile.display_name
    if profile.role is not None:
        user.role = profile.role
    request_pulls([user.id])
    db.session.commit()
