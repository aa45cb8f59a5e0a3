from dataclasses import dataclass, field
from typing import Protocol
from uuid import UUID

from crispin.recipes.diets import NO_RESTRICTIONS, Restrictions
from crispin.recipes.drafts import RecipeDraft
from crispin.recipes.stock import StockItem

RECIPE_COUNT = 3
MAX_MISSING_COUNT = 3
# Food can still be eaten after a best-before date, but not after a use-by date.
BEST_BEFORE_URGENCY_FACTOR = 0.7


@dataclass(frozen=True)
class GenerationRequest:
    stock: list[StockItem]
    restrictions: Restrictions = NO_RESTRICTIONS
    prioritise_expiring: bool = True
    lead_days: int = 2
    # The ID of a stock item that every recipe must use.
    required_item_id: UUID | None = None
    # The dishes that the user has already seen, oldest first.
    previous_dish_keys: list[str] = field(default_factory=list)

    def get_urgency(self, item: StockItem) -> float:
        """Return how much using `item` matters, from 0 to 1."""
        if not self.prioritise_expiring or item.days_left is None:
            return 0
        if not 0 <= item.days_left <= self.lead_days:
            return 0
        urgency = 1 - item.days_left / 10
        return urgency if item.has_use_by_date else urgency * BEST_BEFORE_URGENCY_FACTOR


@dataclass(frozen=True)
class GenerationResult:
    # Best first.
    drafts: list[RecipeDraft]
    discarded_count: int = 0


class RecipeGenerator(Protocol):
    def generate_recipes(self, request: GenerationRequest) -> GenerationResult:
        """Return at most RECIPE_COUNT different dishes, or raise ModelServerError."""
