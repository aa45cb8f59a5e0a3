from crispin.sharing.services.ingredients import (
    cancel_listings_for_ingredients,
    refresh_listings_for_ingredients,
)
from crispin.sharing.services.users import block_user, close_user_activity

__all__ = [
    "block_user",
    "cancel_listings_for_ingredients",
    "close_user_activity",
    "refresh_listings_for_ingredients",
]
