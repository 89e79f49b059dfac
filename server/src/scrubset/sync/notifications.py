"""Defers notifications until the transaction that caused them has committed."""

from collections.abc import Iterable
from uuid import UUID

from flask import current_app
from sqlalchemy import event
from sqlalchemy.orm import Session

from scrubset.database import db

PENDING_USER_IDS_KEY = "user_ids_to_notify"
EXCLUDED_SOCKET_ID_KEY = "excluded_socket_id"


def notify_after_commit(user_ids: Iterable[UUID]) -> None:
    """Tells the users' devices to pull once the current transaction commits."""
    db.session.info.setdefault(PENDING_USER_IDS_KEY, set()).update(user_ids)


def exclude_socket(socket_id: str | None) -> None:
    """Omits `socket_id` from all notifications of the current request."""
    db.session.info[EXCLUDED_SOCKET_ID_KEY] = socket_id


@event.listens_for(db.session, "after_commit")
def _send_pending_notifications(session: Session) -> None:
    if user_ids := session.info.pop(PENDING_USER_IDS_KEY, None):
        excluded_socket_id = session.info.get(EXCLUDED_SOCKET_ID_KEY)
        current_app.extensions["socket_hub"].notify_users(user_ids, excluded_socket_id)


@event.listens_for(db.session, "after_rollback")
def _discard_pending_notifications(session: Session) -> None:
    session.info.pop(PENDING_USER_IDS_KEY, None)
