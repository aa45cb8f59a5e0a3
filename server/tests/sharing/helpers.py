from datetime import timedelta
from uuid import uuid4

from django.test import TestCase
from django.utils import timezone

from dev.factories.push import DeviceFactory
from dev.factories.sharing import HOME_CELL, RequestFactory
from dev.outbox import list_messages
from tests.clients import create_client


def get_time_in(**duration):
    return (timezone.now() + timedelta(**duration)).isoformat()


def build_offer(**overrides):
    return {
        "id": str(uuid4()),
        "title": "Sourdough loaf",
        "quantityText": "1 loaf",
        "category": "bakery",
        "dateKind": "none",
        "areaCell": HOME_CELL,
        "pickupFrom": get_time_in(hours=0),
        "pickupTo": get_time_in(hours=2),
        **overrides,
    }


def post_listing(client, **overrides):
    return client.post("/listings", build_offer(**overrides))


def post_request(client, listing, **overrides):
    return client.post(f"/listings/{listing.id}/requests", {"id": str(uuid4()), **overrides})


def post_listing_action(listing, action):
    return create_client(listing.sharer).post(f"/listings/{listing.id}/{action}")


def post_request_action(request, action):
    """The receiver withdraws; every other action is the sharer's."""
    user = request.receiver if action == "withdraw" else request.listing.sharer
    return create_client(user).post(f"/requests/{request.id}/{action}")


def reserve_listing(listing):
    request = RequestFactory(listing=listing)
    post_request_action(request, "accept")
    return request


def capture_pushes(recipient, operation):
    """Run `operation` and return the title and link of each push that it sends to `recipient`."""
    device = DeviceFactory(user=recipient)
    with TestCase.captureOnCommitCallbacks(execute=True):
        operation()
    return [(push["title"], push["data"]) for push in list_messages(device.token)]


def build_listing_link(listing):
    return {"route": "ListingDetail", "params": {"listingId": str(listing.id)}}


def build_chat_link(request):
    return {"route": "Chat", "params": {"requestId": str(request.id)}}


def get_stored_states(*rows):
    return tuple(type(row).objects.get(id=row.id).state for row in rows)


def list_nearby_titles(client, **query):
    return [row["title"] for row in client.get("/listings/nearby", query).json()["results"]]
