import jwt
import pytest

from tests.support.clients import build_bearer_header


def sign_token_again(token, key, algorithm):
    return jwt.encode(jwt.decode(token, options={"verify_signature": False}), key, algorithm)


@pytest.mark.parametrize(
    "build_header",
    [
        pytest.param(lambda _: "", id="missing"),
        pytest.param(lambda _: "Bearer", id="empty"),
        pytest.param(lambda _: "Bearer a.b.c", id="malformed"),
        pytest.param(lambda _: "Bearer é", id="non-ascii"),
        pytest.param(lambda client: f"Basic {client.access_token}", id="other scheme"),
        pytest.param(lambda client: f"Bearer {client.refresh_token}", id="refresh token"),
        pytest.param(
            lambda client: f"Bearer {sign_token_again(client.access_token, 'k' * 32, 'HS256')}",
            id="other key",
        ),
        pytest.param(
            lambda client: f"Bearer {sign_token_again(client.access_token, None, 'none')}",
            id="unsigned",
        ),
    ],
)
def test_bad_token_returns_401(client, anonymous_client, build_header):
    response = anonymous_client.get("/account", headers={"Authorization": build_header(client)})

    assert (response.status_code, response.json["error"]["code"]) == (401, "unauthorized")


def test_access_token_expires(client, advance_clock):
    advance_clock(minutes=16)

    assert client.get("/account").status_code == 401


def test_refresh_returns_a_working_access_token(client, advance_clock):
    advance_clock(days=179)

    access_token = client.refresh_session().json["accessToken"]

    assert client.get("/account", headers=build_bearer_header(access_token)).status_code == 200


def test_refresh_rejects_an_access_token(client):
    assert client.post("/auth/refresh").status_code == 401


def test_refresh_token_still_works_after_a_lost_response(client):
    client.refresh_session()

    assert client.refresh_session().status_code == 200


def test_session_expires_after_180_idle_days(client, advance_clock):
    advance_clock(days=180)

    assert client.refresh_session().status_code == 401


def test_refresh_extends_the_session(client, advance_clock):
    advance_clock(days=100)
    client.refresh_session()
    advance_clock(days=100)

    assert client.refresh_session().status_code == 200


def test_logout_revokes_both_tokens(client):
    response = client.log_out()

    assert response.status_code == 204
    assert (client.get("/account").status_code, client.refresh_session().status_code) == (401, 401)


def test_logout_leaves_other_devices_signed_in(client):
    second_device = client.create_second_device()

    client.log_out()

    assert second_device.get("/account").status_code == 200
