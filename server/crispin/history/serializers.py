from rest_framework import serializers

from crispin.catalog.choices import Category
from crispin.common.serializers import CamelCaseSerializer
from crispin.history.selectors import HISTORY_STATUSES


class HistoryFilterSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(HISTORY_STATUSES, required=False)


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
