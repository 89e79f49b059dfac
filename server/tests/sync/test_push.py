import pytest

from scrubset import limits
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


@pytest.mark.parametrize("build_change", [build_new_card, build_new_case, build_new_milestone])
def test_new_record_is_acknowledged_with_version_1(client, build_change):
    change = build_change()

    response = client.push_changes(change)

    assert response.status_code == 200
    assert response.json["results"] == [
        {"mutationId": change["mutationId"], "status": 200, "version": 1}
    ]


def test_retry_after_a_lost_response_makes_no_conflict(client, card):
    change = build_edit(card, notes="Edited")
    lost_result = client.push_change(change)

    retried_result = client.push_change(change)

    assert retried_result == lost_result
    assert [record["version"] for record in client.pull_page()["records"]] == [2]


def test_late_retry_does_not_undo_another_devices_edit(client, card):
    change = build_edit(card, notes="First")
    expected_card = client.save_record(build_edit(client.save_record(change), notes="Second"))

    result = client.push_change(change)

    assert (result["status"], result["version"]) == (200, 2)
    assert client.pull_page()["records"] == [expected_card]


def test_repeated_conflict_makes_one_copy(client, card):
    client.save_record(build_edit(card, notes="First"))
    change = build_edit(card, build_timestamp(minutes=-5), notes="Second")

    client.push_changes(change, change)
    client.push_changes(change)

    assert len(client.pull_conflicted_copies()) == 1


def test_repeated_change_sends_the_record_to_its_sender_again(client, card):
    change = build_edit(card, notes="Edited")
    expected_card = client.save_record(change)
    cursor = client.pull_page()["cursor"]

    client.push_change(change)

    assert client.pull_page(cursor)["records"] == [expected_card]


def test_mutation_ids_are_scoped_to_their_user(client, owner):
    change = build_new_card()
    client.push_change(change)

    record = owner.save_record(change | {"id": generate_id()})

    assert record["ownerId"] == str(owner.user_id)


def test_changes_to_one_record_apply_in_request_order(client):
    creation = build_new_card()
    edit = build_edit(creation | {"version": 1}, notes="Edited")

    response = client.push_changes(creation, edit)

    assert [result["version"] for result in response.json["results"]] == [1, 2]


def test_rejected_changes_do_not_block_the_others(client, shared_card):
    changes = [
        build_new_card(),
        build_edit(shared_card, notes="No access"),
        build_new_card(procedure=""),
        build_new_case(),
    ]

    response = client.push_changes(*changes)

    assert [result["status"] for result in response.json["results"]] == [200, 403, 422, 200]
    assert response.status_code == 403


def test_omitted_field_keeps_its_stored_value(client):
    card = client.create_card(alertText="Latex-free")
    change = build_edit(card, notes="Edited")
    del change["data"]["alertText"]

    assert client.save_record(change)["data"]["alertText"] == "Latex-free"


def test_unknown_and_server_set_fields_are_ignored(client):
    card = client.create_card(ownerId=generate_id(), updatedByName="Forged", addedLater=1)

    assert (card["ownerId"], card["data"]["updatedByName"]) == (str(client.user_id), None)
    assert "addedLater" not in card["data"]


@pytest.mark.parametrize("build_change", [build_new_card, build_new_case])
def test_future_updated_at_is_clamped_to_server_time(client, build_change):
    record = client.save_record(build_change() | {"updatedAt": build_timestamp(days=1)})

    assert record["updatedAt"] <= build_timestamp()


@pytest.mark.parametrize(
    ("change", "expected_path"),
    [
        (build_new_card(procedure="x" * 121), "data.procedure"),
        (build_new_card(surgeonName="x" * 81), "data.surgeonName"),
        (build_new_card(notes="x" * 5001), "data.notes"),
        (build_new_card(notes="a\0b"), "data.notes"),
        (build_new_card(notes="\ud800"), "data.notes"),
        (build_new_card(hand="\ud800"), "data.hand"),
        (build_new_card(items=[build_item()] * 301), "data.items"),
        (build_new_card(items=[build_item(quantity=100)]), "data.items.0.quantity"),
        (build_new_card(items=[build_item(quantity=1, holdQuantity=2)]), "data.items.0"),
        (build_new_card(items=[build_item(dose="a\0b")]), "data.items.0.dose"),
        (build_new_card(steps=[build_step()] * 101), "data.steps"),
        (build_new_card(steps=[build_step(text="")]), "data.steps.0.text"),
        (build_new_card() | {"type": "patient"}, "type"),
        (build_new_card() | {"id": "\ud800"}, "id"),
        (build_new_card() | {"baseVersion": 2**40}, "baseVersion"),
        (build_new_card() | {"updatedAt": "2026-03-02T08:00:00"}, "updatedAt"),
        (build_new_card() | {"updatedAt": "0001-01-01T00:00:00+14:00"}, "updatedAt"),
        (build_new_card() | {"updatedAt": "\ud800"}, "updatedAt"),
        (build_new_card() | {"data": None}, "data"),
        (build_new_case(durationMin=4), "data.durationMin"),
        (build_new_case(orName="x" * 31), "data.orName"),
        (build_new_case(members=[{"name": "Dana", "role": ""}] * 31), "data.members"),
        (build_new_case(pickStatuses={"key": "picked"}), "data.pickStatuses.key.[key]"),
        (build_new_milestone(type="lunch"), "data.type"),
    ],
)
def test_invalid_change_returns_a_field_error_and_stores_nothing(client, change, expected_path):
    result = client.push_change(change)

    assert (result["status"], list(result["error"]["fields"])) == (422, [expected_path])
    page = client.pull_page()
    assert (page["records"], page["removals"]) == ([], [])


@pytest.mark.parametrize(("character", "expected_status"), [("\U0001f9e4", 200), ("\x01", 422)])
def test_full_card_is_accepted_only_if_a_phone_can_store_it(client, character, expected_status):
    item = build_item(
        name=character * limits.MAX_ITEM_NAME_LENGTH,
        note=character * limits.MAX_LONG_TEXT_LENGTH,
        **dict.fromkeys(
            ["dose", "libraryItemId", "labelSetId"], character * limits.MAX_SHORT_TEXT_LENGTH
        ),
    )

    response = client.push_changes(build_new_card(items=[item] * limits.MAX_ITEMS_PER_CARD))

    assert response.status_code == expected_status


@pytest.mark.parametrize("change", [None, 1, {}, {"mutationId": "1"}])
def test_change_without_a_mutation_id_fails_the_request(client, change):
    response = client.push_changes(change)

    assert (response.status_code, response.json["error"]["code"]) == (422, "validation_failed")


def test_push_past_the_change_limit_is_refused(client):
    response = client.push_changes(*[build_new_card()] * (limits.MAX_CHANGES_PER_PUSH + 1))

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, ["changes"])
