import pytest

from scrubset.teams.invite_codes import generate_invite_code
from tests.support.changes import generate_id
from tests.support.teams import create_team, join_team


def test_creator_becomes_the_owner(owner):
    response = owner.post("/teams", json={"id": generate_id(), "name": " Ortho "})

    assert response.json["name"] == "Ortho"
    assert response.json["members"] == [
        {
            "userId": str(owner.user_id),
            "displayName": "Sam Lee",
            "userRole": "tech",
            "role": "owner",
        }
    ]


def test_retried_creation_makes_one_team(owner):
    body = {"id": generate_id(), "name": "Ortho"}
    first_response = owner.post("/teams", json=body)

    second_response = owner.post("/teams", json=body)

    assert second_response.json == first_response.json
    assert owner.get("/teams").json["teams"] == [first_response.json]


def test_creation_with_the_id_of_another_team_returns_409(team, stranger):
    response = stranger.post("/teams", json={"id": team.id, "name": "Other"})

    assert response.status_code == 409
    assert stranger.get("/teams").json["teams"] == []


@pytest.mark.parametrize("name", ["", "   ", "x" * 121, "OR\x00"])
def test_invalid_name_returns_a_field_error(owner, name):
    response = owner.post("/teams", json={"id": generate_id(), "name": name})

    assert list(response.json["error"]["fields"]) == ["name"]


def test_list_holds_only_the_teams_of_the_user(team, editor, stranger):
    create_team(stranger)

    assert editor.get("/teams").json["teams"] == [team.fetch_team()]


def test_list_does_not_reveal_email_addresses(owner, editor):
    assert owner.email not in editor.get("/teams").text


def test_members_pull_the_new_name(team, owner, editor):
    owner.patch(team.path, json={"name": "Day surgery"})

    assert editor.pull_page()["memberships"] == [
        {"teamId": team.id, "teamName": "Day surgery", "role": "editor"}
    ]


def test_replaced_invite_code_stops_working(team, owner, stranger):
    previous_code = team.fetch_team()["inviteCode"]

    current_code = owner.post(f"{team.path}/invite-code").json["inviteCode"]

    assert join_team(stranger, previous_code).status_code == 404
    assert join_team(stranger, current_code).status_code == 200


def test_invite_codes_have_eight_unambiguous_characters():
    codes = [generate_invite_code() for _ in range(200)]

    assert {len(code) for code in codes} == {8}
    assert set("".join(codes)).isdisjoint("0O1IL2Z5S8B")


def test_member_cannot_be_made_owner(team, editor):
    assert team.set_role(editor, "owner").status_code == 422


def test_owner_cannot_be_demoted(team, owner):
    assert team.set_role(owner, "viewer").json["error"]["code"] == "member_is_owner"


def test_owner_cannot_leave(team, owner):
    assert team.remove_member(owner).json["error"]["code"] == "member_is_owner"


def test_removing_a_non_member_changes_nothing(team, stranger):
    expected_team = team.fetch_team()

    response = team.remove_member(stranger)

    assert response.json["error"]["code"] == "member_not_found"
    assert team.fetch_team() == expected_team
