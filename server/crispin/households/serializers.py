"""What the serializers of all synced rows share."""

from collections.abc import Iterable
from datetime import UTC, datetime
from decimal import Decimal
from typing import Any

from django.core.validators import MinValueValidator
from rest_framework import serializers

from crispin.common.serializers import CamelCaseModelSerializer

QUANTITY_OPTIONS = {"min_value": Decimal("0.001")}
TIMESTAMP_VALIDATOR = MinValueValidator(datetime(1970, 1, 1, tzinfo=UTC))
ROW_METADATA_FIELDS = ("id", "owner_id", "created_at", "updated_at")


class SyncedRowSerializer(CamelCaseModelSerializer):
    owner_id = serializers.UUIDField(read_only=True, allow_null=True)


class RowFormat:
    """Builds the output of `serializer_class` from column values, which is far faster per row.

    The result still holds UUIDs, dates and decimals, so render it with OrjsonRenderer.
    """

    def __init__(self, serializer_class: type[SyncedRowSerializer]) -> None:
        fields = serializer_class().fields
        self.json_names = list(fields)
        self.columns = [str(field.source) for field in fields.values()]

    def serialize_record(self, record: Iterable[Any]) -> dict[str, Any]:
        """`record` starts with the values of `columns`."""
        return dict(zip(self.json_names, record, strict=False))
