from typing import Any

from crispin.accounts.models import User
from crispin.inventory.models import Ingredient
from crispin.inventory.serializers import IngredientSerializer


def export_user_data(user: User) -> dict[str, Any]:
    """Export every ingredient of the household, in any status."""
    ingredients = Ingredient.objects.filter(household=user.household_id).order_by("created_at")
    return {"ingredients": IngredientSerializer(ingredients.iterator(), many=True).data}
