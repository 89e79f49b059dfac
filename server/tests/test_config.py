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
