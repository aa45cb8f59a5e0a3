from functools import cache
from zoneinfo import available_timezones

from django.core.exceptions import ValidationError

# `available_timezones` walks the time zone database on every call.
_get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> None:
    if name not in _get_time_zone_names():
        raise ValidationError("Expected an IANA time zone name.", code="unknown_time_zone")
