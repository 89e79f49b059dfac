"""`card_id` and `case_id` are not foreign keys, because their record can arrive later."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, Text
from sqlalchemy.orm import Mapped, mapped_column

from scrubset.cases.schemas import CaseMember, CaseStatus, MilestoneType, PickStatus
from scrubset.sync.models import SyncedRecord


class MergedRecord(SyncedRecord):
    """A private record whose concurrent changes merge by field."""

    __abstract__ = True

    # Maps a field path to the POSIX time of the change that last set it.
    field_timestamps: Mapped[dict[str, float]] = mapped_column(JSON, default=dict)


class Case(MergedRecord):
    __tablename__ = "cases"

    card_id: Mapped[UUID | None]
    procedure: Mapped[str]
    surgeon_name: Mapped[str | None]
    specialty: Mapped[str | None]
    owner_role: Mapped[str | None]
    start_at: Mapped[datetime]
    duration_min: Mapped[int]
    or_name: Mapped[str]
    status: Mapped[CaseStatus] = mapped_column(Text)
    reminder_min: Mapped[int | None]
    completed_at: Mapped[datetime | None]
    members: Mapped[list[CaseMember]] = mapped_column(JSON)
    pick_statuses: Mapped[dict[str, PickStatus]] = mapped_column(JSON)
    unused_item_ids: Mapped[list[str]] = mapped_column(JSON)
    reviewed_at: Mapped[datetime | None]


class Milestone(MergedRecord):
    __tablename__ = "milestones"

    case_id: Mapped[UUID] = mapped_column(index=True)
    type: Mapped[MilestoneType] = mapped_column(Text)
    label: Mapped[str | None]
    at: Mapped[datetime]
