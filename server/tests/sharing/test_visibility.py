from uuid import uuid4

import pytest
from django.utils import timezone

from crispin.accounts.models import User
from crispin.sharing.state_machine import set_hidden
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.sharing import BlockFactory, ListingFactory, RequestFactory
from tests.clients import create_client, get_error
from tests.images import upload_photo
from tests.sharing.helpers import build_offer, get_stored_states, list_nearby_titles, post_request


def hide_listing(listing, viewer):
    set_hidden(listing, is_hidden=True)


def block_sharer(listing, viewer):
    BlockFactory(blocker=viewer, blocked=listing.sharer)


def block_viewer(listing, viewer):
    BlockFactory(blocker=listing.sharer, blocked=viewer)


def delete_sharer(listing, viewer):
    User.objects.filter(id=listing.sharer_id).update(deleted_at=timezone.now())


REVOCATIONS = pytest.mark.parametrize(
    "revoke_access", [hide_listing, block_sharer, block_viewer, delete_sharer]
)


@pytest.fixture
def reservation(user):
    """The accepted request of `user` for a listing with a photo."""
    sharer = UserFactory()
    photo_key = upload_photo(create_client(sharer))
    return RequestFactory(
        is_accepted=True, receiver=user, listing__sharer=sharer, listing__photo_id=photo_key
    )


def call_receiver_routes(client, request):
    listing = request.listing
    responses = [
        client.get(f"/listings/{listing.id}"),
        client.get(f"/media/{listing.photo_id}"),
        client.post(f"/listings/{listing.id}/read"),
        post_request(client, listing, id=request.id),
        client.get(f"/requests/{request.id}/messages"),
        client.post(f"/requests/{request.id}/messages", {"id": uuid4(), "body": "Hello"}),
        client.post(f"/requests/{request.id}/messages/read", {"sequence": 0}),
        client.post(f"/requests/{request.id}/withdraw"),
    ]
    return {response.status_code for response in responses}


def test_receiver_reaches_every_route_of_their_reservation(client, reservation):
    assert call_receiver_routes(client, reservation) == {200, 201, 204}


@REVOCATIONS
def test_revoked_listing_is_not_found_on_any_route(client, user, reservation, revoke_access):
    revoke_access(reservation.listing, user)

    assert call_receiver_routes(client, reservation) == {404}


@REVOCATIONS
def test_revoked_listing_is_in_no_list(client, user, revoke_access):
    revoke_access(RequestFactory(receiver=user).listing, user)

    assert list_nearby_titles(client) + client.get("/me/requests").json()["results"] == []


def test_sharer_sees_that_their_listing_is_hidden(client, user):
    listing = ListingFactory(sharer=user, is_hidden=True)

    assert client.get(f"/listings/{listing.id}").json()["state"] == "hidden"


def test_closed_listing_is_not_found_without_a_request(client):
    assert client.get(f"/listings/{ListingFactory(state='cancelled').id}").status_code == 404


def test_receiver_cannot_use_the_sharers_routes(client, reservation):
    listing_path, request_path = (
        f"/listings/{reservation.listing_id}",
        f"/requests/{reservation.id}",
    )

    responses = [
        client.put(listing_path, build_offer()),
        *(
            client.post(f"{listing_path}/{action}", build_offer())
            for action in ("relist", "cancel", "given")
        ),
        *(client.post(f"{request_path}/{action}") for action in ("accept", "decline", "cancel")),
    ]

    assert {response.status_code for response in responses} == {404}


def test_receiver_sees_only_their_own_request(client, reservation):
    RequestFactory(listing=reservation.listing)

    requests = client.get(f"/listings/{reservation.listing_id}").json()["requests"]

    assert [request["id"] for request in requests] == [str(reservation.id)]


def test_ingredient_id_is_private_to_the_sharers_household(client):
    listing = ListingFactory(ingredient=IngredientFactory())

    assert client.get(f"/listings/{listing.id}").json()["ingredientId"] is None


def test_no_response_holds_an_email_address(client, user, reservation):
    ListingFactory()
    RequestFactory(listing__sharer=user)
    BlockFactory(blocker=user)
    paths = ["/listings/nearby", "/me/listings", "/me/requests", "/blocks"]
    paths += [f"/listings/{reservation.listing_id}", f"/requests/{reservation.id}/messages"]

    bodies = [client.get(path).content for path in paths]

    assert all(b"displayName" in body and b"@" not in body for body in bodies)


@pytest.mark.parametrize(
    ("is_receiver_blocking", "expected_state"), [(True, "withdrawn"), (False, "declined")]
)
def test_block_ends_the_reservation(reservation, is_receiver_blocking, expected_state):
    pair = (reservation.receiver, reservation.listing.sharer)
    blocker, blocked = pair if is_receiver_blocking else reversed(pair)

    create_client(blocker).put(f"/blocks/{blocked.id}")

    assert get_stored_states(reservation.listing, reservation) == ("open", expected_state)


def test_repeated_block_is_listed_once(client):
    blocked = UserFactory(display_name="Dan")
    for _ in range(2):
        client.put(f"/blocks/{blocked.id}")

    blocks = client.get("/blocks").json()["results"]

    assert [block["blocked"]["displayName"] for block in blocks] == ["Dan"]


def test_unblocking_shows_listings_again(client, user):
    listing = ListingFactory()
    block_sharer(listing, user)

    client.delete(f"/blocks/{listing.sharer_id}")

    assert list_nearby_titles(client) == [listing.title]


def test_blocked_user_cannot_lift_the_block(client, user):
    listing = ListingFactory()
    block_viewer(listing, user)

    client.delete(f"/blocks/{listing.sharer_id}")

    assert list_nearby_titles(client) == []


def test_own_account_cannot_be_blocked(client, user):
    assert get_error(client.put(f"/blocks/{user.id}")) == (400, "own_account")
