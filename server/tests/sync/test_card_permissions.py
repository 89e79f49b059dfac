import pytest
from sqlalchemy import update

from scrubset.accounts.models import User
from scrubset.clock import get_current_time
from scrubset.database import db
from tests.support.changes import build_edit, build_new_card, build_timestamp, generate_id


def expire_plan(app, client):
    with app.app_context():
        statement = update(User).where(User.id == client.user_id)
        db.session.execute(statement.values(plan_expires_at=get_current_time()))
        db.session.commit()


def test_editors_change_reaches_the_team_with_their_name(editor, viewer, shared_card):
    cursor = viewer.pull_page()["cursor"]

    editor.save_record(build_edit(shared_card, notes="Edited"))

    [record] = viewer.pull_page(cursor)["records"]
    assert (record["data"]["notes"], record["data"]["updatedByName"]) == ("Edited", "Editor")
    assert record["ownerId"] == shared_card["ownerId"]


def test_viewers_edit_returns_403_and_is_copied(viewer, shared_card):
    result = viewer.push_change(build_edit(shared_card, notes="Edited"))

    assert (result["status"], result["error"]["code"]) == (403, "read_only")
    assert viewer.pull_record(shared_card["id"]) == shared_card
    assert viewer.pull_copied_notes() == ["Edited"]


@pytest.mark.parametrize("base_version", [-1, 0, 1])
def test_stranger_can_neither_change_nor_read_a_card(client, owner, shared_card, base_version):
    change = build_new_card() | {"id": shared_card["id"], "baseVersion": base_version}

    result = client.push_change(change)

    assert (result["status"], result.get("version")) == (403, None)
    assert owner.pull_record(shared_card["id"]) == shared_card
    assert shared_card["data"]["notes"] not in client.get("/sync/pull").text


@pytest.mark.parametrize(
    ("sender_name", "fields"),
    [
        ("editor", {"deletedAt": build_timestamp()}),
        ("editor", {"teamId": None}),
        ("viewer", {"verifiedAt": build_timestamp()}),
        ("client", {"deletedAt": build_timestamp()}),
        ("owner", {"teamId": generate_id()}),
    ],
)
def test_forbidden_metadata_change_returns_403(request, owner, shared_card, sender_name, fields):
    sender = request.getfixturevalue(sender_name)

    result = sender.push_change(build_edit(shared_card, **fields))

    assert (result["status"], sender.pull_conflicted_copies()) == (403, [])
    assert owner.pull_record(shared_card["id"]) == shared_card


def test_editor_cannot_move_a_teammates_card_to_another_team(editor, shared_card, insert_team):
    result = editor.push_change(build_edit(shared_card, teamId=insert_team(editor)))

    assert (result["status"], editor.pull_record(shared_card["id"])) == (403, shared_card)


def test_content_applies_although_the_metadata_is_forbidden(editor, shared_card):
    change = build_edit(shared_card, notes="Edited", deletedAt=build_timestamp())

    result = editor.push_change(change)

    data = editor.pull_record(shared_card["id"])["data"]
    assert (result["error"]["code"], result["version"]) == ("metadata_forbidden", 2)
    assert (data["notes"], data["deletedAt"]) == ("Edited", None)


@pytest.mark.parametrize(("sender_name", "expected_status"), [("client", 402), ("viewer", 403)])
def test_refused_share_creates_the_card_as_private(request, team_id, sender_name, expected_status):
    sender = request.getfixturevalue(sender_name)
    change = build_new_card(teamId=team_id)

    result = sender.push_change(change)

    assert (result["status"], result["version"]) == (expected_status, 1)
    assert sender.pull_record(change["id"])["data"]["teamId"] is None


def test_unsharing_sends_a_removal_to_the_other_members(owner, viewer, shared_card):
    cursor = viewer.pull_page()["cursor"]

    owner.save_record(build_edit(shared_card, teamId=None))

    page = viewer.pull_page(cursor)
    assert (page["records"], page["removals"]) == ([], [{"type": "card", "id": shared_card["id"]}])


def test_stale_edit_does_not_share_the_card_again(owner, shared_card):
    owner.save_record(build_edit(shared_card, teamId=None))

    record = owner.save_record(build_edit(shared_card, notes="Edited"))

    assert record["data"]["teamId"] is None


def test_team_owner_can_unshare_a_members_card(owner, editor, team_id):
    card = editor.create_card(teamId=team_id)

    owner.push_change(build_edit(card, teamId=None))

    assert editor.pull_record(card["id"])["data"]["teamId"] is None
    assert owner.pull_record(card["id"]) is None


def test_team_owner_can_delete_a_members_card(owner, editor, team_id):
    card = editor.create_card(teamId=team_id)

    owner.push_change(build_edit(card, deletedAt=build_timestamp()))

    assert editor.pull_record(card["id"])["data"]["deletedAt"] is not None


@pytest.mark.parametrize("fields", [{"notes": "Edited"}, {"deletedAt": build_timestamp()}])
def test_shared_card_is_read_only_after_the_plan_expires(app, owner, shared_card, fields):
    expire_plan(app, owner)

    result = owner.push_change(build_edit(shared_card, **fields))

    assert (result["status"], owner.pull_record(shared_card["id"])) == (403, shared_card)


def test_shared_card_keeps_updating_after_the_plan_expires(app, owner, editor, shared_card):
    expire_plan(app, editor)

    expected_card = owner.save_record(build_edit(shared_card, notes="Edited"))

    assert editor.pull_record(shared_card["id"]) == expected_card


def test_own_card_can_be_unshared_and_edited_after_the_plan_expires(app, owner, shared_card):
    expire_plan(app, owner)

    record = owner.save_record(build_edit(shared_card, teamId=None, notes="Edited"))

    assert (record["data"]["teamId"], record["data"]["notes"]) == (None, "Edited")
