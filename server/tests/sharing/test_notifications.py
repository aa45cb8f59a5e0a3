from unittest.mock import patch

import pytest

from dev.factories.push import DeviceFactory
from dev.factories.sharing import ListingFactory, RequestFactory
from dev.outbox import list_messages
from tests.clients import create_client
from tests.sharing.helpers import post_listing_action, post_request, post_request_action


@pytest.fixture
def capture_pushes(db, django_capture_on_commit_callbacks):
    def run_operation(recipient, operation):
        device = DeviceFactory(user=recipient)
        with django_capture_on_commit_callbacks(execute=True):
            operation()
        return [(push["title"], push["data"]) for push in list_messages(device.token)]

    return run_operation


def build_listing_link(listing):
    return {"route": "ListingDetail", "params": {"listingId": str(listing.id)}}


def get_unread_counts(user):
    return create_client(user).get("/requests/unread").json()


def test_request_notifies_the_sharer(client, capture_pushes):
    listing = ListingFactory(title="{Rye}")

    pushes = capture_pushes(listing.sharer, lambda: post_request(client, listing))

    assert pushes == [("New request for {Rye}", build_listing_link(listing))]


def test_withdrawal_notifies_the_sharer(capture_pushes):
    request = RequestFactory(is_accepted=True)

    pushes = capture_pushes(
        request.listing.sharer, lambda: post_request_action(request, "withdraw")
    )

    assert pushes == [("Request withdrawn", build_listing_link(request.listing))]


def test_acceptance_opens_the_receivers_chat(capture_pushes):
    request = RequestFactory(listing__title="Rye")

    pushes = capture_pushes(request.receiver, lambda: post_request_action(request, "accept"))

    chat_link = {"route": "Chat", "params": {"requestId": str(request.id)}}
    assert pushes == [("Reserved for you: Rye", chat_link)]


@pytest.mark.parametrize(
    ("action", "is_accepted", "expected_title"),
    [("decline", False, "Not this time"), ("cancel", True, "Reservation cancelled")],
)
def test_refusal_notifies_the_receiver(capture_pushes, action, is_accepted, expected_title):
    request = RequestFactory(is_accepted=is_accepted)

    pushes = capture_pushes(request.receiver, lambda: post_request_action(request, action))

    assert pushes == [(expected_title, build_listing_link(request.listing))]


def test_cancelled_listing_notifies_the_receiver(capture_pushes):
    request = RequestFactory()

    pushes = capture_pushes(
        request.receiver, lambda: post_listing_action(request.listing, "cancel")
    )

    assert pushes == [("No longer available", build_listing_link(request.listing))]


def test_block_notifies_nobody(client, user, capture_pushes):
    receiver = RequestFactory(is_accepted=True, listing__sharer=user).receiver

    assert capture_pushes(receiver, lambda: client.put(f"/blocks/{receiver.id}")) == []


def test_acceptance_publishes_an_event_to_everyone_involved(db):
    request = RequestFactory()
    queued_request = RequestFactory(listing=request.listing)
    RequestFactory(listing=request.listing, state="withdrawn")

    with patch("crispin.sharing.notifications.publish_to_users") as publish:
        post_request_action(request, "accept")

    user_ids = {user_id for call in publish.call_args_list for user_id in call.args[0]}
    assert user_ids == {request.listing.sharer_id, request.receiver_id, queued_request.receiver_id}


def test_unread_counts_separate_listings_from_requests(client, user):
    received_request = RequestFactory(listing__sharer=user)
    post_request_action(received_request, "withdraw")
    for sent_request in RequestFactory.create_batch(2, receiver=user):
        post_request_action(sent_request, "accept")

    assert get_unread_counts(user) == {"listings": 1, "requests": 2}


def test_reading_a_listing_clears_its_unread_count(client):
    listing = ListingFactory()
    post_request(client, listing)

    post_listing_action(listing, "read")

    assert get_unread_counts(listing.sharer)["listings"] == 0


def test_request_of_a_blocked_user_is_not_unread(client, user):
    listing = ListingFactory()
    post_request(client, listing)

    client.put(f"/blocks/{listing.sharer_id}")

    assert get_unread_counts(listing.sharer)["listings"] == 0
