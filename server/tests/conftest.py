from contextlib import ExitStack
from datetime import timedelta
from uuid import uuid4

import flask_migrate
import pytest
import time_machine
from aiosmtpd.controller import Controller

from scrubset import create_app
from scrubset.accounts.models import User
from scrubset.auth.sessions import start_session
from scrubset.clock import get_current_time
from scrubset.config import Settings
from scrubset.database import Base, db
from scrubset.sync.models import SyncEpoch
from scrubset.teams.models import Team, TeamMember
from tests.support.clients import UserClient
from tests.support.databases import create_temporary_database
from tests.support.mailbox import Mailbox
from tests.support.network import LOOPBACK_HOST, find_free_port


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Mailbox(), LOOPBACK_HOST, find_free_port(), ready_timeout=60)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def mailbox(smtp_server):
    smtp_server.handler.messages.clear()
    smtp_server.handler.remaining_failure_count = 0
    return smtp_server.handler


@pytest.fixture(scope="session")
def settings(smtp_server):
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            jwt_secret_key=uuid4().hex,
            mail_server=smtp_server.hostname,
            mail_port=smtp_server.port,
            mail_use_tls=False,
            mail_username=None,
            mail_default_sender="sign-in@example.com",
            redis_url=None,
            celery_task_always_eager=True,
        )


@pytest.fixture(scope="session")
def migrated_app(settings):
    app = create_app(settings)
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def app(migrated_app):
    """The app on an empty database. No app context is active, so each request has its own."""
    yield migrated_app
    with migrated_app.app_context():
        for table in reversed(Base.metadata.sorted_tables):
            if table is not SyncEpoch.__table__:
                db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    """Returns a function that creates a user from column values and signs that user in."""

    def create_user_client(**columns):
        with app.app_context():
            user = User(**{"email": f"{uuid4().hex}@example.com", **columns})
            db.session.add(user)
            db.session.flush()
            return UserClient(app, start_session(user))

    return create_user_client


@pytest.fixture
def client(create_client):
    """A signed-in user on the free plan."""
    return create_client()


@pytest.fixture
def insert_team(app):
    """Returns a function that stores a team of clients and returns its id as text."""

    def insert_team_rows(owner, editors=(), viewers=()):
        team_id = uuid4()
        invite_code = team_id.hex[:8].upper()
        clients_by_role = {"owner": [owner], "editor": editors, "viewer": viewers}
        with app.app_context():
            db.session.add(
                Team(id=team_id, name="Main OR", owner_id=owner.user_id, invite_code=invite_code)
            )
            db.session.flush()
            db.session.add_all(
                TeamMember(team_id=team_id, user_id=member.user_id, role=role)
                for role, members in clients_by_role.items()
                for member in members
            )
            db.session.commit()
        return str(team_id)

    return insert_team_rows


@pytest.fixture
def advance_clock():
    """Returns a function that moves the clock forward by its `timedelta` arguments."""
    with ExitStack() as stack:
        yield lambda **offset: stack.enter_context(
            time_machine.travel(get_current_time() + timedelta(**offset))
        )


@pytest.fixture
def create_configured_app(app, settings):
    """Returns a function that creates another app on the same database, with other settings."""
    created_apps = []

    def create_app_with_overrides(**overrides):
        created_apps.append(create_app(settings.model_copy(update=overrides)))
        return created_apps[-1]

    yield create_app_with_overrides
    for created_app in created_apps:
        with created_app.app_context():
            db.engine.dispose()
    # Celery's current app is global, and each new app replaces it.
    app.extensions["celery"].set_current()
    app.extensions["celery"].set_default()
