from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from scrubset.accounts.plan_rules import Plan
from scrubset.accounts.schemas import UserRole
from scrubset.clock import get_current_time
from scrubset.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The authentication subject, in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    role: Mapped[UserRole] = mapped_column(Text, default="other")
    plan: Mapped[Plan] = mapped_column(Text, default="free")
    plan_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
