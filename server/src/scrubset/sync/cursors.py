"""A cursor is `<epoch>.<sequence number>`. Clients treat it as opaque."""

from http import HTTPStatus
from uuid import UUID

from scrubset.errors import ApiError
from scrubset.schemas import UUID_PATTERN

CURSOR_SEPARATOR = "."
CURSOR_PATTERN = rf"^{UUID_PATTERN}\.[0-9]{{1,18}}$"


def build_cursor(epoch: UUID, sequence_number: int) -> str:
    return f"{epoch}{CURSOR_SEPARATOR}{sequence_number}"


def get_sequence_number(cursor: str | None) -> int:
    """Returns 0, the start of the feed, for an absent `cursor`."""
    return int(cursor.split(CURSOR_SEPARATOR)[1]) if cursor else 0


def require_current_epoch(cursor: str | None, epoch: UUID) -> None:
    """Raises 410 if `cursor` was issued under another epoch."""
    if cursor and UUID(cursor.split(CURSOR_SEPARATOR)[0]) != epoch:
        message = "cursor predates a database restore; re-queue all records and pull from the start"
        raise ApiError(HTTPStatus.GONE, "cursor_expired", message)
