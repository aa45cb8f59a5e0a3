"""Builds one row from everything that is printed on a pack."""

import re
from dataclasses import replace
from decimal import Decimal

from crispin.catalog.choices import Category, Unit
from crispin.catalog.models import Product
from crispin.scans.recognizers.interface import RecognizedItem
from crispin.scans.recognizers.items import build_item
from crispin.scans.text.date_resolution import DateConventions
from crispin.scans.text.food_names import find_title_food, is_non_food
from crispin.scans.text.packs import Pack
from crispin.scans.text.printed_dates import find_printed_date
from crispin.scans.text.quantities import Amount, parse_amount
from crispin.scans.text.titles import Title, remove_small_print

PRODUCT_CONFIDENCE = 0.98
# A quantity, a date or a barcode shows that a food name is on a pack, and not on a sign.
CONFIRMED_TITLE_CONFIDENCE = 0.9
TITLE_CONFIDENCE = 0.7
UNCERTAIN_TITLE_CONFIDENCE = 0.45
UNNAMED_CONFIDENCE = 0.3
CROP_MARGIN = 0.12
# "Banana" on a pack that keeps for longer than this is a flavour.
MAX_PRODUCE_DAYS = 45
NUTRIENT_PATTERN = re.compile(
    r"protein|\bfat\b|fibre|fiber|sugars|\bsalt\b|\bper\b|/ ?\d*k?g", re.I
)
PIECE_COUNT_PATTERN = re.compile(r"(?:^| )([1-9]\d?) (?:large|medium|small|free|fresh|eggs)", re.I)


def build_pack_item(pack: Pack, conventions: DateConventions) -> RecognizedItem | None:
    """A date or a barcode that nothing names gives an item whose name is empty."""
    if pack.title and not pack.title.named.food.is_food:
        return None
    printed_date = find_printed_date(pack.lines, conventions)
    barcode = pack.barcode.text if pack.barcode else None
    amount = _find_net_amount(pack)
    if barcode and (product := Product.objects.filter(barcode=barcode).first()):
        item = _build_product_item(product, pack.title, amount)
    elif pack.title:
        days_left = (printed_date.value - conventions.today).days if printed_date else 0
        confidence = _rate_title(pack.title, bool(amount or printed_date or barcode), days_left)
        named = pack.title.named
        item = build_item(name=named.name, food=named.food, amount=amount, confidence=confidence)
    elif printed_date or barcode:
        item = build_item(name="", food=None, amount=amount, confidence=UNNAMED_CONFIDENCE)
    else:
        return None
    box = pack.box.expand(CROP_MARGIN * max(pack.box.width, pack.box.height))
    return replace(item, printed_date=printed_date, barcode=barcode, box=box)


def _build_product_item(
    product: Product, title: Title | None, amount: Amount | None
) -> RecognizedItem:
    named = find_title_food(product.name) or (title.named if title else None)
    item = build_item(
        name=product.name,
        food=named.food if named else None,
        amount=parse_amount(product.size) or amount,
        confidence=PRODUCT_CONFIDENCE,
    )
    return replace(item, brand=product.brand or None)


def _rate_title(title: Title, is_confirmed: bool, days_left: int) -> float:
    is_flavour = title.named.food.category == Category.PRODUCE and days_left > MAX_PRODUCE_DAYS
    if is_flavour or is_non_food(title.line.text):
        return UNCERTAIN_TITLE_CONFIDENCE
    if title.is_corrected or title.named.is_generic or title.named.can_be_flavour:
        return TITLE_CONFIDENCE if is_confirmed else UNCERTAIN_TITLE_CONFIDENCE
    return CONFIRMED_TITLE_CONFIDENCE if is_confirmed else TITLE_CONFIDENCE


def _find_net_amount(pack: Pack) -> Amount | None:
    """The net quantity is the amount in the largest lettering."""
    lines = sorted(remove_small_print(pack.lines), key=lambda line: -line.height)
    texts = [line.text for line in lines if not NUTRIENT_PATTERN.search(line.text)]
    if amount := next(filter(None, map(parse_amount, texts)), None):
        return amount
    match = next(filter(None, map(PIECE_COUNT_PATTERN.search, texts)), None)
    return Amount(Decimal(match[1]), Unit.PIECES) if match else None
