from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any, Protocol


class Channel(StrEnum):
    """IDs of the Android notification channels that the app creates."""

    ALERTS = "alerts"
    SHARING = "sharing"


@dataclass(frozen=True)
class DeliveryOptions:
    channel: Channel
    # A push replaces an earlier one with the same ID, so a retry never shows twice.
    collapse_id: str
    # The platform drops the push if the phone is offline until then.
    expires_at: datetime


class DeadTokenError(Exception):
    """The platform will never accept the token again."""


class PushUnavailableError(Exception):
    """The push was not accepted, and a later attempt may succeed."""


class PushSender(Protocol):
    """`settings.PUSH_SENDER` names the implementation, which must be thread-safe."""

    def send(
        self,
        token: str,
        title: str,
        body: str,
        *,
        platform: str,
        data: dict[str, Any],
        options: DeliveryOptions,
    ) -> None:
        """Send one push, or raise DeadTokenError or PushUnavailableError."""
