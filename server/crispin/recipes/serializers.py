from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from crispin.accounts.models import Allergen, Diet
from crispin.common.serializers import CamelCaseSerializer
from crispin.recipes.choices import RecipeUnit, ShortfallReason


class RecipeLineSerializer(CamelCaseSerializer):
    name = serializers.CharField(help_text="As it reads in a sentence.")
    food_id = serializers.CharField(allow_null=True)
    quantity = serializers.DecimalField(max_digits=9, decimal_places=3)
    unit = serializers.ChoiceField(choices=RecipeUnit.choices)
    is_optional = serializers.BooleanField()
    is_staple = serializers.BooleanField(help_text="Salt, pepper, oil or water; never missing.")
    ingredient_ids = serializers.ListField(
        child=serializers.UUIDField(), help_text="The stock that matched when it was suggested."
    )
    accepted_food_ids = serializers.ListField(
        child=serializers.CharField(), help_text="The foods that match in any later stock."
    )
    stock_quantities = serializers.DictField(
        child=serializers.FloatField(), help_text="The estimated amount in each ingredient unit."
    )


@extend_schema_field(RecipeLineSerializer(many=True))
class RecipeLinesField(serializers.JSONField):
    """Passes the stored lines through, because they already have the form of the response."""


class RecipeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    owner_id = serializers.UUIDField()
    rank = serializers.IntegerField(help_text="The index in its suggestion, best first.")
    title = serializers.CharField()
    picture = serializers.CharField()
    minutes = serializers.IntegerField()
    servings = serializers.IntegerField()
    lines = RecipeLinesField()
    steps = serializers.ListField(child=serializers.CharField())
    extras = serializers.ListField(
        child=serializers.CharField(), help_text="Optional additions that the steps leave out."
    )
    used_ingredient_ids = serializers.ListField(child=serializers.UUIDField())
    missing = serializers.ListField(child=serializers.CharField())
    diet = serializers.ChoiceField(choices=Diet.choices)
    allergens = serializers.ListField(
        child=serializers.ChoiceField(choices=Allergen.choices),
        help_text="What the dish may contain. The list is not a guarantee.",
    )
    has_unknown_food = serializers.BooleanField(help_text="An ingredient has no allergen facts.")
    saved = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class SuggestionSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="request_id")
    local_date = serializers.DateField()
    ingredient_id = serializers.UUIDField(allow_null=True)
    shortfall_reason = serializers.ChoiceField(choices=ShortfallReason.choices, allow_null=True)


class SuggestionOverviewSerializer(CamelCaseSerializer):
    suggestion = SuggestionSerializer(allow_null=True)
    recipes = RecipeSerializer(many=True)
    remaining_count = serializers.IntegerField()
    daily_limit = serializers.IntegerField()


class SuggestionOptionsSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(
        source="request_id",
        help_text="A request that repeats an ID returns the first result and uses no quota.",
    )
    prioritise_expiring = serializers.BooleanField(default=True)
    ingredient_id = serializers.UUIDField(
        allow_null=True, default=None, help_text="An ingredient that every recipe must use."
    )


class SavedStateSerializer(CamelCaseSerializer):
    saved = serializers.BooleanField()
