from typing import Any

from crispin.accounts.models import User
from crispin.common.serializers import CamelCaseModelSerializer
from crispin.moderation.models import Report
from crispin.moderation.serializers import ModerationActionSerializer


class SentReportSerializer(CamelCaseModelSerializer):
    class Meta:
        model = Report
        fields = ("target_type", "target_id", "reason", "comment", "state", "created_at")


class ReceivedReportSerializer(CamelCaseModelSerializer):
    """Leaves out the comment, the time and the snapshot, which could identify the reporter."""

    class Meta:
        model = Report
        fields = ("target_type", "reason", "state")


def export_user_data(user: User) -> dict[str, Any]:
    return {
        "sentReports": SentReportSerializer(user.reports, many=True).data,
        "receivedReports": ReceivedReportSerializer(user.received_reports, many=True).data,
        "moderationActions": ModerationActionSerializer(user.received_actions, many=True).data,
    }
