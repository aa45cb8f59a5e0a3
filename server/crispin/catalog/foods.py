"""The food catalog and the category rules, read from `data/`. See docs/catalog.md."""

from dataclasses import dataclass
from decimal import Decimal
from functools import cache

from crispin.catalog.choices import Category, DateKind, Storage, Unit
from crispin.catalog.data_files import DATA_DIRECTORY, read_rows

NON_FOOD_FILE_STEM = "non-food"


@dataclass(frozen=True)
class ShelfLife:
    """Days from purchase in each storage, from opening, and from thawing."""

    fridge: int
    freezer: int
    pantry: int
    opened: int | None
    opened_storage: Storage | None
    thawed: int


@dataclass(frozen=True)
class Food:
    id: str
    name: str
    synonyms: tuple[str, ...]
    category: Category
    storage: Storage
    quantity: Decimal
    unit: Unit
    picture: str
    date_kind: DateKind
    shelf_life: ShelfLife
    # The more general food that this one can replace in a recipe.
    parent_id: str | None
    is_food: bool
    is_staple: bool


@dataclass(frozen=True)
class CategoryRule:
    """Defaults for an ingredient that has no catalog row in its category."""

    category: Category
    storage: Storage
    picture: str
    date_kind: DateKind
    shelf_life: ShelfLife


@cache
def load_foods() -> dict[str, Food]:
    return {
        row["id"]: _parse_food(row, path.stem)
        for path in sorted(DATA_DIRECTORY.glob("foods/*.csv"))
        for row in read_rows(path)
    }


@cache
def load_category_rules() -> list[CategoryRule]:
    return [
        CategoryRule(
            category=Category(row["category"]),
            storage=Storage(row["storage"]),
            picture=row["picture"],
            date_kind=DateKind(row["date_kind"]),
            shelf_life=_parse_shelf_life(row),
        )
        for row in read_rows(DATA_DIRECTORY / "categories.csv")
    ]


def get_ancestor_ids(food_id: str) -> list[str]:
    """Return the IDs of the parent, its parent and so on; empty for an unknown `food_id`."""
    food = load_foods().get(food_id)
    if food is None or food.parent_id is None:
        return []
    return [food.parent_id, *get_ancestor_ids(food.parent_id)]


def _parse_food(row: dict[str, str], file_stem: str) -> Food:
    is_food = file_stem != NON_FOOD_FILE_STEM
    return Food(
        id=row["id"],
        name=row["name"],
        synonyms=tuple(row["synonyms"].split(";")) if row["synonyms"] else (),
        category=Category(file_stem) if is_food else Category.OTHER,
        storage=Storage(row["storage"]),
        quantity=Decimal(row["quantity"]),
        unit=Unit(row["unit"]),
        picture=row["picture"],
        date_kind=DateKind(row["date_kind"]),
        shelf_life=_parse_shelf_life(row),
        parent_id=row["parent_id"] or None,
        is_food=is_food,
        is_staple=row["is_staple"] == "true",
    )


def _parse_shelf_life(row: dict[str, str]) -> ShelfLife:
    return ShelfLife(
        fridge=int(row["fridge"]),
        freezer=int(row["freezer"]),
        pantry=int(row["pantry"]),
        opened=int(row["opened"]) if row["opened"] else None,
        opened_storage=Storage(row["opened_storage"]) if row["opened"] else None,
        thawed=int(row["thawed"]),
    )
