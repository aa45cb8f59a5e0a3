from celery import shared_task
from django.utils import timezone

from crispin.alerts.pushes import abandon_expired_pushes, push_pending_digests
from crispin.alerts.services import create_due_digests


@shared_task
def send_due_alerts() -> None:
    abandon_expired_pushes()
    create_due_digests(now=timezone.now())
    push_pending_digests()
