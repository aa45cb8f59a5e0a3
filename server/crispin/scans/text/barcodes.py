from dataclasses import dataclass

import zxingcpp
from PIL import Image

from crispin.catalog.barcodes import normalize_barcode
from crispin.scans.text.lines import TextLine


@dataclass(frozen=True)
class Barcode(TextLine):
    """`text` is the 14-digit product number."""


def read_barcodes(image: Image.Image) -> list[Barcode]:
    barcodes = {}
    for result in zxingcpp.read_barcodes(image, formats=zxingcpp.BarcodeFormat.EANUPC):
        if number := normalize_barcode(result.text):
            position = result.position
            points = (
                position.top_left,
                position.top_right,
                position.bottom_right,
                position.bottom_left,
            )
            barcodes[number] = Barcode(number, 1, tuple(complex(p.x, p.y) for p in points))
    return list(barcodes.values())
