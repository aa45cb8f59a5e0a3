from collections.abc import Iterable
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet

from crispin.push.models import Device


def list_enabled_platforms() -> list[str]:
    return list(settings.PUSH_PLATFORMS) if settings.PUSH_SENDER else []


def list_reachable_devices(user_ids: Iterable[UUID]) -> QuerySet[Device]:
    return Device.objects.select_related("session").filter(
        session__user_id__in=user_ids,
        session__user__deleted_at=None,
        platform__in=list_enabled_platforms(),
    )
