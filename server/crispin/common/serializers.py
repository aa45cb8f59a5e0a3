from functools import cache
from typing import Any

import inflection
from rest_framework import serializers


@cache
def to_camel_case(field_name: str) -> str:
    return inflection.camelize(field_name, uppercase_first_letter=False)


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Fields are snake_case in Python and `validated_data`, and camelCase in JSON and errors.

    DRF looks up `validate_<field>` methods by the JSON name, so use `validators=[...]` instead.
    """

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for field_name, field in super().get_fields().items():
            json_name = to_camel_case(field_name)
            if json_name != field_name:
                field.source = field.source or field_name
                if isinstance(field, serializers.SerializerMethodField):
                    field.method_name = field.method_name or f"get_{field_name}"
            fields[json_name] = field
        return fields


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer[Any]):
    pass


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="Stable identifier of the failure.")
    message = serializers.CharField(help_text="Technical description, not for display.")
    fields = serializers.DictField(  # type: ignore[assignment]
        child=serializers.CharField(), help_text="Error code of each invalid field."
    )


def validate_input(
    serializer_class: type[serializers.Serializer[Any]], data: Any, **options: Any
) -> dict[str, Any]:
    """Return the validated form of `data`, or raise ValidationError."""
    serializer = serializer_class(data=data, **options)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
