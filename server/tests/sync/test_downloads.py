import json
from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone
from rest_framework.renderers import JSONRenderer

from crispin.households.models import Household
from crispin.inventory.models import Ingredient
from crispin.inventory.serializers import IngredientSerializer
from crispin.inventory.services import update_ingredient
from crispin.shopping.models import ShoppingItem
from crispin.shopping.serializers import ShoppingItemSerializer
from dev.factories.inventory import IngredientFactory
from dev.factories.shopping import ShoppingItemFactory
from dev.factories.sync import TOFU_FIELDS, build_change, build_creation
from tests.sync.requests import list_names, post_sync


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("crispin.sync.selectors.PAGE_SIZE", 2)


def fetch_pages(client, since=None):
    page = post_sync(client, since=since)
    return [page, *fetch_pages(client, page["since"])] if page["hasMore"] else [page]


def list_rows(pages):
    return [row for page in pages for row in page["ingredients"] + page["shoppingItems"]]


def test_first_sync_sends_only_active_rows(client, user):
    IngredientFactory(owner=user, name="Milk")
    IngredientFactory(owner=user, status="used")
    IngredientFactory(owner=user, deleted=True)
    ShoppingItemFactory(owner=user, name="Lemons", checked=True)
    ShoppingItemFactory(owner=user, deleted=True)

    assert [row["name"] for row in list_rows(fetch_pages(client))] == ["Milk", "Lemons"]


def test_unchanged_rows_are_not_sent_again(client):
    since = post_sync(client, build_creation(name="Milk"))["since"]

    body = post_sync(client, build_creation(name="Tofu"), since=since)

    assert (list_names(body), body["isReset"]) == (["Tofu"], False)


def test_deleted_row_is_sent_as_a_tombstone(client, user):
    ingredient = IngredientFactory(owner=user)
    since = post_sync(client)["since"]
    post_sync(client, build_change(ingredient.id, {"deleted": True}))

    [row] = post_sync(client, since=since)["ingredients"]

    assert row["deleted"] is True


def test_late_upload_of_an_old_edit_reaches_other_devices(client):
    since = post_sync(client, build_creation(name="Milk", seconds_ago=0))["since"]

    post_sync(client, build_creation(name="Tofu", seconds_ago=48 * 3600))

    assert list_names(post_sync(client, since=since)) == ["Tofu"]


def test_upload_also_returns_the_changes_of_other_devices(client):
    since = post_sync(client)["since"]
    post_sync(client, build_creation(name="Milk"))

    body = post_sync(client, build_creation(name="Tofu"), since=since)

    assert list_names(body) == ["Milk", "Tofu"]


def test_write_is_sent_although_the_server_clock_was_set_back(client, user):
    Household.objects.update(changed_at=timezone.now() + timedelta(hours=1))
    since = post_sync(client)["since"]

    post_sync(client, build_creation())

    assert list_names(post_sync(client, since=since)) == ["Tofu"]


def test_server_side_update_reaches_devices(client, user):
    ingredient = IngredientFactory(owner=user)
    since = post_sync(client)["since"]

    update_ingredient(ingredient_id=ingredient.id, values={"status": "shared"})

    [row] = post_sync(client, since=since)["ingredients"]
    assert row["status"] == "shared"


def test_pages_hold_every_active_row_once(client, user, small_pages):
    expected_ids = []
    for _ in range(4):
        rows = [IngredientFactory(owner=user), ShoppingItemFactory(owner=user)]
        expected_ids += [str(row.id) for row in rows]
        IngredientFactory(owner=user, status="used")

    rows = list_rows(fetch_pages(client))

    assert sorted(row["id"] for row in rows) == sorted(expected_ids)


def test_only_the_first_page_resets_the_device(client, user, small_pages):
    IngredientFactory.create_batch(5, owner=user)

    assert [page["isReset"] for page in fetch_pages(client)] == [True, False, False]


def test_row_used_between_two_pages_is_sent_again(client, user, small_pages):
    IngredientFactory.create_batch(5, owner=user)
    first_page = post_sync(client)
    row_id = first_page["ingredients"][0]["id"]

    post_sync(client, build_change(row_id, {"status": "used"}))

    later_rows = list_rows(fetch_pages(client, first_page["since"]))
    assert [row["status"] for row in later_rows if row["id"] == row_id] == ["used"]


@pytest.mark.parametrize("since", ["2027-03-09T12:00:00Z", "a.b.c", f"{'0' * 32}.1.{'9' * 40}"])
def test_unreadable_cursor_starts_a_first_sync(client, user, since):
    IngredientFactory(owner=user)

    body = post_sync(client, since=since)

    assert (list_names(body), body["isReset"]) == (["Milk"], True)


def test_cursor_newer_than_a_restored_backup_starts_a_first_sync(client, user):
    backup_time = user.household.changed_at
    since = post_sync(client, build_creation())["since"]

    Household.objects.update(changed_at=backup_time)

    assert post_sync(client, since=since)["isReset"] is True


@pytest.mark.parametrize("has_cursor", [False, True])
@pytest.mark.parametrize(
    ("collection", "model", "serializer_class"),
    [
        ("ingredients", Ingredient, IngredientSerializer),
        ("shoppingItems", ShoppingItem, ShoppingItemSerializer),
    ],
)
def test_rows_match_the_documented_serializer(
    client, collection, model, serializer_class, has_cursor
):
    since = post_sync(client)["since"] if has_cursor else None
    fields = TOFU_FIELDS | {"quantity": "0.3", "note": 'Say "crème" 🧀\n'}

    body = post_sync(client, build_change(uuid4(), fields, collection=collection), since=since)

    expected_json = JSONRenderer().render(serializer_class(model.objects.get()).data)
    assert body[collection] == [json.loads(expected_json)]
