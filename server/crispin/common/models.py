from uuid import uuid4

from django.db import models


class QuotaCounter(models.Model):
    """The number of times that one subject used one quota in one period."""

    key = models.CharField(primary_key=True, max_length=64)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key


class PendingTask(models.Model):
    """A call of a DurableTask that no worker has started."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    name = models.TextField()
    arguments = models.JSONField()
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return self.name
