import gzip
import json
from uuid import UUID

import brotli
import pytest
from sqlalchemy import update

from scrubset.auth.models import UserSession
from scrubset.cards.models import Card
from scrubset.clock import get_current_time
from scrubset.database import db
from scrubset.sync.page_query import MAX_PAGE_BYTES, PAGE_SIZE
from scrubset.sync.schemas import PullResponse
from tests.support.changes import (
    build_edit,
    build_item,
    build_new_card,
    build_new_case,
    build_new_milestone,
    build_step,
    build_timestamp,
    generate_id,
)

SPECIAL_TEXT = "0.25% \"plain\" 'µg' \\ \n </script> 🧤 %(id)s :id'); DROP TABLE cards; --"
FULL_CHANGES = [
    build_new_card(
        notes=SPECIAL_TEXT,
        hand="left",
        items=[build_item(note=SPECIAL_TEXT, holdQuantity=1), build_item()],
        steps=[build_step(), build_step(order=1)],
        verifiedAt=build_timestamp(),
    ),
    build_new_case(
        cardId=generate_id(),
        members=[{"name": SPECIAL_TEXT, "role": "Circulator"}],
        pickStatuses={f"{generate_id()}:open": "picked"},
        unusedItemIds=[generate_id()],
        reminderMin=30,
    ),
    build_new_milestone(type="custom", label=SPECIAL_TEXT),
]


@pytest.mark.parametrize("change", FULL_CHANGES, ids=lambda change: change["type"])
def test_pushed_values_are_returned_unchanged(client, change):
    record = client.save_record(change)

    assert {name: record["data"][name] for name in change["data"]} == change["data"]
    assert record["updatedAt"] == change["updatedAt"]


def test_response_built_in_sql_equals_its_pydantic_serialization(owner, shared_card):
    owner.push_changes(*FULL_CHANGES, build_new_case() | {"baseVersion": 1})

    page = owner.pull_page()

    assert [len(page[key]) for key in ("records", "removals", "memberships")] == [4, 1, 1]
    assert page == PullResponse.model_validate(page).model_dump(mode="json")


def test_pull_returns_the_user_and_memberships(viewer, team_id):
    page = viewer.pull_page()

    assert page["user"] == viewer.get("/account").json
    assert page["memberships"] == [{"teamId": team_id, "teamName": "Main OR", "role": "viewer"}]


def test_pull_omits_a_teammates_private_records(owner, editor, team_id):
    owner.push_changes(*FULL_CHANGES)

    page = editor.pull_page()

    assert (page["records"], page["removals"]) == ([], [])


def test_pull_with_a_current_cursor_is_empty(client, card):
    cursor = client.pull_page()["cursor"]

    page = client.pull_page(cursor)

    assert (page["records"], page["cursor"], page["hasMore"]) == ([], cursor, False)


def test_pull_returns_only_the_latest_state_of_records_changed_since_the_cursor(client, card):
    client.create_card()
    cursor = client.pull_page()["cursor"]
    first_edit = client.save_record(build_edit(card, notes="First"))
    second_edit = client.save_record(build_edit(first_edit, notes="Second"))

    assert client.pull_page(cursor)["records"] == [second_edit]


def test_pages_cover_every_record_once(client):
    changes = [build_new_milestone() for _ in range(PAGE_SIZE + 1)]
    client.push_changes(*changes[:-1])
    client.push_changes(changes[-1])

    first_page = client.pull_page()
    second_page = client.pull_page(first_page["cursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    pulled_ids = [record["id"] for record in first_page["records"] + second_page["records"]]
    assert sorted(pulled_ids) == sorted(change["id"] for change in changes)


def test_page_of_very_large_cards_ends_at_the_size_limit(client):
    items = [build_item(note="x" * 500)] * 300
    card_count = MAX_PAGE_BYTES // len(json.dumps(items)) + 5
    for _ in range(card_count):
        client.push_change(build_new_card(items=items))

    first_page = client.pull_page()
    second_page = client.pull_page(first_page["cursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert len(first_page["records"] + second_page["records"]) == card_count


@pytest.mark.parametrize(
    ("accepted_encodings", "decompress"),
    [("gzip", gzip.decompress), ("gzip, deflate, br", brotli.decompress)],
)
def test_large_page_is_compressed(client, accepted_encodings, decompress):
    client.create_card(notes="x" * 5000)

    response = client.get("/sync/pull", headers={"Accept-Encoding": accepted_encodings})

    assert json.loads(decompress(response.data)) == client.pull_page()


@pytest.mark.parametrize("cursor", ["1", "\0", f"{UUID(int=1)}.{'9' * 30}"])
def test_malformed_cursor_returns_422(client, cursor):
    assert client.get("/sync/pull", query_string={"since": cursor}).status_code == 422


def test_pull_after_logout_returns_401(client, card):
    client.log_out()

    assert client.get("/sync/pull").status_code == 401


def test_pull_with_an_expired_session_returns_401(app, client, card):
    with app.app_context():
        db.session.execute(update(UserSession).values(expires_at=get_current_time()))
        db.session.commit()

    assert client.get("/sync/pull").status_code == 401


def test_card_past_the_page_size_limit_is_still_pulled(app, client, card):
    with app.app_context():
        db.session.execute(update(Card).values(items=[build_item(note="x" * MAX_PAGE_BYTES)]))
        db.session.commit()

    assert client.pull_record(card["id"]) is not None
