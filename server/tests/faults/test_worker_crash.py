import pytest

from crispin.alerts.tasks import send_due_alerts
from crispin.scans.selectors import SCANS_PER_DAY
from tests.faults.jobs import add_due_food, queue_job, wait_for_task
from tests.faults.push import GATEWAY_RESPONSE_LOCK_QUERY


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
        pytest.param("LOCK push_device", id="before pushing"),
        pytest.param(GATEWAY_RESPONSE_LOCK_QUERY, id="after the gateway received the push"),
    ],
)
def test_alert_job_of_a_killed_worker_is_completed_once(
    account, postgres, redis, worker, lock_query
):
    add_due_food(account)
    with postgres.hold_lock(lock_query):
        queue_job(redis, send_due_alerts)
        postgres.wait_for_blocked_query()
        worker.restart()

    for _ in range(2):
        wait_for_task(worker, queue_job(redis, send_due_alerts))

    assert len(account.get("/alerts")["results"]) == 1
    assert len(account.list_push_bodies()) == 1
