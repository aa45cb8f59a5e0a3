"""Which food may be shared, and until when. Mirrors the app's `domain/listingEligibility.js`."""

from datetime import date

from crispin.catalog.choices import Category, DateKind

BEST_BEFORE_GRACE_DAYS = 30


def get_sharing_date(
    *, date_kind: str, date_value: date | None, printed_date: date | None
) -> date | None:
    """Return the date that sharing obeys: the earlier of `date_value` and `printed_date`."""
    if date_kind == DateKind.NONE or date_value is None:
        return None
    return min(date_value, printed_date or date_value)


def get_listing_restriction(
    *, category: str, date_kind: str, sharing_date: date | None, today: date
) -> str | None:
    """Return the code of the reason why the food cannot be shared on `today`, or None."""
    if category == Category.COOKED:
        return "cooked"
    if sharing_date is None:
        return None
    days_past_date = (today - sharing_date).days
    if date_kind == DateKind.USE_BY:
        return "past_use_by" if days_past_date > 0 else None
    return "past_best_before_limit" if days_past_date > BEST_BEFORE_GRACE_DAYS else None
