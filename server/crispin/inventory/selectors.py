from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.db.models.functions import Lower

from crispin.accounts.models import User
from crispin.inventory.models import IS_ACTIVE_INGREDIENT, IS_PAST_INGREDIENT, Ingredient
from crispin.media.models import Photo

PAST_ENTRY_ROW_LIMIT = 1000
PAST_ENTRY_FIELDS = (
    "name",
    "food_id",
    "brand",
    "barcode",
    "category",
    "quantity",
    "unit",
    "initial_quantity",
    "initial_unit",
    "storage",
    "initial_storage",
    "date_kind",
    "status",
    "status_changed_at",
    "created_at",
)


def list_active_ingredients(household_id: UUID) -> QuerySet[Ingredient]:
    return Ingredient.objects.filter(IS_ACTIVE_INGREDIENT, household_id=household_id)


def list_past_ingredients(household_id: UUID) -> QuerySet[Ingredient]:
    """Return what was used, discarded or shared, newest first."""
    ingredients = Ingredient.objects.filter(IS_PAST_INGREDIENT, household_id=household_id)
    return ingredients.order_by("-status_changed_at")


def list_past_entries(household_id: UUID) -> QuerySet[Ingredient, Any]:
    """Return the newest entry of each name and barcode among the recent past ingredients."""
    recent_ids = list_past_ingredients(household_id).values("id")[:PAST_ENTRY_ROW_LIMIT]
    return (
        Ingredient.objects.filter(id__in=recent_ids)
        .annotate(lower_name=Lower("name"))
        .order_by("lower_name", "barcode", "-created_at")
        .distinct("lower_name", "barcode")
        .values("lower_name", *PAST_ENTRY_FIELDS)
    )


def is_household_crop(user: User, photo: Photo) -> bool:
    return Ingredient.objects.filter(crop=photo, household_id=user.household_id).exists()
