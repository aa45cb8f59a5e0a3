import uuid

from django.test import TestCase

from tests.images import upload_photo


def post_scan(client, content=None, **fields):
    body = {"id": str(uuid.uuid4()), "photoKey": upload_photo(client, content), **fields}
    with TestCase.captureOnCommitCallbacks(execute=True):
        return client.post("/scans", body)


def scan_photo(client, content=None, **fields):
    """Create a scan, and return it as it is after the worker has run."""
    return get_scan(client, post_scan(client, content, **fields).json())


def get_scan(client, scan):
    return client.get(f"/scans/{scan['id']}").json()


def get_remaining_count(client):
    return client.get("/scans/quota").json()["remaining"]
