"""Runs the recognizer on a scan's photo and builds `ScanJob.result`."""

import io
from typing import Any

from PIL import Image

from crispin.media.images import decode_image
from crispin.media.services import read_photo, store_photo
from crispin.scans.geometry import Box
from crispin.scans.models import ScanJob, ScanPurpose
from crispin.scans.recognizers.interface import (
    PrintedDate,
    RecognizedItem,
    ScanContext,
    create_recognizer,
)

MAX_ITEM_COUNT = 80
MAX_CROP_SIDE_PIXELS = 480


def build_result(scan: ScanJob) -> dict[str, Any] | None:
    """Return None if the photo shows nothing of what `scan.purpose` asks for."""
    image = decode_image(io.BytesIO(read_photo(scan.photo)))
    context = ScanContext(scan.local_date, scan.region_code, scan.deadline)
    recognizer = create_recognizer()
    if scan.purpose == ScanPurpose.DATE:
        printed_date = recognizer.read_date(image, context)
        return _serialize_date(printed_date) if printed_date else None
    recognition = recognizer.recognize_foods(image, context)
    items = [
        _serialize_item(item) | {"crop_key": _store_crop(scan, image, item)}
        for item in recognition.items[:MAX_ITEM_COUNT]
    ]
    return {"items": items, "purchased_on": recognition.purchased_on} if items else None


def _serialize_date(printed_date: PrintedDate | None) -> dict[str, Any]:
    return {
        "printed_date": printed_date and printed_date.value,
        "date_kind": printed_date and printed_date.kind,
    }


def _serialize_item(item: RecognizedItem) -> dict[str, Any]:
    return {
        "name": item.name,
        "food_id": item.food_id,
        "category": item.category,
        "quantity": item.quantity,
        "unit": item.unit,
        "storage": item.storage,
        "barcode": item.barcode,
        "brand": item.brand,
        "confidence": item.confidence,
        **_serialize_date(item.printed_date),
    }


def _store_crop(scan: ScanJob, image: Image.Image, item: RecognizedItem) -> str | None:
    if item.box is None:
        return None
    crop = image.crop(item.box.intersect(Box(0, 0, *image.size)))
    crop.thumbnail((MAX_CROP_SIDE_PIXELS, MAX_CROP_SIDE_PIXELS))
    photo = store_photo(owner_id=scan.owner_id, image=crop)
    scan.crops.add(photo)
    return str(photo.key)
