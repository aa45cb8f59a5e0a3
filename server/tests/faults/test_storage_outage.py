import re
from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from pytest_httpserver import HTTPServer
from werkzeug import Response

from dev.processes import LOOPBACK_ADDRESS, wait_until
from tests.clients import get_error
from tests.faults.services import Api

DATABASE_POOL_SIZE = 2


class Bucket:
    """The part of S3 that stores and returns an object, with uploads that can fail or stall."""

    def __init__(self):
        self.objects = {}
        self.is_failing = False
        self.upload_count = 0
        self.resume_event = Event()
        self.resume_event.set()

    def handle_request(self, request):
        if request.method != "PUT":
            return Response(self.objects[request.path])
        content = request.get_data()
        self.upload_count += 1
        self.resume_event.wait(timeout=60)
        if self.is_failing:
            return Response(status=500)
        self.objects[request.path] = content
        return Response()


@pytest.fixture(scope="module")
def storage_server():
    with HTTPServer(LOOPBACK_ADDRESS, threaded=True) as server:
        yield server


@pytest.fixture
def bucket(storage_server):
    bucket = Bucket()
    storage_server.clear()
    storage_server.expect_request(re.compile("/")).respond_with_handler(bucket.handle_request)
    return bucket


@pytest.fixture(scope="module")
def api(directory, environment, storage_server):
    variables = {
        "DATABASE_POOL_SIZE": str(DATABASE_POOL_SIZE),
        "MEDIA_BUCKET": "photos",
        "MEDIA_ENDPOINT_URL": storage_server.url_for("/"),
    }
    with Api(directory, env=environment | variables) as service:
        yield service


def test_failed_upload_is_not_acknowledged(account, bucket):
    bucket.is_failing = True

    assert get_error(account.post_photo()) == (503, "storage_unavailable")


def test_retry_after_a_storage_failure_stores_one_photo(account, bucket):
    bucket.is_failing = True
    account.post_photo()
    bucket.is_failing = False

    photo_key = account.post_photo().json()["photoKey"]

    assert list(bucket.objects.values()) == [account.client.get(f"/media/{photo_key}").content]


def test_stalled_uploads_hold_no_database_connection(account, bucket):
    bucket.resume_event.clear()

    with ThreadPoolExecutor(DATABASE_POOL_SIZE) as executor:
        uploads = [executor.submit(account.post_photo) for _ in range(DATABASE_POOL_SIZE)]
        wait_until(lambda: bucket.upload_count >= len(uploads))
        response = account.client.post("/sync", json={})
        bucket.resume_event.set()

    assert response.status_code == 200
