import pytest

from tests.authorization.scenario import SIGNED_IN_ROLES, expect_statuses
from tests.support.changes import (
    build_edit,
    build_new_card,
    build_new_case,
    build_new_milestone,
    build_timestamp,
)

# An action is "<operation> <ownership> <record>".
# Columns: stranger, removed, viewer, editor, owner.
# The "shared" and "deleted" cards of the stranger and the removed member are private.
STATUSES_BY_ACTION = {
    "edit own private_card": expect_statuses(200),
    "verify own private_card": expect_statuses(200),
    "delete own private_card": expect_statuses(200),
    "share own private_card": expect_statuses((403, 403, 403, 200, 200), unpaid=402),
    "edit own shared_card": expect_statuses(
        (200, 200, 403, 200, 200), unpaid=(200, 200, 403, 403, 403)
    ),
    "delete own shared_card": expect_statuses(200, unpaid=(200, 200, 403, 403, 403)),
    "restore own deleted_card": expect_statuses(200, unpaid=(200, 200, 403, 403, 403)),
    "unshare own shared_card": expect_statuses(200),
    "edit peer shared_card": expect_statuses((403, 403, 403, 200, 200), unpaid=403),
    "verify peer shared_card": expect_statuses((403, 403, 403, 200, 200), unpaid=403),
    "delete peer shared_card": expect_statuses((403, 403, 403, 403, 200), unpaid=403),
    "restore peer deleted_card": expect_statuses((403, 403, 403, 403, 200), unpaid=403),
    "unshare peer shared_card": expect_statuses((403, 403, 403, 403, 200), unpaid=403),
    "edit peer private_card": expect_statuses(403),
    "verify peer private_card": expect_statuses(403),
    "delete peer private_card": expect_statuses(403),
    "share peer private_card": expect_statuses(403),
    "edit own case": expect_statuses(200),
    "delete own case": expect_statuses(200),
    "edit peer case": expect_statuses(403),
    "delete peer case": expect_statuses(403),
    "relabel own milestone": expect_statuses(200),
    "delete own milestone": expect_statuses(200),
    "relabel peer milestone": expect_statuses(403),
    "delete peer milestone": expect_statuses(403),
}


def build_changed_fields(operation, team_id):
    return {
        "edit": {"procedure": "Edited"},
        "relabel": {"label": "Edited"},
        "verify": {"verifiedAt": build_timestamp()},
        "delete": {"deletedAt": build_timestamp()},
        "restore": {"deletedAt": None},
        "share": {"teamId": team_id},
        "unshare": {"teamId": None},
    }[operation]


@pytest.mark.parametrize("action", STATUSES_BY_ACTION)
def test_push_authorizes_by_role_and_plan(scenario, actor, role, plan, action):
    operation, ownership, record_name = action.split()
    record = getattr(actor if ownership == "own" else scenario.peer, record_name)
    change = build_edit(record, **build_changed_fields(operation, scenario.team.id))
    expected_status = STATUSES_BY_ACTION[action].get_status(role, plan)

    response = actor.client.push_changes(change)

    assert response.status_code == expected_status
    if ownership == "peer":
        is_changed = scenario.peer.client.pull_record(record["id"]) != record
        assert is_changed == (expected_status == 200)


def test_private_records_are_created_on_any_plan(actor, role, plan):
    response = actor.client.push_changes(build_new_card(), build_new_case(), build_new_milestone())

    assert response.status_code == expect_statuses(200).get_status(role, plan)


def test_creating_a_card_in_a_team_is_authorized_like_sharing(scenario, actor, role, plan):
    expected_status = STATUSES_BY_ACTION["share own private_card"].get_status(role, plan)

    response = actor.client.push_changes(build_new_card(teamId=scenario.team.id))

    assert response.status_code == expected_status


@pytest.mark.parametrize("role", SIGNED_IN_ROLES)
def test_pull_delivers_shared_cards_to_members_on_any_plan(scenario, actor, role):
    peer = scenario.peer
    is_member = role in ("viewer", "editor", "owner")
    expected_ids = {peer.shared_card["id"], peer.deleted_card["id"]} if is_member else set()

    records = actor.client.pull_page()["records"]

    peer_id = str(peer.client.user_id)
    assert {record["id"] for record in records if record["ownerId"] == peer_id} == expected_ids
