from datetime import datetime, timedelta

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone

from crispin.accounts.models import User
from crispin.media.models import Photo

SCAN_TIMEOUT = timedelta(seconds=60)


class ScanPurpose(models.TextChoices):
    FOODS = "foods"
    DATE = "date"


class ScanState(models.TextChoices):
    # Only the app is in this state, because it creates the scan after the upload.
    UPLOADING = "uploading"
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class ScanErrorCode(models.TextChoices):
    NO_FOOD = "no_food"
    NO_DATE = "no_date"
    CANCELLED = "scan_cancelled"
    TIMEOUT = "scan_timeout"
    INTERNAL = "scan_failed"
    MODEL_SERVER_UNAVAILABLE = "model_server_unavailable"
    MODEL_SERVER_TIMEOUT = "model_server_timeout"
    MODEL_OUTPUT_INVALID = "model_output_invalid"


class ScanJob(models.Model):
    id = models.UUIDField(primary_key=True)
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="scans")
    photo = models.ForeignKey(Photo, on_delete=models.CASCADE, related_name="scans")
    crops = models.ManyToManyField(Photo, related_name="cropped_scans")
    purpose = models.CharField(choices=ScanPurpose, default=ScanPurpose.FOODS)
    region_code = models.CharField(max_length=3, null=True)
    # The owner's date at creation: the quota period, and "today" for printed dates.
    local_date = models.DateField()
    state = models.CharField(choices=ScanState, default=ScanState.PROCESSING)
    result = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
    error = models.CharField(choices=ScanErrorCode, null=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)
    started_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return str(self.id)

    @property
    def deadline(self) -> datetime:
        return self.created_at + SCAN_TIMEOUT
