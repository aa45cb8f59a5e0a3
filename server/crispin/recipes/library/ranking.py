"""Scores matched recipes. The weights are points; docs/recipes.md explains their order."""

from crispin.recipes.generators.base import RECIPE_COUNT
from crispin.recipes.library.matching import Selection, TemplateMatch
from crispin.recipes.library.templates import Course

# One expiring food outweighs one minor missing ingredient, but not a missing main ingredient.
EXPIRING_BONUS = 20
MISSING_PENALTY = 9
MISSING_WEIGHT_PENALTY = 12
MISSING_MAIN_PENALTY = 9
SHORTAGE_PENALTY = 8
THAWING_PENALTY = 2
OWNED_BONUS = 1.5
REQUIRED_WEIGHT_BONUS = 10
OPTIONAL_FACTOR = 0.5
COURSE_BONUSES = {Course.MAIN: 7, Course.LIGHT: 4, Course.SWEET: 0}
QUICK_DISH_MINUTES = 40
EXTRA_MINUTE_PENALTY = 0.05

# These apply against each dish that is already selected.
SAME_DISH_TYPE_PENALTY = 5
SHARED_FOOD_PENALTY = 3
SECOND_SWEET_PENALTY = 12
# Lets the next dish use another expiring food.
SHARED_EXPIRING_PENALTY = 6


def select_best_matches(
    matches: list[TemplateMatch], previous_dish_keys: list[str]
) -> list[TemplateMatch]:
    """Select varied dishes, best first. A dish repeats only after every other has been shown."""
    last_indexes = {dish_key: index for index, dish_key in enumerate(previous_dish_keys)}
    scores = {match: _score_match(match) for match in matches}
    selected_matches: list[TemplateMatch] = []
    while scores and len(selected_matches) < RECIPE_COUNT:
        # The last dish needs no shopping if all the others do.
        incomplete_count = sum(match.missing_count > 0 for match in selected_matches)
        needs_complete_dish = incomplete_count == RECIPE_COUNT - 1
        best_match = max(
            scores,
            key=lambda match: (
                -last_indexes.get(match.template.key, -1),
                needs_complete_dish and match.missing_count == 0,
                scores[match],
            ),
        )
        selected_matches.append(best_match)
        del scores[best_match]
        for match in scores:
            scores[match] -= _get_similarity_penalty(match, best_match)
    return selected_matches


def _score_match(match: TemplateMatch) -> float:
    selections = [
        selection for selection in match.selections if selection.stock or selection.is_missing
    ]
    total_grams = sum(selection.option.grams for selection in selections)
    return (
        COURSE_BONUSES[match.template.course]
        + sum(_score_selection(selection, total_grams) for selection in selections)
        # A recipe lists its main ingredient first.
        - MISSING_MAIN_PENALTY * selections[0].is_missing
        - EXTRA_MINUTE_PENALTY * max(0, match.template.minutes - QUICK_DISH_MINUTES)
    )


def _score_selection(selection: Selection, total_grams: float) -> float:
    slot, option, stock = selection
    weight_fraction = option.grams / total_grams
    if stock is None:
        return -MISSING_PENALTY - MISSING_WEIGHT_PENALTY * weight_fraction
    bonus = (
        OWNED_BONUS
        + EXPIRING_BONUS * stock.urgency
        + REQUIRED_WEIGHT_BONUS * weight_fraction * stock.is_required
    )
    if slot.is_optional:
        return bonus * OPTIONAL_FACTOR
    shortage = 1 - stock.get_coverage(option)
    return bonus - SHORTAGE_PENALTY * shortage - THAWING_PENALTY * stock.needs_thawing


def _get_similarity_penalty(match: TemplateMatch, other: TemplateMatch) -> float:
    is_same_dish_type = match.template.dish_type == other.template.dish_type
    are_both_sweet = match.template.course == other.template.course == Course.SWEET
    shared_ids = match.essential_stock.keys() & other.essential_stock.keys()
    shared_urgency = sum(match.essential_stock[food_id].urgency for food_id in shared_ids)
    return (
        SAME_DISH_TYPE_PENALTY * is_same_dish_type
        + SHARED_FOOD_PENALTY * len(shared_ids)
        + SHARED_EXPIRING_PENALTY * shared_urgency
        + SECOND_SWEET_PENALTY * are_both_sweet
    )
