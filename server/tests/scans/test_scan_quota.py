import uuid
from datetime import UTC, datetime, timedelta

import pytest

from crispin.scans.models import ScanJob
from crispin.scans.selectors import get_scan_quota
from dev.factories.accounts import UserFactory
from tests.clients import create_client, get_error
from tests.concurrency import run_concurrently
from tests.images import build_image_bytes, upload_photo
from tests.scans.api import get_remaining_count, post_scan, scan_photo

SEOUL_23_50 = datetime(2027, 3, 9, 14, 50, tzinfo=UTC)


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(SEOUL_23_50)


def consume_scans(user, count):
    for _ in range(count):
        get_scan_quota(user_id=user.id, local_date=user.get_local_date()).consume()


def test_quota_reports_the_remaining_scans_and_the_recognizer(client):
    post_scan(client)

    expected = {"remaining": 19, "limit": 20, "recognizer": "built_in"}
    assert client.get("/scans/quota").json() == expected


def test_quota_reports_a_configured_model_server(client, settings):
    settings.MODEL_SERVER_URL = "http://model-server.invalid"

    assert client.get("/scans/quota").json()["recognizer"] == "model_server"


def test_scan_21_of_a_day_is_refused_and_not_stored(client, user):
    consume_scans(user, 20)

    assert get_error(post_scan(client)) == (429, "scan_limit_reached")
    assert not ScanJob.objects.exists()


def test_quota_resets_at_local_midnight(db, time_machine):
    user = UserFactory(time_zone="Asia/Seoul")
    consume_scans(user, 20)

    time_machine.shift(timedelta(minutes=11))

    assert get_remaining_count(create_client(user)) == 20


def test_photo_without_food_counts(client):
    post_scan(client, build_image_bytes(size=(1, 1)))

    assert get_remaining_count(client) == 19


def test_repeating_the_last_scan_of_the_day_returns_it(client, user):
    consume_scans(user, 19)
    scan = scan_photo(client)

    assert post_scan(client, id=scan["id"], photoKey=scan["photoKey"]).json() == scan


def test_cancelling_twice_refunds_once(client, user, stopped_worker):
    consume_scans(user, 5)
    scan = scan_photo(client)

    client.delete(f"/scans/{scan['id']}")
    client.delete(f"/scans/{scan['id']}")

    assert get_remaining_count(client) == 15


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_with_one_id_count_once(user, stopped_worker):
    clients = [create_client(user), create_client(user)]
    body = {"id": str(uuid.uuid4()), "photoKey": upload_photo(clients[0])}

    responses = run_concurrently(
        lambda: clients[0].post("/scans", body), lambda: clients[1].post("/scans", body)
    )

    assert [response.status_code for response in responses] == [201, 201]
    assert get_remaining_count(clients[0]) == 19
