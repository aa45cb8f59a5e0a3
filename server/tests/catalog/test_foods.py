import pytest
from django.conf import settings
from django.core.management import call_command

from crispin.catalog.foods import get_ancestor_ids
from crispin.catalog.names import find_food, normalize_name
from tests.cases import load_shared_cases

GENERATED_DIRECTORY = settings.SERVER_DIRECTORY.parent / "mobile/src/constants/generated"


@pytest.mark.parametrize("case", load_shared_cases("food-names"))
def test_names_are_normalized_as_in_the_app(case):
    assert normalize_name(case["text"]) == case["expected"]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("spring onion", "spring-onion"),
        ("CREME FRAICHE", "creme-fraiche"),
        ("Eggplants", "aubergine"),
    ],
)
def test_a_food_is_found_by_name_or_synonym(name, expected):
    assert find_food(name).id == expected


@pytest.mark.parametrize("name", ["", "egg timer"])
def test_only_a_whole_name_finds_a_food(name):
    assert find_food(name) is None


def test_ancestors_are_listed_nearest_first():
    assert get_ancestor_ids("cod") == ["white-fish", "fish"]


def test_an_unknown_id_has_no_ancestors():
    assert get_ancestor_ids("food-from-a-newer-catalog") == []


@pytest.mark.parametrize("file_name", ["foods.json", "categories.json", "products.json"])
def test_the_export_reproduces_the_copy_in_the_app(tmp_path, file_name):
    call_command("export_catalog", tmp_path)

    assert (tmp_path / file_name).read_bytes() == (GENERATED_DIRECTORY / file_name).read_bytes()
