from typing import Any
from urllib.parse import parse_qsl, urlsplit

from django.core.signing import BadSignature, Signer
from rest_framework import pagination
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response


class CursorPagination(pagination.CursorPagination):
    """Returns `{"results", "nextCursor"}`. Subclasses set `ordering`.

    The position in a cursor is signed, because DRF passes it to the ORM without validation.
    """

    page_size = 30

    def encode_cursor(self, cursor: Any) -> str:
        position = cursor.position and self._get_signer().sign(cursor.position)
        return super().encode_cursor(cursor._replace(position=position))

    def decode_cursor(self, request: Request) -> Any:
        cursor: Any = super().decode_cursor(request)
        if cursor is None or cursor.position is None:
            return cursor
        try:
            return cursor._replace(position=self._get_signer().unsign(cursor.position))
        except BadSignature as error:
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

    def _get_signer(self) -> Signer:
        return Signer(salt=f"cursor:{self.ordering}")
