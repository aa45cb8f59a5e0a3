"""Converts a generator's draft to the stored recipe."""

from typing import Any

from crispin.recipes.amounts import convert_to_stock_units
from crispin.recipes.drafts import DraftLine, RecipeDraft
from crispin.recipes.models import Recipe, Suggestion


def build_recipe(*, draft: RecipeDraft, rank: int, suggestion: Suggestion) -> Recipe:
    diet_facts = draft.diet_facts
    return Recipe(
        owner_id=suggestion.owner_id,
        suggestion=suggestion,
        rank=rank,
        dish_key=draft.dish_key,
        title=draft.title,
        picture=draft.picture,
        minutes=draft.minutes,
        servings=draft.servings,
        lines=[_serialize_line(line) for line in draft.lines],
        steps=draft.steps,
        extras=draft.extras,
        used_ingredient_ids=[item.id for item in draft.used_items],
        missing=draft.missing_names,
        diet=diet_facts.diet,
        allergens=sorted(diet_facts.allergens),
        has_unknown_food=diet_facts.has_unknown_food,
    )


def _serialize_line(line: DraftLine) -> dict[str, Any]:
    return {
        "name": line.name,
        "foodId": line.food_id,
        "quantity": str(line.amount.quantity),
        "unit": line.amount.unit.value,
        "isOptional": line.is_optional,
        "isStaple": line.is_staple,
        "ingredientIds": [str(item.id) for item in line.stock_items],
        "acceptedFoodIds": line.accepted_food_ids,
        "stockQuantities": convert_to_stock_units(line.amount, line.food_id),
    }
