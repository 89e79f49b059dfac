import pytest

from tests.support.changes import (
    build_edit,
    build_new_card,
    build_new_case,
    build_new_milestone,
    build_timestamp,
    generate_id,
)


@pytest.mark.parametrize("build_change", [build_new_card, build_new_case, build_new_milestone])
def test_pushed_record_is_pulled_by_its_owner_only(client, sign_in, build_change):
    change = build_change()

    record = client.save_record(change)

    assert {field: record["data"][field] for field in change["data"]} == change["data"]
    assert (record["version"], record["updatedAt"]) == (1, change["updatedAt"])
    assert sign_in().pull_page()["records"] == []


def test_push_returns_the_next_page_on_request(client):
    client.create_card()
    cursor = client.pull_page()["cursor"]

    response = client.push_with_page(build_new_case(), cursor=cursor)

    assert response.json["page"] == client.pull_page(cursor)


def test_pull_continues_from_the_cursor(client):
    client.push_changes(*(build_new_milestone() for _ in range(500)))
    last_change = build_new_card()
    client.push_change(last_change)

    first_page = client.pull_page()
    last_page = client.pull_page(first_page["cursor"])

    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    assert [record["id"] for record in last_page["records"]] == [last_change["id"]]


def test_repeated_change_returns_its_stored_result(client):
    change = build_edit(client.create_card(), notes="First")
    first_result = client.push_change(change)
    latest_card = client.save_record(build_edit(client.pull_record(change["id"]), notes="Second"))

    assert client.push_change(change) == first_result
    assert client.pull_page()["records"] == [latest_card]


def test_stale_card_edit_returns_409_and_keeps_both_edits(client):
    card = client.create_card()
    client.push_change(build_edit(card, build_timestamp(minutes=-1), notes="Earlier"))

    response = client.push_changes(build_edit(card, notes="Later"))

    assert response.status_code == 409
    assert client.pull_record(card["id"])["data"]["notes"] == "Later"
    assert [copy["data"]["notes"] for copy in client.pull_conflicted_copies()] == ["Earlier"]


def test_stale_case_edit_merges_by_field(client):
    case = client.save_record(build_new_case())

    client.push_changes(build_edit(case, orName="OR 5"), build_edit(case, durationMin=30))

    data = client.pull_record(case["id"])["data"]
    assert (data["orName"], data["durationMin"]) == ("OR 5", 30)


def test_invalid_change_does_not_block_the_others(client):
    response = client.push_changes(build_new_card(procedure=""), build_new_card())

    assert response.status_code == 422
    assert [result["status"] for result in response.json["results"]] == [422, 200]


def test_cursor_of_another_epoch_returns_410(client):
    cursor = f"{generate_id()}.0"

    assert client.get("/sync/pull", query_string={"since": cursor}).status_code == 410
    assert client.push_changes(build_new_card(), cursor=cursor).status_code == 410
