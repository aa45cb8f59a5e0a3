from datetime import date
from typing import Any, ClassVar

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from crispin.common.serializers import CamelCaseModelSerializer
from crispin.households.serializers import (
    QUANTITY_OPTIONS,
    ROW_METADATA_FIELDS,
    TIMESTAMP_VALIDATOR,
    RowFormat,
    SyncedRowSerializer,
)
from crispin.inventory.models import Ingredient
from crispin.inventory.selectors import PAST_ENTRY_FIELDS

# The bounds keep date arithmetic far from `date.min` and `date.max`.
DATE_OPTIONS = {
    "validators": [MinValueValidator(date(1900, 1, 1)), MaxValueValidator(date(2999, 12, 31))]
}


class IngredientFieldsSerializer(CamelCaseModelSerializer):
    """The fields that a phone can write."""

    barcode = serializers.RegexField(r"^[0-9]{14}$", allow_null=True, required=False)
    crop_key = serializers.UUIDField(source="crop_id", allow_null=True, required=False)

    class Meta:
        model = Ingredient
        fields = (
            "name",
            "food_id",
            "brand",
            "barcode",
            "category",
            "quantity",
            "unit",
            "initial_quantity",
            "initial_unit",
            "storage",
            "initial_storage",
            "purchased_on",
            "opened_on",
            "date_kind",
            "date_value",
            "date_estimated",
            "printed_date",
            "status",
            "status_changed_at",
            "recipe_title",
            "source",
            "scan_id",
            "crop_key",
            "note",
            "deleted",
        )
        extra_kwargs: ClassVar[dict[str, Any]] = {
            "brand": {"allow_blank": True},
            "note": {"allow_blank": True},
            "quantity": QUANTITY_OPTIONS,
            "initial_quantity": QUANTITY_OPTIONS,
            "purchased_on": DATE_OPTIONS,
            "opened_on": DATE_OPTIONS,
            "date_value": DATE_OPTIONS,
            "printed_date": DATE_OPTIONS,
            "status_changed_at": {"validators": [TIMESTAMP_VALIDATOR]},
        }


class IngredientSerializer(SyncedRowSerializer):
    crop_key = serializers.UUIDField(source="crop_id", read_only=True, allow_null=True)

    class Meta:
        model = Ingredient
        fields = (*ROW_METADATA_FIELDS, *IngredientFieldsSerializer.Meta.fields)
        read_only_fields = fields


INGREDIENT_FORMAT = RowFormat(IngredientSerializer)


class PastEntrySerializer(CamelCaseModelSerializer):
    class Meta:
        model = Ingredient
        fields = PAST_ENTRY_FIELDS
        read_only_fields = fields
