"""Finds the dates in one line of text."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import date

from crispin.scans.text.date_formats import DATE_FORMATS, Context, DateFormat
from crispin.scans.text.date_labels import DateLabel, find_date_labels
from crispin.scans.text.date_resolution import DateConventions, resolve_date
from crispin.scans.text.folding import fold_text

MAX_TEXT_LENGTH = 300
MASK_CHARACTER = "#"
# A line with no more other letters and digits than this holds a date "alone", with a line code.
MAX_OTHER_CHARACTER_COUNT = 5
# How many characters before a date are searched for its label.
LABEL_DISTANCE = 26
EAST_ASIAN_PATTERN = re.compile("[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]")
# A time of day, also where the OCR has run it into the date before it.
TIME_PATTERN = re.compile(
    r"(?:(?<![\d./-])|(?<=[./-]\d\d)|(?<=[./-]20\d\d)|(?<=\d\d[/-]))[0-2]?\d(?::[0-5]\d)+(?!\d)"
)
OCR_REPAIRS = (
    (TIME_PATTERN, ";"),
    (re.compile(r"0(?=[CK]T)|(?<=N)0(?=V)"), "O"),
    (re.compile(r"(?<![A-Z])O(?=\d)|(?<=\d)O(?![A-Z])"), "0"),
    (re.compile(r"(?<![A-Z])I(?=\d)|(?<=\d)I(?![A-Z])"), "1"),
    (re.compile(r"(BY|BEFORE|END|EXP(?!IR))(?=[A-Z]{3})"), r"\1 "),
)


@dataclass(frozen=True)
class ParsedDate:
    value: date
    # The wording directly before the date on its line.
    label: DateLabel | None


def parse_dates(
    text: str, conventions: DateConventions, nearby_label: DateLabel | None = None
) -> list[ParsedDate]:
    """Return the unambiguous dates in `text`. `nearby_label` is wording on an adjacent line."""
    text = fold_text(text[:MAX_TEXT_LENGTH])
    for pattern, replacement in OCR_REPAIRS:
        text = pattern.sub(replacement, text)
    if EAST_ASIAN_PATTERN.search(text):
        conventions = replace(conventions, order="YMD")
    dates = []
    for date_format, match, own_label in _find_matches(text, nearby_label):
        orders = _filter_orders(date_format.orders, own_label or nearby_label)
        if value := resolve_date(match.groups(), orders, conventions):
            dates.append(ParsedDate(value, own_label))
    return dates


def _find_matches(
    text: str, nearby_label: DateLabel | None
) -> Iterator[tuple[DateFormat, re.Match[str], DateLabel | None]]:
    for date_format in DATE_FORMATS:
        for match in date_format.pattern.finditer(text):
            before, after = text[: match.start()], text[match.end() :]
            label = _find_own_label(before)
            if _get_context(before + after, label, nearby_label) >= date_format.required_context:
                text = before + MASK_CHARACTER * len(match[0]) + after
                yield date_format, match, label


def _find_own_label(text_before: str) -> DateLabel | None:
    wording = re.split(rf"\d\d|{MASK_CHARACTER}{{2}}", text_before[-LABEL_DISTANCE:])[-1]
    return next(reversed(find_date_labels(wording)), None)


def _get_context(
    other_text: str, own_label: DateLabel | None, nearby_label: DateLabel | None
) -> Context:
    if own_label:
        return Context.AFTER_LABEL
    if sum(map(str.isalnum, other_text)) > MAX_OTHER_CHARACTER_COUNT:
        return Context.ALONE_ON_LINE if nearby_label else Context.NONE
    return Context.AFTER_LABEL if nearby_label else Context.ALONE_ON_LINE


def _filter_orders(orders: tuple[str, ...], label: DateLabel | None) -> tuple[str, ...]:
    """Use the label to tell whether "JAN 28" names a day or a month."""
    if "MY" not in orders or len(orders) == 1:
        return orders
    if label == DateLabel.BEST_BEFORE_END:
        return ("MY",)
    return tuple(order for order in orders if order != "MY" or label != DateLabel.USE_BY)
