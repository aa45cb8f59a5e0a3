from typing import Any
from urllib.parse import parse_qsl, urlsplit

from django.core.exceptions import ValidationError
from django.db import DataError
from rest_framework import pagination
from rest_framework.exceptions import NotFound
from rest_framework.response import Response


class CursorPagination(pagination.CursorPagination):
    """Returns `{"results", "nextCursor"}`. Subclasses set `ordering`."""

    page_size = 30

    def paginate_queryset(self, *args: Any, **kwargs: Any) -> list[Any] | None:
        # DRF passes the position in a cursor to the ORM without validating it.
        try:
            return super().paginate_queryset(*args, **kwargs)
        except (DataError, OverflowError, ValidationError, ValueError) as error:
            raise NotFound(self.invalid_cursor_message) from error

    def get_paginated_response(self, data: Any) -> Response:
        next_query = dict(parse_qsl(urlsplit(self.get_next_link() or "").query))
        return Response({"results": data, "nextCursor": next_query.get("cursor")})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "nextCursor"],
            "properties": {"results": schema, "nextCursor": {"type": "string", "nullable": True}},
        }
