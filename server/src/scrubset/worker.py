"""Entry point of `celery --app scrubset.worker worker` and `celery --app scrubset.worker beat`."""

from celery import Celery
from celery.schedules import crontab
from celery.signals import setup_logging

from scrubset import create_app
from scrubset.logs import configure_json_logging
from scrubset.maintenance import delete_expired_rows, purge_expired_records

configure_json_logging()
celery: Celery = create_app().extensions["celery"]
celery.conf.beat_schedule = {
    "purge-expired-records": {"task": purge_expired_records.name, "schedule": crontab(minute=0)},
    "delete-expired-rows": {"task": delete_expired_rows.name, "schedule": crontab(minute=30)},
}


@setup_logging.connect
def _keep_logging_configuration(**_options: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""
