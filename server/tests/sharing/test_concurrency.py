import time
from functools import partial
from threading import Event

import pytest

from crispin.sharing.models import ShareListing, ShareRequest
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.sharing import ListingFactory, RequestFactory
from dev.factories.sync import build_change
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.sharing.helpers import get_stored_states, post_listing, post_request

pytestmark = pytest.mark.django_db(transaction=True)


def race_requests(*operations):
    return [response.status_code for response in run_concurrently(*operations)]


def bind_post(user, path, body=None):
    return partial(create_client(user).post, path, body)


def bind_use_up(ingredient):
    change = build_change(ingredient.id, {"status": "used"})
    return bind_post(ingredient.owner, "/sync", {"changes": [change]})


def test_one_of_two_concurrent_accepts_succeeds(user):
    requests = RequestFactory.create_batch(2, listing=ListingFactory(sharer=user))

    status_codes = race_requests(
        *(bind_post(user, f"/requests/{row.id}/accept") for row in requests)
    )

    assert sorted(status_codes) == [204, 409]


def test_only_the_tenth_of_two_concurrent_listings_is_posted(user):
    ListingFactory.create_batch(9, sharer=user)

    status_codes = race_requests(*(partial(post_listing, create_client(user)) for _ in range(2)))

    assert sorted(status_codes) == [201, 409]


def test_one_of_two_members_lists_the_same_ingredient(user):
    milk = IngredientFactory(owner=user)
    clients = [create_client(user), create_client(UserFactory(household=user.household))]

    status_codes = race_requests(
        *(partial(post_listing, client, ingredientId=milk.id) for client in clients)
    )

    assert sorted(status_codes) == [201, 409]


def test_cancellation_declines_a_request_that_has_not_committed_yet(client, monkeypatch):
    listing = ListingFactory()
    post_cancellation = bind_post(listing.sharer, f"/listings/{listing.id}/cancel")
    request_inserted = Event()

    def delay_commit(*args):
        request_inserted.set()
        time.sleep(0.2)

    def cancel_after_insert():
        request_inserted.wait(timeout=10)
        return post_cancellation()

    monkeypatch.setattr("crispin.sharing.state_machine.notify_sharer", delay_commit)

    race_requests(partial(post_request, client, listing), cancel_after_insert)

    assert get_stored_states(listing, listing.requests.get()) == ("cancelled", "declined")


def test_request_racing_a_block_does_not_stay_pending(client, user):
    listing = ListingFactory()
    block_receiver = partial(create_client(listing.sharer).put, f"/blocks/{user.id}")

    race_requests(partial(post_request, client, listing), block_receiver)

    assert not ShareRequest.objects.filter(state="pending").exists()


def test_listing_racing_the_use_of_its_ingredient_does_not_stay_open(client, user):
    milk = IngredientFactory(owner=user)

    race_requests(partial(post_listing, client, ingredientId=milk.id), bind_use_up(milk))

    assert not ShareListing.objects.filter(state="open").exists()


def test_giving_racing_the_use_of_its_ingredient_does_not_deadlock(user):
    milk = IngredientFactory(owner=user)
    listing = ListingFactory(sharer=user, ingredient=milk, quantity=1, state="reserved")
    RequestFactory(listing=listing, state="accepted")

    status_codes = race_requests(
        bind_post(user, f"/listings/{listing.id}/given"), bind_use_up(milk)
    )

    assert status_codes in ([204, 200], [409, 200])
