"""Classifies the tiles of a photo from coarse to fine."""

from functools import cache
from typing import NamedTuple

import numpy as np
from PIL import Image, ImageOps

from crispin.catalog.names import find_food
from crispin.scans.vision.classifier import Floats, load_classifier
from crispin.scans.vision.features import describe_tile
from crispin.scans.vision.labeler import INPUT_SIDE_PIXELS, ObjectLabeler
from crispin.scans.vision.tiles import build_tile_grid, list_tile_sides, measure_overlaps

MAX_TILES_PER_SCALE = 110
MIN_PARENT_PROBABILITY = 0.03
GENERAL_FOOD_LABELS = ("Food", "Fruit", "Vegetable")
# The labeler's "Chicken" is the bird.
IGNORED_LABEL = "Chicken"
# How much the labeler's own vote for a food multiplies that food's odds.
LABELER_VOTE_WEIGHT = 10


class Sensitivity(NamedTuple):
    # The labeler's logit for food in general at which a tile's probabilities are halved.
    food_logit: float
    scale_count: int


def classify_tiles(
    labeler: ObjectLabeler, image: Image.Image, sensitivity: Sensitivity
) -> tuple[Floats, Floats]:
    """Return the tiles that were classified, and each one's probability for each food."""
    tiles = [np.empty((0, 4), np.float32)]
    probabilities = [np.empty((0, len(load_classifier().food_ids)), np.float32)]
    for side in list_tile_sides(*image.size)[: sensitivity.scale_count]:
        grid = build_tile_grid(*image.size, side)
        if len(grid) > MAX_TILES_PER_SCALE:
            grid = _select_promising_tiles(grid, tiles[-1], probabilities[-1])
        if len(grid) == 0:
            break
        tiles.append(grid)
        probabilities.append(_classify_crops(labeler, _cut_crops(image, grid, side), sensitivity))
    return np.concatenate(tiles), np.concatenate(probabilities)


def _select_promising_tiles(grid: Floats, parents: Floats, probabilities: Floats) -> Floats:
    scores = (measure_overlaps(grid, parents) * probabilities.sum(axis=1)).max(axis=1, initial=0)
    indexes = np.argsort(-scores)[:MAX_TILES_PER_SCALE]
    return np.asarray(grid[indexes[scores[indexes] >= MIN_PARENT_PROBABILITY]])


def _cut_crops(image: Image.Image, grid: Floats, side: int) -> list[Image.Image]:
    scale = min(1, INPUT_SIDE_PIXELS / side)
    return list(map(ImageOps.scale(image, scale).crop, (grid * scale).tolist()))


def _classify_crops(
    labeler: ObjectLabeler, crops: list[Image.Image], sensitivity: Sensitivity
) -> Floats:
    descriptions = [describe_tile(labeler, crop) for crop in crops]
    features, logits = map(np.array, zip(*descriptions, strict=True))
    probabilities = _add_labeler_votes(
        load_classifier().predict_probabilities(features), labeler, logits
    )
    food_logits = logits[:, list(map(labeler.labels.index, GENERAL_FOOD_LABELS))].max(axis=1)
    return probabilities * _compute_sigmoid(food_logits - sensitivity.food_logit)[:, np.newaxis]


def _add_labeler_votes(probabilities: Floats, labeler: ObjectLabeler, logits: Floats) -> Floats:
    weighted = probabilities.copy()
    for food_id, label_index in _index_food_labels(labeler).items():
        factors = 1 + LABELER_VOTE_WEIGHT * _compute_sigmoid(logits[:, [label_index]])
        weighted[:, load_classifier().food_ids == food_id] *= factors
    return np.asarray(weighted / (1 + (weighted - probabilities).sum(axis=1, keepdims=True)))


@cache
def _index_food_labels(labeler: ObjectLabeler) -> dict[str, int]:
    return {
        food.id: index
        for index, label in enumerate(labeler.labels)
        if label != IGNORED_LABEL and (food := find_food(label))
    }


def _compute_sigmoid(logits: Floats) -> Floats:
    return np.asarray(1 / (1 + np.exp(-logits)))
