from datetime import timedelta
from decimal import Decimal

from PIL import Image

from crispin.catalog.choices import Category, DateKind, Storage, Unit
from crispin.scans.geometry import Box
from crispin.scans.recognizers.interface import (
    PrintedDate,
    Recognition,
    RecognizedItem,
    ScanContext,
)


class FixedRecognizer:
    """Finds milk and eggs, or a date in 10 days, in every photo that is not a single colour."""

    def load_models(self) -> None:
        pass

    def recognize_foods(self, image: Image.Image, context: ScanContext) -> Recognition:
        if _is_single_colour(image):
            return Recognition()
        milk = RecognizedItem(
            name="Milk",
            food_id="milk",
            category=Category.DAIRY,
            quantity=Decimal(1),
            unit=Unit.LITRES,
            storage=Storage.FRIDGE,
            confidence=0.95,
            box=Box(0, 0, image.width / 2, image.height),
        )
        eggs = RecognizedItem(
            name="Eggs",
            food_id="egg",
            category=Category.EGGS,
            quantity=Decimal(6),
            unit=Unit.PIECES,
            storage=Storage.FRIDGE,
            confidence=0.9,
        )
        return Recognition([milk, eggs])

    def read_date(self, image: Image.Image, context: ScanContext) -> PrintedDate | None:
        if _is_single_colour(image):
            return None
        return PrintedDate(context.today + timedelta(days=10), DateKind.USE_BY)


def _is_single_colour(image: Image.Image) -> bool:
    return image.getcolors(maxcolors=1) is not None
