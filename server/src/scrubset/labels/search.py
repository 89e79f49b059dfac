"""Searches the catalog in memory, by term prefix and in any term order.

Nothing matches fuzzily, because different drugs have similar names.
"""

import re
from dataclasses import dataclass
from functools import cache

from scrubset.labels.catalog import CatalogEntry, read_catalog
from scrubset.labels.schemas import Label

MAX_RESULTS = 25
# A word, a ratio ("1:200000") or a number ("0.25", "2%").
TERM_PATTERN = re.compile(r"[^\W\d_]+|\d+:\d*|\d+\.?\d*%?")
IGNORED_TERMS = frozenset({"and", "for", "in", "of", "w", "with", "hcl", "hydrochloride"})
NOTATION_REPLACEMENTS = (
    (re.compile(r"['\u2019]"), ""),  # Dakin's
    (re.compile(r"(?<=\d),(?=0)"), ""),  # 1:200,000
    (re.compile(r"(?<!\d)\.(?=\d)"), "0."),  # .25
    (re.compile(r"\s*(?:%|percent)"), "%"),  # 2 percent
)


@dataclass(frozen=True)
class IndexedLabel:
    label: Label
    terms: frozenset[str]
    prefixes: frozenset[str]


def search_labels(query: str) -> list[Label]:
    terms = _split_terms(query)
    if not terms:
        return []
    matches = [entry for entry in _build_index() if entry.prefixes.issuperset(terms)]
    matches.sort(key=lambda entry: _compute_rank(entry, terms), reverse=True)
    return [entry.label for entry in matches[:MAX_RESULTS]]


def _compute_rank(entry: IndexedLabel, terms: list[str]) -> tuple[int, bool]:
    """Exact numbers rank first, then a match on the start of a name. Ties keep catalog order."""
    numbers = [term for term in terms if term[0].isdigit()]
    exact_count = sum(number in entry.terms or f"{number}%" in entry.terms for number in numbers)
    names = (entry.label.generic_name, entry.label.brand_name or "")
    return exact_count, any(name.lower().startswith(tuple(terms)) for name in names)


def _split_terms(text: str) -> list[str]:
    normalized = text.lower()
    for pattern, replacement in NOTATION_REPLACEMENTS:
        normalized = pattern.sub(replacement, normalized)
    return [term for term in TERM_PATTERN.findall(normalized) if term not in IGNORED_TERMS]


@cache
def _build_index() -> list[IndexedLabel]:
    return [_index_entry(entry) for entry in read_catalog()]


def _index_entry(entry: CatalogEntry) -> IndexedLabel:
    terms = frozenset(_split_terms(f"{entry.label.name} {entry.aliases}"))
    prefixes = frozenset(term[: index + 1] for term in terms for index in range(len(term)))
    return IndexedLabel(entry.label, terms, prefixes)
