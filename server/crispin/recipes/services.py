import logging
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework import status

from crispin.accounts.models import Diet, User
from crispin.common.errors import ApiError, ConflictError
from crispin.common.model_server import InvalidModelOutputError, ModelServerError
from crispin.common.quotas import build_hourly_quota
from crispin.recipes.diets import Restrictions
from crispin.recipes.generation import get_shortfall_reason, run_generator
from crispin.recipes.generators.base import GenerationRequest, GenerationResult
from crispin.recipes.models import Recipe, Suggestion
from crispin.recipes.records import build_recipe
from crispin.recipes.selectors import (
    build_daily_quota,
    list_previous_dish_keys,
    list_saved_recipes,
    list_stock_items,
)

logger = logging.getLogger(__name__)

# Bounds the work that refunded and repeated requests can cause.
HOURLY_ATTEMPT_LIMIT = 40
# The app stores every saved recipe on the phone.
MAX_SAVED_COUNT = 100


class GenerationFailedError(ApiError):
    """Not a 5xx status, which the app would retry for minutes before it told the user."""

    status_code = status.HTTP_424_FAILED_DEPENDENCY


def suggest_recipes(
    *, user: User, request_id: UUID, prioritise_expiring: bool, ingredient_id: UUID | None
) -> Suggestion:
    """Generate and store recipes. A `request_id` uses the daily quota at most once."""
    suggestion = _reserve_suggestion(user, request_id, ingredient_id)
    if suggestion.is_complete:
        return suggestion
    try:
        request = GenerationRequest(
            stock=list_stock_items(user),
            restrictions=Restrictions(Diet(user.diet), frozenset(user.avoided_allergens)),
            prioritise_expiring=prioritise_expiring,
            lead_days=user.lead_days,
            required_item_id=suggestion.ingredient_id,
            previous_dish_keys=list_previous_dish_keys(suggestion),
        )
        return _complete_suggestion(suggestion, request, _generate_result(request))
    except Exception:
        cancel_suggestion(suggestion=suggestion)
        raise


@transaction.atomic
def cancel_suggestion(*, suggestion: Suggestion) -> None:
    """Delete and refund `suggestion`, unless a concurrent request completed or cancelled it."""
    locked_suggestion = _lock_suggestion(suggestion)
    if locked_suggestion and not locked_suggestion.is_complete:
        locked_suggestion.delete()
        build_daily_quota(suggestion.owner_id, suggestion.local_date).refund()


@transaction.atomic
def set_recipe_saved(*, user: User, recipe_id: UUID, saved: bool) -> Recipe:
    # The lock on the user serializes the count and the write.
    User.objects.select_for_update(no_key=True).get(pk=user.pk)
    recipe = get_object_or_404(Recipe, pk=recipe_id, owner=user)
    if recipe.saved == saved:
        return recipe
    if saved and list_saved_recipes(user).count() >= MAX_SAVED_COUNT:
        raise ConflictError(
            "saved_recipe_limit_reached", f"A user can save at most {MAX_SAVED_COUNT} recipes."
        )
    recipe.saved = saved
    recipe.updated_at = timezone.now()
    recipe.save(update_fields=["saved", "updated_at"])
    return recipe


@transaction.atomic
def _reserve_suggestion(user: User, request_id: UUID, ingredient_id: UUID | None) -> Suggestion:
    build_hourly_quota(
        name="recipe_attempt", subject=str(user.id), limit=HOURLY_ATTEMPT_LIMIT
    ).consume()
    suggestion, is_created = Suggestion.objects.get_or_create(
        owner=user,
        request_id=request_id,
        defaults={"local_date": user.get_local_date(), "ingredient_id": ingredient_id},
    )
    if is_created:
        build_daily_quota(user.id, suggestion.local_date).consume()
    return suggestion


def _generate_result(request: GenerationRequest) -> GenerationResult:
    try:
        return run_generator(request)
    except ModelServerError as error:
        logger.warning("Recipe generation failed with %s: %s", error.code, error)
        is_invalid = isinstance(error, InvalidModelOutputError)
        code = "recipe_output_invalid" if is_invalid else "recipe_generation_failed"
        raise GenerationFailedError(code, f"The generator failed with {error.code}.") from error


@transaction.atomic
def _complete_suggestion(
    reserved_suggestion: Suggestion, request: GenerationRequest, result: GenerationResult
) -> Suggestion:
    suggestion = _lock_suggestion(reserved_suggestion)
    if suggestion is None:
        raise GenerationFailedError(
            "recipe_generation_failed", "A concurrent request with the same `id` failed."
        )
    if suggestion.is_complete:
        return suggestion
    suggestion.is_complete = True
    suggestion.shortfall_reason = get_shortfall_reason(request, result)
    suggestion.save(update_fields=["is_complete", "shortfall_reason"])
    Recipe.objects.bulk_create(
        build_recipe(draft=draft, rank=rank, suggestion=suggestion)
        for rank, draft in enumerate(result.drafts)
    )
    if not result.drafts:
        build_daily_quota(suggestion.owner_id, suggestion.local_date).refund()
    return suggestion


def _lock_suggestion(suggestion: Suggestion) -> Suggestion | None:
    return Suggestion.objects.select_for_update().filter(pk=suggestion.pk).first()
