from PIL import Image

from crispin.scans.recognizers.interface import PrintedDate, Recognition, ScanContext
from crispin.scans.text.ocr import load_ocr_models
from crispin.scans.text.photo_text import PhotoText
from crispin.scans.vision.loose_food import find_loose_food, load_downloaded_labeler

# The OCR reads round fruit as "O" or "00".
MIN_WORD_LENGTH = 4


class BuiltInRecognizer:
    """Reads a receipt, or else packs and loose food, on the worker's CPU."""

    def load_models(self) -> None:
        load_ocr_models()
        load_downloaded_labeler()

    def recognize_foods(self, image: Image.Image, context: ScanContext) -> Recognition:
        text = PhotoText(image, context)
        if receipt := text.read_receipt():
            return receipt
        packs = text.read_packs()
        text_boxes = [line.box for line in text.lines if len(line.text) >= MIN_WORD_LENGTH]
        loose_items = find_loose_food(image, packs, text_boxes)
        return Recognition(sorted(packs + loose_items, key=lambda item: -item.confidence))

    def read_date(self, image: Image.Image, context: ScanContext) -> PrintedDate | None:
        return PhotoText(image, context).read_date()
