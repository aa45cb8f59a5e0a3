"""Turns the rows of a grocery receipt into foods and a purchase date."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from decimal import Decimal

from crispin.catalog.choices import Category, Unit
from crispin.catalog.foods import Food
from crispin.scans.recognizers.interface import Recognition, RecognizedItem
from crispin.scans.recognizers.items import build_item
from crispin.scans.text.abbreviations import expand_abbreviations
from crispin.scans.text.date_parser import TIME_PATTERN, parse_dates
from crispin.scans.text.date_resolution import DateConventions
from crispin.scans.text.food_names import correct_spelling, find_title_food, is_non_food
from crispin.scans.text.quantities import Amount, parse_amount, remove_amounts
from crispin.scans.text.receipt_rows import Purchase, parse_purchases

EXACT_NAME_CONFIDENCE = 0.9
EXPANDED_NAME_CONFIDENCE = 0.7
# "MEAT" can be a department's heading, and "VEGGIE BAGS" are not food.
GENERIC_NAME_CONFIDENCE = 0.4


def parse_receipt(rows: Sequence[str], conventions: DateConventions) -> Recognition:
    """Return one item per food. A product that is rung up twice has its quantities added."""
    items: dict[tuple[str, Unit], RecognizedItem] = {}
    for item in filter(None, map(_build_receipt_item, parse_purchases(rows))):
        key = item.name, item.unit
        previous_quantity = items[key].quantity if key in items else 0
        items[key] = replace(item, quantity=item.quantity + previous_quantity)
    return Recognition(list(items.values()), find_purchase_date(rows, conventions))


def find_purchase_date(rows: Sequence[str], conventions: DateConventions) -> date | None:
    """Prefer a date with a time: the others belong to vouchers and return policies."""
    dates = (
        parsed.value
        for row in sorted(rows, key=lambda row: not TIME_PATTERN.search(row))
        for parsed in parse_dates(row, conventions)
    )
    return next((value for value in dates if value <= conventions.today), None)


def _build_receipt_item(purchase: Purchase) -> RecognizedItem | None:
    words = remove_amounts(purchase.description)
    expanded_words = correct_spelling(expand_abbreviations(words))
    named = find_title_food(expanded_words)
    if named is None or is_non_food(expanded_words):
        return None
    is_exact = find_title_food(words) == named
    confidence = EXACT_NAME_CONFIDENCE if is_exact else EXPANDED_NAME_CONFIDENCE
    return build_item(
        name=named.name,
        food=named.food,
        amount=_get_amount(purchase, named.food),
        confidence=GENERIC_NAME_CONFIDENCE if named.is_generic else confidence,
    )


def _get_amount(purchase: Purchase, food: Food) -> Amount:
    if purchase.weight:
        return purchase.weight
    if size := parse_amount(purchase.description):
        return size.scale(purchase.count)
    is_sold_singly = food.category == Category.PRODUCE or purchase.count >= food.quantity
    if purchase.count > 1 and food.unit == Unit.PIECES and is_sold_singly:
        return Amount(Decimal(purchase.count), Unit.PIECES)
    return Amount(food.quantity, food.unit).scale(purchase.count)
