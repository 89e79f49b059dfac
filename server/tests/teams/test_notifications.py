import pytest

from tests.support.teams import create_team, join_team


@pytest.fixture
def notified_ids(app, editor, stranger, monkeypatch):
    user_ids = set()
    hub = app.extensions["socket_hub"]
    monkeypatch.setattr(hub, "notify_users", lambda ids, _excluded_socket_id: user_ids.update(ids))
    return user_ids


def test_creation_notifies_the_owner(stranger, notified_ids):
    create_team(stranger)

    assert notified_ids == {stranger.user_id}


def test_joining_notifies_the_new_member(team, stranger, notified_ids):
    join_team(stranger, team.fetch_team()["inviteCode"])

    assert notified_ids == {stranger.user_id}


def test_role_change_notifies_the_member(team, editor, notified_ids):
    team.set_role(editor, "viewer")

    assert notified_ids == {editor.user_id}


def test_removal_notifies_the_member(team, editor, notified_ids):
    team.remove_member(editor)

    assert notified_ids == {editor.user_id}


def test_renaming_notifies_all_members(team, owner, editor, notified_ids):
    owner.patch(team.path, json={"name": "Day surgery"})

    assert notified_ids == {owner.user_id, editor.user_id}


def test_dissolution_notifies_all_members(team, owner, editor, notified_ids):
    owner.delete(team.path)

    assert notified_ids == {owner.user_id, editor.user_id}


def test_plan_change_notifies_the_member(app, editor, notified_ids):
    app.test_cli_runner().invoke(args=["plans", "grant", editor.email, "free"])

    assert notified_ids == {editor.user_id}
