"""Reads everything that is printed in a photo: a receipt, packs or a single date."""

import math
from functools import cached_property

from PIL import Image

from crispin.scans.recognizers.interface import (
    PrintedDate,
    Recognition,
    RecognizedItem,
    ScanContext,
)
from crispin.scans.text.barcodes import read_barcodes
from crispin.scans.text.date_resolution import get_date_conventions
from crispin.scans.text.date_retries import add_missed_dates
from crispin.scans.text.lines import TextLine, join_rows
from crispin.scans.text.ocr import read_all_lines
from crispin.scans.text.pack_items import build_pack_item
from crispin.scans.text.packs import group_packs
from crispin.scans.text.printed_dates import find_printed_date
from crispin.scans.text.receipt_layout import is_receipt
from crispin.scans.text.receipts import parse_receipt


class PhotoText:
    def __init__(self, image: Image.Image, context: ScanContext) -> None:
        self.lines = read_all_lines(image)
        self._image = image
        self._conventions = get_date_conventions(context.today, context.region_code)

    def read_receipt(self) -> Recognition | None:
        """Return None if the photo is not a receipt."""
        rows = [row.text for row in join_rows(self.lines, max_gap_heights=math.inf)]
        return parse_receipt(rows, self._conventions) if is_receipt(rows) else None

    def read_packs(self) -> list[RecognizedItem]:
        packs = group_packs(self._lines_with_dates, read_barcodes(self._image))
        return [item for pack in packs if (item := build_pack_item(pack, self._conventions))]

    def read_date(self) -> PrintedDate | None:
        return find_printed_date(self._lines_with_dates, self._conventions)

    @cached_property
    def _lines_with_dates(self) -> list[TextLine]:
        return add_missed_dates(self._image, self.lines, self._conventions)
