from collections import Counter
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.db.models import Count, Func, IntegerField, Max, Min
from django.db.models.functions import Coalesce, Lower

from crispin.accounts.models import User
from crispin.catalog.foods import load_foods
from crispin.common.prepared_queries import Parameter, PreparedQuery
from crispin.inventory.models import Ingredient, IngredientStatus

WEEK_COUNT = 6
MOST_DISCARDED_LIMIT = 3
MIN_REPEATED_DISCARD_COUNT = 2

PERIOD_ITEMS = Ingredient.objects.filter(
    household=Parameter("household_id"), status_changed_at__gte=Parameter("start"), deleted=False
)
SAVED_ITEMS = PERIOD_ITEMS.filter(status__in=[IngredientStatus.USED, IngredientStatus.SHARED])
DISCARDED_ITEMS = PERIOD_ITEMS.filter(status=IngredientStatus.DISCARDED)
# The number of `week_starts` that are not later than the item, so the first week is 1.
WEEK_NUMBER = Func(
    "status_changed_at",
    Parameter("week_starts"),
    function="width_bucket",
    output_field=IntegerField(),
)

SAVED_BY_STATUS_QUERY = PreparedQuery(SAVED_ITEMS.values("status").annotate(item_count=Count("*")))
DISCARDED_BY_WEEK_QUERY = PreparedQuery(
    DISCARDED_ITEMS.values(week_number=WEEK_NUMBER).annotate(item_count=Count("*"))
)
# Grouped by catalog food, so that "Baby spinach" counts as spinach, and otherwise by name.
MOST_DISCARDED_QUERY = PreparedQuery(
    DISCARDED_ITEMS.values(key=Coalesce("food_id", Lower("name")))
    .annotate(any_name=Max("name"), any_category=Min("category"), item_count=Count("*"))
    .filter(item_count__gte=MIN_REPEATED_DISCARD_COUNT)
    .order_by("-item_count", "key")[:MOST_DISCARDED_LIMIT]
)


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
    counts: Counter[str]
    saved_percent: int | None
    weeks: list[Week]
    most_discarded: list[DiscardedFood]


def summarize_history(user: User) -> HistorySummary:
    """Summarize the current week and the 5 before it. Weeks start on Monday, in local time."""
    week_starts = _list_week_starts(user)
    period = {"household_id": user.household_id, "start": week_starts[0]}
    week_counts = Counter(
        dict(DISCARDED_BY_WEEK_QUERY.fetch_rows(week_starts=week_starts, **period))
    )
    counts = Counter(dict(SAVED_BY_STATUS_QUERY.fetch_rows(**period)))
    counts[IngredientStatus.DISCARDED] = week_counts.total()
    return HistorySummary(
        counts=counts,
        saved_percent=_calculate_saved_percent(
            total_count=counts.total(), discarded_count=week_counts.total()
        ),
        weeks=[
            Week(start_date=week_start.date(), discarded_count=week_counts[week_number])
            for week_number, week_start in enumerate(week_starts, start=1)
        ],
        most_discarded=[
            _build_discarded_food(*row) for row in MOST_DISCARDED_QUERY.fetch_rows(**period)
        ],
    )


def _calculate_saved_percent(*, total_count: int, discarded_count: int) -> int | None:
    """Round down, so that 100 means that nothing was discarded."""
    return 100 * (total_count - discarded_count) // total_count if total_count else None


def _list_week_starts(user: User) -> list[datetime]:
    today = user.get_local_date()
    first_monday = today - timedelta(weeks=WEEK_COUNT - 1, days=today.weekday())
    period_start = datetime.combine(first_monday, time.min, ZoneInfo(user.time_zone))
    return [period_start + timedelta(weeks=index) for index in range(WEEK_COUNT)]


def _build_discarded_food(key: str, name: str, category: str, count: int) -> DiscardedFood:
    if food := load_foods().get(key):
        return DiscardedFood(food.name, food.id, category, count)
    return DiscardedFood(name, None, category, count)
