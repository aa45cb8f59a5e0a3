import pytest

from crispin.scans.selectors import SCANS_PER_DAY
from tests.faults.jobs import add_due_food, queue_alert_job, wait_for_task


def test_scan_of_a_killed_worker_is_refunded_and_can_be_retried(account, postgres, worker):
    with postgres.hold_lock("LOCK scans_scanjob_crops"):
        scan_id = account.start_scan()
        postgres.wait_for_blocked_query()
        worker.restart()
    postgres.execute(
        "UPDATE scans_scanjob SET created_at = created_at - interval '60 s' WHERE id = %s", scan_id
    )

    retry = account.wait_for_scan(account.start_scan())

    assert account.get(f"/scans/{scan_id}")["error"] == "scan_timeout"
    assert retry["state"] == "ready"
    assert account.get("/scans/quota")["remaining"] == SCANS_PER_DAY - 1


@pytest.mark.parametrize(
    "lock_query",
    [
        pytest.param("SELECT FROM inventory_ingredient FOR UPDATE", id="while committing"),
        pytest.param("LOCK push_device", id="while pushing"),
    ],
)
def test_alert_job_of_a_killed_worker_is_completed_once(
    account, postgres, redis, worker, lock_query
):
    add_due_food(account)
    with postgres.hold_lock(lock_query):
        queue_alert_job(redis)
        postgres.wait_for_blocked_query()
        worker.restart()
    postgres.execute("UPDATE alerts_digest SET push_due_at = push_due_at - interval '15 min'")

    for _ in range(2):
        wait_for_task(worker, queue_alert_job(redis))

    assert len(account.get("/alerts")["results"]) == 1
    assert len(account.list_push_bodies()) == 1
