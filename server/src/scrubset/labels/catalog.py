"""Reads the bundled list of medications. README.md in this package names its sources."""

import csv
from collections.abc import Mapping
from importlib.resources import files
from typing import NamedTuple
from uuid import UUID

from scrubset.labels.schemas import Label

INGREDIENT_SEPARATOR = " / "


class CatalogEntry(NamedTuple):
    label: Label
    aliases: str


def read_catalog() -> list[CatalogEntry]:
    text = files("scrubset.labels").joinpath("labels.csv").read_text(encoding="utf-8")
    rows = csv.DictReader(text.splitlines())
    return [CatalogEntry(_build_label(row), row["aliases"]) for row in rows]


def _build_label(row: Mapping[str, str]) -> Label:
    name = f"{_format_ingredients(row['generic_name'], row['strength'])} {row['form']}"
    return Label(
        name=f"{name} ({row['brand_name']})" if row["brand_name"] else name,
        generic_name=row["generic_name"],
        brand_name=row["brand_name"] or None,
        strength=row["strength"] or None,
        form=row["form"],
        set_id=UUID(row["set_id"]),
    )


def _format_ingredients(generic_name: str, strength: str) -> str:
    """Puts each strength after its ingredient, or a combined strength after all of them."""
    ingredients = generic_name.split(INGREDIENT_SEPARATOR)
    strengths = strength.split(INGREDIENT_SEPARATOR)
    if not strength:
        return generic_name
    if len(strengths) == 1:
        return f"{generic_name} {strength}"
    return INGREDIENT_SEPARATOR.join(map(" ".join, zip(ingredients, strengths, strict=True)))
