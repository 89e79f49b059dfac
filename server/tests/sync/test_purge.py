import pytest

from scrubset.maintenance import purge_expired_records
from scrubset.sync.locks import MAX_RECORD_LOCKS
from tests.support.changes import (
    build_edit,
    build_new_card,
    build_new_case,
    build_new_milestone,
    build_timestamp,
)


@pytest.fixture
def run_purge_after(advance_clock):
    """Returns a function that lets days pass, purges, and renews the clients' access tokens."""

    def advance_and_purge(day_count, *clients):
        advance_clock(days=day_count)
        purge_expired_records.delay()
        for client in clients:
            client.refresh_access_token()

    return advance_and_purge


def test_deleted_card_can_be_restored_after_29_days(client, run_purge_after):
    card = client.create_card(deletedAt=build_timestamp())
    run_purge_after(29, client)

    record = client.save_record(build_edit(card, deletedAt=None))

    assert record["data"]["deletedAt"] is None


@pytest.mark.parametrize("build_change", [build_new_card, build_new_case, build_new_milestone])
def test_only_deleted_records_are_purged_after_30_days(client, run_purge_after, build_change):
    live_record = client.save_record(build_change())
    deleted_count = MAX_RECORD_LOCKS + 1
    client.push_changes(*(build_change(deletedAt=build_timestamp()) for _ in range(deleted_count)))
    cursor = client.pull_page()["cursor"]

    run_purge_after(30, client)

    assert len(client.pull_page(cursor)["removals"]) == deleted_count
    assert client.pull_page()["records"] == [live_record]


def test_purge_of_a_shared_card_reaches_the_team(owner, viewer, team_id, run_purge_after):
    card = owner.create_card(teamId=team_id, deletedAt=build_timestamp())
    cursor = viewer.pull_page()["cursor"]

    run_purge_after(30, viewer)

    assert viewer.pull_page(cursor)["removals"] == [{"type": "card", "id": card["id"]}]


def test_purge_of_a_card_leaves_its_cases_unchanged(client, run_purge_after):
    card = client.create_card(deletedAt=build_timestamp())
    case = client.save_record(build_new_case(cardId=card["id"]))

    run_purge_after(30, client)

    assert client.pull_page()["records"] == [case]


def test_purge_of_a_case_removes_only_its_owners_milestones(client, owner, run_purge_after):
    case = client.save_record(build_new_case(deletedAt=build_timestamp()))
    client.save_record(build_new_milestone(caseId=case["id"]))
    other_milestone = owner.save_record(build_new_milestone(caseId=case["id"]))

    run_purge_after(30, client, owner)

    assert (client.pull_page()["records"], owner.pull_page()["records"]) == ([], [other_milestone])


@pytest.mark.parametrize(
    ("fields", "expected_notes"),
    [
        pytest.param({"notes": "Edited"}, ["Edited"], id="edit is copied"),
        pytest.param({"deletedAt": None}, ["Original"], id="restore is copied"),
        pytest.param({"deletedAt": build_timestamp()}, [], id="delete is not copied"),
    ],
)
def test_change_to_a_purged_card_after_60_days_offline(
    client, card, run_purge_after, fields, expected_notes
):
    offline_change = build_edit(card, **fields)
    client.save_record(build_edit(card, deletedAt=build_timestamp()))
    run_purge_after(60, client)

    result = client.push_change(offline_change)

    assert (result["status"], client.pull_record(card["id"])) == (409, None)
    assert client.pull_copied_notes() == expected_notes
