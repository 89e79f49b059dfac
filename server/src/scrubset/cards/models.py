from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, Computed, ForeignKey, Text, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from scrubset.cards.schemas import CardItem, CardStep, Hand
from scrubset.sync.models import SyncedRecord


class Card(SyncedRecord):
    __tablename__ = "cards"

    team_id: Mapped[UUID | None] = mapped_column(
        Uuid, ForeignKey("teams.id", ondelete="SET NULL"), index=True
    )
    verified_at: Mapped[datetime | None]
    updated_by_id: Mapped[UUID | None] = mapped_column(
        Uuid, ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # A snapshot, so that renaming a user does not change cards that devices already hold.
    updated_by_name: Mapped[str | None]

    procedure: Mapped[str]
    specialty: Mapped[str | None]
    surgeon_name: Mapped[str | None]
    surgeon_title: Mapped[str | None]
    facility_name: Mapped[str | None]
    hand: Mapped[Hand | None] = mapped_column(Text)
    glove_size: Mapped[str | None]
    music: Mapped[str | None]
    alert_text: Mapped[str | None]
    position_notes: Mapped[str | None]
    skin_preparation: Mapped[str | None]
    notes: Mapped[str]
    # `json`, not `jsonb`: PostgreSQL copies the stored text into a response without parsing it.
    items: Mapped[list[CardItem]] = mapped_column(JSON)
    steps: Mapped[list[CardStep]] = mapped_column(JSON)
    json_size_bytes: Mapped[int] = mapped_column(
        Computed("octet_length(items::text) + octet_length(steps::text)", persisted=True)
    )
    # Not a foreign key: the original can be purged.
    conflict_of_id: Mapped[UUID | None]
