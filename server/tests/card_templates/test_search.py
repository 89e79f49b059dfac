import pytest

from scrubset.card_templates import search
from tests.support.templates import (
    build_payload,
    download_template,
    publish_template,
    search_titles,
)


@pytest.mark.parametrize(
    ("query", "is_match"),
    [
        ("lap chole", True),
        ("CHOLE lap", True),
        ("cesar", True),
        ("Césa", True),
        ("gyn", True),
        ("l4-l5", True),
        ("lap hernia", False),
        ("scopic", False),
    ],
)
def test_search_matches_word_prefixes(author, client, query, is_match):
    publish_template(author, title="Césarienne L4/L5", specialty="OB/GYN")

    assert bool(search_titles(client, q=query)) is is_match


@pytest.mark.parametrize(
    "query", ["'", "lap & !", "lap:* | (", "\\", "%", "_", "<->", "\U0001f600"]
)
def test_punctuation_in_a_query_is_ignored(client, template, query):
    assert search_titles(client, q=query) == [template["title"]]


@pytest.mark.parametrize("text", ["胆囊切除术", "Грыжа", "\u3316" * 120, "\ufdfa" * 120])
def test_search_takes_any_script(author, client, text):
    template = publish_template(author, specialty=text, payload=build_payload(procedure=text))

    assert search_titles(client, q=text, specialty=text) == [template["title"]]


def test_specialty_filter_ignores_case_and_punctuation(author, client):
    publish_template(author, title="Cesarean", specialty="Ob-Gyn")
    publish_template(author, title="Hernia", specialty="General")

    assert search_titles(client, specialty="OB/GYN") == ["Cesarean"]


def test_mine_lists_the_templates_of_the_user(author, downloader, template):
    publish_template(downloader, title="Another author")

    assert search_titles(author, mine="true") == [template["title"]]


def test_is_mine_is_true_for_the_author_only(author, client, template):
    path = f"/templates/{template['id']}"

    assert (author.get(path).json["isMine"], client.get(path).json["isMine"]) == (True, False)


def test_most_downloaded_come_first_and_then_the_newest(author, downloader):
    templates = [publish_template(author, title=title) for title in ("First", "Second", "Third")]
    download_template(downloader, templates[0])

    assert search_titles(downloader) == ["First", "Third", "Second"]


def test_publication_between_pages_neither_repeats_nor_skips(author, client, monkeypatch):
    monkeypatch.setattr(search, "PAGE_SIZE", 2)
    for title in ("First", "Second", "Third", "Fourth"):
        publish_template(author, title=title)
    first_page = client.get("/templates").json
    publish_template(author, title="Fifth")

    last_page = client.get("/templates", query_string={"cursor": first_page["cursor"]}).json

    assert [template["title"] for template in last_page["templates"]] == ["Second", "First"]
    assert (first_page["hasMore"], last_page["hasMore"], last_page["cursor"]) == (True, False, None)


@pytest.mark.parametrize("scan_row_count", [1, 4, 100])
def test_pages_do_not_depend_on_the_search_strategy(author, client, monkeypatch, scan_row_count):
    monkeypatch.setattr(search, "PAGE_SIZE", 2)
    monkeypatch.setattr(search, "MAX_RANKING_SCAN_ROWS", scan_row_count)
    for title in ("Knee A", "Knee B", "Hip", "Knee C"):
        publish_template(author, title=title)

    cursor = client.get("/templates?q=knee").json["cursor"]

    assert search_titles(client, q="knee") == ["Knee C", "Knee B"]
    assert search_titles(client, q="knee", cursor=cursor) == ["Knee A"]


def test_largest_cursor_starts_at_the_first_template(client, template):
    assert search_titles(client, cursor=f"{'9' * 9}.{'9' * 18}") == [template["title"]]


def test_empty_parameters_are_ignored(client, template):
    assert search_titles(client, q="", specialty="", mine="", cursor="") == [template["title"]]


@pytest.mark.parametrize(
    "query", [{"cursor": "x"}, {"cursor": "9" * 30 + ".1"}, {"q": "x" * 121}, {"q": "\x00"}]
)
def test_invalid_parameter_returns_422(client, query):
    assert client.get("/templates", query_string=query).status_code == 422
