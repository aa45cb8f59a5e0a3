import math
from collections.abc import Iterable
from typing import NamedTuple


class Box(NamedTuple):
    """An axis-aligned rectangle in pixels."""

    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return max(0, self.right - self.left)

    @property
    def height(self) -> float:
        return max(0, self.bottom - self.top)

    @property
    def area(self) -> float:
        return self.width * self.height

    @property
    def center(self) -> tuple[float, float]:
        return (self.left + self.right) / 2, (self.top + self.bottom) / 2

    def intersect(self, other: "Box") -> "Box":
        return Box(*map(max, self[:2], other[:2]), *map(min, self[2:], other[2:]))

    def expand(self, margin: float) -> "Box":
        return Box(self.left - margin, self.top - margin, self.right + margin, self.bottom + margin)

    def measure_overlap(self, other: "Box") -> float:
        """Return the fraction of the smaller box that lies inside the larger one."""
        return self.intersect(other).area / max(1, min(self.area, other.area))

    def measure_coverage(self, others: Iterable["Box"]) -> float:
        """Return the fraction of this box that lies inside `others`, summed over them."""
        return sum(self.intersect(other).area for other in others) / max(1, self.area)

    def measure_gap(self, other: "Box") -> float:
        """Return the distance between the nearest edges, or 0 if the boxes overlap."""
        left, top, right, bottom = self.intersect(other)
        return math.hypot(max(0, left - right), max(0, top - bottom))


def build_square(center_x: float, center_y: float, side: float) -> Box:
    return Box(center_x, center_y, center_x, center_y).expand(side / 2)


def enclose_boxes(boxes: Iterable[Box]) -> Box:
    lefts, tops, rights, bottoms = zip(*boxes, strict=True)
    return Box(min(lefts), min(tops), max(rights), max(bottoms))
