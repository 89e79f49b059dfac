from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from scrubset.card_templates.models import Template, TemplateContent
from scrubset.card_templates.schemas import TemplatePayload, TemplateResponse, TemplateSummary
from scrubset.database import db
from scrubset.errors import ApiError


class TemplateNotFoundError(ApiError):
    def __init__(self, template_id: UUID) -> None:
        message = f"No published template has id {template_id}"
        super().__init__(HTTPStatus.NOT_FOUND, "template_not_found", message)


def read_template(user_id: UUID, template_id: UUID) -> TemplateResponse:
    """Returns a published template as `user_id` sees it."""
    row = db.session.execute(
        select(Template, TemplateContent.payload)
        .join(TemplateContent)
        .where(Template.id == template_id, Template.status == "published")
    ).one_or_none()
    if row is None:
        raise TemplateNotFoundError(template_id)
    summary = build_summary(row.Template, user_id)
    return TemplateResponse(**dict(summary), payload=TemplatePayload.model_validate(row.payload))


def lock_published_template(template_id: UUID) -> Template:
    """In the lock order, a template comes after records and before feed counters."""
    template = db.session.get(Template, template_id, with_for_update=True)
    if template is None or template.status != "published":
        raise TemplateNotFoundError(template_id)
    return template


def build_summary(template: Template, user_id: UUID) -> TemplateSummary:
    return TemplateSummary(
        id=template.id,
        title=template.title,
        specialty=template.specialty,
        item_count=template.item_count,
        step_count=template.step_count,
        downloads=template.downloads,
        published_at=template.published_at,
        is_mine=template.author_id == user_id,
    )
