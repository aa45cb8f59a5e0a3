from dataclasses import dataclass
from typing import Any

import zxingcpp
from PIL import Image

from crispin.catalog.barcodes import normalize_barcode
from crispin.scans.text.lines import TextLine

PRODUCT_FORMATS = zxingcpp.BarcodeFormats(zxingcpp.BarcodeFormat.EANUPC)


@dataclass(frozen=True)
class Barcode(TextLine):
    """`text` is the 14-digit product number."""


def read_barcodes(image: Image.Image) -> list[Barcode]:
    positions = {
        number: result.position
        for result in zxingcpp.read_barcodes(image, formats=PRODUCT_FORMATS)
        if (number := normalize_barcode(result.text))
    }
    return [Barcode(number, 1, _get_corners(position)) for number, position in positions.items()]


def _get_corners(position: Any) -> tuple[complex, ...]:
    points = position.top_left, position.top_right, position.bottom_right, position.bottom_left
    return tuple(complex(point.x, point.y) for point in points)
