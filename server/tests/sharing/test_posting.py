from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from crispin.accounts.models import User
from crispin.scans.models import ScanJob
from crispin.sharing.models import ShareListing
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.sharing import ListingFactory, RequestFactory
from tests.clients import create_client, get_error
from tests.images import upload_photo
from tests.sharing.helpers import (
    build_offer,
    get_stored_states,
    get_time_in,
    post_listing,
    post_request,
    post_request_action,
)


def test_listing_copies_food_from_its_ingredient_not_from_the_request(client, user):
    milk = IngredientFactory(owner=user)

    listing = post_listing(client, ingredientId=milk.id, category="dry").json()

    food = (listing["category"], listing["dateKind"], listing["dateValue"])
    assert food == ("dairy", "use_by", milk.date_value.isoformat())


def test_listing_shows_a_printed_date_that_precedes_the_estimate(client, user):
    printed_date = user.get_local_date() + timedelta(days=2)
    mince = IngredientFactory(
        owner=user, days_left=90, date_estimated=True, printed_date=printed_date
    )

    listing = post_listing(client, ingredientId=mince.id).json()

    assert (listing["dateValue"], listing["dateEstimated"]) == (printed_date.isoformat(), False)


@pytest.mark.parametrize("fields", [{"days_left": -1}, {"category": "cooked"}])
def test_ineligible_ingredient_is_refused(client, user, fields):
    response = post_listing(client, ingredientId=IngredientFactory(owner=user, **fields).id)

    assert get_error(response) == (409, "food_not_shareable")


def test_cooked_food_is_refused_without_an_ingredient(client):
    assert get_error(post_listing(client, category="cooked")) == (409, "food_not_shareable")


@pytest.mark.parametrize(
    ("pickup_to", "expected_status"),
    [("2027-03-09T23:59-08:00", 201), ("2027-03-10T00:00-08:00", 400)],
)
def test_use_by_day_ends_at_the_sharers_midnight(db, time_machine, pickup_to, expected_status):
    time_machine.move_to(datetime(2027, 3, 10, 4, tzinfo=UTC))
    sharer = UserFactory(time_zone="America/Los_Angeles")
    milk = IngredientFactory(owner=sharer, date_value=date(2027, 3, 9))

    response = post_listing(create_client(sharer), ingredientId=milk.id, pickupTo=pickup_to)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("start_hours", "end_hours", "expected_fields"),
    [
        (-3, -1, {"pickupTo": "pickup_in_past"}),
        (-3, 1, {"pickupFrom": "pickup_in_past"}),
        (3, 2, {"pickupTo": "pickup_before_start"}),
        (1, 169, {"pickupTo": "pickup_too_far_ahead"}),
    ],
)
def test_invalid_window_names_its_field(client, start_hours, end_hours, expected_fields):
    response = post_listing(
        client, pickupFrom=get_time_in(hours=start_hours), pickupTo=get_time_in(hours=end_hours)
    )

    assert response.json()["fields"] == expected_fields


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"title": "  "}, {"title": "blank"}),
        ({"title": "x" * 61}, {"title": "max_length"}),
        ({"description": "x" * 301}, {"description": "max_length"}),
        ({"quantityText": None}, {"quantityText": "required"}),
        ({"category": None}, {"category": "required"}),
        ({"dateKind": None}, {"dateKind": "required"}),
        ({"dateKind": "use_by"}, {"dateValue": "required"}),
        ({"areaCell": "51.5074,-0.1278"}, {"areaCell": "invalid"}),
    ],
)
def test_invalid_field_is_named(client, overrides, expected_fields):
    assert post_listing(client, **overrides).json()["fields"] == expected_fields


def test_quantity_above_the_stock_is_refused(client, user):
    response = post_listing(client, ingredientId=IngredientFactory(owner=user).id, quantity="1.5")

    assert response.json()["fields"] == {"quantity": "more_than_owned"}


def test_ingredient_of_another_household_is_refused(client):
    response = post_listing(client, ingredientId=IngredientFactory().id)

    assert get_error(response) == (409, "ingredient_unavailable")


@pytest.mark.parametrize(("hours_left", "expected_status"), [(1, 409), (-1, 201)])
def test_ingredient_has_one_live_listing(client, user, hours_left, expected_status):
    milk = IngredientFactory(owner=user)
    ListingFactory(sharer=user, ingredient=milk, hours_left=hours_left)

    assert post_listing(client, ingredientId=milk.id).status_code == expected_status


def test_repeated_post_creates_one_listing(client):
    offer = build_offer()

    status_codes = [client.post("/listings", offer).status_code for _ in range(2)]

    assert (status_codes, ShareListing.objects.count()) == ([201, 201], 1)


def test_repeated_post_keeps_the_later_edits(client):
    listing_id = post_listing(client).json()["id"]

    assert post_listing(client, id=listing_id, title="Rye").json()["title"] == "Rye"


def test_id_of_another_users_listing_is_refused(client):
    assert get_error(post_listing(client, id=ListingFactory().id)) == (409, "id_conflict")


def test_reserved_listings_count_toward_the_limit(client, user):
    ListingFactory.create_batch(9, sharer=user)
    ListingFactory(sharer=user, state="reserved")

    assert get_error(post_listing(client)) == (409, "listing_limit_reached")


def test_overdue_listings_do_not_count_toward_the_limit(client, user):
    ListingFactory.create_batch(10, sharer=user, hours_left=-1)

    assert post_listing(client).status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"status": "suspended"}, "account_suspended"),
        ({"display_name_confirmed": False}, "display_name_unconfirmed"),
    ],
)
def test_restricted_account_can_neither_post_nor_request(client, fields, expected_code):
    User.objects.update(**fields)

    responses = [post_listing(client), post_request(client, ListingFactory())]

    assert [get_error(response) for response in responses] == [(403, expected_code)] * 2


def test_own_upload_is_accepted_as_photo(client):
    photo_key = upload_photo(client)

    assert post_listing(client, photoKey=photo_key).json()["photoKey"] == photo_key


def test_crop_scanned_by_another_member_is_accepted_as_photo(client, user):
    crop_key = upload_photo(create_client(UserFactory(household=user.household)))
    milk = IngredientFactory(owner=user, crop_id=crop_key)

    assert post_listing(client, ingredientId=milk.id, photoKey=crop_key).status_code == 201


def test_another_users_upload_is_refused_as_photo(client):
    response = post_listing(client, photoKey=upload_photo(create_client(UserFactory())))

    assert response.json()["fields"] == {"photoKey": "photo_not_allowed"}


def test_whole_scan_photo_is_refused_as_photo(client, user):
    photo_key = upload_photo(client)
    ScanJob.objects.create(
        id=uuid4(), owner=user, photo_id=photo_key, local_date=user.get_local_date()
    )

    response = post_listing(client, photoKey=photo_key)

    assert response.json()["fields"] == {"photoKey": "photo_not_allowed"}


def test_edit_keeps_a_start_that_has_passed(client, user):
    pickup_from = get_time_in(hours=-5)
    listing = ListingFactory(sharer=user, pickup_from=pickup_from)

    response = client.put(
        f"/listings/{listing.id}", build_offer(title="Rye", pickupFrom=pickup_from)
    )

    assert response.json()["title"] == "Rye"


@pytest.mark.parametrize("fields", [{"state": "given"}, {"is_hidden": True}, {"hours_left": -1}])
def test_closed_or_hidden_listing_cannot_be_edited(client, user, fields):
    listing = ListingFactory(sharer=user, **fields)

    assert get_error(client.put(f"/listings/{listing.id}", build_offer())) == (
        409,
        "listing_changed",
    )


def test_missed_reservation_reopens_after_its_window_is_extended(client, user):
    request = RequestFactory(is_accepted=True, listing__sharer=user, listing__hours_left=-1)
    client.put(f"/listings/{request.listing_id}", build_offer())

    post_request_action(request, "cancel")

    assert client.get(f"/listings/{request.listing_id}").json()["state"] == "open"


def test_relisting_opens_the_listing_without_its_old_requests(client, user):
    request = RequestFactory(listing__sharer=user, listing__hours_left=-1)

    client.post(f"/listings/{request.listing_id}/relist", build_offer())

    assert get_stored_states(request.listing, request) == ("open", "declined")


def test_receiver_can_request_a_relisted_listing_again(client, user):
    request = RequestFactory(listing__sharer=user, listing__state="expired", state="declined")
    client.post(f"/listings/{request.listing_id}/relist", build_offer())

    assert post_request(create_client(request.receiver), request.listing).status_code == 204


def test_relisting_obeys_the_limit(client, user):
    ListingFactory.create_batch(10, sharer=user)
    listing = ListingFactory(sharer=user, state="expired")

    response = client.post(f"/listings/{listing.id}/relist", build_offer())

    assert get_error(response) == (409, "listing_limit_reached")


@pytest.mark.parametrize("fields", [{"state": "given"}, {"state": "expired", "is_hidden": True}])
def test_only_an_expired_listing_can_be_relisted(client, user, fields):
    listing = ListingFactory(sharer=user, **fields)

    response = client.post(f"/listings/{listing.id}/relist", build_offer())

    assert get_error(response) == (409, "listing_changed")
