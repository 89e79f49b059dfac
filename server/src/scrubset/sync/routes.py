from flask import Blueprint, Response, request
from pydantic import ValidationError

from scrubset import limits
from scrubset.api import api_operation
from scrubset.auth.sessions import get_authenticated_user_id, get_session_id
from scrubset.errors import convert_validation_error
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
    """A sync ends with a pull, so notifying its own device would only cause an empty one."""
    exclude_socket(request.headers.get(SOCKET_ID_HEADER))


@blueprint.post("/push")
@api_operation(
    {**dict.fromkeys([200, 402, 403, 409], PushResponse), 422: PushValidationResponse},
    errors=[410],
    max_body_bytes=limits.MAX_PUSH_BODY_BYTES,
)
def push_changes(json: PushRequest) -> tuple[PushResponse, int]:
    """Apply each change independently. The status is that of the first result that is not 200."""
    response = apply_push(get_authenticated_user_id(), json)
    return response, response.http_status


# PostgreSQL builds the response, so `skip_validation` keeps spectree from parsing it again.
@blueprint.get("/pull")
@api_operation({200: PullResponse}, errors=[410], query=PullQuery, skip_validation=True)
def pull_changes() -> Response:
    """Return the next page of the user's change feed."""
    try:
        query = PullQuery.model_validate(request.args.to_dict())
    except ValidationError as error:
        raise convert_validation_error(error) from error
    page_json = read_feed_page(get_authenticated_user_id(), get_session_id(), query.since)
    return Response(page_json, content_type="application/json")
