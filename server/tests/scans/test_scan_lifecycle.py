from datetime import timedelta
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError

from crispin.realtime.events import Topic
from crispin.scans.models import ScanJob
from crispin.scans.tasks import fail_overdue_scans, process_scan
from dev.fakes.recognizer import FixedRecognizer
from tests.scans.api import get_remaining_count, get_scan, post_scan, scan_photo


@pytest.fixture
def queued_scan(client, stopped_worker):
    return scan_photo(client)


@pytest.fixture
def set_scan_age(time_machine):
    def move_clock(seconds):
        created_at = ScanJob.objects.get().created_at
        time_machine.move_to(created_at + timedelta(seconds=seconds), tick=False)

    return move_clock


def run_during_recognition(monkeypatch, operation):
    recognize_foods = FixedRecognizer.recognize_foods

    def recognize_after_operation(*arguments):
        operation()
        return recognize_foods(*arguments)

    monkeypatch.setattr(FixedRecognizer, "recognize_foods", recognize_after_operation)


@pytest.mark.parametrize(("seconds", "error"), [(59, None), (60, "scan_timeout")])
def test_scan_without_a_worker_times_out_at_60_seconds(
    client, queued_scan, set_scan_age, seconds, error
):
    set_scan_age(seconds)

    assert get_scan(client, queued_scan)["error"] == error


def test_overdue_scan_that_nobody_polls_is_refunded(client, queued_scan, set_scan_age):
    set_scan_age(61)

    fail_overdue_scans()

    assert get_remaining_count(client) == 20


def test_worker_skips_a_scan_that_is_already_overdue(queued_scan, set_scan_age, monkeypatch):
    on_recognition = Mock()
    run_during_recognition(monkeypatch, on_recognition)
    set_scan_age(61)

    process_scan(queued_scan["id"])

    on_recognition.assert_not_called()


def test_result_that_arrives_after_the_deadline_is_discarded(client, set_scan_age, monkeypatch):
    run_during_recognition(monkeypatch, lambda: set_scan_age(61))

    scan = scan_photo(client)

    assert (scan["error"], scan["items"]) == ("scan_timeout", [])


def test_redelivered_task_does_not_recognize_the_photo_again(queued_scan, monkeypatch):
    on_recognition = Mock()
    run_during_recognition(monkeypatch, on_recognition)

    process_scan(queued_scan["id"])
    process_scan(queued_scan["id"])

    on_recognition.assert_called_once()


def test_broker_outage_fails_and_refunds_the_scan_at_once(client, monkeypatch):
    monkeypatch.setattr(process_scan, "delay", Mock(side_effect=OperationalError))

    scan = scan_photo(client)

    assert (scan["error"], get_remaining_count(client)) == ("scan_failed", 20)


def test_recognizer_exception_fails_and_refunds_the_scan(client, monkeypatch):
    run_during_recognition(monkeypatch, Mock(side_effect=MemoryError))

    scan = scan_photo(client)

    assert (scan["error"], get_remaining_count(client)) == ("scan_failed", 20)


def test_scan_cancelled_in_the_queue_is_refunded(client, queued_scan):
    client.delete(f"/scans/{queued_scan['id']}")

    assert get_remaining_count(client) == 20


def test_scan_cancelled_during_recognition_stays_cancelled(client, queued_scan, monkeypatch):
    run_during_recognition(monkeypatch, lambda: client.delete(f"/scans/{queued_scan['id']}"))

    process_scan(queued_scan["id"])

    assert get_scan(client, queued_scan)["error"] == "scan_cancelled"


def test_cancelling_a_ready_scan_changes_nothing(client):
    scan = scan_photo(client)

    client.delete(f"/scans/{scan['id']}")

    assert get_scan(client, scan) == scan


def test_owner_is_told_when_the_scan_is_ready(client, user, monkeypatch):
    publish_to_users = Mock()
    monkeypatch.setattr("crispin.scans.services.publish_to_users", publish_to_users)

    post_scan(client)

    publish_to_users.assert_called_once_with([user.id], Topic.SCANS)
