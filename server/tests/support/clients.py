from flask.testing import FlaskClient

from scrubset.accounts.models import User
from scrubset.auth.sessions import start_session
from scrubset.database import db
from tests.support.changes import build_new_card


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


class UserClient(FlaskClient):
    """A test client that sends the access token of one session."""

    def __init__(self, app, session):
        super().__init__(app, app.response_class)
        self.user_id = session.user.id
        self.email = session.user.email
        self.access_token = session.access_token
        self.refresh_token = session.refresh_token
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {session.access_token}"

    def create_second_device(self):
        """Returns a client with a new session of the same user."""
        with self.application.app_context():
            return UserClient(self.application, start_session(db.session.get(User, self.user_id)))

    def log_out(self):
        return self.post("/auth/logout", headers=build_bearer_header(self.refresh_token))

    def refresh_session(self):
        return self.post("/auth/refresh", headers=build_bearer_header(self.refresh_token))

    def refresh_access_token(self):
        self.access_token = self.refresh_session().json["accessToken"]
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.access_token}"

    def push_changes(self, *changes, cursor=None):
        return self.post("/sync/push", json={"cursor": cursor, "changes": changes})

    def push_with_page(self, *changes, cursor=None):
        body = {"cursor": cursor, "changes": changes, "includePage": True}
        return self.post("/sync/push", json=body)

    def push_change(self, change):
        """Returns the change's result."""
        return self.push_changes(change).json["results"][0]

    def pull_page(self, since=None):
        response = self.get("/sync/pull", query_string={"since": since})
        assert response.status_code == 200
        return response.json

    def pull_record(self, record_id):
        """Returns the record, or None if the user does not see it."""
        records = self.pull_page()["records"]
        return next((record for record in records if record["id"] == record_id), None)

    def pull_conflicted_copies(self):
        records = self.pull_page()["records"]
        return [record for record in records if record["data"].get("conflictOfId")]

    def pull_copied_notes(self):
        return [copy["data"]["notes"] for copy in self.pull_conflicted_copies()]

    def save_record(self, change):
        """Pushes a change that must succeed and returns the record as pulled."""
        result = self.push_change(change)
        assert result["status"] == 200, result
        return self.pull_record(change["id"])

    def create_card(self, **fields):
        return self.save_record(build_new_card(**fields))
