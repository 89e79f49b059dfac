from uuid import UUID

from sqlalchemy import ColumnElement, cast, select, tuple_
from sqlalchemy.dialects.postgresql import TSQUERY

from scrubset.card_templates.models import Template
from scrubset.card_templates.queries import build_summary
from scrubset.card_templates.schemas import TemplateListResponse, TemplateQuery
from scrubset.card_templates.search_words import build_specialty_key, split_search_words
from scrubset.database import db

PAGE_SIZE = 30


def search_templates(user_id: UUID, query: TemplateQuery) -> TemplateListResponse:
    """Returns a page of published templates: the most downloaded first, then the newest."""
    templates = db.session.scalars(
        select(Template)
        .where(*_build_conditions(user_id, query))
        .order_by(Template.downloads.desc(), Template.sequence_number.desc())
        .limit(PAGE_SIZE + 1)
    ).all()
    page = templates[:PAGE_SIZE]
    has_more = len(templates) > PAGE_SIZE
    return TemplateListResponse(
        templates=[build_summary(template, user_id) for template in page],
        cursor=f"{page[-1].downloads}.{page[-1].sequence_number}" if has_more else None,
        has_more=has_more,
    )


def _build_conditions(user_id: UUID, query: TemplateQuery) -> list[ColumnElement[bool]]:
    conditions = [Template.status == "published"]
    if words := split_search_words(query.q):
        # A word holds only letters and digits, so it cannot contain a tsquery operator.
        prefixes = " & ".join(f"{word}:*" for word in dict.fromkeys(words))
        conditions.append(Template.search_words.bool_op("@@")(cast(prefixes, TSQUERY)))
    if query.specialty:
        conditions.append(Template.specialty_key == build_specialty_key(query.specialty))
    if query.mine:
        conditions.append(Template.author_id == user_id)
    if query.cursor:
        position = tuple(int(part) for part in query.cursor.split("."))
        conditions.append(tuple_(Template.downloads, Template.sequence_number) < position)
    return conditions
