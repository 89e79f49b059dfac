"""Reads and writes record states in bulk, without the per-object cost of the ORM."""

from collections.abc import Collection, Mapping
from dataclasses import fields
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from scrubset.bulk import build_bulk_insert, get_writable_columns, match_any_id
from scrubset.cards.models import Card
from scrubset.cases.models import Case, Milestone
from scrubset.database import db
from scrubset.sync.models import SyncedRecord
from scrubset.sync.state import CardState, MergedState, RecordState

StateT = TypeVar("StateT", bound=RecordState)


class RecordTable(Generic[StateT]):
    """Maps each column to the state attribute of the same name, or else to a key of `content`."""

    def __init__(
        self, model: type[SyncedRecord], state_class: type[StateT], *, has_large_json: bool = False
    ) -> None:
        """`has_large_json` selects `executemany`, because a bulk insert parses JSON three times."""
        self._state_class = state_class
        self._has_large_json = has_large_json
        self._attribute_names = {field.name for field in fields(state_class)} - {"content"}
        columns = get_writable_columns(model)
        self._select = select(*columns).where(match_any_id(model.id, "ids"))
        row_insert = insert(model) if has_large_json else build_bulk_insert(model)
        self._upsert = row_insert.on_conflict_do_update(
            index_elements=[model.id],
            set_={
                column: row_insert.excluded[column.name]
                for column in columns
                if not column.primary_key
            },
        )

    def read_states(self, record_ids: Collection[UUID]) -> dict[UUID, StateT]:
        if not record_ids:
            return {}
        rows = db.session.connection().execute(self._select, {"ids": list(record_ids)})
        return {row.id: self._convert_to_state(row._asdict()) for row in rows}

    def write_states(self, states: Collection[StateT]) -> None:
        if states:
            rows = [self._convert_to_row(state) for state in states]
            parameters = rows if self._has_large_json else [{"rows": rows}]
            db.session.connection().execute(self._upsert, parameters)

    def _convert_to_state(self, row: Mapping[str, Any]) -> StateT:
        content = dict(row)
        attributes = {name: content.pop(name) for name in self._attribute_names}
        return self._state_class(**attributes, content=content)

    def _convert_to_row(self, state: StateT) -> dict[str, Any]:
        return {**state.content, **{name: getattr(state, name) for name in self._attribute_names}}


class WorkingSet(Generic[StateT]):
    """The records of one table that a transaction has read, with its pending writes."""

    def __init__(self, table: RecordTable[StateT], record_ids: Collection[UUID]) -> None:
        self._table = table
        self._modified_states: dict[UUID, StateT] = {}
        self.states = table.read_states(record_ids)

    def put_state(self, state: StateT) -> None:
        self.states[state.id] = state
        self._modified_states[state.id] = state

    def flush_writes(self) -> None:
        self._table.write_states(self._modified_states.values())


CARD_TABLE = RecordTable(Card, CardState, has_large_json=True)
CASE_TABLE = RecordTable(Case, MergedState)
MILESTONE_TABLE = RecordTable(Milestone, MergedState)
