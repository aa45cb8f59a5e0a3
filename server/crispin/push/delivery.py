"""Sends pushes to users' devices. It blocks on the network, so call it outside a transaction."""

import logging
from collections.abc import Mapping
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from crispin.push.models import Device
from crispin.push.selectors import list_reachable_devices
from crispin.push.sender import DeadTokenError, DeliveryOptions, PushSender, PushUnavailableError

logger = logging.getLogger(__name__)

MAX_CONCURRENT_PUSHES = 25


@dataclass(frozen=True)
class Push:
    title: str
    body: str
    data: dict[str, Any]
    options: DeliveryOptions


def deliver_pushes(pushes: Mapping[UUID, Push]) -> set[UUID]:
    """Send each user ID's push to all of that user's devices, and delete dead tokens.

    Return the IDs of the users to retry: a device was unavailable and no other accepted the push.
    """
    if settings.PUSH_SENDER is None:
        return set()
    sender = import_string(settings.PUSH_SENDER)()
    with ThreadPoolExecutor(MAX_CONCURRENT_PUSHES) as executor:
        attempts = {
            device: executor.submit(_send_to_device, sender, device, pushes[device.session.user_id])
            for device in list_reachable_devices(pushes.keys())
        }
    reached_user_ids, failed_user_ids = set(), set()
    for device, attempt in attempts.items():
        try:
            attempt.result()
        except DeadTokenError:
            device.delete()
        except PushUnavailableError as error:
            logger.warning("Push to device %s failed: %s", device.pk, error)
            failed_user_ids.add(device.session.user_id)
        else:
            reached_user_ids.add(device.session.user_id)
    return failed_user_ids - reached_user_ids


def _send_to_device(sender: PushSender, device: Device, push: Push) -> None:
    sender.send(
        device.token,
        push.title,
        push.body,
        platform=device.platform,
        data=push.data,
        options=push.options,
    )
