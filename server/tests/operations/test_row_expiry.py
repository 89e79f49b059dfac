import pytest
from sqlalchemy import func, select

from scrubset.auth.models import SignInCode, UserSession
from scrubset.database import db
from scrubset.maintenance import delete_expired_rows
from scrubset.rate_limits import RateLimitCounter
from scrubset.sync.models import MutationResult


@pytest.mark.parametrize(
    ("model", "retained_offset", "expired_offset"),
    [
        (SignInCode, {"minutes": 9}, {"minutes": 1}),
        (RateLimitCounter, {"minutes": 59}, {"minutes": 1}),
        (UserSession, {"days": 179}, {"days": 1}),
        (MutationResult, {"days": 179}, {"days": 1}),
    ],
)
def test_clean_up_deletes_rows_once_they_expire(
    app, client, advance_clock, model, retained_offset, expired_offset
):
    client.create_card()
    client.post("/auth/code", json={"email": client.email})

    def count_rows_after_clean_up(offset):
        advance_clock(**offset)
        delete_expired_rows.delay()
        with app.app_context():
            return db.session.scalar(select(func.count()).select_from(model))

    assert count_rows_after_clean_up(retained_offset) > 0
    assert count_rows_after_clean_up(expired_offset) == 0
