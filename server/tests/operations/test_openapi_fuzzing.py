"""Sends generated valid and invalid requests to every operation in openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from scrubset.openapi import OPENAPI_PATH
from tests.support.clients import build_bearer_header
from tests.support.templates import publish_template

SEED = 1
REFRESH_TOKEN_PATHS = {"/auth/refresh", "/auth/logout"}
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
QUICK_SETTINGS = settings(
    max_examples=30, deadline=None, database=None, suppress_health_check=list(HealthCheck)
)

config = schemathesis.Config.from_dict({"seed": SEED, "phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config)


@pytest.fixture
def premium_client(create_client):
    return create_client(plan="premium")


@pytest.fixture
def stored_ids(premium_client, create_client, insert_team):
    member = create_client()
    return {
        "team_id": insert_team(premium_client, viewers=[member]),
        "user_id": str(member.user_id),
        "template_id": publish_template(premium_client)["id"],
    }


@schema.parametrize()
@QUICK_SETTINGS
def test_operation_conforms_to_its_schema(case, app, premium_client, stored_ids):
    is_refresh = case.path in REFRESH_TOKEN_PATHS
    token = premium_client.refresh_token if is_refresh else premium_client.access_token
    # Schemathesis does not decompress the responses of a WSGI app.
    headers = build_bearer_header(token) | {"Accept-Encoding": "identity"}

    case.call_and_validate(app=app, headers=headers, checks=CHECKS)

    # A generated id matches no row, so that request never gets past 404.
    if case.path_parameters:
        case.path_parameters = {name: stored_ids[name] for name in case.path_parameters}
        case.call_and_validate(app=app, headers=headers, checks=CHECKS)


@seed(SEED)
@given(case=schema["/sync/push"]["POST"].as_strategy().filter(lambda case: case.body["changes"]))
@QUICK_SETTINGS
def test_generated_records_conform_when_pulled(case, app, premium_client):
    headers = build_bearer_header(premium_client.access_token) | {"Accept-Encoding": "identity"}
    # A generated cursor answers 410, and a generated base version 409.
    case.body = {"changes": [change | {"baseVersion": 0} for change in case.body["changes"]]}

    case.call_and_validate(app=app, headers=headers, checks=CHECKS)

    schema["/sync/pull"]["GET"].Case().call_and_validate(app=app, headers=headers, checks=CHECKS)
