from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from crispin.common.errors import ConflictError
from crispin.common.prepared_queries import Parameter, PreparedQuery, build_instances
from crispin.households.models import Household, SyncedRow

LOCK_QUERY = PreparedQuery(
    Household.objects.select_for_update(no_key=True).filter(id=Parameter("household_id"))
)
# The join also locks the member's row, so PostgreSQL checks the membership again after a wait.
MEMBER_LOCK_QUERY = PreparedQuery(LOCK_QUERY.queryset.filter(members=Parameter("member_id")))


class HouseholdChangedError(ConflictError):
    def __init__(self) -> None:
        super().__init__("household_changed", "The account changed household during the request.")


def lock_household(*, household_id: UUID, member_id: UUID | None = None) -> Household:
    """Lock the household until the transaction ends. Take this lock before any other.

    Raise HouseholdChangedError if the household is gone or `member_id` has left it.
    """
    query = MEMBER_LOCK_QUERY if member_id else LOCK_QUERY
    rows = query.fetch_rows(household_id=household_id, member_id=member_id)
    if not rows:
        raise HouseholdChangedError
    household: Household = build_instances(rows[0], Household)[0]
    return household


def advance_changed_at(household: Household) -> datetime:
    """Increase `changed_at` in memory, even if the server's clock was set back."""
    household.changed_at = max(timezone.now(), household.changed_at + timedelta(microseconds=1))
    return household.changed_at


def save_rows(*, household: Household, rows: Sequence[SyncedRow]) -> None:
    """Insert or update `rows` of one model so that they sync. `household` must be locked."""
    if not rows:
        return
    for row in rows:
        row.household_id = household.id
        row.changed_at = advance_changed_at(household)
    model = type(rows[0])
    model._default_manager.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[field.name for field in model._meta.fields if not field.primary_key],
    )
    household.save(update_fields=["changed_at"])
