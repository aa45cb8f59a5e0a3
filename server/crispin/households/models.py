import uuid

from django.db import models
from django.utils import timezone


class Household(models.Model):
    """The group of accounts that share ingredients and a shopping list."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Server timestamp of the newest write. It increases strictly, under this row's lock.
    changed_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)


class SyncedRow(models.Model):
    """Base class of the rows that phones edit offline and exchange through `POST /sync`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    household = models.ForeignKey(Household, on_delete=models.CASCADE, db_index=False)
    # The account that added the row. The row outlives it if the household has other members.
    owner = models.ForeignKey("accounts.User", null=True, on_delete=models.SET_NULL)
    deleted = models.BooleanField(default=False)
    # Client timestamp of the newest edit.
    updated_at = models.DateTimeField(default=timezone.now)
    # `Household.changed_at` at the newest write; the `since` cursor is compared with it.
    changed_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return str(self.id)
