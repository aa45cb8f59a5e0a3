from decimal import Decimal
from uuid import uuid4

import pytest

from crispin.inventory.models import Ingredient
from crispin.sharing.models import ShareListing, ShareRequest
from crispin.sharing.services.ingredients import cancel_cross_household_listings
from crispin.sharing.services.users import close_user_activity
from crispin.sharing.state_machine import MAX_PENDING_REQUESTS
from crispin.sharing.tasks import expire_listings
from dev.factories.inventory import IngredientFactory
from dev.factories.sharing import ListingFactory, RequestFactory
from tests.clients import create_client, get_error
from tests.sharing.helpers import (
    get_stored_states,
    post_listing,
    post_listing_action,
    post_request,
    post_request_action,
    reserve_listing,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def accepted():
    return RequestFactory(is_accepted=True)


@pytest.fixture
def queued(accepted):
    return RequestFactory(listing=accepted.listing)


def give_listing(listing_id):
    listing = ShareListing.objects.get(id=listing_id)
    reserve_listing(listing)
    post_listing_action(listing, "given")


def test_own_listing_cannot_be_requested(client, user):
    assert get_error(post_request(client, ListingFactory(sharer=user))) == (409, "own_listing")


def test_reserved_listing_cannot_be_requested(client, accepted):
    assert get_error(post_request(client, accepted.listing)) == (409, "listing_changed")


def test_repeated_request_is_stored_once(client):
    listing, request_id = ListingFactory(), uuid4()

    status_codes = [post_request(client, listing, id=request_id).status_code for _ in range(2)]

    assert (status_codes, listing.requests.count()) == ([204, 204], 1)


@pytest.mark.parametrize(
    ("earlier_states", "expected_status"),
    [(["withdrawn"], 204), (["withdrawn"] * 3, 409), (["pending"], 409), (["declined"], 409)],
)
def test_receiver_can_request_again_only_after_withdrawing(
    client, user, earlier_states, expected_status
):
    listing = ListingFactory()
    for state in earlier_states:
        RequestFactory(listing=listing, receiver=user, state=state)

    assert post_request(client, listing).status_code == expected_status


def test_pending_requests_are_limited(client):
    listing = ListingFactory()
    RequestFactory.create_batch(MAX_PENDING_REQUESTS, listing=listing)

    assert get_error(post_request(client, listing)) == (409, "request_queue_full")


def test_accepting_reserves_the_listing_and_leaves_others_pending():
    first = RequestFactory()
    second = RequestFactory(listing=first.listing)

    post_request_action(first, "accept")

    assert get_stored_states(first.listing, first, second) == ("reserved", "accepted", "pending")


def test_declining_a_queued_request_keeps_the_reservation(queued):
    post_request_action(queued, "decline")

    assert get_stored_states(queued.listing, queued) == ("reserved", "declined")


def test_cancelling_the_reservation_reopens_the_listing(accepted, queued):
    post_request_action(accepted, "cancel")

    assert get_stored_states(accepted.listing, accepted, queued) == ("open", "declined", "pending")


def test_queued_request_can_be_accepted_after_the_receiver_withdraws(accepted, queued):
    post_request_action(accepted, "withdraw")
    post_request_action(queued, "accept")

    assert get_stored_states(accepted, queued) == ("withdrawn", "accepted")


def test_giving_declines_queued_requests(accepted, queued):
    post_listing_action(accepted.listing, "given")

    assert get_stored_states(accepted.listing, accepted, queued) == (
        "given",
        "accepted",
        "declined",
    )


def test_cancelling_the_listing_declines_its_requests():
    request = RequestFactory()

    post_listing_action(request.listing, "cancel")

    assert get_stored_states(request.listing, request) == ("cancelled", "declined")


@pytest.mark.parametrize(
    ("action", "is_accepted"),
    [("accept", False), ("decline", False), ("withdraw", True), ("cancel", True)],
)
def test_repeated_request_action_succeeds(action, is_accepted):
    request = RequestFactory(is_accepted=is_accepted)

    assert [post_request_action(request, action).status_code for _ in range(2)] == [204, 204]


@pytest.mark.parametrize(
    ("action", "fields", "expected_code"),
    [
        ("accept", {"state": "withdrawn"}, "request_changed"),
        ("accept", {"listing__hours_left": -1}, "listing_changed"),
        ("accept", {"listing__is_hidden": True}, "listing_changed"),
        ("decline", {"is_accepted": True}, "request_changed"),
        ("cancel", {"state": "accepted", "listing__state": "given"}, "request_changed"),
        ("withdraw", {"state": "accepted", "listing__state": "given"}, "request_changed"),
    ],
)
def test_stale_request_action_is_a_conflict(action, fields, expected_code):
    assert get_error(post_request_action(RequestFactory(**fields), action)) == (409, expected_code)


@pytest.mark.parametrize(
    ("action", "state"), [("given", "open"), ("cancel", "reserved"), ("cancel", "given")]
)
def test_stale_listing_action_is_a_conflict(action, state):
    response = post_listing_action(ListingFactory(state=state), action)

    assert get_error(response) == (409, "listing_changed")


@pytest.mark.parametrize(
    ("shared_quantity", "later_edit", "expected_stock"),
    [
        (None, {}, ("shared", Decimal(1))),
        ("1", {}, ("shared", Decimal(1))),
        ("0.7", {}, ("active", Decimal("0.3"))),
        ("0.7", {"quantity": "0.5"}, ("shared", Decimal("0.5"))),
        ("0.7", {"quantity": "900", "unit": "ml"}, ("active", Decimal(200))),
        ("0.7", {"quantity": "2", "unit": "pack"}, ("active", Decimal(2))),
    ],
)
def test_giving_deducts_the_shared_quantity(
    client, user, shared_quantity, later_edit, expected_stock
):
    milk = IngredientFactory(owner=user)
    listing_id = post_listing(client, ingredientId=milk.id, quantity=shared_quantity).json()["id"]
    Ingredient.objects.update(**later_edit)

    give_listing(listing_id)

    assert Ingredient.objects.values_list("status", "quantity").get(id=milk.id) == expected_stock


def test_given_part_is_in_the_history_with_its_receiver(client, user):
    milk = IngredientFactory(owner=user)
    listing_id = post_listing(client, ingredientId=milk.id, quantity="0.25").json()["id"]

    give_listing(listing_id)

    [item] = client.get("/history").json()["results"]
    expected_item = ("shared", "0.250", ShareRequest.objects.get().receiver.display_name)
    assert (item["status"], item["quantity"], item["receiverName"]) == expected_item


def test_repeated_giving_deducts_once(client, user):
    milk = IngredientFactory(owner=user)
    listing_id = post_listing(client, ingredientId=milk.id, quantity="0.25").json()["id"]
    give_listing(listing_id)

    response = client.post(f"/listings/{listing_id}/given")

    milk.refresh_from_db()
    assert (response.status_code, milk.quantity) == (204, Decimal("0.75"))


def test_cancelling_for_food_in_another_household_also_ends_the_reservation():
    request = RequestFactory(is_accepted=True, listing__ingredient=IngredientFactory())

    cancel_cross_household_listings(household_ids=[request.listing.sharer.household_id])

    assert get_stored_states(request.listing, request) == ("cancelled", "declined")


EXPIRY_CASES = pytest.mark.parametrize(
    ("is_accepted", "hours_left", "expected_states"),
    [
        (False, 1, ("open", "pending")),
        (False, -1, ("expired", "declined")),
        (True, -23, ("reserved", "accepted")),
        (True, -25, ("expired", "declined")),
    ],
)


@EXPIRY_CASES
def test_task_stores_expiry(is_accepted, hours_left, expected_states):
    request = RequestFactory(is_accepted=is_accepted, listing__hours_left=hours_left)

    expire_listings()

    assert get_stored_states(request.listing, request) == expected_states


@EXPIRY_CASES
def test_expiry_shows_before_the_task_runs(is_accepted, hours_left, expected_states):
    request = RequestFactory(is_accepted=is_accepted, listing__hours_left=hours_left)

    listing = create_client(request.receiver).get(f"/listings/{request.listing_id}").json()

    assert (listing["state"], listing["requests"][0]["state"]) == expected_states


def test_sharer_can_cancel_a_hidden_listing():
    listing = ListingFactory(is_hidden=True)

    post_listing_action(listing, "cancel")

    assert get_stored_states(listing) == ("cancelled",)


def test_closing_a_sharers_activity_cancels_their_listings(accepted):
    close_user_activity(user=accepted.listing.sharer)

    assert get_stored_states(accepted.listing, accepted) == ("cancelled", "declined")


def test_closing_a_receivers_activity_releases_their_reservations(accepted):
    close_user_activity(user=accepted.receiver)

    assert get_stored_states(accepted.listing, accepted) == ("open", "withdrawn")
