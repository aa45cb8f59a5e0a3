import pytest

from crispin.scans.tasks import process_scan


@pytest.fixture
def stopped_worker(monkeypatch):
    """The broker accepts scans, and no worker takes them."""
    monkeypatch.setattr(process_scan, "delay", lambda scan_id: None)


@pytest.fixture(autouse=True)
def use_empty_model_directory(settings, tmp_path):
    settings.MODEL_DIRECTORY = tmp_path / "models"
