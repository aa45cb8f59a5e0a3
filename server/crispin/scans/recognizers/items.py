from decimal import Decimal

from crispin.catalog.choices import Category, Unit
from crispin.catalog.foods import Food, load_category_rules
from crispin.catalog.models import MAX_TEXT_LENGTH
from crispin.scans.recognizers.interface import RecognizedItem
from crispin.scans.text.food_names import are_related
from crispin.scans.text.quantities import Amount


def build_item(
    *,
    name: str,
    food: Food | None,
    confidence: float,
    amount: Amount | None = None,
    default_category: Category = Category.OTHER,
) -> RecognizedItem:
    """Return an item with the catalog's defaults for everything that was not recognized."""
    if amount is None or not amount.is_plausible:
        amount = Amount(food.quantity, food.unit) if food else Amount(Decimal(1), Unit.PIECES)
    rules = {rule.category: rule for rule in load_category_rules()}
    is_frozen = name.startswith("Frozen ")
    defaults = rules[Category.FROZEN] if is_frozen else food or rules[default_category]
    return RecognizedItem(
        name=name[:MAX_TEXT_LENGTH],
        food_id=food.id if food else None,
        category=defaults.category,
        storage=defaults.storage,
        quantity=amount.quantity,
        unit=amount.unit,
        confidence=round(confidence, 2),
    )


def is_same_food(item: RecognizedItem, other: RecognizedItem) -> bool:
    return bool(item.food_id and other.food_id and are_related(item.food_id, other.food_id))
