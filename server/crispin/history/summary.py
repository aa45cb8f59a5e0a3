from collections import Counter
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.db.models import Count, DateField, Max, Min, QuerySet
from django.db.models.functions import Coalesce, Lower, TruncWeek

from crispin.accounts.models import User
from crispin.catalog.foods import load_foods
from crispin.history.selectors import HISTORY_STATUSES, list_history_items
from crispin.inventory.models import Ingredient, IngredientStatus

WEEK_COUNT = 6
MOST_DISCARDED_LIMIT = 3
MIN_REPEATED_DISCARD_COUNT = 2


@dataclass(frozen=True)
class Week:
    start_date: date
    discarded_count: int


@dataclass(frozen=True)
class DiscardedFood:
    name: str
    food_id: str | None
    category: str
    discarded_count: int


@dataclass(frozen=True)
class HistorySummary:
    counts: dict[str, int]
    saved_percent: int | None
    weeks: list[Week]
    most_discarded: list[DiscardedFood]


def summarize_history(user: User) -> HistorySummary:
    """Summarize the current week and the 5 before it. Weeks start on Monday, in local time."""
    zone = ZoneInfo(user.time_zone)
    today = user.get_local_date()
    first_monday = today - timedelta(weeks=WEEK_COUNT - 1, days=today.weekday())
    period_start = datetime.combine(first_monday, time.min, zone)
    items = list_history_items(user).filter(status_changed_at__gte=period_start).order_by()
    discarded_items = items.filter(status=IngredientStatus.DISCARDED)
    counts = dict.fromkeys(HISTORY_STATUSES, 0)
    counts.update(items.values_list("status").annotate(item_count=Count("*")))
    return HistorySummary(
        counts=counts,
        saved_percent=calculate_saved_percent(
            total_count=sum(counts.values()), discarded_count=counts[IngredientStatus.DISCARDED]
        ),
        weeks=_count_by_week(discarded_items, first_monday, zone),
        most_discarded=_list_most_discarded(discarded_items),
    )


def calculate_saved_percent(*, total_count: int, discarded_count: int) -> int | None:
    """Round down, so that 100 means that nothing was discarded."""
    return 100 * (total_count - discarded_count) // total_count if total_count else None


def _count_by_week(items: QuerySet[Ingredient], first_monday: date, zone: ZoneInfo) -> list[Week]:
    week_start = TruncWeek("status_changed_at", output_field=DateField(), tzinfo=zone)
    counts = Counter(dict(items.values_list(week_start).annotate(item_count=Count("*"))))
    mondays = [first_monday + timedelta(weeks=index) for index in range(WEEK_COUNT)]
    return [Week(start_date=monday, discarded_count=counts[monday]) for monday in mondays]


def _list_most_discarded(items: QuerySet[Ingredient]) -> list[DiscardedFood]:
    """Group by catalog food, so that "Baby spinach" counts as spinach, and otherwise by name."""
    groups = (
        items.values(key=Coalesce("food_id", Lower("name")))
        .annotate(item_count=Count("*"), any_name=Max("name"), any_category=Min("category"))
        .filter(item_count__gte=MIN_REPEATED_DISCARD_COUNT)
        .order_by("-item_count", "key")
        .values_list("key", "any_name", "any_category", "item_count")
    )
    return [_build_discarded_food(*group) for group in groups[:MOST_DISCARDED_LIMIT]]


def _build_discarded_food(key: str, name: str, category: str, count: int) -> DiscardedFood:
    if food := load_foods().get(key):
        return DiscardedFood(food.name, food.id, category, count)
    return DiscardedFood(name, None, category, count)
