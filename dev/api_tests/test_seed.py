from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.seed.accounts import seed_accounts
from dev.seed.client import SeedClient
from dev.seed.logins import LOGINS, TEAM_OWNER
from dev.seed.sample_cards import CARDS_DIRECTORY, read_sample_card
from scrubset.labels.catalog import read_catalog
from tests.support.changes import build_edit


@pytest.fixture(scope="module", autouse=True)
def seed_app(app):
    seed_accounts(app)


def pull_records_by_login(app):
    return {
        login.email: {
            record["id"]: record for record in SeedClient(app, login.email).pull_records()
        }
        for login in LOGINS
    }


def pull_case_day_offsets(app):
    """Returns the dates of the team owner's cases, in days from today."""
    today = datetime.now(UTC).astimezone().date()
    return {
        (datetime.fromisoformat(record["data"]["startAt"]).astimezone().date() - today).days
        for record in SeedClient(app, TEAM_OWNER.email).pull_records()
        if record["type"] == "case"
    }


def test_new_account_stays_empty(client):
    assert client.pull_page()["records"] == []


def test_second_run_changes_nothing(app):
    expected_records = pull_records_by_login(app)

    seed_accounts(app)

    assert pull_records_by_login(app) == expected_records


@pytest.mark.parametrize(
    ("login_name", "expected_status"),
    [("premium", 200), ("editor", 200), ("viewer", 403), ("expired", 403), ("free", 403)],
)
def test_only_an_owner_or_editor_with_a_paid_plan_edits_a_shared_card(
    sign_in, login_name, expected_status
):
    records = sign_in("viewer@example.com").pull_page()["records"]
    shared_card = next(record for record in records if record["data"]["teamId"])

    result = sign_in(f"{login_name}@example.com").push_change(build_edit(shared_card, music="Folk"))

    assert result["status"] == expected_status


def test_templates_name_no_surgeon(client):
    templates = client.get("/templates").json["templates"]

    previews = [client.get(f"/templates/{template['id']}").text for template in templates]

    assert len(previews) == sum(len(login.published_card_names) for login in LOGINS)
    assert "Dr." not in "".join(previews)


def test_medications_match_their_labels():
    labels = {(entry.label.name, str(entry.label.set_id)) for entry in read_catalog()}

    medications = {
        (item["name"], item["labelSetId"])
        for path in CARDS_DIRECTORY.glob("*.json")
        for item in read_sample_card(path.stem)["items"]
        if item["kind"] == "medication"
    }

    assert medications
    assert medications <= labels


def test_cases_cover_six_months_today_and_the_next_week(app):
    day_offsets = pull_case_day_offsets(app)

    assert 0 in day_offsets
    assert min(day_offsets) < -175
    assert max(day_offsets) > 7


def test_later_run_extends_the_schedule(app):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=30)):
        seed_accounts(app)

        assert 0 in pull_case_day_offsets(app)
