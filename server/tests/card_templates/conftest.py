import pytest

from tests.support.templates import publish_template


@pytest.fixture
def author(create_client):
    return create_client(plan="premium", display_name="Sam Lee")


@pytest.fixture
def downloader(create_client):
    return create_client(plan="premium")


@pytest.fixture
def template(author):
    return publish_template(author)
