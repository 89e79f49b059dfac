"""Runs two gunicorn servers and a Celery worker with beat on their own Redis instance."""

import json
import signal
import socket
from contextlib import contextmanager
from types import SimpleNamespace

import pytest
import redis
import requests
import socketio
from celery import Celery
from sqlalchemy import update

from scrubset.cards.models import Card
from scrubset.clock import get_current_time
from scrubset.database import db
from scrubset.maintenance import RESTORE_PERIOD, purge_expired_records
from tests.support.changes import build_new_card
from tests.support.clients import build_bearer_header
from tests.support.network import LOOPBACK_HOST, is_port_open, wait_until
from tests.support.processes import (
    create_celery_process,
    create_gunicorn_process,
    create_redis_process,
)

TIMEOUT_SECONDS = 60
EMAIL = "nurse@example.com"
REDIS_OUTAGE_REQUESTS = [
    ("/sync/push", {"changes": [build_new_card()]}, 200),
    ("/auth/code", {"email": EMAIL}, 503),
]


@pytest.fixture(scope="module")
def cluster(migrated_app, settings, tmp_path_factory):
    directory = tmp_path_factory.mktemp("cluster")
    with create_redis_process(directory) as broker:
        production_settings = settings.model_copy(
            update={"redis_url": broker.build_url("redis"), "celery_task_always_eager": False}
        )
        with (
            create_celery_process(production_settings, directory) as worker,
            create_gunicorn_process(production_settings, directory) as http_server,
            create_gunicorn_process(production_settings, directory) as socket_server,
        ):
            yield SimpleNamespace(
                broker=broker, worker=worker, http_server=http_server, socket_server=socket_server
            )


def post_json(server, path, body, token=""):
    headers = build_bearer_header(token) if token else {}
    url = server.build_url() + path
    return requests.post(url, json=body, headers=headers, timeout=TIMEOUT_SECONDS)


@contextmanager
def connect_socket(server, token):
    with socketio.SimpleClient(reconnection=False, request_timeout=TIMEOUT_SECONDS) as client:
        options = {"transports": ["websocket"], "wait_timeout": TIMEOUT_SECONDS}
        client.connect(server.build_url(), auth={"token": token}, **options)
        yield client


def test_push_to_one_process_notifies_a_socket_on_the_other(cluster, client):
    broker = redis.Redis.from_url(cluster.broker.build_url("redis"))
    body = {"changes": [build_new_card()]}

    with connect_socket(cluster.socket_server, client.access_token) as device:
        wait_until(lambda: broker.pubsub_channels("flask-socketio"))
        # Reconciliation could account for one event in this time, but not for two.
        for _ in range(2):
            post_json(cluster.http_server, "/sync/push", body, client.access_token)

        assert [device.receive(timeout=5), device.receive(timeout=5)] == [["changed"], ["changed"]]


def test_worker_sends_the_code_after_a_temporary_smtp_failure(app, cluster, mailbox):
    mailbox.remaining_failure_count = 1

    response = post_json(cluster.http_server, "/auth/code", {"email": EMAIL})

    assert response.status_code == 204
    assert [message["To"] for message in wait_until(lambda: mailbox.messages)] == [EMAIL]


def test_worker_purges_an_expired_card(app, cluster, client):
    card = client.create_card()
    with app.app_context():
        db.session.execute(update(Card).values(deleted_at=get_current_time() - RESTORE_PERIOD))
        db.session.commit()

    with Celery(broker=cluster.broker.build_url("redis"), set_as_current=False) as producer:
        producer.send_task(purge_expired_records.name)

    removals = wait_until(lambda: client.pull_page()["removals"])
    assert removals == [{"type": "card", "id": card["id"]}]


def test_logs_are_json_and_hold_no_text_code_or_token(app, cluster, mailbox):
    server, text = cluster.http_server, "private-card-text"
    mailbox.remaining_failure_count = 1

    post_json(server, "/auth/code", {"email": EMAIL})
    code = wait_until(lambda: mailbox.messages and mailbox.get_latest_code())
    session = post_json(server, "/auth/verify", {"email": EMAIL, "code": code}).json()
    changes = [build_new_card(notes=text), build_new_card(hand=text)]
    with connect_socket(server, session["accessToken"]):
        post_json(server, f"/sync/push?q={text}", {"changes": changes}, session["accessToken"])
    post_json(server, f"/{text}", {})

    log_text = server.log_path.read_text() + cluster.worker.log_path.read_text()
    entries = [json.loads(line) for line in log_text.splitlines()]
    assert {"scrubset.request", "celery.app.trace"} <= {entry["name"] for entry in entries}
    private_values = [text, code, EMAIL, session["accessToken"], session["refreshToken"]]
    assert [value for value in private_values if value in log_text] == []


@pytest.mark.parametrize(("path", "body", "expected_status"), REDIS_OUTAGE_REQUESTS)
def test_redis_outage_fails_sign_in_but_not_sync(
    request, cluster, client, path, body, expected_status
):
    cluster.broker.stop_process()
    request.addfinalizer(cluster.broker.start_process)

    response = post_json(cluster.http_server, path, body, client.access_token)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("path", "body", "expected_status"), REDIS_OUTAGE_REQUESTS)
def test_unresponsive_redis_fails_sign_in_but_not_sync(
    request, cluster, client, path, body, expected_status
):
    cluster.broker.process.send_signal(signal.SIGSTOP)
    request.addfinalizer(lambda: cluster.broker.process.send_signal(signal.SIGCONT))

    response = post_json(cluster.http_server, path, body, client.access_token)

    assert response.status_code == expected_status


def test_sigterm_waits_only_for_running_requests(request, cluster, client):
    server = cluster.socket_server
    request.addfinalizer(server.start_process)
    request.addfinalizer(server.stop_process)
    headers = (
        f"PATCH /account HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {client.access_token}"
        "\r\nContent-Type: application/json\r\nContent-Length: 2\r\n\r\n"
    )

    with socket.create_connection((LOOPBACK_HOST, server.port), TIMEOUT_SECONDS) as upload:
        upload.sendall(headers.encode())
        with connect_socket(server, client.access_token), requests.Session() as idle_connection:
            idle_connection.get(server.build_url() + "/health", timeout=TIMEOUT_SECONDS)
            server.process.send_signal(signal.SIGTERM)
            wait_until(lambda: not is_port_open(server.port))
            upload.sendall(b"{}")
            response = upload.recv(1024)
            exit_code = server.process.wait(TIMEOUT_SECONDS)

    assert response.startswith(b"HTTP/1.1 200")
    assert exit_code == 0
    # A worker that reaches the graceful timeout is killed before it logs this.
    assert "Worker exiting" in server.log_path.read_text()
