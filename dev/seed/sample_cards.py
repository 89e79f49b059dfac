"""Reads the files in `cards/`, which omit ids and the names of supply library items."""

import json
from functools import cache
from pathlib import Path
from uuid import NAMESPACE_URL, uuid5

from dev.seed.client import JsonObject

CARDS_DIRECTORY = Path(__file__).parent / "cards"
LIBRARY_DIRECTORY = Path(__file__).parents[2] / "client" / "data" / "supply-library"
LIBRARY_FILES_BY_KIND = {
    "drape": "drapes.json",
    "dressing": "dressings.json",
    "equipment": "equipment.json",
    "implant": "implants.json",
    "instrument": "instruments.json",
    "positioning": "positioning.json",
    "supply": "supplies.json",
    "suture": "sutures.json",
}


def read_sample_card(name: str) -> JsonObject:
    """Returns the card's `data` in wire format."""
    card = json.loads((CARDS_DIRECTORY / f"{name}.json").read_bytes())
    items = [
        {"id": _derive_id(f"{name}/items/{index}"), "quantity": 1, **_expand_item(item)}
        for index, item in enumerate(card["items"])
    ]
    steps = [
        {"id": _derive_id(f"{name}/steps/{index}"), "order": index, "text": text}
        for index, text in enumerate(card["steps"])
    ]
    return {**card, "items": items, "steps": steps}


def _derive_id(path: str) -> str:
    return str(uuid5(NAMESPACE_URL, path))


def _expand_item(item: JsonObject) -> JsonObject:
    """Adds the `kind` and `name` of the item's `libraryItemId`, if it has one."""
    if "libraryItemId" not in item:
        return item
    return _read_library_items_by_id()[item["libraryItemId"]] | item


@cache
def _read_library_items_by_id() -> dict[str, JsonObject]:
    return {
        item["id"]: {"kind": kind, "name": item["name"]}
        for kind, file_name in LIBRARY_FILES_BY_KIND.items()
        for group in json.loads((LIBRARY_DIRECTORY / file_name).read_bytes())
        for item in group["items"]
    }
