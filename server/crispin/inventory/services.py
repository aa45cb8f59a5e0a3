from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from crispin.households.services import HouseholdChangedError, lock_household, save_rows
from crispin.inventory.models import Ingredient
from crispin.realtime.events import Topic, publish_to_household


def lock_ingredient(*, ingredient_id: UUID) -> Ingredient:
    """Lock the ingredient's household and return the current row.

    Sync locks the household before any listing, so call this before taking other locks.
    """
    ingredients = Ingredient.objects.filter(id=ingredient_id)
    household = lock_household(household_id=ingredients.values_list("household", flat=True).get())
    ingredient = ingredients.get()
    if ingredient.household_id != household.id:
        raise HouseholdChangedError
    ingredient.household = household
    return ingredient


@transaction.atomic
def update_ingredient(*, ingredient_id: UUID, values: dict[str, Any]) -> Ingredient:
    """Write `values`, keyed by model field, as an edit that reaches the household's devices."""
    ingredient = lock_ingredient(ingredient_id=ingredient_id)
    # Later than every edit, even one that was clamped by a server whose clock is ahead.
    timestamp = max(timezone.now(), ingredient.updated_at + timedelta(microseconds=1))
    ingredient.merge_values(Ingredient.add_derived_values(values, timestamp), timestamp)
    save_rows(household=ingredient.household, rows=[ingredient])
    publish_to_household(ingredient.household_id, Topic.SYNC)
    return ingredient
