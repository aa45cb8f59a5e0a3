import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from crispin.accounts.models import Butler, User
from crispin.inventory.models import Ingredient


class AlertKind(models.TextChoices):
    SOON = "soon"
    TODAY = "today"
    EXPIRED = "expired"


class Digest(models.Model):
    """One day's alerts for one user: an entry in the inbox, and one push."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    local_date = models.DateField()
    butler_id = models.CharField(choices=Butler)
    headline = models.CharField()
    body = models.CharField()
    # Most urgent first.
    ingredient_ids = ArrayField(models.UUIDField())
    sent_at = models.DateTimeField(default=timezone.now)
    read = models.BooleanField(default=False)
    # When the push was queued. Null while it is being sent, and once no attempt is needed.
    push_due_at = models.DateTimeField(null=True)
    push_expires_at = models.DateTimeField()

    class Meta:
        constraints = (
            models.UniqueConstraint(name="one_digest_per_day", fields=["owner", "local_date"]),
        )
        indexes = (
            # Keyed by ID, because PostgreSQL also chooses this index to dequeue a single digest.
            models.Index(
                name="digest_pending_push",
                fields=["id"],
                condition=models.Q(push_due_at__isnull=False),
            ),
        )

    def __str__(self) -> str:
        return str(self.id)


class Alert(models.Model):
    """Records that a user was told about an ingredient, so that they are not told again."""

    digest = models.ForeignKey(Digest, on_delete=models.CASCADE, related_name="alerts")
    owner = models.ForeignKey(User, on_delete=models.CASCADE)
    ingredient = models.ForeignKey(Ingredient, on_delete=models.CASCADE, db_index=False)
    kind = models.CharField(choices=AlertKind)
    # Part of the unique key, so changing an ingredient's date resets its alerts.
    date_value = models.DateField()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="one_alert_per_kind", fields=["ingredient", "owner", "kind", "date_value"]
            ),
        )

    def __str__(self) -> str:
        return str(self.pk)
