from typing import Literal, NamedTuple
from uuid import UUID

RecordType = Literal["card", "case", "milestone"]
Outcome = Literal[
    "applied",
    "payment_required",
    "no_access",
    "read_only",
    "metadata_forbidden",
    "record_purged",
    "card_deleted",
    "version_conflict",
]


class FeedEntry(NamedTuple):
    """States that what `user_id` may see of a record has changed."""

    user_id: UUID
    record_type: RecordType
    record_id: UUID
