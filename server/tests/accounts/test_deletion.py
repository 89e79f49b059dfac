from functools import partial

import pytest
from sqlalchemy import Text, cast, func, select

from scrubset.database import Base, db
from tests.support.changes import build_edit, build_new_card, build_new_case, build_new_milestone
from tests.support.concurrency import run_concurrently
from tests.support.teams import create_team
from tests.support.templates import download_template, publish_template, search_titles


@pytest.fixture
def user(create_client):
    return create_client(plan="premium", display_name="Ana Ruiz")


@pytest.fixture
def teammate(create_client):
    return create_client(plan="premium")


@pytest.fixture
def team(user, teammate):
    """A team of `teammate` in which `user` is an editor."""
    team = create_team(teammate)
    team.add_member(user, "editor")
    return team


def dump_database(app):
    with app.app_context():
        queries = [
            select(cast(func.row_to_json(table.table_valued()), Text))
            for table in Base.metadata.sorted_tables
        ]
        return "\n".join(row for query in queries for row in db.session.scalars(query))


def test_no_row_mentions_a_deleted_user(app, user, teammate, team):
    user.push_changes(build_new_card(), build_new_case(), build_new_milestone())
    user.save_record(build_edit(teammate.create_card(teamId=team.id), notes="Edited"))
    user.post("/auth/code", json={"email": user.email})
    create_team(user).add_member(teammate)
    download_template(teammate, publish_template(user, title="Authored template"))
    other_template = publish_template(teammate)
    download_template(user, other_template)
    user.post(f"/templates/{other_template['id']}/reports", json={"reason": "Report reason"})
    values = [str(user.user_id), user.email, "Ana Ruiz", "Authored template", "Report reason"]
    assert all(value in dump_database(app) for value in values)

    user.delete("/account")

    assert [value for value in values if value in dump_database(app)] == []


def test_deletion_revokes_the_refresh_token(user):
    user.delete("/account")

    assert user.refresh_session().status_code == 401


def test_deletion_withdraws_templates_and_keeps_downloaded_copies(user, teammate):
    card = download_template(teammate, publish_template(user)).json

    user.delete("/account")

    assert search_titles(teammate) == []
    assert teammate.pull_record(card["id"]) == card


def test_teammates_pull_the_removal_of_shared_cards(user, teammate, team):
    card = user.create_card(teamId=team.id)
    cursor = teammate.pull_page()["cursor"]

    user.delete("/account")

    assert teammate.pull_page(cursor)["removals"] == [{"type": "card", "id": card["id"]}]


@pytest.mark.parametrize("has_left_team", [False, True])
def test_edits_to_other_cards_remain_without_the_name(user, teammate, team, has_left_team):
    user.save_record(build_edit(teammate.create_card(teamId=team.id), notes="Edited"))
    if has_left_team:
        team.remove_member(user)
    cursor = teammate.pull_page()["cursor"]

    user.delete("/account")

    [card] = teammate.pull_page(cursor)["records"]
    assert (card["data"]["notes"], card["data"]["updatedByName"]) == ("Edited", None)


def test_deletion_does_not_deadlock_with_pushes_of_teammates(user, teammate, team):
    pushes = [partial(teammate.push_changes, build_new_card(teamId=team.id)) for _ in range(6)]

    responses = run_concurrently(*pushes, partial(user.delete, "/account"))

    assert [response.status_code for response in responses] == [200] * 6 + [204]


def test_teammates_delete_their_accounts_concurrently(user, teammate, team):
    user.save_record(build_edit(teammate.create_card(teamId=team.id), notes="Edited"))
    teammate.save_record(build_edit(user.create_card(teamId=team.id), notes="Edited"))

    responses = run_concurrently(
        partial(user.delete, "/account"), partial(teammate.delete, "/account")
    )

    assert [response.status_code for response in responses] == [204, 204]
