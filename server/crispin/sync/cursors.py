"""The `since` value of `POST /sync`, which clients treat as opaque."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from crispin.households.models import Household

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


@dataclass(frozen=True)
class Cursor:
    household_id: UUID
    # The device has every active row whose `changed_at` is at most this.
    active_since: datetime
    # The device holds no row that became inactive up to this time. It is later than
    # `active_since` only between the pages of a first sync, which therefore skip the history.
    inactive_since: datetime

    @property
    def is_initial(self) -> bool:
        return self.active_since == EPOCH


def build_current_cursor(household: Household) -> Cursor:
    """Return the cursor of a device that has every change of `household`."""
    return Cursor(household.id, household.changed_at, household.changed_at)


def encode_cursor(cursor: Cursor) -> str:
    timestamps = (cursor.active_since, cursor.inactive_since)
    microseconds = (str((timestamp - EPOCH) // MICROSECOND) for timestamp in timestamps)
    return ".".join([cursor.household_id.hex, *microseconds])


def resolve_cursor(since: str | None, household: Household) -> Cursor:
    """Decode `since`, or return the initial cursor if `household` cannot continue from it."""
    cursor = _decode_cursor(since or "")
    if (
        cursor
        and cursor.household_id == household.id
        and cursor.active_since <= cursor.inactive_since
        and (household.reset_at or EPOCH) <= cursor.inactive_since <= household.changed_at
    ):
        return cursor
    return Cursor(household.id, active_since=EPOCH, inactive_since=household.changed_at)


def _decode_cursor(since: str) -> Cursor | None:
    household_id, *microseconds = since.split(".")
    try:
        active_since, inactive_since = (EPOCH + int(count) * MICROSECOND for count in microseconds)
        return Cursor(UUID(household_id), active_since, inactive_since)
    except (ValueError, OverflowError):
        return None
