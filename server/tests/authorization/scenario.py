"""One team with a user in each role, against which the authorization tables run."""

from dataclasses import dataclass
from uuid import uuid4

from scrubset.auth.service import get_or_create_user
from scrubset.auth.sessions import start_session
from tests.support.changes import build_edit, build_new_case, build_new_milestone, build_timestamp
from tests.support.clients import UserClient
from tests.support.teams import TeamHandle, create_team
from tests.support.templates import publish_template

# The order of the columns in the tables.
SIGNED_IN_ROLES = ("stranger", "removed", "viewer", "editor", "owner")
SIGNED_OUT_ROLES = ("anonymous", "deleted")
PAID_PLANS = ("premium", "enterprise")


@dataclass(frozen=True)
class Statuses:
    """The expected status for each of `SIGNED_IN_ROLES`, with and without a current paid plan."""

    paid: tuple[int, ...]
    unpaid: tuple[int, ...]

    def get_status(self, role, plan):
        if role in SIGNED_OUT_ROLES:
            return 401
        statuses = self.paid if plan in PAID_PLANS else self.unpaid
        return statuses[SIGNED_IN_ROLES.index(role)]


def expect_statuses(paid, unpaid=None):
    """A single status applies to every role. `unpaid` defaults to `paid`."""
    rows = (paid, unpaid or paid)
    role_count = len(SIGNED_IN_ROLES)
    return Statuses(*(row if isinstance(row, tuple) else (row,) * role_count for row in rows))


class Actor:
    """A premium user with one record of each kind. Without `team_id`, all cards are private."""

    def __init__(self, client, team_id):
        self.client = client
        self.private_card = client.create_card()
        self.shared_card = client.create_card(teamId=team_id)
        deletion = build_edit(client.create_card(teamId=team_id), deletedAt=build_timestamp())
        self.deleted_card = client.save_record(deletion)
        self.case = client.save_record(build_new_case())
        self.milestone = client.save_record(build_new_milestone(caseId=self.case["id"]))
        self.template = publish_template(client)


@dataclass(frozen=True)
class Scenario:
    team: TeamHandle
    invite_code: str
    # An editor whose records the actors try to change.
    peer: Actor
    actors_by_role: dict[str, Actor]


def build_scenario(app):
    team = create_team(create_premium_client(app))
    actors = {
        role: Actor(team.add_member(create_premium_client(app), "editor"), team.id)
        for role in ("peer", "removed", "viewer", "editor", *SIGNED_OUT_ROLES)
    }
    actors["owner"] = Actor(team.owner, team.id)
    actors["stranger"] = Actor(create_premium_client(app), None)
    team.set_role(actors["viewer"].client, "viewer")
    team.remove_member(actors["removed"].client)
    actors["deleted"].client.delete("/account")
    del actors["anonymous"].client.environ_base["HTTP_AUTHORIZATION"]
    actors["anonymous"].client.refresh_token = ""
    return Scenario(team, team.fetch_team()["inviteCode"], actors.pop("peer"), actors)


def create_premium_client(app):
    with app.app_context():
        user = get_or_create_user(f"{uuid4().hex}@example.com")
        user.plan = "premium"
        return UserClient(app, start_session(user))
