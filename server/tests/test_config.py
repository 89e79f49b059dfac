import pytest
from pydantic import ValidationError

from scrubset.config import Settings


@pytest.mark.parametrize("secret", [None, "too-short"])
def test_settings_require_a_long_secret(settings, secret):
    with pytest.raises(ValidationError, match="jwt_secret_key"):
        Settings(**{**dict(settings), "jwt_secret_key": secret})


def test_settings_require_redis_unless_tasks_run_inline(settings):
    with pytest.raises(ValidationError, match="REDIS_URL"):
        Settings(**{**dict(settings), "celery_task_always_eager": False})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("database_url", "localhost/scrubset"),
        ("redis_url", "localhost:6379"),
        ("mail_port", 65536),
        ("mail_default_sender", "Scrubset"),
    ],
)
def test_malformed_setting_is_refused_by_name(settings, name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(**{**dict(settings), name: value})


def test_sender_can_have_a_display_name(settings):
    sender = "Scrubset <sign-in@example.com>"

    parsed_settings = Settings(**{**dict(settings), "mail_default_sender": sender})

    assert parsed_settings.mail_default_sender == sender


@pytest.mark.parametrize("name", ["mail_username", "mail_password"])
def test_incomplete_mail_login_is_refused(settings, name):
    with pytest.raises(ValidationError, match="MAIL_USERNAME and MAIL_PASSWORD"):
        Settings(**{**dict(settings), name: "value"})
