import random
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import pytest
from sqlalchemy import event, text

from scrubset.clock import get_current_time
from scrubset.database import db
from scrubset.sync.purge import purge_deleted_records
from tests.support.changes import build_edit, build_new_card, build_timestamp
from tests.support.network import wait_until

TIMEOUT_SECONDS = 60


@pytest.fixture
def executor():
    with ThreadPoolExecutor(8) as thread_pool:
        yield thread_pool


@contextmanager
def hold_push_uncommitted(executor, client, change):
    """Runs a push in another thread and blocks its commit until the `with` block ends."""
    has_written, can_commit = Event(), Event()

    def block_first_commit(_session):
        has_written.set()
        can_commit.wait(TIMEOUT_SECONDS)

    event.listen(db.session, "before_commit", block_first_commit, once=True)
    push = executor.submit(client.push_change, change)
    assert has_written.wait(TIMEOUT_SECONDS)
    try:
        yield push
    finally:
        can_commit.set()
        push.result()


def wait_until_done_or_blocked(app, future):
    query = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )

    def count_blocked_transactions():
        with app.app_context():
            return db.session.scalar(query)

    wait_until(lambda: future.done() or count_blocked_transactions())


def test_pull_misses_nothing_while_an_earlier_push_is_uncommitted(app, executor, client):
    slow_change, fast_change = build_new_card(), build_new_card()

    with hold_push_uncommitted(executor, client, slow_change):
        fast_push = executor.submit(client.push_change, fast_change)
        wait_until_done_or_blocked(app, fast_push)
        first_page = client.pull_page()
    fast_push.result()
    second_page = client.pull_page(first_page["cursor"])

    pulled_ids = {record["id"] for record in first_page["records"] + second_page["records"]}
    assert pulled_ids == {slow_change["id"], fast_change["id"]}


def test_uncommitted_push_does_not_block_another_user(executor, client, owner):
    with hold_push_uncommitted(executor, client, build_new_card()) as held_push:
        result = owner.push_change(build_new_card())

        assert (result["status"], held_push.done()) == (200, False)


def test_retry_during_the_original_request_makes_one_copy(app, executor, viewer, shared_card):
    change = build_edit(shared_card, notes="Edited")

    with hold_push_uncommitted(executor, viewer, change) as original:
        retry = executor.submit(viewer.push_change, change)
        wait_until_done_or_blocked(app, retry)

    assert retry.result() == original.result()
    assert len(viewer.pull_conflicted_copies()) == 1


def test_edit_during_a_share_reaches_the_team(app, executor, owner, viewer, team_id):
    card = owner.create_card()

    with hold_push_uncommitted(executor, owner, build_edit(card, teamId=team_id)):
        edit = executor.submit(owner.push_change, build_edit(card, notes="Edited"))
        wait_until_done_or_blocked(app, edit)

    assert edit.result()["status"] == 200
    assert viewer.pull_record(card["id"])["data"]["notes"] == "Edited"


def test_purge_during_a_restore_keeps_the_card(app, executor, client):
    card = client.create_card(deletedAt=build_timestamp())

    def purge_all_deleted_records():
        with app.app_context():
            purge_deleted_records(cutoff=get_current_time())

    with hold_push_uncommitted(executor, client, build_edit(card, deletedAt=None)):
        purge = executor.submit(purge_all_deleted_records)
        wait_until_done_or_blocked(app, purge)
    purge.result()

    assert client.pull_record(card["id"])["data"]["deletedAt"] is None


def test_overlapping_batches_keep_every_edit_without_deadlock(executor, owner, editor, insert_team):
    team_ids = [None, insert_team(owner, editors=[editor]), insert_team(editor, editors=[owner])]
    cards = [owner.create_card(teamId=team_id) for team_id in team_ids * 2]
    batch_count = 16

    def push_shuffled_edits(index):
        shuffled_cards = random.Random(index).sample(cards, len(cards))
        edits = [build_edit(card, notes=f"{index} {card['id']}") for card in shuffled_cards]
        return (owner, editor)[index % 2].push_changes(*edits).status_code

    statuses = set(executor.map(push_shuffled_edits, range(batch_count)))

    records = owner.pull_page()["records"] + editor.pull_page()["records"]
    assert statuses <= {200, 403, 409}
    assert len({record["data"]["notes"] for record in records} - {""}) == batch_count * len(cards)
