from typing import Any
from uuid import UUID

from rest_framework import serializers

from crispin.catalog.choices import Category
from crispin.common.serializers import CamelCaseSerializer
from crispin.history.selectors import HISTORY_STATUSES
from crispin.inventory.models import Ingredient
from crispin.inventory.serializers import INGREDIENT_FORMAT, IngredientSerializer


class HistoryFilterSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(HISTORY_STATUSES, required=False)


class HistoryItemSerializer(IngredientSerializer):
    receiver_name = serializers.CharField(
        read_only=True,
        allow_null=True,
        help_text="Who collected a shared item. Only its sharer sees the name.",
    )

    class Meta:
        model = Ingredient
        fields = (*IngredientSerializer.Meta.fields, "receiver_name")
        read_only_fields = fields


class HistoryCountsSerializer(CamelCaseSerializer):
    used = serializers.IntegerField()
    shared = serializers.IntegerField()
    discarded = serializers.IntegerField()


class HistoryWeekSerializer(CamelCaseSerializer):
    start_date = serializers.DateField()
    discarded_count = serializers.IntegerField()


class DiscardedFoodSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    food_id = serializers.CharField(allow_null=True)
    category = serializers.ChoiceField(Category.choices)
    discarded_count = serializers.IntegerField()


class HistorySummarySerializer(CamelCaseSerializer):
    counts = HistoryCountsSerializer()
    saved_percent = serializers.IntegerField(
        allow_null=True, help_text="The share of items used or shared. Null without any item."
    )
    weeks = HistoryWeekSerializer(many=True)
    most_discarded = DiscardedFoodSerializer(many=True)


def serialize_history_item(record: Any, receiver_names: dict[UUID, str]) -> dict[str, Any]:
    """Return the output of HistoryItemSerializer for a named record of an ingredient."""
    item = INGREDIENT_FORMAT.serialize_record(record)
    return item | {"receiverName": receiver_names.get(item["id"])}
