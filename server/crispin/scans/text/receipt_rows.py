"""Splits the rows of a receipt into purchases, each with its count or weight."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from crispin.scans.text.date_labels import DateLabel, find_date_labels
from crispin.scans.text.folding import fold_text
from crispin.scans.text.quantities import Amount, parse_amount, remove_amounts

PRICE = r"\d{0,4}[.,]\d\d"
# A price ends its row, except for a tax flag. A gram sign instead means a nutrition table.
ROW_PRICE_PATTERN = re.compile(rf"(?<![\d.,])({PRICE})(?! ?M?G\b)-?(?: ?[A-Z0*€]{{1,2}})?$")
ANY_PRICE_PATTERN = re.compile(rf"(?<![\d.,]){PRICE}(?![.,/-]?\d| ?[AP]M)")
TOTAL_PATTERN = re.compile(
    r"^\W*(?:\d+ )?(?:SUB ?-?T[O0]TAL|(?:GRAND |ORDER )?T[O0]TA+LE?|BALANCE|AMOUNT DUE|TO PAY"
    r"|(?:SALES )?TAX|SUMME|ZU ZAHLEN)\b(?! (?:[A-Z]+ ){2}| INVOICE| \d+%)"
)
ADJUSTMENT_PATTERN = re.compile(
    r"\b(?:DISCOUNT|COUPON|VOUCHER|SAVINGS?|SAVED?|OFF|OFFER|PROMO\w*|MULTI-?BUY|CLUBCARD|REFUND"
    r"|VOID\w*|REGULAR PRICE|TARE WEI\w+|DEPOSIT|PFAND|RABATT)\b"
    rf"|(?:^| )-[$£€]?{PRICE}|\d[.,]\d\d ?-"
)
# "2 @ 0.49", "3EA @ 0.29/EA" and "0.596 kg @ 15.99 /kg".
UNIT_PRICE_PATTERN = re.compile(
    r"(?<![\d.,])(?:(?P<count>[1-9]\d?) ?(?:(?:EA|QTY) ?)?(?:@|X|AT)"
    r"|(?P<weight>\d+[.,]\d+ ?(?:KG|[L1I|]BS?))(?: NET)? ?(?:@\.?|X|AT|0(?=[ $]))?)"
    rf" *(?:1 \w+\)? /?)?[$£€]? ?(?P<price>{PRICE})(?!\d| ?(?:L|KG|OZ)\b)"
)
LEADING_COUNT_PATTERN = re.compile(r"^([1-9]\d?)(?: ?X)? (?=[A-Z]{2})")
WORD_PATTERN = re.compile(r"\b(?!TARE|ITEM|EACH|EUR)[A-Z]{3}")
MIN_PRICE_COUNT_WITHOUT_TOTAL = 5
PACK_LABELS = {DateLabel.USE_BY, DateLabel.BEST_BEFORE, DateLabel.SELL_BY, DateLabel.PRODUCTION}
PRICE_TOLERANCE = Decimal("0.02")


@dataclass
class Purchase:
    description: str
    price: Decimal | None
    count: int = 1
    weight: Amount | None = None


def is_receipt(rows: Sequence[str]) -> bool:
    rows = list(map(fold_text, rows))
    price_count = sum(
        bool(ROW_PRICE_PATTERN.search(row) and WORD_PATTERN.search(row)) for row in rows
    )
    if price_count >= MIN_PRICE_COUNT_WITHOUT_TOTAL:
        return True
    is_price_label = any(PACK_LABELS.intersection(find_date_labels(row)) for row in rows)
    return price_count >= 2 and any(map(TOTAL_PATTERN.search, rows)) and not is_price_label


def parse_purchases(rows: Sequence[str]) -> list[Purchase]:
    body = _select_body(list(map(fold_text, rows)))
    body = [row for row in body if len(row) > 3 and not ADJUSTMENT_PATTERN.search(row)]
    purchases = {
        index: purchase for index, row in enumerate(body) if (purchase := _parse_purchase(row))
    }
    for index, row in enumerate(body):
        if match := UNIT_PRICE_PATTERN.search(row):
            indexes = [index] if index in purchases else [index - 1, index + 1]
            _apply_unit_price(match, [purchases[key] for key in indexes if key in purchases])
    return list(purchases.values())


def _select_body(rows: list[str]) -> list[str]:
    """Drop the shop's address ("12 Orange Street") and everything from the total on."""
    first = next((index for index, row in enumerate(rows) if ANY_PRICE_PATTERN.search(row)), 0)
    end = next(
        (index for index, row in enumerate(rows) if index > first and TOTAL_PATTERN.search(row)),
        len(rows),
    )
    is_continuation = first > 0 and _parse_purchase(rows[first]) is None
    return rows[first - is_continuation : end]


def _parse_purchase(row: str) -> Purchase | None:
    price_match = ROW_PRICE_PATTERN.search(row)
    description = UNIT_PRICE_PATTERN.sub(" ", row)
    description = ROW_PRICE_PATTERN.sub("", description).strip()
    words = remove_amounts(description)
    if not WORD_PATTERN.search(words):
        return None
    count_match = LEADING_COUNT_PATTERN.search(words)
    return Purchase(
        description=description,
        price=_parse_decimal(price_match[1]) if price_match else None,
        count=int(count_match[1]) if count_match else 1,
    )


def _apply_unit_price(match: re.Match[str], neighbours: list[Purchase]) -> None:
    """Shops print the unit price above or below its product, so the arithmetic decides."""
    if not neighbours:
        return
    total = _parse_decimal(match["count"] or match["weight"]) * _parse_decimal(match["price"])
    matching = (
        row for row in neighbours if row.price and abs(row.price - total) <= PRICE_TOLERANCE
    )
    purchase = next(matching, neighbours[0])
    if match["count"]:
        purchase.count = int(match["count"])
    else:
        purchase.weight = parse_amount(match["weight"])


def _parse_decimal(text: str) -> Decimal:
    return Decimal(re.split("[ A-Z]", text)[0].replace(",", "."))
