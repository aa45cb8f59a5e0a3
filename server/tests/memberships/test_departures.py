import pytest
from PIL import Image

from crispin.media.services import store_photo
from crispin.memberships.services import detach_user
from crispin.sharing.models import ShareListing
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.sharing import ListingFactory
from dev.factories.sync import build_change, build_creation
from tests.clients import get_error
from tests.sync.requests import list_names, list_outcomes, post_sync


def remove_member(client, member):
    return client.delete(f"/household/members/{member.id}")


def create_crop_url(owner):
    photo = store_photo(owner_id=owner.id, image=Image.new("RGB", (8, 8)))
    IngredientFactory(owner=owner, crop=photo)
    return f"/media/{photo.key}"


def test_food_stays_when_a_member_leaves(client, member, member_client):
    IngredientFactory(owner=member, name="Tofu")

    member_client.post("/household/leave", {})

    assert (list_names(post_sync(client)), list_names(post_sync(member_client))) == (["Tofu"], [])


def test_member_can_leave_with_its_own_food(user, member, member_client):
    IngredientFactory(owner=user, name="Milk")
    IngredientFactory(owner=member, name="Tofu")

    member_client.post("/household/leave", {"takeOwnFood": True})

    assert list_names(post_sync(member_client)) == ["Tofu"]


def test_remaining_devices_drop_the_food_that_left(client, user, member, member_client):
    IngredientFactory(owner=user, name="Milk")
    IngredientFactory(owner=member, name="Tofu")
    since = post_sync(client)["since"]

    member_client.post("/household/leave", {"takeOwnFood": True})

    body = post_sync(client, since=since)
    assert (list_names(body), body["isReset"]) == (["Milk"], True)


def test_remaining_devices_are_reset_only_once(client, member_client):
    since = post_sync(client)["since"]
    member_client.post("/household/leave", {"takeOwnFood": True})

    body = post_sync(client, since=since)

    assert post_sync(client, since=body["since"])["isReset"] is False


def test_only_member_keeps_its_food_on_leaving(client, user):
    IngredientFactory(owner=user, name="Milk")

    client.post("/household/leave", {})

    assert list_names(post_sync(client)) == ["Milk"]


def test_ownership_passes_to_the_earliest_member(client, user, member, member_client):
    UserFactory(household=user.household)

    client.post("/household/leave", {})

    assert member_client.get("/household").json()["ownerId"] == str(member.id)


def test_only_the_owner_can_remove(user, member_client):
    assert get_error(remove_member(member_client, user)) == (403, "household_owner_required")


def test_owner_cannot_remove_a_member_of_another_household(client, invitee, invitee_client):
    remove_member(client, invitee)

    assert invitee_client.get("/household").json()["id"] == str(invitee.household_id)


def test_next_sync_of_a_removed_member_drops_the_rows_and_says_why(client, member, member_client):
    since = post_sync(member_client, build_creation())["since"]

    remove_member(client, member)

    body = post_sync(member_client, since=since)
    assert (body["ingredients"], body["isReset"], body["wasRemoved"]) == ([], True, True)


def test_removed_member_can_be_given_its_own_food(client, user, member, member_client):
    IngredientFactory(owner=user, name="Milk")
    IngredientFactory(owner=member, name="Tofu")

    client.delete(f"/household/members/{member.id}?takeOwnFood=true")

    assert list_names(post_sync(member_client)) == ["Tofu"]


def test_leaving_is_not_reported_as_removal(member_client):
    member_client.post("/household/leave", {})

    assert post_sync(member_client)["wasRemoved"] is False


def test_removed_member_cannot_edit_the_food_it_added(client, member, member_client):
    ingredient = IngredientFactory(owner=member)
    remove_member(client, member)

    body = post_sync(member_client, build_change(ingredient.id, {"deleted": True}))

    assert list_outcomes(body) == ["rejected"]


def test_food_queued_by_a_removed_member_goes_to_its_new_household(client, member, member_client):
    remove_member(client, member)

    body = post_sync(member_client, build_creation())

    assert (list_names(body), list_names(post_sync(client))) == (["Tofu"], [])


@pytest.mark.parametrize("uploader_fixture", ["user", "member"])
def test_crops_are_visible_only_to_the_remaining_members(
    client, member, member_client, request, uploader_fixture
):
    url = create_crop_url(request.getfixturevalue(uploader_fixture))

    remove_member(client, member)

    assert (client.get(url).status_code, member_client.get(url).status_code) == (200, 404)


def test_removed_member_cannot_rejoin_with_the_code_it_knows(client, member, member_client, code):
    remove_member(client, member)

    response = member_client.post("/household/join", {"code": code})

    assert get_error(response) == (400, "invite_code_wrong")


def test_removal_cancels_only_the_members_listings_of_household_food(client, user, member):
    cancelled_listing = ListingFactory(sharer=member, ingredient=IngredientFactory(owner=member))
    ListingFactory(sharer=member, ingredient=None)
    ListingFactory(sharer=user, ingredient=IngredientFactory(owner=member))

    remove_member(client, member)

    assert list(ShareListing.objects.exclude(state="open")) == [cancelled_listing]


def test_taking_food_cancels_only_the_listings_of_the_remaining_members(
    user, member, member_client
):
    cancelled_listing = ListingFactory(sharer=user, ingredient=IngredientFactory(owner=member))
    ListingFactory(sharer=member, ingredient=IngredientFactory(owner=member))

    member_client.post("/household/leave", {"takeOwnFood": True})

    assert list(ShareListing.objects.exclude(state="open")) == [cancelled_listing]


def test_household_outlives_its_deleted_owner(user, member, member_client):
    IngredientFactory(owner=user, name="Milk")

    detach_user(user=user)
    household = user.household
    user.delete()
    household.delete()

    assert list_names(post_sync(member_client)) == ["Milk"]
    assert member_client.get("/household").json()["ownerId"] == str(member.id)


def test_nobody_can_join_the_household_of_a_deleted_account(user, invitee_client, code):
    detach_user(user=user)

    response = invitee_client.post("/household/join", {"code": code})

    assert get_error(response) == (400, "invite_code_wrong")
