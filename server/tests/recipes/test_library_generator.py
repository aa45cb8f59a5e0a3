from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from crispin.accounts.models import Allergen, Diet
from crispin.catalog.foods import load_foods
from crispin.catalog.names import find_food
from crispin.recipes.diets import Restrictions, get_diet_facts
from crispin.recipes.food_names import get_food_name
from crispin.recipes.generators.base import GenerationRequest
from crispin.recipes.library.matching import StockMatcher
from crispin.recipes.library.rendering import render_draft
from crispin.recipes.library.templates import load_templates
from tests.recipes.support import build_item, generate_drafts

TEMPLATES = {template.key: template for template in load_templates()}
BASICS = ["eggs", "cheddar", "bread", "spaghetti", "bacon", "onions", "rice", "beef mince"]

stocks = st.lists(st.sampled_from([food.name for food in load_foods().values()]), max_size=40)
restrictions = st.builds(
    Restrictions, st.sampled_from(Diet), st.frozensets(st.sampled_from(Allergen), max_size=3)
)


def render_recipe(key, *stock, **options):
    items = [build_item(item) if isinstance(item, str) else item for item in stock]
    matcher = StockMatcher(GenerationRequest(items, **options))
    return render_draft(matcher.match_template(TEMPLATES[key]))


def list_used_items(drafts):
    return [item for draft in drafts for item in draft.used_items]


def test_title_names_the_chosen_foods():
    draft = render_recipe("frittata", "eggs", "courgettes", "chard")

    assert draft.title == "Courgette and chard frittata"


def test_steps_name_the_chosen_foods():
    draft = render_recipe("frittata", "eggs", "courgettes")

    assert "Fry the sliced courgettes" in draft.steps[0]


def test_absent_extra_is_offered_but_neither_missing_nor_in_the_steps():
    draft = render_recipe("frittata", "eggs", "courgettes")

    assert (draft.missing_names, draft.extras) == ([], ["spinach", "milk", "feta"])
    assert "spinach" not in " ".join(draft.steps)


def test_plural_matches_its_food():
    draft = render_recipe("egg-fried-rice", "Rice", "Spring onions")

    assert [item.name for item in draft.used_items] == ["Rice", "Spring onions"]


def test_longer_word_does_not_match_the_food_in_its_prefix():
    draft = render_recipe("egg-fried-rice", "Rice", "Spring onions", "Eggplant")

    assert draft.missing_names == ["eggs"]


def test_name_matches_without_its_accents():
    assert render_recipe("smoked-salmon-pasta", "creme fraiche", "pasta").missing_names == [
        "smoked salmon"
    ]


def test_salt_pepper_oil_and_water_are_never_missing():
    wings = render_recipe("salt-and-pepper-wings", "chicken wings", "flour")
    pilaf = render_recipe("onion-pilaf", "rice", "onions")

    assert wings.missing_names + pilaf.missing_names == []


def test_missing_ingredient_is_an_alternative_that_suits_the_diet():
    draft = render_recipe("porridge", "oats", restrictions=Restrictions(Diet.VEGAN))

    assert draft.missing_names == ["oat milk"]


def test_alternative_with_enough_quantity_is_chosen():
    one_mushroom = build_item("mushrooms", quantity=Decimal(1), unit="pcs")

    assert render_recipe("frittata", "eggs", one_mushroom, "leeks").title == "Leek frittata"


def test_expiring_food_is_in_the_first_dish():
    aubergine = build_item("aubergine", days_left=0)

    assert aubergine in generate_drafts(aubergine, *BASICS)[0].used_items


def test_use_by_food_comes_before_best_before_food():
    salmon = build_item("salmon", days_left=1)
    bananas = build_item("bananas", days_left=0, has_use_by_date=False)
    request = GenerationRequest([salmon, bananas])

    assert request.get_urgency(salmon) > request.get_urgency(bananas)


def test_second_dish_uses_another_expiring_food():
    mince, leeks = build_item("beef mince", days_left=0), build_item("leeks", days_left=2)

    drafts = generate_drafts(mince, leeks, "bread", "cheddar", "pasta", "passata", "eggs", "garlic")

    assert leeks in drafts[1].used_items


def test_one_dish_needs_no_shopping_even_if_others_use_more_expiring_food():
    expiring_items = [build_item(name, days_left=0) for name in ("lamb mince", "steak", "salmon")]

    assert generate_drafts(*expiring_items, "eggs")[-1].missing_names == []


def test_dates_do_not_rank_dishes_unless_prioritised():
    aubergine = build_item("aubergine", days_left=0)

    drafts = generate_drafts(aubergine, *BASICS, prioritise_expiring=False)

    assert aubergine not in list_used_items(drafts)


def test_dishes_with_nothing_missing_come_first():
    assert [draft.missing_names for draft in generate_drafts(*BASICS)] == [[], [], []]


@pytest.mark.parametrize(
    "stock",
    [
        ["eggs"],
        ["potatoes"],
        ["pasta", "pasta sauce"],
        ["crumpets", "cheddar"],
        ["cooked rice", "eggs"],
        ["cod", "potatoes"],
        ["tomatoes", "cucumber"],
        ["bananas", "strawberries"],
    ],
)
def test_nearly_empty_stock_has_a_dish_with_nothing_missing(stock):
    assert generate_drafts(*stock)[0].missing_names == []


def test_variety_does_not_displace_the_dish_that_uses_the_whole_stock():
    assert "egg-fried-rice" in [draft.dish_key for draft in generate_drafts("eggs", "rice")]


def test_dish_ranks_lower_with_too_little_of_an_ingredient():
    last_rice = build_item("rice", quantity=Decimal(10), unit="g")

    assert generate_drafts("rice", "eggs", "onions")[0].dish_key == "egg-fried-rice"
    assert generate_drafts(last_rice, "eggs", "onions")[0].dish_key == "onion-omelette"


def test_allergen_in_the_name_rules_out_an_otherwise_safe_food():
    walnut_bread = build_item("Walnut bread", food=find_food("bread"))
    no_nuts = Restrictions(allergens=frozenset({Allergen.TREE_NUTS}))

    drafts = generate_drafts(walnut_bread, "cheddar", restrictions=no_nuts)

    assert {item.name for item in list_used_items(drafts)} == {"cheddar"}


def test_label_claim_lets_a_dish_use_an_otherwise_restricted_food():
    pesto = build_item("Vegan pesto", food=find_food("pesto"))

    drafts = generate_drafts(pesto, "pasta", restrictions=Restrictions(Diet.VEGAN))

    assert drafts[0].title == "Pesto pasta"


@settings(max_examples=50)
@given(stock=stocks, restriction=restrictions)
def test_every_line_and_extra_meets_the_restrictions(stock, restriction):
    for draft in generate_drafts(*stock, restrictions=restriction):
        extra_ids = [key for key in load_foods() if get_food_name(key).listed in draft.extras]
        for food_id in [*(line.food_id for line in draft.lines), *extra_ids]:
            assert restriction.allows(get_diet_facts(food_id))


@settings(max_examples=50)
@given(stock=stocks)
def test_every_dish_uses_the_stock(stock):
    for draft in generate_drafts(*stock):
        assert draft.used_items


@settings(max_examples=50)
@given(stock=stocks)
def test_every_dish_misses_at_most_three_foods(stock):
    for draft in generate_drafts(*stock):
        assert len(draft.missing_names) <= 3
