"""Sends generated valid and invalid requests to every operation in openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from scrubset.openapi import OPENAPI_PATH
from tests.support.clients import build_bearer_header

REFRESH_TOKEN_PATHS = {"/auth/refresh", "/auth/logout"}
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

config = schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config)


@pytest.fixture
def premium_client(create_client):
    return create_client(plan="premium")


@schema.parametrize()
@settings(max_examples=30, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_operation_conforms_to_its_schema(case, app, premium_client):
    is_refresh = case.path in REFRESH_TOKEN_PATHS
    token = premium_client.refresh_token if is_refresh else premium_client.access_token
    # Schemathesis does not decompress the responses of a WSGI app.
    headers = build_bearer_header(token) | {"Accept-Encoding": "identity"}

    case.call_and_validate(app=app, headers=headers, checks=CHECKS)
