from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from crispin.sharing.areas import (
    Coordinate,
    get_area_cell,
    get_cell_center,
    get_distance_km,
    is_valid_cell,
    list_cells_within,
)
from crispin.sharing.eligibility import get_listing_restriction, get_sharing_date
from dev.factories.sharing import get_offset_cell
from tests.cases import load_shared_cases

AREA_CASES = load_shared_cases("area-cells")
coordinates = st.builds(Coordinate, st.floats(-89, 89), st.floats(-180, 180))
offsets_km = st.floats(-6, 6)


@pytest.mark.parametrize("case", load_shared_cases("listing-eligibility"))
def test_restriction_matches_shared_case(case):
    sharing_date = get_sharing_date(
        date_kind=case["dateKind"],
        date_value=case["dateValue"] and date.fromisoformat(case["dateValue"]),
        printed_date=case["printedDate"] and date.fromisoformat(case["printedDate"]),
    )

    restriction = get_listing_restriction(
        category=case["category"],
        date_kind=case["dateKind"],
        sharing_date=sharing_date,
        today=date.fromisoformat(case["today"]),
    )

    assert restriction == case["expected"]


@pytest.mark.parametrize("case", AREA_CASES)
def test_cell_matches_shared_case(case):
    assert get_area_cell(Coordinate(case["latitude"], case["longitude"])) == case["expectedCell"]


@pytest.mark.parametrize("case", AREA_CASES)
def test_cell_center_matches_shared_case(case):
    assert get_cell_center(case["expectedCell"]) == pytest.approx(case["expectedCenter"], abs=1e-6)


@given(coordinates)
def test_coordinate_is_within_half_a_diagonal_of_its_cell_center(coordinate):
    assert get_distance_km(coordinate, get_cell_center(get_area_cell(coordinate))) <= 0.4


@given(st.integers(10, 39_989))
def test_cells_are_500_m_wide_at_every_latitude(row):
    assert get_distance_km(get_cell_center(f"{row}:0"), get_cell_center(f"{row}:1")) == 0.5


@given(coordinates, offsets_km, offsets_km, st.sampled_from([1, 3, 5]))
def test_cells_within_a_radius_are_exactly_those_at_that_distance(
    coordinate, north_km, east_km, radius_km
):
    origin = get_area_cell(coordinate)
    cell = get_offset_cell(origin=origin, north_km=north_km, east_km=east_km)
    distance_km = get_distance_km(get_cell_center(origin), get_cell_center(cell))

    assert (cell in list_cells_within(origin, radius_km)) == (distance_km <= radius_km)


@pytest.mark.parametrize("text", ["", "51.5,-0.12", "40000:0", "39999:3", "01:1", "1:1\n", "-1:1"])
def test_malformed_or_out_of_range_cell_is_invalid(text):
    assert not is_valid_cell(text)
