from contextlib import contextmanager
from uuid import uuid4

import flask_migrate
import pytest

from dev.fake_api.app import create_fake_app
from dev.server.app import create_dev_app
from dev.server.databases import create_throwaway_database
from dev.server.mail_sink import start_mail_sink
from dev.server.sign_in_codes import SignInCodeLog
from scrubset.auth.schemas import SignInResponse
from scrubset.database import db
from tests.support.clients import UserClient


@contextmanager
def create_server_app():
    code_log = SignInCodeLog()
    with create_throwaway_database() as database_url:
        app = create_dev_app(database_url, start_mail_sink(code_log, 0), code_log)
        with app.app_context():
            flask_migrate.upgrade()
        yield app
        with app.app_context():
            db.engine.dispose()


@pytest.fixture(scope="module", params=["server", "fake"])
def app(request):
    """Runs each test against both the development server and the fake API."""
    if request.param == "fake":
        yield create_fake_app()
    else:
        with create_server_app() as app:
            yield app


@pytest.fixture
def sign_in(app):
    """Returns a function that signs in as `email`, by default as a new user."""

    def sign_in_user(email=None, plan=None):
        body = {"email": email or f"{uuid4().hex}@example.com"}
        session = app.test_client().post("/dev/sessions", json=body).json
        client = UserClient(app, SignInResponse.model_validate(session))
        if plan:
            client.post("/dev/purchases", json={"plan": plan})
        return client

    return sign_in_user


@pytest.fixture
def client(sign_in):
    return sign_in()


@pytest.fixture
def premium_client(sign_in):
    return sign_in(plan="premium")
