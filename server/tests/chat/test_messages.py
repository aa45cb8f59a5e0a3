from functools import partial
from uuid import uuid4

import pytest

from crispin.accounts.models import User
from dev.factories.accounts import UserFactory
from dev.factories.push import DeviceFactory
from dev.factories.sharing import MessageFactory, RequestFactory
from dev.outbox import list_messages
from tests.clients import create_client, get_error
from tests.concurrency import run_concurrently
from tests.sharing.helpers import build_chat_link, post_listing_action, post_request_action


@pytest.fixture
def reservation(user):
    return RequestFactory(is_accepted=True, receiver=user)


@pytest.fixture
def sharer_client(reservation):
    return create_client(reservation.listing.sharer)


def post_message(client, request, body="Hello", message_id=None):
    return client.post(
        f"/requests/{request.id}/messages", {"id": message_id or uuid4(), "body": body}
    )


def get_chat(client, request, **query):
    return client.get(f"/requests/{request.id}/messages", query)


def list_values(response, field_name):
    return [message[field_name] for message in response.json()["messages"]]


def test_messages_are_returned_verbatim_in_sending_order(client, sharer_client, reservation):
    post_message(client, reservation, "<b>Six?</b> 🍞")
    post_message(sharer_client, reservation, "Yes\n{name}")

    assert list_values(get_chat(client, reservation), "body") == ["<b>Six?</b> 🍞", "Yes\n{name}"]


def test_repeated_message_is_stored_once(client, reservation):
    message_id = uuid4()
    for _ in range(2):
        post_message(client, reservation, message_id=message_id)

    assert list_values(get_chat(client, reservation), "id") == [str(message_id)]


def test_id_of_another_chats_message_is_refused(client, reservation):
    response = post_message(client, reservation, message_id=MessageFactory().id)

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.django_db(transaction=True)
def test_concurrent_messages_get_consecutive_sequences(client, sharer_client, reservation):
    responses = run_concurrently(
        partial(post_message, client, reservation),
        partial(post_message, sharer_client, reservation),
    )

    assert sorted(response.json()["sequence"] for response in responses) == [1, 2]


@pytest.mark.parametrize(
    ("query", "expected_sequences"),
    [({}, range(6, 56)), ({"before": 6}, range(1, 6)), ({"after": 53}, range(54, 56))],
)
def test_page_holds_the_newest_50_messages_in_range(client, reservation, query, expected_sequences):
    MessageFactory.create_batch(55, request=reservation)

    assert list_values(get_chat(client, reservation, **query), "sequence") == [*expected_sequences]


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [(" \n", 400), ("🍞" * 500, 201), ("x" * 501, 400)],
    ids=["blank", "500", "501"],
)
def test_body_has_1_to_500_code_points(client, reservation, body, expected_status):
    assert post_message(client, reservation, body).status_code == expected_status


def test_messages_are_limited_per_hour(client, reservation, monkeypatch, time_machine):
    time_machine.move_to(reservation.accepted_at, tick=False)
    monkeypatch.setattr("crispin.chat.services.MESSAGES_PER_HOUR", 1)
    post_message(client, reservation)

    assert get_error(post_message(client, reservation)) == (429, "message_limit_reached")


def test_pending_request_has_no_chat(client, user):
    assert post_message(client, RequestFactory(receiver=user)).status_code == 404


def test_unrelated_user_cannot_read_the_chat(reservation):
    assert get_chat(create_client(UserFactory()), reservation).status_code == 404


def test_next_receiver_cannot_read_the_previous_receivers_messages(client, reservation):
    next_request = RequestFactory(listing=reservation.listing)
    next_client = create_client(next_request.receiver)
    post_message(client, reservation)
    post_request_action(reservation, "withdraw")
    post_request_action(next_request, "accept")

    assert get_chat(next_client, reservation).status_code == 404
    assert get_chat(next_client, next_request).json()["messages"] == []


@pytest.mark.parametrize(
    "end_request",
    [
        partial(post_request_action, action="withdraw"),
        partial(post_request_action, action="cancel"),
        lambda request: post_listing_action(request.listing, "given"),
    ],
)
def test_chat_is_read_only_once_the_request_ends(client, reservation, end_request):
    post_message(client, reservation, "Before")
    end_request(reservation)

    assert get_error(post_message(client, reservation, "After")) == (409, "chat_closed")
    assert list_values(get_chat(client, reservation), "body") == ["Before"]


def test_chat_closes_when_the_reservation_is_overdue(client, user):
    request = RequestFactory(is_accepted=True, receiver=user, listing__hours_left=-25)

    assert get_chat(client, request).json()["isOpen"] is False


def test_suspended_user_cannot_chat(client, user, reservation):
    User.objects.filter(id=user.id).update(status="suspended")

    assert get_error(post_message(client, reservation)) == (403, "account_suspended")


def test_message_opens_the_recipients_chat(client, reservation, django_capture_on_commit_callbacks):
    device = DeviceFactory(user=reservation.listing.sharer)

    with django_capture_on_commit_callbacks(execute=True):
        post_message(client, reservation, "Six?")

    pushes = [(push["body"], push["data"]) for push in list_messages(device.token)]
    assert pushes == [("Six?", build_chat_link(reservation))]


def test_messages_after_the_read_sequence_stay_unread(client, sharer_client, reservation):
    for _ in range(3):
        post_message(sharer_client, reservation)

    client.post(f"/requests/{reservation.id}/messages/read", {"sequence": 2})

    assert get_chat(client, reservation).json()["request"]["unreadCount"] == 1


def test_reading_the_listing_leaves_messages_unread(client, sharer_client, reservation):
    post_message(sharer_client, reservation)

    client.post(f"/listings/{reservation.listing_id}/read")

    assert client.get("/requests/unread").json()["requests"] == 1
