"""The ingredients that a recipe may use."""

from dataclasses import dataclass
from decimal import Decimal
from functools import cache, cached_property
from uuid import UUID

from crispin.catalog.choices import Category
from crispin.catalog.foods import Food, get_ancestor_ids, load_foods
from crispin.catalog.names import find_food
from crispin.recipes.data_files import resolve_food
from crispin.recipes.diets import DietFacts
from crispin.recipes.name_facts import get_ingredient_facts

STAPLE_NAMES = ("salt", "black pepper", "oil", "olive oil", "vegetable oil", "water")


@dataclass(frozen=True)
class StockItem:
    id: UUID
    name: str
    # None if the catalog does not know the ingredient.
    food: Food | None
    quantity: Decimal
    unit: str
    is_in_freezer: bool
    # None without a date; negative past a best-before date.
    days_left: int | None
    has_use_by_date: bool

    @property
    def food_id(self) -> str | None:
        return self.food.id if self.food else None

    @property
    def is_food(self) -> bool:
        return self.food is None or self.food.is_food

    @cached_property
    def diet_facts(self) -> DietFacts:
        return get_ingredient_facts(self.name, self.food_id)


def identify_food(*, name: str, food_id: str | None, category: str) -> Food | None:
    food = load_foods().get(food_id or "") or find_food(name)
    # A cooked dish such as "Chicken pasta" is matched to pasta, but cannot replace it.
    if food and category == Category.COOKED and food.category != Category.COOKED:
        return None
    return food


@cache
def list_kind_ids(food_id: str) -> tuple[str, ...]:
    """Return `food_id`, then every food that is a kind of it."""
    return (food_id, *(other for other in load_foods() if food_id in get_ancestor_ids(other)))


@cache
def list_staple_ids() -> frozenset[str]:
    """Return the foods that every kitchen is assumed to have."""
    return frozenset(resolve_food(name).id for name in STAPLE_NAMES)
