"""Cuts a photo into overlapping squares, and merges their results into one per food."""

import math
from typing import NamedTuple

import numpy as np

from crispin.scans.geometry import Box
from crispin.scans.vision.classifier import Floats

# Fractions of the square root of the photo's area, which bounds the tile count of a panorama.
TILE_SCALES = (0.84, 0.58, 0.41, 0.29, 0.205, 0.145, 0.102, 0.072)
MIN_TILE_PIXELS = 56
MIN_TILE_PROBABILITY = 0.1
# Fractions of the smaller of two tiles that lie inside the other.
SAME_OBJECT_OVERLAP = 0.5
SUPPORTING_OVERLAP = 0.3
SUPPORTING_TILE_COUNT = 3


class Detection(NamedTuple):
    class_index: int
    score: float
    box: Box


def list_tile_sides(width: int, height: int) -> list[int]:
    sides = {min(width, height, round(scale * math.sqrt(width * height))) for scale in TILE_SCALES}
    return sorted((side for side in sides if side >= MIN_TILE_PIXELS), reverse=True)


def build_tile_grid(width: int, height: int, side: int) -> Floats:
    """Return rows of left, top, right and bottom for tiles that overlap by about half."""
    lefts, tops = (
        np.linspace(0, length - side, 1 + round(2 * (length - side) / side + 0.25))
        for length in (width, height)
    )
    return np.array([(x, y, x + side, y + side) for y in tops for x in lefts], np.float32)


def measure_overlaps(tiles: Floats, others: Floats) -> Floats:
    """Return `Box.measure_overlap` for each pair of a row of `tiles` and a row of `others`."""
    starts = np.maximum(tiles[:, np.newaxis, :2], others[:, :2])
    ends = np.minimum(tiles[:, np.newaxis, 2:], others[:, 2:])
    smaller_sides = np.minimum.outer(_get_sides(tiles), _get_sides(others))
    return np.asarray((ends - starts).clip(0).prod(axis=2) / smaller_sides**2)


def merge_tiles(tiles: Floats, probabilities: Floats) -> list[Detection]:
    """Return each food's best tile, best first. One object gives at most one food."""
    is_candidate = probabilities.max(axis=1) > MIN_TILE_PROBABILITY
    tiles, probabilities = tiles[is_candidate], probabilities[is_candidate]
    overlaps = measure_overlaps(tiles, tiles)
    scores = _score_tiles(tiles, probabilities, overlaps)
    is_claimed = np.zeros(len(tiles), bool)
    detections: dict[int, Detection] = {}
    for index in np.argsort(-scores):
        if not is_claimed[index]:
            is_claimed |= overlaps[index] >= SAME_OBJECT_OVERLAP
            class_index = int(probabilities[index].argmax())
            detection = Detection(class_index, float(scores[index]), Box(*tiles[index].tolist()))
            detections.setdefault(class_index, detection)
    return list(detections.values())


def _score_tiles(tiles: Floats, probabilities: Floats, overlaps: Floats) -> Floats:
    """A tile scores highly if its neighbours see the same food, and few of them see another."""
    classes = probabilities.argmax(axis=1)
    agreement = np.where(overlaps >= SUPPORTING_OVERLAP, probabilities[:, classes].T, 0)
    support = np.sort(agreement)[:, -SUPPORTING_TILE_COUNT:].sum(axis=1) / SUPPORTING_TILE_COUNT
    votes = ((overlaps >= SAME_OBJECT_OVERLAP) * _get_sides(tiles)) @ probabilities**2
    vote_shares = votes[np.arange(len(tiles)), classes] / votes.sum(axis=1)
    return np.asarray(np.sqrt(support * probabilities.max(axis=1)) * vote_shares)


def _get_sides(tiles: Floats) -> Floats:
    return tiles[:, 2] - tiles[:, 0]
