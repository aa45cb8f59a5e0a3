from typing import Any

from crispin.accounts.models import User
from crispin.shopping.models import ShoppingItem
from crispin.shopping.serializers import ShoppingItemSerializer


def export_user_data(user: User) -> dict[str, Any]:
    items = ShoppingItem.objects.filter(household=user.household_id).order_by("created_at")
    return {"shoppingItems": ShoppingItemSerializer(items.iterator(), many=True).data}
