from datetime import timedelta

import pytest
from django.utils import timezone

from crispin.inventory.services import update_ingredient
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.sharing import BlockFactory, RequestFactory
from tests.clients import create_client


def list_names(client, **params):
    return [item["name"] for item in client.get("/history", params).json()["results"]]


def get_only_item(client):
    (item,) = client.get("/history").json()["results"]
    return item


@pytest.fixture
def collected_request(user):
    return RequestFactory(
        is_accepted=True,
        receiver__display_name="Grace",
        listing__sharer=user,
        listing__state="given",
        listing__ingredient=IngredientFactory(owner=user, status="shared"),
    )


def test_items_run_from_newest_to_oldest(client, user):
    for name, status, days_ago in [
        ("Rice", "used", 2),
        ("Bread", "shared", 0),
        ("Ham", "discarded", 1),
    ]:
        changed_at = timezone.now() - timedelta(days=days_ago)
        IngredientFactory(owner=user, name=name, status=status, status_changed_at=changed_at)

    assert list_names(client) == ["Bread", "Ham", "Rice"]


def test_active_and_deleted_food_is_not_history(client, user):
    IngredientFactory(owner=user)
    IngredientFactory(owner=user, deleted=True, status="used")

    assert list_names(client) == []


def test_history_covers_the_household_and_no_other(client, user):
    IngredientFactory(owner__household=user.household, name="Rice", status="used")
    IngredientFactory(name="Ham", status="used")

    assert list_names(client) == ["Rice"]


def test_filter_keeps_one_status(client, user):
    IngredientFactory(owner=user, name="Rice", status="used")
    IngredientFactory(owner=user, name="Ham", status="discarded")

    assert list_names(client, status="discarded") == ["Ham"]


def test_unknown_filter_names_its_field(client):
    response = client.get("/history", {"status": "active"})

    assert (response.status_code, response.json()["fields"]) == (400, {"status": "invalid_choice"})


def test_pages_list_items_with_the_same_timestamp_once_each(client, user):
    items = IngredientFactory.create_batch(
        35, owner=user, status_changed_at=timezone.now(), status="used"
    )

    first_page = client.get("/history").json()
    second_page = client.get("/history", {"cursor": first_page["nextCursor"]}).json()

    listed_ids = [item["id"] for item in first_page["results"] + second_page["results"]]
    assert sorted(listed_ids) == sorted(str(item.id) for item in items)


def test_used_item_names_its_recipe(client, user):
    values = {"status": "used", "recipe_title": "Pancakes"}

    update_ingredient(ingredient_id=IngredientFactory(owner=user).id, values=values)

    assert get_only_item(client)["recipeTitle"] == "Pancakes"


def test_later_status_clears_the_recipe(client, user):
    eggs = IngredientFactory(owner=user, status="used", recipe_title="Pancakes")

    update_ingredient(ingredient_id=eggs.id, values={"status": "discarded"})

    assert get_only_item(client)["recipeTitle"] is None


def test_shared_item_names_its_receiver(client, collected_request):
    assert get_only_item(client)["receiverName"] == "Grace"


def test_receiver_of_a_part_is_not_named_once_the_rest_is_used(client, collected_request):
    ingredient_id = collected_request.listing.ingredient_id

    update_ingredient(ingredient_id=ingredient_id, values={"status": "used"})

    assert get_only_item(client)["receiverName"] is None


def test_receiver_who_deleted_the_account_is_not_named(client, collected_request):
    create_client(collected_request.receiver).delete("/me")

    assert get_only_item(client)["receiverName"] is None


def test_blocked_receiver_is_not_named(client, user, collected_request):
    BlockFactory(blocker=user, blocked=collected_request.receiver)

    assert get_only_item(client)["receiverName"] is None


def test_other_members_do_not_see_the_receiver(user, collected_request):
    member_client = create_client(UserFactory(household=user.household))

    assert get_only_item(member_client)["receiverName"] is None
