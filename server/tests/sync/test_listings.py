from datetime import UTC, date, datetime

import pytest

from dev.factories.inventory import IngredientFactory
from dev.factories.sharing import ListingFactory
from dev.factories.sync import build_change
from tests.clients import create_client
from tests.sync.requests import post_sync


def build_date_fields(date_value):
    return {
        "dateKind": "use_by",
        "dateValue": date_value,
        "dateEstimated": False,
        "printedDate": None,
    }


@pytest.fixture
def listing(user, time_machine):
    """Its pickup window is from noon on 3 March to noon on 5 March."""
    time_machine.move_to(datetime(2025, 3, 1, 12, tzinfo=UTC))
    return ListingFactory(
        sharer=user,
        ingredient=IngredientFactory(owner=user),
        pickup_from=datetime(2025, 3, 3, 12, tzinfo=UTC),
        pickup_to=datetime(2025, 3, 5, 12, tzinfo=UTC),
    )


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


def test_listing_shows_the_corrected_date(listing):
    edit_ingredient(listing, build_date_fields("2025-03-09"))

    assert listing.date_value == date(2025, 3, 9)


def test_earlier_use_by_date_shortens_the_pickup_window(listing):
    edit_ingredient(listing, build_date_fields("2025-03-03"))

    assert listing.pickup_to == datetime(2025, 3, 3, 23, 59, tzinfo=UTC)


def test_use_by_date_before_the_pickup_window_cancels_the_listing(listing):
    edit_ingredient(listing, build_date_fields("2025-03-02"))

    assert listing.state == "cancelled"
