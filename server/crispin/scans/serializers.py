from django.db import models
from rest_framework import serializers

from crispin.catalog.choices import Category, DateKind, Storage, Unit
from crispin.common.serializers import CamelCaseSerializer
from crispin.scans.models import ScanErrorCode, ScanPurpose, ScanState


class RecognizerKind(models.TextChoices):
    BUILT_IN = "built_in"
    MODEL_SERVER = "model_server"


class NewScanSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="scan_id")
    photo_key = serializers.UUIDField()
    purpose = serializers.ChoiceField(ScanPurpose.choices, default=ScanPurpose.FOODS)
    region_code = serializers.RegexField(
        r"^([A-Za-z]{2}|[0-9]{3})$",
        allow_null=True,
        default=None,
        help_text="The phone's region, which decides between day-first and month-first dates.",
    )


class ScanItemSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    food_id = serializers.CharField(allow_null=True)
    category = serializers.ChoiceField(Category.choices)
    quantity = serializers.DecimalField(max_digits=9, decimal_places=3, normalize_output=True)
    unit = serializers.ChoiceField(Unit.choices)
    storage = serializers.ChoiceField(Storage.choices)
    printed_date = serializers.DateField(allow_null=True)
    date_kind = serializers.ChoiceField(
        DateKind.choices, allow_null=True, help_text="Null unless the pack's wording was read."
    )
    barcode = serializers.CharField(allow_null=True, help_text="14 digits.")
    brand = serializers.CharField(allow_null=True)
    confidence = serializers.FloatField(min_value=0, max_value=1)
    crop_key = serializers.UUIDField(allow_null=True)


class ScanSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    photo_key = serializers.UUIDField(source="photo_id")
    purpose = serializers.ChoiceField(ScanPurpose.choices)
    state = serializers.ChoiceField(ScanState.choices)
    error = serializers.ChoiceField(ScanErrorCode.choices, allow_null=True)
    items = ScanItemSerializer(source="result.items", many=True, read_only=True, default=list)
    purchased_on = serializers.DateField(
        source="result.purchased_on", allow_null=True, help_text="The date of a receipt."
    )
    printed_date = serializers.DateField(
        source="result.printed_date", allow_null=True, help_text="The result of a date scan."
    )
    date_kind = serializers.ChoiceField(
        DateKind.choices, source="result.date_kind", allow_null=True
    )
    created_at = serializers.DateTimeField()


class ScanQuotaSerializer(CamelCaseSerializer):
    remaining = serializers.IntegerField()
    limit = serializers.IntegerField()
    recognizer = serializers.ChoiceField(RecognizerKind.choices)
