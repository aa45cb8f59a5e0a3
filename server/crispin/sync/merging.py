from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import NotFound, ValidationError

from crispin.accounts.models import User
from crispin.households.models import SyncedRow
from crispin.sync.changes import MAX_CHANGE_COUNT, Change, ChangeResult, Outcome


def merge_changes(
    user: User, changes: Sequence[Change], rows: dict[UUID, SyncedRow]
) -> dict[Change, ChangeResult]:
    """Apply `changes` of one collection to `rows` in memory, adding the rows that they create."""
    now = timezone.now()
    results = {}
    for index, change in enumerate(changes):
        # Distinct limits keep clamped changes in the order in which the device made them.
        timestamp_limit = now - timedelta(microseconds=len(changes) - index)
        results[change] = _merge_change(user, change, min(change.updated_at, timestamp_limit), rows)
    return results


def _merge_change(
    user: User, change: Change, timestamp: datetime, rows: dict[UUID, SyncedRow]
) -> ChangeResult:
    model = change.collection.model
    values = model.add_derived_values(change.values, timestamp)
    row = rows.get(change.row_id)
    if row is None:
        if error := _find_missing_fields(change):
            return error
        row = rows[change.row_id] = model(
            id=change.row_id,
            household_id=user.household_id,
            owner_id=user.id,
            created_at=timestamp,
            updated_at=timestamp,
            **values,
        )
    elif row.household_id != user.household_id:
        return NotFound(f"Row {change.row_id} is not in the account's household.")
    elif change.change_id.hex in row.clamped_change_ids or not row.merge_values(values, timestamp):
        return Outcome.SUPERSEDED

    if timestamp < change.updated_at:
        row.clamped_change_ids = [*row.clamped_change_ids, change.change_id.hex][-MAX_CHANGE_COUNT:]
    return Outcome.APPLIED


def _find_missing_fields(change: Change) -> ValidationError | None:
    details = {
        json_name: "This field is required to create a row."
        for json_name, column in change.collection.required_columns.items()
        if column not in change.values
    }
    return ValidationError(details, code="required") if details else None
