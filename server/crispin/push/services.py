from collections.abc import Iterable
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from django.db import transaction

from crispin.accounts.models import DeviceSession
from crispin.common.durable_tasks import queue_tasks
from crispin.common.errors import UnauthorizedError
from crispin.push.models import Device
from crispin.push.selectors import list_enabled_platforms
from crispin.push.tasks import send_push


class UserMessage(NamedTuple):
    user_id: UUID
    title: str
    body: str
    # Names the screen that a tap opens, as `{"route": ..., "params": {...}}`.
    data: dict[str, Any]


@transaction.atomic
def register_device(*, session: DeviceSession, token: str, platform: str) -> None:
    """Make `token` the only token of `session`, taking it from any other session."""
    # The lock serializes this with a sign-out and with other registrations of `session`.
    if not DeviceSession.objects.select_for_update().filter(id=session.id).first():
        raise UnauthorizedError("invalid_token", "The session has ended.")
    Device.objects.filter(session=session).exclude(token=token).delete()
    Device.objects.update_or_create(
        token=token, defaults={"session": session, "platform": platform}
    )


def notify_users(messages: Iterable[UserMessage]) -> None:
    """Queue a push for each message, with one INSERT in the caller's transaction."""
    if list_enabled_platforms():
        argument_sets = [
            message._asdict() | {"user_id": str(message.user_id), "push_id": str(uuid4())}
            for message in messages
        ]
        queue_tasks(send_push.name, argument_sets)
