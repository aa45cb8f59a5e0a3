"""Groups the text and the barcodes of a photo by the pack that they are printed on."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from crispin.scans.geometry import Box, enclose_boxes
from crispin.scans.text.barcodes import Barcode
from crispin.scans.text.lines import TextLine
from crispin.scans.text.titles import Title, find_titles

# Packs stand side by side, so a gap along the text counts more than one across it.
SIDEWAYS_GAP_WEIGHT = 4
# In widths of the pack's title.
MAX_DISTANCE = 3
# A line is left unassigned unless the next pack is this many times further away.
MIN_DISTANCE_RATIO = 1.3


@dataclass
class Pack:
    title: Title | None = None
    barcode: Barcode | None = None
    lines: list[TextLine] = field(default_factory=list)

    @property
    def box(self) -> Box:
        parts = [self.title.line if self.title else None, self.barcode, *self.lines]
        return enclose_boxes(part.box for part in parts if part)


def group_packs(lines: Sequence[TextLine], barcodes: Sequence[Barcode]) -> list[Pack]:
    """Return the packs with a title or a barcode, then one that holds all remaining text."""
    packs = {title.line: Pack(title=title) for title in find_titles(lines)}
    for barcode in barcodes:
        pack = _find_nearest_pack(barcode, packs)
        if pack is None or pack.barcode:
            pack = packs[barcode] = Pack()
        pack.barcode = barcode
    remainder = Pack()
    for line in lines:
        (_find_nearest_pack(line, packs) or remainder).lines.append(line)
    return [*packs.values(), remainder]


def _find_nearest_pack(line: TextLine, packs: dict[TextLine, Pack]) -> Pack | None:
    """`packs` is keyed by the title or barcode from which the distance to a pack is measured."""
    distances = {origin: _measure_distance(origin, line) for origin in packs}
    nearest = min(distances, key=lambda origin: distances[origin], default=None)
    if nearest is None:
        return None
    distance = distances.pop(nearest)
    is_in_range = distance <= MAX_DISTANCE * max(nearest.box.width, nearest.box.height)
    is_distinct = all(other >= MIN_DISTANCE_RATIO * distance for other in distances.values())
    return packs[nearest] if is_in_range and is_distinct else None


def _measure_distance(origin: TextLine, line: TextLine) -> float:
    gap_along, gap_across = origin.measure_gaps(line)
    return SIDEWAYS_GAP_WEIGHT * gap_along + gap_across
