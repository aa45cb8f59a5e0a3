from typing import Any

from crispin.accounts.models import User
from crispin.recipes.models import Recipe
from crispin.recipes.serializers import RecipeSerializer


def export_user_data(user: User) -> dict[str, Any]:
    recipes = Recipe.objects.filter(owner=user).order_by("created_at")
    return {"recipes": RecipeSerializer(recipes, many=True).data}
