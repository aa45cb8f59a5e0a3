from django.core.management import call_command
from django.utils import timezone

from crispin.accounts.models import SuspendedIdentity, User
from crispin.accounts.services import get_or_create_user
from crispin.households.models import Household
from crispin.privacy.services import delete_account
from crispin.privacy.tasks import purge_deleted_accounts
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.sharing import ListingFactory
from tests.clients import create_client, get_error
from tests.images import upload_photo
from tests.privacy.relations import list_related_ids, list_related_models


def test_fixture_has_a_row_in_every_related_model(populated_user):
    assert [
        model for model in list_related_models() if not list_related_ids(model, populated_user)
    ] == []


def test_purge_deletes_every_related_row(populated_user, client):
    row_ids = {model: list_related_ids(model, populated_user) for model in list_related_models()}
    row_ids[Household] = [populated_user.household_id]
    client.delete("/me")

    purge_deleted_accounts()

    assert [model for model, ids in row_ids.items() if model.objects.filter(pk__in=ids)] == []


def test_purge_deletes_every_file(populated_user, client, settings):
    client.delete("/me")

    purge_deleted_accounts()

    assert list(settings.MEDIA_ROOT.rglob("*.jpg")) == []


def test_deletion_signs_out_other_devices_at_once(user, client):
    other_device = create_client(user)

    client.delete("/me")

    assert get_error(other_device.get("/me")) == (401, "account_deleted")


def test_device_learns_of_the_deletion_after_the_purge(user, client):
    client.delete("/me")

    purge_deleted_accounts()

    assert get_error(client.get("/me")) == (401, "account_deleted")


def test_account_that_a_restored_backup_lacks_is_not_reported_as_deleted(user, client):
    user.delete()

    assert get_error(client.get("/me")) == (401, "invalid_token")


def test_deletion_frees_the_address_at_once(user, client):
    client.delete("/me")

    assert get_or_create_user(user.email) != user


def test_deletion_hides_listings_at_once(user, client):
    listing = ListingFactory(sharer=user)

    client.delete("/me")

    assert create_client(UserFactory()).get(f"/listings/{listing.id}").status_code == 404


def test_food_and_its_crop_stay_with_the_other_members(user, client):
    ingredient = IngredientFactory(owner=user, crop_id=upload_photo(client))
    member_client = create_client(UserFactory(household=user.household))
    client.delete("/me")

    purge_deleted_accounts()

    assert member_client.get(f"/media/{ingredient.crop_id}").status_code == 200


def test_operator_can_delete_an_account(user, client):
    call_command("delete_account", user.email)

    assert client.get("/me").status_code == 401


def test_session_that_raced_with_the_deletion_is_invalid(user, client):
    client.delete("/me")

    assert get_error(create_client(user).get("/me")) == (401, "account_deleted")


def test_suspension_that_raced_with_the_deletion_is_retained(user):
    User.objects.update(status="suspended")

    delete_account(user=user)

    assert SuspendedIdentity.objects.exists()


def test_purge_keeps_a_household_that_the_account_joined_during_its_deletion(user, client):
    ingredient = IngredientFactory(owner=user, crop_id=upload_photo(client))
    UserFactory(household=user.household, deleted_at=timezone.now())

    purge_deleted_accounts()

    assert list(user.household.members.all()) == [user]
    assert client.get(f"/media/{ingredient.crop_id}").status_code == 200


def test_failing_account_does_not_block_the_purge_of_others(db, settings):
    settings.APPLE_PRIVATE_KEY = "not a key"
    failing_user, _ = UserFactory.create_batch(2, deleted_at=timezone.now())
    failing_user.social_accounts.create(provider="apple", apple_refresh_token="token")

    purge_deleted_accounts()

    assert list(User.objects.all()) == [failing_user]
