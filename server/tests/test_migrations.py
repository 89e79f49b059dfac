import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from scrubset.database import Base, db
from tests.support.changes import build_item
from tests.support.databases import create_temporary_database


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


def test_upgrade_refuses_a_latin1_database(create_configured_app, caplog):
    with (
        create_temporary_database("ENCODING 'LATIN1' LOCALE 'C'") as database_url,
        create_configured_app(database_url=database_url).app_context(),
        pytest.raises(SystemExit),
    ):
        flask_migrate.upgrade()

    assert "is LATIN1; expected UTF8" in caplog.text


def test_lz4_migration_keeps_an_existing_card(app, client):
    with app.app_context():
        flask_migrate.downgrade(revision="0004")
    card = client.create_card(items=[build_item() for _ in range(100)])

    with app.app_context():
        flask_migrate.upgrade()

    assert client.pull_record(card["id"]) == card
