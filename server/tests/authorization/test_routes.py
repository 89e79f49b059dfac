import pytest
from sqlalchemy import select

from scrubset.card_templates.models import Template
from scrubset.cards.models import Card
from scrubset.teams.models import Team, TeamMember
from tests.authorization.route_table import STATUSES_BY_ROUTE, build_request
from tests.authorization.scenario import expect_statuses
from tests.support.templates import build_publish_request

PUBLIC_ROUTES = [("/health", "GET"), ("/auth/code", "POST"), ("/auth/verify", "POST")]

# Columns: stranger, removed, viewer, editor, owner.
STATUSES_BY_PUBLISHED_PEER_CARD = {
    "private_card": expect_statuses(404, unpaid=402),
    "shared_card": expect_statuses((404, 404, 403, 403, 200), unpaid=402),
}


def read_shared_rows(connection):
    queries = [select(Team), select(TeamMember), select(Template), select(Card.id, Card.team_id)]
    return [set(connection.execute(query)) for query in queries]


@pytest.mark.parametrize("route", STATUSES_BY_ROUTE)
def test_route_authorizes_by_role_and_plan(connection, scenario, actor, role, plan, route):
    initial_rows = read_shared_rows(connection)

    response = actor.client.open(**build_request(route, scenario, actor))

    assert response.status_code == STATUSES_BY_ROUTE[route].get_status(role, plan)
    if response.status_code >= 400:
        assert read_shared_rows(connection) == initial_rows


@pytest.mark.parametrize("card_name", STATUSES_BY_PUBLISHED_PEER_CARD)
def test_publishing_authorizes_the_source_card(scenario, actor, role, plan, card_name):
    request = build_publish_request(getattr(scenario.peer, card_name)["id"])

    response = actor.client.post("/templates", json=request)

    assert response.status_code == STATUSES_BY_PUBLISHED_PEER_CARD[card_name].get_status(role, plan)


def test_table_covers_every_route(migrated_app, scenario):
    requests = [build_request(route, scenario, scenario.peer) for route in STATUSES_BY_ROUTE]
    routes = PUBLIC_ROUTES + [(request["path"], request["method"]) for request in requests]

    endpoints = {migrated_app.url_map.bind("localhost").match(*route)[0] for route in routes}

    assert endpoints == set(migrated_app.view_functions)
