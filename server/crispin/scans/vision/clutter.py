"""Detects crowded shelves, on which the classifier takes jars and packets for produce."""

import math

import numpy as np
from PIL import Image, ImageOps

from crispin.scans.vision.features import describe_tile
from crispin.scans.vision.labeler import ObjectLabeler
from crispin.scans.vision.tiles import build_tile_grid

# The labeler's nearest label to rows of small containers. It is low for a pile of one food.
CONTAINER_ROWS_LABEL = "Spice rack"
TILE_SCALE = 0.41
DETAIL_SIDE_PIXELS = 256
# Fitted on public photos; see docs/recognition.md.
DETAIL_WEIGHT = 0.7
MIN_CLUTTER_SCORE = -4.5


def is_cluttered(labeler: ObjectLabeler, image: Image.Image) -> bool:
    score = _measure_container_logit(labeler, image) + DETAIL_WEIGHT * _measure_detail(image)
    return score >= MIN_CLUTTER_SCORE


def _measure_container_logit(labeler: ObjectLabeler, image: Image.Image) -> float:
    side = min(*image.size, round(TILE_SCALE * math.sqrt(image.width * image.height)))
    tiles = map(image.crop, build_tile_grid(*image.size, side).tolist())
    label_index = labeler.labels.index(CONTAINER_ROWS_LABEL)
    return float(np.mean([describe_tile(labeler, tile).logits[label_index] for tile in tiles]))


def _measure_detail(image: Image.Image) -> float:
    """Return the median brightness gradient, which is low if half of `image` is bare surface."""
    scale = DETAIL_SIDE_PIXELS / math.sqrt(image.width * image.height)
    pixels = np.asarray(ImageOps.scale(image.convert("L"), scale), np.float32)
    return float(np.median(np.hypot(*np.gradient(pixels))))
