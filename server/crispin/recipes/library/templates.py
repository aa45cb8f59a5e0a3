"""Parses data/library/<course>/<dish type>.yaml."""

import re
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Any

from crispin.recipes.amounts import Amount, estimate_grams
from crispin.recipes.choices import RecipeUnit
from crispin.recipes.data_files import DATA_DIRECTORY, read_data_file, resolve_food
from crispin.recipes.stock import list_kind_ids

OPTION_PATTERN = re.compile(r"(?:(?P<quantity>[\d.]+) (?P<unit>\w+) )?(?P<name>\D.*)")
GROUP_PREFIX = "@"
ANY_KIND_PREFIX = "any "


class Course(StrEnum):
    MAIN = "main"
    LIGHT = "light"
    SWEET = "sweet"


@dataclass(frozen=True)
class Option:
    """One food that can fill a slot."""

    food_id: str
    amount: Amount
    grams: float
    # The position in the recipe's order of preference.
    index: int


@dataclass(frozen=True)
class Slot:
    """One ingredient line. The title and the steps refer to it as `{key}`."""

    key: str
    is_optional: bool
    # Keyed by food ID, in order of preference.
    options: dict[str, Option]


@dataclass(frozen=True)
class RecipeTemplate:
    key: str
    course: Course
    dish_type: str
    title: str
    picture: str
    minutes: int
    servings: int
    slots: list[Slot]
    steps: list[str]


@cache
def load_templates() -> list[RecipeTemplate]:
    return [
        _parse_template(path, key, entry)
        for path in sorted(DATA_DIRECTORY.glob("library/*/*.yaml"))
        for key, entry in read_data_file(path).items()
    ]


def parse_options(text: str) -> dict[str, Option]:
    """Parse "150 g spinach | kale | 1 pcs leek". An option inherits the amount before it."""
    options: dict[str, Option] = {}
    amount = None
    for part in text.split(" | "):
        match = OPTION_PATTERN.fullmatch(part)
        if match and match["quantity"]:
            amount = Amount(Decimal(match["quantity"]), RecipeUnit(match["unit"]))
        if not match or not amount:
            raise ValueError(f"{part!r} does not have the form '<quantity> <unit> <food>'.")
        for food_id in _expand_reference(match["name"]):
            grams = estimate_grams(amount.quantity, amount.unit, food_id)
            options.setdefault(food_id, Option(food_id, amount, grams, len(options)))
    return options


def _parse_template(path: Path, key: str, entry: dict[str, Any]) -> RecipeTemplate:
    try:
        slots = [
            Slot(slot_key, is_optional, parse_options(text))
            for section, is_optional in (("ingredients", False), ("extras", True))
            for slot_key, text in entry.pop(section, {}).items()
        ]
        return RecipeTemplate(key, Course(path.parent.name), path.stem, slots=slots, **entry)
    except (KeyError, TypeError, ValueError) as error:
        raise ValueError(f"Recipe {key} in {path.name} is invalid: {error}") from error


@cache
def _expand_reference(reference: str) -> tuple[str, ...]:
    """Return the food IDs of "cheddar", "any cheese" or "@melting-cheese"."""
    if reference.startswith(GROUP_PREFIX):
        members = _load_groups()[reference.removeprefix(GROUP_PREFIX)]
        return tuple(food_id for member in members for food_id in _expand_reference(member))
    if reference.startswith(ANY_KIND_PREFIX):
        return list_kind_ids(resolve_food(reference.removeprefix(ANY_KIND_PREFIX)).id)
    return (resolve_food(reference).id,)


@cache
def _load_groups() -> dict[str, list[str]]:
    return dict(read_data_file("groups.yaml"))
