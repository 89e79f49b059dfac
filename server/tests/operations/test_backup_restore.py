"""Follows the backup and restore procedure of docs/deployment.md with a real dump."""

import subprocess

import pytest

from tests.support.changes import (
    build_edit,
    build_new_card,
    build_new_case,
    build_new_milestone,
    build_timestamp,
)
from tests.support.databases import create_temporary_database

CARD_METADATA_FIELDS = {"teamId", "deletedAt", "verifiedAt"}


@pytest.fixture
def create_backup(settings, tmp_path):
    command = ["pg_dump", "--format=custom", "--file", tmp_path / "dump", settings.database_url]
    return lambda: subprocess.run(command, check=True)


@pytest.fixture
def restore_backup(create_configured_app, tmp_path):
    """Returns a function that restores into a new database and points the clients at it."""
    with create_temporary_database() as url:

        def restore_and_reset_epoch(*clients):
            options = ["--single-transaction", "--no-owner", "--dbname", url]
            subprocess.run(["pg_restore", *options, tmp_path / "dump"], check=True)
            restored_app = create_configured_app(database_url=url)
            restored_app.test_cli_runner().invoke(args="sync reset-epoch", catch_exceptions=False)
            for client in clients:
                client.application = restored_app

        yield restore_and_reset_epoch


def upload_records_again(client, records):
    """Pushes `records` as a device does after a 410."""
    for record in records:
        excluded_fields = CARD_METADATA_FIELDS if record["type"] == "card" else set()
        envelope = {
            "baseVersion": 0 if record["ownerId"] == str(client.user_id) else -1,
            "changedFields": list(record["data"].keys() - excluded_fields),
        }
        client.push_change(build_edit(record, record["updatedAt"]) | envelope)


def test_cursor_from_before_a_restore_returns_410(client, create_backup, restore_backup):
    create_backup()
    cursor = client.pull_page()["cursor"]
    restore_backup(client)

    pull = client.get("/sync/pull", query_string={"since": cursor})
    push = client.push_changes(build_new_card(), cursor=cursor)

    assert (pull.status_code, push.status_code, client.pull_page()["records"]) == (410, 410, [])


@pytest.mark.parametrize("order_devices", [iter, reversed])
def test_newer_records_survive_a_restore(client, create_backup, restore_backup, order_devices):
    changes = [build_new_card(), build_new_case(), build_new_milestone()]
    outdated_records = [client.save_record(change) for change in changes]
    card, case, milestone = outdated_records
    create_backup()
    client.push_changes(
        build_edit(card, notes="Edited"),
        build_edit(case, status="completed", completedAt=build_timestamp(), orName="OR 9"),
        build_edit(milestone, at=build_timestamp()),
        build_new_card(),
        build_new_case(),
        build_new_milestone(),
    )
    current_records = client.pull_page()["records"]
    restore_backup(client)

    for device_records in order_devices([outdated_records, current_records]):
        upload_records_again(client, device_records)

    restored_data = [client.pull_record(record["id"])["data"] for record in current_records]
    assert restored_data == [record["data"] for record in current_records]


def test_teammate_cannot_take_over_a_card_that_the_backup_lacks(
    create_client, insert_team, create_backup, restore_backup
):
    owner, editor = create_client(plan="premium"), create_client(plan="premium")
    team_id = insert_team(owner, editors=[editor])
    create_backup()
    card = owner.create_card(teamId=team_id)
    restore_backup(owner, editor)

    upload_records_again(editor, [card])
    upload_records_again(owner, [card])

    assert editor.pull_record(card["id"])["ownerId"] == str(owner.user_id)
