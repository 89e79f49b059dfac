import pytest

from dev.fake_api import faults
from dev.fake_api.app import create_fake_app
from tests.support.changes import build_edit, build_new_card, build_new_case, build_new_milestone
from tests.support.teams import create_team


@pytest.fixture
def app():
    return create_fake_app()


def add_fault(client, kind, path_prefix, **options):
    body = {"kind": kind, "pathPrefix": path_prefix, **options}
    assert client.post("/dev/faults", json=body).status_code == 204


@pytest.mark.parametrize(
    ("kind", "expected_status"), [("conflict", 409), ("payment_required", 402)]
)
def test_fault_applies_to_the_given_number_of_matching_requests(
    premium_client, kind, expected_status
):
    add_fault(premium_client, kind, "/teams", count=2)
    # A CORS preflight does not count.
    premium_client.options("/teams")
    paths = ["/account", "/teams", "/teams", "/teams"]

    statuses = [premium_client.get(path).status_code for path in paths]

    assert statuses == [200, expected_status, expected_status, 200]


def test_cleared_fault_does_not_apply(client):
    add_fault(client, "payment_required", "/")

    client.delete("/dev/faults")

    assert client.get("/account").status_code == 200


@pytest.mark.parametrize(
    "change", [build_new_card(notes=""), build_new_case(), build_new_milestone()]
)
def test_forced_conflict_returns_409_for_each_record_type(client, change):
    add_fault(client, "conflict", "/sync/push")

    assert client.push_change(change)["error"]["code"] == "version_conflict"


def test_forced_conflict_keeps_the_edit_and_makes_a_conflicted_copy(client):
    card = client.create_card()
    add_fault(client, "conflict", "/sync/push")

    client.push_change(build_edit(card, notes="Edited"))

    assert client.pull_record(card["id"])["data"]["notes"] == "Edited"
    assert len(client.pull_conflicted_copies()) == 1


def test_forced_402_refuses_sharing(premium_client):
    change = build_new_card(teamId=create_team(premium_client).id)
    add_fault(premium_client, "payment_required", "/sync/push")

    assert premium_client.push_change(change)["status"] == 402


def test_forced_timeout_applies_the_request_and_returns_504_after_the_delay(client, monkeypatch):
    delays = []
    monkeypatch.setattr(faults.gevent, "sleep", delays.append)
    add_fault(client, "timeout", "/sync/push", delaySeconds=30)

    response = client.push_changes(build_new_card())

    assert (delays, response.status_code) == ([30], 504)
    assert len(client.pull_page()["records"]) == 1
