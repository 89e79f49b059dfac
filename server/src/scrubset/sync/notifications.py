"""Tells connected devices to pull, with a Socket.IO event that carries no data."""

from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import event
from sqlalchemy.orm import Session

from scrubset.auth.sessions import find_user_by_access_token
from scrubset.config import Settings
from scrubset.database import db

AsyncMode = Literal["threading", "gevent"]

CHANGED_EVENT = "changed"
PENDING_ROOMS_KEY = "rooms_to_notify"
MAX_SOCKET_MESSAGE_BYTES = 4096


def init_notifications(app: Flask, settings: Settings, async_mode: AsyncMode) -> None:
    socket_server = SocketIO(
        app,
        async_mode=async_mode,
        message_queue=settings.redis_url,
        # Long polling would require sticky sessions.
        transports=["websocket"],
        # A socket authenticates with a token, never a cookie, so its origin is irrelevant.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
    )
    socket_server.on_event("connect", _authenticate_socket)


def notify_after_commit(user_ids: Iterable[UUID]) -> None:
    rooms = db.session.info.setdefault(PENDING_ROOMS_KEY, set())
    rooms.update(str(user_id) for user_id in user_ids)


def _authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    user = find_user_by_access_token(token) if isinstance(token, str) else None
    if user is None:
        raise SocketRefusedError("unauthorized")
    join_room(str(user.id))


@event.listens_for(db.session, "after_commit")
def _send_pending_notifications(session: Session) -> None:
    if rooms := session.info.pop(PENDING_ROOMS_KEY, None):
        current_app.extensions["socketio"].emit(CHANGED_EVENT, to=list(rooms))


@event.listens_for(db.session, "after_rollback")
def _discard_pending_notifications(session: Session) -> None:
    session.info.pop(PENDING_ROOMS_KEY, None)
