import pytest

from tests.support.changes import build_edit
from tests.support.concurrency import run_concurrently
from tests.support.teams import join_team


@pytest.fixture(params=["leave", "remove", "dissolve", "delete_owner_account"])
def end_membership(request, team, owner, editor):
    """Returns a function that ends the membership of `editor`, in each of the possible ways."""
    client, path = {
        "leave": (editor, team.get_member_path(editor)),
        "remove": (owner, team.get_member_path(editor)),
        "dissolve": (owner, team.path),
        "delete_owner_account": (owner, "/account"),
    }[request.param]
    return lambda: client.delete(path)


def test_former_member_pulls_removals(editor, shared_card, end_membership):
    cursor = editor.pull_page()["cursor"]

    end_membership()

    page = editor.pull_page(cursor)
    assert page["removals"] == [{"type": "card", "id": shared_card["id"]}]
    assert page["memberships"] == []


def test_concurrent_pulls_each_return_the_removal(team, owner, editor, shared_card):
    cursor = editor.pull_page()["cursor"]
    owner.delete(team.path)

    pages = run_concurrently(*[lambda: editor.pull_page(cursor)] * 4)

    assert [page["removals"] for page in pages] == [[{"type": "card", "id": shared_card["id"]}]] * 4


def test_pull_ends_after_a_departure_that_changes_no_card(editor, end_membership):
    cursor = editor.pull_page()["cursor"]

    end_membership()

    assert editor.pull_page(cursor)["hasMore"] is False


def test_cards_of_a_former_member_become_private(team, editor, end_membership):
    card = editor.create_card(teamId=team.id)
    cursor = editor.pull_page()["cursor"]

    end_membership()

    assert editor.pull_page(cursor)["records"] == [card | {"data": card["data"] | {"teamId": None}}]


def test_edit_queued_by_a_former_member_becomes_a_private_copy(editor, shared_card, end_membership):
    change = build_edit(shared_card, notes="Queued offline")
    end_membership()

    editor.push_change(change)

    [copy] = editor.pull_conflicted_copies()
    assert (copy["data"]["notes"], copy["data"]["teamId"]) == ("Queued offline", None)


def test_edit_queued_before_a_demotion_becomes_a_private_copy(team, owner, editor, shared_card):
    change = build_edit(shared_card, notes="Queued offline")
    team.set_role(editor, "viewer")

    editor.push_change(change)

    assert editor.pull_copied_notes() == ["Queued offline"]
    assert owner.pull_page()["records"] == [shared_card]


def test_edit_queued_before_an_expiry_becomes_a_private_copy(app, owner, editor, shared_card):
    change = build_edit(shared_card, notes="Queued offline")
    app.test_cli_runner().invoke(args=f"plans grant {editor.email} premium --expires-at 2020-01-01")

    editor.push_change(change)

    assert editor.pull_copied_notes() == ["Queued offline"]
    assert owner.pull_page()["records"] == [shared_card]


def test_remaining_members_lose_the_cards_of_a_former_member(team, owner, editor):
    card = editor.create_card(teamId=team.id)
    cursor = owner.pull_page()["cursor"]

    editor.delete(team.get_member_path(editor))

    assert owner.pull_page(cursor)["removals"] == [{"type": "card", "id": card["id"]}]


def test_removed_member_cannot_rejoin_with_the_known_code(team, editor):
    invite_code = team.fetch_team()["inviteCode"]

    team.remove_member(editor)

    assert join_team(editor, invite_code).status_code == 404


def test_rejoining_delivers_the_cards_again(team, editor, shared_card):
    team.remove_member(editor)
    cursor = editor.pull_page()["cursor"]

    team.add_member(editor)

    assert editor.pull_page(cursor)["records"] == [shared_card]
