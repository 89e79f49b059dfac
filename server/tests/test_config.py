import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from pydantic import ValidationError
from sqlalchemy import inspect

from scrubset.config import Settings
from scrubset.database import Base, db
from tests.support.databases import create_temporary_database


@pytest.mark.parametrize("secret", [None, "too-short"])
def test_settings_require_a_long_secret(settings, secret):
    with pytest.raises(ValidationError, match="jwt_secret_key"):
        Settings(**{**dict(settings), "jwt_secret_key": secret})


def test_settings_require_redis_unless_tasks_run_inline(settings):
    with pytest.raises(ValidationError, match="REDIS_URL"):
        Settings(**{**dict(settings), "celery_task_always_eager": False})


def test_migrations_match_the_models(app):
    with app.app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_migrations_downgrade_to_an_empty_database(create_configured_app):
    with (
        create_temporary_database() as database_url,
        create_configured_app(database_url=database_url).app_context(),
    ):
        flask_migrate.upgrade()

        flask_migrate.downgrade(revision="base")

        assert inspect(db.engine).get_table_names() == ["alembic_version"]
