"""Fixed-window rate limits, counted in PostgreSQL so that all server processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from scrubset.clock import get_current_time
from scrubset.database import Base, db
from scrubset.errors import ApiError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True, order=True)
class RateLimit:
    key: str
    max_attempts: int
    window: timedelta = timedelta(hours=1)

    @property
    def key_hash(self) -> str:
        return hashlib.sha256(self.key.encode()).hexdigest()


def consume_rate_limits(*rate_limits: RateLimit) -> None:
    """Counts one attempt against all of `rate_limits`, or against none and raises 429.

    Commits, so that the attempt counts even if the request then fails. Call it before any write.
    """
    now = get_current_time()
    for rate_limit in sorted(rate_limits):
        attempt_count, expires_at = _increment_counter(rate_limit, now)
        if attempt_count > rate_limit.max_attempts:
            db.session.rollback()
            retry_after_seconds = math.ceil((expires_at - now).total_seconds())
            raise ApiError(
                HTTPStatus.TOO_MANY_REQUESTS,
                "rate_limited",
                f"Too many attempts; retry after {retry_after_seconds} seconds",
                headers={"Retry-After": str(retry_after_seconds)},
            )
    db.session.commit()


def refund_rate_limits(*rate_limits: RateLimit) -> None:
    """Uncounts a successful attempt, for limits on failures only. The caller commits.

    Counting first and refunding afterwards keeps parallel guesses from exceeding the limit.
    """
    for rate_limit in sorted(rate_limits):
        db.session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key_hash == rate_limit.key_hash)
            .where(RateLimitCounter.attempt_count > 0)
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )


def _increment_counter(rate_limit: RateLimit, now: datetime) -> tuple[int, datetime]:
    is_expired = RateLimitCounter.expires_at <= now
    window_end = now + rate_limit.window
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=rate_limit.key_hash, attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = db.session.execute(statement).one()
    return attempt_count, expires_at
