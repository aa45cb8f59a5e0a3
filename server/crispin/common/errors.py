from rest_framework import status
from rest_framework.exceptions import APIException, ValidationError


class ApiError(APIException):
    """An error with a stable `code`, which the app translates, and a technical `message`."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(detail=message, code=code)
        self.code = code


class FieldError(ValidationError):
    """A `validation_error` for one input field. `field_name` is its JSON name."""

    def __init__(self, field_name: str, code: str, message: str) -> None:
        super().__init__({field_name: message}, code)


class BadRequestError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST


class UnauthorizedError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN


class ConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE


class RateLimitError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
