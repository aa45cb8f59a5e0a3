"""Sends pushes to users' devices. It blocks on the network, so call it outside a transaction."""

import logging
from collections.abc import Callable, Iterable, Sequence
from concurrent.futures import FIRST_COMPLETED, Future, ThreadPoolExecutor, as_completed, wait
from dataclasses import dataclass, field
from typing import Any

from django.conf import settings
from django.utils.module_loading import import_string

from crispin.push.models import Device
from crispin.push.sender import DeadTokenError, DeliveryOptions, PushSender, PushUnavailableError

logger = logging.getLogger(__name__)

MAX_CONCURRENT_PUSHES = 25


@dataclass(frozen=True)
class Push:
    """One message for all devices of one user."""

    devices: Sequence[Device]
    title: str
    body: str
    data: dict[str, Any]
    options: DeliveryOptions


@dataclass
class PushResult:
    push: Push
    accepted_count: int = 0
    failed_count: int = 0
    dead_devices: list[Device] = field(default_factory=list)


def deliver_pushes(pushes: Iterable[Push], *, on_failure: Callable[[Push], object]) -> None:
    """Send `pushes` concurrently, and delete dead tokens.

    An item is taken from `pushes` only when it can be sent at once. `on_failure` is called on this
    thread for each push to retry: a device was unavailable and no other accepted it.
    """
    if settings.PUSH_SENDER is None:
        return
    sender = import_string(settings.PUSH_SENDER)()
    running: set[Future[PushResult]] = set()
    with ThreadPoolExecutor(MAX_CONCURRENT_PUSHES) as executor:
        for push in pushes:
            running.add(executor.submit(_send_push, sender, push))
            timeout = 0 if len(running) < MAX_CONCURRENT_PUSHES else None
            finished, running = wait(running, timeout, FIRST_COMPLETED)
            for future in finished:
                _handle_result(future.result(), on_failure)
        for future in as_completed(running):
            _handle_result(future.result(), on_failure)


def _send_push(sender: PushSender, push: Push) -> PushResult:
    result = PushResult(push)
    for device in push.devices:
        try:
            sender.send(
                device.token,
                push.title,
                push.body,
                platform=device.platform,
                data=push.data,
                options=push.options,
            )
            result.accepted_count += 1
        except DeadTokenError:
            result.dead_devices.append(device)
        except PushUnavailableError as error:
            logger.warning("Push to device %s failed: %s", device.pk, error)
            result.failed_count += 1
        except Exception:
            logger.exception("The sender raised an unexpected error for device %s.", device.pk)
            result.failed_count += 1
    return result


def _handle_result(result: PushResult, on_failure: Callable[[Push], object]) -> None:
    for device in result.dead_devices:
        # Two pushes can share the instance, whose own `delete` works only once.
        Device.objects.filter(pk=device.pk).delete()
    if result.failed_count and not result.accepted_count:
        on_failure(result.push)
