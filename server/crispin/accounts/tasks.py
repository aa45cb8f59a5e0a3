from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from crispin.accounts.models import (
    DeletedAccount,
    DeviceSession,
    EmailCode,
    SuspendedIdentity,
    UsedIdentityToken,
)


@shared_task
def purge_expired_credentials() -> None:
    now = timezone.now()
    for model in (DeletedAccount, EmailCode, SuspendedIdentity, UsedIdentityToken):
        model.objects.filter(expires_at__lt=now).delete()
    DeviceSession.objects.filter(refreshed_at__lt=now - RefreshToken.lifetime).delete()
