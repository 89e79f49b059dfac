from flask import Blueprint

from scrubset.api import api_operation
from scrubset.labels.schemas import LabelListResponse, LabelQuery
from scrubset.labels.search import search_labels

blueprint = Blueprint("labels", __name__)


@blueprint.get("/labels")
@api_operation({200: LabelListResponse})
def list_labels(query: LabelQuery) -> LabelListResponse:
    """Search the bundled list of medications, on any plan."""
    return LabelListResponse(labels=search_labels(query.q))
