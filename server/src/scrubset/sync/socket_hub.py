"""Tells connected devices to pull, with a Socket.IO event that carries no data."""

import logging
from collections.abc import Callable, Collection
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from flask import Flask, request
from flask_socketio import ConnectionRefusedError, SocketIO, join_room
from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.exc import SQLAlchemyError

from scrubset.auth.models import UserSession
from scrubset.auth.sessions import decode_session_id
from scrubset.clock import get_current_time
from scrubset.config import Settings
from scrubset.database import db
from scrubset.sync.models import SyncCounter

AsyncMode = Literal["threading", "gevent"]

CHANGED_EVENT = "changed"
MAX_SOCKET_MESSAGE_BYTES = 4096
RECONCILIATION_INTERVAL_SECONDS = 15
SHUTDOWN_POLL_INTERVAL_SECONDS = 0.5

FEED_POSITIONS_QUERY = (
    select(UserSession.id, UserSession.user_id, func.coalesce(SyncCounter.last_sequence_number, 0))
    .outerjoin(SyncCounter, SyncCounter.user_id == UserSession.user_id)
    .where(UserSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))))
    .where(UserSession.expires_at > bindparam("now"))
)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class FeedPosition:
    session_id: UUID
    user_id: UUID
    sequence_number: int


def _read_feed_positions(session_ids: Collection[UUID]) -> dict[UUID, FeedPosition]:
    """Omits the sessions that have ended."""
    parameters = {"session_ids": list(session_ids), "now": get_current_time()}
    rows = db.session.execute(FEED_POSITIONS_QUERY, parameters)
    return {row.id: FeedPosition(*row) for row in rows}


def _get_socket_id() -> str:
    # Flask-SocketIO sets `sid` on the request at run time.
    return str(request.sid)  # type: ignore[attr-defined]


class SocketHub:
    """The sockets of one server process. Redis relays notifications between processes."""

    def __init__(self, app: Flask, settings: Settings, async_mode: AsyncMode) -> None:
        self._app = app
        self._positions_by_socket_id: dict[str, FeedPosition] = {}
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

    def notify_users(self, user_ids: Collection[UUID]) -> None:
        rooms = [str(user_id) for user_id in user_ids]
        if self._socketio.async_mode == "gevent":
            # An unresponsive Redis must not delay the response to a committed push.
            self._socketio.start_background_task(self._socketio.emit, CHANGED_EVENT, to=rooms)
        else:
            self._socketio.emit(CHANGED_EVENT, to=rooms)

    def reconcile_sockets(self, duration_seconds: float) -> None:
        """Notifies each socket whose feed grew since the last call, and closes revoked ones.

        Redis delivers at most once and a connected device does not poll, so this repairs lost
        notifications. The work is spread over `duration_seconds` to avoid a burst of pulls.
        """
        previous_positions = dict(self._positions_by_socket_id)
        with self._app.app_context():
            positions = _read_feed_positions(
                [old.session_id for old in previous_positions.values()]
            )
        changed_positions = {
            socket_id: positions.get(previous.session_id)
            for socket_id, previous in previous_positions.items()
            if positions.get(previous.session_id) != previous
        }
        delay_seconds = duration_seconds / (len(changed_positions) + 1)
        for socket_id, position in changed_positions.items():
            if position is None:
                self._socketio.server.disconnect(socket_id, ignore_queue=True)
            elif socket_id in self._positions_by_socket_id:
                self._positions_by_socket_id[socket_id] = position
                self._socketio.emit(CHANGED_EVENT, to=socket_id, ignore_queue=True)
            self._socketio.sleep(delay_seconds)
        self._socketio.sleep(delay_seconds)

    def start_reconciliation(self) -> None:
        self._socketio.start_background_task(self._run_reconciliation_loop)

    def close_sockets_on_shutdown(self, is_shutting_down: Callable[[], bool]) -> None:
        """Closes the transports, which makes devices reconnect and lets the process exit."""

        def poll_shutdown() -> None:
            while True:
                self._socketio.sleep(SHUTDOWN_POLL_INTERVAL_SECONDS)
                if is_shutting_down():
                    self._socketio.server.eio.disconnect()

        self._socketio.start_background_task(poll_shutdown)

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
            position = _read_feed_positions([session_id]).get(session_id) if session_id else None
        except SQLAlchemyError as error:
            logger.exception("Failed to authenticate a socket")
            raise ConnectionRefusedError("service_unavailable") from error
        if position is None:
            raise ConnectionRefusedError("unauthorized")
        join_room(str(position.user_id))
        self._positions_by_socket_id[_get_socket_id()] = position

    def _unregister_socket(self, _reason: str) -> None:
        self._positions_by_socket_id.pop(_get_socket_id(), None)


def _get_library_logger(name: str) -> logging.Logger:
    """At INFO level, Socket.IO logs each packet, including the one that holds the token."""
    library_logger = logging.getLogger(name)
    library_logger.setLevel(logging.WARNING)
    return library_logger
