from django.db import models
from django.utils import timezone

from crispin.accounts.models import DeviceSession


class Platform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class Device(models.Model):
    """The push token of one sign-in. Ending the session deletes it."""

    session = models.OneToOneField(DeviceSession, on_delete=models.CASCADE)
    token = models.CharField(unique=True)
    platform = models.CharField(choices=Platform)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.pk)
