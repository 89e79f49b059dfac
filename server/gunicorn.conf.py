"""Gunicorn settings, loaded from the working directory.

The master process must not import `scrubset`: gevent patches the standard library in each worker,
and libraries that were imported earlier would block the whole worker on I/O.
"""

import signal
from typing import Any

import gevent
from gunicorn.glogging import Logger

SOCKET_PATH_PREFIX = "/socket.io/"
SHUTDOWN_POLL_INTERVAL_SECONDS = 0.25


class ErrorOnlyLogger(Logger):
    def access(self, *_request_details: object) -> None:
        """Logs nothing, because query strings contain search terms. The app logs requests."""


worker_class = "gevent"
# Each connected device holds one socket and, briefly, one HTTP connection.
worker_connections = 4000
# Longer than the 60-second idle timeout of common proxies, so that the proxy closes first.
keepalive = 75
graceful_timeout = 10
control_socket_disable = True

logger_class = ErrorOnlyLogger
logconfig_dict = {
    "formatters": {
        "json": {
            "()": "pythonjsonlogger.json.JsonFormatter",
            "fmt": "%(levelname)s %(name)s %(message)s",
            "timestamp": True,
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "INFO", "handlers": ["stderr"]},
    "loggers": {
        "gunicorn.error": {"level": "INFO", "handlers": [], "propagate": True},
        "alembic": {"level": "WARNING"},
    },
}

_running_requests: set[Any] = set()


def pre_request(_worker: Any, request: Any) -> None:
    if not request.path.startswith(SOCKET_PATH_PREFIX):
        _running_requests.add(request)


def post_request(_worker: Any, request: Any) -> None:
    _running_requests.discard(request)


def post_worker_init(worker: Any) -> None:
    gevent.spawn(_quit_after_last_request, worker)


def _quit_after_last_request(worker: Any) -> None:
    """After SIGTERM, gunicorn itself would also wait for sockets and idle HTTP connections."""
    while worker.alive or _running_requests:
        gevent.sleep(SHUTDOWN_POLL_INTERVAL_SECONDS)
    signal.raise_signal(signal.SIGQUIT)
