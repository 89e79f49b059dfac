import ssl
from typing import Any

from celery import Celery, Task
from flask import Flask

from scrubset.config import Settings

# Longer than the second for which a worker's read blocks on an empty queue.
BROKER_TIMEOUT_SECONDS = 2


def init_task_queue(app: Flask, settings: Settings) -> None:
    # Task is generic only in the type stubs, so it cannot take type arguments at run time.
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    broker_url = settings.redis_url or "memory://"
    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=broker_url,
        broker_connection_max_retries=None,
        broker_transport_options={
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_always_eager=settings.celery_task_always_eager,
        task_eager_propagates=True,
        task_ignore_result=True,
    )
    if broker_url.startswith("rediss://"):
        # By default, Celery accepts any certificate.
        celery.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    celery.set_default()
    app.extensions["celery"] = celery
