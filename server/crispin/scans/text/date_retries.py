"""Further OCR passes for dates that are printed in dots, which the first pass often misses."""

import cmath
import math
import re
from collections.abc import Iterator
from dataclasses import replace

from PIL import Image, ImageFilter

from crispin.scans.geometry import build_square
from crispin.scans.text.date_labels import find_date_labels
from crispin.scans.text.date_resolution import DateConventions
from crispin.scans.text.lines import TextLine
from crispin.scans.text.ocr import locate_lines, read_lines
from crispin.scans.text.printed_dates import find_date_candidates

# At this size the dots of an inkjet date blend into strokes.
COARSE_SIDE_PIXELS = 640
DATE_FRAGMENT_PATTERN = re.compile(r"\b20[2-4]\d|\d\d[./-]\d\d?[./-]")
MAX_CLOSE_UP_COUNT = 2
CLOSE_UP_LINE_PIXELS = 44
MIN_CLOSE_UP_SCORE = 0.9
MIN_REPLACED_OVERLAP = 0.6
MIN_CERTAIN_SCORE = 0.95
MIN_DATE_DIGIT_COUNT = 4
MIN_SKIPPED_COVERAGE = 0.7


def add_missed_dates(
    image: Image.Image, lines: list[TextLine], conventions: DateConventions
) -> list[TextLine]:
    """If `lines` hold no date, add the dates of the first further pass that finds any."""
    if any(find_date_candidates(lines, conventions)):
        return lines
    for new_lines in _run_passes(image, lines):
        if date_lines := {found.line for found in find_date_candidates(new_lines, conventions)}:
            return [*(line for line in lines if not _overlaps_any(line, date_lines)), *date_lines]
    return lines


def _run_passes(image: Image.Image, lines: list[TextLine]) -> Iterator[list[TextLine]]:
    coarse_lines = _read_coarse_lines(image, lines)
    yield coarse_lines
    fragments = [line for line in lines + coarse_lines if DATE_FRAGMENT_PATTERN.search(line.text)]
    fragments.sort(key=lambda line: (not find_date_labels(line.text), -line.height))
    for line in fragments[:MAX_CLOSE_UP_COUNT]:
        yield _read_close_up(image, line)


def _read_coarse_lines(image: Image.Image, lines: list[TextLine]) -> list[TextLine]:
    """Skip the areas in which the first pass's `lines` are certainly not part of a date."""
    skipped_boxes = [line.box for line in lines if not _can_belong_to_date(line)]
    unread_lines = [
        line
        for line in locate_lines(image, COARSE_SIDE_PIXELS)
        if line.box.measure_coverage(skipped_boxes) < MIN_SKIPPED_COVERAGE
    ]
    return read_lines(image, unread_lines)


def _can_belong_to_date(line: TextLine) -> bool:
    return (
        line.score < MIN_CERTAIN_SCORE
        or sum(map(str.isdigit, line.text)) >= MIN_DATE_DIGIT_COUNT
        or bool(find_date_labels(line.text))
    )


def _read_close_up(image: Image.Image, line: TextLine) -> list[TextLine]:
    """Read a level strip around `line`, blurred so that its dots join."""
    height = max(1, line.height)
    width = line.width + 8 * height
    square = image.crop(build_square(*line.box.center, width))
    level = square.rotate(math.degrees(cmath.phase(line.direction)), Image.Resampling.BICUBIC)
    scale = CLOSE_UP_LINE_PIXELS / height
    strip = level.crop((0, width / 2 - height, width, width / 2 + height))
    strip = strip.resize((round(width * scale), 2 * CLOSE_UP_LINE_PIXELS))
    strip = strip.filter(ImageFilter.GaussianBlur(1))

    def convert_to_photo(point: complex) -> complex:
        offset = (point - complex(*strip.size) / 2) / scale
        return line.center + offset * line.direction

    return [
        replace(part, corners=tuple(map(convert_to_photo, part.corners)), direction=line.direction)
        for part in read_lines(strip, locate_lines(strip, COARSE_SIDE_PIXELS))
        if part.score >= MIN_CLOSE_UP_SCORE
    ]


def _overlaps_any(line: TextLine, others: set[TextLine]) -> bool:
    return any(line.box.measure_overlap(other.box) >= MIN_REPLACED_OVERLAP for other in others)
