"""Gunicorn settings, loaded from the working directory.

The master process must not import `scrubset`: gevent patches the standard library in each worker,
and libraries that were imported earlier would block the whole worker on I/O.
"""

from typing import Any

worker_class = "gevent"
# Each connected device holds one socket and, briefly, one HTTP connection.
worker_connections = 4000
# Longer than the 60-second idle timeout of common proxies, so that the proxy closes first.
keepalive = 75
graceful_timeout = 10
control_socket_disable = True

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
        # The access log holds query strings, which contain search terms. The app logs requests.
        "gunicorn.access": {"level": "WARNING", "handlers": [], "propagate": False},
    },
}


def post_worker_init(worker: Any) -> None:
    worker.wsgi.extensions["socket_hub"].close_sockets_on_shutdown(lambda: not worker.alive)
