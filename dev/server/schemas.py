from datetime import datetime, timedelta

from scrubset.accounts.plan_rules import Plan
from scrubset.clock import get_current_time
from scrubset.schemas import ApiModel, Timestamp

SUBSCRIPTION_PERIOD = timedelta(days=365)


class PurchaseRequest(ApiModel):
    plan: Plan
    expires_at: Timestamp | None = None

    def get_expiry(self) -> datetime | None:
        """A paid plan lasts one subscription period unless `expires_at` is set."""
        if self.plan == "free":
            return None
        return self.expires_at or get_current_time() + SUBSCRIPTION_PERIOD
