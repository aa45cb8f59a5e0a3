"""Two API processes and two workers, which share the photo storage of `storage_variables`."""

from itertools import cycle

import pytest

from dev.processes import wait_until
from tests.api.arguments import build_offer
from tests.faults.accounts import CLOSE_FRAME_HEADER, Account
from tests.faults.services import Api, Worker, run_management_command


@pytest.fixture(scope="module", autouse=True)
def run_second_worker(directory, environment, worker):
    with Worker(directory, env=environment):
        yield


@pytest.fixture(scope="module")
def create_account(directory, environment, api):
    """Return a function that creates an account whose requests alternate between the processes."""

    def create_balanced_account():
        ports = cycle([api.port, second_api.port])

        def route_request(request):
            request.url = request.url.copy_with(port=next(ports))

        account = Account(api)
        account.client.event_hooks["request"].append(route_request)
        return account

    with Api(directory, env=environment) as second_api:
        yield create_balanced_account


def test_share_flow_ends_with_shared_food(create_account):
    sharer, receiver = create_account(), create_account()
    ingredient_id = sharer.add_ingredient(dateKind="none", dateValue=None)
    offer = build_offer() | sharer.post_photo().json()

    listing_id = sharer.create("/listings", ingredientId=ingredient_id, **offer)
    receiver.client.get(f"/media/{offer['photoKey']}").raise_for_status()
    request_id = receiver.create(f"/listings/{listing_id}/requests")
    sharer.post(f"/requests/{request_id}/accept")
    receiver.create(f"/requests/{request_id}/messages", body="Is six all right?")
    sharer.post(f"/listings/{listing_id}/given")

    assert [row["id"] for row in sharer.get("/history?status=shared")["results"]] == [ingredient_id]


def test_each_message_is_pushed_once(create_account):
    sharer, receiver = create_account(), create_account()
    chat_path = sharer.open_chat(receiver)
    bodies = [f"Message {index}" for index in range(6)]

    for body in bodies:
        sharer.create(chat_path, body=body)

    wait_until(lambda: set(bodies) <= set(receiver.list_push_bodies()))
    assert sorted(body for body in receiver.list_push_bodies() if body in bodies) == bodies


def test_both_api_processes_serve_the_crops_of_the_workers(create_account):
    account = create_account()
    scan_ids = [account.start_scan() for _ in range(4)]

    keys = [account.wait_for_scan(scan_id)["items"][0]["cropKey"] for scan_id in scan_ids]

    responses = [account.client.get(f"/media/{key}") for key in keys for _ in range(2)]
    assert {response.status_code for response in responses} == {200}


def test_event_reaches_a_socket_on_the_other_process(create_account):
    account = create_account()

    with account.open_event_socket() as receive_bytes:
        account.add_ingredient()

        assert receive_bytes(b'"sync"')


def test_management_command_publishes_its_events_before_it_exits(account, environment):
    with account.open_event_socket() as receive_bytes:
        run_management_command(environment, "delete_account", account.email)

        assert receive_bytes(CLOSE_FRAME_HEADER)
