import pytest

PREVIEW_ORIGIN = "http://localhost:8081"
# From the range that RFC 5737 reserves for documentation. The test client opens no socket.
REMOTE_PEER = {"environ_overrides": {"REMOTE_ADDR": "192.0.2.7"}}


@pytest.mark.parametrize(
    "request_options",
    [
        REMOTE_PEER,
        REMOTE_PEER | {"headers": {"X-Forwarded-For": "127.0.0.1"}},
        {"headers": {"Host": "example.com"}},
        {"headers": {"Origin": "https://example.com"}},
    ],
)
def test_codes_and_sessions_require_a_loopback_peer_host_and_origin(client, request_options):
    parameters = {"email": client.email}

    code_response = client.get("/dev/sign-in-code", query_string=parameters, **request_options)
    session_response = client.post("/dev/sessions", json=parameters, **request_options)

    assert (code_response.status_code, session_response.status_code) == (403, 403)


def test_phone_on_the_network_completes_a_purchase(client):
    response = client.post("/dev/purchases", json={"plan": "premium"}, **REMOTE_PEER)

    assert response.json["plan"] == "premium"


def test_purchase_requires_a_token(app):
    assert app.test_client().post("/dev/purchases", json={"plan": "premium"}).status_code == 401


@pytest.mark.parametrize(
    ("path", "expected_origin"),
    [("/account", PREVIEW_ORIGIN), ("/dev/purchases", PREVIEW_ORIGIN), ("/dev/sign-in-code", None)],
)
def test_browser_preview_may_call_the_routes_of_the_app(client, path, expected_origin):
    response = client.options(path, headers={"Origin": PREVIEW_ORIGIN})

    assert response.access_control_allow_origin == expected_origin
