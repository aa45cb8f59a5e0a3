from datetime import date
from enum import StrEnum

from crispin.catalog.choices import DateKind


class ExpiryStatus(StrEnum):
    FRESH = "fresh"
    SOON = "soon"
    TODAY = "today"
    EXPIRED = "expired"
    CHECK_BEFORE_USE = "check_before_use"


def get_expiry_status(
    *, date_kind: str, date_value: date | None, today: date, lead_days: int
) -> ExpiryStatus | None:
    """Return None for an ingredient without a date. Mirrors the app's `getExpiryStatus`."""
    if date_kind == DateKind.NONE or date_value is None:
        return None
    days_left = (date_value - today).days
    if days_left > lead_days:
        return ExpiryStatus.FRESH
    if days_left > 0:
        return ExpiryStatus.SOON
    if days_left == 0:
        return ExpiryStatus.TODAY
    return ExpiryStatus.EXPIRED if date_kind == DateKind.USE_BY else ExpiryStatus.CHECK_BEFORE_USE
