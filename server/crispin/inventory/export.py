from typing import Any

from crispin.accounts.models import User
from crispin.inventory.models import Ingredient
from crispin.inventory.serializers import IngredientSerializer


def export_user_data(user: User) -> dict[str, Any]:
    """Export every ingredient of the household, in any status."""
    ingredients = Ingredient.objects.filter(household=user.household_id).order_by("created_at")
    # Only the serializer's field names are used, because it is several times slower per row.
    fields = IngredientSerializer().fields
    rows = ingredients.values_list(*(str(field.source) for field in fields.values()))
    return {"ingredients": [dict(zip(fields, row, strict=True)) for row in rows]}
