from uuid import UUID

from django.db.models import QuerySet

from crispin.accounts.models import User
from crispin.inventory.models import Ingredient, IngredientStatus
from crispin.media.models import Photo


def list_active_ingredients(household_id: UUID) -> QuerySet[Ingredient]:
    return Ingredient.objects.filter(
        household_id=household_id, status=IngredientStatus.ACTIVE, deleted=False
    )


def is_household_crop(user: User, photo: Photo) -> bool:
    return Ingredient.objects.filter(crop=photo, household_id=user.household_id).exists()
