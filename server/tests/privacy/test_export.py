import csv
import io
import json
import re
from zipfile import ZipFile

import pytest
from django.utils.module_loading import module_has_submodule

from crispin.inventory.serializers import IngredientSerializer
from crispin.media.models import Photo
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.sharing import ListingFactory
from tests.clients import create_client
from tests.images import upload_photo
from tests.privacy.relations import list_related_models


def read_csv_names(client):
    text = client.get("/me/export/ingredients").content.decode("utf-8-sig")
    return [row["name"] for row in csv.DictReader(io.StringIO(text))]


def download_archive(client):
    return ZipFile(io.BytesIO(client.get("/me/export/archive").getvalue()))


def test_every_app_with_personal_data_has_an_export_module():
    apps = {model._meta.app_config for model in list_related_models()}

    assert [app.label for app in apps if not module_has_submodule(app.module, "export")] == []


def test_no_section_is_empty_for_a_populated_account(populated_user, client):
    sections = client.get("/me/export").json()

    assert [name for name, content in sections.items() if not content] == []


def test_export_contains_no_address_of_another_user(populated_user, client):
    addresses = re.findall(r"\w+@example\.com", client.get("/me/export").text)

    assert addresses == [populated_user.email]


def test_ingredient_has_the_format_of_the_api(user, client):
    ingredient = IngredientFactory(owner=user)

    assert client.get("/me/export").json()["ingredients"] == [IngredientSerializer(ingredient).data]


def test_archive_has_each_photo_at_the_path_that_its_json_names(user, client):
    listing = ListingFactory(sharer=user, photo_id=upload_photo(client))

    archive = download_archive(client)

    [photo] = json.loads(archive.read("crispin-data.json"))["photos"]
    assert archive.read(photo["path"]) == client.get(f"/media/{listing.photo_id}").content


def test_archive_has_the_crops_that_other_members_added(user, client):
    member = UserFactory(household=user.household)
    ingredient = IngredientFactory(owner=member, crop_id=upload_photo(create_client(member)))

    assert download_archive(client).namelist()[-1].endswith(f"{ingredient.crop_id}.jpg")


def test_archive_omits_the_photos_of_other_households(client):
    stranger = UserFactory()
    IngredientFactory(owner=stranger, crop_id=upload_photo(create_client(stranger)))

    assert download_archive(client).namelist() == ["crispin-data.json"]


def test_archive_omits_an_upload_that_failed(user, client):
    Photo.objects.create(owner=user, file="photos/missing.jpg")

    assert download_archive(client).namelist() == ["crispin-data.json"]


def test_archive_marks_a_photo_whose_file_is_lost(user, client):
    ingredient = IngredientFactory(owner=user, crop_id=upload_photo(client))
    ingredient.crop.file.delete(save=False)

    assert download_archive(client).namelist()[-1].endswith(f"{ingredient.crop_id}.jpg.missing")


def test_csv_preserves_accents_commas_and_quotes(user, client):
    IngredientFactory(owner=user, name='Crème fraîche, "half fat"')

    assert read_csv_names(client) == ['Crème fraîche, "half fat"']


@pytest.mark.parametrize(
    "name", ["=1+1", "+milk", "-milk", "@home", "\n=1+A1", "\N{FULLWIDTH EQUALS SIGN}A1"]
)
def test_csv_keeps_a_formula_as_text(user, client, name):
    IngredientFactory(owner=user, name=name)

    assert read_csv_names(client) == [f"'{name}"]


@pytest.mark.parametrize("name", ["00036000291452", "50/50", "2%", "1e5", "May 5", "5 pm", "True"])
def test_csv_keeps_a_number_or_date_as_text(user, client, name):
    IngredientFactory(owner=user, name=name)

    assert read_csv_names(client) == [f"'{name}"]


@pytest.mark.parametrize("name", ["7up", "2% milk", "00 flour", "May", "🥛"])
def test_csv_leaves_other_text_unchanged(user, client, name):
    IngredientFactory(owner=user, name=name)

    assert read_csv_names(client) == [name]


def test_csv_omits_deleted_rows_and_other_households(user, client):
    IngredientFactory(owner=user, deleted=True)
    IngredientFactory()

    assert read_csv_names(client) == []
