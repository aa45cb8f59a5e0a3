from datetime import date

import pytest

from crispin.inventory.expiry import get_expiry_status
from tests.cases import load_shared_cases


@pytest.mark.parametrize("case", load_shared_cases("expiry-status"))
def test_expiry_status_matches_shared_case(case):
    status = get_expiry_status(
        date_kind=case["dateKind"],
        date_value=case["dateValue"] and date.fromisoformat(case["dateValue"]),
        today=date.fromisoformat(case["today"]),
        lead_days=case["leadDays"],
    )

    assert status == case["expected"]
