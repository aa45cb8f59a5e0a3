import time
from functools import partial
from pkgutil import resolve_name
from threading import Event
from unittest.mock import patch
from uuid import UUID

import pytest

from crispin.sharing.models import ShareListing, ShareRequest
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.sharing import ListingFactory, RequestFactory
from dev.factories.sync import build_change
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.moderation.requests import report_listing
from tests.sharing.helpers import get_stored_states, post_listing, post_request

pytestmark = pytest.mark.django_db(transaction=True)

LOW_ID, HIGH_ID = UUID(int=1), UUID(int=2)


def race_requests(*operations):
    return [response.status_code for response in run_concurrently(*operations)]


def interleave_requests(first_operation, second_operation, *, pause_at):
    """Start `second_operation` while the first sleeps before calling the function `pause_at`."""
    function = resolve_name(pause_at)
    is_paused = Event()

    def pause_transaction(*args, **kwargs):
        is_paused.set()
        time.sleep(0.2)
        return function(*args, **kwargs)

    def run_second_operation():
        assert is_paused.wait(timeout=10)
        return second_operation()

    with patch(pause_at, pause_transaction):
        return race_requests(first_operation, run_second_operation)


def bind_post(user, path, body=None):
    return partial(create_client(user).post, path, body)


def bind_use_up(user, *ingredients):
    changes = [build_change(ingredient.id, {"status": "used"}) for ingredient in ingredients]
    return bind_post(user, "/sync", {"changes": changes})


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


def test_cancellation_declines_a_request_that_has_not_committed_yet(client):
    listing = ListingFactory()

    interleave_requests(
        partial(post_request, client, listing),
        bind_post(listing.sharer, f"/listings/{listing.id}/cancel"),
        pause_at="crispin.sharing.state_machine.notify_sharer",
    )

    assert get_stored_states(listing, listing.requests.get()) == ("cancelled", "declined")


def test_request_racing_a_block_does_not_stay_pending(client, user):
    listing = ListingFactory()
    block_receiver = partial(create_client(listing.sharer).put, f"/blocks/{user.id}")

    race_requests(partial(post_request, client, listing), block_receiver)

    assert not ShareRequest.objects.filter(state="pending").exists()


def test_listing_racing_the_use_of_its_ingredient_does_not_stay_open(client, user):
    milk = IngredientFactory(owner=user)

    race_requests(partial(post_listing, client, ingredientId=milk.id), bind_use_up(user, milk))

    assert not ShareListing.objects.filter(state="open").exists()


def test_giving_racing_the_use_of_its_ingredient_does_not_deadlock(user):
    milk = IngredientFactory(owner=user)
    listing = ListingFactory(sharer=user, ingredient=milk, quantity=1, state="reserved")
    RequestFactory(listing=listing, state="accepted")

    status_codes = race_requests(
        bind_post(user, f"/listings/{listing.id}/given"), bind_use_up(user, milk)
    )

    assert status_codes in ([204, 200], [409, 200])


def test_suspension_racing_the_sync_of_another_member_does_not_deadlock(user):
    milk, eggs = IngredientFactory.create_batch(2, owner=user)
    ListingFactory(id=LOW_ID, sharer=user, ingredient=milk)
    report_listing(ListingFactory(id=HIGH_ID, sharer=user, ingredient=eggs))
    action = {"action": "suspend_user", "targetType": "listing", "targetId": HIGH_ID}

    status_codes = interleave_requests(
        bind_post(UserFactory(role="moderator"), "/moderation/actions", action),
        bind_use_up(UserFactory(household=user.household), milk, eggs),
        pause_at="crispin.moderation.services.disconnect_user",
    )

    assert status_codes == [204, 200]


def test_deletions_of_users_who_requested_from_each_other_do_not_deadlock(client, user):
    UserFactory(household=user.household)
    listing = ListingFactory(id=HIGH_ID, sharer=user, ingredient=IngredientFactory(owner=user))
    neighbour = RequestFactory(listing=listing).receiver
    RequestFactory(listing=ListingFactory(id=LOW_ID, sharer=neighbour), receiver=user)

    status_codes = interleave_requests(
        partial(client.delete, "/me"),
        partial(create_client(neighbour).delete, "/me"),
        pause_at="crispin.memberships.services.revoke_invite",
    )

    assert status_codes == [204, 204]


def test_removal_of_a_member_racing_their_block_of_the_owner_does_not_deadlock():
    owner = UserFactory(id=HIGH_ID)
    member = UserFactory(id=LOW_ID, household=owner.household)

    status_codes = interleave_requests(
        partial(create_client(owner).delete, f"/household/members/{member.id}"),
        partial(create_client(member).put, f"/blocks/{owner.id}"),
        pause_at="crispin.memberships.transfers.has_other_members",
    )

    assert status_codes == [200, 204]
