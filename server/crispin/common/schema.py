from typing import Any

from drf_spectacular.openapi import AutoSchema

from crispin.common.serializers import ErrorSerializer


class ErrorAwareSchema(AutoSchema):
    """Adds the shared error body to every operation in the OpenAPI file."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorSerializer, "response").ref
            for status_code, description in (("4XX", "Client error"), ("503", "Temporary outage")):
                operation["responses"][status_code] = {
                    "description": description,
                    "content": {"application/json": {"schema": error_schema}},
                }
        return operation
