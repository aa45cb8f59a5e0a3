"""Checks every bundled recipe. A failure lists the recipes that break the rule."""

import json
import re
from itertools import combinations

import pytest
from rapidfuzz import fuzz

from crispin.catalog.data_files import DATA_DIRECTORY as CATALOG_DIRECTORY
from crispin.recipes.diets import load_diet_facts
from crispin.recipes.library.rendering import PLACEHOLDER_PATTERN, render_steps, render_title
from crispin.recipes.library.templates import load_templates, parse_options

TEMPLATES = load_templates()

RAW_FOOD_IDS = parse_options(
    "1 g any chicken | any turkey | any pork | any beef | any lamb | @mince | any sausages"
    " | any burgers | meatballs | duck | liver | any fish | any prawns | mussels"
).keys()
DONENESS_PATTERN = re.compile("no pink|browned on every side|falls apart|opaque|shells have opened")
MALFORMED_TEXT_PATTERN = re.compile(r"[\[\]{}]|  | [,.]|[,.]{2}|\b(\w+) \1\b|\. [a-z]|\.[A-Z]")
AMOUNT_PATTERN = re.compile(r"\d ?(g|kg|ml|tsp|tbsp|teaspoon|tablespoon)s?\b")


def list_invalid_keys(is_valid):
    return [template.key for template in TEMPLATES if not is_valid(template)]


def list_food_ids(template):
    return {food_id for slot in template.slots for food_id in slot.options}


def select_first_options(slots):
    return {slot.key: next(iter(slot.options.values())) for slot in slots}


def list_variants(template):
    """Yield the options for every subset of the extras, then for every single alternative."""
    extras = [slot for slot in template.slots if slot.is_optional]
    essentials = [slot for slot in template.slots if not slot.is_optional]
    for extra_count in range(len(extras) + 1):
        for present_extras in combinations(extras, extra_count):
            yield select_first_options([*essentials, *present_extras])
    first_options = select_first_options(template.slots)
    for slot in template.slots:
        for option in slot.options.values():
            yield first_options | {slot.key: option}


@pytest.fixture(scope="module")
def rendered_variants():
    return [
        (template.key, render_title(template.title, options), render_steps(template.steps, options))
        for template in TEMPLATES
        for options in list_variants(template)
    ]


def test_library_has_at_least_150_recipes():
    assert len(TEMPLATES) >= 150


def test_recipe_keys_are_unique():
    assert len({template.key for template in TEMPLATES}) == len(TEMPLATES)


def test_most_recipes_take_half_an_hour_and_serve_one_or_two():
    other_keys = list_invalid_keys(lambda recipe: recipe.minutes <= 30 and recipe.servings <= 2)

    assert len(other_keys) < len(TEMPLATES) / 4


@pytest.mark.parametrize("text", ["100 g moon cheese", "1 pcs soap", "2 cups rice", "rice"])
def test_line_needs_an_amount_and_a_catalog_food(text):
    with pytest.raises(ValueError, match=r"moon cheese|soap|cups|does not have the form"):
        parse_options(text)


def test_every_food_has_diet_facts():
    food_ids = set().union(*map(list_food_ids, TEMPLATES))

    assert food_ids - load_diet_facts().keys() == set()


def test_every_picture_is_bundled_with_the_app():
    pictures = json.loads((CATALOG_DIRECTORY / "pictures.json").read_text())

    assert list_invalid_keys(lambda template: template.picture in pictures) == []


def test_steps_use_exactly_the_listed_ingredients():
    def has_matching_keys(template):
        placeholders = PLACEHOLDER_PATTERN.finditer(" ".join(template.steps))
        return {match["key"] for match in placeholders} == {slot.key for slot in template.slots}

    assert list_invalid_keys(has_matching_keys) == []


def test_steps_have_no_amount_that_scaling_would_falsify():
    assert list_invalid_keys(lambda recipe: not AMOUNT_PATTERN.search(" ".join(recipe.steps))) == []


def test_steps_say_when_raw_meat_or_fish_is_cooked():
    def is_safe(template):
        has_raw_food = list_food_ids(template) & RAW_FOOD_IDS
        return not has_raw_food or DONENESS_PATTERN.search(" ".join(template.steps))

    assert list_invalid_keys(is_safe) == []


def test_text_is_well_formed_for_every_alternative_and_without_extras(rendered_variants):
    texts = {text for _, title, steps in rendered_variants for text in [title, *steps]}

    assert list(filter(MALFORMED_TEXT_PATTERN.search, texts)) == []


def test_every_step_is_a_sentence(rendered_variants):
    steps = {step for _, _, steps in rendered_variants for step in steps}

    assert [step for step in steps if not re.fullmatch(r"[A-Z].+\.", step)] == []


def test_two_recipes_never_share_a_title(rendered_variants):
    keys_by_title = {title: key for key, title, _ in rendered_variants}

    assert {title for key, title, _ in rendered_variants if keys_by_title[title] != key} == set()


def test_no_method_is_a_near_copy_of_another():
    methods = {template.key: " ".join(template.steps) for template in TEMPLATES}
    pairs = combinations(methods, 2)

    assert [pair for pair in pairs if fuzz.ratio(*map(methods.get, pair)) > 70] == []
