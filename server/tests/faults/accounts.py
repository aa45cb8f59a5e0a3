"""Drives a running API process over HTTP, as the app does."""

import base64
import secrets
from contextlib import contextmanager
from uuid import uuid4

import httpx

from dev.factories.sharing import HOME_CELL
from dev.factories.sync import build_creation
from dev.processes import wait_until
from tests.api.arguments import build_offer
from tests.images import build_image_bytes

CLOSE_FRAME_HEADER = b"\x88"
# Less than the 20 s after which Daphne pings an idle socket, and later closes it.
FRAME_TIMEOUT_SECONDS = 15
REQUEST_TIMEOUT_SECONDS = 30


class Account:
    def __init__(self, api):
        self.client = httpx.Client(
            base_url=api.url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        )
        self.email = f"{uuid4()}@example.com"
        self.push_token = secrets.token_hex(32)
        self.access_token = self.post("/dev/login", email=self.email)["accessToken"]
        self.client.headers["Authorization"] = f"Bearer {self.access_token}"
        self.send("PATCH", "/me", json={"displayName": "Alex", "onboarded": True})
        self.send("PUT", "/me/area", json={"areaCell": HOME_CELL})
        self.send("PUT", "/me/device", json={"token": self.push_token, "platform": "ios"})

    def send(self, method, path, **options):
        response = self.client.request(method, path, **options)
        assert response.is_success, response.text
        return response.json() if response.content else None

    def get(self, path):
        return self.send("GET", path)

    def post(self, path, **body):
        return self.send("POST", path, json=body)

    def create(self, path, **body):
        """Post `body` with a new client ID, and return that ID."""
        row_id = str(uuid4())
        self.post(path, id=row_id, **body)
        return row_id

    def add_ingredient(self, **fields):
        change = build_creation(**fields)
        self.post("/sync", changes=[change])
        return change["id"]

    def list_ingredient_ids(self):
        page = self.post("/sync")
        rows = page["ingredients"]
        while page["hasMore"]:
            page = self.post("/sync", since=page["since"])
            rows += page["ingredients"]
        return [row["id"] for row in rows]

    def post_photo(self):
        return self.client.post("/media", files={"file": build_image_bytes()})

    def start_scan(self):
        return self.create("/scans", photoKey=self.post_photo().json()["photoKey"])

    def wait_for_scan(self, scan_id):
        wait_until(lambda: self.get(f"/scans/{scan_id}")["state"] != "processing")
        return self.get(f"/scans/{scan_id}")

    def open_chat(self, receiver):
        """Share food with `receiver`, and return the path of the chat's messages."""
        listing_id = self.create("/listings", **build_offer())
        request_id = receiver.create(f"/listings/{listing_id}/requests")
        self.post(f"/requests/{request_id}/accept")
        return f"/requests/{request_id}/messages"

    def list_push_bodies(self):
        return [push["body"] for push in self.get(f"/dev/outbox/{self.push_token}")]

    @contextmanager
    def open_event_socket(self):
        """Yield a function that returns True once the socket has received `expected_bytes`."""
        headers = {
            "Connection": "Upgrade",
            "Upgrade": "websocket",
            "Sec-WebSocket-Key": base64.b64encode(secrets.token_bytes(16)),
            "Sec-WebSocket-Protocol": f"bearer, {self.access_token}",
            "Sec-WebSocket-Version": "13",
        }
        with self.client.stream("GET", "/events", headers=headers) as response:
            assert response.status_code == 101
            stream = response.extensions["network_stream"]
            chunks = iter(lambda: stream.read(4096, FRAME_TIMEOUT_SECONDS), b"")
            yield lambda expected_bytes: any(expected_bytes in chunk for chunk in chunks)
