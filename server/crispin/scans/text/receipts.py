"""Turns the rows of a grocery receipt into foods and a purchase date."""

import re
from collections.abc import Sequence
from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal

from crispin.catalog.choices import Category, Unit
from crispin.catalog.foods import Food, load_foods
from crispin.catalog.names import normalize_name
from crispin.scans.recognizers.interface import Recognition, RecognizedItem
from crispin.scans.recognizers.items import build_item
from crispin.scans.text.abbreviations import expand_abbreviations, guess_misread_words
from crispin.scans.text.date_parser import TIME_PATTERN, parse_dates
from crispin.scans.text.date_resolution import DateConventions
from crispin.scans.text.food_names import NamedFood, find_title_food, is_non_food
from crispin.scans.text.quantities import Amount, parse_amount, remove_amounts
from crispin.scans.text.receipt_rows import Purchase, parse_purchases
from crispin.scans.text.vocabulary import BRAND_FOOD_IDS, Department

EXACT_NAME_CONFIDENCE = 0.9
EXPANDED_NAME_CONFIDENCE = 0.7
# "VEGGIE BAGS" are not food, and a brand sells more than its best-known product.
UNCERTAIN_NAME_CONFIDENCE = 0.4
# An earlier date is more likely misread than real, and would make every estimate expire.
MAX_RECEIPT_AGE = timedelta(days=90)
SOLD_SINGLY_PATTERN = re.compile(r"\b(?:EACH|EA|SINGLE|LOOSE)\b")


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
        # The phone's region is not always the shop's.
        for order in dict.fromkeys([conventions.order, "DMY", "MDY"])
        for parsed in parse_dates(row, replace(conventions, order=order))
    )
    earliest_date = conventions.today - MAX_RECEIPT_AGE
    return next((value for value in dates if earliest_date <= value <= conventions.today), None)


def _build_receipt_item(purchase: Purchase) -> RecognizedItem | None:
    prefix = "FROZEN " if purchase.department == Department.FROZEN else ""
    printed_text = prefix + remove_amounts(purchase.description)
    expanded_text = expand_abbreviations(printed_text)
    named, confidence = _identify_food(printed_text, expanded_text)
    if named is None or not named.food.is_food or is_non_food(expanded_text):
        return None
    # Shops also file cereal bars and baby food under "Pharmacy".
    if purchase.department == Department.NON_FOOD:
        confidence = UNCERTAIN_NAME_CONFIDENCE
    amount = _get_amount(purchase, named.food)
    return build_item(name=named.name, food=named.food, amount=amount, confidence=confidence)


def _identify_food(printed_text: str, expanded_text: str) -> tuple[NamedFood | None, float]:
    """Return the food and the confidence in it."""
    named = find_title_food(expanded_text)
    if named and not named.is_generic:
        is_exact = find_title_food(printed_text) == named
        return named, EXACT_NAME_CONFIDENCE if is_exact else EXPANDED_NAME_CONFIDENCE
    guess = _find_brand_food(printed_text) or named
    return guess or find_title_food(guess_misread_words(expanded_text)), UNCERTAIN_NAME_CONFIDENCE


def _find_brand_food(text: str) -> NamedFood | None:
    words = f" {normalize_name(text)} "
    food_ids = (food_id for brand, food_id in BRAND_FOOD_IDS.items() if f" {brand} " in words)
    food = load_foods().get(next(food_ids, ""))
    return NamedFood(food.name, food) if food else None


def _get_amount(purchase: Purchase, food: Food) -> Amount:
    if purchase.weight:
        return purchase.weight
    piece_amount = Amount(Decimal(purchase.count), Unit.PIECES)
    is_produce = food.category == Category.PRODUCE
    # Checked before the size, because the "40 CT" of "AVOCADO EACH 40 CT" is a grade.
    if is_produce and SOLD_SINGLY_PATTERN.search(purchase.description):
        return piece_amount
    if size := parse_amount(purchase.description):
        return size.scale(purchase.count)
    counts_pieces = is_produce or purchase.count >= food.quantity
    if purchase.count > 1 and food.unit == Unit.PIECES and counts_pieces:
        return piece_amount
    return Amount(food.quantity, food.unit).scale(purchase.count)
