from celery import shared_task
from django.utils import timezone

from crispin.common.models import QuotaCounter


@shared_task
def purge_expired_counters() -> None:
    QuotaCounter.objects.filter(expires_at__lt=timezone.now()).delete()
