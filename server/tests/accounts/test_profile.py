import pytest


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
