from django.db.models import QuerySet

from crispin.accounts.models import User
from crispin.inventory.models import Ingredient, IngredientStatus
from crispin.inventory.selectors import list_past_ingredients

HISTORY_STATUSES = [
    status.value for status in IngredientStatus if status != IngredientStatus.ACTIVE
]


def list_history_items(user: User, status: str | None = None) -> QuerySet[Ingredient]:
    items = list_past_ingredients(user.household_id)
    return items.filter(status=status) if status else items
