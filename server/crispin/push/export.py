from typing import Any

from crispin.accounts.models import User
from crispin.common.serializers import CamelCaseModelSerializer
from crispin.push.models import Device


class DeviceExportSerializer(CamelCaseModelSerializer):
    class Meta:
        model = Device
        fields = ("platform", "token", "created_at")


def export_user_data(user: User) -> dict[str, Any]:
    devices = Device.objects.filter(session__user=user).order_by("created_at")
    return {"pushDevices": DeviceExportSerializer(devices, many=True).data}
