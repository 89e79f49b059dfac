from datetime import timedelta

import pytest

from scrubset.accounts.plan_rules import is_paid_plan_active
from scrubset.clock import get_current_time

NOW = get_current_time()


def test_patch_stores_the_trimmed_name_and_the_role(client):
    client.patch("/account", json={"displayName": " Dana Reyes ", "role": "nurse"})

    account = client.get("/account").json
    assert (account["displayName"], account["role"]) == ("Dana Reyes", "nurse")


def test_patch_keeps_omitted_fields(create_client):
    client = create_client(display_name="Dana Reyes")

    response = client.patch("/account", json={"role": "tech"})

    assert response.json["displayName"] == "Dana Reyes"


@pytest.mark.parametrize(
    "body",
    [
        {"plan": "premium"},
        {"email": "other@example.com"},
        {"role": "administrator"},
        {"displayName": "x" * 121},
        {"displayName": "a\0b"},
    ],
)
def test_patch_with_an_invalid_field_changes_nothing(client, body):
    expected_account = client.get("/account").json

    response = client.patch("/account", json=body)

    assert (response.status_code, response.json["error"]["fields"].keys()) == (422, body.keys())
    assert client.get("/account").json == expected_account


@pytest.mark.parametrize(
    ("plan", "expires_at", "expected"),
    [
        ("free", None, False),
        ("free", NOW + timedelta(days=1), False),
        ("premium", None, True),
        ("enterprise", NOW + timedelta(seconds=1), True),
        ("premium", NOW, False),
    ],
)
def test_paid_plan_is_active_until_it_expires(plan, expires_at, expected):
    assert is_paid_plan_active(plan, expires_at, NOW) is expected
