"""Builds the statement that reads a page of a user's change feed.

A single statement sees a single snapshot. It returns each record as JSON, which reaches the client
without being parsed in Python. Field names come from the response schemas.
"""

from typing import Any, TypedDict

from sqlalchemy import (
    CTE,
    BigInteger,
    ClauseElement,
    Integer,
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
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by

from scrubset.accounts.models import User
from scrubset.accounts.schemas import UserResponse
from scrubset.auth.models import UserSession
from scrubset.auth.sessions import SESSION_USER_ID_QUERY
from scrubset.cards.models import Card
from scrubset.cards.schemas import CardEchoData, PulledCardData
from scrubset.cases.models import Case, Milestone
from scrubset.cases.schemas import CaseData, MilestoneData
from scrubset.limits import MEGABYTE
from scrubset.schemas import ApiModel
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
# A phone parses a page in one task, and stores it while the next one downloads.
MAX_PAGE_BYTES = 2 * MEGABYTE

SESSION_ID = bindparam("session_id", type_=Uuid)
ECHO_VERSIONS = cast(bindparam("echo_versions"), JSONB)
# A subquery hides its value from the planner. Knowing `since`, it would plan every pull anew, and
# knowing the limit, it would sort the rest of a long feed for every page.
SINCE = select(bindparam("since", type_=BigInteger)).scalar_subquery()
ENTRY_LIMIT = select(literal_column(str(PAGE_SIZE), Integer)).scalar_subquery()

# Empty if the session has ended.
ACTIVE_SESSION = SESSION_USER_ID_QUERY.cte("active_session")
USER_ID = select(ACTIVE_SESSION).correlate(None).scalar_subquery()
IS_ECHO = Card.version == cast(ECHO_VERSIONS.op("->")(cast(Card.id, Text)), Integer)


class FeedSummary(TypedDict):
    epoch: str
    lastSequenceNumber: int | None
    hasDeferredEntries: bool
    user: dict[str, Any]
    memberships: list[dict[str, Any]]


def _select_entries() -> Subquery:
    """Selects the entries after SINCE, up to PAGE_SIZE of them or about MAX_PAGE_BYTES."""
    candidates = (
        select(SyncEntry)
        .where(SyncEntry.user_id == USER_ID, SyncEntry.sequence_number > SINCE)
        .order_by(SyncEntry.sequence_number)
        .limit(ENTRY_LIMIT)
        .subquery()
    )
    card_bytes = select(Card.json_size_bytes).where(
        Card.id == candidates.c.record_id, IS_ECHO.is_not(true())
    )
    # An entry's own size does not count, so that the first one always fits.
    preceding_bytes = func.sum(card_bytes.scalar_subquery()).over(
        order_by=candidates.c.sequence_number, rows=(None, -1)
    )
    sized = select(candidates, preceding_bytes.label("preceding_bytes")).subquery()
    has_room = sized.c.preceding_bytes.is_(None) | (sized.c.preceding_bytes < MAX_PAGE_BYTES)
    return select(sized).where(has_room).subquery("entries")


def _build_record(
    type_name: str, model: type[SyncedRecord], data_schema: type[ApiModel]
) -> Expression:
    return build_json_object(
        type=build_text_constant(type_name),
        **get_schema_columns(model, RecordEnvelope),
        data=build_json_object(**get_schema_columns(model, data_schema)),
    )


def _select_record(entries: Subquery) -> Expression:
    """Returns the JSON of an entry's record, or NULL if the user may not see it."""

    def select_if_visible(
        model: type[SyncedRecord], record: Expression, is_visible: Expression
    ) -> Expression:
        # In WHERE, `is_visible` would let the planner scan the owner index once for every entry.
        query = select(case((is_visible, record))).where(model.id == entries.c.record_id)
        return query.correlate(entries).scalar_subquery()

    team_ids = select(TeamMember.team_id).where(TeamMember.user_id == USER_ID)
    is_card_visible = or_(Card.owner_id == USER_ID, Card.team_id.in_(team_ids))
    card_record = case(
        (IS_ECHO, _build_record("cardEcho", Card, CardEchoData)),
        else_=_build_record("card", Card, PulledCardData),
    )
    case_record = _build_record("case", Case, CaseData)
    milestone_record = _build_record("milestone", Milestone, MilestoneData)
    records_by_type = {
        "card": select_if_visible(Card, card_record, is_card_visible),
        "case": select_if_visible(Case, case_record, Case.owner_id == USER_ID),
        "milestone": select_if_visible(Milestone, milestone_record, Milestone.owner_id == USER_ID),
    }
    return case(
        {build_text_constant(name): query for name, query in records_by_type.items()},
        value=entries.c.record_type,
    )


def _select_memberships() -> Expression:
    membership = build_json_object(team_id=Team.id, team_name=Team.name, role=TeamMember.role)
    return (
        select(aggregate_json_array(aggregate_order_by(membership, Team.name, Team.id)))
        .join_from(TeamMember, Team)
        .where(TeamMember.user_id == User.id)
        .scalar_subquery()
    )


def _select_summary() -> Expression:
    """Returns the JSON of a `FeedSummary`."""
    last_sequence_number = select(func.max(SyncEntry.sequence_number)).where(
        SyncEntry.user_id == User.id
    )
    summary = build_json_object(
        epoch=select(SyncEpoch.epoch).scalar_subquery(),
        last_sequence_number=last_sequence_number.scalar_subquery(),
        has_deferred_entries=exists().where(DeferredEntryBatch.user_id == User.id),
        user=build_json_object(**get_schema_columns(User, UserResponse)),
        memberships=_select_memberships(),
    )
    return select(cast(summary, Text)).where(User.id == USER_ID).scalar_subquery()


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
    """Takes `session_id`, `now`, `since` and `echo_versions`, a JSON object keyed by card id.

    The statement returns a row per entry, each with the same `summary`. An empty page has one row
    without an entry, and an ended session has none. Aggregating the rows in PostgreSQL would copy
    the whole page several times.
    """
    entries = _select_entries()
    return (
        select(
            _select_summary().label("summary"),
            entries.c.sequence_number,
            entries.c.record_type,
            entries.c.record_id,
            cast(_select_record(entries), Text).label("record"),
            # A session update that a crash loses causes only an empty pull, so no flush is awaited.
            func.set_config("synchronous_commit", "off", true()),
        )
        .outerjoin_from(ACTIVE_SESSION, entries, true())
        .add_cte(_build_session_update())
    )
