"""Fields that the serializers of all synced rows share."""

from datetime import UTC, datetime
from decimal import Decimal

from django.core.validators import MinValueValidator
from rest_framework import serializers

from crispin.common.serializers import CamelCaseModelSerializer

QUANTITY_OPTIONS = {"min_value": Decimal("0.001")}
TIMESTAMP_VALIDATOR = MinValueValidator(datetime(1970, 1, 1, tzinfo=UTC))
ROW_METADATA_FIELDS = ("id", "owner_id", "created_at", "updated_at")


class SyncedRowSerializer(CamelCaseModelSerializer):
    owner_id = serializers.UUIDField(read_only=True, allow_null=True)
