from dev.factories.inventory import IngredientFactory


def list_entries(client, *field_names):
    entries = client.get("/ingredients/past-entries").json()
    return [tuple(entry[name] for name in field_names) for entry in entries]


def test_newest_entry_of_a_name_is_returned(client, user):
    IngredientFactory(owner=user, name="bread", storage="pantry", status="used")
    IngredientFactory(owner=user, name="Bread", storage="freezer", status="discarded")

    assert list_entries(client, "name", "storage") == [("Bread", "freezer")]


def test_each_barcode_of_a_name_is_returned(client, user):
    for barcode in ("00036000291452", "05000157024671"):
        IngredientFactory(owner=user, barcode=barcode, status="used")

    assert list_entries(client, "barcode") == [("00036000291452",), ("05000157024671",)]


def test_deleted_food_is_not_remembered(client, user):
    IngredientFactory(owner=user, status="used", deleted=True)

    assert list_entries(client, "name") == []


def test_entries_of_another_household_are_not_returned(client):
    IngredientFactory(status="used")

    assert list_entries(client, "name") == []
