"""Decides which field of a printed date is the day, the month and the year."""

import calendar
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from crispin.scans.text.date_formats import MONTH_NUMBERS

MONTH_FIRST_REGIONS = {"AS", "FM", "GU", "MH", "MP", "PH", "PR", "PW", "US", "VI"}
YEAR_FIRST_REGIONS = {"CA", "CN", "HU", "JP", "KR", "LT", "MN", "TW"}
# The days from today within which a reading is possible, by the number of digits in its year.
POSSIBLE_DAYS = {
    4: range(-30 * 365, 5 * 366),
    2: range(-3 * 365, 5 * 366),
    # Only food that keeps for less than three months may omit the year.
    0: range(-45, 121),
}


@dataclass(frozen=True)
class DateConventions:
    today: date
    # "DMY", "MDY" or "YMD".
    order: str


def get_date_conventions(today: date, region_code: str | None) -> DateConventions:
    if region_code in MONTH_FIRST_REGIONS:
        return DateConventions(today, "MDY")
    return DateConventions(today, "YMD" if region_code in YEAR_FIRST_REGIONS else "DMY")


def resolve_date(
    fields: Sequence[str], orders: Sequence[str], conventions: DateConventions
) -> date | None:
    """Return the regional reading of `fields`, or else their only possible reading."""
    readings = {
        order: value
        for order in orders
        if (value := _build_date(dict(zip(order, fields, strict=True)), conventions.today))
    }
    regional = readings.get(conventions.order) or readings.get(conventions.order.replace("Y", ""))
    if regional is None:
        values = set(readings.values())
        return values.pop() if len(values) == 1 else None
    # On an import, 27.03.29 can mean March 2027. Reading 2029 would keep the food for too long.
    if conventions.today <= readings.get("YMD", regional) < regional:
        return None
    return regional


def _build_date(fields: dict[str, str], today: date) -> date | None:
    month = MONTH_NUMBERS.get(fields["M"]) or int(fields["M"])
    if not 1 <= month <= 12:
        return None
    has_year = "Y" in fields
    years = [2000 + int(fields["Y"]) % 100] if has_year else range(today.year - 1, today.year + 2)
    possible_days = POSSIBLE_DAYS.get(len(fields.get("Y", "")), range(0))
    for year in years:
        last_day = calendar.monthrange(year, month)[1]
        day = int(fields.get("D", last_day))
        if 1 <= day <= last_day and (date(year, month, day) - today).days in possible_days:
            return date(year, month, day)
    return None
