from uuid import uuid4

import pytest

from scrubset.cards.schemas import CardEchoData
from scrubset.sync import routes
from scrubset.sync.page_query import MAX_PAGE_BYTES
from scrubset.sync.schemas import PushResponse
from tests.support.changes import (
    build_edit,
    build_item,
    build_new_card,
    build_new_case,
    build_new_milestone,
    build_timestamp,
)


def list_record_types(response):
    return sorted(record["type"] for record in response.json["page"]["records"])


def test_push_has_no_page_unless_requested(client):
    assert list(client.push_changes(build_new_card()).json) == ["results"]


def test_page_without_echoes_equals_a_pull_from_the_cursor(client, card):
    cursor = client.pull_page()["cursor"]
    client.create_second_device().create_card()

    response = client.push_with_page(build_new_case(), cursor=cursor)

    assert list_record_types(response) == ["card", "case"]
    assert response.json["page"] == client.pull_page(cursor)


def test_response_equals_its_pydantic_serialization(owner, shared_card):
    changes = [build_new_card(), build_new_case(), build_new_milestone(), build_new_card(notes=1)]

    response = owner.push_with_page(*changes)

    assert list_record_types(response) == ["card", "cardEcho", "case", "milestone"]
    assert response.json == PushResponse.model_validate(response.json).model_dump(mode="json")


def test_echo_and_pushed_content_make_the_pulled_card(editor, owner, shared_card):
    owner.save_record(build_edit(shared_card, verifiedAt=build_timestamp()))
    change = build_edit(shared_card, items=[build_item()])

    [echo] = editor.push_with_page(change).json["page"]["records"]

    assert (echo["type"], len(echo["data"])) == ("cardEcho", len(CardEchoData.model_fields))
    card = echo | {"type": "card", "data": change["data"] | echo["data"]}
    assert card == editor.pull_record(change["id"])


def test_echo_refers_to_the_last_valid_change_of_its_card(client, card):
    changes = [build_edit(card, notes="Valid"), build_edit(card, notes="Invalid", procedure="")]

    response = client.push_with_page(*changes)

    assert list_record_types(response) == ["cardEcho"]
    assert client.pull_record(card["id"])["data"]["notes"] == "Valid"


def test_card_is_sent_whole_after_a_lost_conflict(client, card):
    winning_card = client.save_record(build_edit(card, notes="Later"))

    response = client.push_with_page(build_edit(card, build_timestamp(minutes=-5), notes="Earlier"))

    assert winning_card in response.json["page"]["records"]


def test_card_is_sent_whole_after_a_forbidden_edit(viewer, shared_card):
    response = viewer.push_with_page(build_edit(shared_card, notes="Edited"))

    assert shared_card in response.json["page"]["records"]


def test_card_is_sent_whole_to_a_retry_after_another_edit(client, card):
    change = build_edit(card, notes="First")
    expected_card = client.save_record(build_edit(client.save_record(change), notes="Second"))

    assert client.push_with_page(change).json["page"]["records"] == [expected_card]


def test_card_is_sent_whole_if_the_change_omits_a_stored_field(client):
    change = build_edit(client.create_card(alertText="Latex-free"), notes="Edited")
    del change["data"]["alertText"]

    assert list_record_types(client.push_with_page(change)) == ["card"]


def test_card_is_sent_whole_if_it_is_edited_before_the_page_is_read(client, card, monkeypatch):
    tablet = client.create_second_device()

    def apply_push_and_later_edit(*arguments):
        monkeypatch.undo()
        result = routes.apply_push(*arguments)
        with client.application.app_context():
            tablet.push_change(build_edit(card | {"version": 2}, notes="Tablet"))
        return result

    monkeypatch.setattr(routes, "apply_push", apply_push_and_later_edit)

    [record] = client.push_with_page(build_edit(card, notes="Phone")).json["page"]["records"]

    assert record["data"]["notes"] == "Tablet"


def test_pushing_the_content_of_an_inaccessible_card_returns_its_removal(client, shared_card):
    page = client.push_with_page(build_edit(shared_card, notes="Original")).json["page"]

    assert (page["records"], page["removals"]) == ([], [{"type": "card", "id": shared_card["id"]}])


def test_echoes_do_not_count_towards_the_size_limit(client):
    items = [build_item(note="x" * 500)] * 300
    changes = [build_new_card(items=items) for _ in range(MAX_PAGE_BYTES // (500 * 300) + 1)]

    assert client.push_with_page(*changes).json["page"]["hasMore"] is False


@pytest.mark.parametrize("changes", [[], [build_new_card(procedure="")]])
def test_push_without_a_valid_change_has_a_page(client, card, changes):
    assert client.push_with_page(*changes).json["page"]["records"] == [card]


def test_push_without_a_valid_change_refuses_a_cursor_of_another_epoch(client):
    assert client.push_changes(cursor=f"{uuid4()}.0").status_code == 410
