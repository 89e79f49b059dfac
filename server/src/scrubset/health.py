from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from scrubset.api import api_operation
from scrubset.database import db
from scrubset.schemas import ApiModel

blueprint = Blueprint("health", __name__)


class HealthResponse(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@api_operation({200: HealthResponse}, token_type=None)
def check_health() -> HealthResponse:
    """Check that the database answers."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
