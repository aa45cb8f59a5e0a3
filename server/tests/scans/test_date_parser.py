from datetime import date, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from crispin.scans.text.date_parser import parse_dates
from crispin.scans.text.date_resolution import get_date_conventions
from tests.scans.builders import TODAY

TODAYS = st.dates(date(2020, 1, 1), date(2060, 1, 1))
REGIONS = st.sampled_from(["GB", "US", "JP", None])
UNAMBIGUOUS_FORMATS = ["%Y-%m-%d", "%Y.%m.%d", "%d %b %Y", "%d%b%y", "%B %d, %Y", "%Y %b %d"]
REGIONAL_FORMATS = [
    ("GB", "%d/%m/%Y"),
    ("DE", "%d.%m.%y"),
    ("GB", "%d %m %y"),
    ("US", "%m/%d/%Y"),
    ("US", "%m-%d-%y"),
    ("US", "%m%d%y"),
    ("JP", "%y.%m.%d"),
]
FRAGMENTS = [*"0123456789 ./-:O年٣", "20", "27", "31", "JAN", "EXP", "USE BY ", "BBE", "LOT"]


def read_dates(text, region_code="GB", today=TODAY):
    conventions = get_date_conventions(today, region_code)
    return [parsed.value.isoformat() for parsed in parse_dates(text, conventions)]


@pytest.mark.parametrize(
    "text",
    [
        "14/03/2027",
        "14.03.27",
        "14 03 27",
        "2027. 03. 14",
        "2027年3月14日",
        "20270314",
        "14th March 2027",
        "14MAR27",
        "MAR142027",
        "Best By MAR/14/27 10:48 NDL2A",
        "14. März 2027",
        "2027 MR 14",
        "EXP 140327",
        "2027.03.1410:08",
        "14-03-202704:33PM",
    ],
)
def test_printed_form_is_read(text):
    assert read_dates(text) == ["2027-03-14"]


@pytest.mark.parametrize("text", ["1O/1O/2O27", "10 0CT 2027", "BESTBYOCT102027", "I0.10.2027"])
def test_usual_ocr_errors_are_repaired(text):
    assert read_dates(text) == ["2027-10-10"]


@pytest.mark.parametrize(
    ("region_code", "expected"), [("GB", "2027-03-04"), ("US", "2027-04-03"), (None, "2027-03-04")]
)
def test_region_decides_the_order_of_day_and_month(region_code, expected):
    assert read_dates("04/03/2027", region_code) == [expected]


def test_foreign_order_is_read_when_it_is_the_only_possible_one():
    assert read_dates("03/14/2027") == ["2027-03-14"]


def test_date_that_could_also_be_an_earlier_year_first_date_is_not_read():
    assert read_dates("27.03.29") == []


def test_east_asian_text_beside_a_date_means_year_first():
    assert read_dates("賞味期限 27.03.29") == ["2027-03-29"]


@pytest.mark.parametrize("text", ["FEB 2028", "02/2028", "BBE FEB 28", "Best before end 02/28"])
def test_month_without_a_day_means_its_last_day(text):
    assert read_dates(text) == ["2028-02-29"]


@pytest.mark.parametrize("text", ["03 JAN", "Use by 3 Jan", "USE BY 03/01"])
def test_date_without_a_year_can_fall_in_the_next_year(text):
    assert read_dates(text, today=date(2027, 12, 30)) == ["2028-01-03"]


def test_number_that_could_be_a_day_or_a_year_is_not_read():
    assert read_dates("FEB 28") == []


@pytest.mark.parametrize(
    "text",
    [
        "31/02/2027",
        "30 FEB 2027",
        "14/03/2072",
        "£12.01",
        "12.01",
        "10:01:27",
        "Tel 020-12-01-27-55",
        "5012027031400",
        "140327",
        "Energy 12.2027 kJ",
        "Children under 4 may choke on nuts",
    ],
)
def test_other_numbers_are_not_dates(text):
    assert read_dates(text) == []


@given(TODAYS, st.integers(0, 1500), st.sampled_from(UNAMBIGUOUS_FORMATS), REGIONS)
def test_unambiguous_date_is_read_in_every_region(today, days, date_format, region_code):
    expected = today + timedelta(days)

    dates = read_dates(expected.strftime(date_format), region_code, today)

    assert dates == [expected.isoformat()]


@given(TODAYS, st.integers(0, 1500), st.sampled_from(REGIONAL_FORMATS))
def test_date_in_the_regional_order_is_never_misread(today, days, regional_format):
    region_code, date_format = regional_format
    expected = today + timedelta(days)

    dates = read_dates(f"EXP {expected.strftime(date_format)}", region_code, today)

    assert dates in ([expected.isoformat()], [])


@settings(max_examples=500)
@given(st.text() | st.lists(st.sampled_from(FRAGMENTS), max_size=16).map("".join), REGIONS)
def test_arbitrary_text_gives_only_possible_dates(text, region_code):
    assert all("2000" < value < "2033" for value in read_dates(text, region_code))
