from io import BytesIO

import pytest

from scrubset import limits
from tests.support.changes import build_new_card


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/auth/code"), ("PATCH", "/account"), ("POST", "/sync/push")]
)
@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        pytest.param(b"", 400, id="empty"),
        pytest.param(b'{"changes": [', 400, id="truncated"),
        pytest.param(b"[]", 400, id="array"),
        pytest.param(b"null", 400, id="null"),
        pytest.param(b'{"role": "\xff"}', 400, id="invalid UTF-8"),
        pytest.param("{}".encode("utf-16"), 400, id="UTF-16"),
        pytest.param(b'{"role":' + b"[" * 50_000, 400, id="deeply nested"),
        pytest.param(b'{"role":' + b"9" * 50_000 + b"}", 400, id="huge integer"),
        pytest.param(b'{"\\ud800": 1}', 422, id="surrogate key"),
        pytest.param(b'{"role": NaN, "changes": NaN}', 422, id="NaN"),
        pytest.param(b" " * (limits.MAX_PUSH_BODY_BYTES + 1), 413, id="oversized"),
    ],
)
def test_malformed_body_returns_a_json_error(client, method, path, body, expected_status):
    response = client.open(path, method=method, data=body, content_type="application/json")

    assert response.status_code == expected_status
    assert response.json["error"].keys() >= {"code", "message"}


def test_invalid_field_nested_to_the_limit_of_orjson_returns_400(client):
    body = b'{"role":' + b"[" * 1020 + b"]" * 1020 + b"}"

    response = client.patch("/account", data=body, content_type="application/json")

    assert response.status_code == 400


def test_oversized_body_is_refused_without_being_read(client):
    stream = BytesIO(b" " * (limits.MAX_BODY_BYTES + 1))

    response = client.patch("/account", input_stream=stream, content_type="application/json")

    assert (response.status_code, stream.tell()) == (413, 0)


def test_oversized_chunked_body_returns_413(client):
    response = client.patch(
        "/account",
        data=b"{}".ljust(2 * limits.MAX_BODY_BYTES),
        headers={"Content-Type": "application/json", "Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.status_code == 413


def test_push_accepts_a_body_of_exactly_the_limit(client):
    body = b'{"changes": []}'.ljust(limits.MAX_PUSH_BODY_BYTES)

    assert client.post("/sync/push", data=body, content_type="application/json").status_code == 200


def test_form_body_returns_415(client):
    response = client.patch("/account", data={"role": "nurse"})

    assert (response.status_code, response.json["error"]["code"]) == (415, "unsupported_media_type")


def test_unknown_route_returns_a_json_404(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert (response.status_code, response.json["error"]["code"]) == (404, "not_found")


def test_unsupported_method_returns_a_json_405_that_lists_the_allowed_ones(anonymous_client):
    response = anonymous_client.put("/sync/push")

    assert (response.status_code, response.json["error"]["code"]) == (405, "method_not_allowed")
    assert "POST" in response.allow


def test_body_with_too_many_arrays_returns_400(client):
    response = client.push_changes(*[[]] * limits.MAX_JSON_CONTAINERS)

    assert response.status_code == 400


def test_brackets_inside_text_do_not_count_as_arrays(client):
    notes = '\\"' + "[" * 4000
    card_count = limits.MAX_JSON_CONTAINERS // notes.count("[") + 1

    response = client.push_changes(*(build_new_card(notes=notes) for _ in range(card_count)))

    assert response.status_code == 200
