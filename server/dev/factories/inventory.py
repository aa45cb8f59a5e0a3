from datetime import timedelta
from decimal import Decimal

from django.utils import timezone
from factory.declarations import LazyAttribute, LazyAttributeSequence, SelfAttribute, SubFactory
from factory.django import DjangoModelFactory

from crispin.catalog.choices import Category, DateKind, Storage, Unit
from crispin.inventory.models import Ingredient, IngredientStatus
from dev.factories.accounts import UserFactory

# Sync pages need values that are unique and no later than the household's.
UNIQUE_CHANGED_AT = LazyAttributeSequence(
    lambda row, index: row.household.changed_at - timedelta(microseconds=index)
)


class IngredientFactory(DjangoModelFactory[Ingredient]):
    class Meta:
        model = Ingredient

    class Params:
        days_left = 5

    owner = SubFactory(UserFactory)
    household = SelfAttribute("owner.household")
    changed_at = UNIQUE_CHANGED_AT
    name = "Milk"
    category = Category.DAIRY
    quantity = Decimal(1)
    unit = Unit.LITRES
    storage = Storage.FRIDGE
    purchased_on = LazyAttribute(lambda row: row.owner.get_local_date())
    date_kind = DateKind.USE_BY
    date_value = LazyAttribute(lambda row: row.owner.get_local_date() + timedelta(row.days_left))
    status = IngredientStatus.ACTIVE
    status_changed_at = LazyAttribute(
        lambda row: None if row.status == IngredientStatus.ACTIVE else timezone.now()
    )
