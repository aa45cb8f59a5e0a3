import uuid

from django.db import models
from django.utils import timezone

from crispin.accounts.models import User
from crispin.media.models import Photo


class TargetType(models.TextChoices):
    LISTING = "listing"
    USER = "user"


class ReportReason(models.TextChoices):
    SPOILED = "spoiled"
    INAPPROPRIATE = "inappropriate"
    NO_SHOW = "no_show"
    SPAM = "spam"
    OTHER = "other"


class ReportState(models.TextChoices):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ActionType(models.TextChoices):
    HIDE_LISTING = "hide_listing"
    SUSPEND_USER = "suspend_user"
    DISMISS = "dismiss"
    LIFT_SUSPENSION = "lift_suspension"


class Report(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    reporter = models.ForeignKey(User, on_delete=models.CASCADE, related_name="reports")
    target_type = models.CharField(choices=TargetType)
    target_id = models.UUIDField()
    # The reported user, or the sharer of the reported listing.
    subject = models.ForeignKey(User, on_delete=models.CASCADE, related_name="received_reports")
    reason = models.CharField(choices=ReportReason)
    comment = models.CharField(max_length=300, blank=True)
    # The listing and chat when reported. Moderators see only this and `photo`.
    snapshot = models.JSONField()
    photo = models.ForeignKey(Photo, null=True, on_delete=models.SET_NULL)
    state = models.CharField(choices=ReportState, default=ReportState.OPEN)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="one_open_report_per_reporter",
                fields=["target_type", "target_id", "reporter"],
                condition=models.Q(state=ReportState.OPEN),
            ),
        )

    def __str__(self) -> str:
        return str(self.id)


class ModerationAction(models.Model):
    """The log of what moderators did."""

    moderator = models.ForeignKey(
        User, null=True, on_delete=models.SET_NULL, related_name="moderation_actions"
    )
    action = models.CharField(choices=ActionType)
    target_type = models.CharField(choices=TargetType)
    target_id = models.UUIDField()
    subject = models.ForeignKey(User, on_delete=models.CASCADE, related_name="received_actions")
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.pk)
