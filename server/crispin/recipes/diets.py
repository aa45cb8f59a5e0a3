"""Diet and allergen facts from data/diets, and the user's restrictions that they must meet."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache

from crispin.accounts.models import Allergen, Diet
from crispin.recipes.data_files import index_by_food_id, read_data_file

DIET_STRICTNESS = {Diet.ANY: 0, Diet.PESCATARIAN: 1, Diet.VEGETARIAN: 2, Diet.VEGAN: 3}


@dataclass(frozen=True)
class DietFacts:
    # The strictest diet that the food suits.
    diet: Diet
    allergens: frozenset[Allergen] = frozenset()
    has_unknown_food: bool = False


UNKNOWN_FOOD_FACTS = DietFacts(Diet.ANY, has_unknown_food=True)


@dataclass(frozen=True)
class Restrictions:
    diet: Diet = Diet.ANY
    allergens: frozenset[str] = frozenset()

    def allows(self, facts: DietFacts) -> bool:
        if DIET_STRICTNESS[facts.diet] < DIET_STRICTNESS[self.diet]:
            return False
        if facts.has_unknown_food:
            return not self.allergens
        return self.allergens.isdisjoint(facts.allergens)


NO_RESTRICTIONS = Restrictions()


def get_diet_facts(food_id: str | None) -> DietFacts:
    """A food does not inherit its parent's facts, because egg noodles are a kind of noodles."""
    return load_diet_facts().get(food_id or "", UNKNOWN_FOOD_FACTS)


def combine_diet_facts(parts: Iterable[DietFacts]) -> DietFacts:
    parts = list(parts)
    return DietFacts(
        diet=min((part.diet for part in parts), key=DIET_STRICTNESS.__getitem__),
        allergens=frozenset(allergen for part in parts for allergen in part.allergens),
        has_unknown_food=any(part.has_unknown_food for part in parts),
    )


@cache
def load_diet_facts() -> dict[str, DietFacts]:
    entries = [
        {"diet": diet, **entry} for diet in Diet for entry in read_data_file(f"diets/{diet}.yaml")
    ]
    return {
        food_id: DietFacts(
            diet=entry["diet"],
            allergens=frozenset(map(Allergen, entry["allergens"])),
            has_unknown_food=entry.get("contents_vary", False),
        )
        for food_id, entry in index_by_food_id(entries).items()
    }
