"""Estimates one food's amount in other units, from the typical weights in data/weights.yaml."""

from dataclasses import dataclass
from decimal import Decimal
from functools import cache

from crispin.catalog.choices import Unit
from crispin.catalog.foods import get_ancestor_ids
from crispin.recipes.choices import RecipeUnit
from crispin.recipes.data_files import index_by_food_id, read_data_file

# A millilitre counts as a gram, which is close enough to prefill an amount that the user confirms.
DEFAULT_UNIT_GRAMS: dict[str, float] = {
    "g": 1,
    "kg": 1000,
    "ml": 1,
    "l": 1000,
    "tsp": 5,
    "tbsp": 15,
    "cloves": 5,
    "slices": 25,
    "pack": 400,
}


@dataclass(frozen=True)
class Amount:
    quantity: Decimal
    unit: RecipeUnit


def estimate_grams(quantity: Decimal, unit: str, food_id: str | None) -> float:
    return float(quantity) * get_unit_grams(food_id)[unit]


def convert_to_stock_units(amount: Amount, food_id: str | None) -> dict[str, float]:
    """Return `amount` in every unit that an ingredient can have."""
    grams = estimate_grams(amount.quantity, amount.unit, food_id)
    return {unit: grams / get_unit_grams(food_id)[unit] for unit in Unit.values}


@cache
def get_unit_grams(food_id: str | None) -> dict[str, float]:
    unit_grams = dict(DEFAULT_UNIT_GRAMS)
    if food_id:
        for inherited_id in [*reversed(get_ancestor_ids(food_id)), food_id]:
            unit_grams |= _load_weights().get(inherited_id, {})
    # One piece of a food that is not counted, such as cheese, is one pack of it.
    return {"pcs": unit_grams["pack"]} | unit_grams


@cache
def _load_weights() -> dict[str, dict[str, float]]:
    entries = index_by_food_id(read_data_file("weights.yaml"))
    return {food_id: entry["grams"] for food_id, entry in entries.items()}
