from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

from dev.factories.sync import build_creation
from dev.processes import wait_until

DEVICE_COUNT = 4


@contextmanager
def run_sync_traffic(account):
    """Add ingredients from several devices, which retry a 503 as the app does.

    Yield the growing list of the acknowledged IDs.
    """
    acknowledged_ids = []
    stop_event = Event()

    def run_device():
        since = None
        while not stop_event.wait(0.02):
            change = build_creation()
            body = send_with_retries(account, {"since": since, "changes": [change]})
            assert body["results"][0]["outcome"] != "rejected"
            acknowledged_ids.append(change["id"])
            since = body["since"]

    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        devices = [executor.submit(run_device) for _ in range(DEVICE_COUNT)]
        try:
            yield acknowledged_ids
        finally:
            stop_event.set()
            for device in devices:
                device.result()


def send_with_retries(account, body):
    for _ in range(5):
        response = account.client.post("/sync", json=body)
        if response.status_code != 503:
            break
    return response.raise_for_status().json()


def wait_for_writes(acknowledged_ids):
    expected_count = len(acknowledged_ids) + 3 * DEVICE_COUNT
    wait_until(lambda: len(acknowledged_ids) >= expected_count)


def test_each_acknowledged_write_survives_a_postgres_crash_once(account, postgres):
    with run_sync_traffic(account) as acknowledged_ids:
        wait_for_writes(acknowledged_ids)
        postgres.restart()
        wait_for_writes(acknowledged_ids)

    assert sorted(account.list_ingredient_ids()) == sorted(acknowledged_ids)


def test_sync_continues_through_a_redis_crash(account, redis):
    with run_sync_traffic(account) as acknowledged_ids:
        wait_for_writes(acknowledged_ids)
        with redis.keep_stopped():
            wait_for_writes(acknowledged_ids)
        wait_for_writes(acknowledged_ids)

    assert sorted(account.list_ingredient_ids()) == sorted(acknowledged_ids)


def test_worker_reconnects_to_postgres_and_redis(account, postgres, redis, worker):
    account.wait_for_scan(account.start_scan())

    postgres.restart()
    redis.restart()

    assert account.wait_for_scan(account.start_scan())["state"] == "ready"


def test_only_readiness_fails_without_postgres(account, postgres):
    with postgres.keep_stopped():
        liveness = account.client.get("/health/live")
        readiness = account.client.get("/health/ready")

    assert (liveness.status_code, readiness.status_code) == (204, 503)
