import pytest
from django.db import connection

from crispin.sharing.areas import Coordinate, get_area_cell
from crispin.sharing.selectors import list_nearby_listings
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.sharing import HOME_CELL, ListingFactory, RequestFactory, get_offset_cell
from tests.clients import create_client, get_error
from tests.sharing.helpers import list_nearby_titles, post_listing_action


@pytest.mark.parametrize(("radius_km", "expected_titles"), [(3, []), (5, ["Bread"])])
@pytest.mark.parametrize("home", [(51.5, -0.12), (60, 24.94), (-16.8, 179.99)])
def test_listing_4_km_east_shows_at_5_km_but_not_at_3(client, home, radius_km, expected_titles):
    home_cell = get_area_cell(Coordinate(*home))
    client.put("/me/area", {"areaCell": home_cell})
    ListingFactory(title="Bread", area_cell=get_offset_cell(origin=home_cell, east_km=4))

    assert list_nearby_titles(client, radiusKm=radius_km) == expected_titles


def test_nearest_listing_comes_first(client):
    for north_km in (2, 0, 1):
        ListingFactory(area_cell=get_offset_cell(north_km=north_km))

    listings = client.get("/listings/nearby").json()["results"]

    assert [listing["distanceKm"] for listing in listings] == [0, 1, 2]


@pytest.mark.parametrize("fields", [{"state": "reserved"}, {"state": "given"}, {"hours_left": -1}])
def test_only_open_listings_are_nearby(client, fields):
    ListingFactory(**fields)

    assert list_nearby_titles(client) == []


def test_own_listing_is_not_nearby(client, user):
    ListingFactory(sharer=user)

    assert list_nearby_titles(client) == []


def test_listing_of_a_household_member_is_not_nearby(client, user):
    ListingFactory(sharer__household=user.household)

    assert list_nearby_titles(client) == []


def test_household_listings_name_the_ingredients_that_any_member_offers(client, user):
    milk = IngredientFactory(owner=user)
    ListingFactory(sharer__household=user.household, ingredient=milk)
    ListingFactory(sharer=user, ingredient=IngredientFactory(owner=user), state="cancelled")
    ListingFactory(ingredient=IngredientFactory())

    listings = client.get("/household/listings").json()

    assert [listing["ingredientId"] for listing in listings] == [str(milk.id)]


def test_pages_hold_each_listing_once(client):
    sharer = UserFactory()
    for index in range(45):
        ListingFactory(sharer=sharer, area_cell=get_offset_cell(north_km=index % 2))

    first_page = client.get("/listings/nearby").json()
    last_page = client.get("/listings/nearby", {"cursor": first_page["nextCursor"]}).json()

    ids = [listing["id"] for listing in first_page["results"] + last_page["results"]]
    assert (len(ids), len(set(ids)), last_page["nextCursor"]) == (45, 45, None)


def test_unsupported_radius_is_refused(client):
    assert get_error(client.get("/listings/nearby?radiusKm=500")) == (400, "validation_error")


def test_nearby_needs_an_area(db):
    assert get_error(create_client(UserFactory()).get("/listings/nearby")) == (409, "area_not_set")


def test_coordinates_are_refused_as_an_area(client):
    client.put("/me/area", {"areaCell": "51.5074,-0.1278"})

    assert client.get("/me").json()["homeCell"] == HOME_CELL


def test_nearby_query_uses_its_index(user):
    ListingFactory.create_batch(200, sharer=UserFactory(), area_cell=get_offset_cell(north_km=50))
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE sharing_sharelisting; SET LOCAL enable_seqscan = off")

    assert "listing_nearby" in list_nearby_listings(user=user, radius_km=1).explain()


@pytest.mark.parametrize(
    ("path", "expected_query_count"),
    [("/listings/nearby", 2), ("/me/listings", 3), ("/me/requests", 2)],
)
def test_list_needs_a_constant_number_of_queries(
    client, user, django_assert_num_queries, path, expected_query_count
):
    RequestFactory.create_batch(3, receiver=user)
    RequestFactory.create_batch(3, listing__sharer=user)

    with django_assert_num_queries(expected_query_count):
        assert len(client.get(path).json()["results"]) == 3


def test_own_live_listings_precede_newer_past_ones(client, user):
    for fields in ({}, {"state": "given"}, {"hours_left": -1}):
        ListingFactory(sharer=user, **fields)

    listings = client.get("/me/listings").json()["results"]

    assert [listing["state"] for listing in listings] == ["open", "expired", "given"]


def test_past_listing_that_closed_last_comes_first(client, user):
    older, newer = ListingFactory.create_batch(2, sharer=user)
    for listing in (newer, older):
        post_listing_action(listing, "cancel")

    listings = client.get("/me/listings").json()["results"]

    assert [listing["id"] for listing in listings] == [str(older.id), str(newer.id)]


def test_own_live_requests_precede_newer_past_ones(client, user):
    for state in ("pending", "withdrawn"):
        RequestFactory(receiver=user, state=state)

    requests = client.get("/me/requests").json()["results"]

    assert [request["state"] for request in requests] == ["pending", "withdrawn"]
