"""Matches a recipe line that has only a name, and no catalog reference, against the stock."""

from crispin.catalog.names import find_food, normalize_name
from crispin.recipes.amounts import Amount
from crispin.recipes.drafts import DraftLine
from crispin.recipes.stock import StockItem, list_kind_ids, list_staple_ids

# In a recipe these mean seasoning, whereas the catalog also knows "pepper" as a vegetable.
SEASONING_NAMES = {"pepper": "black pepper", "salt and pepper": "salt"}


def match_named_line(name: str, amount: Amount, stock: list[StockItem]) -> DraftLine:
    food = find_food(SEASONING_NAMES.get(name.lower(), name))
    if food and food.id in list_staple_ids():
        return DraftLine(name, food.id, amount, stock_items=[], accepted_food_ids=())
    items = [item for item in stock if normalize_name(item.name) == normalize_name(name)]
    food = items[0].food if items else food
    kind_ids = list_kind_ids(food.id) if food else ()
    return DraftLine(
        name=name,
        food_id=food.id if food else None,
        amount=amount,
        stock_items=[item for item in stock if item in items or item.food_id in kind_ids],
        accepted_food_ids=kind_ids,
    )
