from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, RowMapping, cast, select, tuple_
from sqlalchemy.dialects.postgresql import TSQUERY

from scrubset.card_templates.models import Template
from scrubset.card_templates.queries import AnySelect, select_summaries
from scrubset.card_templates.schemas import TemplateListResponse, TemplateQuery, TemplateSummary
from scrubset.card_templates.search_words import build_specialty_key, split_search_words
from scrubset.database import db

PAGE_SIZE = 30
MAX_RANKING_SCAN_ROWS = 2000


def search_templates(user_id: UUID, query: TemplateQuery) -> TemplateListResponse:
    """Returns a page of published templates: the most downloaded first, then the newest."""
    candidates = (
        select_summaries(user_id)
        .add_columns(Template.sequence_number, Template.search_words)
        .where(*_build_filters(user_id, query))
    )
    row_count = PAGE_SIZE + 1
    if words := split_search_words(query.q):
        rows = _find_top_matches(candidates, words, row_count)
    else:
        rows = _fetch_rows(_select_top(candidates.subquery(), row_count))

    page = rows[:PAGE_SIZE]
    has_more = len(rows) > PAGE_SIZE
    return TemplateListResponse(
        templates=[TemplateSummary.model_validate(dict(row)) for row in page],
        cursor=f"{page[-1]['downloads']}.{page[-1]['sequence_number']}" if has_more else None,
        has_more=has_more,
    )


def _find_top_matches(
    candidates: AnySelect, words: list[str], row_count: int
) -> Sequence[RowMapping]:
    """Finds frequent words at the top of the ranking, and rare ones through the word index.

    PostgreSQL cannot estimate how many rows match a prefix. Given a single query, it scans the
    whole ranking for a rare word.
    """
    # A word holds only letters and digits, so it cannot contain a tsquery operator.
    prefixes = cast(" & ".join(f"{word}:*" for word in dict.fromkeys(words)), TSQUERY)
    top = _select_top(candidates.subquery(), MAX_RANKING_SCAN_ROWS).subquery()
    rows = _fetch_rows(
        _select_top(top, row_count).where(top.c.search_words.bool_op("@@")(prefixes))
    )
    if len(rows) == row_count:
        return rows

    matches = candidates.where(Template.search_words.bool_op("@@")(prefixes))
    return _fetch_rows(_select_top(matches.cte().prefix_with("MATERIALIZED"), row_count))


def _select_top(source: FromClause, row_count: int) -> AnySelect:
    order = (source.c.downloads.desc(), source.c.sequence_number.desc())
    return select(source).order_by(*order).limit(row_count)


def _fetch_rows(statement: AnySelect) -> Sequence[RowMapping]:
    return db.session.connection().execute(statement).mappings().all()


def _build_filters(user_id: UUID, query: TemplateQuery) -> list[ColumnElement[bool]]:
    filters = []
    if query.specialty:
        filters.append(Template.specialty_key == build_specialty_key(query.specialty))
    if query.mine:
        filters.append(Template.author_id == user_id)
    if query.cursor:
        position = tuple(int(part) for part in query.cursor.split("."))
        filters.append(tuple_(Template.downloads, Template.sequence_number) < position)
    return filters
