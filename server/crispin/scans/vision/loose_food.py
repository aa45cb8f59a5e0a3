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
from crispin.scans.vision.clutter import is_cluttered
from crispin.scans.vision.detection import Sensitivity, classify_tiles
from crispin.scans.vision.labeler import ObjectLabeler, load_labeler
from crispin.scans.vision.labeler_file import get_labeler_path
from crispin.scans.vision.tiles import Detection, merge_tiles
from crispin.scans.vision.white_balance import correct_white_balance

logger = logging.getLogger(__name__)

# Maps a detection's score to the measured share of correct rows; see docs/recognition.md.
# A detection under the first score is not listed.
CONFIDENCES = {0.13: 0.15, 0.6: 0.6, 1.0: 0.98}
# On crowded shelves most guesses are wrong at any score, so none may start checked.
CLUTTER_FACTOR = 0.5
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
    labeler = load_downloaded_labeler()
    if labeler is None:
        return []
    image = correct_white_balance(image)
    tiles = classify_tiles(labeler, image, choose_sensitivity(image, packs, text_boxes))
    detections = (found for found in merge_tiles(*tiles) if found.score >= min(CONFIDENCES))
    candidates = map(_build_loose_item, detections)
    items = [item for item in candidates if not is_part_of_pack(item, packs, text_boxes)]
    if items and is_cluttered(labeler, image):
        return [replace(item, confidence=CLUTTER_FACTOR * item.confidence) for item in items]
    return items


def load_downloaded_labeler() -> ObjectLabeler | None:
    path = get_labeler_path()
    if not path.exists():
        _log_missing_labeler_once(path)
        return None
    return load_labeler(path)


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
    if item.box and item.box.measure_coverage(text_boxes) > MAX_TEXT_COVERAGE:
        return True
    return any(_belongs_to_pack(item, pack) for pack in packs if pack.name)


def _belongs_to_pack(item: RecognizedItem, pack: RecognizedItem) -> bool:
    coverage = item.box.measure_coverage([pack.box]) if item.box and pack.box else 0
    is_flavour = f" {normalize_name(item.name)} " in f" {normalize_name(pack.name)} "
    return is_same_food(item, pack) or coverage > MAX_PACK_COVERAGE or (is_flavour and coverage > 0)


def _build_loose_item(detection: Detection) -> RecognizedItem:
    food = load_foods()[load_classifier().food_ids[detection.class_index]]
    confidence = float(np.interp(detection.score, list(CONFIDENCES), list(CONFIDENCES.values())))
    return replace(build_item(name=food.name, food=food, confidence=confidence), box=detection.box)


@cache
def _log_missing_labeler_once(path: Path) -> None:
    logger.warning("%s does not exist, so only text and barcodes are recognized.", path)
