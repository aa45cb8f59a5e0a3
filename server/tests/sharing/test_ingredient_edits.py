"""How a live listing follows the edits of its ingredient that arrive by POST /sync."""

from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from django.core.management import call_command
from django.db import connection
from django.test.utils import CaptureQueriesContext

from crispin.sharing.models import ShareListing
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.sharing import RequestFactory
from dev.factories.sync import build_change
from tests.clients import create_client
from tests.sharing.helpers import (
    build_listing_link,
    capture_pushes,
    post_listing,
    post_listing_action,
    reserve_listing,
)
from tests.sync.requests import post_sync


@pytest.fixture
def post_milk(user, time_machine):
    """Lists 1 litre of "Milk" for pickup from noon on 3 March to noon on 5 March."""
    time_machine.move_to(datetime(2025, 3, 1, 12, tzinfo=UTC))

    def post_offer(*, title="Milk", quantity=None):
        response = post_listing(
            create_client(user),
            ingredientId=IngredientFactory(owner=user).id,
            title=title,
            quantity=quantity,
            pickupFrom="2025-03-03T12:00Z",
            pickupTo="2025-03-05T12:00Z",
        )
        return ShareListing.objects.get(id=response.json()["id"])

    return post_offer


@pytest.fixture
def listing(post_milk):
    return post_milk()


def build_date_fields(date_value, **overrides):
    return {
        "dateKind": "use_by",
        "dateValue": date_value,
        "dateEstimated": False,
        "printedDate": None,
        **overrides,
    }


def edit_ingredient(listing, *edits):
    changes = (build_change(listing.ingredient_id, fields) for fields in edits)
    post_sync(create_client(listing.sharer), *changes)
    listing.refresh_from_db()


@pytest.mark.parametrize(
    ("edits", "expected_state"),
    [
        ([{"status": "used"}], "cancelled"),
        ([{"status": "discarded"}], "cancelled"),
        ([{"deleted": True}], "cancelled"),
        ([{"category": "cooked"}], "cancelled"),
        ([build_date_fields("2020-01-01")], "cancelled"),
        ([{"note": "Top shelf"}], "open"),
        ([{"status": "used"}, {"status": "active"}], "open"),
    ],
)
def test_listing_is_cancelled_only_if_its_food_is_gone_or_unshareable(
    listing, edits, expected_state
):
    edit_ingredient(listing, *edits)

    assert listing.state == expected_state


@pytest.mark.parametrize(
    ("offered_quantity", "fields", "expected_text"),
    [
        (None, {"quantity": "0.4"}, "0.4 litres"),
        (None, {"quantity": "3"}, "1 litre"),
        (None, {"quantity": "2", "unit": "pack"}, "2 packs"),
        ("0.5", {"quantity": "0.8"}, "0.5 litres"),
        ("0.5", {"quantity": "0.3"}, "0.3 litres"),
        ("0.5", {"quantity": "900", "unit": "ml"}, "500 ml"),
        ("0.5", {"quantity": "200", "unit": "ml"}, "200 ml"),
        ("0.5", {"quantity": "2", "unit": "pack"}, "0.5 litres"),
    ],
)
def test_listing_states_the_smaller_of_the_offered_and_the_remaining_quantity(
    post_milk, offered_quantity, fields, expected_text
):
    listing = post_milk(quantity=offered_quantity)

    edit_ingredient(listing, fields)

    assert listing.quantity_text == expected_text


def test_quantity_added_after_listing_stays_in_stock_when_the_listing_is_given(listing):
    edit_ingredient(listing, {"quantity": "3"})
    reserve_listing(listing)

    post_listing_action(listing, "given")

    assert (listing.ingredient.status, listing.ingredient.quantity) == ("active", Decimal(2))


RENAME_CASES = pytest.mark.parametrize(
    ("title", "expected_title"), [("Milk", "Oat milk"), ("A spare carton", "A spare carton")]
)


@RENAME_CASES
def test_rename_changes_only_a_title_that_was_the_name(post_milk, title, expected_title):
    listing = post_milk(title=title)

    edit_ingredient(listing, {"name": "Oat milk"})

    assert listing.title == expected_title


@RENAME_CASES
def test_rename_also_applies_to_a_migrated_listing(post_milk, title, expected_title):
    listing = post_milk(title=title)
    call_command("migrate", "sharing", "0003", fake=True, verbosity=0)
    ShareListing.objects.update(is_title_copied=False)
    call_command("migrate", "sharing", "0004", verbosity=0)

    edit_ingredient(listing, {"name": "Oat milk"})

    assert listing.title == expected_title


def test_listing_shows_the_corrected_category(listing):
    edit_ingredient(listing, {"category": "drink"})

    assert listing.category == "drink"


def test_listing_shows_the_corrected_date(listing):
    edit_ingredient(listing, build_date_fields("2025-03-09"))

    assert listing.date_value == date(2025, 3, 9)


def test_frozen_food_is_listed_with_its_printed_date(listing):
    estimate = build_date_fields("2025-05-01", dateEstimated=True, printedDate="2025-03-06")

    edit_ingredient(listing, {"storage": "freezer", **estimate})

    assert (listing.storage, listing.date_value) == ("freezer", date(2025, 3, 6))


def test_earlier_use_by_date_shortens_the_pickup_window(listing):
    edit_ingredient(listing, build_date_fields("2025-03-03"))

    assert listing.pickup_to == datetime(2025, 3, 3, 23, 59, tzinfo=UTC)


def test_use_by_date_before_the_pickup_window_cancels_the_listing(listing):
    edit_ingredient(listing, build_date_fields("2025-03-02"))

    assert listing.state == "cancelled"


def test_lowered_quantity_notifies_the_accepted_receiver(listing):
    receiver = reserve_listing(listing).receiver

    pushes = capture_pushes(receiver, lambda: edit_ingredient(listing, {"quantity": "0.4"}))

    assert pushes == [("Updated: Milk", build_listing_link(listing))]


def test_edit_of_a_private_field_notifies_nobody(listing):
    receiver = reserve_listing(listing).receiver

    assert capture_pushes(receiver, lambda: edit_ingredient(listing, {"note": "Top shelf"})) == []


@pytest.mark.django_db
@pytest.mark.parametrize("fields", [{"status": "used"}, {"quantity": "0.4"}])
def test_edits_of_1_and_10_reserved_ingredients_make_the_same_number_of_queries(
    fields, monkeypatch, django_capture_on_commit_callbacks
):
    # Tests run tasks eagerly, but a worker's queries are not part of the request.
    monkeypatch.setattr("crispin.push.tasks.send_push.apply_async", lambda *args, **kwargs: None)

    def count_queries(listing_count):
        sharer = UserFactory()
        client = create_client(sharer)
        ingredients = IngredientFactory.create_batch(listing_count, owner=sharer)
        for ingredient in ingredients:
            RequestFactory(is_accepted=True, listing__sharer=sharer, listing__ingredient=ingredient)
        with (
            CaptureQueriesContext(connection) as queries,
            django_capture_on_commit_callbacks(execute=True),
        ):
            post_sync(client, *(build_change(ingredient.id, fields) for ingredient in ingredients))
        return len(queries)

    assert count_queries(1) == count_queries(10)
