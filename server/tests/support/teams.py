from dataclasses import dataclass

from tests.support.changes import generate_id
from tests.support.clients import UserClient


@dataclass(frozen=True)
class TeamHandle:
    """Manages a team through the API, as its owner."""

    id: str
    owner: UserClient

    @property
    def path(self):
        return f"/teams/{self.id}"

    def get_member_path(self, member):
        return f"{self.path}/members/{member.user_id}"

    def fetch_team(self):
        teams = self.owner.get("/teams").json["teams"]
        return next(team for team in teams if team["id"] == self.id)

    def add_member(self, member, role="viewer"):
        assert join_team(member, self.fetch_team()["inviteCode"]).status_code == 200
        assert self.set_role(member, role).status_code == 200
        return member

    def set_role(self, member, role):
        return self.owner.patch(self.get_member_path(member), json={"role": role})

    def remove_member(self, member):
        return self.owner.delete(self.get_member_path(member))


def create_team(owner):
    response = owner.post("/teams", json={"id": generate_id(), "name": "Main OR"})
    assert response.status_code == 200, response.json
    return TeamHandle(response.json["id"], owner)


def join_team(client, invite_code):
    return client.post("/teams/join", json={"inviteCode": invite_code})
