"""Cuts labelled tiles from a photo and degrades them as a fridge and a phone would."""

import math
from collections import defaultdict
from collections.abc import Iterator
from itertools import islice
from random import Random

import numpy as np
from PIL import Image

from crispin.scans.geometry import Box, build_square
from dev.training.photos import BACKGROUND_CLASS, TrainingPhoto, convert_to_pixels

OBJECT_TILE_SHARE = 0.65
ATTEMPTS_PER_TILE = 5
MIN_SIDE_PIXELS = 24
# Fractions of a tile's area. A tile between the two has no clear label and is skipped.
MIN_FOOD_COVERAGE = 0.3
MAX_BACKGROUND_COVERAGE = 0.08
MIN_MAIN_FOOD_SHARE = 0.65


def sample_tiles(photo: TrainingPhoto) -> Iterator[tuple[Image.Image, int]]:
    """Yield tiles with their class index. The same `photo` always gives the same tiles."""
    return islice(_generate_tiles(photo, Random(photo.path.name)), photo.tile_count)


def _generate_tiles(photo: TrainingPhoto, random: Random) -> Iterator[tuple[Image.Image, int]]:
    image = photo.open_image()
    objects = [(index, convert_to_pixels(box, image)) for index, box in photo.objects]
    for _ in range(photo.tile_count * ATTEMPTS_PER_TILE):
        tile = _choose_tile(image, [box for _, box in objects], random)
        class_index = _label_tile(tile, objects)
        if class_index is not None and tile.width >= MIN_SIDE_PIXELS:
            yield degrade_tile(image.crop(tile), random), class_index


def _choose_tile(image: Image.Image, boxes: list[Box], random: Random) -> Box:
    if boxes and random.random() < OBJECT_TILE_SHARE:
        box = random.choice(boxes)
        side = math.sqrt(box.area) * 2 ** random.uniform(-0.6, 0.7)
        x = box.center[0] + random.uniform(-0.25, 0.25) * box.width
        y = box.center[1] + random.uniform(-0.25, 0.25) * box.height
    else:
        side = min(image.size) * 2 ** random.uniform(-3.2, 0)
        x, y = random.uniform(0, image.width), random.uniform(0, image.height)
    side = min(side, *image.size)
    x = min(max(x, side / 2), image.width - side / 2)
    y = min(max(y, side / 2), image.height - side / 2)
    return build_square(x, y, side)


def _label_tile(tile: Box, objects: list[tuple[int, Box]]) -> int | None:
    areas: dict[int, float] = defaultdict(float)
    for class_index, box in objects:
        if class_index != BACKGROUND_CLASS:
            areas[class_index] += box.intersect(tile).area
    food_area = sum(areas.values())
    if food_area <= MAX_BACKGROUND_COVERAGE * tile.area:
        return BACKGROUND_CLASS
    main_class = max(areas, key=lambda class_index: areas[class_index])
    required_area = max(MIN_FOOD_COVERAGE * tile.area, MIN_MAIN_FOOD_SHARE * food_area)
    return main_class if areas[main_class] >= required_area else None


def degrade_tile(tile: Image.Image, random: Random) -> Image.Image:
    if random.random() < 0.5:
        tile = tile.transpose(random.choice(list(Image.Transpose)))
    side = round(40 * 2 ** random.uniform(0, 2.5))
    tile.thumbnail((side, side))
    warmth = random.gauss(0.05, 0.12)
    gains = np.exp([0.6 * warmth, random.gauss(0, 0.02), -1.4 * warmth]) * random.uniform(0.5, 1.2)
    pixels = (np.asarray(tile) / 255) ** random.uniform(0.75, 1.35) * gains
    return Image.fromarray((pixels.clip(0, 1) * 255).astype(np.uint8))
