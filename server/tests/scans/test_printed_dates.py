from datetime import date

import pytest

from crispin.scans.text.printed_dates import find_printed_date
from tests.scans.builders import BRITISH, build_line, stack_lines

EXPECTED_DATE = date(2027, 3, 14)


def find_date(*texts):
    return find_printed_date(stack_lines(*texts), BRITISH)


@pytest.mark.parametrize(
    ("wording", "kind"),
    [
        ("Use by", "use_by"),
        ("Zu verbrauchen bis", "use_by"),
        ("Best before", "best_before"),
        ("Best if used by", "best_before"),
        ("À consommer de préférence avant le", "best_before"),
        ("EXP", None),
    ],
)
def test_wording_gives_the_kind_of_date(wording, kind):
    assert find_date(f"{wording} 14/03/2027").kind == kind


def test_wording_elsewhere_on_the_pack_gives_the_kind_of_date():
    lines = [build_line("14/03/2027"), build_line("Use by: see lid", y=900)]

    assert find_printed_date(lines, BRITISH).kind == "use_by"


@pytest.mark.parametrize(
    "texts",
    [
        ["PROD 02/01/2027 EXP 14/03/2027"],
        ["P:02/01/27", "E:14/03/27"],
        ["2027.01.02", "2027.03.14"],
        ["Display until 12 MAR Use by 14 MAR"],
        ["LOT 20280101", "14/03/2027"],
        ["Offer ends 31/12/2027", "14/03/2027"],
    ],
)
def test_expiry_date_is_chosen_among_other_dates(texts):
    assert find_date(*texts).value == EXPECTED_DATE


@pytest.mark.parametrize(
    "texts",
    [["Packed on 02/01/2027"], ["MFG DATE", "02/01/2027"], ["L20270314"], ["Batch: 14.03.27"]],
)
def test_production_date_or_lot_code_alone_gives_no_date(texts):
    assert find_date(*texts) is None


def test_label_on_the_line_above_makes_six_digits_a_date():
    assert find_date("Best before", "140327").value == EXPECTED_DATE


def test_date_that_the_ocr_split_is_joined():
    lines = [build_line("14", x=0), build_line("MAR 2027", x=65)]

    assert find_printed_date(lines, BRITISH).value == EXPECTED_DATE


def test_two_use_by_dates_give_none():
    assert find_date("Use by 14/03/2027", "Use by 20/03/2027") is None


def test_two_future_dates_far_apart_give_none():
    lines = [build_line("14/03/2027"), build_line("20/03/2027", x=900)]

    assert find_printed_date(lines, BRITISH) is None


def test_date_that_the_ocr_is_unsure_of_gives_none():
    assert find_printed_date([build_line("14/03/2027", score=0.7)], BRITISH) is None
