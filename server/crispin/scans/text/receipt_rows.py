"""Splits the rows of a receipt into purchases, each with its count or weight."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from crispin.catalog.names import normalize_name
from crispin.scans.text.folding import fold_text
from crispin.scans.text.quantities import Amount, remove_amounts
from crispin.scans.text.receipt_layout import find_body
from crispin.scans.text.receipt_prices import (
    NEGATIVE_PRICE_PATTERN,
    Rate,
    parse_rate,
    parse_row_price,
    remove_prices,
)
from crispin.scans.text.vocabulary import DEPARTMENTS, Department

ADJUSTMENT_PATTERN = re.compile(
    r"\b(?:DISCOUNT|COUPON|E?CPN|VOUCHER|SAVINGS?|SAVED?|OFF(?! THE)|OFFER|PROMO\w*|CLUBCARD"
    r"|MULTI-?(?:BUY|SAVE)|MEAL DEAL|ANY \d|BUY ?\d ?GET\w*|REFUND|VOID\w*|CANCELL?ED|WAS"
    r"|REG(?:ULAR)? ?PRICE|TARE WEI\w+|DEPOSIT|FEE|CRV|SUBTOTAL|PFAND|RABATT)\b"
)
LEADING_COUNT_PATTERN = re.compile(r"^([1-9]\d?)(?: ?X)? (?=[A-Z])")
WORD_PATTERN = re.compile(r"(?<![A-Z])(?!TARE|ITEM|EACH|EUR|QTY|NET|FOR\b)[A-Z]{3}")
PRICE_TOLERANCE = Decimal("0.02")
# A shorter row is a tax flag that the OCR separated from its product.
MIN_ROW_LENGTH = 4


@dataclass
class Purchase:
    description: str
    price: Decimal | None
    department: Department
    count: int = 1
    weight: Amount | None = None


def parse_purchases(rows: Sequence[str]) -> list[Purchase]:
    entries = _parse_entries(_select_body(list(map(fold_text, rows))))
    for index, entry in enumerate(entries):
        if isinstance(entry, Rate):
            neighbours = entries[max(0, index - 1) : index + 2]
            _apply_rate(entry, [other for other in neighbours if isinstance(other, Purchase)])
    return [entry for entry in entries if isinstance(entry, Purchase)]


def _select_body(rows: list[str]) -> list[str]:
    """Include the row above the first price if it is that price's product or a heading."""
    rows = [row for row in rows if len(row) >= MIN_ROW_LENGTH]
    body = find_body(rows)
    has_leading_row = body.start > 0 and (
        not _names_product(rows[body.start]) or normalize_name(rows[body.start - 1]) in DEPARTMENTS
    )
    return rows[body.start - has_leading_row : body.stop]


def _parse_entries(rows: list[str]) -> list[Purchase | Rate]:
    """Return the purchases, and between them each rate that has a row of its own."""
    entries: list[Purchase | Rate] = []
    department = Department.FOOD
    for row in rows:
        rate = parse_rate(row)
        if NEGATIVE_PRICE_PATTERN.search(row):
            # A voided product is printed again with its price negated.
            if (voided := _parse_purchase(row, department)) in entries:
                entries.remove(voided)
        elif normalize_name(row) in DEPARTMENTS:
            department = DEPARTMENTS[normalize_name(row)]
        elif ADJUSTMENT_PATTERN.search(row):
            continue
        elif _names_product(row):
            # A row without digits can be a heading that DEPARTMENTS lacks.
            department = department if re.search(r"\d", row) else Department.FOOD
            entries.append(_parse_purchase(row, department))
        elif rate:
            entries.append(rate)
    return entries


def _names_product(row: str) -> bool:
    return bool(WORD_PATTERN.search(remove_amounts(remove_prices(row))))


def _parse_purchase(row: str, department: Department) -> Purchase:
    purchase = Purchase(remove_prices(row), parse_row_price(row), department)
    if rate := parse_rate(row):
        _apply_rate(rate, [purchase])
    elif match := LEADING_COUNT_PATTERN.search(remove_amounts(purchase.description)):
        purchase.count = int(match[1])
    return purchase


def _apply_rate(rate: Rate, neighbours: list[Purchase]) -> None:
    """Shops print a rate above or below its product, so the arithmetic decides."""
    matching = [
        purchase
        for purchase in neighbours
        if purchase.price and abs(purchase.price - rate.total_price) <= PRICE_TOLERANCE
    ]
    if candidates := matching or neighbours:
        candidates[0].count, candidates[0].weight = rate.count, rate.weight
