from functools import partial
from unittest.mock import patch

import pytest

from crispin.households.models import Household
from crispin.households.services import HouseholdChangedError
from crispin.inventory.models import Ingredient
from crispin.inventory.selectors import list_past_ingredients
from crispin.memberships.models import MAX_MEMBER_COUNT
from crispin.sync.serializers import parse_change
from crispin.sync.services import sync_device
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.shopping import ShoppingItemFactory
from dev.factories.sync import build_change, build_creation
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.sync.requests import list_names, post_sync


@pytest.fixture
def join_household(invitee_client, code):
    return partial(invitee_client.post, "/household/join", {"code": code.lower()})


def test_new_member_is_listed_after_the_owner(user, invitee, join_household):
    household = join_household().json()

    assert household["ownerId"] == str(user.id)
    assert [member["id"] for member in household["members"]] == [str(user.id), str(invitee.id)]


def test_repeated_join_changes_nothing(join_household):
    assert join_household().json() == join_household().json()


def test_food_and_shopping_list_reach_the_devices_of_the_household(client, invitee, join_household):
    IngredientFactory(owner=invitee, name="Tofu")
    ShoppingItemFactory(owner=invitee, name="Lemons")
    since = post_sync(client)["since"]

    join_household()

    body = post_sync(client, since=since)
    assert (list_names(body), list_names(body, "shoppingItems")) == (["Tofu"], ["Lemons"])


def test_history_moves_without_being_sent_to_devices(client, user, invitee, join_household):
    used_ingredient = IngredientFactory(owner=invitee, status="used")
    IngredientFactory(owner=invitee, name="Tofu")
    since = post_sync(client)["since"]

    join_household()

    assert list(list_past_ingredients(user.household_id)) == [used_ingredient]
    assert list_names(post_sync(client, since=since)) == ["Tofu"]


def test_device_of_the_new_member_loads_the_whole_household(user, invitee_client, join_household):
    IngredientFactory(owner=user, name="Milk")
    since = post_sync(invitee_client, build_creation())["since"]

    join_household()

    body = post_sync(invitee_client, since=since)
    assert (list_names(body), body["isReset"]) == (["Milk", "Tofu"], True)


def test_edits_queued_on_another_device_apply_after_joining(client, invitee, join_household):
    other_device = create_client(invitee)
    ingredient = IngredientFactory(owner=invitee)
    since = post_sync(other_device)["since"]
    queue = [build_change(ingredient.id, {"name": "Oat milk"}), build_creation(name="Tofu")]

    join_household()
    post_sync(other_device, *queue, since=since)

    assert list_names(post_sync(client)) == ["Oat milk", "Tofu"]


def test_emptied_household_is_deleted(user, join_household):
    join_household()

    assert list(Household.objects.all()) == [user.household]


def test_last_member_also_brings_the_food_of_former_members(client, invitee, join_household):
    IngredientFactory(household=invitee.household, owner=UserFactory(), name="Tofu")

    join_household()

    assert list_names(post_sync(client)) == ["Tofu"]


def test_member_of_a_shared_household_brings_only_its_own_food(client, invitee, join_household):
    remaining_member = UserFactory(household=invitee.household)
    IngredientFactory(owner=remaining_member, name="Milk")
    IngredientFactory(owner=invitee, name="Tofu")

    join_household()

    assert list_names(post_sync(client)) == ["Tofu"]
    assert list_names(post_sync(create_client(remaining_member))) == ["Milk"]


def test_sync_authenticated_before_the_join_cannot_write_to_the_old_household(
    invitee, join_household
):
    UserFactory(household=invitee.household)
    join_household()

    with pytest.raises(HouseholdChangedError):
        sync_device(user=invitee, since=None, changes=[parse_change(build_creation())])


@pytest.mark.django_db(transaction=True)
def test_sync_during_the_join_loses_no_food(user, invitee, join_household):
    send_creation = partial(create_client(invitee).post, "/sync", {"changes": [build_creation()]})

    _, response = run_concurrently(join_household, send_creation)
    if response.status_code == 409:
        send_creation()

    assert Ingredient.objects.get().household_id == user.household_id


@pytest.mark.django_db(transaction=True)
def test_simultaneous_joins_cannot_exceed_the_member_limit(user, code):
    UserFactory.create_batch(MAX_MEMBER_COUNT - 2, household=user.household)
    clients = [create_client(UserFactory()) for _ in range(3)]

    responses = run_concurrently(
        *(partial(client.post, "/household/join", {"code": code}) for client in clients)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_members_are_told_to_refetch_the_listings_of_the_household(user, join_household):
    with patch("crispin.memberships.transfers.publish_to_household") as publish_to_household:
        join_household()

    publish_to_household.assert_any_call(user.household_id, "sharing")
