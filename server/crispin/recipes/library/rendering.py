"""Writes the chosen foods into a recipe's title and steps."""

import re

from django.utils.text import capfirst

from crispin.catalog.foods import get_ancestor_ids
from crispin.recipes.choices import RecipeUnit
from crispin.recipes.drafts import DraftLine, RecipeDraft
from crispin.recipes.food_names import get_food_name
from crispin.recipes.library.matching import Selection, TemplateMatch
from crispin.recipes.library.templates import Option

PLACEHOLDER_PATTERN = re.compile(r"\{(?P<key>\w+)(?::(?P<form>plural|prepared))?\}")
OPTIONAL_TEXT_PATTERN = re.compile(r"\[(.*?)\]")


def render_draft(match: TemplateMatch) -> RecipeDraft:
    template = match.template
    options, lines, extras = {}, [], []
    for selection in match.selections:
        if selection.slot.is_optional and not selection.stock:
            extras.append(get_food_name(selection.option.food_id).listed)
        else:
            options[selection.slot.key] = selection.option
            lines.append(_build_line(selection))
    return RecipeDraft(
        dish_key=template.key,
        title=render_title(template.title, options),
        picture=template.picture,
        minutes=template.minutes,
        servings=template.servings,
        lines=lines,
        steps=render_steps(template.steps, options),
        extras=extras,
    )


def render_title(title: str, options: dict[str, Option]) -> str:
    return str(capfirst(_render_text(title, options, default_form="singular")))


def render_steps(steps: list[str], options: dict[str, Option]) -> list[str]:
    return [text for step in steps if (text := _render_text(step, options, default_form="plural"))]


def _render_text(text: str, options: dict[str, Option], default_form: str) -> str:
    """Replace each `{key}`, and drop each `[passage]` that has a key which `options` lacks."""

    def render_passage(passage: re.Match[str]) -> str:
        keys = {placeholder["key"] for placeholder in PLACEHOLDER_PATTERN.finditer(passage[1])}
        return passage[1] if keys <= options.keys() else ""

    def render_placeholder(placeholder: re.Match[str]) -> str:
        return _render_name(options[placeholder["key"]], placeholder["form"] or default_form)

    text = OPTIONAL_TEXT_PATTERN.sub(render_passage, text)
    return PLACEHOLDER_PATTERN.sub(render_placeholder, text).strip()


def _render_name(option: Option, form: str) -> str:
    name = get_food_name(option.food_id)
    is_single_piece = option.amount.unit == RecipeUnit.PIECES and option.amount.quantity <= 1
    noun = name.singular if form == "singular" or is_single_piece else name.plural
    return name.preparation.format(noun) if form == "prepared" else noun


def _build_line(selection: Selection) -> DraftLine:
    slot, option, stock = selection
    root_id = _get_root_id(option.food_id)
    return DraftLine(
        name=get_food_name(option.food_id).listed,
        food_id=option.food_id,
        amount=option.amount,
        stock_items=stock.items if stock else [],
        # Gouda can stand in for the cheddar that the steps name, but kale not for their spinach.
        accepted_food_ids=tuple(
            food_id for food_id in slot.options if _get_root_id(food_id) == root_id
        ),
        is_optional=slot.is_optional,
    )


def _get_root_id(food_id: str) -> str:
    return [food_id, *get_ancestor_ids(food_id)][-1]
