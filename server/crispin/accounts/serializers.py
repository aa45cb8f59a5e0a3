from typing import Any
from uuid import uuid4

from rest_framework import serializers

from crispin.accounts.models import Allergen, User
from crispin.common.serializers import CamelCaseModelSerializer, CamelCaseSerializer

CODE_PATTERN = r"^[0-9]{6}$"


class LowerCaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class EmailCodeSerializer(CamelCaseSerializer):
    email = LowerCaseEmailField(max_length=254)


class SignInSerializer(CamelCaseSerializer):
    request_id = serializers.UUIDField(
        default=uuid4,
        help_text="A random secret. Only a retry with the same value can reuse a code or token.",
    )


class CodeVerificationSerializer(EmailCodeSerializer, SignInSerializer):
    code = serializers.RegexField(CODE_PATTERN)


class TokenRefreshSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField(max_length=2000)


class ProfileUpdateSerializer(CamelCaseModelSerializer):
    avoided_allergens = serializers.ListField(
        child=serializers.ChoiceField(Allergen.choices), max_length=len(Allergen)
    )

    class Meta:
        model = User
        fields = (
            "display_name",
            "butler_id",
            "lead_days",
            "alert_hour",
            "time_zone",
            "radius_km",
            "diet",
            "avoided_allergens",
            "onboarded",
        )


class ProfileSerializer(CamelCaseModelSerializer):
    household_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = User
        fields = (
            "id",
            "email",
            *ProfileUpdateSerializer.Meta.fields,
            "display_name_confirmed",
            "home_cell",
            "household_id",
            "role",
            "status",
            "created_at",
        )
        read_only_fields = fields


class CredentialsSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()
    profile = ProfileSerializer()
