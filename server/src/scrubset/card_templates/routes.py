from uuid import UUID

from flask import Blueprint

from scrubset.api import NO_CONTENT, NoContent, api_operation
from scrubset.auth.sessions import get_authenticated_user, get_authenticated_user_id
from scrubset.card_templates import commands, downloads, publishing, reports
from scrubset.card_templates.queries import read_template
from scrubset.card_templates.schemas import (
    DownloadTemplateRequest,
    PublishTemplateRequest,
    ReportTemplateRequest,
    TemplateListResponse,
    TemplateQuery,
    TemplateResponse,
)
from scrubset.card_templates.search import search_templates
from scrubset.sync.schemas import CardRecord

blueprint = Blueprint("templates", __name__, url_prefix="/templates")
blueprint.cli.help = "Moderate the public library."
blueprint.cli.add_command(commands.list_reports)
blueprint.cli.add_command(commands.remove_template)


@blueprint.get("")
@api_operation({200: TemplateListResponse})
def list_templates(query: TemplateQuery) -> TemplateListResponse:
    """Search the published templates, on any plan. The most downloaded come first."""
    return search_templates(get_authenticated_user_id(), query)


@blueprint.post("")
@api_operation({200: TemplateResponse}, errors=[402, 403, 404, 409])
def publish_template(json: PublishTemplateRequest) -> TemplateResponse:
    """Publish `payload`. Nothing is copied from the source card."""
    return publishing.publish_template(get_authenticated_user(), json)


@blueprint.get("/<uuid:template_id>")
@api_operation({200: TemplateResponse}, errors=[404])
def get_template(template_id: UUID) -> TemplateResponse:
    """Return a template with its payload, on any plan."""
    return read_template(get_authenticated_user_id(), template_id)


@blueprint.delete("/<uuid:template_id>")
@api_operation({204: None}, errors=[403, 404])
def withdraw_template(template_id: UUID) -> NoContent:
    """Withdraw the user's own template. Downloaded copies remain."""
    publishing.withdraw_template(get_authenticated_user(), template_id)
    return NO_CONTENT


@blueprint.post("/<uuid:template_id>/download")
@api_operation({200: CardRecord}, errors=[402, 404, 409])
def download_template(template_id: UUID, json: DownloadTemplateRequest) -> CardRecord:
    """Copy the template to a new private card, which the next pull also delivers."""
    return downloads.download_template(get_authenticated_user(), template_id, json.card_id)


@blueprint.post("/<uuid:template_id>/reports")
@api_operation({204: None}, errors=[404])
def report_template(template_id: UUID, json: ReportTemplateRequest) -> NoContent:
    """Report the template to the operator, on any plan."""
    reports.report_template(get_authenticated_user(), template_id, json.reason)
    return NO_CONTENT
