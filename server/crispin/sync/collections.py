"""The kinds of rows that sync. Everything else in this app is generic over them."""

from typing import Any

from django.db.models import Q
from rest_framework.serializers import Serializer

from crispin.households.models import SyncedRow
from crispin.households.serializers import RowFormat
from crispin.inventory.models import IS_ACTIVE_INGREDIENT, Ingredient
from crispin.inventory.serializers import INGREDIENT_FORMAT, IngredientFieldsSerializer
from crispin.shopping.models import IS_ACTIVE_SHOPPING_ITEM, ShoppingItem
from crispin.shopping.serializers import ShoppingItemFieldsSerializer, ShoppingItemSerializer


class Collection:
    def __init__(
        self,
        *,
        name: str,
        model: type[SyncedRow],
        active_condition: Q,
        input_serializer_class: type[Serializer[Any]],
        row_format: RowFormat,
    ) -> None:
        self.name = name
        self.model = model
        self.active_condition = active_condition
        # Building the fields costs more than validating, and `run_validation` keeps no state.
        self.input_serializer = input_serializer_class(partial=True)
        self.required_columns = {
            json_name: str(field.source)
            for json_name, field in self.input_serializer.fields.items()
            if field.required
        }
        self.row_format = row_format


INGREDIENTS = Collection(
    name="ingredients",
    model=Ingredient,
    active_condition=IS_ACTIVE_INGREDIENT,
    input_serializer_class=IngredientFieldsSerializer,
    row_format=INGREDIENT_FORMAT,
)
SHOPPING_ITEMS = Collection(
    name="shoppingItems",
    model=ShoppingItem,
    active_condition=IS_ACTIVE_SHOPPING_ITEM,
    input_serializer_class=ShoppingItemFieldsSerializer,
    row_format=RowFormat(ShoppingItemSerializer),
)
COLLECTIONS = {collection.name: collection for collection in (INGREDIENTS, SHOPPING_ITEMS)}
