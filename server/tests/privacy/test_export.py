import csv
import io
import re

import pytest
from django.utils.module_loading import module_has_submodule

from dev.factories.inventory import IngredientFactory
from tests.privacy.relations import list_related_models


def read_csv_names(client):
    text = client.get("/me/export/ingredients").content.decode("utf-8-sig")
    return [row["name"] for row in csv.DictReader(io.StringIO(text))]


def test_every_app_with_personal_data_has_an_export_module():
    apps = {model._meta.app_config for model in list_related_models()}

    assert [app.label for app in apps if not module_has_submodule(app.module, "export")] == []


def test_no_section_is_empty_for_a_populated_account(populated_user, client):
    sections = client.get("/me/export").json()

    assert [name for name, content in sections.items() if not content] == []


def test_export_contains_no_address_of_another_user(populated_user, client):
    addresses = re.findall(r"\w+@example\.com", client.get("/me/export").text)

    assert addresses == [populated_user.email]


def test_csv_preserves_accents_commas_and_quotes(user, client):
    IngredientFactory(owner=user, name='Crème fraîche, "half fat"')

    assert read_csv_names(client) == ['Crème fraîche, "half fat"']


@pytest.mark.parametrize("name", ["=1+1", "+milk", "-milk", "@home"])
def test_csv_keeps_a_formula_as_text(user, client, name):
    IngredientFactory(owner=user, name=name)

    assert read_csv_names(client) == [f"'{name}"]


def test_csv_omits_deleted_rows_and_other_households(user, client):
    IngredientFactory(owner=user, deleted=True)
    IngredientFactory()

    assert read_csv_names(client) == []
