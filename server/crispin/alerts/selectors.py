from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from crispin.accounts.models import User
from crispin.alerts.models import Alert, AlertKind, Digest
from crispin.alerts.windows import AlertWindow, find_open_window
from crispin.alerts.wording import DueFood, sort_by_urgency
from crispin.inventory.expiry import ExpiryStatus, get_expiry_status
from crispin.inventory.models import IS_ACTIVE_INGREDIENT, Ingredient

ALERT_KINDS = {
    ExpiryStatus.SOON: AlertKind.SOON,
    ExpiryStatus.TODAY: AlertKind.TODAY,
    ExpiryStatus.EXPIRED: AlertKind.EXPIRED,
    ExpiryStatus.CHECK_BEFORE_USE: AlertKind.EXPIRED,
}


def list_due_user_ids(now: datetime) -> Iterator[tuple[AlertWindow, list[UUID]]]:
    """Yield each open window with the IDs of its users who have no digest for it yet."""
    schedules = User.objects.values_list("time_zone", "alert_hour").distinct()
    for time_zone, alert_hour in schedules:
        window = find_open_window(time_zone=time_zone, alert_hour=alert_hour, now=now)
        if window is None:
            continue
        digests = Digest.objects.filter(owner=OuterRef("id"), local_date__gte=window.start_date)
        users = User.objects.filter(
            ~Exists(digests), time_zone=time_zone, alert_hour=alert_hour, deleted_at=None
        )
        yield window, list(users.values_list("id", flat=True))


class DueFoodIndex:
    """Loads the nearly due ingredients of `users` and their earlier alerts in two queries."""

    def __init__(self, users: Sequence[User], today: date) -> None:
        max_lead_days = max((user.lead_days for user in users), default=0)
        ingredients = Ingredient.objects.filter(
            IS_ACTIVE_INGREDIENT,
            household_id__in={user.household_id for user in users},
            date_value__lte=today + timedelta(days=max_lead_days),
        )
        self._rows_by_household = defaultdict(list)
        for row in ingredients.values("household_id", "id", "name", "date_kind", "date_value"):
            self._rows_by_household[row["household_id"]].append(row)
        alerts = Alert.objects.filter(ingredient__in=ingredients)
        self._alert_keys = set(alerts.values_list("owner", "ingredient", "kind", "date_value"))

    def list_unannounced_foods(self, user: User, today: date) -> list[DueFood]:
        return sort_by_urgency(
            food
            for food in self._list_due_foods(user, today)
            if (user.id, food.id, ALERT_KINDS[food.expiry_status], food.date_value)
            not in self._alert_keys
        )

    def _list_due_foods(self, user: User, today: date) -> Iterator[DueFood]:
        for row in self._rows_by_household[user.household_id]:
            expiry_status = get_expiry_status(
                date_kind=row["date_kind"],
                date_value=row["date_value"],
                today=today,
                lead_days=user.lead_days,
            )
            if row["date_value"] and expiry_status in ALERT_KINDS:
                yield DueFood(row["id"], row["name"], row["date_value"], expiry_status)


def count_unread_digests(user: User) -> int:
    return Digest.objects.filter(owner=user, read=False).count()


def list_digest_ingredients(user: User, digests: Iterable[Digest]) -> QuerySet[Ingredient]:
    """Return the ingredients of `digests`, except those that `user` can no longer see."""
    ingredient_ids = {row_id for digest in digests for row_id in digest.ingredient_ids}
    ingredients = Ingredient.objects.filter(household_id=user.household_id, deleted=False)
    return ingredients.filter(id__in=ingredient_ids).only("name", "food_id", "category", "status")
