from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from crispin.common.durable_tasks import DurableTask
from crispin.push.delivery import Push, deliver_pushes
from crispin.push.selectors import list_reachable_devices
from crispin.push.sender import Channel, DeliveryOptions, PushUnavailableError

PUSH_LIFETIME = timedelta(days=1)


@shared_task(
    base=DurableTask, autoretry_for=(PushUnavailableError,), retry_backoff=30, max_retries=5
)
def send_push(*, push_id: str, user_id: str, title: str, body: str, data: dict[str, Any]) -> None:
    options = DeliveryOptions(Channel.SHARING, push_id, timezone.now() + PUSH_LIFETIME)
    devices = list(list_reachable_devices().filter(session__user=UUID(user_id)))
    failed_pushes: list[Push] = []
    deliver_pushes([Push(devices, title, body, data, options)], on_failure=failed_pushes.append)
    if failed_pushes:
        raise PushUnavailableError(f"No device accepted push {push_id}.")
