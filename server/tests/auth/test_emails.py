import pytest
from celery.signals import task_retry

from scrubset.auth.emails import send_code_email


@pytest.fixture
def retry_delays():
    delays = []

    def record_delay(reason, **_details):
        delays.append(reason.when)

    task_retry.connect(record_delay)
    yield delays
    task_retry.disconnect(record_delay)


def test_code_email_is_retried_for_two_minutes(app, mailbox, retry_delays, monkeypatch):
    # An inline task that does not propagate its errors runs each retry without the delay.
    monkeypatch.setitem(app.extensions["celery"].conf, "task_eager_propagates", False)
    mailbox.remaining_failure_count = 6

    send_code_email.delay("nurse@example.com", "12345678")

    assert retry_delays == [2, 4, 8, 16, 32, 64]
    assert mailbox.get_latest_code() == "12345678"
