"""Food names as they read in a sentence."""

from functools import cache
from typing import NamedTuple

import inflection

from crispin.catalog.foods import load_foods
from crispin.recipes.data_files import read_data_file, resolve_food


class FoodName(NamedTuple):
    listed: str  # "tinned peaches"
    plural: str  # "peaches"
    singular: str  # "peach"
    # A format string for either number, such as "chopped {}".
    preparation: str


class NamingRules(NamedTuple):
    capitalized_words: list[str]
    state_words: list[str]
    # Both are keyed by food ID.
    forms: dict[str, dict[str, str]]
    preparations: dict[str, str]


@cache
def get_food_name(food_id: str) -> FoodName:
    rules = _load_rules()
    forms = rules.forms.get(food_id, {})
    words = [
        word if word in rules.capitalized_words else word.lower()
        for word in load_foods()[food_id].name.split()
    ]
    plural = forms.get("plural", " ".join(word for word in words if word not in rules.state_words))
    # A mass noun has one form, and `singularize` would turn "pasta" into "pastum".
    is_plural = plural.endswith("s") and not plural.endswith(("ss", "us"))
    return FoodName(
        listed=forms.get("listed", " ".join(words)),
        plural=plural,
        singular=forms.get("singular", inflection.singularize(plural) if is_plural else plural),
        preparation=rules.preparations.get(food_id, "{}"),
    )


@cache
def _load_rules() -> NamingRules:
    data = read_data_file("names.yaml")
    return NamingRules(
        capitalized_words=data["capitalized_words"],
        state_words=data["state_words"],
        forms={resolve_food(name).id: forms for name, forms in data["forms"].items()},
        preparations={
            resolve_food(name).id: preparation
            for preparation, names in data["preparations"].items()
            for name in names
        },
    )
