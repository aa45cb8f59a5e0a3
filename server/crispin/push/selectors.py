from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet

from crispin.push.models import Device


def list_enabled_platforms() -> list[str]:
    return list(settings.PUSH_PLATFORMS) if settings.PUSH_SENDER else []


def list_reachable_devices() -> QuerySet[Device]:
    return Device.objects.filter(
        session__user__deleted_at=None, platform__in=list_enabled_platforms()
    )


def group_devices_by_user(user_ids: Iterable[UUID]) -> dict[UUID, list[Device]]:
    devices = list_reachable_devices().filter(session__user__in=user_ids).select_related("session")
    devices_by_user = defaultdict(list)
    for device in devices:
        devices_by_user[device.session.user_id].append(device)
    return devices_by_user
