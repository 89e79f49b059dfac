import orjson
from flask import Blueprint, Response, request

from scrubset import limits
from scrubset.api import api_operation, validate_input
from scrubset.auth.sessions import get_authenticated_user_id, get_session_id
from scrubset.database import enable_autocommit
from scrubset.sync.commands import reset_epoch
from scrubset.sync.notifications import exclude_socket
from scrubset.sync.pull import read_feed_page
from scrubset.sync.push import apply_push
from scrubset.sync.schemas import (
    PullQuery,
    PullResponse,
    PushRequest,
    PushResponse,
    PushValidationResponse,
)

SOCKET_ID_HEADER = "X-Socket-Id"

blueprint = Blueprint("sync", __name__, url_prefix="/sync")
blueprint.cli.help = "Manage the change feeds."
blueprint.cli.add_command(reset_epoch)


@blueprint.before_request
def _exclude_requesting_socket() -> None:
    """A sync reads the feed to its end, so notifying its own device would cause an empty pull."""
    exclude_socket(request.headers.get(SOCKET_ID_HEADER))


# PostgreSQL builds each page, so `skip_validation` keeps spectree from parsing it again.
@blueprint.post("/push")
@api_operation(
    {**dict.fromkeys([200, 402, 403, 409], PushResponse), 422: PushValidationResponse},
    errors=[410],
    max_body_bytes=limits.MAX_PUSH_BODY_BYTES,
    json=PushRequest,
    skip_validation=True,
)
def push_changes() -> Response:
    """Apply each change independently. The status is that of the first result that is not 200."""
    push = validate_input(PushRequest, request.get_json())
    response, echo_versions = apply_push(get_authenticated_user_id(), push)
    body = response.model_dump(mode="json")
    if push.include_page:
        enable_autocommit()
        body["page"] = read_feed_page(get_session_id(), push.cursor, echo_versions)
    return Response(orjson.dumps(body), response.http_status, content_type="application/json")


# The statement that reads the page also checks the session.
@blueprint.get("/pull")
@api_operation(
    {200: PullResponse},
    errors=[410],
    skip_session_check=True,
    query=PullQuery,
    skip_validation=True,
)
def pull_changes() -> Response:
    """Return the next page of the user's change feed."""
    query = validate_input(PullQuery, request.args.to_dict())
    page = read_feed_page(get_session_id(), query.since, echo_versions={})
    return Response(orjson.dumps(page), content_type="application/json")
