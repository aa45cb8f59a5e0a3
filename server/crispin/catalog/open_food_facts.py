"""Streams the Open Food Facts CSV export: UTF-8, tab-separated, and without quoting."""

import html
import re
from collections.abc import Iterator
from enum import StrEnum
from functools import partial
from typing import TextIO

from crispin.catalog.barcodes import normalize_barcode
from crispin.catalog.models import MAX_TEXT_LENGTH, Product

# Read by name, because the set of columns changes between releases.
COLUMNS = ("code", "product_name", "brands", "quantity")
# Bounds memory for a file without line breaks.
MAX_LINE_LENGTH = 1_000_000
BLANK_PATTERN = re.compile(r"[\s\x00-\x1f\x7f]+")
# `html.unescape` alone would also read the "&not" of "Fruit&nothing" as an entity.
ENTITY_PATTERN = re.compile(r"&#?\w+;")
REPLACEMENT_CHARACTER = "\ufffd"


class SkipReason(StrEnum):
    FIELD_COUNT = "field count differs from the header"
    INVALID_BARCODE = "code is not a valid 8, 12, 13 or 14-digit barcode"
    INVALID_ENCODING = "text is not valid UTF-8"
    MISSING_NAME = "product_name is empty"


class ExportFormatError(ValueError):
    pass


def read_products(file: TextIO) -> Iterator[Product | SkipReason]:
    """Yield an unsaved product, or the reason to skip it, for each non-blank row of `file`."""
    lines = iter(partial(file.readline, MAX_LINE_LENGTH), "")
    rows = (line.split("\t") for line in lines if not line.isspace())
    header = [column.strip().lower() for column in next(rows, [])]
    indexes = _find_column_indexes(header)
    for row in rows:
        # A stray tab shifts the columns, so such a row cannot be trusted.
        if len(row) == len(header):
            yield _parse_product(*(row[index] for index in indexes))
        else:
            yield SkipReason.FIELD_COUNT


def _find_column_indexes(header: list[str]) -> list[int]:
    missing_columns = [column for column in COLUMNS if column not in header]
    if missing_columns:
        raise ExportFormatError(
            f"the first line lacks the columns {', '.join(missing_columns)}. Expected the Open "
            "Food Facts CSV export as downloaded: UTF-8, tab-separated, unquoted, with the "
            "header first, and named *.gz if it is compressed."
        )
    return [header.index(column) for column in COLUMNS]


def _parse_product(code: str, name: str, brands: str, size: str) -> Product | SkipReason:
    barcode = normalize_barcode(code)
    if barcode is None:
        return SkipReason.INVALID_BARCODE
    if REPLACEMENT_CHARACTER in name + brands + size:
        return SkipReason.INVALID_ENCODING
    product = Product(
        barcode=barcode,
        name=_clean_text(name),
        # The first brand is the one on the pack; the rest are its owners.
        brand=_clean_text(brands.partition(",")[0]),
        size=_clean_text(size),
    )
    return product if product.name else SkipReason.MISSING_NAME


def _clean_text(text: str) -> str:
    unescaped_text = ENTITY_PATTERN.sub(lambda match: html.unescape(match[0]), text)
    return BLANK_PATTERN.sub(" ", unescaped_text).strip()[:MAX_TEXT_LENGTH].rstrip()
