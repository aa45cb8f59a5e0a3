from typing import Any

from crispin.accounts.models import DeviceSession, User
from crispin.accounts.serializers import ProfileSerializer
from crispin.common.serializers import CamelCaseModelSerializer


class SessionExportSerializer(CamelCaseModelSerializer):
    class Meta:
        model = DeviceSession
        fields = ("created_at", "refreshed_at")


def export_user_data(user: User) -> dict[str, Any]:
    return {
        "profile": ProfileSerializer(user).data,
        "sessions": SessionExportSerializer(user.sessions, many=True).data,
        "socialAccounts": list(user.social_accounts.values("provider", "subject")),
    }
