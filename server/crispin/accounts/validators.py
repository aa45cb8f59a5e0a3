import unicodedata
from functools import cache
from zoneinfo import available_timezones

from django.core.exceptions import ValidationError

# `available_timezones` walks the time zone database on every call.
_get_time_zone_names = cache(available_timezones)

# Unicode classes of the line breaks, and of the controls that reorder the surrounding text.
LAYOUT_BIDI_CLASSES = {"B", "S", "LRE", "LRI", "LRO", "RLE", "RLI", "RLO"}
# Unicode categories of letters, numbers, punctuation and symbols.
VISIBLE_CATEGORIES = ("L", "N", "P", "S")


def validate_time_zone(name: str) -> None:
    if name not in _get_time_zone_names():
        raise ValidationError("Expected an IANA time zone name.", code="unknown_time_zone")


def validate_visible_text(text: str) -> None:
    is_visible = any(unicodedata.category(char).startswith(VISIBLE_CATEGORIES) for char in text)
    if not is_visible or LAYOUT_BIDI_CLASSES.intersection(map(unicodedata.bidirectional, text)):
        raise ValidationError("Expected one line of visible text.", code="invalid")
