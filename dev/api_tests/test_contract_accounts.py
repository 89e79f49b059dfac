import pytest

from tests.support.changes import build_timestamp
from tests.support.clients import build_bearer_header


def request_credentials(client):
    """Requests a sign-in code, and returns the body for POST /auth/verify."""
    assert client.post("/auth/code", json={"email": client.email.upper()}).status_code == 204
    code = client.get("/dev/sign-in-code", query_string={"email": client.email}).json["code"]
    return {"email": client.email, "code": code}


def test_code_signs_in_to_the_account_of_the_email(client):
    session = client.post("/auth/verify", json=request_credentials(client)).json

    response = client.get("/account", headers=build_bearer_header(session["accessToken"]))

    assert response.json["id"] == str(client.user_id)


def test_code_works_once(client):
    body = request_credentials(client)
    client.post("/auth/verify", json=body)

    response = client.post("/auth/verify", json=body)

    assert (response.status_code, response.json["error"]["code"]) == (401, "invalid_code")


def test_refresh_token_works_until_logout(client):
    headers = build_bearer_header(client.refresh_token)
    paths = ["/auth/refresh", "/auth/logout", "/auth/refresh"]

    assert [client.post(path, headers=headers).status_code for path in paths] == [200, 204, 401]


def test_malformed_token_returns_401(client):
    response = client.get("/account", headers=build_bearer_header("malformed"))

    assert (response.status_code, response.json["error"]["code"]) == (401, "unauthorized")


def test_profile_update_keeps_omitted_fields(client):
    client.patch("/account", json={"displayName": "Sam Lee"})

    user = client.patch("/account", json={"role": "tech"}).json

    assert (user["displayName"], user["role"]) == ("Sam Lee", "tech")


def test_deletion_ends_the_session_and_removes_records(client, sign_in):
    client.create_card()

    client.delete("/account")

    assert client.get("/account").status_code == 401
    assert sign_in(client.email).pull_page()["records"] == []


@pytest.mark.parametrize(
    ("purchase", "expected_status"),
    [
        ({"plan": "premium"}, 200),
        ({"plan": "enterprise", "expiresAt": build_timestamp(days=1)}, 200),
        ({"plan": "premium", "expiresAt": build_timestamp(days=-1)}, 402),
        ({"plan": "free"}, 402),
    ],
)
def test_purchase_decides_access_to_paid_routes(client, purchase, expected_status):
    client.post("/dev/purchases", json=purchase)

    assert client.get("/teams").status_code == expected_status


def test_labels_are_found_by_brand(client):
    assert client.get("/labels?q=exparel").json["labels"][0]["brandName"] == "Exparel"
