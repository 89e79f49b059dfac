"""Each module builds the scenario once, in a transaction, and each test rolls back to it."""

from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from scrubset.accounts.models import User
from scrubset.database import db
from tests.authorization.scenario import SIGNED_IN_ROLES, SIGNED_OUT_ROLES, build_scenario

COLUMNS_BY_PLAN = {
    "free": {"plan": "free"},
    "premium": {"plan": "premium", "plan_expires_at": datetime(2999, 1, 1, tzinfo=UTC)},
    "enterprise": {"plan": "enterprise"},
    "expired": {"plan": "premium", "plan_expires_at": datetime(2020, 1, 1, tzinfo=UTC)},
}


@pytest.fixture(scope="module")
def connection(migrated_app):
    """Sessions that join a connection inside a savepoint commit to a savepoint of their own."""
    with migrated_app.app_context():
        engines = db.engines
    with engines[None].connect() as connection, pytest.MonkeyPatch.context() as monkeypatch:
        connection.begin_nested()
        monkeypatch.setitem(engines, None, connection)
        # A connection cannot switch to autocommit inside a transaction.
        monkeypatch.setattr("scrubset.database.enable_autocommit", lambda: None)
        yield connection


@pytest.fixture(scope="module")
def scenario(migrated_app, connection):
    return build_scenario(migrated_app)


@pytest.fixture(params=[*SIGNED_IN_ROLES, *SIGNED_OUT_ROLES])
def role(request):
    return request.param


@pytest.fixture(params=list(COLUMNS_BY_PLAN))
def plan(request):
    return request.param


@pytest.fixture
def actor(connection, scenario, role, plan):
    actor = scenario.actors_by_role[role]
    savepoint = connection.begin_nested()
    plan_update = update(User).where(User.id == actor.client.user_id)
    connection.execute(plan_update.values(COLUMNS_BY_PLAN[plan]))
    yield actor
    savepoint.rollback()
