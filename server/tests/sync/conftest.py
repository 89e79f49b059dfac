import pytest


@pytest.fixture
def owner(create_client):
    return create_client(plan="premium", display_name="Owner")


@pytest.fixture
def editor(create_client):
    return create_client(plan="enterprise", display_name="Editor")


@pytest.fixture
def viewer(create_client):
    return create_client(plan="premium")


@pytest.fixture
def team_id(insert_team, owner, editor, viewer):
    return insert_team(owner, editors=[editor], viewers=[viewer])


@pytest.fixture
def shared_card(owner, team_id):
    return owner.create_card(teamId=team_id, notes="Original")


@pytest.fixture
def card(client):
    return client.create_card(notes="Original")
