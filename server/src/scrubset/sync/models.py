from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Text, Uuid, text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from scrubset.database import Base
from scrubset.sync.records import Outcome, RecordType


class SyncedRecord(Base):
    """The columns that cards, cases and milestones share."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    owner_id: Mapped[UUID] = mapped_column(
        Uuid, ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    version: Mapped[int]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        name = f"ix_{cls.__tablename__}_deleted_at"
        return (Index(name, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),)


class UserKeyedRow(Base):
    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        Uuid, ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class SyncCounter(UserKeyedRow):
    """Stays locked from increment to commit, so a user's sequence order is commit order."""

    __tablename__ = "sync_counters"

    last_sequence_number: Mapped[int] = mapped_column(BigInteger)


class SyncEntry(UserKeyedRow):
    """A user's change feed: one row per record, renumbered on each change."""

    __tablename__ = "sync_entries"
    __table_args__ = (Index(None, "user_id", "sequence_number"),)

    record_type: Mapped[RecordType] = mapped_column(Text, primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger)


class DeferredEntryBatch(UserKeyedRow):
    """Cards that the user's next pull appends to their feed."""

    __tablename__ = "deferred_entry_batches"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    card_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))


class MutationResult(UserKeyedRow):
    """The outcome of a pushed change, returned again if the change is repeated."""

    __tablename__ = "mutation_results"

    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)
    outcome: Mapped[Outcome] = mapped_column(Text)
    version: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(index=True)


class SyncEpoch(Base):
    """Has one row. Cursors embed its value, so replacing it invalidates all of them."""

    __tablename__ = "sync_epoch"

    epoch: Mapped[UUID] = mapped_column(primary_key=True)
