from typing import Any

from crispin.push.sender import DeliveryOptions
from dev.outbox import record_message


class RecordingPushSender:
    """Records each push in the outbox of its token."""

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
        record_message(
            token, {"title": title, "body": body, "data": data, "collapseId": options.collapse_id}
        )
