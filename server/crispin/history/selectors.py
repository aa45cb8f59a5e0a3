from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet

from crispin.accounts.models import User
from crispin.inventory.models import Ingredient, IngredientStatus
from crispin.inventory.selectors import list_past_ingredients
from crispin.sharing.selectors import get_receiver_names

HISTORY_STATUSES = [
    status.value for status in IngredientStatus if status != IngredientStatus.ACTIVE
]


def list_history_items(user: User, status: str | None = None) -> QuerySet[Ingredient]:
    items = list_past_ingredients(user.household_id)
    return items.filter(status=status) if status else items


def get_item_receiver_names(user: User, items: Iterable[Ingredient]) -> dict[UUID, str]:
    """Read the names from `user`'s listings, so that a deleted account's name is stored nowhere."""
    shared_ids = [item.id for item in items if item.status == IngredientStatus.SHARED]
    return get_receiver_names(user, shared_ids) if shared_ids else {}
