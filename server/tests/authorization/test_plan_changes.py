import pytest
from sqlalchemy import select

from scrubset.accounts.models import User
from tests.authorization.route_table import STATUSES_BY_ROUTE, build_request
from tests.support.changes import build_creation, build_new_card

CLAIMED_EXPIRY = "2999-12-31T00:00:00.000Z"
PLAN_CLAIM = {
    "plan": "enterprise",
    "planExpiresAt": CLAIMED_EXPIRY,
    "plan_expires_at": CLAIMED_EXPIRY,
    "expiresAt": CLAIMED_EXPIRY,
}

pytestmark = pytest.mark.parametrize("role", ["owner"])


def read_plans(connection):
    return set(connection.execute(select(User.id, User.plan, User.plan_expires_at)))


@pytest.mark.parametrize("route", STATUSES_BY_ROUTE)
def test_route_ignores_a_claimed_plan(connection, scenario, actor, route):
    initial_plans = read_plans(connection)
    request = build_request(route, scenario, actor)
    request["json"] |= {**PLAN_CLAIM, "user": PLAN_CLAIM}

    actor.client.open(**request, query_string=PLAN_CLAIM)

    assert read_plans(connection) <= initial_plans


def test_push_ignores_a_claimed_plan(connection, actor):
    initial_plans = read_plans(connection)
    user_change = build_creation("user", PLAN_CLAIM) | {"id": str(actor.client.user_id)}

    actor.client.push_changes(user_change, build_new_card(**PLAN_CLAIM))

    assert read_plans(connection) == initial_plans


def test_sign_in_ignores_a_claimed_plan(connection, actor, mailbox):
    initial_plans = read_plans(connection)
    body = {"email": actor.client.email, **PLAN_CLAIM}

    actor.client.post("/auth/code", json=body)
    response = actor.client.post("/auth/verify", json=body | {"code": mailbox.get_latest_code()})

    assert response.status_code == 200
    assert read_plans(connection) == initial_plans
