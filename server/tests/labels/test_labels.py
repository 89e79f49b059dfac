import pytest

from scrubset.labels.catalog import read_catalog
from scrubset.labels.search import MAX_RESULTS, search_labels


def test_lookup_returns_the_facts_of_a_presentation(client):
    response = client.get("/labels?q=exparel")

    assert response.json["labels"] == [
        {
            "name": "BUPivacaine liposome 1.3% injection (Exparel)",
            "genericName": "BUPivacaine liposome",
            "brandName": "Exparel",
            "strength": "1.3%",
            "form": "injection",
            "setId": "bb5a9e59-0f51-11df-8a39-0800200c9a66",
        }
    ]


def test_query_past_the_length_limit_returns_422(client):
    assert client.get("/labels", query_string={"q": "x" * 121}).status_code == 422


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("lidocaine 1", "Lidocaine 1% injection (Xylocaine)"),
        ("1% lido w/ epi", "Lidocaine 1% / EPINEPHrine 1:100,000 injection (Xylocaine)"),
        ("lido 2 % 1:200000", "Lidocaine 2% / EPINEPHrine 1:200,000 injection (Xylocaine MPF)"),
        ("MARCAINE .5 plain", "BUPivacaine 0.5% injection (Marcaine)"),
        ("epi", "EPINEPHrine 1 mg/mL injection (Adrenalin)"),
        ("epi 1:1,000", "EPINEPHrine 1 mg/mL injection (Adrenalin)"),
        ("ancef 2g", "ceFAZolin 2 g injection"),
        ("heparin 5000", "Heparin 5,000 units/mL prefilled syringe"),
        ("dakins half", "Sodium hypochlorite 0.25% topical solution (Dakin's Half)"),
        ("unasyn", "Ampicillin / sulbactam 3 g powder for injection (Unasyn)"),
        ("icg", "Indocyanine green powder for injection (IC-Green)"),
    ],
)
def test_best_match_is_first(query, expected_name):
    assert search_labels(query)[0].name == expected_name


def test_percentage_matches_exactly():
    assert {label.strength for label in search_labels("lidocaine 5%")} == {"5%"}


@pytest.mark.parametrize("query", ["", "  ", "%", "ephinedrine", "marcaine 25%"])
def test_query_without_a_match_returns_nothing(query):
    assert search_labels(query) == []


def test_result_count_is_limited():
    assert len(search_labels("injection")) == MAX_RESULTS


def test_catalog_has_at_least_150_distinct_presentations():
    names = [entry.label.name for entry in read_catalog()]

    assert len(set(names)) == len(names) >= 150


def test_every_label_is_found_by_its_name():
    labels = [entry.label for entry in read_catalog()]

    assert [label.name for label in labels if label not in search_labels(label.name)] == []
