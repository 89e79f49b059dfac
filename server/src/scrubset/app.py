from flask import Flask
from flask_compress import Compress
from werkzeug.middleware.proxy_fix import ProxyFix

from scrubset.auth.sessions import init_tokens
from scrubset.blueprints import register_blueprints
from scrubset.config import Settings
from scrubset.database import init_database
from scrubset.errors import register_error_handlers
from scrubset.logs import init_request_logging
from scrubset.mail import init_mail
from scrubset.request_body import OrjsonProvider
from scrubset.sync.socket_hub import AsyncMode, SocketHub
from scrubset.task_queue import init_task_queue


def create_app(settings: Settings | None = None, async_mode: AsyncMode = "threading") -> Flask:
    """Creates the app. `settings` defaults to the environment's."""
    settings = settings or Settings()
    app = Flask("scrubset", static_folder=None)
    app.json = OrjsonProvider(app)

    init_request_logging(app)
    init_database(app, settings)
    init_tokens(app, settings)
    init_mail(app, settings)
    init_task_queue(app, settings)
    SocketHub(app, settings, async_mode)
    _init_compression(app)
    register_error_handlers(app)
    register_blueprints(app)

    proxy_count = settings.trusted_proxy_count
    # Assigning to `wsgi_app` is Flask's documented way to add middleware.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _init_compression(app: Flask) -> None:
    # Higher levels cost several times the CPU for about a fifth fewer bytes.
    app.config.update(
        COMPRESS_ALGORITHM=["br", "gzip"],
        COMPRESS_BR_LEVEL=1,
        COMPRESS_LEVEL=1,
        COMPRESS_MIN_SIZE=1400,
    )
    Compress(app)
