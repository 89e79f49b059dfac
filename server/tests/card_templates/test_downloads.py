from functools import partial

from tests.support.changes import build_edit, build_item, generate_id
from tests.support.concurrency import run_concurrently
from tests.support.templates import build_payload, download_template, publish_template


def fetch_download_count(client, template):
    return client.get(f"/templates/{template['id']}").json["downloads"]


def test_download_creates_a_private_card_without_a_surgeon(downloader, template):
    card = download_template(downloader, template).json

    expected_data = template["payload"] | {
        "specialty": "General",
        "surgeonName": None,
        "teamId": None,
    }
    assert card["ownerId"] == str(downloader.user_id)
    assert card["data"] | expected_data == card["data"]


def test_pull_delivers_the_same_record(downloader, template):
    card = download_template(downloader, template).json

    assert downloader.pull_page()["records"] == [card]


def test_dose_is_copied_exactly(author, downloader):
    item = build_item(kind="medication", name="Heparin", dose=" 5,000 units/500 mL ")
    template = publish_template(author, payload=build_payload(items=[item]))

    assert download_template(downloader, template).json["data"]["items"] == [item]


def test_concurrent_retries_count_once(downloader, template):
    download = partial(download_template, downloader, template, generate_id())

    responses = run_concurrently(download, download, download)

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert len(downloader.pull_page()["records"]) == 1
    assert fetch_download_count(downloader, template) == 1


def test_retry_keeps_later_edits(downloader, template):
    card = download_template(downloader, template).json
    edited_card = downloader.save_record(build_edit(card, surgeonName="Rivera"))

    assert download_template(downloader, template, card["id"]).json == edited_card


def test_second_copy_for_one_user_is_not_counted(downloader, template):
    download_template(downloader, template)

    download_template(downloader, template)

    assert len(downloader.pull_page()["records"]) == 2
    assert fetch_download_count(downloader, template) == 1


def test_concurrent_users_are_each_counted(create_client, author, template):
    clients = [create_client(plan="premium") for _ in range(4)]

    run_concurrently(*(partial(download_template, client, template) for client in clients))

    assert fetch_download_count(author, template) == 4


def test_download_does_not_return_the_card_of_another_user(author, downloader, template):
    card = author.create_card()

    assert download_template(downloader, template, card["id"]).status_code == 409


def test_download_does_not_overwrite_a_card(downloader, template):
    card = downloader.create_card()

    response = download_template(downloader, template, card["id"])

    assert response.status_code == 409
    assert downloader.pull_record(card["id"]) == card


def test_copy_survives_withdrawal(author, downloader, template):
    card = download_template(downloader, template).json

    author.delete(f"/templates/{template['id']}")

    assert downloader.pull_record(card["id"]) == card
