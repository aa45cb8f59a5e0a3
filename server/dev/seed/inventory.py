import random
from datetime import timedelta
from decimal import Decimal
from typing import Any

from django.utils import timezone

from crispin.accounts.models import User
from crispin.catalog.choices import DateKind, Storage
from crispin.catalog.foods import Food, load_foods
from crispin.households.services import lock_household, save_rows
from crispin.inventory.models import Ingredient, IngredientStatus
from crispin.shopping.models import ShoppingItem
from dev.seed.accounts import SeedAccounts

FROZEN = {"storage": Storage.FREEZER, "date_estimated": True}
ESTIMATED = {"date_estimated": True}

# Name, food ID, amount, days since purchase, days left, other fields.
StockRow = tuple[str, str, str, int, int | None, dict[str, Any]]

OWNER_STOCK: list[StockRow] = [
    ("Chicken thighs", "chicken-thigh", "450 g", 4, -1, {}),
    ("Semi-skimmed milk", "semi-skimmed-milk", "500 ml", 7, 0, {}),
    ("Mushrooms", "mushroom", "250 g", 4, 1, {}),
    ("Spinach", "spinach", "200 g", 3, 2, ESTIMATED),
    ("Greek yoghurt", "greek-yoghurt", "500 g", 3, 6, {}),
    ("Free-range eggs", "egg", "4 pcs", 10, 9, {}),
    ("Carrots", "carrot", "6 pcs", 3, 14, ESTIMATED),
    ("Mature cheddar", "cheddar", "350 g", 7, 24, {"note": "Keep some for the gratin"}),
    ("Salmon fillets", "salmon", "2 pcs", 12, 63, FROZEN),
    ("Beef mince", "beef-mince", "500 g", 20, 85, FROZEN),
    ("Frozen peas", "frozen-pea", "900 g", 20, 160, {}),
    ("Vanilla ice cream", "ice-cream", "500 ml", 12, 140, {}),
    ("Oat biscuits", "biscuit", "1 pack", 60, -4, {}),
    ("Sourdough loaf", "sourdough", "1 pcs", 2, 3, ESTIMATED),
    ("Bananas", "banana", "5 pcs", 0, 5, ESTIMATED),
    ("Onions", "onion", "4 pcs", 7, 23, ESTIMATED),
    ("Garlic", "garlic", "2 pcs", 7, 23, ESTIMATED),
    ("Spaghetti", "spaghetti", "500 g", 20, 540, {}),
    ("Chopped tomatoes", "tinned-tomato", "2 pcs", 20, 480, {}),
    ("Honey", "honey", "340 g", 45, None, {}),
    ("Basmati rice", "basmati-rice", "1 kg", 30, None, {}),
]
NEIGHBOUR_STOCK: list[StockRow] = [
    ("Fresh coriander", "coriander", "1 pack", 4, 1, {}),
    ("Natural yoghurt", "yoghurt", "500 g", 3, 5, {}),
    ("Courgettes", "courgette", "4 pcs", 1, 6, ESTIMATED),
    ("Paneer", "paneer", "225 g", 3, 12, {}),
    ("Lemons", "lemon", "6 pcs", 1, 14, ESTIMATED),
    ("Potatoes", "potato", "2 kg", 5, 40, ESTIMATED),
    ("Red lentils", "red-lentil", "500 g", 14, 350, {}),
]

# Food ID, amount, other fields.
SHOPPING_LIST: list[tuple[str, str, dict[str, Any]]] = [
    ("lemon", "2 pcs", {}),
    ("spring-onion", "1 pack", {"note": "For the frittata"}),
    ("feta", "200 g", {"note": "For the frittata"}),
    ("milk", "2 l", {}),
    ("olive-oil", "500 ml", {}),
    ("butter", "250 g", {"checked": True}),
    ("apple", "6 pcs", {"checked": True}),
]

HISTORY_WEEK_COUNT = 6
# The probability that each weekly purchase is discarded.
DISCARD_PROBABILITIES = {
    "apple": 0.0,
    "banana": 0.3,
    "bread": 0.3,
    "broccoli": 0.1,
    "chicken-breast": 0.0,
    "cucumber": 0.3,
    "egg": 0.0,
    "lettuce": 0.6,
    "milk": 0.1,
    "orange-juice": 0.0,
    "tomato": 0.1,
    "yoghurt": 0.1,
}
SHARE_PROBABILITY = 0.08


def seed_inventory(accounts: SeedAccounts) -> None:
    owner, neighbour = accounts.owner, accounts.neighbour
    for user, rows in (
        (owner, _build_history(owner)),
        (owner, [_build_stock_ingredient(owner, row) for row in OWNER_STOCK]),
        (owner, [_build_shopping_item(owner, *row) for row in SHOPPING_LIST]),
        (neighbour, [_build_stock_ingredient(neighbour, row) for row in NEIGHBOUR_STOCK]),
    ):
        save_rows(household=lock_household(household_id=user.household_id), rows=rows)


def _build_history(user: User) -> list[Ingredient]:
    generator = random.Random(2027)
    statuses = [IngredientStatus.DISCARDED, IngredientStatus.SHARED, IngredientStatus.USED]
    ingredients = []
    for week_index in range(HISTORY_WEEK_COUNT):
        for food_id, probability in DISCARD_PROBABILITIES.items():
            days_ago = 7 * week_index + generator.randrange(7)
            thresholds = [probability, probability + SHARE_PROBABILITY, 1]
            values = {
                "status": generator.choices(statuses, cum_weights=thresholds)[0],
                "status_changed_at": timezone.now()
                - timedelta(days=days_ago, minutes=generator.randrange(240)),
                "date_value": user.get_local_date() - timedelta(days=days_ago),
            }
            ingredients.append(_build_ingredient(user, food_id, days_ago + 5, values))
    return ingredients


def _build_stock_ingredient(user: User, row: StockRow) -> Ingredient:
    name, food_id, amount, age_in_days, days_left, other_values = row
    values = {"name": name, **_parse_amount(amount), **other_values}
    if days_left is None:
        values["date_kind"] = DateKind.NONE
    else:
        values["date_value"] = user.get_local_date() + timedelta(days=days_left)
    return _build_ingredient(user, food_id, age_in_days, values)


def _build_ingredient(
    user: User, food_id: str, age_in_days: int, values: dict[str, Any]
) -> Ingredient:
    food = load_foods()[food_id]
    defaults = {
        **_get_food_values(food),
        "storage": food.storage,
        "date_kind": food.date_kind,
        "purchased_on": user.get_local_date() - timedelta(days=age_in_days),
        "created_at": timezone.now() - timedelta(days=age_in_days),
    }
    return Ingredient(owner=user, **defaults | values)


def _build_shopping_item(
    user: User, food_id: str, amount: str, values: dict[str, Any]
) -> ShoppingItem:
    defaults = _get_food_values(load_foods()[food_id])
    return ShoppingItem(owner=user, **defaults | _parse_amount(amount) | values)


def _get_food_values(food: Food) -> dict[str, Any]:
    return {
        "name": food.name,
        "food_id": food.id,
        "category": food.category,
        "quantity": food.quantity,
        "unit": food.unit,
    }


def _parse_amount(amount: str) -> dict[str, Any]:
    quantity, unit = amount.split()
    return {"quantity": Decimal(quantity), "unit": unit}
