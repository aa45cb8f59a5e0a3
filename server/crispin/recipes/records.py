"""Converts a generator's draft to the stored recipe."""

from typing import Any

from crispin.recipes.amounts import convert_to_stock_units
from crispin.recipes.diets import Restrictions, get_diet_facts
from crispin.recipes.drafts import DraftLine, RecipeDraft
from crispin.recipes.generation import is_usable
from crispin.recipes.generators.base import GenerationRequest
from crispin.recipes.models import Recipe, Suggestion


def build_recipe(
    *, draft: RecipeDraft, rank: int, suggestion: Suggestion, request: GenerationRequest
) -> Recipe:
    diet_facts = draft.diet_facts
    accepted_food_ids = {food_id for line in draft.lines for food_id in line.accepted_food_ids}
    return Recipe(
        owner_id=suggestion.owner_id,
        suggestion=suggestion,
        rank=rank,
        dish_key=draft.dish_key,
        title=draft.title,
        picture=draft.picture,
        minutes=draft.minutes,
        servings=draft.servings,
        lines=[_serialize_line(line, request.restrictions) for line in draft.lines],
        steps=draft.steps,
        extras=draft.extras,
        used_ingredient_ids=[item.id for item in draft.used_items],
        excluded_ingredient_ids=[
            item.id
            for item in request.stock
            if item.food_id in accepted_food_ids and not is_usable(item, request.restrictions)
        ],
        missing=draft.missing_names,
        diet=diet_facts.strictest_diet,
        allergens=sorted(diet_facts.allergens),
        has_unknown_food=diet_facts.has_unknown_food,
    )


def _serialize_line(line: DraftLine, restrictions: Restrictions) -> dict[str, Any]:
    return {
        "name": line.name,
        "foodId": line.food_id,
        "quantity": str(line.amount.quantity),
        "unit": line.amount.unit.value,
        "isOptional": line.is_optional,
        "isStaple": line.is_staple,
        "ingredientIds": [str(item.id) for item in line.stock_items],
        "acceptedFoodIds": [
            food_id
            for food_id in line.accepted_food_ids
            if restrictions.allows(get_diet_facts(food_id))
        ],
        "stockQuantities": convert_to_stock_units(line.amount, line.food_id),
    }
