import json
import re
from collections import defaultdict

import pytest

from crispin.catalog.barcodes import normalize_barcode
from crispin.catalog.choices import Category, DateKind, Storage
from crispin.catalog.data_files import DATA_DIRECTORY, read_rows
from crispin.catalog.foods import get_ancestor_ids, load_category_rules, load_foods
from crispin.catalog.models import MAX_TEXT_LENGTH
from crispin.catalog.names import normalize_name

FOODS = list(load_foods().values())
FOOD_ROWS = [row for path in DATA_DIRECTORY.glob("foods/*.csv") for row in read_rows(path)]
PRODUCT_ROWS = read_rows(DATA_DIRECTORY / "products.csv")
PICTURES = json.loads((DATA_DIRECTORY / "pictures.json").read_text(encoding="utf-8"))
USE_BY_CATEGORIES = {Category.MEAT, Category.SEAFOOD, Category.COOKED}

FOOD_RULES = {
    "the ID is kebab-case": lambda food: re.fullmatch(r"[a-z]+(-[a-z]+)*", food.id),
    "the name fits an ingredient": lambda food: 0 < len(food.name) <= MAX_TEXT_LENGTH,
    "the picture is bundled": lambda food: food.picture in PICTURES,
    "the parent exists": lambda food: food.parent_id is None or food.parent_id in load_foods(),
    "it is not its own ancestor": lambda food: food.id not in get_ancestor_ids(food.id),
    "the quantity is positive": lambda food: food.quantity > 0,
    "it keeps in its usual storage": lambda food: getattr(food.shelf_life, food.storage) > 0,
    "thawing adds no days": lambda food: food.shelf_life.thawed <= food.shelf_life.fridge,
    "it has a date": lambda food: food.date_kind != DateKind.NONE,
    "outside dairy, the category decides use-by": lambda food: (
        food.category == Category.DAIRY
        or (food.date_kind == DateKind.USE_BY) == (food.category in USE_BY_CATEGORIES)
    ),
}


@pytest.mark.parametrize("is_valid", FOOD_RULES.values(), ids=FOOD_RULES.keys())
def test_every_food_meets_the_rule(is_valid):
    assert [food.id for food in FOODS if not is_valid(food)] == []


def test_the_catalog_has_at_least_600_foods():
    assert sum(food.is_food for food in FOODS) >= 600


def test_food_ids_are_unique():
    assert len(FOOD_ROWS) == len(FOODS)


def test_no_name_belongs_to_two_foods():
    food_ids_by_key = defaultdict(set)
    for food in FOODS:
        for name in (food.name, *food.synonyms):
            # The app also ignores word breaks.
            food_ids_by_key[normalize_name(name).replace(" ", "")].add(food.id)

    assert {key: ids for key, ids in food_ids_by_key.items() if len(ids) > 1} == {}


def test_figures_credited_to_foodkeeper_name_its_product():
    rows = [row for row in FOOD_ROWS if row["foodkeeper_columns"]]

    assert [row["id"] for row in rows if not row["foodkeeper_id"]] == []


def test_every_category_has_one_rule():
    assert [rule.category for rule in load_category_rules()] == list(Category)


def test_category_pictures_are_bundled():
    assert {rule.picture for rule in load_category_rules()} <= set(PICTURES)


@pytest.mark.parametrize(
    ("storage", "expected"),
    [
        (Storage.FRIDGE, [5, 2, 1, 7, 21, 7, 3, 30, 7, 1, 180, 5]),
        (Storage.FREEZER, [180, 90, 60, 60, 90, 90, 60, 90, 90, 180, 180, 60]),
        (Storage.PANTRY, [4, 0, 0, 0, 7, 3, 0, 180, 180, 0, 180, 30]),
    ],
)
def test_category_rules_have_the_specified_days(storage, expected):
    assert [getattr(rule.shelf_life, storage) for rule in load_category_rules()] == expected


def test_bundled_barcodes_are_normalized():
    assert [
        row for row in PRODUCT_ROWS if normalize_barcode(row["barcode"]) != row["barcode"]
    ] == []


def test_bundled_barcodes_are_unique():
    assert len({row["barcode"] for row in PRODUCT_ROWS}) == len(PRODUCT_ROWS)
