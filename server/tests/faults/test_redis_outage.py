import time
from contextlib import ExitStack, contextmanager

import pytest

from crispin.common.tasks import purge_expired_counters, republish_pending_tasks
from crispin.scans.models import ScanErrorCode
from crispin.scans.selectors import SCANS_PER_DAY
from dev.processes import wait_until
from tests.faults.accounts import CLOSE_FRAME_HEADER, Account
from tests.faults.jobs import queue_job, wait_for_task

# These requests take milliseconds, and publishing to a suspended Redis takes 6 s.
MAX_RESPONSE_SECONDS = 4


@contextmanager
def limit_duration():
    start_time = time.monotonic()
    yield
    assert time.monotonic() - start_time < MAX_RESPONSE_SECONDS


@pytest.fixture(params=["stopped", "suspended"])
def start_outage(request, redis):
    return redis.keep_stopped if request.param == "stopped" else redis.keep_suspended


def test_sync_does_not_wait_for_redis(account, start_outage):
    with start_outage(), limit_duration():
        ingredient_id = account.add_ingredient()

    assert account.list_ingredient_ids() == [ingredient_id]


def test_readiness_succeeds_and_reports_the_outage(account, start_outage):
    with start_outage():
        assert account.get("/health/ready") == {"redisReachable": False}


def test_scan_request_does_not_wait_for_redis(account, start_outage):
    photo = account.post_photo().json()

    with start_outage(), limit_duration():
        account.create("/scans", **photo)


def test_scan_that_cannot_be_queued_is_refunded_before_its_deadline(account, redis):
    with redis.keep_stopped():
        scan = account.wait_for_scan(account.start_scan())

    assert scan["error"] == ScanErrorCode.INTERNAL
    assert account.get("/scans/quota")["remaining"] == SCANS_PER_DAY


def test_sharing_and_chat_work_without_redis(api, account, redis):
    receiver = Account(api)

    with redis.keep_stopped():
        chat_path = account.open_chat(receiver)
        account.create(chat_path, body="Hello")

    assert [message["body"] for message in receiver.get(chat_path)["messages"]] == ["Hello"]


def test_chat_does_not_wait_for_redis(api, account, start_outage):
    chat_path = account.open_chat(Account(api))

    with start_outage(), limit_duration():
        account.create(chat_path, body="Hello")


def test_push_that_cannot_be_queued_is_sent_once_after_the_outage(
    api, account, redis, worker, start_outage
):
    receiver = Account(api)
    chat_path = account.open_chat(receiver)
    wait_until(receiver.list_push_bodies)
    log_length = len(api.read_log())
    with start_outage():
        account.create(chat_path, body="Hello")
        wait_until(lambda: "A background operation failed" in api.read_log()[log_length:])

    # The second run starts after the tasks that the first one published.
    for _ in range(2):
        wait_for_task(worker, queue_job(redis, republish_pending_tasks))

    assert receiver.list_push_bodies().count("Hello") == 1


def test_worker_continues_after_finishing_a_task_in_an_outage(
    account, postgres, redis, settings, worker
):
    with ExitStack() as outage:
        with postgres.hold_lock("LOCK common_quotacounter"):
            task_id = queue_job(redis, purge_expired_counters)
            postgres.wait_for_blocked_query()
            outage.enter_context(redis.keep_suspended())
        wait_for_task(worker, task_id)
        time.sleep(settings.CELERY_BROKER_TRANSPORT_OPTIONS["socket_timeout"] + 1)

    assert account.wait_for_scan(account.start_scan())["state"] == "ready"


def test_redis_crash_closes_the_event_socket(account, redis):
    with account.open_event_socket() as receive_bytes:
        redis.restart()

        assert receive_bytes(CLOSE_FRAME_HEADER)


def test_events_resume_after_a_redis_crash(account, redis):
    with account.open_event_socket() as receive_bytes:
        account.add_ingredient()
        receive_bytes(b'"sync"')
    redis.restart()

    with account.open_event_socket() as receive_bytes:
        account.add_ingredient()

        assert receive_bytes(b'"sync"')
