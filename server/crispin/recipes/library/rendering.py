"""Writes the chosen foods into a recipe's title and steps."""

import re

from django.utils.text import capfirst

from crispin.recipes.drafts import DraftLine, RecipeDraft
from crispin.recipes.food_names import FoodName, get_food_name
from crispin.recipes.library.matching import Selection, TemplateMatch
from crispin.recipes.stock import list_kind_ids

PLACEHOLDER_PATTERN = re.compile(r"\{(?P<key>\w+)(?::(?P<form>singular|plural))?\}")
OPTIONAL_TEXT_PATTERN = re.compile(r"\[(.*?)\]")


def render_draft(match: TemplateMatch) -> RecipeDraft:
    template = match.template
    names, lines, extras = {}, [], []
    for selection in match.selections:
        name = get_food_name(selection.option.food_id)
        if selection.slot.is_optional and not selection.stock:
            extras.append(name.plural)
        else:
            names[selection.slot.key] = name
            lines.append(_build_line(selection, name))
    return RecipeDraft(
        dish_key=template.key,
        title=capfirst(render_text(template.title, names, default_form="singular")),
        picture=template.picture,
        minutes=template.minutes,
        servings=template.servings,
        lines=lines,
        steps=[text for step in template.steps if (text := render_text(step, names))],
        extras=extras,
    )


def render_text(text: str, names: dict[str, FoodName], default_form: str = "plural") -> str:
    """Replace each `{key}`, and drop each `[passage]` that has a key which `names` lacks."""

    def render_passage(passage: re.Match[str]) -> str:
        keys = {placeholder["key"] for placeholder in PLACEHOLDER_PATTERN.finditer(passage[1])}
        return passage[1] if keys <= names.keys() else ""

    def render_placeholder(placeholder: re.Match[str]) -> str:
        name = names[placeholder["key"]]
        return name.singular if (placeholder["form"] or default_form) == "singular" else name.plural

    text = OPTIONAL_TEXT_PATTERN.sub(render_passage, text)
    return PLACEHOLDER_PATTERN.sub(render_placeholder, text).strip()


def _build_line(selection: Selection, name: FoodName) -> DraftLine:
    slot, option, stock = selection
    return DraftLine(
        name=name.plural,
        food_id=option.food_id,
        amount=option.amount,
        stock_items=stock.items if stock else [],
        accepted_food_ids=list_kind_ids(option.listed_food_id),
        is_optional=slot.is_optional,
    )
