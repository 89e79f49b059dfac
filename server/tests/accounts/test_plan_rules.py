from datetime import timedelta

import pytest

from scrubset.accounts.plan_rules import is_paid_plan_active
from scrubset.clock import get_current_time

NOW = get_current_time()


@pytest.mark.parametrize(
    ("plan", "expires_at", "is_active"),
    [
        ("free", None, False),
        ("free", NOW + timedelta(days=1), False),
        ("premium", None, True),
        ("enterprise", NOW + timedelta(seconds=1), True),
        ("premium", NOW, False),
    ],
)
def test_paid_plan_is_active_until_it_expires(plan, expires_at, is_active):
    assert is_paid_plan_active(plan, expires_at, NOW) is is_active
