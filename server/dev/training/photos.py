"""Reads the data sets of sources.yaml: YOLO boxes, or else one directory per label."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

import numpy as np
import yaml
from PIL import Image

from crispin.catalog.foods import get_ancestor_ids
from crispin.catalog.names import find_food
from crispin.scans.geometry import Box

CONFIGURATION = yaml.safe_load((Path(__file__).parent / "sources.yaml").read_text())
FOOD_IDS: list[str] = CONFIGURATION["foods"]
BACKGROUND_CLASS = len(FOOD_IDS)


@dataclass(frozen=True)
class TrainingPhoto:
    path: Path
    # Pairs of a class index and a box in fractions of the photo's width and height.
    objects: list[tuple[int, Box]]
    tile_count: int
    repository: str

    def open_image(self) -> Image.Image:
        source = Image.open(self.path)
        source.draft("RGB", (640, 640))
        return source.convert("RGB")


def convert_to_pixels(box: Box, image: Image.Image) -> Box:
    return Box(*np.multiply(box, image.size * 2))


def list_training_photos(clone_directory: Path) -> Iterator[TrainingPhoto]:
    for source in CONFIGURATION["sources"]:
        directory = clone_directory / Path(source["repository"]).name / source["directory"]
        if not directory.is_dir():
            raise FileNotFoundError(f"{directory} is not a directory.")
        has_boxes = (directory / "data.yaml").exists()
        read_objects = _read_yolo_objects if has_boxes else _read_directory_label
        for path in _list_distinct_photos(directory, source["include"]):
            objects = read_objects(directory, path)
            yield TrainingPhoto(path, objects, source["tiles_per_photo"], source["repository"])


def _list_distinct_photos(directory: Path, pattern: str) -> list[Path]:
    """Roboflow names the augmented copies of a photo `<name>.rf.<hash>.jpg`; keep one of them."""
    paths = sorted(directory.rglob("*.jpg"))
    included = (path for path in paths if re.search(pattern, str(path.relative_to(directory))))
    return list({str(path).split(".rf.")[0]: path for path in included}.values())


def _read_directory_label(directory: Path, path: Path) -> list[tuple[int, Box]]:
    """The food is in a path such as `Apple/Pink-Lady` or `Apple Pink Lady`."""
    directory_names = reversed(path.relative_to(directory).parent.parts)
    indexes = map(_find_class_index, [*directory_names, path.parent.name.split()[0]])
    class_index = next((index for index in indexes if index != BACKGROUND_CLASS), BACKGROUND_CLASS)
    return [(class_index, Box(0.15, 0.15, 0.85, 0.85))]


def _read_yolo_objects(directory: Path, path: Path) -> list[tuple[int, Box]]:
    label_path = Path(str(path).replace("/images/", "/labels/")).with_suffix(".txt")
    rows = (line.split() for line in label_path.read_text().splitlines() if line.strip())
    labels = _load_yolo_labels(directory)
    return [(_find_class_index(labels[int(row[0])]), _parse_yolo_box(row[1:])) for row in rows]


def _parse_yolo_box(fields: list[str]) -> Box:
    values = list(map(float, fields))
    if len(values) == 4:
        x, y, width, height = values
        return Box(x - width / 2, y - height / 2, x + width / 2, y + height / 2)
    polygon_xs, polygon_ys = values[::2], values[1::2]
    return Box(min(polygon_xs), min(polygon_ys), max(polygon_xs), max(polygon_ys))


@cache
def _load_yolo_labels(directory: Path) -> Any:
    return yaml.safe_load((directory / "data.yaml").read_text())["names"]


@cache
def _find_class_index(label: str) -> int:
    name = label.split("/")[0]
    food = find_food(CONFIGURATION["aliases"].get(name, name))
    food_ids = [food.id, *get_ancestor_ids(food.id)] if food else []
    indexes = (FOOD_IDS.index(food_id) for food_id in food_ids if food_id in FOOD_IDS)
    return next(indexes, BACKGROUND_CLASS)
