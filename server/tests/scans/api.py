import uuid

from tests.images import upload_photo


def post_scan(client, content=None, **fields):
    body = {"id": str(uuid.uuid4()), "photoKey": upload_photo(client, content), **fields}
    return client.post("/scans", body)


def get_scan(client, scan):
    return client.get(f"/scans/{scan['id']}").json()


def get_remaining_count(client):
    return client.get("/scans/quota").json()["remaining"]
