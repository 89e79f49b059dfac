from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from scrubset.card_templates.models import Template, TemplateContent
from scrubset.card_templates.schemas import TemplateResponse, TemplateSummary
from scrubset.database import db
from scrubset.errors import ApiError

AnySelect = Select[*tuple[Any, ...]]


class TemplateNotFoundError(ApiError):
    def __init__(self, template_id: UUID) -> None:
        message = f"No published template has id {template_id}"
        super().__init__(HTTPStatus.NOT_FOUND, "template_not_found", message)


def select_summaries(user_id: UUID) -> AnySelect:
    """Selects the fields of `TemplateSummary` for each published template, as `user_id` sees it."""
    columns = [
        column
        for column in Template.__table__.columns
        if column.name in TemplateSummary.model_fields
    ]
    is_mine = (Template.author_id == user_id).label("is_mine")
    return select(*columns, is_mine).where(Template.status == "published")


def read_template(user_id: UUID, template_id: UUID) -> TemplateResponse:
    row = db.session.execute(
        select_summaries(user_id)
        .add_columns(TemplateContent.payload)
        .join_from(Template, TemplateContent)
        .where(Template.id == template_id)
    ).one_or_none()
    if row is None:
        raise TemplateNotFoundError(template_id)
    return TemplateResponse.model_validate(row._asdict())


def lock_published_template(template_id: UUID) -> Template:
    """In the lock order, a template comes after records and before feed counters."""
    template = db.session.get(Template, template_id, with_for_update=True)
    if template is None or template.status != "published":
        raise TemplateNotFoundError(template_id)
    return template
