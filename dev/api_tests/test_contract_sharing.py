import pytest

from tests.support.changes import build_edit, generate_id
from tests.support.teams import create_team, join_team
from tests.support.templates import (
    build_payload,
    build_publish_request,
    download_template,
    publish_template,
    search_titles,
)


@pytest.fixture
def team(sign_in):
    return create_team(sign_in(plan="premium"))


def test_paid_routes_return_402_on_the_free_plan(client, premium_client, team):
    responses = [
        client.post("/teams", json={"id": generate_id(), "name": "Ortho"}),
        join_team(client, team.fetch_team()["inviteCode"]),
        client.push_changes(build_edit(client.create_card(), teamId=team.id)),
        client.post("/templates", json=build_publish_request(client.create_card()["id"])),
        download_template(client, publish_template(premium_client)),
    ]

    assert {response.status_code for response in responses} == {402}


def test_joining_delivers_the_membership_and_older_cards(premium_client, team):
    card = team.owner.create_card(teamId=team.id)

    join_team(premium_client, team.fetch_team()["inviteCode"].lower())

    page = premium_client.pull_page()
    assert page["records"] == [card]
    assert page["memberships"] == [{"teamId": team.id, "teamName": "Main OR", "role": "viewer"}]


def test_wrong_invite_code_is_refused(premium_client):
    assert join_team(premium_client, "00000000").json["error"]["code"] == "invalid_invite_code"


@pytest.mark.parametrize(("role", "expected_status"), [("viewer", 403), ("editor", 200)])
def test_role_decides_who_edits_a_shared_card(premium_client, team, role, expected_status):
    card = team.owner.create_card(teamId=team.id)
    team.add_member(premium_client, role)

    response = premium_client.push_changes(build_edit(card, notes="Edited"))

    assert response.status_code == expected_status


def test_deleting_the_account_of_the_owner_dissolves_the_team(premium_client, team):
    owner_card = team.owner.create_card(teamId=team.id)
    team.add_member(premium_client, "editor").create_card(teamId=team.id)

    team.owner.delete("/account")

    page = premium_client.pull_page()
    assert [record["data"]["teamId"] for record in page["records"]] == [None]
    assert page["removals"] == [{"type": "card", "id": owner_card["id"]}]


def test_free_user_finds_and_previews_a_template(client, premium_client):
    template = publish_template(premium_client, title="Whipple", specialty="Hepatobiliary")

    assert search_titles(client, q="whip", specialty="hepatobiliary") == ["Whipple"]
    assert search_titles(client, q="whip", mine="true") == []
    assert client.get(f"/templates/{template['id']}").json == template | {"isMine": False}


def test_download_makes_a_private_card_without_the_surgeon(premium_client, sign_in):
    template = publish_template(sign_in(plan="premium"), payload=build_payload(surgeonName="Chen"))

    card = download_template(premium_client, template).json

    assert card["data"]["surgeonName"] is None
    assert premium_client.pull_page()["records"] == [card]


def test_retried_download_counts_once(premium_client):
    template = publish_template(premium_client)
    card = download_template(premium_client, template).json

    assert download_template(premium_client, template, card["id"]).json == card
    assert premium_client.get(f"/templates/{template['id']}").json["downloads"] == 1


def test_only_the_author_withdraws_a_template(client, premium_client):
    path = f"/templates/{publish_template(premium_client)['id']}"

    responses = [client.delete(path), premium_client.delete(path), client.get(path)]

    assert [response.status_code for response in responses] == [403, 204, 404]
