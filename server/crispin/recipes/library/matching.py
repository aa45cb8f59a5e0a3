"""Fills the slots of a recipe template from the stock."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cached_property, lru_cache
from typing import NamedTuple

from crispin.catalog.choices import Storage
from crispin.catalog.foods import load_foods
from crispin.recipes.amounts import estimate_grams
from crispin.recipes.diets import Restrictions, get_diet_facts
from crispin.recipes.generators.base import MAX_MISSING_COUNT, GenerationRequest
from crispin.recipes.library.templates import Option, RecipeTemplate, Slot
from crispin.recipes.stock import StockItem, list_staple_ids


@dataclass(frozen=True)
class FoodStock:
    """All packs of one food."""

    items: list[StockItem]
    grams: float
    urgency: float
    is_required: bool
    needs_thawing: bool

    def get_coverage(self, option: Option) -> float:
        """Return the fraction of the option's amount that is in stock, from 0 to 1."""
        return min(1, self.grams / option.grams)


class Selection(NamedTuple):
    slot: Slot
    option: Option
    # None for a staple and for a food that is not in stock.
    stock: FoodStock | None = None

    @property
    def is_missing(self) -> bool:
        return not (self.stock or self.slot.is_optional or self.option.food_id in list_staple_ids())


@dataclass(frozen=True, eq=False)
class TemplateMatch:
    template: RecipeTemplate
    selections: list[Selection]

    @cached_property
    def essential_stock(self) -> dict[str, FoodStock]:
        """The stock that fills the slots other than the extras, by food ID."""
        return {
            option.food_id: stock
            for slot, option, stock in self.selections
            if stock and not slot.is_optional
        }

    @cached_property
    def missing_count(self) -> int:
        return sum(selection.is_missing for selection in self.selections)


class StockMatcher:
    def __init__(self, request: GenerationRequest) -> None:
        self._has_required_item = request.required_item_id is not None
        self._allowed_food_ids = _list_allowed_food_ids(request.restrictions)
        self._stock = _group_stock_by_food(request)

    def match_template(self, template: RecipeTemplate) -> TemplateMatch | None:
        """Return None if the recipe breaks a restriction, or too little of it is in stock."""
        selections: dict[str, Selection] = {}
        for slot in template.slots:
            if selection := self._select_option(slot, selections):
                selections[selection.option.food_id] = selection
            elif not slot.is_optional:
                return None
        match = TemplateMatch(template, list(selections.values()))
        return match if self._is_eligible(match) else None

    def _select_option(self, slot: Slot, selections: dict[str, Selection]) -> Selection | None:
        """Select a food in stock, or else the first one allowed. No food fills two slots."""
        if owned_ids := (slot.options.keys() & self._stock.keys()).difference(selections):
            option = max((slot.options[food_id] for food_id in owned_ids), key=self._rank_option)
            return Selection(slot, option, self._stock[option.food_id])
        for food_id, option in slot.options.items():
            if food_id in self._allowed_food_ids and food_id not in selections:
                return Selection(slot, option)
        return None

    def _rank_option(self, option: Option) -> tuple[float, ...]:
        stock = self._stock[option.food_id]
        coverage = stock.get_coverage(option)
        return stock.is_required, stock.urgency, coverage, not stock.needs_thawing, -option.index

    def _is_eligible(self, match: TemplateMatch) -> bool:
        stocks = (selection.stock for selection in match.selections if selection.stock)
        if self._has_required_item and not any(stock.is_required for stock in stocks):
            return False
        return bool(match.essential_stock) and match.missing_count <= MAX_MISSING_COUNT


def _group_stock_by_food(request: GenerationRequest) -> dict[str, FoodStock]:
    items_by_food_id = defaultdict(list)
    for item in request.stock:
        if item.food_id and item.food_id not in list_staple_ids():
            items_by_food_id[item.food_id].append(item)
    return {
        food_id: FoodStock(
            items=items,
            grams=sum(estimate_grams(item.quantity, item.unit, food_id) for item in items),
            urgency=max(map(request.get_urgency, items)),
            is_required=any(item.id == request.required_item_id for item in items),
            needs_thawing=all(item.is_in_freezer for item in items)
            and load_foods()[food_id].storage != Storage.FREEZER,
        )
        for food_id, items in items_by_food_id.items()
    }


@lru_cache(maxsize=64)
def _list_allowed_food_ids(restrictions: Restrictions) -> frozenset[str]:
    return frozenset(
        food_id for food_id in load_foods() if restrictions.allows(get_diet_facts(food_id))
    )
