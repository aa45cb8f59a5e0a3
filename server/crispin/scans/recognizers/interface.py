"""What a recognizer receives and returns. This module imports no model runtime."""

from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string
from PIL import Image

from crispin.catalog.choices import Category, DateKind, Storage, Unit
from crispin.scans.geometry import Box


@dataclass(frozen=True)
class ScanContext:
    today: date
    # An ISO 3166 code, which decides between day-first and month-first dates.
    region_code: str | None
    deadline: datetime


@dataclass(frozen=True)
class PrintedDate:
    value: date
    # None if no wording beside the date says "use by" or "best before".
    kind: DateKind | None


@dataclass(frozen=True, kw_only=True)
class RecognizedItem:
    name: str
    food_id: str | None
    category: Category
    quantity: Decimal
    unit: Unit
    storage: Storage
    confidence: float
    printed_date: PrintedDate | None = None
    barcode: str | None = None
    brand: str | None = None
    box: Box | None = None


@dataclass(frozen=True)
class Recognition:
    items: list[RecognizedItem] = field(default_factory=list)
    # The date of a receipt.
    purchased_on: date | None = None


class FoodRecognizer(Protocol):
    def load_models(self) -> None: ...

    def recognize_foods(self, image: Image.Image, context: ScanContext) -> Recognition: ...

    def read_date(self, image: Image.Image, context: ScanContext) -> PrintedDate | None: ...


def create_recognizer() -> FoodRecognizer:
    recognizer: FoodRecognizer = import_string(settings.FOOD_RECOGNIZER)()
    return recognizer
