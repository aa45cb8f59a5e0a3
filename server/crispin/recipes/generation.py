"""The rules that hold for every generator."""

from dataclasses import replace

from django.conf import settings
from django.utils.module_loading import import_string

from crispin.recipes.choices import ShortfallReason
from crispin.recipes.diets import NO_RESTRICTIONS, Restrictions
from crispin.recipes.generators.base import (
    RECIPE_COUNT,
    GenerationRequest,
    GenerationResult,
    RecipeGenerator,
)
from crispin.recipes.stock import StockItem


def run_generator(request: GenerationRequest) -> GenerationResult:
    """Give RECIPE_GENERATOR only the usable stock, and keep only the dishes that are allowed."""
    stock = [item for item in request.stock if is_usable(item, request.restrictions)]
    if not stock or request.required_item_id not in {None, *(item.id for item in stock)}:
        return GenerationResult([])
    generator: RecipeGenerator = import_string(settings.RECIPE_GENERATOR)()
    result = generator.generate_recipes(replace(request, stock=stock))
    drafts = [draft for draft in result.drafts if request.restrictions.allows(draft.diet_facts)]
    return replace(result, drafts=drafts)


def is_usable(item: StockItem, restrictions: Restrictions) -> bool:
    # Most users have no restrictions, and `diet_facts` has to parse the item's name.
    return item.is_food and (
        restrictions == NO_RESTRICTIONS or restrictions.allows(item.diet_facts)
    )


def get_shortfall_reason(
    request: GenerationRequest, result: GenerationResult
) -> ShortfallReason | None:
    if len(result.drafts) == RECIPE_COUNT:
        return None
    if result.discarded_count:
        return ShortfallReason.INVALID_OUTPUT
    if request.restrictions != NO_RESTRICTIONS:
        return ShortfallReason.RESTRICTIONS
    if request.required_item_id:
        return ShortfallReason.REQUIRED_INGREDIENT
    return ShortfallReason.STOCK
