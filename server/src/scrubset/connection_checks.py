"""Replaces pooled connections that were closed while idle, as by a restart of PostgreSQL.

`pool_pre_ping` would add a round trip to every request. A closed connection that is reused within
MAX_UNCHECKED_IDLE_TIME causes one 503, after which SQLAlchemy renews the whole pool.
"""

from datetime import timedelta

from sqlalchemy import Engine, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import ConnectionPoolEntry

from scrubset.clock import get_current_time

MAX_UNCHECKED_IDLE_TIME = timedelta(seconds=1)
CHECKIN_TIME_KEY = "checkin_time"


def register_connection_checks(engine: Engine) -> None:
    @event.listens_for(engine, "checkin")
    def record_checkin_time(_connection: object, entry: ConnectionPoolEntry) -> None:
        entry.info[CHECKIN_TIME_KEY] = get_current_time()

    @event.listens_for(engine, "checkout")
    def ping_idle_connection(
        connection: DBAPIConnection, entry: ConnectionPoolEntry, _proxy: object
    ) -> None:
        now = get_current_time()
        if now - entry.info.get(CHECKIN_TIME_KEY, now) <= MAX_UNCHECKED_IDLE_TIME:
            return
        try:
            engine.dialect.do_ping(connection)
        except engine.dialect.loaded_dbapi.Error as error:
            # The pool discards its connections and repeats the checkout with a new one.
            raise InvalidatePoolError from error
