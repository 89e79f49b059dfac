from datetime import datetime
from typing import Literal

Plan = Literal["free", "premium", "enterprise"]


def is_paid_plan_active(plan: Plan, plan_expires_at: datetime | None, now: datetime) -> bool:
    """A paid plan without `plan_expires_at` never expires."""
    return plan != "free" and (plan_expires_at is None or plan_expires_at > now)
