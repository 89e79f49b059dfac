import psycopg
import pytest

from scrubset.accounts.models import User
from scrubset.connection_checks import MAX_UNCHECKED_IDLE_TIME
from scrubset.database import db


@pytest.fixture
def terminate_connections(settings):
    """Returns a function that closes the app's connections, as a restart of PostgreSQL does."""

    def terminate_other_backends():
        with psycopg.connect(settings.database_url) as connection:
            connection.execute(
                "SELECT pg_terminate_backend(pid, timeout => 60000) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
                " AND backend_type = 'client backend'"
            )

    return terminate_other_backends


def test_idle_connection_that_was_closed_is_replaced(client, terminate_connections, advance_clock):
    terminate_connections()
    advance_clock(seconds=2 * MAX_UNCHECKED_IDLE_TIME.total_seconds())

    assert client.get("/account").status_code == 200


def test_retry_succeeds_after_all_pooled_connections_were_closed(
    app, client, terminate_connections
):
    with app.app_context():
        connections = [db.engine.connect() for _ in range(3)]
    for connection in connections:
        connection.close()
    terminate_connections()

    first_attempt, retry = client.get("/account"), client.get("/account")

    assert first_attempt.status_code in (200, 503)
    assert retry.status_code == 200


def test_connection_is_transactional_again_after_a_get_request(app, client):
    client.get("/account")

    with app.app_context():
        db.session.get(User, client.user_id).display_name = "Uncommitted"
        db.session.flush()

    assert client.get("/account").json["displayName"] == ""
