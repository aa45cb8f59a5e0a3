from decimal import Decimal

from crispin.catalog.choices import Category, Storage, Unit
from crispin.catalog.foods import Food
from crispin.catalog.models import MAX_TEXT_LENGTH
from crispin.scans.recognizers.interface import RecognizedItem
from crispin.scans.text.quantities import Amount


def build_item(
    *, name: str, food: Food | None, confidence: float, amount: Amount | None = None
) -> RecognizedItem:
    """Return an item with the catalog's defaults for everything that was not recognized."""
    if amount is None or not amount.is_plausible:
        amount = Amount(food.quantity, food.unit) if food else Amount(Decimal(1), Unit.PIECES)
    return RecognizedItem(
        name=name[:MAX_TEXT_LENGTH],
        food_id=food.id if food else None,
        category=food.category if food else Category.OTHER,
        storage=food.storage if food else Storage.FRIDGE,
        quantity=amount.quantity,
        unit=amount.unit,
        confidence=round(confidence, 2),
    )
