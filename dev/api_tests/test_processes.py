"""Runs the development server and the fake API as `npm run dev` does, on loopback."""

import os
import re
import signal
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
import pytest
import requests
import socketio

from tests.support.changes import build_new_card
from tests.support.clients import build_bearer_header
from tests.support.databases import build_database_url, execute_admin_statement
from tests.support.network import LOOPBACK_HOST, find_free_port

REPOSITORY_ROOT = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60


@contextmanager
def run_module(module_name, *options, **environment_variables):
    with subprocess.Popen(
        [sys.executable, "-m", module_name, "--port", "0", *options],
        cwd=REPOSITORY_ROOT,
        env=os.environ | environment_variables,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()
            process.wait(TIMEOUT_SECONDS)


def read_output_value(process, pattern):
    """Returns the first group of `pattern`, which must match the next line of output."""
    line = process.stdout.readline()
    match = re.match(pattern, line)
    assert match, line
    return match[1]


def sign_in_with_printed_code(process, api_url):
    body = {"email": "nurse@example.com"}
    requests.post(f"{api_url}/auth/code", json=body)
    code = read_output_value(process, r"Sign-in code for nurse@example.com: (\d+)")
    return requests.post(f"{api_url}/auth/verify", json=body | {"code": code}).json()["accessToken"]


@pytest.fixture
def missing_database_url():
    name = f"scrubset_test_{uuid4().hex}"
    yield build_database_url(name)
    execute_admin_statement("DROP DATABASE IF EXISTS {} WITH (FORCE)", name)


def test_server_creates_its_database_and_serves_websockets(missing_database_url):
    with run_module("dev.server", DATABASE_URL=missing_database_url) as process:
        read_output_value(process, r"Using database (\S+)")
        api_url = read_output_value(process, r"API listening on (\S+)")
        token = sign_in_with_printed_code(process, api_url)
        with socketio.SimpleClient() as socket:
            socket.connect(api_url, auth={"token": token}, transports=["websocket"])

            body = {"changes": [build_new_card()]}
            requests.post(f"{api_url}/sync/push", json=body, headers=build_bearer_header(token))

            assert socket.receive(TIMEOUT_SECONDS) == ["changed"]


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
def test_signal_stops_the_server_and_drops_a_throwaway_database(signal_number):
    with run_module("dev.server", "--throwaway-database") as process:
        database_name = read_output_value(process, r"Using database (\S+)")
        api_url = read_output_value(process, r"API listening on (\S+)")
        token = sign_in_with_printed_code(process, api_url)
        with socketio.SimpleClient(reconnection=False) as socket:
            socket.connect(api_url, auth={"token": token}, transports=["websocket"])

            process.send_signal(signal_number)

            assert (process.wait(TIMEOUT_SECONDS), process.stdout.read()) == (0, "")
    with pytest.raises(psycopg.OperationalError, match="does not exist"):
        psycopg.connect(build_database_url(database_name))


def test_unreachable_database_is_reported_in_one_line():
    database_url = f"postgresql://user:secret@{LOOPBACK_HOST}:{find_free_port()}/scrubset"

    with run_module("dev.server", DATABASE_URL=database_url) as process:
        [line] = process.stdout.readlines()

    assert "DATABASE_URL" in line
    assert "secret" not in line


def test_fake_api_needs_no_database():
    with run_module("dev.fake_api", DATABASE_URL="invalid") as process:
        api_url = read_output_value(process, r"API listening on (\S+)")

        assert sign_in_with_printed_code(process, api_url)
