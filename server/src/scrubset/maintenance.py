"""Periodic tasks. Each is idempotent, so a missed or repeated run is harmless."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from scrubset.auth.models import SignInCode, UserSession
from scrubset.clock import get_current_time
from scrubset.database import db
from scrubset.rate_limits import RateLimitCounter
from scrubset.sync.models import MutationResult
from scrubset.sync.purge import purge_deleted_records

RESTORE_PERIOD = timedelta(days=30)
MUTATION_RESULT_RETENTION = timedelta(days=180)


@shared_task
def purge_expired_records() -> None:
    purge_deleted_records(cutoff=get_current_time() - RESTORE_PERIOD)


@shared_task
def delete_expired_rows() -> None:
    now = get_current_time()
    for statement in (
        delete(SignInCode).where(SignInCode.expires_at <= now),
        delete(UserSession).where(UserSession.expires_at <= now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
        delete(MutationResult).where(MutationResult.created_at <= now - MUTATION_RESULT_RETENTION),
    ):
        db.session.execute(statement)
        db.session.commit()
