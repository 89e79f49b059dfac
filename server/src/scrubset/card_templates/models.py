from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from scrubset.clock import get_current_time
from scrubset.database import Base

TemplateStatus = Literal["published", "removed"]


class Template(Base):
    __tablename__ = "templates"
    __table_args__ = (
        Index(None, "downloads", "sequence_number"),
        Index(None, "specialty_key", "downloads", "sequence_number"),
        # With `fastupdate`, every search would also scan a list of pending index entries.
        Index(None, "search_words", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Publication order, which breaks ties between equal download counts.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Not a foreign key: a template outlives its card.
    source_card_id: Mapped[UUID]
    title: Mapped[str]
    specialty: Mapped[str]
    specialty_key: Mapped[str]
    search_words: Mapped[str] = mapped_column(TSVECTOR)
    item_count: Mapped[int]
    step_count: Mapped[int]
    downloads: Mapped[int] = mapped_column(default=0)
    status: Mapped[TemplateStatus] = mapped_column(Text, default="published")
    published_at: Mapped[datetime] = mapped_column(default=get_current_time)


class TemplateContent(Base):
    """A table of its own, so that the rows that a search reads stay small."""

    __tablename__ = "template_contents"

    template_id: Mapped[UUID] = mapped_column(
        ForeignKey("templates.id", ondelete="CASCADE"), primary_key=True
    )
    # A `TemplatePayload` in wire format.
    payload: Mapped[dict[str, object]] = mapped_column(JSON)


class TemplateDownload(Base):
    __tablename__ = "template_downloads"

    template_id: Mapped[UUID] = mapped_column(
        ForeignKey("templates.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    card_id: Mapped[UUID] = mapped_column(primary_key=True)


class TemplateReport(Base):
    __tablename__ = "template_reports"

    template_id: Mapped[UUID] = mapped_column(
        ForeignKey("templates.id", ondelete="CASCADE"), primary_key=True
    )
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    reason: Mapped[str]
    reported_at: Mapped[datetime]
