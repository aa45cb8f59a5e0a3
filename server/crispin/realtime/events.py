"""Publishes WebSocket events. An event carries only a topic; the app then refetches over HTTP."""

import logging
from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)


class Topic(StrEnum):
    """Each value is the first segment of the query keys that the app refetches."""

    ALERTS = "alerts"
    CHAT = "chat"
    HOUSEHOLD = "household"
    PROFILE = "profile"
    SCANS = "scans"
    SHARING = "sharing"
    SYNC = "sync"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_household_group(household_id: UUID) -> str:
    return f"household.{household_id}"


def publish_to_users(user_ids: Iterable[UUID], topic: Topic) -> None:
    for user_id in user_ids:
        _send_on_commit(get_user_group(user_id), {"type": "send.topic", "topic": topic.value})


def publish_to_household(household_id: UUID, topic: Topic) -> None:
    _send_on_commit(get_household_group(household_id), {"type": "send.topic", "topic": topic.value})


def disconnect_user(user_id: UUID) -> None:
    """Close the user's sockets. Access is checked only at the handshake, which this forces."""
    _send_on_commit(get_user_group(user_id), {"type": "close.socket"})


def _send_on_commit(group: str, message: dict[str, str]) -> None:
    def send_message() -> None:
        try:
            async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)(group, message)
        except RedisError as error:
            # The write is committed, and the app also refetches on foreground and on reconnect.
            logger.warning("Publishing an event failed: %s", error)

    transaction.on_commit(send_message)
