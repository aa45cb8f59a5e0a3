import hashlib

import pytest

from crispin.scans.vision.labeler_file import download_labeler, get_labeler_path

CONTENT = b"model"


@pytest.fixture
def model_request(settings, httpserver, monkeypatch):
    checksum = hashlib.sha256(CONTENT).hexdigest()
    monkeypatch.setattr("crispin.scans.vision.labeler_file.SHA256", checksum)
    settings.OBJECT_LABELER_URL = httpserver.url_for("/labeler")
    return httpserver.expect_request("/labeler")


def test_file_is_downloaded_once(model_request, httpserver):
    model_request.respond_with_data(CONTENT)

    download_labeler()
    download_labeler()

    assert (get_labeler_path().read_bytes(), len(httpserver.log)) == (CONTENT, 1)


def test_file_with_another_checksum_is_not_kept(model_request):
    model_request.respond_with_data(b"other")

    download_labeler()

    assert not get_labeler_path().exists()


def test_failed_download_is_logged(model_request, caplog):
    model_request.respond_with_data(status=404)

    download_labeler()

    assert "Downloading OBJECT_LABELER_URL failed" in caplog.text


def test_empty_url_turns_the_download_off(settings):
    settings.OBJECT_LABELER_URL = ""

    download_labeler()

    assert not settings.MODEL_DIRECTORY.exists()
