"""Entry point of `gunicorn scrubset.wsgi:app`."""

from scrubset import create_app
from scrubset.logs import configure_json_logging

configure_json_logging()
app = create_app(async_mode="gevent")
app.extensions["socket_hub"].start_reconciliation()
