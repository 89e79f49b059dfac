from typing import Any

from celery import Celery, Task
from flask import Flask

from scrubset.config import Settings

BROKER_TIMEOUT_SECONDS = 2


def init_task_queue(app: Flask, settings: Settings) -> None:
    # Task is generic only in the type stubs, so it cannot take type arguments at run time.
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url or "memory://",
        broker_connection_max_retries=None,
        broker_transport_options={"socket_connect_timeout": BROKER_TIMEOUT_SECONDS},
        task_always_eager=settings.celery_task_always_eager,
        task_eager_propagates=True,
        task_ignore_result=True,
    )
    celery.set_default()
    app.extensions["celery"] = celery
