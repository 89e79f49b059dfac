from datetime import datetime

from scrubset.accounts.models import User
from scrubset.accounts.plan_rules import Plan
from scrubset.database import db
from scrubset.sync.feed import request_pulls


def grant_plan(user: User, plan: Plan, expires_at: datetime | None) -> None:
    """Replaces the user's plan. No route may call this: the app is not trusted with plans."""
    user.plan = plan
    user.plan_expires_at = expires_at
    request_pulls([user.id])
    db.session.commit()
