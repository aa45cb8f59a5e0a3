from threading import Event
from unittest.mock import Mock

import pytest

from crispin.scans.tasks import load_recognizer_models, start_labeler_download
from dev.fakes.recognizer import FixedRecognizer


def set_worker_queue(monkeypatch, queue_name):
    app = Mock(**{"amqp.queues.consume_from": {queue_name}})
    monkeypatch.setattr("crispin.scans.tasks.current_app", app)


@pytest.mark.parametrize(("queue_name", "expected_count"), [("scans", 1), ("default", 0)])
def test_only_a_scan_worker_loads_the_models(monkeypatch, queue_name, expected_count):
    set_worker_queue(monkeypatch, queue_name)
    monkeypatch.setattr(FixedRecognizer, "load_models", Mock())

    load_recognizer_models()

    assert FixedRecognizer.load_models.call_count == expected_count


def test_scan_worker_does_not_wait_for_the_download(monkeypatch):
    is_worker_ready, is_downloaded = Event(), Event()
    set_worker_queue(monkeypatch, "scans")
    monkeypatch.setattr(
        "crispin.scans.tasks.download_labeler",
        lambda: is_worker_ready.wait(timeout=5) and is_downloaded.set(),
    )

    start_labeler_download()
    is_worker_ready.set()

    assert is_downloaded.wait(timeout=5)
