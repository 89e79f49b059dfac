import pytest

from tests.support.changes import (
    build_edit,
    build_new_case,
    build_new_milestone,
    build_timestamp,
    generate_id,
)

OPEN_KEY = f"{generate_id()}:open"
HOLD_KEY = f"{generate_id()}:hold"


@pytest.fixture
def case(client):
    return client.save_record(build_new_case(pickStatuses={OPEN_KEY: "missing"}))


@pytest.fixture(params=[iter, reversed], ids=["in order", "in reverse order"])
def merge_changes(request, client):
    """Returns a function that pushes concurrent changes and returns the merged data."""

    def push_and_pull(*changes):
        for change in request.param(changes):
            client.push_change(change)
        return client.pull_record(changes[0]["id"])["data"]

    return push_and_pull


def build_pick_edit(case, key, pick_statuses):
    return build_edit(case, pickStatuses=pick_statuses) | {"changedFields": [f"pickStatuses.{key}"]}


def test_changes_to_different_fields_both_apply(case, merge_changes):
    data = merge_changes(build_edit(case, orName="OR 5"), build_edit(case, durationMin=45))

    assert (data["orName"], data["durationMin"]) == ("OR 5", 45)


def test_later_change_to_one_field_wins(case, merge_changes):
    earlier = build_edit(case, build_timestamp(minutes=-5), orName="Earlier")

    data = merge_changes(earlier, build_edit(case, orName="Later"))

    assert data["orName"] == "Later"


def test_completed_wins_over_a_later_status(case, merge_changes):
    completed_at = build_timestamp(minutes=-5)
    completion = build_edit(case, completed_at, status="completed", completedAt=completed_at)

    data = merge_changes(completion, build_edit(case, status="cancelled"))

    assert (data["status"], data["completedAt"]) == ("completed", completed_at)


def test_reopening_on_the_current_version_also_clears_completed_at(client):
    case = client.save_record(build_new_case(status="completed", completedAt=build_timestamp()))
    change = build_edit(case, status="in_progress", completedAt=None)

    data = client.save_record(change | {"changedFields": ["status"]})["data"]

    assert (data["status"], data["completedAt"]) == ("in_progress", None)


def test_pick_statuses_merge_by_key(case, merge_changes):
    data = merge_changes(
        build_pick_edit(case, OPEN_KEY, {OPEN_KEY: "picked"}),
        build_pick_edit(case, HOLD_KEY, {OPEN_KEY: "missing", HOLD_KEY: "picked"}),
    )

    assert data["pickStatuses"] == {OPEN_KEY: "picked", HOLD_KEY: "picked"}


def test_named_pick_key_that_is_absent_from_data_is_removed(client, case):
    assert client.save_record(build_pick_edit(case, OPEN_KEY, {}))["data"]["pickStatuses"] == {}


def test_naming_all_pick_statuses_replaces_them(client, case):
    record = client.save_record(build_edit(case, pickStatuses={HOLD_KEY: "picked"}))

    assert record["data"]["pickStatuses"] == {HOLD_KEY: "picked"}


def test_stale_base_returns_409_and_makes_no_copy(client, case):
    client.push_change(build_edit(case, orName="OR 5"))

    result = client.push_change(build_edit(case, durationMin=45))

    assert (result["status"], result.get("version")) == (409, None)
    assert len(client.pull_page()["records"]) == 1


def test_change_on_the_current_version_applies_despite_a_slow_clock(client, case):
    record = client.save_record(build_edit(case, build_timestamp(days=-1), orName="OR 5"))

    assert record["data"]["orName"] == "OR 5"


def test_milestone_edit_merges_with_its_deletion(client, merge_changes):
    milestone = client.save_record(build_new_milestone())
    time = build_timestamp()

    data = merge_changes(build_edit(milestone, at=time), build_edit(milestone, deletedAt=time))

    assert (data["at"], data["deletedAt"]) == (time, time)


def test_another_user_can_neither_change_nor_read_a_case(client, owner, case):
    result = owner.push_change(build_edit(case, orName="OR 5"))

    assert (result["status"], owner.pull_record(case["id"])) == (403, None)
    assert client.pull_record(case["id"]) == case


def test_milestone_never_reaches_the_owner_of_another_users_case(client, owner, case):
    owner.save_record(build_new_milestone(caseId=case["id"]))

    assert client.pull_page()["records"] == [case]
