import pytest

from tests.support.teams import create_team


@pytest.fixture
def owner(create_client):
    return create_client(plan="premium", display_name="Sam Lee", role="tech")


@pytest.fixture
def stranger(create_client):
    return create_client(plan="premium")


@pytest.fixture
def team(owner):
    return create_team(owner)


@pytest.fixture
def editor(team, create_client):
    return team.add_member(create_client(plan="premium", display_name="Ana Ruiz"), "editor")


@pytest.fixture
def shared_card(owner, team):
    return owner.create_card(teamId=team.id)
