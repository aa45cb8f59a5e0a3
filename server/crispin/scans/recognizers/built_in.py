from PIL import Image

from crispin.scans.recognizers.interface import PrintedDate, Recognition, ScanContext
from crispin.scans.text.photo_text import PhotoText


class BuiltInRecognizer:
    """Reads a receipt, or else packs and loose food, on the worker's CPU."""

    def recognize_foods(self, image: Image.Image, context: ScanContext) -> Recognition:
        text = PhotoText(image, context)
        return text.read_receipt() or Recognition(text.read_packs())

    def read_date(self, image: Image.Image, context: ScanContext) -> PrintedDate | None:
        return PhotoText(image, context).read_date()
