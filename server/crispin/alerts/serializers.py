from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from crispin.alerts.models import Digest
from crispin.common.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from crispin.inventory.models import Ingredient

DIGEST_FIELDS = ("id", "local_date", "butler_id", "headline", "body", "sent_at", "read")


class DigestIngredientSerializer(CamelCaseModelSerializer):
    class Meta:
        model = Ingredient
        fields = ("id", "name", "food_id", "category", "status")
        read_only_fields = fields


class DigestSerializer(CamelCaseModelSerializer):
    ingredients = serializers.SerializerMethodField()

    class Meta:
        model = Digest
        fields = (*DIGEST_FIELDS, "ingredients")
        read_only_fields = fields

    @extend_schema_field(DigestIngredientSerializer(many=True))
    def get_ingredients(self, digest: Digest) -> list[dict[str, Any]]:
        ingredients = self.context["ingredients_by_id"]
        ingredient_ids = map(str, digest.ingredient_ids)
        return [ingredients[row_id] for row_id in ingredient_ids if row_id in ingredients]


class UnreadAlertsSerializer(CamelCaseSerializer):
    count = serializers.IntegerField()


class MarkAlertsReadSerializer(CamelCaseSerializer):
    local_date = serializers.DateField(required=False, help_text="Omit to mark every digest.")
