from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from crispin.common.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from crispin.moderation.models import ModerationAction, Report, TargetType
from crispin.moderation.snapshots import SnapshotSerializer
from crispin.sharing.serializers import NeighbourSerializer


@extend_schema_field(SnapshotSerializer)
class SnapshotField(serializers.JSONField):
    pass


class ReportInputSerializer(CamelCaseModelSerializer):
    target_id = serializers.UUIDField(required=False, help_text="Required to report a listing.")
    request_id = serializers.UUIDField(
        required=False, help_text="Required to report a user, who is this request's other party."
    )

    class Meta:
        model = Report
        fields = ("target_type", "target_id", "reason", "comment", "request_id")


class ReportSerializer(CamelCaseModelSerializer):
    snapshot = SnapshotField()
    photo_key = serializers.UUIDField(source="photo_id", allow_null=True)

    class Meta:
        model = Report
        fields = ("id", "reason", "comment", "snapshot", "photo_key", "created_at")
        read_only_fields = fields


class SuspendedUserSerializer(NeighbourSerializer):
    suspended_at = serializers.DateTimeField(
        allow_null=True, help_text="Null if the suspension was inherited from a deleted account."
    )


class CaseSerializer(CamelCaseSerializer):
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    subject = NeighbourSerializer()
    is_hidden = serializers.BooleanField()
    reports = ReportSerializer(many=True)


class CaseFilterSerializer(CamelCaseSerializer):
    target_type = serializers.ChoiceField(TargetType.choices, required=False)


class CaseListSerializer(CamelCaseSerializer):
    cases = CaseSerializer(many=True)
    listing_count = serializers.IntegerField()
    user_count = serializers.IntegerField()


class ModerationActionSerializer(CamelCaseModelSerializer):
    class Meta:
        model = ModerationAction
        fields = ("action", "target_type", "target_id", "created_at")
        read_only_fields = ("created_at",)
