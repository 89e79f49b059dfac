"""Forces the next requests to a route to fail."""

from typing import Literal

import gevent
from flask import Blueprint, Response, current_app, g, request
from pydantic import Field

from dev.server.loopback import require_loopback_request
from scrubset.api import NO_CONTENT, NoContent, api_operation
from scrubset.errors import ApiError, build_error_response
from scrubset.schemas import ApiModel

FaultKind = Literal["conflict", "payment_required", "timeout"]

STATUSES_BY_KIND = {"conflict": 409, "payment_required": 402}

blueprint = Blueprint("faults", __name__)


class Fault(ApiModel):
    kind: FaultKind
    path_prefix: str = Field(pattern="^/")
    count: int = Field(default=1, ge=1)
    delay_seconds: float = Field(default=90, ge=0)


@blueprint.post("/dev/faults")
@api_operation({204: None}, token_type=None)
def add_fault(json: Fault) -> NoContent:
    require_loopback_request()
    _get_pending_faults().append(json)
    return NO_CONTENT


@blueprint.delete("/dev/faults")
def clear_faults() -> NoContent:
    require_loopback_request()
    _get_pending_faults().clear()
    return NO_CONTENT


def is_fault_active(kind: FaultKind) -> bool:
    return "fault" in g and g.fault.kind == kind


@blueprint.before_app_request
def _activate_fault() -> None:
    fault = next(filter(_is_applicable, _get_pending_faults()), None)
    if fault is None:
        return
    fault.count -= 1
    g.fault = fault
    # A push reports these statuses in the results of its changes, so its view forces them.
    if fault.kind in STATUSES_BY_KIND and request.path != "/sync/push":
        raise ApiError(STATUSES_BY_KIND[fault.kind], fault.kind, "Forced by POST /dev/faults")


@blueprint.after_app_request
def _withhold_response(response: Response) -> Response:
    """The request has taken effect, as when a response is lost, so a retry must be idempotent."""
    if not is_fault_active("timeout"):
        return response
    gevent.sleep(g.fault.delay_seconds)
    return build_error_response(ApiError(504, "gateway_timeout", "Forced by POST /dev/faults"))


def _is_applicable(fault: Fault) -> bool:
    is_api_call = request.method != "OPTIONS" and not request.path.startswith("/dev/")
    return is_api_call and fault.count > 0 and request.path.startswith(fault.path_prefix)


def _get_pending_faults() -> list[Fault]:
    faults: list[Fault] = current_app.extensions.setdefault("faults", [])
    return faults
