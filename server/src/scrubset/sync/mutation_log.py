"""Stores the outcome of each change, which makes a push idempotent."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from scrubset.bulk import build_bulk_insert, match_any_id
from scrubset.database import db
from scrubset.sync.models import MutationResult
from scrubset.sync.outcomes import build_push_result
from scrubset.sync.state import RecordState, Resolution

INSERT_RESULTS = build_bulk_insert(MutationResult).on_conflict_do_nothing()
RESULTS_QUERY = select(
    MutationResult.mutation_id, MutationResult.outcome, MutationResult.version
).where(
    MutationResult.user_id == bindparam("user_id"),
    match_any_id(MutationResult.mutation_id, "mutation_ids"),
)


class MutationLog:
    """One user's results for `mutation_ids`. Create it after locking the changes' records."""

    def __init__(self, user_id: UUID, mutation_ids: Collection[UUID]) -> None:
        parameters = {"user_id": user_id, "mutation_ids": list(mutation_ids)}
        rows = db.session.connection().execute(RESULTS_QUERY, parameters)
        self.results = {row.mutation_id: build_push_result(*row) for row in rows}
        self._user_id = user_id
        self._new_rows: list[dict[str, object]] = []

    def add_result(
        self, mutation_id: UUID, resolution: Resolution[RecordState], now: datetime
    ) -> None:
        outcome, version = resolution.outcome, resolution.acknowledged_version
        self.results[mutation_id] = build_push_result(mutation_id, outcome, version)
        self._new_rows.append(
            {
                "user_id": self._user_id,
                "mutation_id": mutation_id,
                "outcome": outcome,
                "version": version,
                "created_at": now,
            }
        )

    def flush_writes(self) -> None:
        if self._new_rows:
            db.session.connection().execute(INSERT_RESULTS, {"rows": self._new_rows})
