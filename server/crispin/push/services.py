from typing import Any
from uuid import UUID, uuid4

from django.db import transaction

from crispin.accounts.models import DeviceSession
from crispin.common.errors import UnauthorizedError
from crispin.push.models import Device
from crispin.push.selectors import list_enabled_platforms
from crispin.push.tasks import send_push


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


def notify_user(*, user_id: UUID, title: str, body: str, data: dict[str, Any]) -> None:
    """Queue a push once the transaction commits. A broker failure is logged, not raised.

    A tap opens the screen that `data` names as `{"route": ..., "params": {...}}`.
    """

    def queue_push() -> None:
        if list_enabled_platforms():
            send_push.delay(push_id=uuid4(), user_id=user_id, title=title, body=body, data=data)

    transaction.on_commit(queue_push, robust=True)
