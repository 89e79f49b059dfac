from functools import partial

import pytest

from scrubset import limits
from scrubset.teams.service import MAX_WRONG_INVITE_CODES_PER_HOUR
from tests.support.changes import build_new_card
from tests.support.concurrency import run_concurrently
from tests.support.teams import join_team


@pytest.fixture
def invite_code(team):
    return team.fetch_team()["inviteCode"]


def test_new_member_is_a_viewer(stranger, invite_code):
    members = join_team(stranger, invite_code).json["members"]

    assert [member["role"] for member in members] == ["owner", "viewer"]


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0", "\n"])
def test_invite_code_takes_any_case_and_spacing(stranger, invite_code, separator):
    typed_code = f" {invite_code[:4].lower()}{separator}{invite_code[4:]} "

    assert join_team(stranger, typed_code).status_code == 200


def test_joining_again_keeps_the_role(editor, invite_code):
    members = join_team(editor, invite_code).json["members"]

    assert [member["role"] for member in members] == ["owner", "editor"]


def test_joining_delivers_older_shared_cards_only(owner, stranger, invite_code, shared_card):
    owner.create_card()
    stranger.create_card()
    cursor = stranger.pull_page()["cursor"]

    join_team(stranger, invite_code)

    assert stranger.pull_page(cursor)["records"] == [shared_card]


def test_joining_delivers_cards_that_are_shared_concurrently(team, owner, stranger, invite_code):
    changes = [build_new_card(teamId=team.id) for _ in range(6)]
    pushes = [partial(owner.push_change, change) for change in changes]

    run_concurrently(*pushes[:3], partial(join_team, stranger, invite_code), *pushes[3:])

    assert len(stranger.pull_page()["records"]) == len(changes)


def test_concurrent_joins_do_not_exceed_the_member_limit(create_client, invite_code, monkeypatch):
    monkeypatch.setattr(limits, "MAX_MEMBERS_PER_TEAM", 3)
    joins = [partial(join_team, create_client(plan="premium"), invite_code) for _ in range(4)]

    responses = run_concurrently(*joins)

    assert sorted(response.status_code for response in responses) == [200, 200, 409, 409]


def exhaust_invite_code_guesses(client):
    for _ in range(MAX_WRONG_INVITE_CODES_PER_HOUR):
        assert join_team(client, "00000000").json["error"]["code"] == "invalid_invite_code"


def test_wrong_invite_codes_are_limited(stranger, invite_code):
    exhaust_invite_code_guesses(stranger)

    assert join_team(stranger, invite_code).status_code == 429


def test_wrong_invite_codes_do_not_limit_another_user(create_client, stranger, invite_code):
    exhaust_invite_code_guesses(stranger)

    assert join_team(create_client(plan="premium"), invite_code).status_code == 200


def test_correct_invite_codes_are_not_limited(stranger, invite_code):
    for _ in range(MAX_WRONG_INVITE_CODES_PER_HOUR):
        join_team(stranger, invite_code)

    assert join_team(stranger, invite_code).status_code == 200
