"""Pastes piles of each food onto empty shelves and counters.

Without these the classifier learns that whatever lies in a fridge is one of the few foods that
the fridge photos show.
"""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from random import Random

import numpy as np
from PIL import Image, ImageFilter

from crispin.scans.geometry import Box
from dev.training.photos import BACKGROUND_CLASS, TrainingPhoto, convert_to_pixels
from dev.training.sampling import degrade_tile, sample_tiles

OBJECTS_PER_CLASS = 300
BACKGROUND_OBJECT_COUNT = 1500
COMPOSITES_PER_OBJECT = 2
BACKGROUND_PHOTO_COUNT = 500
SIDE_PIXELS = 128


def generate_composites(photos: Sequence[TrainingPhoto]) -> Iterator[tuple[Image.Image, int]]:
    random = Random(0)
    backgrounds = _sample_backgrounds(photos, random)
    for class_index, sources in _group_objects(photos).items():
        is_background = class_index == BACKGROUND_CLASS
        for _ in range(BACKGROUND_OBJECT_COUNT if is_background else OBJECTS_PER_CLASS):
            photo, box = random.choice(random.choice(list(sources.values())))
            is_single_fruit = photo.tile_count == 0
            image = photo.open_image()
            cutout = _cut_from_white(image) if is_single_fruit else _cut_ellipse(image, box)
            for _ in range(COMPOSITES_PER_OBJECT):
                count = random.choice([1, 2, 3, 4, 6, 10] if is_single_fruit else [1, 1, 1, 2, 3])
                composite = _paste_pile(random.choice(backgrounds), cutout, count, random)
                yield degrade_tile(composite, random), class_index


def _sample_backgrounds(photos: Sequence[TrainingPhoto], random: Random) -> list[Image.Image]:
    weights = [photo.tile_count**2 for photo in photos]
    return [
        tile.resize((SIDE_PIXELS, SIDE_PIXELS))
        for photo in random.choices(photos, weights, k=BACKGROUND_PHOTO_COUNT)
        for tile, class_index in sample_tiles(photo)
        if class_index == BACKGROUND_CLASS
    ]


def _group_objects(
    photos: Sequence[TrainingPhoto],
) -> dict[int, dict[str, list[tuple[TrainingPhoto, Box]]]]:
    """Group by class and then by repository, so that a large data set does not dominate."""
    groups: dict[int, dict[str, list[tuple[TrainingPhoto, Box]]]] = defaultdict(dict)
    for photo in photos:
        for class_index, box in photo.objects:
            if min(box.width, box.height) >= 0.04:
                groups[class_index].setdefault(photo.repository, []).append((photo, box))
    return groups


def _cut_from_white(image: Image.Image) -> Image.Image:
    mask = Image.fromarray(np.asarray(image).min(axis=2) < 235).convert("L")
    image.putalpha(mask.filter(ImageFilter.MinFilter(3)))
    return image


def _cut_ellipse(image: Image.Image, box: Box) -> Image.Image:
    cutout = image.crop(convert_to_pixels(box, image))
    cutout.thumbnail((SIDE_PIXELS, SIDE_PIXELS))
    distances = Image.radial_gradient("L").resize(cutout.size)
    cutout.putalpha(distances.point(lambda distance: min(255, max(0, (195 - distance) * 12))))
    return cutout


def _paste_pile(
    background: Image.Image, cutout: Image.Image, count: int, random: Random
) -> Image.Image:
    composite = background.copy()
    pile_side = SIDE_PIXELS * random.uniform(0.6, 1.1)
    side = pile_side / count**0.45
    scale = side / max(cutout.size)
    for _ in range(count):
        piece = cutout.resize((int(cutout.width * scale) + 1, int(cutout.height * scale) + 1))
        piece = piece.rotate(random.uniform(0, 360), Image.Resampling.BILINEAR, expand=True)
        x, y = (
            round((SIDE_PIXELS - length + random.uniform(-1, 1) * (pile_side - 0.8 * side)) / 2)
            for length in piece.size
        )
        composite.paste(piece, (x, y), piece)
    return composite
