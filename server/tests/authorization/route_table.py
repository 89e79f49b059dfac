"""Who may call each authenticated route."""

from tests.authorization.scenario import expect_statuses
from tests.support.changes import build_new_card, generate_id
from tests.support.clients import build_bearer_header
from tests.support.templates import build_publish_request

# Columns: stranger, removed, viewer, editor, owner.
STATUSES_BY_ROUTE = {
    "POST /auth/refresh": expect_statuses(200),
    "POST /auth/logout": expect_statuses(204),
    "GET /account": expect_statuses(200),
    "PATCH /account": expect_statuses(200),
    "DELETE /account": expect_statuses(204),
    "GET /sync/pull": expect_statuses(200),
    "POST /sync/push": expect_statuses(200),
    "GET /labels": expect_statuses(200),
    "GET /teams": expect_statuses(200, unpaid=(402, 402, 200, 200, 200)),
    "POST /teams": expect_statuses(200, unpaid=402),
    "POST /teams/join": expect_statuses(200, unpaid=402),
    "PATCH /teams/{team}": expect_statuses((404, 404, 403, 403, 200), unpaid=402),
    "DELETE /teams/{team}": expect_statuses((404, 404, 403, 403, 204)),
    "POST /teams/{team}/invite-code": expect_statuses((404, 404, 403, 403, 200), unpaid=402),
    "PATCH /teams/{team}/members/{peer}": expect_statuses((404, 404, 403, 403, 200), unpaid=402),
    "PATCH /teams/{team}/members/{self}": expect_statuses((404, 404, 403, 403, 409), unpaid=402),
    "DELETE /teams/{team}/members/{peer}": expect_statuses((404, 404, 403, 403, 204), unpaid=402),
    "DELETE /teams/{team}/members/{self}": expect_statuses((404, 404, 204, 204, 409)),
    "GET /templates": expect_statuses(200),
    "POST /templates": expect_statuses(200, unpaid=402),
    "GET /templates/{peer_template}": expect_statuses(200),
    "DELETE /templates/{own_template}": expect_statuses(204),
    "DELETE /templates/{peer_template}": expect_statuses(403),
    "POST /templates/{peer_template}/download": expect_statuses(200, unpaid=402),
    "POST /templates/{peer_template}/reports": expect_statuses(204),
}


def build_request(route, scenario, actor):
    """Returns the arguments of `FlaskClient.open` for a valid request to `route`."""
    method, path = route.format(
        team=scenario.team.id,
        self=actor.client.user_id,
        peer=scenario.peer.client.user_id,
        own_template=actor.template["id"],
        peer_template=scenario.peer.template["id"],
    ).split()
    headers = build_bearer_header(actor.client.refresh_token) if path.startswith("/auth") else {}
    return {
        "method": method,
        "path": path,
        "headers": headers,
        "json": build_body(route, scenario, actor),
    }


def build_body(route, scenario, actor):
    return {
        "PATCH /account": {"displayName": "Sam Lee"},
        "POST /sync/push": {"changes": [build_new_card()]},
        "POST /teams": {"id": generate_id(), "name": "Ortho"},
        "POST /teams/join": {"inviteCode": scenario.invite_code},
        "PATCH /teams/{team}": {"name": "Ortho"},
        "PATCH /teams/{team}/members/{peer}": {"role": "viewer"},
        "PATCH /teams/{team}/members/{self}": {"role": "editor"},
        "POST /templates": build_publish_request(actor.private_card["id"]),
        "POST /templates/{peer_template}/download": {"cardId": generate_id()},
        "POST /templates/{peer_template}/reports": {"reason": "Unsafe dose"},
    }.get(route, {})
