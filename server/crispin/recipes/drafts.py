"""What a generator returns: a recipe that is matched against the stock but not yet stored."""

from dataclasses import dataclass, field

from crispin.recipes.amounts import Amount
from crispin.recipes.diets import DietFacts, combine_diet_facts, get_diet_facts
from crispin.recipes.stock import StockItem, list_staple_ids


@dataclass(frozen=True)
class DraftLine:
    name: str
    food_id: str | None
    amount: Amount
    stock_items: list[StockItem]
    # The foods that satisfy the line when the app matches it against a later stock.
    accepted_food_ids: tuple[str, ...]
    is_optional: bool = False

    @property
    def is_staple(self) -> bool:
        return self.food_id in list_staple_ids()

    @property
    def is_missing(self) -> bool:
        return not self.stock_items and not self.is_staple

    @property
    def diet_facts(self) -> DietFacts:
        """The stock decides, because "Vegan pesto" suits more diets than pesto does."""
        if self.stock_items:
            return combine_diet_facts(item.diet_facts for item in self.stock_items)
        return get_diet_facts(self.food_id)


@dataclass(frozen=True)
class RecipeDraft:
    # Identifies the dish across suggestions, whichever alternatives were chosen.
    dish_key: str
    title: str
    picture: str
    minutes: int
    servings: int
    lines: list[DraftLine]
    steps: list[str]
    # Names of the optional extras that are not in stock, and that `steps` leave out.
    extras: list[str] = field(default_factory=list)

    @property
    def used_items(self) -> list[StockItem]:
        return [item for line in self.lines for item in line.stock_items]

    @property
    def missing_names(self) -> list[str]:
        return [line.name for line in self.lines if line.is_missing]

    @property
    def diet_facts(self) -> DietFacts:
        return combine_diet_facts(line.diet_facts for line in self.lines)
