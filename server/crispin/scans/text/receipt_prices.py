"""Reads the prices in one row of a receipt, which `fold_text` has folded."""

import re
from dataclasses import dataclass
from decimal import Decimal

from crispin.scans.text.quantities import Amount, parse_amount

PRICE = r"\d{0,4}[.,]\d\d"
TAX_FLAGS = r"(?: ?[A-Z*+€↓][A-Z\d]?| \d){0,2}"
# A price ends its row, except for tax flags. A gram sign instead means a nutrition table.
ROW_PRICE_PATTERN = re.compile(rf"(?<![\d.,])({PRICE})(?! ?M?G\b)-?{TAX_FLAGS}$")
ANY_PRICE_PATTERN = re.compile(rf"(?<![\d.,]){PRICE}(?![.,/-]?\d| ?[AP]M)")
NEGATIVE_PRICE_PATTERN = re.compile(rf"(?:^|[ $£€])-[$£€]?{PRICE}|{PRICE} ?-")
# "2 @ 0.49", "3EA @ 0.29/EA", "4 @ 2/5.00" and "4 AT 2 FOR 5.00". The OCR often drops the "@" or
# reads it as "0".
COUNT_PATTERN = re.compile(
    r"(?<![\d.,])(?P<count>[1-9]\d?) ?(?:(?:EA|QTY) ?)?"
    r"(?:@|X|AT|(?<=QTY )|(?<= )0?(?= ?\$\S+ EA)|(?<=^\d )0)"
    r" *(?:(?P<offer_count>[1-9]\d?) ?(?:/|FOR) ?)?"
    rf"(?:[$£€]|EUR)? ?(?P<price>{PRICE})(?!\d| ?(?:L|KG|OZ)\b)"
)
# "0.596 KG @ 15.99/KG" and "0.41 LB @ 1 LB /0.49". The OCR reads "lb" as "1b" or "Ib". A weight
# without a rate, as in "FLOUR 1.5KG 0.70", is a pack size.
WEIGHT_PATTERN = re.compile(
    r"(?<![\d.,])(?P<weight>(?P<number>\d+[.,]\d+) ?(?:KG|[L1I|]BS?))(?= ?X|.*[@/])"
    rf"(?:.*?(?P<price>{PRICE}))?"
)


@dataclass(frozen=True)
class Rate:
    """A count or a weight that is sold at a unit price."""

    count: int
    weight: Amount | None
    total_price: Decimal


def parse_row_price(row: str) -> Decimal | None:
    match = ROW_PRICE_PATTERN.search(row)
    return _parse_decimal(match[1]) if match else None


def parse_rate(row: str) -> Rate | None:
    if match := WEIGHT_PATTERN.search(row):
        total_price = _parse_decimal(match["number"]) * _parse_decimal(match["price"] or "0")
        return Rate(1, parse_amount(match["weight"]), total_price)
    if match := COUNT_PATTERN.search(row):
        unit_price = _parse_decimal(match["price"]) / int(match["offer_count"] or 1)
        return Rate(int(match["count"]), None, int(match["count"]) * unit_price)
    return None


def remove_prices(row: str) -> str:
    for pattern in (WEIGHT_PATTERN, COUNT_PATTERN, ROW_PRICE_PATTERN):
        row = pattern.sub(" ", row)
    return row.strip(" $£€-")


def _parse_decimal(text: str) -> Decimal:
    return Decimal(text.replace(",", "."))
