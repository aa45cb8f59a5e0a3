import signal
import time
from contextlib import contextmanager

from crispin.scans.selectors import SCANS_PER_DAY
from tests.faults.accounts import Account

CLOSE_FRAME_HEADER = b"\x88"
# These requests take milliseconds. The margin is for a loaded machine.
MAX_RESPONSE_SECONDS = 5
APP_TIMEOUT_SECONDS = 12


@contextmanager
def limit_duration(max_seconds):
    start_time = time.monotonic()
    yield
    assert time.monotonic() - start_time < max_seconds


@contextmanager
def suspend_process(service):
    """The process accepts connections but never answers."""
    service.process.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        service.process.send_signal(signal.SIGCONT)


def test_sync_does_not_wait_for_an_unresponsive_redis(account, redis):
    with suspend_process(redis), limit_duration(MAX_RESPONSE_SECONDS):
        ingredient_id = account.add_ingredient()

    assert account.list_ingredient_ids() == [ingredient_id]


def test_sharing_and_chat_work_without_redis(api, account, redis):
    receiver = Account(api)

    with redis.keep_stopped():
        chat_path = account.open_chat(receiver)
        with limit_duration(MAX_RESPONSE_SECONDS):
            account.create(chat_path, body="Hello")

    assert [message["body"] for message in receiver.get(chat_path)["messages"]] == ["Hello"]


def test_chat_times_out_on_an_unresponsive_redis_before_the_app_does(api, account, redis):
    chat_path = account.open_chat(Account(api))

    with suspend_process(redis), limit_duration(APP_TIMEOUT_SECONDS):
        account.create(chat_path, body="Hello")


def test_scan_without_redis_fails_at_once_and_is_refunded(account, redis):
    photo = account.post_photo().json()

    with redis.keep_stopped(), limit_duration(MAX_RESPONSE_SECONDS):
        scan_id = account.create("/scans", **photo)

    assert account.get(f"/scans/{scan_id}")["state"] == "failed"
    assert account.get("/scans/quota")["remaining"] == SCANS_PER_DAY


def test_redis_crash_closes_the_event_socket(account, redis):
    with account.open_event_socket() as read_frames:
        redis.restart()

        assert read_frames().startswith(CLOSE_FRAME_HEADER)


def test_events_resume_after_a_redis_crash(account, redis):
    with account.open_event_socket() as read_frames:
        account.add_ingredient()
        read_frames()
    redis.restart()

    with account.open_event_socket() as read_frames:
        account.add_ingredient()

        assert b'"sync"' in read_frames()
