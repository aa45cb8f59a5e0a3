"""Publishes WebSocket events. An event carries only a topic; the app then refetches over HTTP."""

import asyncio
import logging
from collections.abc import Iterable
from concurrent.futures import Future, wait
from enum import StrEnum
from functools import cache
from threading import Thread
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

# Lets the response leave first, because the publishing thread would compete with it for the GIL.
PUBLISH_DELAY_SECONDS = 0.02

_pending_sends: set[Future[None]] = set()


class Topic(StrEnum):
    """Each value is the first segment of the query keys that the app refetches."""

    ALERTS = "alerts"
    CHAT = "chat"
    HOUSEHOLD = "household"
    SCANS = "scans"
    SHARING = "sharing"
    SYNC = "sync"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_household_group(household_id: UUID) -> str:
    return f"household.{household_id}"


def publish_to_users(user_ids: Iterable[UUID], topic: Topic) -> None:
    groups = [get_user_group(user_id) for user_id in user_ids]
    _send_on_commit(groups, {"type": "send.topic", "topic": topic.value})


def publish_to_household(household_id: UUID, topic: Topic) -> None:
    groups = [get_household_group(household_id)]
    _send_on_commit(groups, {"type": "send.topic", "topic": topic.value})


def disconnect_user(user_id: UUID) -> None:
    """Close the user's sockets. Access is checked only at the handshake, which this forces."""
    _send_on_commit([get_user_group(user_id)], {"type": "close.socket"})


def flush_events() -> None:
    """Wait for the publishing thread. A process that is about to exit would lose its events."""
    wait(_pending_sends.copy())


def _send_on_commit(groups: list[str], message: dict[str, str]) -> None:
    """Send from a background thread, so that no request waits for Redis."""

    def start_send() -> None:
        send = asyncio.run_coroutine_threadsafe(_send_to_groups(groups, message), _get_event_loop())
        _pending_sends.add(send)
        send.add_done_callback(_pending_sends.discard)

    transaction.on_commit(start_send)


async def _send_to_groups(groups: list[str], message: dict[str, str]) -> None:
    await asyncio.sleep(PUBLISH_DELAY_SECONDS)
    try:
        for group in groups:
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, message)
    except RedisError as error:
        # The write is committed, and the app also refetches on foreground and on reconnect.
        logger.warning("Publishing an event failed: %s", error)


@cache
def _get_event_loop() -> asyncio.AbstractEventLoop:
    """Started on first use, because a thread does not survive the fork of a worker process."""
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="event-publisher", daemon=True).start()
    return loop
