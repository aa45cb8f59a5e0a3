from typing import Any

from rest_framework import serializers

from crispin.accounts.models import User
from crispin.alerts.models import Alert, Digest
from crispin.alerts.serializers import DIGEST_FIELDS
from crispin.common.serializers import CamelCaseModelSerializer


class AlertExportSerializer(CamelCaseModelSerializer):
    ingredient_id = serializers.UUIDField()

    class Meta:
        model = Alert
        fields = ("ingredient_id", "kind", "date_value")


class DigestExportSerializer(CamelCaseModelSerializer):
    alerts = AlertExportSerializer(many=True)

    class Meta:
        model = Digest
        fields = (*DIGEST_FIELDS, "alerts")


def export_user_data(user: User) -> dict[str, Any]:
    digests = Digest.objects.filter(owner=user).prefetch_related("alerts").order_by("local_date")
    return {"alertDigests": DigestExportSerializer(digests, many=True).data}
