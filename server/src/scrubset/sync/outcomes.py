"""Maps the outcome of a change to the result that reports it."""

from uuid import UUID

from scrubset.schemas import ErrorDetail
from scrubset.sync.records import Outcome
from scrubset.sync.schemas import InvalidChange, PushResult

ERRORS_BY_OUTCOME: dict[Outcome, tuple[int, str]] = {
    "payment_required": (402, "Setting teamId requires a current premium or enterprise plan"),
    "no_access": (403, "The user has no access to the record"),
    "read_only": (403, "The shared card is read-only for the user's role or plan"),
    "metadata_forbidden": (403, "The user may not make this teamId or deletedAt change"),
    "record_purged": (409, "The record no longer exists"),
    "card_deleted": (409, "The card is deleted"),
    "version_conflict": (409, "baseVersion is not the stored version"),
}


def build_push_result(mutation_id: UUID, outcome: Outcome, version: int | None) -> PushResult:
    if outcome == "applied":
        return PushResult(mutation_id=mutation_id, status=200, version=version)
    status, message = ERRORS_BY_OUTCOME[outcome]
    error = ErrorDetail(code=outcome, message=message)
    return PushResult(mutation_id=mutation_id, status=status, version=version, error=error)


def build_invalid_result(change: InvalidChange) -> PushResult:
    return PushResult(mutation_id=change.mutation_id, status=422, error=change.error)
