import pytest

from crispin.accounts.models import Diet
from crispin.catalog.foods import load_foods
from crispin.recipes.diets import Restrictions, get_diet_facts
from crispin.recipes.name_facts import get_ingredient_facts
from tests.cases import load_shared_cases

CASES = load_shared_cases("ingredient-diets")


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_name_and_food_decide_whether_an_ingredient_is_allowed(case):
    allergens = frozenset([case["avoided"]] if "avoided" in case else [])
    restrictions = Restrictions(Diet(case.get("diet", Diet.ANY)), allergens)

    facts = get_ingredient_facts(case["name"], case["foodId"])

    assert restrictions.allows(facts) == case["isAllowed"]


def test_every_case_refers_to_a_catalog_food():
    """An unknown food is never allowed, so its case would pass for the wrong reason."""
    assert {case["foodId"] for case in CASES} - load_foods().keys() == {None}


def test_no_meat_or_seafood_in_the_catalog_is_vegetarian():
    animal_foods = [food for food in load_foods().values() if food.category in {"meat", "seafood"}]
    vegetarian = Restrictions(Diet.VEGETARIAN)

    assert [food.id for food in animal_foods if vegetarian.allows(get_diet_facts(food.id))] == []


@pytest.mark.parametrize(("category", "allergen"), [("dairy", "milk"), ("eggs", "eggs")])
def test_every_food_of_a_category_has_its_allergen(category, allergen):
    foods = [food for food in load_foods().values() if food.category == category]
    restriction = Restrictions(allergens=frozenset({allergen}))

    assert [food.id for food in foods if restriction.allows(get_diet_facts(food.id))] == []
