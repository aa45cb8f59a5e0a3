from typing import Any, ClassVar

from crispin.common.serializers import CamelCaseModelSerializer
from crispin.households.serializers import (
    QUANTITY_OPTIONS,
    ROW_METADATA_FIELDS,
    SyncedRowSerializer,
)
from crispin.shopping.models import ShoppingItem


class ShoppingItemFieldsSerializer(CamelCaseModelSerializer):
    """The fields that a phone can write."""

    class Meta:
        model = ShoppingItem
        fields = ("name", "food_id", "category", "quantity", "unit", "checked", "note", "deleted")
        extra_kwargs: ClassVar[dict[str, Any]] = {
            "note": {"allow_blank": True},
            "quantity": QUANTITY_OPTIONS,
        }


class ShoppingItemSerializer(SyncedRowSerializer):
    class Meta:
        model = ShoppingItem
        fields = (*ROW_METADATA_FIELDS, *ShoppingItemFieldsSerializer.Meta.fields)
        read_only_fields = fields
