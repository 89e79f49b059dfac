"""Entry point of `gunicorn scrubset.wsgi:app`."""

import gc

from scrubset import create_app
from scrubset.logs import configure_json_logging

configure_json_logging()
app = create_app(async_mode="gevent")
app.extensions["socket_hub"].start_reconciliation()

# A large push allocates enough to trigger full collections, which would rescan every module.
gc.freeze()
# The default threshold of 700 allocations would collect about 20 times in a push of 100 cards.
gc.set_threshold(20_000)
