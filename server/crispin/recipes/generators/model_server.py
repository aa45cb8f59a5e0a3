from typing import Any

from crispin.catalog.foods import load_foods
from crispin.catalog.names import normalize_name
from crispin.common.model_server import InvalidModelOutputError, request_json
from crispin.recipes.amounts import Amount
from crispin.recipes.choices import RecipeUnit
from crispin.recipes.diets import get_diet_facts
from crispin.recipes.drafts import DraftLine, RecipeDraft
from crispin.recipes.generators.base import (
    MAX_MISSING_COUNT,
    RECIPE_COUNT,
    GenerationRequest,
    GenerationResult,
)
from crispin.recipes.generators.model_prompt import (
    OUTPUT_SCHEMA,
    ModelRecipeSerializer,
    build_prompt,
)
from crispin.recipes.generators.named_lines import match_named_line
from crispin.recipes.name_facts import find_named_foods, get_ingredient_facts

# Below the 60 s after which reverse proxies end a request by default.
TIMEOUT_SECONDS = 55
DISH_PICTURE = "shallow-pan-of-food"


class ModelServerGenerator:
    """Asks the operator's model server, and keeps only the recipes that pass every check."""

    def generate_recipes(self, request: GenerationRequest) -> GenerationResult:
        output = request_json(
            prompt=build_prompt(request), schema=OUTPUT_SCHEMA, timeout_seconds=TIMEOUT_SECONDS
        )
        if not isinstance(entries := output.get("recipes"), list):
            raise InvalidModelOutputError("The output has no `recipes` array.")
        parsed_drafts = filter(None, (_parse_draft(entry, request) for entry in entries))
        drafts = {draft.dish_key: draft for draft in parsed_drafts if _is_usable(draft, request)}
        if not drafts:
            raise InvalidModelOutputError(f"None of {len(entries)} recipes is valid.")
        ranked_drafts = sorted(drafts.values(), key=lambda draft: _get_sort_key(draft, request))
        return GenerationResult(ranked_drafts[:RECIPE_COUNT], len(entries) - len(drafts))


def _parse_draft(entry: Any, request: GenerationRequest) -> RecipeDraft | None:
    serializer = ModelRecipeSerializer(data=entry)
    if not serializer.is_valid():
        return None
    values = dict(serializer.validated_data)
    lines = []
    for ingredient in values.pop("ingredients"):
        amount = Amount(round(ingredient["quantity"], 3), RecipeUnit(ingredient["unit"]))
        line = match_named_line(ingredient["name"], amount, request.stock)
        if (ingredient["in_stock"] and line.is_missing) or not _is_food(line):
            return None
        lines.append(line)
    return RecipeDraft(
        dish_key=values["title"].lower(), picture=DISH_PICTURE, lines=lines, **values
    )


def _is_food(line: DraftLine) -> bool:
    return line.food_id is None or load_foods()[line.food_id].is_food


def _is_usable(draft: RecipeDraft, request: GenerationRequest) -> bool:
    used_ids = {item.id for item in draft.used_items}
    diet_facts = [
        draft.diet_facts,
        *(get_ingredient_facts(line.name, line.food_id) for line in draft.lines if line.is_missing),
        *map(get_diet_facts, _list_unlisted_food_ids(draft)),
    ]
    return (
        bool(used_ids)
        and request.required_item_id in {None, *used_ids}
        and len(draft.missing_names) <= MAX_MISSING_COUNT
        and all(map(request.restrictions.allows, diet_facts))
    )


def _list_unlisted_food_ids(draft: RecipeDraft) -> list[str]:
    """Return the foods that only the title or a step names, such as a garnish of peanuts.

    A term that is part of a line's name refers to that line, as "the noodles" to rice noodles.
    A term without diet facts, such as "omelette" or "sauce", names what is being made.
    """
    line_words = [set(normalize_name(line.name).split()) for line in draft.lines]
    return [
        food.id
        for text in [draft.title, *draft.steps]
        for term, food in find_named_foods(text)
        if not get_diet_facts(food.id).has_unknown_food
        and not any(words.issuperset(term.split()) for words in line_words)
    ]


def _get_sort_key(draft: RecipeDraft, request: GenerationRequest) -> tuple[bool, float, int]:
    return (
        draft.dish_key in request.previous_dish_keys,
        -sum(map(request.get_urgency, draft.used_items)),
        len(draft.missing_names),
    )
