"""Recognizes unpackaged food by its appearance."""

import logging
from collections.abc import Sequence
from dataclasses import replace
from functools import cache
from pathlib import Path

import numpy as np
from PIL import Image

from crispin.catalog.foods import load_foods
from crispin.catalog.names import normalize_name
from crispin.scans.geometry import Box
from crispin.scans.recognizers.interface import RecognizedItem
from crispin.scans.recognizers.items import build_item, is_same_food
from crispin.scans.vision.classifier import load_classifier
from crispin.scans.vision.detection import Sensitivity, classify_tiles
from crispin.scans.vision.labeler import load_labeler
from crispin.scans.vision.labeler_file import get_labeler_path
from crispin.scans.vision.tiles import Detection, merge_tiles
from crispin.scans.vision.white_balance import correct_white_balance

logger = logging.getLogger(__name__)

# Maps a detection's score to the measured share of correct rows; see docs/recognition.md.
# A detection under the first score is not listed.
CONFIDENCES = {0.14: 0.15, 0.55: 0.6, 1.0: 0.98}
# Fractions of a detection's box. Above either, it is a picture on a pack.
MAX_TEXT_COVERAGE = 0.08
MAX_PACK_COVERAGE = 0.7
SHELF_SENSITIVITY = Sensitivity(food_logit=-4, scale_count=8)
# In a close-up of a pack, fingers resemble carrots and a yellow lid resembles a lemon.
CLOSE_UP_SENSITIVITY = Sensitivity(food_logit=0, scale_count=4)
MIN_CLOSE_UP_TEXT_SHARE = 0.04


def find_loose_food(
    image: Image.Image, packs: Sequence[RecognizedItem], text_boxes: Sequence[Box]
) -> list[RecognizedItem]:
    path = get_labeler_path()
    if not path.exists():
        _log_missing_labeler_once(path)
        return []
    sensitivity = choose_sensitivity(image, packs, text_boxes)
    tiles = classify_tiles(load_labeler(path), correct_white_balance(image), sensitivity)
    detections = (found for found in merge_tiles(*tiles) if found.score >= min(CONFIDENCES))
    items = map(_build_loose_item, detections)
    return [item for item in items if not is_part_of_pack(item, packs, text_boxes)]


def choose_sensitivity(
    image: Image.Image, packs: Sequence[RecognizedItem], text_boxes: Sequence[Box]
) -> Sensitivity:
    text_share = sum(box.area for box in text_boxes) / (image.width * image.height)
    has_small_print = any(pack.printed_date or pack.barcode for pack in packs)
    is_close_up = has_small_print or text_share >= MIN_CLOSE_UP_TEXT_SHARE
    return CLOSE_UP_SENSITIVITY if is_close_up else SHELF_SENSITIVITY


def is_part_of_pack(
    item: RecognizedItem, packs: Sequence[RecognizedItem], text_boxes: Sequence[Box]
) -> bool:
    """Return whether the loose `item` is a pack that has its own row, or a picture on one."""
    name = f" {normalize_name(item.name)} "
    return sum(_measure_coverage(item.box, box) for box in text_boxes) > MAX_TEXT_COVERAGE or any(
        is_same_food(item, pack)
        or _measure_coverage(item.box, pack.box) > MAX_PACK_COVERAGE
        or (_measure_coverage(item.box, pack.box) > 0 and name in f" {normalize_name(pack.name)} ")
        for pack in packs
        if pack.name
    )


def _measure_coverage(box: Box | None, other: Box | None) -> float:
    return box.intersect(other).area / box.area if box and other else 0


def _build_loose_item(detection: Detection) -> RecognizedItem:
    food = load_foods()[load_classifier().food_ids[detection.class_index]]
    confidence = float(np.interp(detection.score, list(CONFIDENCES), list(CONFIDENCES.values())))
    return replace(build_item(name=food.name, food=food, confidence=confidence), box=detection.box)


@cache
def _log_missing_labeler_once(path: Path) -> None:
    logger.warning("%s does not exist, so only text and barcodes are recognized.", path)
