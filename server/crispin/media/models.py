import uuid

from django.db import models
from django.utils import timezone


class Photo(models.Model):
    """A re-encoded JPEG. A periodic task deletes photos that no foreign key refers to."""

    key = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey("accounts.User", null=True, on_delete=models.SET_NULL)
    file = models.FileField()
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return str(self.key)
