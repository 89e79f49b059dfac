"""Tells connected devices to pull, with a Socket.IO event that carries no data."""

import logging
from collections.abc import Collection
from functools import partial
from typing import Literal, NamedTuple
from uuid import UUID

from flask import Flask, request
from flask_socketio import ConnectionRefusedError, SocketIO, join_room
from sqlalchemy import bindparam, func, select
from sqlalchemy.exc import SQLAlchemyError

from scrubset.auth.models import UserSession
from scrubset.auth.sessions import decode_session_id
from scrubset.bulk import match_any_id
from scrubset.clock import get_current_time
from scrubset.config import Settings
from scrubset.database import db, enable_autocommit
from scrubset.sync.models import SyncCounter

AsyncMode = Literal["threading", "gevent"]

CHANGED_EVENT = "changed"
MAX_SOCKET_MESSAGE_BYTES = 4096
# The longest that an unresponsive Redis can delay the response to a committed push.
EMIT_WAIT_TIMEOUT_SECONDS = 0.01
RECONCILIATION_INTERVAL_SECONDS = 15

SESSION_STATUSES_QUERY = (
    select(
        UserSession.id,
        UserSession.user_id,
        UserSession.pulled_sequence_number < func.coalesce(SyncCounter.last_sequence_number, 0),
    )
    .outerjoin(SyncCounter, SyncCounter.user_id == UserSession.user_id)
    .where(match_any_id(UserSession.id, "session_ids"))
    .where(UserSession.expires_at > bindparam("now"))
)

logger = logging.getLogger(__name__)


class SessionStatus(NamedTuple):
    session_id: UUID
    user_id: UUID
    has_unpulled_changes: bool


def _read_session_statuses(session_ids: Collection[UUID]) -> dict[UUID, SessionStatus]:
    """Omits the sessions that have ended."""
    parameters = {"session_ids": list(session_ids), "now": get_current_time()}
    enable_autocommit()
    rows = db.session.execute(SESSION_STATUSES_QUERY, parameters)
    return {row.id: SessionStatus(*row) for row in rows}


def _get_socket_id() -> str:
    # Flask-SocketIO sets `sid` on the request at run time.
    return str(request.sid)  # type: ignore[attr-defined]


class SocketHub:
    """The sockets of one server process. Redis relays notifications between processes."""

    def __init__(self, app: Flask, settings: Settings, async_mode: AsyncMode) -> None:
        self._app = app
        self._session_ids_by_socket_id: dict[str, UUID] = {}
        self._socketio = SocketIO(
            app,
            async_mode=async_mode,
            message_queue=settings.redis_url,
            # Long polling would require sticky sessions.
            transports=["websocket"],
            # A socket authenticates with a token, never a cookie, so its origin is irrelevant.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
            logger=_get_library_logger("socketio"),
            engineio_logger=_get_library_logger("engineio"),
        )
        self._socketio.on_event("connect", self._register_socket)
        self._socketio.on_event("disconnect", self._unregister_socket)
        app.extensions["socket_hub"] = self

    def notify_users(self, user_ids: Collection[UUID], excluded_socket_id: str | None) -> None:
        rooms = [str(user_id) for user_id in user_ids]
        emit = partial(self._socketio.emit, CHANGED_EVENT, to=rooms, skip_sid=excluded_socket_id)
        if self._socketio.async_mode == "gevent":
            # Without the wait, the task would run only after the sender's next request has started.
            self._socketio.start_background_task(emit).join(EMIT_WAIT_TIMEOUT_SECONDS)
        else:
            emit()

    def reconcile_sockets(self, duration_seconds: float) -> None:
        """Notifies each socket whose session has changes to pull, and closes revoked ones.

        Redis delivers at most once and a connected device does not poll, so this repairs lost
        notifications. The work is spread over `duration_seconds` to avoid a burst of pulls.
        """
        session_ids_by_socket_id = dict(self._session_ids_by_socket_id)
        with self._app.app_context():
            statuses = _read_session_statuses(session_ids_by_socket_id.values())

        stale_socket_ids = []
        for socket_id, session_id in session_ids_by_socket_id.items():
            if session_id not in statuses:
                self._socketio.server.disconnect(socket_id, ignore_queue=True)
            elif statuses[session_id].has_unpulled_changes:
                stale_socket_ids.append(socket_id)

        delay_seconds = duration_seconds / (len(stale_socket_ids) + 1)
        for socket_id in stale_socket_ids:
            self._socketio.emit(CHANGED_EVENT, to=socket_id, ignore_queue=True)
            self._socketio.sleep(delay_seconds)
        self._socketio.sleep(delay_seconds)

    def start_reconciliation(self) -> None:
        self._socketio.start_background_task(self._run_reconciliation_loop)

    def _run_reconciliation_loop(self) -> None:
        while True:
            try:
                self.reconcile_sockets(RECONCILIATION_INTERVAL_SECONDS)
            except SQLAlchemyError:
                logger.exception("Failed to reconcile sockets")
                self._socketio.sleep(RECONCILIATION_INTERVAL_SECONDS)

    def _register_socket(self, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        session_id = decode_session_id(token) if isinstance(token, str) else None
        try:
            status = _read_session_statuses([session_id]).get(session_id) if session_id else None
        except SQLAlchemyError as error:
            logger.exception("Failed to authenticate a socket")
            raise ConnectionRefusedError("service_unavailable") from error
        if status is None:
            raise ConnectionRefusedError("unauthorized")
        join_room(str(status.user_id))
        self._session_ids_by_socket_id[_get_socket_id()] = status.session_id

    def _unregister_socket(self, _reason: str) -> None:
        self._session_ids_by_socket_id.pop(_get_socket_id(), None)


def _get_library_logger(name: str) -> logging.Logger:
    """At INFO level, Socket.IO logs each packet, including the one that holds the token."""
    library_logger = logging.getLogger(name)
    library_logger.setLevel(logging.WARNING)
    return library_logger
