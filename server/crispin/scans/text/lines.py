"""Lines of text as the OCR returns them, and their layout at any rotation."""

import cmath
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from crispin.scans.geometry import Box

MAX_PARALLEL_ANGLE_RADIANS = 0.35
# Two parts of one row may be offset vertically by this fraction of their height.
MAX_ROW_OFFSET = 0.55
MAX_OVERLAP_HEIGHTS = 1.5
NEIGHBOUR_COUNT = 12


@dataclass(frozen=True)
class TextLine:
    """Points and vectors are complex numbers `x + yj`, so that a rotation is a division."""

    text: str
    score: float
    corners: tuple[complex, ...]
    # The unit vector along which the text is read.
    direction: complex = 1

    @cached_property
    def box(self) -> Box:
        return self.get_aligned_box(1)

    @cached_property
    def center(self) -> complex:
        return complex(*self.box.center)

    @cached_property
    def width(self) -> float:
        return self.get_aligned_box(self.direction).width

    @cached_property
    def height(self) -> float:
        return self.get_aligned_box(self.direction).height

    def get_aligned_box(self, direction: complex) -> Box:
        """Return the bounds in the photo when it is rotated so that `direction` points right."""
        points = [corner / direction for corner in self.corners]
        xs, ys = [point.real for point in points], [point.imag for point in points]
        return Box(min(xs), min(ys), max(xs), max(ys))

    def is_parallel_to(self, other: "TextLine") -> bool:
        # Squaring ignores a half turn, which the OCR often misjudges for short numbers.
        angle = cmath.phase((self.direction / other.direction) ** 2) / 2
        return abs(angle) <= MAX_PARALLEL_ANGLE_RADIANS

    def measure_gaps(self, other: "TextLine") -> tuple[float, float]:
        """Return the gaps to `other` along this line and across it; 0 where they overlap."""
        own_box, other_box = (line.get_aligned_box(self.direction) for line in (self, other))
        left, top, right, bottom = own_box.intersect(other_box)
        return max(0, left - right), max(0, top - bottom)

    def is_stacked_with(self, other: "TextLine", max_gap_heights: float) -> bool:
        gap_along, gap_across = self.measure_gaps(other)
        return gap_along == 0 and gap_across <= max_gap_heights * max(self.height, other.height)


def merge_lines(lines: Sequence[TextLine]) -> TextLine:
    return TextLine(
        text=" ".join(line.text for line in lines),
        score=max(lines, key=lambda line: len(line.text)).score,
        corners=tuple(corner for line in lines for corner in line.corners),
        direction=get_main_direction(lines),
    )


def get_main_direction(lines: Sequence[TextLine]) -> complex:
    total = sum(line.direction * len(line.text) ** 2 for line in lines)
    return cmath.rect(1, cmath.phase(total))


def sort_top_to_bottom(lines: Sequence[TextLine]) -> list[TextLine]:
    direction = get_main_direction(lines)
    return sorted(lines, key=lambda line: line.get_aligned_box(direction).center[1])


def join_rows(lines: Sequence[TextLine], max_gap_heights: float) -> list[TextLine]:
    """Merge the lines that continue each other, such as a product and its price."""
    main_direction = get_main_direction(lines)
    rows: list[list[TextLine]] = []
    for line in sorted(lines, key=lambda line: line.get_aligned_box(main_direction).left):
        direction = _get_local_direction(line, lines)
        offsets = [_measure_row_offset(row[-1], line, direction, max_gap_heights) for row in rows]
        if offsets and min(offsets) < cmath.inf:
            rows[offsets.index(min(offsets))].append(line)
        else:
            rows.append([line])
    return sort_top_to_bottom([merge_lines(row) for row in rows])


def _get_local_direction(line: TextLine, lines: Sequence[TextLine]) -> complex:
    """Paper curls and perspective tilts, so the direction of rows varies across a photo."""
    parallel_lines = filter(line.is_parallel_to, lines)
    nearest_first = sorted(
        parallel_lines, key=lambda other: _measure_offset(line, other, line.direction)
    )
    return get_main_direction(nearest_first[:NEIGHBOUR_COUNT])


def _measure_offset(line: TextLine, other: TextLine, direction: complex) -> float:
    """Return the distance between the centres of the lines, across `direction`."""
    return abs(((other.center - line.center) / direction).imag)


def _measure_row_offset(
    previous: TextLine, line: TextLine, direction: complex, max_gap_heights: float
) -> float:
    """Return the offset in line heights, or infinity if `line` cannot continue `previous`."""
    height = max(1, min(previous.height, line.height))
    offset = _measure_offset(previous, line, direction) / height
    if offset > MAX_ROW_OFFSET or not line.is_parallel_to(previous):
        return cmath.inf
    gap = line.get_aligned_box(direction).left - previous.get_aligned_box(direction).right
    return offset if -MAX_OVERLAP_HEIGHTS <= gap / height <= max_gap_heights else cmath.inf
