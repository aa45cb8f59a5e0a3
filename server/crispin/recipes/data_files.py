from pathlib import Path
from typing import Any

import yaml

from crispin.catalog.foods import Food
from crispin.catalog.names import find_food

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_data_file(path: str | Path) -> Any:
    return yaml.load((DATA_DIRECTORY / path).read_bytes(), Loader=yaml.CSafeLoader)


def resolve_food(name: str) -> Food:
    """Return the catalog food that a data file refers to by its name or a synonym."""
    food = find_food(name)
    if food is None or not food.is_food:
        raise ValueError(f"{name!r} is not a food in the catalog.")
    return food
