from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from crispin.accounts.models import User
from crispin.catalog.choices import DateKind, Storage
from crispin.common.quotas import Quota
from crispin.inventory.expiry import ExpiryStatus, get_expiry_status
from crispin.inventory.selectors import list_active_ingredients
from crispin.recipes.models import Recipe, Suggestion
from crispin.recipes.stock import StockItem, identify_food
from crispin.sharing.models import ListingState
from crispin.sharing.selectors import list_live_listings

DAILY_LIMIT = 10


@dataclass(frozen=True)
class SuggestionOverview:
    suggestion: Suggestion | None
    recipes: list[Recipe]
    remaining_count: int
    daily_limit: int = DAILY_LIMIT


def build_daily_quota(user_id: UUID, local_date: date) -> Quota:
    return Quota(
        name="recipe", subject=str(user_id), period=local_date.isoformat(), limit=DAILY_LIMIT
    )


def build_overview(user: User, suggestion: Suggestion | None) -> SuggestionOverview:
    recipes = list(suggestion.recipe_set.order_by("rank")) if suggestion else []
    quota = build_daily_quota(user.id, user.get_local_date())
    return SuggestionOverview(suggestion, recipes, quota.get_remaining_count())


def find_latest_suggestion(user: User) -> Suggestion | None:
    return Suggestion.objects.filter(owner=user, is_complete=True).order_by("pk").last()


def list_saved_recipes(user: User) -> QuerySet[Recipe]:
    return Recipe.objects.filter(owner=user, saved=True).order_by("-updated_at")


def list_previous_dish_keys(suggestion: Suggestion) -> list[str]:
    """Return the dishes suggested for the same `local_date` and `ingredient_id`, oldest first."""
    recipes = Recipe.objects.filter(
        owner_id=suggestion.owner_id,
        suggestion__local_date=suggestion.local_date,
        suggestion__ingredient_id=suggestion.ingredient_id,
    )
    return list(recipes.order_by("suggestion_id", "rank").values_list("dish_key", flat=True))


def list_stock_items(user: User) -> list[StockItem]:
    """Return the active ingredients, earliest date first, unless past use-by or wholly reserved."""
    today = user.get_local_date()
    reservations = list_live_listings().filter(
        ingredient=OuterRef("id"), state=ListingState.RESERVED, is_partial=False
    )
    ingredients = (
        list_active_ingredients(user.household_id)
        .filter(~Exists(reservations))
        .order_by("date_value", "name")
    )
    columns = ("id", "name", "food_id", "category", "quantity", "unit", "storage")
    items = []
    for row in ingredients.values(*columns, "date_kind", "date_value"):
        status = get_expiry_status(
            date_kind=row["date_kind"], date_value=row["date_value"], today=today, lead_days=0
        )
        if status == ExpiryStatus.EXPIRED:
            continue
        item = StockItem(
            id=row["id"],
            name=row["name"],
            food=identify_food(name=row["name"], food_id=row["food_id"], category=row["category"]),
            quantity=row["quantity"],
            unit=row["unit"],
            is_in_freezer=row["storage"] == Storage.FREEZER,
            days_left=(row["date_value"] - today).days if status else None,
            has_use_by_date=row["date_kind"] == DateKind.USE_BY,
        )
        items.append(item)
    return items
