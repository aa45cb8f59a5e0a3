"""Chooses the use-by or best-before date among the dates on one pack."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from crispin.catalog.choices import DateKind
from crispin.scans.recognizers.interface import PrintedDate
from crispin.scans.text.date_labels import DateLabel, find_date_labels
from crispin.scans.text.date_parser import parse_dates
from crispin.scans.text.date_resolution import DateConventions
from crispin.scans.text.lines import TextLine, join_rows

MIN_OCR_SCORE = 0.8
MAX_UNLABELLED_AGE = timedelta(days=365)
# Distances in line heights.
MAX_WORD_GAP = 1.5
MAX_LABEL_GAP = 3
KINDS = {
    DateLabel.USE_BY: DateKind.USE_BY,
    DateLabel.BEST_BEFORE: DateKind.BEST_BEFORE,
    DateLabel.BEST_BEFORE_END: DateKind.BEST_BEFORE,
    DateLabel.EXPIRY: None,
}
# In order of preference; None is a date without a label. Any other label excludes a date.
ACCEPTED_LABELS = (*KINDS, None, DateLabel.SELL_BY)


@dataclass(frozen=True)
class DateCandidate:
    value: date
    label: DateLabel | None
    line: TextLine


def find_printed_date(
    lines: Sequence[TextLine], conventions: DateConventions
) -> PrintedDate | None:
    """Return None unless one date is clearly the pack's: a wrong date is worse than none."""
    labels = {label for line in lines for label in find_date_labels(line.text)}
    candidates = [
        candidate
        for candidate in find_date_candidates(lines, conventions)
        if _can_be_expiry_date(candidate, labels, conventions.today)
    ]
    chosen = _choose_candidate(candidates, conventions.today)
    if chosen is None:
        return None
    # Wording such as "Best before: see lid" can be anywhere on the pack.
    kinds = {KINDS.get(label) for label in labels} - {None}
    pack_kind = kinds.pop() if len(kinds) == 1 else None
    return PrintedDate(chosen.value, (chosen.label and KINDS.get(chosen.label)) or pack_kind)


def find_date_candidates(
    lines: Sequence[TextLine], conventions: DateConventions
) -> Iterator[DateCandidate]:
    rows = join_rows([line for line in lines if line.score >= MIN_OCR_SCORE], MAX_WORD_GAP)
    label_rows = [
        (row, label)
        for row in rows
        for label in find_date_labels(row.text)
        if label in KINDS and not parse_dates(row.text, conventions)
    ]
    for row in rows:
        nearby_label = next((label for other, label in label_rows if _is_near(row, other)), None)
        for parsed in parse_dates(row.text, conventions, nearby_label):
            yield DateCandidate(parsed.value, parsed.label, row)


def _can_be_expiry_date(candidate: DateCandidate, pack_labels: set[DateLabel], today: date) -> bool:
    if candidate.label:
        return candidate.label in ACCEPTED_LABELS
    if DateLabel.PRODUCTION in pack_labels:
        return candidate.value > today
    return candidate.value >= today - MAX_UNLABELLED_AGE


def _choose_candidate(candidates: list[DateCandidate], today: date) -> DateCandidate | None:
    """Of adjacent dates the earlier is the production or display date. Others are a conflict."""
    if not candidates:
        return None
    best_label = min((candidate.label for candidate in candidates), key=ACCEPTED_LABELS.index)
    preferred = [candidate for candidate in candidates if candidate.label == best_label]
    latest = max(preferred, key=lambda candidate: candidate.value)
    has_conflict = any(
        best_label or (other.value > today and not _is_near(other.line, latest.line))
        for other in preferred
        if other.value != latest.value
    )
    return None if has_conflict else latest


def _is_near(line: TextLine, other: TextLine) -> bool:
    return line.box.measure_gap(other.box) <= MAX_LABEL_GAP * max(line.height, other.height)
