import uuid
from collections.abc import Mapping
from datetime import datetime
from typing import Any, ClassVar

from django.db import models
from django.utils import timezone


class Household(models.Model):
    """The group of accounts that share ingredients and a shopping list."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Server timestamp of the newest write. It increases strictly, under this row's lock.
    changed_at = models.DateTimeField(default=timezone.now)
    # `changed_at` when rows last moved to another household. Older sync cursors are invalid.
    reset_at = models.DateTimeField(null=True)
    # True while its only member is an account that was removed from another household.
    created_by_removal = models.BooleanField(default=False)

    def __str__(self) -> str:
        return str(self.id)


class SyncedRow(models.Model):
    """Base class of the rows that phones edit offline and exchange through `POST /sync`."""

    # Maps a field to the group whose timestamp it shares. Any other field is its own group.
    FIELD_GROUPS: ClassVar[Mapping[str, str]] = {"unit": "quantity"}

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    household = models.ForeignKey(Household, on_delete=models.CASCADE, db_index=False)
    # The account that added the row. The row outlives it if the household has other members.
    owner = models.ForeignKey("accounts.User", null=True, on_delete=models.SET_NULL)
    deleted = models.BooleanField(default=False)
    # Client timestamps of the creation and of the newest edit.
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)
    # ISO client timestamp of each field group that was edited after `created_at`.
    group_timestamps = models.JSONField(default=dict)
    # The newest changes whose timestamp was clamped. A retry would be clamped to a later time.
    clamped_change_ids = models.JSONField(default=list)
    # `Household.changed_at` at the newest write, unique within the household.
    changed_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return str(self.id)

    def merge_values(self, values: Mapping[str, Any], timestamp: datetime) -> bool:
        """Set each of `values` whose group is older than `timestamp`. Return True if any was."""
        groups = {name: self.FIELD_GROUPS.get(name, name) for name in values}
        newer_names = [name for name in values if timestamp > self._get_timestamp(groups[name])]
        for name in newer_names:
            setattr(self, name, values[name])
            self.group_timestamps[groups[name]] = timestamp.isoformat()
        self.updated_at = max(self.updated_at, timestamp)
        return bool(newer_names)

    @classmethod
    def add_derived_values(cls, values: dict[str, Any], timestamp: datetime) -> dict[str, Any]:
        """Return `values` with the fields that follow from writing them at `timestamp`."""
        return values

    def _get_timestamp(self, group: str) -> datetime:
        timestamp = self.group_timestamps.get(group)
        return datetime.fromisoformat(timestamp) if timestamp else self.created_at
