import logging
from http import HTTPStatus
from typing import Any

from celery import shared_task
from celery.exceptions import OperationalError, Retry

from scrubset.errors import ApiError
from scrubset.mail import send_email

CODE_LIFETIME_MINUTES = 10

logger = logging.getLogger(__name__)


# SMTP errors are subclasses of OSError. The retries span 126 seconds, well within the code's
# lifetime. Celery's jitter can shorten each delay to 0, so that a brief outage exhausts them.
@shared_task(
    autoretry_for=(OSError,), retry_backoff=2, retry_jitter=False, max_retries=6, acks_late=True
)
def send_code_email(email: str, code: str) -> None:
    body = (
        f"Your Scrubset sign-in code is {code}\n\n"
        f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    send_email(email, "Your Scrubset sign-in code", body)


def enqueue_code_email(email: str, code: str) -> None:
    """Raises 503 if the broker is unreachable or, with inline tasks, the SMTP server is."""
    # `argsrepr` replaces the arguments in Celery's logs and events.
    options: dict[str, Any] = {"argsrepr": "(redacted)", "expires": CODE_LIFETIME_MINUTES * 60}
    try:
        send_code_email.apply_async((email, code), **options)
    except (OperationalError, Retry) as error:
        logger.exception("Failed to enqueue a sign-in email")
        message = "The sign-in email could not be sent; retry the request"
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", message) from error
