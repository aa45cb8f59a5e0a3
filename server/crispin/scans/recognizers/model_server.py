from dataclasses import replace

from django.utils import timezone
from PIL import Image

from crispin.common.model_server import request_json
from crispin.media.images import encode_jpeg
from crispin.scans.recognizers.built_in import BuiltInRecognizer
from crispin.scans.recognizers.interface import Recognition, RecognizedItem, ScanContext
from crispin.scans.recognizers.items import is_same_food
from crispin.scans.recognizers.model_output import PROMPT, SCHEMA, parse_model_output
from crispin.scans.text.ocr import load_ocr_models
from crispin.scans.text.photo_text import PhotoText

# A larger image can fill a context of 4,096 tokens before the model has answered.
MAX_SIDE_PIXELS = 1280
# Lets a slow model server be reported as such, before the scan itself times out.
DEADLINE_MARGIN_SECONDS = 2
MIN_TIMEOUT_SECONDS = 0.1


class ModelServerRecognizer(BuiltInRecognizer):
    """The model names the foods. Barcodes and dates come only from the built-in reader."""

    def load_models(self) -> None:
        load_ocr_models()

    def recognize_foods(self, image: Image.Image, context: ScanContext) -> Recognition:
        text = PhotoText(image, context)
        receipt = text.read_receipt()
        packs = [] if receipt else text.read_packs()
        items = merge_pack_details(_request_items(image, context), packs)
        return Recognition(items, receipt.purchased_on if receipt else None)


def merge_pack_details(
    items: list[RecognizedItem], packs: list[RecognizedItem]
) -> list[RecognizedItem]:
    """Give each pack's details to one of the model's `items`, and keep other packs' barcodes."""
    unmatched_packs = list(packs)
    merged = []
    for item in items:
        pack = _find_pack(item, unmatched_packs, items)
        if pack is None:
            merged.append(replace(item, printed_date=None))
            continue
        unmatched_packs.remove(pack)
        dated_item = replace(item, printed_date=pack.printed_date)
        merged.append(replace(dated_item, barcode=pack.barcode, brand=pack.brand, box=pack.box))
    return [*merged, *(pack for pack in unmatched_packs if pack.barcode)]


def _find_pack(
    item: RecognizedItem, packs: list[RecognizedItem], items: list[RecognizedItem]
) -> RecognizedItem | None:
    is_single_pack = len(items) == len(packs) == 1
    if is_single_pack and (packs[0].food_id is None or packs[0].category == item.category):
        return packs[0]
    possible = [pack for pack in packs if pack.food_id is None or is_same_food(pack, item)]
    matches = [
        *(pack for pack in possible if _has_same_date(pack, item)),
        *(pack for pack in possible if pack.food_id),
    ]
    return next(iter(matches), None)


def _has_same_date(item: RecognizedItem, other: RecognizedItem) -> bool:
    first, second = item.printed_date, other.printed_date
    return first is not None and second is not None and first.value == second.value


def _request_items(image: Image.Image, context: ScanContext) -> list[RecognizedItem]:
    thumbnail = image.copy()
    thumbnail.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
    remaining_seconds = (context.deadline - timezone.now()).total_seconds()
    output = request_json(
        prompt=f"{PROMPT} Today is {context.today}.",
        schema=SCHEMA,
        image=encode_jpeg(thumbnail),
        timeout_seconds=max(MIN_TIMEOUT_SECONDS, remaining_seconds - DEADLINE_MARGIN_SECONDS),
    )
    return parse_model_output(output)
