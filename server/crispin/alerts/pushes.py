"""Pushes stored digests. `Digest.push_due_at` is the queue, so a failed run loses nothing."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from crispin.alerts.models import Alert, Digest
from crispin.alerts.wording import build_title
from crispin.push.delivery import Push, deliver_pushes
from crispin.push.sender import Channel, DeliveryOptions

logger = logging.getLogger(__name__)

PUSH_BATCH_SIZE = 50
# Both are shorter than the 15 minutes between runs: the next run takes over a killed worker's
# batch, and runs do not pile up behind a gateway that times out.
LEASE_DURATION = timedelta(minutes=10)
MAX_RUN_DURATION = timedelta(minutes=5)
# How long after its window a push still reaches a phone that was offline.
OFFLINE_GRACE_PERIOD = timedelta(hours=9)
# APNs and FCM limit a payload to 4 kB. The app reads a longer list from the inbox.
MAX_PAYLOAD_ID_COUNT = 20


@transaction.atomic
def abandon_expired_pushes() -> None:
    """Stop retrying digests whose window has closed, and let the next digest name their food."""
    digests = Digest.objects.filter(
        push_due_at__lte=timezone.now(), push_expires_at__lte=timezone.now()
    )
    Alert.objects.filter(digest__in=digests).delete()
    digests.update(push_due_at=None)


def push_pending_digests() -> None:
    started_at = timezone.now()
    digests = Digest.objects.filter(push_due_at__lte=started_at, push_expires_at__gt=started_at)
    digest_ids = list(digests.order_by("push_due_at").values_list("id", flat=True))
    for offset in range(0, len(digest_ids), PUSH_BATCH_SIZE):
        if timezone.now() - started_at > MAX_RUN_DURATION:
            logger.warning("Deferred %d digests to the next run.", len(digest_ids) - offset)
            return
        _push_digests(_lease_digests(digest_ids[offset : offset + PUSH_BATCH_SIZE]))


@transaction.atomic
def _lease_digests(digest_ids: Sequence[UUID]) -> list[Digest]:
    """Reserve those of `digest_ids` that no other worker has reserved or pushed."""
    now = timezone.now()
    lockable_digests = Digest.objects.select_for_update(skip_locked=True, no_key=True)
    digests = lockable_digests.filter(push_due_at__lte=now).in_bulk(digest_ids)
    Digest.objects.filter(id__in=digests.keys()).update(push_due_at=now + LEASE_DURATION)
    return list(digests.values())


def _push_digests(digests: Sequence[Digest]) -> None:
    pushes = {digest.owner_id: _build_push(digest) for digest in digests if not digest.read}
    failed_user_ids = deliver_pushes(pushes)
    batch = Digest.objects.filter(id__in=[digest.id for digest in digests])
    batch.exclude(owner_id__in=failed_user_ids).update(push_due_at=None)
    batch.filter(owner_id__in=failed_user_ids).update(push_due_at=timezone.now())


def _build_push(digest: Digest) -> Push:
    params: dict[str, Any] = {"localDate": digest.local_date.isoformat()}
    if len(digest.ingredient_ids) <= MAX_PAYLOAD_ID_COUNT:
        params["ingredientIds"] = [str(ingredient_id) for ingredient_id in digest.ingredient_ids]
    return Push(
        title=build_title(digest.headline),
        body=digest.body,
        data={"route": "Digest", "params": params},
        options=DeliveryOptions(
            channel=Channel.ALERTS,
            collapse_id=str(digest.id),
            expires_at=digest.push_expires_at + OFFLINE_GRACE_PERIOD,
        ),
    )
