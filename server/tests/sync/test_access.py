from uuid import uuid4

import pytest

from crispin.accounts.models import User
from crispin.inventory.models import Ingredient
from crispin.media.models import Photo
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.shopping import ShoppingItemFactory
from dev.factories.sync import TOFU_FIELDS, build_change, build_creation
from tests.clients import create_client
from tests.sync.requests import list_names, list_outcomes, post_sync


def test_sync_requires_an_access_token(anonymous_client):
    assert anonymous_client.post("/sync", {}).status_code == 401


def test_suspended_account_can_still_sync(client):
    User.objects.update(status="suspended")

    assert list_outcomes(post_sync(client, build_creation())) == ["applied"]


def test_member_can_edit_a_row_of_another_member(client, user):
    ingredient = IngredientFactory(owner=UserFactory(household=user.household))

    body = post_sync(client, build_change(ingredient.id, {"name": "Oat milk"}))

    assert list_names(body) == ["Oat milk"]


def test_cursor_of_another_household_returns_none_of_its_rows(client):
    other_client = create_client(UserFactory())
    other_cursor = post_sync(other_client)["since"]
    post_sync(other_client, build_creation())

    assert list_names(post_sync(client, since=other_cursor)) == []


@pytest.mark.parametrize(
    ("collection", "factory"),
    [("ingredients", IngredientFactory), ("shoppingItems", ShoppingItemFactory)],
)
def test_row_of_another_household_cannot_be_overwritten(client, collection, factory):
    row = factory(name="Milk")

    body = post_sync(client, build_change(row.id, TOFU_FIELDS, collection=collection))

    row.refresh_from_db()
    assert body["results"][0]["error"]["code"] == "not_found"
    assert (row.name, row.household_id) == ("Milk", row.owner.household_id)


def test_owner_and_household_cannot_be_written(client, user):
    other_user = UserFactory()
    creation = build_creation(ownerId=other_user.id, householdId=other_user.household_id)

    post_sync(client, creation)

    row = Ingredient.objects.get()
    assert (row.owner_id, row.household_id) == (user.id, user.household_id)


def test_own_photo_can_be_attached(client, user):
    photo = Photo.objects.create(owner=user)

    post_sync(client, build_creation(cropKey=photo.key))

    assert Ingredient.objects.get().crop == photo


def test_crop_of_the_household_can_be_attached_again(client, user):
    member = UserFactory(household=user.household)
    photo = IngredientFactory(owner=member, crop=Photo.objects.create(owner=member)).crop

    post_sync(client, build_creation(cropKey=photo.key))

    assert Ingredient.objects.get(name="Tofu").crop == photo


def test_photo_of_another_household_is_not_attached(client):
    photo = Photo.objects.create(owner=UserFactory())

    post_sync(client, build_creation(cropKey=photo.key))

    assert Ingredient.objects.get().crop is None


def test_food_whose_crop_was_purged_is_saved_without_it(client):
    [row] = post_sync(client, build_creation(cropKey=uuid4()))["ingredients"]

    assert (row["name"], row["cropKey"]) == ("Tofu", None)
