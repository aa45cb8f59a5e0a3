"""Tells a receipt from a pack, and finds the rows that list what was bought."""

import re
from collections.abc import Sequence

from crispin.scans.text.date_labels import DateLabel, find_date_labels
from crispin.scans.text.folding import fold_text
from crispin.scans.text.receipt_prices import ANY_PRICE_PATTERN, ROW_PRICE_PATTERN

# "TOTAL 0% YOGHURT" is a product, and "TOTAL SAVINGS" can be printed above the products.
TOTAL_PATTERN = re.compile(
    r"^[^A-Z0-9]*(?:\d+ |ITEMS SOLD:? \d+ )?"
    r"(?:(?:GRAND |ORDER )?T[O0]TA+LE?|BALANCE|AMOUNT DUE|TO PAY|(?:SALES )?TAX|SUMME|ZU ZAHLEN)\b"
    r"(?! (?!TO PAY|AMOUNT|DUE)(?:[A-Z]+ ){2}| INVOICE| \d+%|.*SAVING)"
)
SUBTOTAL_PATTERN = re.compile(r"\bSUB ?-?T(?:[O0]TA)?L\b")
# A price, or a name followed by its barcode number.
PRODUCT_PATTERN = re.compile(rf"{ANY_PRICE_PATTERN.pattern}|[A-Z] \d{{12}}\b")
PAYMENT_PATTERN = re.compile(r"\b(?:CASH|CASHIER|CHANGE|DEBIT|MASTERCARD|TAX INVOICE|VISA)\b")
MIN_PRICE_COUNT = 2
MIN_PRICE_COUNT_WITHOUT_TOTAL = 5
PACK_LABELS = {DateLabel.USE_BY, DateLabel.BEST_BEFORE, DateLabel.SELL_BY, DateLabel.PRODUCTION}


def is_receipt(rows: Sequence[str]) -> bool:
    rows = list(map(fold_text, rows))
    priced_rows = list(filter(ROW_PRICE_PATTERN.search, rows))
    product_count = sum(bool(re.search("[A-Z]{3}", row)) for row in priced_rows)
    if product_count >= MIN_PRICE_COUNT_WITHOUT_TOTAL:
        return True
    has_payment = any(TOTAL_PATTERN.search(row) or PAYMENT_PATTERN.search(row) for row in rows)
    is_price_label = any(PACK_LABELS.intersection(find_date_labels(row)) for row in rows)
    return len(priced_rows) >= MIN_PRICE_COUNT and has_payment and not is_price_label


def find_body(rows: Sequence[str]) -> range:
    """Return the indexes from the first product up to the total, in rows folded by `fold_text`.

    This excludes the shop's address ("12 Orange Street"). Products can follow a subtotal.
    """
    first_price_index = _find_index(ANY_PRICE_PATTERN, rows)
    end = (
        _find_index(TOTAL_PATTERN, rows, first_price_index)
        or _find_index(SUBTOTAL_PATTERN, rows, first_price_index)
        or len(rows)
    )
    return range(_find_index(PRODUCT_PATTERN, rows[:end]), end)


def _find_index(pattern: re.Pattern[str], rows: Sequence[str], start: int = 0) -> int:
    """Return the index of the first matching row from `start` on, or 0 if there is none."""
    return next((index for index in range(start, len(rows)) if pattern.search(rows[index])), 0)
