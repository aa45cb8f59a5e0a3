"""Food names as they read in a sentence, and the foods that a sentence names."""

from collections.abc import Iterator
from functools import cache
from typing import NamedTuple

import inflection

from crispin.catalog.foods import Food, load_foods
from crispin.catalog.names import find_food, normalize_name
from crispin.recipes.data_files import read_data_file, resolve_food

MAX_NAME_WORD_COUNT = 4


class FoodName(NamedTuple):
    plural: str
    singular: str


@cache
def get_food_name(food_id: str) -> FoodName:
    """Both forms are equal for a mass noun such as "rice"."""
    override = _load_overrides().get(food_id, {})
    plural = override.get("plural", load_foods()[food_id].name.lower())
    return FoodName(plural, override.get("singular", inflection.singularize(plural)))


def find_named_foods(text: str) -> Iterator[tuple[str, Food]]:
    """Yield each normalized term of `text` that names a food, with that food.

    The longest term wins, so "peanut butter" does not also yield butter.
    """
    words = normalize_name(text).split()
    while words:
        for word_count in range(min(MAX_NAME_WORD_COUNT, len(words)), 0, -1):
            term = " ".join(words[:word_count])
            if food := find_food(term):
                yield term, food
                break
        words = words[word_count:]


@cache
def _load_overrides() -> dict[str, dict[str, str]]:
    return {resolve_food(name).id: forms for name, forms in read_data_file("names.yaml").items()}
