"""Reads amounts such as "4 x 125 g", "1,5 l", "16 oz" and "6 pack"."""

import re
from decimal import Decimal
from typing import NamedTuple

from crispin.catalog.choices import Unit
from crispin.scans.text.folding import fold_text


class Amount(NamedTuple):
    quantity: Decimal
    unit: Unit

    def scale(self, factor: Decimal | int) -> "Amount":
        precision = Decimal(1 if self.unit in SMALL_UNITS else "0.001")
        return Amount((self.quantity * factor).quantize(precision), self.unit)

    @property
    def is_plausible(self) -> bool:
        return 0 < self.quantity <= MAX_QUANTITIES[self.unit]


SMALL_UNITS = (Unit.GRAMS, Unit.MILLILITRES)
MAX_QUANTITIES = {
    Unit.GRAMS: 25_000,
    Unit.KILOGRAMS: 25,
    Unit.MILLILITRES: 25_000,
    Unit.LITRES: 25,
    Unit.PIECES: 100,
    Unit.PACKS: 100,
}
# In order of preference, for packs that print several units. Pints are British, the rest American.
PRINTED_UNITS = {
    "KGS?": Amount(Decimal(1), Unit.KILOGRAMS),
    "G|GR|GMS?|GRAMS?": Amount(Decimal(1), Unit.GRAMS),
    "ML": Amount(Decimal(1), Unit.MILLILITRES),
    "CL": Amount(Decimal(10), Unit.MILLILITRES),
    "L|LTR?|LITRES?|LITERS?": Amount(Decimal(1), Unit.LITRES),
    "PT|PINTS?": Amount(Decimal("0.568"), Unit.LITRES),
    "GAL|GALLONS?": Amount(Decimal("3.785"), Unit.LITRES),
    r"FL\.? ?[O0]Z": Amount(Decimal("29.57"), Unit.MILLILITRES),
    "[O0]Z": Amount(Decimal("28.35"), Unit.GRAMS),
    "[LI|]BS?|(?<= )1BS?": Amount(Decimal("453.6"), Unit.GRAMS),
    "DOZ|DOZEN": Amount(Decimal(12), Unit.PIECES),
    "PK|PACK|CT|COUNT|PCS|PIECES": Amount(Decimal(1), Unit.PIECES),
}
NUMBER = r"(?<![\d.,/])(?:(\d\d?) ?[X\u00d7] ?)?(\d{1,4}(?:[.,]\d{1,3})?)"
AMOUNT_PATTERNS = {
    # The optional E is how the OCR reads the estimated sign.
    re.compile(rf"{NUMBER} ?(?:{spellings})E?(?![A-Z])", re.ASCII): amount
    for spellings, amount in PRINTED_UNITS.items()
}
# Sizes that lack a number or a unit, as in "MILK GALLON", "ONIONS 3#" and "EGGS X12".
SIZE_REWRITES = (
    (re.compile(r"\b(?:1/2|HALF) ?GAL(?:LON)?\b"), "0.5 GAL"),
    (re.compile(r"(?<!\d )\bGAL(?:LON)?\b"), "1 GAL"),
    (re.compile(r"(?<=\d)#"), " LB"),
    (re.compile(r"(?<=[A-Z] )X ?(\d\d?)$"), r"\1 PK"),
)
THOUSANDS_PATTERN = re.compile(r"[1-9][.,]\d{3}")


def parse_amount(text: str) -> Amount | None:
    text = _normalize_sizes(text)
    for pattern, unit_amount in AMOUNT_PATTERNS.items():
        if match := pattern.search(text):
            amount = unit_amount.scale(int(match[1] or 1) * _parse_number(match[2], unit_amount))
            return amount if amount.is_plausible else None
    return None


def remove_amounts(text: str) -> str:
    text = _normalize_sizes(text)
    for pattern in AMOUNT_PATTERNS:
        text = pattern.sub(" ", text)
    return text


def _normalize_sizes(text: str) -> str:
    text = fold_text(text)
    for pattern, replacement in SIZE_REWRITES:
        text = pattern.sub(replacement, text)
    return text


def _parse_number(text: str, unit_amount: Amount) -> Decimal:
    number = Decimal(text.replace(",", "."))
    is_smallest_unit = unit_amount.quantity == 1 and unit_amount.unit in SMALL_UNITS
    return number * 1000 if is_smallest_unit and THOUSANDS_PATTERN.fullmatch(text) else number
