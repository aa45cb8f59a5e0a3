"""Renders every failure as `{"code", "message", "fields"}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework.exceptions import APIException, ErrorDetail, NotFound, ValidationError
from rest_framework.response import Response

from crispin.common.errors import PayloadTooLargeError, ServiceUnavailableError

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = _convert_exception(exception)
    if not isinstance(error, APIException):
        return None
    headers = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else None
    return Response(serialize_error(error), status=error.status_code, headers=headers)


def serialize_error(error: APIException) -> dict[str, Any]:
    """Return the response body for `error`. `fields` maps a dotted field path to an error code."""
    details = dict(_flatten_details(error.detail))
    if isinstance(error, ValidationError):
        message = " ".join(f"{path}: {detail}" for path, detail in details.items())
        return {
            "code": "validation_error",
            # DRF's messages quote the input, which can hold a lone surrogate.
            "message": message.encode(errors="replace").decode(),
            "fields": {path: detail.code for path, detail in details.items()},
        }
    detail = next(iter(details.values()))
    return {"code": detail.code, "message": str(detail), "fields": {}}


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_response(400, "bad_request", "The request is malformed.")


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_response(404, "not_found", "No route matches the request path.")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _build_response(500, "server_error", "The server raised an unexpected exception.")


def _build_response(status_code: int, code: str, message: str) -> JsonResponse:
    return JsonResponse(serialize_error(APIException(message, code)), status=status_code)


def _convert_exception(exception: Exception) -> Exception:
    if isinstance(exception, Http404):
        return NotFound()
    if isinstance(exception, RequestDataTooBig):
        return PayloadTooLargeError("request_too_large", str(exception))
    if isinstance(exception, OperationalError):
        logger.error("Database operation failed: %s", exception)
        return ServiceUnavailableError("server_error", "The database is unavailable.")
    return exception


def _flatten_details(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, ErrorDetail]]:
    """Yield the dotted path and the first error of each invalid field."""
    if isinstance(detail, ErrorDetail):
        yield ".".join(path), detail
    elif isinstance(detail, dict):
        for key, child in detail.items():
            yield from _flatten_details(child, (*path, str(key)))
    elif detail and isinstance(detail[0], ErrorDetail):
        yield ".".join(path), detail[0]
    else:
        yield from _flatten_details(dict(enumerate(detail)), path)
