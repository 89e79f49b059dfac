import pytest

from tests.support.changes import build_edit, build_item, build_step, build_timestamp, generate_id
from tests.support.teams import create_team
from tests.support.templates import (
    build_payload,
    build_publish_request,
    download_template,
    search_titles,
)


@pytest.fixture
def publish_request(author):
    return build_publish_request(author.create_card()["id"])


def collect_public_text(author, downloader, request):
    """Publishes `request` and returns every response body that the template leads to."""
    responses = [
        author.post("/templates", json=request),
        downloader.get("/templates"),
        downloader.get(f"/templates/{request['id']}"),
        download_template(downloader, request),
        downloader.get("/sync/pull"),
    ]
    assert {response.status_code for response in responses} == {200}
    return "".join(response.text for response in responses)


def test_surgeon_and_facility_fields_are_discarded(author, downloader):
    card = author.create_card(surgeonName="Okafor", surgeonTitle="Chief", facilityName="Mercy")
    request = build_publish_request(card["id"], payload=card["data"])

    public_text = collect_public_text(author, downloader, request)

    assert [word for word in ("Okafor", "Chief", "Mercy") if word in public_text] == []


def test_text_of_the_source_card_is_not_published(author, downloader):
    card = author.create_card(
        surgeonName="Okafor",
        notes="Page Okafor",
        items=[build_item(name="Okafor tray")],
        steps=[build_step(text="Okafor marks the ports")],
    )
    payload = build_payload(notes="Page the surgeon", items=[build_item(name="Surgeon's tray")])
    request = build_publish_request(card["id"], payload=payload)

    public_text = collect_public_text(author, downloader, request)

    assert "Page the surgeon" in public_text
    assert "Okafor" not in public_text


def test_responses_identify_neither_author_nor_source_card(author, downloader, publish_request):
    private_values = [str(author.user_id), author.email, "Sam Lee", publish_request["sourceCardId"]]

    public_text = collect_public_text(author, downloader, publish_request)

    assert [value for value in private_values if value in public_text] == []


@pytest.mark.parametrize(
    ("title", "expected_status"),
    [("ab", 422), (" ab ", 422), ("abc", 200), ("x" * 80, 200), ("x" * 81, 422), ("a\x00b", 422)],
)
def test_title_has_3_to_80_characters(author, publish_request, title, expected_status):
    response = author.post("/templates", json=publish_request | {"title": title})

    assert response.status_code == expected_status


def test_retry_publishes_once(author, downloader, publish_request):
    author.post("/templates", json=publish_request)
    download_template(downloader, publish_request)

    response = author.post("/templates", json=publish_request)

    assert response.json["downloads"] == 1
    assert search_titles(author) == [publish_request["title"]]


def test_edited_retry_replaces_the_public_text(author, publish_request):
    author.post("/templates", json=publish_request | {"title": "Okafor's setup"})

    author.post("/templates", json=publish_request | {"title": "Basic setup"})

    assert search_titles(author) == ["Basic setup"]
    assert search_titles(author, q="okafor") == []


def test_downloaded_template_is_immutable(author, downloader, publish_request):
    author.post("/templates", json=publish_request)
    download_template(downloader, publish_request)

    response = author.post("/templates", json=publish_request | {"title": "Another setup"})

    assert response.status_code == 409


def test_template_of_another_author_cannot_be_replaced(downloader, template):
    request = build_publish_request(downloader.create_card()["id"], id=template["id"])

    assert downloader.post("/templates", json=request).status_code == 409


def test_retry_does_not_restore_a_withdrawn_template(author, publish_request):
    author.post("/templates", json=publish_request)
    author.delete(f"/templates/{publish_request['id']}")

    author.post("/templates", json=publish_request)

    assert search_titles(author) == []


def test_unknown_source_card_returns_404(author):
    response = author.post("/templates", json=build_publish_request(generate_id()))

    assert response.json["error"]["code"] == "card_not_found"


def test_deleted_source_card_returns_404(author):
    card = author.save_record(build_edit(author.create_card(), deletedAt=build_timestamp()))

    assert author.post("/templates", json=build_publish_request(card["id"])).status_code == 404


def test_team_owner_publishes_the_card_of_a_member(author, create_client):
    team = create_team(author)
    card = team.add_member(create_client(plan="premium"), "editor").create_card(teamId=team.id)

    assert author.post("/templates", json=build_publish_request(card["id"])).status_code == 200


def test_withdrawn_template_is_unavailable(author, downloader, template):
    author.delete(f"/templates/{template['id']}")

    assert search_titles(downloader) == []
    assert downloader.get(f"/templates/{template['id']}").status_code == 404
    assert download_template(downloader, template).status_code == 404


def test_withdrawal_can_be_retried(author, template):
    author.delete(f"/templates/{template['id']}")

    assert author.delete(f"/templates/{template['id']}").status_code == 204
