from sqlalchemy import delete

from scrubset.accounts.models import User
from scrubset.database import db
from tests.support.changes import build_edit, build_timestamp


def test_later_stale_edit_wins_and_the_stored_content_is_copied(client, card):
    client.save_record(build_edit(card, build_timestamp(minutes=-5), notes="Earlier"))

    result = client.push_change(build_edit(card, notes="Later"))

    assert (result["status"], result["version"]) == (409, 3)
    assert client.pull_record(card["id"])["data"]["notes"] == "Later"
    assert client.pull_copied_notes() == ["Earlier"]


def test_earlier_stale_edit_loses_and_is_copied(client, card):
    expected_card = client.save_record(build_edit(card, notes="Later"))

    result = client.push_change(build_edit(card, build_timestamp(minutes=-5), notes="Earlier"))

    assert (result["status"], result.get("version")) == (409, None)
    assert client.pull_record(card["id"]) == expected_card
    assert client.pull_copied_notes() == ["Earlier"]


def test_stored_content_wins_a_tie(client, card):
    updated_at = build_timestamp()
    client.save_record(build_edit(card, updated_at, notes="Stored"))

    client.push_change(build_edit(card, updated_at, notes="Pushed"))

    assert client.pull_copied_notes() == ["Pushed"]


def test_identical_content_on_a_stale_base_is_not_a_conflict(client, card):
    client.save_record(build_edit(card, notes="Same"))

    result = client.push_change(build_edit(card, notes="Same"))

    assert (result["status"], result["version"], client.pull_copied_notes()) == (200, 2, [])


def test_copy_is_a_private_card_of_the_losing_author(owner, editor, shared_card):
    editor.save_record(build_edit(shared_card, build_timestamp(minutes=-5), notes="Editor's"))

    owner.push_change(build_edit(shared_card, notes="Owner's"))

    [copy] = editor.pull_conflicted_copies()
    assert (copy["ownerId"], copy["data"]["teamId"]) == (str(editor.user_id), None)
    assert copy["data"]["conflictOfId"] == shared_card["id"]
    assert owner.pull_copied_notes() == []


def test_copy_goes_to_the_cards_owner_if_the_losing_author_is_gone(app, owner, editor, shared_card):
    editor.save_record(build_edit(shared_card, build_timestamp(minutes=-5), notes="Editor's"))
    with app.app_context():
        db.session.execute(delete(User).where(User.id == editor.user_id))
        db.session.commit()

    owner.push_change(build_edit(shared_card, notes="Owner's"))

    assert owner.pull_copied_notes() == ["Editor's"]


def test_edit_after_a_delete_is_copied_and_leaves_the_card_deleted(client, card):
    deleted_card = client.save_record(build_edit(card, deletedAt=build_timestamp()))

    result = client.push_change(build_edit(card, notes="Edited"))

    assert (result["status"], result["error"]["code"]) == (409, "card_deleted")
    assert client.pull_record(card["id"]) == deleted_card
    assert client.pull_copied_notes() == ["Edited"]


def test_delete_after_an_edit_keeps_the_edit_in_the_deleted_card(client, card):
    client.save_record(build_edit(card, notes="Edited"))

    result = client.push_change(build_edit(card, deletedAt=build_timestamp()))

    [record] = client.pull_page()["records"]
    assert (result["status"], result.get("version")) == (200, None)
    assert record["data"]["notes"] == "Edited"
    assert record["data"]["deletedAt"] is not None


def test_one_change_can_edit_and_delete(client, card):
    record = client.save_record(build_edit(card, notes="Edited", deletedAt=build_timestamp()))

    assert record["data"]["notes"] == "Edited"
    assert record["data"]["deletedAt"] is not None


def test_one_change_can_restore_and_edit(client):
    card = client.create_card(deletedAt=build_timestamp())

    record = client.save_record(build_edit(card, notes="Edited", deletedAt=None))

    assert (record["data"]["notes"], record["data"]["deletedAt"]) == ("Edited", None)


def test_metadata_change_keeps_the_version_and_updated_at(client, card):
    verified_at = build_timestamp()

    record = client.save_record(build_edit(card, verifiedAt=verified_at))

    assert record == card | {"data": card["data"] | {"verifiedAt": verified_at}}


def test_slow_device_clock_does_not_backdate_a_deletion(client, card):
    record = client.save_record(build_edit(card, deletedAt=build_timestamp(days=-365)))

    assert record["data"]["deletedAt"] > build_timestamp(minutes=-1)
