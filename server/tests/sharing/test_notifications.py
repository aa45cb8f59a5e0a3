from unittest.mock import patch

import pytest

from crispin.sharing.tasks import expire_listings
from dev.factories.sharing import ListingFactory, RequestFactory
from tests.clients import create_client
from tests.sharing.helpers import (
    build_chat_link,
    build_listing_link,
    build_offer,
    capture_pushes,
    post_listing_action,
    post_request,
    post_request_action,
    reserve_listing,
)

pytestmark = pytest.mark.django_db


def get_unread_counts(user):
    return create_client(user).get("/requests/unread").json()


def test_request_notifies_the_sharer(client):
    listing = ListingFactory(title="{Rye}")

    pushes = capture_pushes(listing.sharer, lambda: post_request(client, listing))

    assert pushes == [("New request for {Rye}", build_listing_link(listing))]


def test_withdrawal_notifies_the_sharer():
    request = RequestFactory(is_accepted=True)

    pushes = capture_pushes(
        request.listing.sharer, lambda: post_request_action(request, "withdraw")
    )

    assert pushes == [("Request withdrawn", build_listing_link(request.listing))]


def test_acceptance_opens_the_receivers_chat():
    request = RequestFactory(listing__title="Rye")

    pushes = capture_pushes(request.receiver, lambda: post_request_action(request, "accept"))

    assert pushes == [("Reserved for you: Rye", build_chat_link(request))]


@pytest.mark.parametrize(
    ("action", "is_accepted", "expected_title"),
    [("decline", False, "Not this time"), ("cancel", True, "Reservation cancelled")],
)
def test_refusal_notifies_the_receiver(action, is_accepted, expected_title):
    request = RequestFactory(is_accepted=is_accepted)

    pushes = capture_pushes(request.receiver, lambda: post_request_action(request, action))

    assert pushes == [(expected_title, build_listing_link(request.listing))]


def test_cancelled_listing_notifies_the_receiver():
    request = RequestFactory()

    pushes = capture_pushes(
        request.receiver, lambda: post_listing_action(request.listing, "cancel")
    )

    assert pushes == [("No longer available", build_listing_link(request.listing))]


def test_new_pickup_window_notifies_the_accepted_receiver(client, user):
    request = RequestFactory(is_accepted=True, listing__sharer=user)
    path = f"/listings/{request.listing_id}"

    pushes = capture_pushes(request.receiver, lambda: client.put(path, build_offer(title="Rye")))

    assert pushes == [("Updated: Rye", build_listing_link(request.listing))]


def test_expiry_notifies_the_sharer():
    listing = ListingFactory(title="Rye", hours_left=-1)

    pushes = capture_pushes(listing.sharer, expire_listings)

    assert pushes == [("Listing expired: Rye", build_listing_link(listing))]


@pytest.mark.parametrize(
    "fields", [{"is_hidden": True}, {"date_kind": "use_by", "date_value": "2020-01-01"}]
)
def test_expiry_of_a_listing_that_cannot_be_relisted_does_not_notify_the_sharer(fields):
    listing = ListingFactory(hours_left=-1, **fields)

    assert capture_pushes(listing.sharer, expire_listings) == []


def test_block_notifies_nobody(client, user):
    receiver = RequestFactory(is_accepted=True, listing__sharer=user).receiver

    assert capture_pushes(receiver, lambda: client.put(f"/blocks/{receiver.id}")) == []


def test_acceptance_publishes_an_event_to_everyone_involved():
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


def test_reading_a_listing_clears_its_unread_count():
    request = RequestFactory()
    post_request_action(request, "withdraw")

    post_listing_action(request.listing, "read")

    assert get_unread_counts(request.listing.sharer)["listings"] == 0


def test_unanswered_request_stays_unread(client):
    listing = ListingFactory()
    post_request(client, listing)

    post_listing_action(listing, "read")

    assert get_unread_counts(listing.sharer)["listings"] == 1


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_answered_request_is_not_unread(client, action):
    listing = ListingFactory()
    post_request(client, listing)

    post_request_action(listing.requests.get(), action)

    assert get_unread_counts(listing.sharer)["listings"] == 0


def test_reading_a_reserved_listing_clears_its_queued_requests(client):
    listing = ListingFactory()
    post_request(client, listing)
    reserve_listing(listing)

    post_listing_action(listing, "read")

    assert get_unread_counts(listing.sharer)["listings"] == 0


def test_request_of_a_blocked_user_is_not_unread(client, user):
    listing = ListingFactory()
    post_request(client, listing)

    client.put(f"/blocks/{listing.sharer_id}")

    assert get_unread_counts(listing.sharer)["listings"] == 0
