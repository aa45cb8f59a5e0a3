"""A grid of cells about 500 m square. Mirrors the app's `domain/areaCell.js`.

Rows are bands of latitude. Each row has as many columns as fit around the Earth at its latitude,
so cells keep their width towards the poles. A cell's ID is "<row>:<column>".
"""

import math
import re
from functools import lru_cache
from typing import NamedTuple

ROW_COUNT = 40_000
CELL_SIZE_KM = 0.5
EARTH_RADIUS_KM = 6371
CELL_PATTERN = re.compile(r"(0|[1-9][0-9]{0,4}):(0|[1-9][0-9]{0,4})")


class Coordinate(NamedTuple):
    latitude: float
    longitude: float


def get_area_cell(coordinate: Coordinate) -> str:
    row = min(math.floor((coordinate.latitude + 90) / 180 * ROW_COUNT), ROW_COUNT - 1)
    return f"{row}:{_get_column(row, coordinate.longitude)}"


@lru_cache(maxsize=1024)
def get_cell_center(cell: str) -> Coordinate:
    row, column = _parse_cell(cell)
    longitude = (column + 0.5) / _count_columns(row) * 360 - 180
    return Coordinate(_get_row_latitude(row), longitude)


def is_valid_cell(cell: str) -> bool:
    if not CELL_PATTERN.fullmatch(cell):
        return False
    row, column = _parse_cell(cell)
    return row < ROW_COUNT and column < _count_columns(row)


def get_distance_km(start: Coordinate, end: Coordinate) -> float:
    """Return the great-circle distance, rounded to 0.1 km."""
    start_latitude, end_latitude = math.radians(start.latitude), math.radians(end.latitude)
    half_longitude_difference = math.radians(end.longitude - start.longitude) / 2
    haversine = (
        math.sin((end_latitude - start_latitude) / 2) ** 2
        + math.cos(start_latitude)
        * math.cos(end_latitude)
        * math.sin(half_longitude_difference) ** 2
    )
    return round(2 * EARTH_RADIUS_KM * math.asin(min(1, math.sqrt(haversine))), 1)


@lru_cache(maxsize=256)
def list_cells_within(origin_cell: str, radius_km: int) -> tuple[str, ...]:
    """Return the cells whose centre is within `radius_km` of `origin_cell`, nearest first."""
    origin = get_cell_center(origin_cell)
    origin_row, _ = _parse_cell(origin_cell)
    max_offset = math.ceil(radius_km / CELL_SIZE_KM) + 1
    distances = {}
    for row in range(max(0, origin_row - max_offset), min(ROW_COUNT, origin_row + max_offset + 1)):
        center_column = _get_column(row, origin.longitude)
        for column in range(center_column - max_offset, center_column + max_offset + 1):
            cell = f"{row}:{column % _count_columns(row)}"
            distances[cell] = get_distance_km(origin, get_cell_center(cell))
    cells = (cell for cell, distance in distances.items() if distance <= radius_km)
    return tuple(sorted(cells, key=lambda cell: distances[cell]))


def _parse_cell(cell: str) -> tuple[int, int]:
    row, column = cell.split(":")
    return int(row), int(column)


def _get_row_latitude(row: int) -> float:
    return (row + 0.5) / ROW_COUNT * 180 - 90


def _count_columns(row: int) -> int:
    return math.floor(2 * ROW_COUNT * math.cos(math.radians(_get_row_latitude(row))))


def _get_column(row: int, longitude: float) -> int:
    column_count = _count_columns(row)
    return math.floor((longitude + 180) / 360 * column_count) % column_count
