from datetime import timedelta
from decimal import Decimal

from factory.declarations import LazyAttribute, SelfAttribute, SubFactory
from factory.django import DjangoModelFactory

from crispin.catalog.choices import Category, DateKind, Storage, Unit
from crispin.inventory.models import Ingredient
from dev.factories.accounts import UserFactory


class IngredientFactory(DjangoModelFactory[Ingredient]):
    class Meta:
        model = Ingredient

    class Params:
        days_left = 5

    owner = SubFactory(UserFactory)
    household = SelfAttribute("owner.household")
    changed_at = SelfAttribute("household.changed_at")
    name = "Milk"
    category = Category.DAIRY
    quantity = Decimal(1)
    unit = Unit.LITRES
    storage = Storage.FRIDGE
    purchased_on = LazyAttribute(lambda row: row.owner.get_local_date())
    date_kind = DateKind.USE_BY
    date_value = LazyAttribute(lambda row: row.owner.get_local_date() + timedelta(row.days_left))
