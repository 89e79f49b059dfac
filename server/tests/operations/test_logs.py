import json
import logging

import pytest
from sqlalchemy import Integer, cast, func, select

from scrubset.database import db
from scrubset.logs import RedactingFormatter

PRIVATE_TEXT = "private-card-text"


@pytest.fixture
def read_log_entries(caplog):
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(RedactingFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


@pytest.fixture
def failing_client(create_configured_app):
    """A client whose `/fail` route raises a database error that quotes PRIVATE_TEXT."""
    app = create_configured_app()
    statement = select(cast(func.lower(PRIVATE_TEXT), Integer))
    app.add_url_rule("/fail", "fail", lambda: db.session.scalar(statement))
    return app.test_client()


def test_request_is_logged_with_the_id_that_the_response_carries(client, read_log_entries):
    response = client.get("/sync/pull")

    [entry] = read_log_entries()
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/sync/pull", 200)
    assert entry["request_id"] == response.headers["X-Request-Id"]


@pytest.mark.parametrize(("request_id", "is_kept"), [("proxy-id-1234", True), ('"} {"', False)])
def test_forwarded_request_id_is_kept_only_if_well_formed(client, request_id, is_kept):
    response = client.get("/health", headers={"X-Request-Id": request_id})

    assert (response.headers["X-Request-Id"] == request_id) is is_kept


def test_exception_is_logged_with_its_type_but_not_its_message(failing_client, read_log_entries):
    failing_client.get("/fail")

    log_text = str(read_log_entries())
    assert "psycopg.errors.InvalidTextRepresentation" in log_text
    assert PRIVATE_TEXT not in log_text


def test_unhandled_exception_returns_a_json_500_without_details(failing_client):
    response = failing_client.get("/fail")

    assert (response.status_code, response.json["error"]["code"]) == (500, "internal_server_error")
    assert PRIVATE_TEXT not in response.text


def test_query_string_is_removed_from_a_server_error(read_log_entries):
    logging.getLogger("gunicorn.error").error("Error handling GET /labels?q=%s", PRIVATE_TEXT)

    assert [entry["message"] for entry in read_log_entries()] == ["Error handling GET /labels"]
