"""Builds the statement that reads a page of a user's change feed.

It produces the whole response. It therefore sees a single snapshot, and the records'
JSON reaches the client without being parsed in Python. Field names come from the response schemas.
"""

from sqlalchemy import (
    CTE,
    BigInteger,
    ClauseElement,
    Subquery,
    Text,
    Uuid,
    bindparam,
    case,
    cast,
    exists,
    func,
    literal_column,
    or_,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from scrubset.accounts.models import User
from scrubset.accounts.schemas import UserResponse
from scrubset.auth.models import UserSession
from scrubset.cards.models import Card
from scrubset.cards.schemas import PulledCardData
from scrubset.cases.models import Case, Milestone
from scrubset.cases.schemas import CaseData, MilestoneData
from scrubset.limits import MEGABYTE
from scrubset.schemas import ApiModel
from scrubset.sync.cursors import CURSOR_SEPARATOR
from scrubset.sync.models import DeferredEntryBatch, SyncCounter, SyncedRecord, SyncEntry, SyncEpoch
from scrubset.sync.schemas import RecordEnvelope
from scrubset.sync.sql_json import (
    Expression,
    aggregate_json_array,
    build_json_object,
    build_text_constant,
    get_schema_columns,
)
from scrubset.teams.models import Team, TeamMember

PAGE_SIZE = 500
# The largest valid card is about 1.8 MB, so a page always has room for one.
MAX_PAGE_BYTES = 8 * MEGABYTE

USER_ID = bindparam("feed_user_id", type_=Uuid)
SESSION_ID = bindparam("session_id", type_=Uuid)
SINCE = bindparam("since", type_=BigInteger)


def _select_record(
    page: CTE, model: type[SyncedRecord], data_schema: type[ApiModel], is_visible: Expression
) -> Expression:
    """Returns the JSON of a page entry's record, or NULL if the user may not see it."""
    record = build_json_object(
        type=page.c.record_type,
        **get_schema_columns(model, RecordEnvelope),
        data=build_json_object(**get_schema_columns(model, data_schema)),
    )
    # In WHERE, `is_visible` would let the planner scan the owner index once for every entry.
    query = select(case((is_visible, record))).where(model.id == page.c.record_id)
    return query.correlate(page).scalar_subquery()


def _select_page() -> CTE:
    """Selects the entries after SINCE, up to PAGE_SIZE of them and MAX_PAGE_BYTES of cards."""
    candidates = (
        select(SyncEntry)
        .where(SyncEntry.user_id == USER_ID, SyncEntry.sequence_number > SINCE)
        .order_by(SyncEntry.sequence_number)
        .limit(literal_column(str(PAGE_SIZE)))
        .subquery()
    )
    card_bytes = select(Card.json_size_bytes).where(Card.id == candidates.c.record_id)
    total_bytes = func.sum(card_bytes.scalar_subquery()).over(order_by=candidates.c.sequence_number)
    sized = select(candidates, total_bytes.label("total_bytes")).subquery()
    is_within_limit = sized.c.total_bytes.is_(None) | (sized.c.total_bytes <= MAX_PAGE_BYTES)
    return select(sized).where(is_within_limit).cte("page")


def _select_page_entries() -> CTE:
    page = _select_page()
    team_ids = select(TeamMember.team_id).where(TeamMember.user_id == USER_ID)
    is_card_visible = or_(Card.owner_id == USER_ID, Card.team_id.in_(team_ids))
    records_by_type = {
        "card": _select_record(page, Card, PulledCardData, is_card_visible),
        "case": _select_record(page, Case, CaseData, Case.owner_id == USER_ID),
        "milestone": _select_record(page, Milestone, MilestoneData, Milestone.owner_id == USER_ID),
    }
    record = case(
        {build_text_constant(name): query for name, query in records_by_type.items()},
        value=page.c.record_type,
    )
    # OFFSET 0 prevents inlining, which would build each record once for every reference to it.
    return select(page, record.label("record")).offset(literal_column("0")).cte("entries")


def _select_memberships() -> Expression:
    membership = build_json_object(team_id=Team.id, team_name=Team.name, role=TeamMember.role)
    return (
        select(aggregate_json_array(aggregate_order_by(membership, Team.name, Team.id)))
        .join_from(TeamMember, Team)
        .where(TeamMember.user_id == USER_ID)
        .scalar_subquery()
    )


def _aggregate_page() -> Subquery:
    entries = _select_page_entries()
    record = entries.c.record
    removal = build_json_object(type=entries.c.record_type, id=entries.c.record_id)
    return select(
        aggregate_json_array(record, record.is_not(None)).label("records"),
        aggregate_json_array(removal, record.is_(None)).label("removals"),
        func.coalesce(func.max(entries.c.sequence_number), SINCE).label("last_sequence_number"),
    ).subquery()


def _build_session_update() -> CTE:
    """Records the pull, so that `SocketHub.reconcile_sockets` does not request another."""
    return (
        update(UserSession)
        .where(UserSession.id == SESSION_ID, SyncCounter.user_id == USER_ID)
        .where(UserSession.pulled_sequence_number < SyncCounter.last_sequence_number)
        .values(pulled_sequence_number=SyncCounter.last_sequence_number)
        .cte("session_update")
    )


def build_page_query() -> ClauseElement:
    """Takes the parameters `feed_user_id`, `session_id` and `since`."""
    page = _aggregate_page()
    epoch = select(SyncEpoch.epoch).scalar_subquery()
    user = build_json_object(**get_schema_columns(User, UserResponse))
    response = build_json_object(
        records=page.c.records,
        removals=page.c.removals,
        cursor=func.concat(
            epoch, build_text_constant(CURSOR_SEPARATOR), page.c.last_sequence_number
        ),
        has_more=exists().where(
            SyncEntry.user_id == USER_ID, SyncEntry.sequence_number > page.c.last_sequence_number
        ),
        user=user,
        memberships=_select_memberships(),
    )
    return (
        select(
            epoch.label("epoch"),
            exists().where(DeferredEntryBatch.user_id == USER_ID).label("has_deferred_entries"),
            cast(response, Text).label("body"),
            # A session update that a crash loses causes only an empty pull, so no flush is awaited.
            func.set_config("synchronous_commit", "off", true()),
        )
        .join_from(page, User, User.id == USER_ID)
        .add_cte(_build_session_update())
    )
