"""Pushes stored digests. `Digest.push_due_at` is the queue.

Each digest leaves the queue immediately before its push is sent, and returns if the send fails. A
killed worker therefore repeats no push, and the gateway completes those that it has received.
"""

import logging
from collections.abc import Iterator
from datetime import timedelta
from typing import Any

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from crispin.alerts.models import Alert, Digest
from crispin.alerts.wording import build_title
from crispin.push.delivery import Push, deliver_pushes
from crispin.push.models import Device
from crispin.push.selectors import group_devices_by_user, list_reachable_devices
from crispin.push.sender import Channel, DeliveryOptions

logger = logging.getLogger(__name__)

PUSH_BATCH_SIZE = 100
# Shorter than the 15 minutes between runs, which would pile up behind a gateway that times out.
MAX_RUN_DURATION = timedelta(minutes=5)
# How long after its window a push still reaches a phone that was offline.
OFFLINE_GRACE_PERIOD = timedelta(hours=9)
# APNs and FCM limit a payload to 4 kB. The app reads a longer list from the inbox.
MAX_PAYLOAD_ID_COUNT = 20


@transaction.atomic
def abandon_expired_pushes() -> None:
    """Stop retrying digests whose window has closed. The next one names the food of unread ones."""
    digests = Digest.objects.filter(
        push_due_at__lte=timezone.now(), push_expires_at__lte=timezone.now()
    )
    Alert.objects.filter(digest__in=digests.filter(read=False)).delete()
    digests.update(push_due_at=None)


def push_pending_digests() -> None:
    now = timezone.now()
    due_digests = Digest.objects.filter(push_due_at__lte=now, push_expires_at__gt=now)
    has_device = Exists(list_reachable_devices().filter(session__user=OuterRef("owner")))
    due_digests.exclude(has_device, read=False).update(push_due_at=None)
    deliver_pushes(_dequeue_pushes(due_digests), on_failure=_requeue_push)


def _dequeue_pushes(due_digests: QuerySet[Digest]) -> Iterator[Push]:
    deadline = timezone.now() + MAX_RUN_DURATION
    digest_ids = list(due_digests.order_by("push_due_at").values_list("id", flat=True))
    for offset in range(0, len(digest_ids), PUSH_BATCH_SIZE):
        if timezone.now() > deadline:
            logger.warning("Deferred %d digests to the next run.", len(digest_ids) - offset)
            return
        digests = Digest.objects.filter(id__in=digest_ids[offset : offset + PUSH_BATCH_SIZE])
        devices_by_user = group_devices_by_user([digest.owner_id for digest in digests])
        for digest in digests:
            # The update matches no row if another worker has taken the digest.
            if due_digests.filter(id=digest.id).update(push_due_at=None):
                yield _build_push(digest, devices_by_user[digest.owner_id])


def _requeue_push(push: Push) -> None:
    Digest.objects.filter(id=push.options.collapse_id).update(push_due_at=timezone.now())


def _build_push(digest: Digest, devices: list[Device]) -> Push:
    params: dict[str, Any] = {"localDate": digest.local_date.isoformat()}
    if len(digest.ingredient_ids) <= MAX_PAYLOAD_ID_COUNT:
        params["ingredientIds"] = [str(ingredient_id) for ingredient_id in digest.ingredient_ids]
    return Push(
        devices=devices,
        title=build_title(digest.headline),
        body=digest.body,
        data={"route": "Digest", "params": params},
        options=DeliveryOptions(
            channel=Channel.ALERTS,
            collapse_id=str(digest.id),
            expires_at=digest.push_expires_at + OFFLINE_GRACE_PERIOD,
        ),
    )
