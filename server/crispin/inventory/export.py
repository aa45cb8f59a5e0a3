from typing import Any

from crispin.accounts.models import User
from crispin.inventory.models import Ingredient
from crispin.inventory.serializers import INGREDIENT_FORMAT


def export_user_data(user: User) -> dict[str, Any]:
    """Export every ingredient of the household, in any status."""
    ingredients = Ingredient.objects.filter(household=user.household_id).order_by("created_at")
    records = ingredients.values_list(*INGREDIENT_FORMAT.columns)
    return {"ingredients": [INGREDIENT_FORMAT.serialize_record(record) for record in records]}
