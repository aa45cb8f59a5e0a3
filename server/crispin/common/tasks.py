from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from crispin.common.durable_tasks import publish_tasks
from crispin.common.models import PendingTask, QuotaCounter

PENDING_TASK_LIFETIME = timedelta(days=1)


# Runs that queued up while the workers were down would each publish every task again.
@shared_task(expires=60)
def republish_pending_tasks() -> None:
    """Recover the durable tasks that Redis did not accept or has lost."""
    PendingTask.objects.filter(created_at__lt=timezone.now() - PENDING_TASK_LIFETIME).delete()
    publish_tasks(PendingTask.objects.order_by("created_at"))


@shared_task
def purge_expired_counters() -> None:
    QuotaCounter.objects.filter(expires_at__lt=timezone.now()).delete()
