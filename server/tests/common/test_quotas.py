import pytest

from crispin.common.errors import RateLimitError
from crispin.common.quotas import Quota
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

QUOTA = Quota(name="scan", subject="user", period="2027-03-09", limit=3)


def try_consume():
    try:
        QUOTA.consume()
    except RateLimitError:
        return False
    return True


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_do_not_exceed_the_limit():
    assert sum(run_concurrently(*[try_consume] * 6)) == 3


def test_refund_restores_one_use():
    QUOTA.consume()
    QUOTA.consume()

    QUOTA.refund()

    assert QUOTA.get_remaining_count() == 2


def test_next_period_starts_at_the_limit():
    QUOTA.consume()

    next_quota = Quota(name="scan", subject="user", period="2027-03-10", limit=3)

    assert next_quota.get_remaining_count() == 3
