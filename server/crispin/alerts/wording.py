"""Words a digest. Mirrors the app's `digestText.js`, which reads a copy of the same text file."""

import json
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import groupby
from pathlib import Path
from uuid import UUID

from crispin.inventory.expiry import ExpiryStatus

TEXT = json.loads((Path(__file__).parent / "data" / "digest_text.json").read_text("utf-8"))

STATUSES_BY_URGENCY = (
    ExpiryStatus.EXPIRED,
    ExpiryStatus.TODAY,
    ExpiryStatus.SOON,
    ExpiryStatus.CHECK_BEFORE_USE,
)
MAX_LIST_LENGTH = 4
UNIX_EPOCH = date(1970, 1, 1)


@dataclass(frozen=True)
class DueFood:
    id: UUID
    name: str
    date_value: date
    expiry_status: ExpiryStatus

    @property
    def is_past_date(self) -> bool:
        return self.expiry_status in (ExpiryStatus.EXPIRED, ExpiryStatus.CHECK_BEFORE_USE)


def sort_by_urgency(foods: Iterable[DueFood]) -> list[DueFood]:
    def get_sort_key(food: DueFood) -> tuple[int, date, str]:
        return STATUSES_BY_URGENCY.index(food.expiry_status), food.date_value, food.name

    return sorted(foods, key=get_sort_key)


def build_title(headline: str) -> str:
    return _fill_template(TEXT["title"], headline=headline)


def build_headline(foods: Sequence[DueFood]) -> str:
    variant = "attention" if any(food.is_past_date for food in foods) else "expiring"
    template = TEXT["headlines"][variant]["one" if len(foods) == 1 else "other"]
    return _fill_template(template, count=len(foods))


def build_body(foods: Sequence[DueFood], *, butler_id: str, today: date) -> str:
    """Return one line per expiry status of the sorted `foods`, the first in the butler's voice."""
    lines = []
    for expiry_status, group in groupby(foods, key=lambda food: food.expiry_status):
        if expiry_status == foods[0].expiry_status:
            template = _select_opening(foods[0], butler_id, today)
        else:
            template = TEXT["groups"][expiry_status]
        lines.append(_fill_template(template, foods=_format_names(group)))
    return "\n".join(lines)


def _select_opening(food: DueFood, butler_id: str, today: date) -> str:
    lines = TEXT["voices"][butler_id]["past" if food.is_past_date else food.expiry_status]
    line: str = lines[(today - UNIX_EPOCH).days % len(lines)]
    return f"{line} {TEXT['safetyNotes'][food.expiry_status]}" if food.is_past_date else line


def _format_names(foods: Iterable[DueFood]) -> str:
    names = list(dict.fromkeys(_format_inline_name(food.name) for food in foods))
    if len(names) > MAX_LIST_LENGTH:
        listed_names = names[: MAX_LIST_LENGTH - 1]
        count = len(names) - len(listed_names)
        names = [*listed_names, _fill_template(TEXT["remainder"], count=count)]
    if len(names) == 1:
        return names[0]
    return _fill_template(TEXT["list"], leading=", ".join(names[:-1]), last=names[-1])


def _format_inline_name(name: str) -> str:
    """Remove the initial capital of `name`, unless it is a proper name or an abbreviation."""
    first_word = name.split(" ")[0]
    is_proper_name = first_word in TEXT["properWords"] or first_word.endswith(("'s", "\u2019s"))
    has_inner_capital = name[1:] != name[1:].lower()
    return name if is_proper_name or has_inner_capital else name.lower()


def _fill_template(template: str, **values: object) -> str:
    return template.format_map(values)
