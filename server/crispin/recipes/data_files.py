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


def index_by_food_id(entries: list[dict[str, Any]]) -> dict[str, dict[str, Any]]:
    """Map each food in the `foods` list of an entry to that entry."""
    entries_by_food_id = {}
    for entry in entries:
        for name in entry["foods"]:
            food_id = resolve_food(name).id
            if food_id in entries_by_food_id:
                raise ValueError(f"Food {food_id} is listed twice.")
            entries_by_food_id[food_id] = entry
    return entries_by_food_id
