from typing import NamedTuple


class Box(NamedTuple):
    """An axis-aligned rectangle in pixels."""

    left: float
    top: float
    right: float
    bottom: float
